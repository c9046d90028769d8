import { describe, expect, test } from 'vitest';
import { addTimes, createGridLine, HOME, measureClearanceM } from '../../../test/support/local-grid';
import { resampleLine } from '../geo/resample';
import { approximatePostPreview } from './approximate-preview';

const roadFromHome = resampleLine(createGridLine([0, 0], [10_000, 0]), 20);
const roadToHome = [...roadFromHome].reverse();
const strayPoints = createGridLine([0, 8000], [4, 8000]);

function createPreview(segments) {
  const timedSegments = segments.map((points) => addTimes(points, () => 20));
  return approximatePostPreview(timedSegments, 500, true);
}

test.each([
  ['stray segments come before the riding', [strayPoints, strayPoints, roadFromHome]],
  ['a stray segment follows the riding', [roadToHome, strayPoints]],
  ['a bridged gap joins stale first fixes to the riding', [[...strayPoints, ...roadFromHome]]],
  ['a bridged gap joins the riding to a few last fixes', [[...roadToHome, ...strayPoints]]],
])('home is hidden if %s', (_description, segments) => {
  expect(measureClearanceM(createPreview(segments).route, HOME)).toBeCloseTo(1000, -1);
});

test.each([
  ['a sparse track', [resampleLine(roadFromHome, 2000)]],
  ['a tunnel 3 km from the start', [[...roadFromHome.slice(0, 150), ...roadFromHome.slice(250)]]],
  ['a pause 3 km from the start', [roadFromHome.slice(0, 151), roadFromHome.slice(150)]],
])('%s hides no more than the two ends', (_description, segments) => {
  expect(createPreview(segments).distanceM).toBe(8000);
});

describe('a stop at home in the middle of a ride', () => {
  const arrival = addTimes(roadToHome, () => 20);
  const createDeparture = (stopHours) =>
    addTimes(resampleLine(createGridLine([0, 0], [0, 10_000]), 20), () => 20).map((point) => ({
      ...point,
      timeMs: point.timeMs + arrival.at(-1).timeMs + stopHours * 3_600_000,
    }));
  const measureHomeClearanceM = (segments) =>
    measureClearanceM(approximatePostPreview(segments, 1000, true).route, HOME);

  test('is hidden if the ride is paused overnight', () => {
    expect(measureHomeClearanceM([arrival, createDeparture(9)])).toBeGreaterThan(900);
  });

  test('is hidden if the recording runs overnight', () => {
    expect(measureHomeClearanceM([[...arrival, ...createDeparture(9)]])).toBeGreaterThan(900);
  });

  test('gets no zone of its own if it lasts two hours', () => {
    expect(measureHomeClearanceM([arrival, createDeparture(2)])).toBeLessThan(10);
  });
});
