import { computeBearingDeg, wrapDegrees } from '@bendline/core/geo/bearing';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import { computeDistanceM, RADIANS_PER_DEGREE } from '@bendline/core/geo/distance';
import { interpolateCoordinate, resampleLine } from '@bendline/core/geo/resample';
import { getCyclicItem } from '../region/random';

const SPACING_M = 8;
const MIN_SPEED_MPS = 4;
const CRUISE_SPEED_MPS = 22;
const CORNERING_MPS2 = 3;
const BRAKING_MPS2 = 2.5;
const ACCELERATION_MPS2 = 1.8;

interface ProfilePoint extends Coordinate {
  distanceM: number;
  speedLimitMps: number;
}

/** A line with the speed at which a motorcycle can take each part of it. */
export interface RideProfile {
  points: ProfilePoint[];
  lengthM: number;
}

export interface Motion {
  distanceM: number;
  speedMps: number;
}

function computeCornerSpeedMps(before: Coordinate, point: Coordinate, after: Coordinate): number {
  const turnDeg = Math.abs(wrapDegrees(computeBearingDeg(point, after) - computeBearingDeg(before, point)));
  const radiusM = computeDistanceM(before, point) / (turnDeg * RADIANS_PER_DEGREE + Number.EPSILON);
  return Math.max(MIN_SPEED_MPS, Math.sqrt(CORNERING_MPS2 * radiusM));
}

export function createRideProfile(line: readonly Coordinate[]): RideProfile {
  let lengthM = 0;
  const points = resampleLine(line, SPACING_M).map((point, index, resampled): ProfilePoint => {
    lengthM += computeDistanceM(resampled[index - 1] ?? point, point);
    const before = resampled[index - 2];
    const after = resampled[index + 2];
    const cornerMps = before && after ? computeCornerSpeedMps(before, point, after) : MIN_SPEED_MPS;
    const cruiseMps = CRUISE_SPEED_MPS - 4 * Math.cos(lengthM / 1900) + 2 * Math.sin(lengthM / 730);
    return { ...point, distanceM: lengthM, speedLimitMps: Math.min(cornerMps, cruiseMps) };
  });

  // A backward pass lowers the limit ahead of each corner to leave room for braking.
  let nextLimitMps = MIN_SPEED_MPS;
  for (const point of points.toReversed()) {
    point.speedLimitMps = Math.min(
      point.speedLimitMps,
      Math.sqrt(nextLimitMps ** 2 + 2 * BRAKING_MPS2 * SPACING_M),
    );
    nextLimitMps = point.speedLimitMps;
  }
  return { points, lengthM };
}

export function sampleProfile({ points }: RideProfile, distanceM: number) {
  let low = 0;
  let high = points.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getCyclicItem(points, middle).distanceM <= distanceM) low = middle;
    else high = middle;
  }
  const from = getCyclicItem(points, low);
  const to = getCyclicItem(points, high);
  const fraction = Math.min(1, (distanceM - from.distanceM) / (to.distanceM - from.distanceM || 1));
  return {
    coordinate: interpolateCoordinate(from, to, fraction),
    headingDeg: computeBearingDeg(from, to),
    speedLimitMps: from.speedLimitMps,
  };
}

/** The motion one second later. `speedFactor` scales the profile's speed limits. */
export function advanceMotion(profile: RideProfile, motion: Motion, speedFactor = 1): Motion {
  const limitMps = sampleProfile(profile, motion.distanceM).speedLimitMps * speedFactor;
  const speedMps = Math.min(limitMps, motion.speedMps + ACCELERATION_MPS2);
  const distanceM = Math.min(profile.lengthM, motion.distanceM + speedMps);
  return { distanceM, speedMps: distanceM - motion.distanceM };
}
