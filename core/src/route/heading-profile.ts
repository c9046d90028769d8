import { wrapDegrees } from '../geo/bearing';
import type { Coordinate } from '../geo/coordinate';
import { RADIANS_PER_DEGREE } from '../geo/distance';
import { createLocalProjection } from '../geo/local-plane';

export const SAMPLE_SPACING_M = 15;
// Movement shorter than this is mostly GPS noise.
const MIN_EDGE_LENGTH_M = 12;
// A longer edge is straight throughout, so shortening it bounds the work and changes no bend.
const MAX_EDGE_LENGTH_M = 150;
const SMOOTHING_PASS_COUNT = 3;

/** The east and north components of each SAMPLE_SPACING_M step along the line. */
function sampleSteps(points: readonly Coordinate[]) {
  const steps = { east: [] as number[], north: [] as number[] };
  const [origin] = points;
  if (!origin) return steps;

  const project = createLocalProjection(origin);
  const step = { east: 0, north: 0, remainingM: SAMPLE_SPACING_M };
  let previous = project(origin);
  for (const point of points) {
    const current = project(point);
    const lengthM = Math.hypot(current.x - previous.x, current.y - previous.y);
    if (lengthM < MIN_EDGE_LENGTH_M) continue;

    for (let unusedM = Math.min(lengthM, MAX_EDGE_LENGTH_M); unusedM > 0;) {
      const usedM = Math.min(unusedM, step.remainingM);
      step.east += ((current.x - previous.x) * usedM) / lengthM;
      step.north += ((current.y - previous.y) * usedM) / lengthM;
      step.remainingM -= usedM;
      unusedM -= usedM;
      if (step.remainingM > 0) continue;
      steps.east.push(step.east);
      steps.north.push(step.north);
      step.east = 0;
      step.north = 0;
      step.remainingM = SAMPLE_SPACING_M;
    }
    previous = current;
  }
  return steps;
}

/** Repeated three-point means approximate a Gaussian filter. */
function smoothSeries(values: number[]): number[] {
  let smoothed = values;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass += 1) {
    smoothed = smoothed.map(
      (value, index, series) => ((series[index - 1] ?? value) + value + (series[index + 1] ?? value)) / 3,
    );
  }
  return smoothed;
}

/** The smoothed heading in degrees every SAMPLE_SPACING_M, unwrapped: a full right-hand circle adds 360. */
export function computeHeadingProfile(points: readonly Coordinate[]): number[] {
  const steps = sampleSteps(points);
  const north = smoothSeries(steps.north);
  let headingDeg = 0;
  return smoothSeries(steps.east).map((east, index) => {
    headingDeg += wrapDegrees(Math.atan2(east, north[index] ?? 0) / RADIANS_PER_DEGREE - headingDeg);
    return headingDeg;
  });
}
