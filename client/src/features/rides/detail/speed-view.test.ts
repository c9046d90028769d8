import { computeDestination } from '@bendline/core/geo/bearing';
import { computeLengthM } from '@bendline/core/geo/distance';
import { expect, it } from 'vitest';
import { createCasingLines, SPEED_COLORS } from './speed-lines';
import { findNearestSampleIndex } from './speed-profile';
import { createSpeedView } from './speed-view';

/** One point a second along a winding road. */
function createSegment(speedsMps, start = { lat: 46.5, lng: 11.8 }) {
  let position = start;
  return speedsMps.map((speedMps, second) => {
    position = computeDestination(position, 90 + 70 * Math.sin(second / 9), speedMps);
    return { ...position, timeMs: second * 1000, speedMps };
  });
}

const createView = (timedSegments, maxSpeedMps = 30) =>
  createSpeedView({ timedSegments, maxSpeedMps, distanceM: computeLengthM(timedSegments ?? []) });

const SLOW_THEN_FAST = [...Array(600).fill(5), ...Array(100).fill(30)];

it('colours the slow part with the first colour and the fast part with the last', () => {
  const { lines } = createView([createSegment(SLOW_THEN_FAST)]);
  expect([lines[0].color, lines.at(-1).color]).toEqual([SPEED_COLORS[0], SPEED_COLORS.at(-1)]);
});

it('leaves no gap between the lines of a segment', () => {
  const { lines } = createView([createSegment(SLOW_THEN_FAST)]);
  expect(createCasingLines(lines, '#ffffff')).toHaveLength(1);
});

it('draws no line across a pause', () => {
  const segments = [
    createSegment(Array(50).fill(10)),
    createSegment(Array(50).fill(10), { lat: 47, lng: 12 }),
  ];
  expect(createView(segments).lines.map((line) => line.coordinates)).toEqual(segments);
});

it("ends the chart at the ride's distance", () => {
  const segments = [createSegment(SLOW_THEN_FAST), createSegment(SLOW_THEN_FAST, { lat: 47, lng: 12 })];
  expect(createView(segments).samples.at(-1).distanceM).toBeCloseTo(computeLengthM(segments));
});

it('finds the speed at a distance', () => {
  const { samples } = createView([createSegment(SLOW_THEN_FAST)]);
  const speedsMps = [1000, 5000].map(
    (distanceM) => samples[findNearestSampleIndex(samples, distanceM)].speedMps,
  );
  expect(speedsMps).toEqual([expect.closeTo(5), expect.closeTo(30)]);
});

it('bounds the lines, points and samples of a 12-hour ride', () => {
  const speedsMps = Array.from({ length: 43_200 }, (_, second) => 16 + 14 * Math.sin(second / 130));
  const { lines, samples } = createView([createSegment(speedsMps)]);
  expect(lines.length).toBeLessThanOrEqual(121);
  expect(lines.flatMap((line) => line.coordinates).length).toBeLessThanOrEqual(2000);
  expect(samples.length).toBeLessThanOrEqual(122);
});

it('bounds the lines and samples of a ride with 10,000 segments', () => {
  const segments = Array.from({ length: 10_000 }, (_, index) =>
    createSegment([10, 10], { lat: index / 1000, lng: 0 }),
  );
  const { lines, samples } = createView(segments);
  expect(lines.length).toBeLessThanOrEqual(700);
  expect(samples.length).toBeLessThanOrEqual(241);
});

it.each([
  ['no time streams', null],
  ['no points', []],
  ['one point', [createSegment([10])]],
  ['no movement', [createSegment([0, 0, 0])]],
])('has no speed view for a ride with %s', (_description, timedSegments) => {
  expect(createView(timedSegments)).toBeNull();
});

it('scales by the fastest sample if the ride has no top speed', () => {
  expect(createView([createSegment([8, 8, 8])], 0).scale.maxMps).toBeCloseTo(8);
});
