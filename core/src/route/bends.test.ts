import { describe, expect, it } from 'vitest';
import {
  buildRoad,
  createArc,
  createStraight,
  createWindingPieces,
  ROAD_ORIGIN,
  sampleRoad,
} from '../../../test/support/generated-road';
import { computeBendStats } from './bends';

const NOISE_M = 3;
const BEND_COUNT = 100;

function repeatAlternating(createPieces) {
  const bends = Array.from({ length: BEND_COUNT }, (_, index) => createPieces(index % 2 === 0 ? 1 : -1));
  return [createStraight(200), ...bends.flat(), createStraight(200)];
}

const ROADS = {
  'mixed bends': buildRoad(createWindingPieces(BEND_COUNT, 41)),
  'linked S-bends': buildRoad(repeatAlternating((sign) => [createArc(60, 90 * sign)])),
  'stacked hairpins': buildRoad(
    repeatAlternating((sign) => [createArc(12, 180 * sign), createStraight(120)]),
  ),
  'wide sweepers': buildRoad(repeatAlternating((sign) => [createArc(300, 60 * sign), createStraight(100)])),
  'tight right bends 100 m apart': buildRoad(
    repeatAlternating(() => [createArc(60, 90), createStraight(100)]),
  ),
  'wide left bends 100 m apart': buildRoad(
    repeatAlternating(() => [createArc(250, -60), createStraight(100)]),
  ),
  'sweepers of 900 m': buildRoad(
    repeatAlternating((sign) => [createArc(300, 170 * sign), createStraight(200)]),
  ),
  'sweepers of 1,250 m': buildRoad(
    repeatAlternating((sign) => [createArc(400, 180 * sign), createStraight(200)]),
  ),
  'bends of 40 degrees': buildRoad(
    repeatAlternating((sign) => [createArc(150, 40 * sign), createStraight(200)]),
  ),
};
const SAMPLINGS = [10, 20].flatMap((speedMps) =>
  [1, 2].map((intervalSeconds) => ({ speedMps, intervalSeconds })),
);

describe.each(SAMPLINGS)(
  'at $speedMps m/s with a noisy fix every $intervalSeconds s',
  ({ speedMps, intervalSeconds }) => {
    const countBends = (road) =>
      computeBendStats([sampleRoad(road, speedMps * intervalSeconds, NOISE_M, intervalSeconds)]).count;

    it.each(Object.keys(ROADS))('counts %s within 5 percent', (name) => {
      expect(Math.abs(countBends(ROADS[name]) - BEND_COUNT)).toBeLessThanOrEqual(5);
    });

    it('counts no bend on a straight road', () => {
      expect(countBends(buildRoad([createStraight(50_000)]))).toBe(0);
    });

    it.each([
      ['motorway curves', 800, 60],
      ['slight kinks', 150, 18],
    ])('counts at most 5 percent of %s', (_name, radiusM, turnDeg) => {
      const pieces = repeatAlternating((sign) => [createArc(radiusM, turnDeg * sign), createStraight(200)]);
      expect(countBends(buildRoad(pieces))).toBeLessThanOrEqual(5);
    });
  },
);

it('counts right turns round a city block within 5 percent', () => {
  const road = buildRoad(repeatAlternating(() => [createArc(10, 90), createStraight(110)]));
  const { count } = computeBendStats([sampleRoad(road, 10, NOISE_M)]);
  expect(Math.abs(count - BEND_COUNT)).toBeLessThanOrEqual(5);
});

it('counts short linked S-bends', () => {
  const road = buildRoad(repeatAlternating((sign) => [createArc(80, 60 * sign)]));
  expect(computeBendStats([sampleRoad(road, 25)]).count).toBe(BEND_COUNT);
});

it('counts no bend for a parked phone', () => {
  const drift = sampleRoad(Array(3600).fill(ROAD_ORIGIN), 1, 8);
  expect(computeBendStats([drift])).toEqual({ count: 0, rating: 'straight' });
});

it('counts no bend across a pause', () => {
  const northbound = buildRoad([createStraight(500)]);
  const eastbound = buildRoad([createStraight(500)], northbound.at(-1), 90);
  expect(computeBendStats([northbound, eastbound]).count).toBe(0);
});

it.each([
  [5000, 'straight'],
  [1500, 'flowing'],
  [600, 'twisty'],
  [200, 'veryTwisty'],
])('rates bends with %i m straights between them as %s', (straightM, rating) => {
  const pieces = [1, -1, 1, -1, 1, -1, 1, -1].flatMap((sign) => [
    createStraight(straightM),
    createArc(50, 90 * sign),
  ]);
  expect(computeBendStats([sampleRoad(buildRoad(pieces), 20)]).rating).toBe(rating);
});
