import simplify from 'simplify-js';
import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM, computeLengthM, RADIANS_PER_DEGREE } from '../geo/distance';
import { splitIntoWindows } from '../geo/windows';
import type { BendStats } from '../schemas/ride';
import { computeHeadingProfile, SAMPLE_SPACING_M } from './heading-profile';

const MIN_BEND_ANGLE_DEG = 32;
const MAX_BEND_RADIUS_M = 500;
const MIN_STRAIGHT_LENGTH_M = 75;
const MIN_STRAIGHT_RADIUS_M = 750;
const STRAIGHT_TO_BEND_RADIUS_RATIO = 2.5;
const HEADING_TOLERANCE_DEG = 9;
// A line that stays within this distance of its start is a parked phone drifting.
const MIN_EXTENT_M = 100;
// Bounds memory and keeps the local projection accurate.
const WINDOW_EDGE_COUNT = 2000;
const PROFILE_WINDOW_EDGE_COUNT = 256;
// Stops two corners on a trip round the block from rating as very twisty.
const MIN_RATED_LENGTH_KM = 3;

interface Arc {
  /** Positive for a right turn. */
  turnDeg: number;
  lengthM: number;
}

/** Fits the heading profile with straight pieces, which are the road's arcs and straights. */
function fitArcs(headingsDeg: number[]): Arc[] {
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

function computeRadiusM({ turnDeg, lengthM }: Arc): number {
  return lengthM / Math.abs(turnDeg * RADIANS_PER_DEGREE);
}

function hasBendAngle({ turnDeg }: Arc): boolean {
  return Math.abs(turnDeg) >= MIN_BEND_ANGLE_DEG;
}

function isStraightAfterBend(arc: Arc, bend: Arc): boolean {
  const radiusM = computeRadiusM(arc);
  // Smoothing spreads a tight bend into the straight after it, which then looks slightly curved.
  const isFlatterThanBend =
    hasBendAngle(bend) && radiusM > computeRadiusM(bend) * STRAIGHT_TO_BEND_RADIUS_RATIO;
  return arc.lengthM >= MIN_STRAIGHT_LENGTH_M && (radiusM > MIN_STRAIGHT_RADIUS_M || isFlatterThanBend);
}

function countBends(points: readonly Coordinate[]): number {
  const [origin] = points;
  if (!origin || points.every((point) => computeDistanceM(origin, point) < MIN_EXTENT_M)) return 0;

  const bends: Arc[] = [];
  let bend: Arc | undefined;
  for (const arc of fitArcs(computeHeadingProfile(points))) {
    const isCurved = computeRadiusM(arc) <= MAX_BEND_RADIUS_M;
    if (bend && isStraightAfterBend(arc, bend)) {
      bend = undefined;
    } else if (bend && arc.turnDeg * bend.turnDeg > 0) {
      bend.turnDeg += arc.turnDeg;
      bend.lengthM += arc.lengthM;
    } else if (isCurved) {
      bend = arc;
      bends.push(bend);
    }
  }
  return bends.filter(hasBendAngle).length;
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
