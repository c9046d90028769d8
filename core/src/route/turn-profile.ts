import { wrapDegrees } from '../geo/bearing';
import type { Coordinate } from '../geo/coordinate';
import { RADIANS_PER_DEGREE } from '../geo/distance';
import { createLocalProjection } from '../geo/local-plane';

export const SAMPLE_SPACING_M = 15;
// Movement shorter than this is mostly GPS noise.
const MIN_EDGE_LENGTH_M = 12;
// A longer edge is straight throughout, so shortening it bounds the work and changes no bend.
const MAX_EDGE_LENGTH_M = 300;

/** The east and north components of each SAMPLE_SPACING_M step along the line. */
function sampleSteps(points: readonly Coordinate[]) {
  const steps = { east: [] as number[], north: [] as number[] };
  const [origin] = points;
  if (!origin) return steps;

  const step = { east: 0, north: 0, remainingM: SAMPLE_SPACING_M };
  let project = createLocalProjection(origin);
  for (const point of points) {
    const edge = project(point);
    const lengthM = Math.hypot(edge.x, edge.y);
    if (lengthM < MIN_EDGE_LENGTH_M) continue;

    for (let unusedM = Math.min(lengthM, MAX_EDGE_LENGTH_M); unusedM > 0;) {
      const usedM = Math.min(unusedM, step.remainingM);
      step.east += (edge.x * usedM) / lengthM;
      step.north += (edge.y * usedM) / lengthM;
      step.remainingM -= usedM;
      unusedM -= usedM;
      if (step.remainingM > 0) continue;
      steps.east.push(step.east);
      steps.north.push(step.north);
      step.east = 0;
      step.north = 0;
      step.remainingM = SAMPLE_SPACING_M;
    }
    project = createLocalProjection(point);
  }
  return steps;
}

/** The mean of each value and `sideCount` values on either side of it. Values beyond the ends are 0. */
export function smoothSeries(values: readonly number[], sideCount: number): number[] {
  const smoothed = values.slice();
  let sum = 0;
  for (let index = -sideCount; index < values.length; index += 1) {
    if (index + sideCount < values.length) sum += values[index + sideCount] ?? 0;
    if (index > sideCount) sum -= values[index - sideCount - 1] ?? 0;
    if (index >= 0) smoothed[index] = sum / (2 * sideCount + 1);
  }
  return smoothed;
}

/** The change of heading every SAMPLE_SPACING_M, lightly smoothed, in degrees to the right. */
export function computeTurnProfile(points: readonly Coordinate[]): number[] {
  const steps = sampleSteps(points);
  const smoothTwice = (values: number[]) => smoothSeries(smoothSeries(values, 1), 1);
  const north = smoothTwice(steps.north);
  const headingsDeg = smoothTwice(steps.east).map(
    (east, index) => Math.atan2(east, north[index] ?? 0) / RADIANS_PER_DEGREE,
  );
  return headingsDeg.map((headingDeg, index) =>
    wrapDegrees(headingDeg - (headingsDeg[index - 1] ?? headingDeg)),
  );
}
