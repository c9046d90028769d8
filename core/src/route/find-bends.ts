import { RADIANS_PER_DEGREE } from '../geo/distance';
import { SAMPLE_SPACING_M } from './turn-profile';

const MIN_BEND_ANGLE_DEG = 30;
// A smaller turn the other way is noise.
const MIN_OPPOSITE_TURN_DEG = 13;
// The core of a bend is where it turns at least this share of its typical rate.
const CORE_TURN_SHARE = 0.7;

/** Indices into a turn profile, excluding `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

/** What stands out from GPS noise at one degree of smoothing. */
export interface BendThresholds {
  maxRadiusM: number;
  /** A straight between two bends lowers the curvature by at least this, in radians per metre. */
  minCurvatureDrop: number;
  /** It also leaves at most this share of the curvature. */
  maxStraightShare: number;
}

function convertCurvatureToTurnDeg(curvature: number): number {
  return (curvature * SAMPLE_SPACING_M) / RADIANS_PER_DEGREE;
}

/** Each stretch that turns right with no left turn in it. It may hold straights. */
function findRightTurns(turnsDeg: readonly number[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  let range = { start: 0, end: 0 };
  let angleDeg = 0;
  let maxAngleDeg = 0;
  turnsDeg.forEach((turnDeg, index) => {
    angleDeg += turnDeg;
    if (angleDeg > maxAngleDeg) {
      maxAngleDeg = angleDeg;
      range.end = index + 1;
    } else if (angleDeg <= 0 || angleDeg < maxAngleDeg - MIN_OPPOSITE_TURN_DEG) {
      if (maxAngleDeg >= MIN_BEND_ANGLE_DEG) ranges.push(range);
      range = { start: index + 1, end: index + 1 };
      angleDeg = maxAngleDeg = 0;
    }
  });
  return [...ranges, range];
}

/** Whether a dip in the curvature is a straight, given the curvature before and after it. */
function isStraightDip(
  beforeDeg: number,
  dipDeg: number,
  afterDeg: number,
  thresholds: BendThresholds,
): boolean {
  const minDropDeg = convertCurvatureToTurnDeg(thresholds.minCurvatureDrop);
  const lowerSideDeg = Math.min(beforeDeg, afterDeg);
  return (
    lowerSideDeg > minDropDeg / 2 &&
    dipDeg < lowerSideDeg * thresholds.maxStraightShare &&
    dipDeg < (beforeDeg + afterDeg) / 2 - minDropDeg
  );
}

function splitAtStraights(
  turnsDeg: readonly number[],
  { start, end }: IndexRange,
  thresholds: BendThresholds,
): IndexRange[] {
  const starts = [start];
  let peakDeg = 0;
  let dip = { index: start, turnDeg: 0 };
  for (let index = start; index < end; index += 1) {
    const turnDeg = turnsDeg[index] ?? 0;
    const isStraight = isStraightDip(peakDeg, dip.turnDeg, turnDeg, thresholds);
    if (isStraight) starts.push(dip.index);
    if (isStraight || turnDeg > peakDeg) peakDeg = turnDeg;
    if (turnDeg === peakDeg || turnDeg < dip.turnDeg) dip = { index, turnDeg };
  }
  return starts.map((partStart, index) => ({ start: partStart, end: starts[index + 1] ?? end }));
}

/** Returns null if the turn is too slight or too wide for a bend. */
function findBendCore(turnsDeg: readonly number[], { start, end }: IndexRange, maxRadiusM: number) {
  const bendTurnsDeg = turnsDeg.slice(start, end);
  const angleDeg = bendTurnsDeg.reduce((total, turnDeg) => total + turnDeg, 0);
  if (angleDeg < MIN_BEND_ANGLE_DEG) return null;

  // Weighted by angle, so that the straights at either end do not widen the bend.
  const weightDeg = bendTurnsDeg.reduce((total, turnDeg) => total + Math.abs(turnDeg), 0);
  const typicalTurnDeg = bendTurnsDeg.reduce((total, turnDeg) => total + turnDeg ** 2, 0) / weightDeg;
  if (typicalTurnDeg < convertCurvatureToTurnDeg(1 / maxRadiusM)) return null;

  const isInCore = bendTurnsDeg.map((turnDeg) => Math.abs(turnDeg) >= typicalTurnDeg * CORE_TURN_SHARE);
  return { start: start + isInCore.indexOf(true), end: start + isInCore.lastIndexOf(true) + 1 };
}

/** The core of each bend in a turn profile. Left bends are the right bends of the mirrored profile. */
export function findBends(turnsDeg: readonly number[], thresholds: BendThresholds): IndexRange[] {
  return [turnsDeg, turnsDeg.map((turnDeg) => -turnDeg)].flatMap((profile) =>
    findRightTurns(profile)
      .flatMap((range) => splitAtStraights(profile, range, thresholds))
      .flatMap((range) => findBendCore(profile, range, thresholds.maxRadiusM) ?? []),
  );
}
