import { expect, test } from 'vitest';
import { addNoise, changeFixes, createFixes, moveFix, overrideFixes } from '../../../test/support/test-fixes';
import { createMotionFilter } from './live-motion';
import type { Fix } from './types';

const CRUISE = { seconds: 10, speedMps: 20 };
const EASTWARD = createFixes([CRUISE]);

const filterLastFix = (fixes: Fix[]) => fixes.map(createMotionFilter()).at(-1);

test("the device's speed is displayed", () => {
  expect(filterLastFix(overrideFixes(EASTWARD, { speedMps: 21.5 }))?.speedMps).toBe(21.5);
});

test.each([null, -1, 0, 95])(
  'a device speed of %s while moving gives way to the last two fixes',
  (speedMps) => {
    expect(filterLastFix(overrideFixes(EASTWARD, { speedMps }))?.speedMps).toBeCloseTo(20);
  },
);

test('a speed of 0 is trusted while the position only drifts', () => {
  expect(filterLastFix(addNoise(createFixes([{ seconds: 30, speedMps: 0 }])))?.speedMps).toBe(0);
});

test.each([
  [1, 20],
  [3, 0],
])('a position repeated for %d s gives a derived speed of %d', (seconds, expectedMps) => {
  const fixes = createFixes([CRUISE, { seconds, speedMps: 0 }]);
  expect(filterLastFix(overrideFixes(fixes, { speedMps: null }))?.speedMps).toBeCloseTo(expectedMps);
});

test("the device's 0 is displayed at once after an abrupt stop", () => {
  expect(filterLastFix(createFixes([CRUISE, { seconds: 1, speedMps: 0 }]))?.speedMps).toBe(0);
});

test('a device that always reports 0 keeps its speed through a repeated position', () => {
  const fixes = overrideFixes(createFixes([CRUISE, { seconds: 1, speedMps: 0 }]), { speedMps: 0 });
  expect(filterLastFix(fixes)?.speedMps).toBeCloseTo(20);
});

test.each([null, -1, 0])('a heading of %s gives way to the direction of travel', (headingDeg) => {
  expect(filterLastFix(overrideFixes(EASTWARD, { headingDeg }))?.headingDeg).toBeCloseTo(90);
});

test('the heading is held below 2 m/s', () => {
  const fixes = createFixes([CRUISE, { seconds: 10, speedMps: 1.9, turnDeg: 120 }]);
  expect(filterLastFix(fixes)?.headingDeg).toBe(90);
});

test('a fix that implies over 90 m/s is not displayed', () => {
  expect(filterLastFix(changeFixes(EASTWARD, 10, 1, (fix) => moveFix(fix, 5000)))).toBeNull();
});

test('the display follows a jump that lasts for three fixes', () => {
  const fixes = changeFixes(EASTWARD, 8, 3, (fix) => moveFix(fix, 5000));
  expect(filterLastFix(fixes)?.lat).toBe(fixes[10].lat);
});
