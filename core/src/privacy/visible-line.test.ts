import { describe, expect, test } from 'vitest';
import { addTimes, createGridLine, HOME, offsetFromHome } from '../../../test/support/local-grid';
import { computeDistanceM, computeLengthM } from '../geo/distance';
import { resampleLine } from '../geo/resample';
import { getRideEnds } from './privacy-zone';
import { findVisibleLine } from './visible-line';

const createZones = (centers) => centers.map((center) => ({ center, radiusM: 1000 }));

test('a later pass through the zone of an end is cut too', () => {
  const ride = [createGridLine([0, 0], [3000, 0], [3000, 3000], [0, 3000], [0, -6000])];
  const line = findVisibleLine(ride, createZones(getRideEnds(ride)));
  expect(computeLengthM(line)).toBeCloseTo(18_000 - 4000, -1);
});

test('nothing is visible if an end has no zone', () => {
  expect(findVisibleLine([createGridLine([0, 0], [9000, 0])], createZones([HOME]))).toEqual([]);
});

test('nothing is visible of a ride with too many points and zones to cut', () => {
  const legs = Array.from({ length: 200 }, (_, row) => createGridLine([0, row * 3000], [9000, row * 3000]));
  const ride = legs.map((leg) => resampleLine(leg, 50));
  expect(findVisibleLine(ride, createZones(legs.flat()))).toEqual([]);
});

describe('the home zone, on a ride between two other places', () => {
  const approach = resampleLine(createGridLine([-6000, 0], [0, 0]), 20);
  const departure = resampleLine(createGridLine([10, 0], [6000, 0]), 20);
  const road = [...approach, ...departure];
  const sparseRoad = createGridLine([-6000, 0], [-600, 0], [1200, 0], [6000, 0]);

  function isHomeCut(ride) {
    const line = findVisibleLine(ride, createZones([HOME, ...getRideEnds(ride)]));
    expect(line).not.toEqual([]);
    return line.flat().every((point) => computeDistanceM(point, HOME) > 999);
  }

  test.each([
    ['pauses', [approach, departure]],
    ['resumes', [approach.slice(0, 100), departure]],
    ['stands for 100 seconds', [addTimes(road, (index) => (index === approach.length ? 0.1 : 20))]],
    ['stands for 33 seconds', [addTimes(road, (index) => (index === approach.length ? 0.3 : 20))]],
    [
      'stands for a minute before a long edge',
      [addTimes(createGridLine([-6000, 0], [0, 0], [6, 0], [6000, 0]), (index) => (index === 2 ? 0.1 : 20))],
    ],
    ['stands between two sparse points', [addTimes(sparseRoad, (index) => (index === 2 ? 2 : 20))]],
    [
      'drifts, without times,',
      [[...approach, ...createGridLine([2, 1], [0, 3], [1, 0], [3, 2]), ...departure]],
    ],
    ['turns back, without times,', [[offsetFromHome(-6000), HOME, offsetFromHome(-6000, 500)]]],
  ])('is cut if the ride %s in it', (_description, ride) => {
    expect(isHomeCut(ride)).toBe(true);
  });

  test.each([
    ['at town speed', [addTimes(road, () => 8)]],
    ['without times', [road]],
    ['with sparse points', [addTimes(sparseRoad, () => 12)]],
  ])('leaves no telltale gap if the ride only passes through %s', (_description, ride) => {
    expect(isHomeCut(ride)).toBe(false);
  });
});
