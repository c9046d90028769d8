import { expect, test } from 'vitest';
import { isSameTrack, MAX_START_DELAY_MS } from './same-track';

const startedAt = '2026-06-06T08:00:00.000Z';
const twoDayRide = { startedAt, endedAt: '2026-06-08T08:00:00.000Z', distanceM: 10_000 };

test.each([
  ['the same start and distance', true, 0, 10_000],
  ['a start 24 hours later', true, MAX_START_DELAY_MS, 10_000],
  ['a start more than 24 hours later', false, MAX_START_DELAY_MS + 1, 10_000],
  ['an earlier start', false, -1, 10_000],
  ['a distance 1 m shorter', true, 0, 9_999],
  ['a distance more than 1 m longer', false, 0, 10_001.1],
])('an import with %s gives %s', (_description, expected, startDelayMs, distanceM) => {
  const imported = { startedAtMs: Date.parse(startedAt) + startDelayMs, distanceM };
  expect(isSameTrack(twoDayRide, imported)).toBe(expected);
});

test('an import that starts when the saved ride ends is another track', () => {
  const ride = { ...twoDayRide, endedAt: '2026-06-06T09:00:00.000Z' };
  expect(isSameTrack(ride, { startedAtMs: Date.parse(ride.endedAt), distanceM: 10_000 })).toBe(false);
});
