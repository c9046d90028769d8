import { expect, test } from 'vitest';
import { changeFixes, createFixes, moveFix } from '../../../../test/support/test-fixes';
import { buildTrack } from '../build-track';
import type { Fix } from '../types';

const RIDE = createFixes([{ seconds: 200, speedMps: 20 }]);

const getDistanceM = (fixes: Fix[]) => buildTrack([fixes]).stats.distanceM;
const countKeptPoints = (fixes: Fix[]) => buildTrack([fixes]).segments.flat().length;

test.each([2, 3, 5])('a 60 m position error that lasts %d fixes adds no distance', (fixCount) => {
  expect(getDistanceM(changeFixes(RIDE, 100, fixCount, (fix) => moveFix(fix, 60)))).toBeCloseTo(4000, -1);
});

test.each([0, 45, 90, 180, 270])('an error towards %d degrees in a bend is dropped', (bearingDeg) => {
  const bend = createFixes([{ seconds: 200, speedMps: 20, turnDegPerSecond: 8 }]);
  expect(countKeptPoints(changeFixes(bend, 100, 3, (fix) => moveFix(fix, 60, bearingDeg)))).toBe(198);
});

test('a position correction that does not return keeps the fixes after it', () => {
  const fixes = changeFixes(RIDE, 100, Infinity, (fix) => moveFix(fix, 30, 90));
  expect(countKeptPoints(fixes)).toBe(RIDE.length);
});

test('hard acceleration followed by hard braking keeps every fix', () => {
  const fixes = createFixes([
    { seconds: 30, speedMps: 10 },
    { seconds: 2, speedMps: 10, endSpeedMps: 30 },
    { seconds: 2, speedMps: 30, endSpeedMps: 10 },
    { seconds: 30, speedMps: 10 },
  ]);
  expect(countKeptPoints(fixes)).toBe(fixes.length);
});
