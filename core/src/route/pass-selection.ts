import { RADIANS_PER_DEGREE } from '../geo/distance';
import type { RouteMatch } from './route-index';

// Costs are in metres of disagreement between the rider's movement and the route.
const JUMP_COST = 400;
// Among equally good jumps, prefers the shortest one forwards.
const FORWARD_JUMP_COST_PER_M = 0.0001;
const BACKWARD_JUMP_COST = 50;
const OPPOSITE_DIRECTION_COST = 50;
// Offsets below this are GPS error, and must not accumulate into a reason to jump.
const FREE_OFFSET_M = 25;
const MIN_JUMP_ALIGNMENT = 0.5;
const MAX_HYPOTHESIS_COUNT = 8;

/** A position that the rider may have on the route, and the lowest cost of any history that leads to it. */
export interface Hypothesis {
  alongM: number;
  cost: number;
}

export interface Movement {
  distanceM: number;
  /** Null for the first position and after a gap in the signal. */
  bearingDeg: number | null;
}

/** 1 when moving with the route, -1 when moving against it. */
export function computeAlignment({ edge }: RouteMatch, { bearingDeg }: Movement): number {
  return bearingDeg === null ? 1 : Math.cos((bearingDeg - edge.bearingDeg) * RADIANS_PER_DEGREE);
}

/** Reduces matches in route order to one for each time that the route passes within `maxOffsetM`. */
export function findPasses(matches: readonly RouteMatch[], maxOffsetM: number): RouteMatch[] {
  return matches.filter(({ edge, offsetM, alongM }, index) => {
    const previous = matches[index - 1];
    const next = matches[index + 1];
    const isPreviousCloser = previous?.edge.to === edge.from && previous.offsetM < offsetM;
    const isNextCloser = next?.edge.from === edge.to && next.offsetM < offsetM;
    // A match inside an edge is always a pass: at a turnaround, both directions are adjacent edges.
    const isClamped =
      (isPreviousCloser && alongM === edge.from.alongM) || (isNextCloser && alongM === edge.to.alongM);
    return offsetM <= maxOffsetM && !isClamped;
  });
}

function computeTransitionCost(previous: Hypothesis, pass: RouteMatch, movement: Movement): number {
  const advanceM = pass.alongM - previous.alongM;
  const errorM = Math.abs(advanceM - movement.distanceM);
  if (errorM < JUMP_COST) return errorM;
  // Crossing the route, or meeting it head-on, is not joining it.
  if (computeAlignment(pass, movement) < MIN_JUMP_ALIGNMENT) return Infinity;
  return JUMP_COST + errorM * FORWARD_JUMP_COST_PER_M + (advanceM < 0 ? BACKWARD_JUMP_COST : 0);
}

/** One step of the Viterbi algorithm. Returns the reachable passes, most likely first. */
export function rankPasses(
  previous: readonly Hypothesis[],
  passes: readonly RouteMatch[],
  movement: Movement,
): (RouteMatch & Hypothesis)[] {
  return passes
    .map((pass) => {
      const historyCost = Math.min(
        ...previous.map((hypothesis) => hypothesis.cost + computeTransitionCost(hypothesis, pass, movement)),
      );
      const offsetCost = Math.max(0, pass.offsetM - FREE_OFFSET_M);
      const directionCost = ((1 - computeAlignment(pass, movement)) / 2) * OPPOSITE_DIRECTION_COST;
      return { ...pass, cost: historyCost + offsetCost + directionCost };
    })
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
}
