import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM, computeLengthM } from '../geo/distance';
import { splitIntoWindows } from '../geo/windows';
import type { BendStats } from '../schemas/ride';
import { findBends, type IndexRange } from './find-bends';
import { computeTurnProfile, smoothSeries } from './turn-profile';

// Light smoothing keeps tight bends apart, and only heavy smoothing lifts a sweeper out of the noise.
// Each scale smooths the result of the one before it.
const SCALES = [
  { sideCount: 0, maxRadiusM: 130, minCurvatureDrop: 1 / 42, maxStraightShare: 0.15 },
  { sideCount: 3, maxRadiusM: 200, minCurvatureDrop: 1 / 260, maxStraightShare: 0.45 },
  { sideCount: 5, maxRadiusM: 550, minCurvatureDrop: 1 / 700, maxStraightShare: 0.8 },
];
// A line that stays within this distance of its start is a parked phone drifting.
const MIN_EXTENT_M = 100;
// Bounds memory. A bend across two windows can count twice, so they are long.
const WINDOW_EDGE_COUNT = 20_000;
// Stops two corners on a trip round the block from rating as very twisty.
const MIN_RATED_LENGTH_KM = 3;

/** The most ranges that can be chosen with no two overlapping. */
function countDisjointRanges(ranges: IndexRange[]): number {
  let count = 0;
  let previousEnd = 0;
  for (const { start, end } of ranges.sort((a, b) => a.end - b.end)) {
    if (start < previousEnd) continue;
    count += 1;
    previousEnd = end;
  }
  return count;
}

function countBends(points: readonly Coordinate[]): number {
  const [origin] = points;
  if (!origin || points.every((point) => computeDistanceM(origin, point) < MIN_EXTENT_M)) return 0;

  let turnsDeg = computeTurnProfile(points);
  const bends = SCALES.flatMap(({ sideCount, ...thresholds }) => {
    turnsDeg = smoothSeries(turnsDeg, sideCount);
    return findBends(turnsDeg, thresholds);
  });
  // Most bends are found at several scales.
  return countDisjointRanges(bends);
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
