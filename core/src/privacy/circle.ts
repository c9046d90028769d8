import { wrapDegrees } from '../geo/bearing';
import type { Coordinate } from '../geo/coordinate';
import { RADIANS_PER_DEGREE } from '../geo/distance';
import { METERS_PER_DEGREE } from '../geo/local-plane';

export interface Circle {
  center: Coordinate;
  radiusM: number;
}

/** A part of an edge, as fractions of its length. */
export interface EdgeSpan {
  start: number;
  end: number;
}

/** The part of the edge that is inside `circle`, or null. Both of its points may be outside. */
export function findSpanInCircle(
  from: Coordinate,
  to: Coordinate,
  { center, radiusM }: Circle,
): EdgeSpan | null {
  const fromY = (from.lat - center.lat) * METERS_PER_DEGREE;
  const toY = (to.lat - center.lat) * METERS_PER_DEGREE;
  if (Math.min(fromY, toY) > radiusM || Math.max(fromY, toY) < -radiusM) return null;

  // Wrapping the midpoint, not each end, keeps an edge on the far side of the globe in one piece.
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const deltaLng = wrapDegrees(to.lng - from.lng);
  const fromX = (wrapDegrees(from.lng + deltaLng / 2 - center.lng) - deltaLng / 2) * metersPerLngDegree;
  const deltaX = deltaLng * metersPerLngDegree;
  const deltaY = toY - fromY;

  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return Math.hypot(fromX, fromY) < radiusM ? { start: 0, end: 1 } : null;

  const nearestFraction = -(fromX * deltaX + fromY * deltaY) / squaredLength;
  const squaredOffset = (fromX + nearestFraction * deltaX) ** 2 + (fromY + nearestFraction * deltaY) ** 2;
  if (squaredOffset >= radiusM ** 2) return null;

  const halfChord = Math.sqrt((radiusM ** 2 - squaredOffset) / squaredLength);
  const start = Math.max(0, nearestFraction - halfChord);
  const end = Math.min(1, nearestFraction + halfChord);
  return start < end ? { start, end } : null;
}

export function isInCircle(point: Coordinate, circle: Circle): boolean {
  return findSpanInCircle(point, point, circle) !== null;
}
