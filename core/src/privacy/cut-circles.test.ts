import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addTimes, createGridLine, HOME, offsetFromHome } from '../../../test/support/local-grid';
import { computeDistanceM, computeLengthM } from '../geo/distance';
import { resampleLine } from '../geo/resample';
import { cutCircles } from './cut-circles';

const createCircle = (center) => ({ center, radiusM: 1000 });
const getLengthsM = (stretches) => stretches.map((stretch) => Math.round(computeLengthM([stretch])));

test('a cut falls on the rim', () => {
  const [[start]] = cutCircles([createGridLine([0, 0], [5000, 0])], [createCircle(HOME)]);
  expect(computeDistanceM(start, HOME)).toBeCloseTo(1000, 0);
});

test('an edge that crosses a circle with both points outside is cut in two', () => {
  expect(getLengthsM(cutCircles([createGridLine([-3000, 0], [5000, 0])], [createCircle(HOME)]))).toEqual([
    2000, 4000,
  ]);
});

test('overlapping circles make one gap', () => {
  const circles = [createCircle(offsetFromHome(1500)), createCircle(HOME)];
  expect(getLengthsM(cutCircles([createGridLine([-3000, 0], [5000, 0])], circles))).toEqual([2000, 2500]);
});

test('a line that misses the circle is unchanged', () => {
  const line = createGridLine([-3000, 1100], [0, 1100], [0, 1100], [3000, 1100]);
  expect(cutCircles([line], [createCircle(HOME)])).toEqual([line]);
});

test('a cut point gets the time at which the ride passed it', () => {
  const line = addTimes(createGridLine([0, 0], [5000, 0]), () => 20);
  expect(cutCircles([line], [createCircle(HOME)])[0][0].timeMs).toBeCloseTo(50_000, -2);
});

test('a circle on the antimeridian is cut', () => {
  const line = [
    { lat: -16.8, lng: 179.95 },
    { lat: -16.8, lng: -179.95 },
  ];
  const stretches = cutCircles([line], [createCircle({ lat: -16.8, lng: 179.999 })]);
  expect(computeLengthM([line]) - computeLengthM(stretches)).toBeCloseTo(2000, 0);
});

test('an edge on the far side of the globe is not cut', () => {
  const line = [
    { lat: 10, lng: 179 },
    { lat: 10, lng: -179 },
  ];
  expect(cutCircles([line], [createCircle({ lat: 10, lng: 0 })])).toEqual([line]);
});

test('a line that would break into over 20,000 stretches leaves none', () => {
  const line = Array.from({ length: 20_002 }, (_, index) => offsetFromHome(index % 2 === 0 ? -2000 : 2000));
  expect(cutCircles([line], [createCircle(HOME)])).toEqual([]);
});

test('what remains of any line is the part outside all circles', () => {
  const meters = fc.integer({ min: -2500, max: 2500 });
  const offsets = fc.array(fc.tuple(meters, meters), { minLength: 2, maxLength: 6 });
  const property = fc.property(offsets, offsets, (lineOffsets, centerOffsets) => {
    const line = createGridLine(...lineOffsets);
    const centers = createGridLine(...centerOffsets);
    const getClearanceM = (point) => Math.min(...centers.map((center) => computeDistanceM(center, point)));
    const stretches = cutCircles([line], centers.map(createCircle));

    const visibleSamples = stretches.flatMap((stretch) => resampleLine(stretch, 5));
    const expectedLengthM = resampleLine(line, 5).filter((point) => getClearanceM(point) > 1001).length * 5;
    expect(visibleSamples.filter((point) => getClearanceM(point) < 999)).toEqual([]);
    expect(computeLengthM(stretches)).toBeGreaterThan(expectedLengthM - 60);
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});
