import type { Coordinate, Segments } from '../geo/coordinate';
import { interpolateCoordinate } from '../geo/resample';

interface TimedCoordinate extends Coordinate {
  timeMs: number;
}

/** Binary search. Returns `points.length` if every point is earlier than `timeMs`. */
function findFirstIndexAtOrAfter(points: readonly TimedCoordinate[], timeMs: number): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((points[middle]?.timeMs ?? Infinity) < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Where the track was at `timeMs`. Null before it, after it, or between two segments. */
export function findPositionAtTime(segments: Segments<TimedCoordinate>, timeMs: number): Coordinate | null {
  for (const points of segments) {
    const index = findFirstIndexAtOrAfter(points, timeMs);
    const before = points[index - 1];
    const after = points[index];
    if (after?.timeMs === timeMs) return { lat: after.lat, lng: after.lng };
    if (before && after)
      return interpolateCoordinate(before, after, (timeMs - before.timeMs) / (after.timeMs - before.timeMs));
  }
  return null;
}
