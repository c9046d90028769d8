import { RADIANS_PER_DEGREE } from '../../geo/distance';
import { METERS_PER_DEGREE } from '../../geo/local-plane';
import type { Sample } from '../sample';

const MIN_RIDING_SPEED_MPS = 2.5;
const MIN_RIDING_DEGREES_PER_MS = MIN_RIDING_SPEED_MPS / 1000 / METERS_PER_DEGREE;

/** Returns a function that counts consecutive steps at riding speed, each turning less than 90 degrees. */
export function createRidingStepCounter(): (sample: Sample) => number {
  let previous: Sample | undefined;
  let previousNorth = 0;
  let previousEast = 0;
  let stepCount = 0;

  return function countRidingSteps(sample) {
    if (previous) {
      // The step across the antimeridian reads as a turn, which only restarts the count.
      const north = sample.lat - previous.lat;
      const east = (sample.lng - previous.lng) * Math.cos(sample.lat * RADIANS_PER_DEGREE);
      const isOnward = north * previousNorth + east * previousEast > 0;
      const minStepDeg = MIN_RIDING_DEGREES_PER_MS * (sample.timeMs - previous.timeMs);
      if (north * north + east * east < minStepDeg * minStepDeg) stepCount = 0;
      else stepCount = isOnward ? stepCount + 1 : 1;
      previousNorth = north;
      previousEast = east;
    }
    previous = sample;
    return stepCount;
  };
}
