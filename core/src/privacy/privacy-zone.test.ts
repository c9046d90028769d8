import { expect, test } from 'vitest';
import { createRandom } from '../../../dev/region/random';
import { HOME, offsetFromHome } from '../../../test/support/local-grid';
import { computeDistanceM } from '../geo/distance';
import { createMissingZones, getRideEnds } from './privacy-zone';

const random = createRandom(1).nextFloat;
const homeZones = createMissingZones([HOME], [], random);
const centers = Array.from({ length: 4000 }, () => createMissingZones([HOME], [], random)[0].center);

function getCenterShare(predicate) {
  return centers.filter(predicate).length / centers.length;
}

test('a center is at most 500 m from its end', () => {
  expect(getCenterShare((center) => computeDistanceM(center, HOME) <= 500)).toBe(1);
});

test('centers are spread evenly over the disc', () => {
  expect(getCenterShare((center) => computeDistanceM(center, HOME) <= 250)).toBeCloseTo(0.25, 1);
  expect(getCenterShare((center) => center.lat > HOME.lat && center.lng > HOME.lng)).toBeCloseTo(0.25, 1);
});

test('an end within 250 m of the first reuses its zone', () => {
  expect(createMissingZones([offsetFromHome(249)], homeZones, random)).toEqual([]);
});

test('an end further away gets a zone of its own', () => {
  const end = offsetFromHome(251);
  expect(createMissingZones([end], homeZones, random)).toMatchObject([{ anchor: end }]);
});

test('both ends of a loop share one new zone', () => {
  expect(createMissingZones([HOME, offsetFromHome(30)], [], random)).toHaveLength(1);
});

test('the ends of a ride are in its first and last segments that have points', () => {
  const finish = offsetFromHome(900);
  expect(getRideEnds([[], [HOME], [offsetFromHome(100), finish], []])).toEqual([HOME, finish]);
});
