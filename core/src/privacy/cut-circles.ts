import type { Segments } from '../geo/coordinate';
import { interpolateCoordinate } from '../geo/resample';
import { findSpanInCircle, type Circle, type EdgeSpan } from './circle';
import type { RoutePoint } from './route-point';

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

function cutSegment(segment: readonly RoutePoint[], circles: readonly Circle[]): RoutePoint[][] {
  const stretches: RoutePoint[][] = [];
  segment.forEach((to, index) => {
    const from = segment[index - 1];
    if (!from) return;
    for (const span of findVisibleSpans(from, to, circles)) {
      const start = interpolatePoint(from, to, span.start);
      const end = interpolatePoint(from, to, span.end);
      const lastStretch = stretches.at(-1);
      if (lastStretch?.at(-1) === start) lastStretch.push(end);
      else stretches.push([start, end]);
    }
  });
  return stretches;
}

/** The stretches of `segments` that are outside every circle. A cut falls on the rim, not on a recorded point. */
export function cutCircles(segments: Segments<RoutePoint>, circles: readonly Circle[]): RoutePoint[][] {
  return segments.flatMap((segment) => cutSegment(segment, circles));
}
