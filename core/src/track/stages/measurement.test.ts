import { expect, test } from 'vitest';
import { changeFixes, createFixes, moveFix, overrideFixes } from '../../../../test/support/test-fixes';
import { buildTrack } from '../build-track';
import type { Fix } from '../types';

const CRUISE = { seconds: 50, speedMps: 20 };
const RIDE = createFixes([CRUISE, CRUISE]);

const getTopSpeedMps = (fixes: Fix[]) => buildTrack([fixes]).stats.maxSpeedMps;

test.each([0, -1, null, 120])('a device speed that is always %s gives way to the positions', (speedMps) => {
  expect(getTopSpeedMps(overrideFixes(RIDE, { speedMps }))).toBeCloseTo(20, 0);
});

test('one fast reading is not the top speed', () => {
  expect(getTopSpeedMps(changeFixes(RIDE, 50, 1, (fix) => ({ ...fix, speedMps: 30 })))).toBeCloseTo(20, 0);
});

test('a run of readings that the positions contradict is not the top speed', () => {
  expect(getTopSpeedMps(changeFixes(RIDE, 50, 10, (fix) => ({ ...fix, speedMps: 70 })))).toBeCloseTo(20, 0);
});

test('a position that catches up in one step is not the top speed', () => {
  const fixes = changeFixes(RIDE, 50, Infinity, (fix) => moveFix(fix, 60, 90));
  expect(getTopSpeedMps(overrideFixes(fixes, { speedMps: null }))).toBeCloseTo(20, 0);
});

test.each([{}, { speedMps: null }])('a real burst is the top speed (%o)', (overrides) => {
  const fixes = createFixes([
    CRUISE,
    { seconds: 5, speedMps: 20, endSpeedMps: 40 },
    { seconds: 6, speedMps: 40 },
    { seconds: 5, speedMps: 40, endSpeedMps: 20 },
    CRUISE,
  ]);
  expect(getTopSpeedMps(overrideFixes(fixes, overrides))).toBeCloseTo(40, 0);
});

test('the average is distance over moving time', () => {
  const { stats } = buildTrack([createFixes([CRUISE, { seconds: 300, speedMps: 0 }, CRUISE])]);
  expect(stats.avgSpeedMps).toBeCloseTo(20, 1);
});

test('movement under 1 m/s has no moving time and an average of 0', () => {
  const { stats } = buildTrack([createFixes([{ seconds: 500, speedMps: 0.7 }])]);
  expect(stats).toMatchObject({ distanceM: expect.closeTo(350, -1), movingSeconds: 0, avgSpeedMps: 0 });
});
