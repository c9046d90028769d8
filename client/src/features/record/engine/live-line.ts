import type { Coordinate, Segments } from '@bendline/core/geo/coordinate';
import { simplifySegments } from '@bendline/core/geo/simplify';
import type { LineChunk } from './recorder-types';

// A fix changes the growing chunk and at most one merged chunk, so it hands the map under 200 points.
const CHUNK_POINT_COUNT = 90;
/** With the growing chunk, the map holds under 5,000 points. */
const MAX_FROZEN_POINT_COUNT = 4900;
/** Below this, simplifying a chunk frees nothing. */
const MIN_REDUCIBLE_POINT_COUNT = 6;

interface FrozenChunk extends LineChunk {
  segmentIndex: number;
  /** How many track points the chunk stands for. */
  sourcePointCount: number;
}

/** The index of the first of the two adjacent chunks that have been simplified least; -1 if none can merge. */
function findMergeIndex(chunks: readonly FrozenChunk[]): number {
  let mergeIndex = -1;
  let lowestCount = Infinity;
  chunks.forEach((chunk, index) => {
    const following = chunks[index + 1];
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

  function createChunkId(): string {
    createdChunkCount += 1;
    return `track-${createdChunkCount}`;
  }

  function replaceChunks(index: number, count: number, maxPointCount: number) {
    const replaced = frozenChunks.splice(index, count);
    const points = replaced.flatMap((chunk) => chunk.coordinates);
    frozenPointCount -= points.length;
    const [first] = replaced;
    if (!first || points.length < MIN_REDUCIBLE_POINT_COUNT) return;

    const [coordinates = []] = simplifySegments([points], maxPointCount);
    const sourcePointCount = replaced.reduce((sum, chunk) => sum + chunk.sourcePointCount, 0);
    frozenChunks.splice(index, 0, { ...first, coordinates, sourcePointCount });
    frozenPointCount += coordinates.length;
  }

  function reduceFrozenChunks() {
    const mergeIndex = findMergeIndex(frozenChunks);
    if (mergeIndex >= 0) {
      replaceChunks(mergeIndex, 2, CHUNK_POINT_COUNT);
      return;
    }
    // Every chunk is a segment of its own, so halve the largest.
    const pointCounts = frozenChunks.map((chunk) => chunk.coordinates.length);
    const largestCount = Math.max(...pointCounts);
    replaceChunks(pointCounts.indexOf(largestCount), 1, Math.floor(largestCount / 2));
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
      const coordinates = collectGrowingPoints();
      if (tip) coordinates.push(tip);
      const growingChunks: LineChunk[] = coordinates.length > 1 ? [{ id: growingChunkId, coordinates }] : [];
      return [...frozenChunks, ...growingChunks];
    },
  };
}
