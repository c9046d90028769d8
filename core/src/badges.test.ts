import { expect, test } from 'vitest';
import { listReachedBadges } from './badges';

function listReachedNames(totals) {
  return listReachedBadges({ rideCount: 0, totalDistanceM: 0, photoCount: 0, ...totals }).map(
    ({ name }) => name,
  );
}

test.each([
  ['First Ride', 'rideCount', 1],
  ['Century', 'totalDistanceM', 100_000],
  ['Long Haul', 'totalDistanceM', 1_000_000],
  ['Ride Lover', 'rideCount', 10],
  ['Memory Maker', 'photoCount', 25],
])('%s is reached when %s is exactly %i', (name, metric, threshold) => {
  expect(listReachedNames({ [metric]: threshold - 1 })).not.toContain(name);
  expect(listReachedNames({ [metric]: threshold })).toContain(name);
});
