import { computeBearingDeg, wrapDegrees } from '../geo/bearing';
import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM } from '../geo/distance';
import { getRideEnds } from './privacy-zone';
import { computeIntervalSeconds, type RoutePoint } from './route-point';

// GPS drift around a parked bike stays within this distance.
const STAND_RADIUS_M = 50;
const MIN_STAND_SECONDS = 30;
const SLOWEST_RIDING_SPEED_MPS = 5;
// A moving recorder keeps points at least 5 m apart, so it never puts this many within this distance.
const CLUSTER_RADIUS_M = 10;
const MIN_CLUSTER_POINT_COUNT = 4;
const MIN_REVERSAL_DEG = 150;
const MIN_PARKED_SECONDS = 4 * 3600;
// Bounds the zones that one ride can create.
const MAX_PARKING_COUNT = 30;

/** Consecutive points from `first` to `last`; all but `last` are within some radius of `first`. */
interface Step {
  first: RoutePoint;
  beforeLast: RoutePoint;
  last: RoutePoint;
  edgeCount: number;
}

function splitIntoSteps(segment: readonly RoutePoint[], radiusM: number): Step[] {
  const steps: Step[] = [];
  let firstIndex = 0;
  segment.forEach((last, index) => {
    const first = segment[firstIndex] ?? last;
    if (computeDistanceM(first, last) < radiusM) return;
    steps.push({ first, beforeLast: segment[index - 1] ?? first, last, edgeCount: index - firstIndex });
    firstIndex = index;
  });
  return steps;
}

/** The last edge counts by how much longer it took than riding would, which finds a stand between sparse points. */
function isStand({ first, beforeLast, last }: Step): boolean {
  const ridingSeconds = computeDistanceM(beforeLast, last) / SLOWEST_RIDING_SPEED_MPS;
  const delaySeconds = Math.max(0, (computeIntervalSeconds(beforeLast, last) ?? 0) - ridingSeconds);
  return (computeIntervalSeconds(first, beforeLast) ?? 0) + delaySeconds >= MIN_STAND_SECONDS;
}

function isReversal(step: Step, laterStep: Step | undefined): boolean {
  if (!laterStep) return false;
  const turnDeg =
    computeBearingDeg(laterStep.first, laterStep.last) - computeBearingDeg(step.first, step.last);
  return Math.abs(wrapDegrees(turnDeg)) >= MIN_REVERSAL_DEG;
}

function findSegmentStops(segment: readonly RoutePoint[]): Coordinate[] {
  const steps = splitIntoSteps(segment, STAND_RADIUS_M);
  const hasTimes = segment[0]?.timeMs !== undefined;
  const stands = hasTimes
    ? steps.filter(isStand).flatMap((step) => [step.first, step.last])
    : splitIntoSteps(segment, CLUSTER_RADIUS_M)
        .filter((step) => step.edgeCount >= MIN_CLUSTER_POINT_COUNT)
        .map((step) => step.first);
  const reversals = steps
    .filter((step, index) => isReversal(step, steps[index + 1]) || isReversal(step, steps[index + 2]))
    .map((step) => step.last);
  return [...getRideEnds([segment]), ...stands, ...reversals];
}

/** Where the ride starts, finishes, pauses, stands or turns back. */
export function findStops(segments: Segments<RoutePoint>): Coordinate[] {
  return segments.flatMap(findSegmentStops);
}

function computeStepSeconds({ first, last }: Step): number {
  return computeIntervalSeconds(first, last) ?? 0;
}

/** Where the bike was left for hours, with the ride paused or not, and where the ride then went on. */
export function findParkingPlaces(segments: Segments<RoutePoint>): Coordinate[] {
  return splitIntoSteps(segments.flat(), STAND_RADIUS_M)
    .filter((step) => computeStepSeconds(step) >= MIN_PARKED_SECONDS)
    .sort((a, b) => computeStepSeconds(b) - computeStepSeconds(a))
    .slice(0, MAX_PARKING_COUNT)
    .flatMap(({ beforeLast, last }) => getRideEnds([[beforeLast, last]]));
}
