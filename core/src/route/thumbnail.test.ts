import { expect, it } from 'vitest';
import {
  buildRoad,
  createArc,
  createStraight,
  createWindingPieces,
  ROAD_ORIGIN,
  sampleRoad,
} from '../../../test/support/generated-road';
import { splitIntoWindows } from '../geo/windows';
import { createThumbnailRoute, decodeThumbnailRoute } from './thumbnail';

const longRoad = sampleRoad(buildRoad(createWindingPieces(500, 7)), 10);

it('draws north at the top', () => {
  const thumbnail = createThumbnailRoute([buildRoad([createStraight(1000)])]);
  expect(decodeThumbnailRoute(thumbnail)[0].map(({ y }) => y)).toEqual([70, -70]);
});

it('is the same for the same shape at another longitude', () => {
  const pieces = [createStraight(1000), createArc(1, 90), createStraight(500)];
  const createAt = (lng) => createThumbnailRoute([sampleRoad(buildRoad(pieces, { lat: 46.5, lng }), 250)]);
  expect(createAt(179.999)).toEqual(createAt(11.8));
});

it.each([
  ['one long segment', [longRoad]],
  ['thousands of segments', splitIntoWindows(longRoad, 5)],
])('fits 176 characters for %s', (_name, segments) => {
  const { length } = JSON.stringify(createThumbnailRoute(segments));
  expect(length).toBeGreaterThan(100);
  expect(length).toBeLessThanOrEqual(176);
});

it('keeps segments apart', () => {
  expect(createThumbnailRoute([longRoad.slice(0, 500), longRoad.slice(900, 1400)])).toHaveLength(2);
});

it('is empty for a single point', () => {
  expect(createThumbnailRoute([[ROAD_ORIGIN]])).toEqual([]);
});
