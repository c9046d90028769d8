import type { Coordinate, Segments } from '@bendline/core/geo/coordinate';
import type { LineChunk } from './recorder-types';

/** A fix freezes one chunk and thins at most two chunks' worth, so it hands the map under 200 points. */
const CHUNK_POINT_COUNT = 60;
/** With the growing chunk and a followed route, the map holds under 5,000 points. */
const MAX_FROZEN_POINT_COUNT = 3600;
/** The road just behind the rider is on screen, so it keeps every point. */
const FULL_DETAIL_CHUNK_COUNT = 10;
/** A smaller chunk cannot be thinned, and is removed instead. That takes a thousand segments. */
const MIN_REDUCIBLE_POINT_COUNT = 6;

interface FrozenChunk extends LineChunk {
  segmentIndex: number;
  /** How many track points the chunk stands for. */
  sourcePointCount: number;
}

/** Proportional to the area that the line loses without `point`. */
function computeTriangleArea(before: Coordinate, point: Coordinate, after: Coordinate): number {
  return Math.abs(
    (point.lng - before.lng) * (after.lat - before.lat) - (after.lng - before.lng) * (point.lat - before.lat),
  );
}

/** Keeps both ends and the sharper of each two points. One pass: Douglas-Peucker here would drop a frame. */
function halvePoints(points: readonly Coordinate[]): Coordinate[] {
  const keptPoints = points.slice(0, 1);
  for (let index = 1; ; index += 2) {
    const before = keptPoints.at(-1);
    const first = points[index];
    const second = points[index + 1];
    const after = points[index + 2];
    if (!before || !first || !second || !after) return [...keptPoints, ...points.slice(-1)];
    const isFirstSharper =
      computeTriangleArea(before, first, after) > computeTriangleArea(before, second, after);
    keptPoints.push(isFirstSharper ? first : second);
  }
}

/** The index of the first of the two adjacent chunks that have been thinned least; -1 if none can merge. */
function findMergeIndex(chunks: readonly FrozenChunk[]): number {
  let mergeIndex = -1;
  let lowestCount = Infinity;
  chunks.slice(0, -FULL_DETAIL_CHUNK_COUNT).forEach((chunk, index, olderChunks) => {
    const following = olderChunks[index + 1];
    if (following?.segmentIndex !== chunk.segmentIndex) return;
    const sourcePointCount = chunk.sourcePointCount + following.sourcePointCount;
    if (sourcePointCount >= lowestCount) return;
    lowestCount = sourcePointCount;
    mergeIndex = index;
  });
  return mergeIndex;
}

/**
 * Splits a growing track into chunks for the map, which rebuilds a whole line whenever it changes.
 * Only the last chunk grows. The others are frozen, and merged at lower detail when there are too many.
 */
export function createLiveLine(segments: Segments) {
  const frozenChunks: FrozenChunk[] = [];
  let frozenPointCount = 0;
  let createdChunkCount = 0;
  let growingChunkId = createChunkId();
  let segmentIndex = 0;
  let pointIndex = 0;
  let cached: { lastPoint?: Coordinate; tip: Coordinate | null; chunks: LineChunk[] } = {
    tip: null,
    chunks: [],
  };

  function createChunkId(): string {
    createdChunkCount += 1;
    return `track-${createdChunkCount}`;
  }

  /** Replaces `count` chunks with one of half as many points. */
  function thinChunks(index: number, count: number) {
    const replaced = frozenChunks.splice(index, count);
    for (const chunk of replaced) frozenPointCount -= chunk.coordinates.length;
    // The Set drops the point that adjacent chunks share.
    const points = [...new Set(replaced.flatMap((chunk) => chunk.coordinates))];
    const [first] = replaced;
    if (!first || points.length < MIN_REDUCIBLE_POINT_COUNT) return;

    const coordinates = halvePoints(points);
    const sourcePointCount = replaced.reduce((sum, chunk) => sum + chunk.sourcePointCount, 0);
    frozenChunks.splice(index, 0, { ...first, coordinates, sourcePointCount });
    frozenPointCount += coordinates.length;
  }

  function reduceFrozenChunks() {
    const mergeIndex = findMergeIndex(frozenChunks);
    if (mergeIndex >= 0) {
      thinChunks(mergeIndex, 2);
      return;
    }
    // Every older chunk is a segment of its own, so halve the largest.
    const pointCounts = frozenChunks.map((chunk) => chunk.coordinates.length);
    thinChunks(pointCounts.indexOf(Math.max(...pointCounts)), 1);
  }

  function freezeChunk(coordinates: readonly Coordinate[]) {
    frozenChunks.push({
      id: growingChunkId,
      coordinates,
      segmentIndex,
      sourcePointCount: coordinates.length,
    });
    growingChunkId = createChunkId();
    frozenPointCount += coordinates.length;
    while (frozenPointCount > MAX_FROZEN_POINT_COUNT) reduceFrozenChunks();
  }

  /** Freezes full chunks and ended segments, and returns the points that remain. */
  function collectGrowingPoints(): Coordinate[] {
    for (;;) {
      const points = segments[segmentIndex]?.slice(pointIndex, pointIndex + CHUNK_POINT_COUNT) ?? [];
      const isFull = points.length === CHUNK_POINT_COUNT;
      if (!isFull && segmentIndex >= segments.length - 1) return points;

      if (points.length > 1) freezeChunk(points);
      // Consecutive chunks of a segment share a point, so the line has no gap.
      pointIndex = isFull ? pointIndex + CHUNK_POINT_COUNT - 1 : 0;
      if (!isFull) segmentIndex += 1;
    }
  }

  return {
    /** `tip` extends the line to the rider, who is ahead of the last kept point. */
    getChunks(tip: Coordinate | null): LineChunk[] {
      const lastPoint = segments.at(-1)?.at(-1);
      if (lastPoint === cached.lastPoint && tip === cached.tip) return cached.chunks;

      const coordinates = collectGrowingPoints();
      if (tip) coordinates.push(tip);
      const growingChunks: LineChunk[] = coordinates.length > 1 ? [{ id: growingChunkId, coordinates }] : [];
      cached = { lastPoint, tip, chunks: [...frozenChunks, ...growingChunks] };
      return cached.chunks;
    },
  };
}
