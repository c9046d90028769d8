import type { Segments } from '../geo/coordinate';
import { interpolateCoordinate } from '../geo/resample';
import { LIMITS } from '../limits';
import { findSpanInCircle, type Circle, type EdgeSpan } from './circle';
import type { RoutePoint } from './route-point';

// Bounds memory for a line that crosses many circles with every edge.
const MAX_STRETCH_COUNT = 2 * LIMITS.rideSegments;

function interpolatePoint(from: RoutePoint, to: RoutePoint, fraction: number): RoutePoint {
  if (fraction === 0) return from;
  if (fraction === 1) return to;
  const coordinate = interpolateCoordinate(from, to, fraction);
  if (from.timeMs === undefined || to.timeMs === undefined) return coordinate;
  return { ...coordinate, timeMs: from.timeMs + (to.timeMs - from.timeMs) * fraction };
}

function findVisibleSpans(from: RoutePoint, to: RoutePoint, circles: readonly Circle[]): EdgeSpan[] {
  const hiddenSpans: EdgeSpan[] = [];
  for (const circle of circles) {
    const span = findSpanInCircle(from, to, circle);
    if (span) hiddenSpans.push(span);
  }

  const visibleSpans: EdgeSpan[] = [];
  let start = 0;
  for (const hidden of hiddenSpans.sort((a, b) => a.start - b.start)) {
    if (hidden.start > start) visibleSpans.push({ start, end: hidden.start });
    start = Math.max(start, hidden.end);
  }
  if (start < 1) visibleSpans.push({ start, end: 1 });
  return visibleSpans;
}

/**
 * The stretches of `segments` that are outside every circle, or none if there are over
 * MAX_STRETCH_COUNT. A cut falls on the rim, not on a recorded point.
 */
export function cutCircles(segments: Segments<RoutePoint>, circles: readonly Circle[]): RoutePoint[][] {
  const stretches: RoutePoint[][] = [];
  for (const segment of segments) {
    let stretch: RoutePoint[] = [];
    for (const [index, to] of segment.entries()) {
      const from = segment[index - 1];
      if (!from) continue;
      for (const span of findVisibleSpans(from, to, circles)) {
        const start = interpolatePoint(from, to, span.start);
        if (stretch.at(-1) !== start) {
          stretch = [start];
          stretches.push(stretch);
        }
        stretch.push(interpolatePoint(from, to, span.end));
      }
      if (stretches.length > MAX_STRETCH_COUNT) return [];
    }
  }
  return stretches;
}
