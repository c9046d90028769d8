import { expect, test } from 'vitest';
import { listBadgeProgress, listEarnedBadges } from './badge-status';

const createEarnedBadge = (code) => ({ code, name: code, earnedAt: '2026-05-03T12:00:00' });
const ACCOUNT = {
  badges: [createEarnedBadge('first_ride')],
  rideCount: 3,
  totalDistanceM: 42_000,
  photoCount: 24,
};

test('each unearned badge shows its progress and what remains', () => {
  expect(listBadgeProgress(ACCOUNT, 'metric')).toMatchObject([
    { name: 'First Ride', fraction: 1, statusText: 'Earned 3 May 2026' },
    { name: 'Century', fraction: 0.42, statusText: '58.0 km to go' },
    { name: 'Long Haul', fraction: 0.042, statusText: '958.0 km to go' },
    { name: 'Ride Lover', fraction: 0.3, statusText: '7 rides to go' },
    { name: 'Memory Maker', fraction: 0.96, statusText: '1 photo to go' },
  ]);
});

test.each([
  ['metric', '0.1 km to go'],
  ['imperial', '0.1 mi to go'],
])('the last metres of a %s distance are not rounded to zero', (units, expected) => {
  const [, century] = listBadgeProgress({ ...ACCOUNT, totalDistanceM: 99_990 }, units);
  expect(century.statusText).toBe(expected);
});

test('a badge stays earned after its rides are deleted', () => {
  const [firstRide] = listBadgeProgress({ ...ACCOUNT, rideCount: 0 }, 'metric');
  expect(firstRide).toMatchObject({ isEarned: true, fraction: 1 });
});

test('a badge code from a newer server is omitted', () => {
  expect(listEarnedBadges([createEarnedBadge('night_owl')])).toEqual([]);
});
