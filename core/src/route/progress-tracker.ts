import { computeBearingDeg } from '../geo/bearing';
import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM } from '../geo/distance';
import type { RouteVertex } from './measured-route';
import { computeAlignment, findPasses, rankPasses, type Hypothesis, type Movement } from './pass-selection';
import {
  createRouteIndex,
  matchEdges,
  type RouteEdge,
  type RouteIndex,
  type RouteMatch,
} from './route-index';

const MAX_OFFSET_M = 50;
// Shorter movements give no reliable direction.
const MIN_MOVEMENT_M = 12;
// Over a longer gap between positions, the straight line says nothing about the current direction.
const MAX_MOVEMENT_M = 200;
const FINISH_TOLERANCE_M = 30;
const WRONG_WAY_DISTANCE_M = 150;
const LOOP_CLOSING_LENGTH_M = 1000;
const EDGE_CACHE_RADIUS_M = 100;

export interface RouteProgress {
  status: 'waiting' | 'onRoute' | 'offRoute' | 'wrongWay' | 'finished';
  lengthM: number;
  completedM: number;
  /** While off the route: the nearest point of it. */
  rejoin: { coordinate: Coordinate; distanceM: number; bearingDeg: number } | null;
}

export interface ProgressTracker {
  getProgress(): RouteProgress;
  updatePosition(position: Coordinate): RouteProgress;
}

/** Reuses the index's answer while the position stays near the query, and for longer when far from the route. */
function createCachedMatcher(index: RouteIndex) {
  let cache: { center: Coordinate; radiusM: number; edges: RouteEdge[] } | undefined;
  return function matchPosition(position: Coordinate, minOffsetM: number): RouteMatch[] {
    if (!cache || computeDistanceM(cache.center, position) > cache.radiusM) {
      const radiusM = Math.max(EDGE_CACHE_RADIUS_M, minOffsetM / 4);
      cache = { center: position, radiusM, edges: index.findNearbyEdges(position, radiusM + MAX_OFFSET_M) };
    }
    return matchEdges(cache.edges, position);
  };
}

function measureMovement(from: Coordinate | undefined, to: Coordinate): Movement {
  if (!from) return { distanceM: 0, bearingDeg: null };
  const distanceM = computeDistanceM(from, to);
  return { distanceM, bearingDeg: distanceM > MAX_MOVEMENT_M ? null : computeBearingDeg(from, to) };
}

function findRejoinPoint(matches: RouteMatch[], position: Coordinate): RouteProgress['rejoin'] {
  const { coordinate } = matches.reduce((nearest, match) =>
    match.offsetM < nearest.offsetM ? match : nearest,
  );
  return {
    coordinate,
    distanceM: computeDistanceM(position, coordinate),
    bearingDeg: computeBearingDeg(position, coordinate),
  };
}

/** The length of the last stretch, on which the route cannot be joined. */
function computeClosingLengthM({ start, end, lengthM }: RouteIndex): number {
  const isLoop = computeDistanceM(start, end) < LOOP_CLOSING_LENGTH_M;
  return Math.min(isLoop ? LOOP_CLOSING_LENGTH_M : 2 * MAX_OFFSET_M, lengthM / 4);
}

/** `initialCompletedM` resumes from stored progress. */
export function createProgressTracker(
  segments: Segments<RouteVertex>,
  initialCompletedM = 0,
): ProgressTracker {
  const index = createRouteIndex(segments);
  const { lengthM } = index;
  const matchPosition = createCachedMatcher(index);
  const closingLengthM = computeClosingLengthM(index);

  let progress: RouteProgress = {
    status: initialCompletedM >= lengthM ? 'finished' : 'waiting',
    lengthM,
    completedM: initialCompletedM,
    rejoin: null,
  };
  let hypotheses: Hypothesis[] = [{ alongM: initialCompletedM, cost: 0 }];
  let previousPosition: Coordinate | undefined;
  let wrongWayM = 0;

  // A rider who begins at the route's end, or reaches a loop's start by its last stretch, has not finished.
  function isApproachToStart({ alongM }: RouteMatch): boolean {
    return progress.completedM < closingLengthM && alongM > lengthM - closingLengthM;
  }

  function computeProgress(position: Coordinate, movement: Movement): RouteProgress {
    const matches = matchPosition(position, (progress.rejoin?.distanceM ?? 0) - movement.distanceM);
    const passes = findPasses(matches, MAX_OFFSET_M);
    const ranked = rankPasses(
      hypotheses,
      passes.filter((pass) => !isApproachToStart(pass)),
      movement,
    );
    const currentPass = ranked[0] ?? passes[0];
    if (!currentPass) return { ...progress, status: 'offRoute', rejoin: findRejoinPoint(matches, position) };

    if (ranked.length > 0) hypotheses = ranked;
    wrongWayM = computeAlignment(currentPass, movement) < 0 ? wrongWayM + movement.distanceM : 0;
    const completedM = ranked[0]?.alongM ?? progress.completedM;
    if (lengthM - completedM <= FINISH_TOLERANCE_M)
      return { status: 'finished', lengthM, completedM: lengthM, rejoin: null };
    return {
      status: wrongWayM > WRONG_WAY_DISTANCE_M ? 'wrongWay' : 'onRoute',
      lengthM,
      completedM,
      rejoin: null,
    };
  }

  return {
    getProgress: () => progress,
    updatePosition(position) {
      const movement = measureMovement(previousPosition, position);
      const hasMoved = !previousPosition || movement.distanceM >= MIN_MOVEMENT_M;
      if (hasMoved && progress.status !== 'finished') {
        previousPosition = position;
        progress = computeProgress(position, movement);
      }
      return progress;
    },
  };
}
