import type { Coordinate } from '../geo/coordinate';

/** `timeMs` is absent in a ride that was saved without time streams. */
export interface RoutePoint extends Coordinate {
  timeMs?: number;
}

/** Null for points without times. */
export function computeIntervalSeconds(from: RoutePoint, to: RoutePoint): number | null {
  return from.timeMs === undefined || to.timeMs === undefined ? null : (to.timeMs - from.timeMs) / 1000;
}
