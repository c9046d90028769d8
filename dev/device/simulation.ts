import { computeDestination } from '@bendline/core/geo/bearing';
import type { Fix } from '@bendline/core/track/types';
import { advanceMotion, sampleProfile, type Motion, type RideProfile } from '../demo/ride-profile';
import { clampValue } from '../region/plane';

const BRAKING_MPS2 = 6;
const OFF_ROAD_SPEED_MPS = 9;
const MAX_OFF_ROAD_M = 450;
const ACCURACY_M = 5;

export type UntimedFix = Omit<Fix, 'timeMs'>;

export interface RideControls {
  isRiding: boolean;
  isInTunnel: boolean;
  isOffRoad: boolean;
}

export interface BikeMotion extends Motion {
  /** Distance to the right of the line. */
  offRoadM: number;
}

export const MOTION_AT_START: BikeMotion = { distanceM: 0, speedMps: 0, offRoadM: 0 };

function advanceBike(
  profile: RideProfile,
  motion: BikeMotion,
  { isRiding, isOffRoad }: RideControls,
): BikeMotion {
  if (isRiding && !isOffRoad && motion.offRoadM === 0)
    return { ...advanceMotion(profile, motion), offRoadM: 0 };

  // The bike brakes to a halt along the line before it moves sideways.
  const speedMps = Math.max(0, motion.speedMps - BRAKING_MPS2);
  const lateralStepM = isRiding && speedMps === 0 ? OFF_ROAD_SPEED_MPS : 0;
  return {
    speedMps,
    distanceM: Math.min(profile.lengthM, motion.distanceM + speedMps),
    offRoadM: clampValue(motion.offRoadM + (isOffRoad ? lateralStepM : -lateralStepM), 0, MAX_OFF_ROAD_M),
  };
}

/** Advances the bike by one second. `fix` is null in a tunnel. */
export function simulateSecond(profile: RideProfile, previous: BikeMotion, controls: RideControls) {
  const motion = advanceBike(profile, previous, controls);
  const { coordinate, headingDeg } = sampleProfile(profile, motion.distanceM);
  const lateralMps = motion.offRoadM - previous.offRoadM;
  const speedMps = motion.speedMps + Math.abs(lateralMps);
  const fix: UntimedFix = {
    ...computeDestination(coordinate, headingDeg + 90, motion.offRoadM),
    speedMps,
    headingDeg: speedMps === 0 ? null : (headingDeg + 90 * Math.sign(lateralMps) + 360) % 360,
    accuracyM: ACCURACY_M,
  };
  return { motion, fix: controls.isInTunnel ? null : fix };
}
