import simplify from 'simplify-js';
import type { Coordinate, Segments } from './coordinate';
import { computeLengthM } from './distance';
import { createLocalProjection } from './local-plane';
import { splitIntoWindows } from './windows';

// Douglas-Peucker is recursive and quadratic at worst, so it runs on bounded windows.
const WINDOW_EDGE_COUNT = 128;
const MIN_TOLERANCE_M = 0.5;
const INITIAL_TOLERANCE_PER_EDGE_LENGTH = 1 / 100;
const MIN_TOLERANCE_GROWTH = 1.15;

function simplifyWindow<Point extends Coordinate>(points: Point[], toleranceM: number): Point[] {
  const [origin] = points;
  if (!origin) return [];
  const project = createLocalProjection(origin);
  const projected = points.map((point) => {
    const { x, y } = project(point);
    return { x, y, point };
  });
  // simplify-js returns the objects that it was given.
  return (simplify(projected, toleranceM) as typeof projected).map(({ point }) => point);
}

/** Returns a subset of `points` that includes both ends and deviates from the line by about `toleranceM`. */
export function simplifyLine<Point extends Coordinate>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const simplified = points.slice(0, 1);
  for (const window of splitIntoWindows(points, WINDOW_EDGE_COUNT))
    simplified.push(...simplifyWindow(window, toleranceM).slice(1));
  // A result this sparse is dominated by window boundaries, which a second pass removes.
  const isSparse = points.length > WINDOW_EDGE_COUNT && simplified.length < points.length / 16;
  return isSparse ? simplifyLine(simplified, toleranceM) : simplified;
}

export function countPoints(segments: Segments): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

function selectLongestSegments<Point extends Coordinate>(
  segments: Segments<Point>,
  maxCount: number,
): Segments<Point> {
  if (segments.length <= maxCount) return segments;
  return segments
    .map((segment, index) => ({ segment, index, lengthM: computeLengthM([segment]) }))
    .sort((a, b) => b.lengthM - a.lengthM)
    .slice(0, maxCount)
    .sort((a, b) => a.index - b.index)
    .map(({ segment }) => segment);
}

/** Simplifies to at most `maxPointCount` points in total, dropping the shortest segments if there are too many. */
export function simplifySegments<Point extends Coordinate>(
  segments: Segments<Point>,
  maxPointCount: number,
): Point[][] {
  if (countPoints(segments) <= maxPointCount) return segments.map((segment) => [...segment]);

  const selected = selectLongestSegments(segments, Math.floor(maxPointCount / 3));
  let toleranceM = Math.max(
    MIN_TOLERANCE_M,
    (computeLengthM(selected) / maxPointCount) * INITIAL_TOLERANCE_PER_EDGE_LENGTH,
  );
  let simplified = selected.map((segment) => simplifyLine(segment, toleranceM));
  while (countPoints(simplified) > maxPointCount) {
    // The point count of a smooth curve falls with the square root of the tolerance.
    toleranceM *= Math.max(MIN_TOLERANCE_GROWTH, Math.sqrt(countPoints(simplified) / maxPointCount));
    simplified = simplified.map((segment) => simplifyLine(segment, toleranceM));
  }
  return simplified;
}
