import simplify from 'simplify-js';
import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM, computeLengthM, RADIANS_PER_DEGREE } from '../geo/distance';
import { splitIntoWindows } from '../geo/windows';
import type { BendStats } from '../schemas/ride';
import { computeHeadingProfile, SAMPLE_SPACING_M } from './heading-profile';

const MIN_BEND_ANGLE_DEG = 32;
const MAX_BEND_RADIUS_M = 450;
const HEADING_TOLERANCE_DEG = 9;
// A line that stays within this distance of its start is a parked phone drifting.
const MIN_EXTENT_M = 100;
// Bounds memory and keeps the local projection accurate.
const WINDOW_EDGE_COUNT = 2000;
const PROFILE_WINDOW_EDGE_COUNT = 256;
// Stops two corners on a trip round the block from rating as very twisty.
const MIN_RATED_LENGTH_KM = 3;

/** Fits the heading profile with straight pieces, which are the road's arcs and straights. */
function fitArcs(headingsDeg: number[]): { turnDeg: number; lengthM: number }[] {
  // Stretching x makes the library's perpendicular tolerance a tolerance on heading alone.
  const stretch = 1000;
  const profile = headingsDeg.map((y, index) => ({ x: index * stretch, y }));
  const vertices = profile.slice(0, 1);
  for (const window of splitIntoWindows(profile, PROFILE_WINDOW_EDGE_COUNT))
    vertices.push(...simplify(window, HEADING_TOLERANCE_DEG, true).slice(1));

  return vertices.slice(1).map((end, index) => {
    const start = vertices[index] ?? end;
    return { turnDeg: end.y - start.y, lengthM: ((end.x - start.x) / stretch) * SAMPLE_SPACING_M };
  });
}

function countBends(points: readonly Coordinate[]): number {
  const [origin] = points;
  if (!origin || points.every((point) => computeDistanceM(origin, point) < MIN_EXTENT_M)) return 0;

  let count = 0;
  let bendAngleDeg = 0;
  for (const { turnDeg, lengthM } of fitArcs(computeHeadingProfile(points))) {
    const isCurved = lengthM / Math.abs(turnDeg * RADIANS_PER_DEGREE) <= MAX_BEND_RADIUS_M;
    const previousAngleDeg = isCurved && turnDeg * bendAngleDeg > 0 ? bendAngleDeg : 0;
    bendAngleDeg = isCurved ? previousAngleDeg + turnDeg : 0;
    if (Math.abs(previousAngleDeg) < MIN_BEND_ANGLE_DEG && Math.abs(bendAngleDeg) >= MIN_BEND_ANGLE_DEG)
      count += 1;
  }
  return count;
}

function rateBendDensity(bendsPerKm: number): BendStats['rating'] {
  if (bendsPerKm < 0.3) return 'straight';
  if (bendsPerKm < 1) return 'flowing';
  return bendsPerKm < 2 ? 'twisty' : 'veryTwisty';
}

/** A bend is an unbroken turn in one direction. Only the line's shape counts, never its times or speeds. */
export function computeBendStats(segments: Segments): BendStats {
  const windows = segments.flatMap((segment) => splitIntoWindows(segment, WINDOW_EDGE_COUNT));
  const count = windows.reduce((total, window) => total + countBends(window), 0);
  const lengthKm = Math.max(MIN_RATED_LENGTH_KM, computeLengthM(segments) / 1000);
  return { count, rating: rateBendDensity(count / lengthKm) };
}
