import { expect, it } from 'vitest';
import {
  buildRoad,
  createStraight,
  createWindingPieces,
  sampleRoad,
} from '../../../test/support/generated-road';
import { computeBearingDeg, computeDestination } from './bearing';
import { computeBounds } from './bounds';
import { computeDistanceM, computeLengthM } from './distance';
import { projectCoordinate, unprojectPoint } from './mercator';
import { encodePolyline } from './polyline';
import { resampleLine } from './resample';
import { countPoints, simplifyLine, simplifySegments } from './simplify';

const createLine = (...pairs) => pairs.map(([lat, lng]) => ({ lat, lng }));

it('measures one degree of latitude as 111,195 m', () => {
  expect(computeDistanceM({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(111_195, 0);
});

it('adds no length between segments', () => {
  expect(computeLengthM([createLine([0, 5], [1, 5]), createLine([40, 5], [41, 5])])).toBeCloseTo(222_390, 0);
});

it('computes the bearing back from a destination', () => {
  const origin = { lat: -33.9, lng: 151.2 };
  expect(computeBearingDeg(origin, computeDestination(origin, 250, 5000))).toBeCloseTo(250);
});

it('bounds a line across the antimeridian by its short side', () => {
  expect(computeBounds([createLine([-17, 179], [-16, -179])])).toEqual([179, -17, -179, -16]);
});

it('inverts the Mercator projection', () => {
  expect(unprojectPoint(projectCoordinate({ lat: 46.5, lng: 11.8 }))).toEqual({
    lat: expect.closeTo(46.5, 9),
    lng: expect.closeTo(11.8, 9),
  });
});

it("encodes the reference polyline of Google's format", () => {
  expect(encodePolyline(createLine([38.5, -120.2], [40.7, -120.95], [43.252, -126.453]))).toBe(
    '_p~iF~ps|U_ulLnnqC_mqNvxq`@',
  );
});

it('resamples at equal distances and keeps the end', () => {
  const samples = resampleLine(sampleRoad(buildRoad([createStraight(120)]), 7), 50);
  expect(samples.map((sample) => Math.round(computeDistanceM(samples[0], sample)))).toEqual([
    0, 50, 100, 120,
  ]);
});

it('simplifies a long straight line to its ends', () => {
  const line = buildRoad([createStraight(50_000)]);
  expect(simplifyLine(line, 2)).toEqual([line[0], line.at(-1)]);
});

it('uses most of the point budget without exceeding it', () => {
  const pointCount = countPoints(
    simplifySegments([sampleRoad(buildRoad(createWindingPieces(400, 2)), 10, 2)], 1000),
  );
  expect(pointCount).toBeGreaterThan(700);
  expect(pointCount).toBeLessThanOrEqual(1000);
});

it('simplifies a zigzag that would overflow the stack of plain Douglas-Peucker', () => {
  const zigzag = Array.from({ length: 50_000 }, (_, index) => ({
    lat: (index % 2) * 0.01,
    lng: index * 0.0001,
  }));
  expect(countPoints(simplifySegments([zigzag], 100))).toBeLessThanOrEqual(100);
});
