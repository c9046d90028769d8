import type { Coordinate } from '@bendline/core/geo/coordinate';
import { expect, test } from 'vitest';
import { createLiveLine } from './live-line';
import type { LineChunk } from './recorder-types';

const createPoints = (count: number, lat = 46) =>
  Array.from({ length: count }, (_, index) => ({ lat: lat + Math.sin(index / 9) / 1000, lng: index / 5000 }));

const getPoints = (chunks: LineChunk[]) => chunks.flatMap((chunk) => chunk.coordinates);

test.each([Infinity, 130, 45])(
  'a new point changes at most 200 points, with a pause every %d',
  (pauseInterval) => {
    const segments: Coordinate[][] = [];
    const line = createLiveLine(segments);
    let previousChunks: LineChunk[] = [];
    const changedCounts = createPoints(15_000).map((point, index) => {
      if (index % pauseInterval === 0) segments.push([]);
      segments.at(-1).push(point);
      const chunks = line.getChunks(point);
      const changedChunks = chunks.filter((chunk) => !previousChunks.includes(chunk));
      previousChunks = chunks;
      return getPoints(changedChunks).length;
    });
    expect(Math.max(...changedCounts)).toBeLessThanOrEqual(200);
  },
);

test.each([
  [1, 100_000],
  [300, 80],
  [3000, 2],
])('%d segments of %d points give the map at most 5,000', (segmentCount, pointCount) => {
  const line = createLiveLine(Array(segmentCount).fill(createPoints(pointCount)));
  expect(getPoints(line.getChunks(null)).length).toBeLessThanOrEqual(5000);
});

test('the chunks of a long segment join up from its first point to its last', () => {
  const points = createPoints(20_000);
  const chunks = createLiveLine([points]).getChunks(null);
  const starts = chunks.map((chunk) => chunk.coordinates[0]);
  const ends = chunks.map((chunk) => chunk.coordinates.at(-1));
  expect([...starts, points.at(-1)]).toEqual([points[0], ...ends]);
});

test('the road just behind the rider keeps every point', () => {
  const points = createPoints(20_000);
  const drawnPoints = new Set(getPoints(createLiveLine([points]).getChunks(null)));
  expect([...drawnPoints].slice(-500)).toEqual(points.slice(-500));
});

test('no chunk crosses from one segment to the next', () => {
  const segments = [createPoints(10), createPoints(10, 47)];
  expect(
    createLiveLine(segments)
      .getChunks(null)
      .map((chunk) => chunk.coordinates),
  ).toEqual(segments);
});

test('the line ends at the rider', () => {
  const position = { lat: 46.1, lng: 0.1 };
  expect(getPoints(createLiveLine([createPoints(10)]).getChunks(position)).at(-1)).toBe(position);
});

test('an unchanged line is the same array', () => {
  const line = createLiveLine([createPoints(10)]);
  expect(line.getChunks(null)).toBe(line.getChunks(null));
});
