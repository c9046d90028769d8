import { PAGE_SIZE } from '@bendline/core/limits';
import type { RideListItem } from '@bendline/core/schemas/ride';
import { Mutex } from 'async-mutex';
import type { RideStore } from '../store/ride-store';
import { ALL_TIME, type RideFilter } from '../store/rides-db';
import { getMonthStartMs } from './ride-months';

const compareLatestFirst = (a: RideListItem, b: RideListItem) =>
  Date.parse(b.startedAt) - Date.parse(a.startedAt);

/** The latest whole months of the ride store. A change reads only the changed rides again. */
export function createStoredRideList(
  rideStore: RideStore,
  filter: RideFilter,
  onChange: (rides: RideListItem[]) => void,
) {
  const mutex = new Mutex();
  let rides: RideListItem[] = [];
  let listedFromMs = ALL_TIME.beforeMs;

  async function readOlderMonths() {
    const olderRange = { fromMs: ALL_TIME.fromMs, beforeMs: listedFromMs };
    const lastRideOfPage = (await rideStore.listRides(filter, olderRange, PAGE_SIZE))[PAGE_SIZE - 1];
    const fromMs = lastRideOfPage ? getMonthStartMs(lastRideOfPage.startedAt) : ALL_TIME.fromMs;
    rides = rides.concat(await rideStore.listRides(filter, { ...olderRange, fromMs }));
    listedFromMs = fromMs;
    onChange(rides);
  }

  function isListed(ride: RideListItem): boolean {
    const matchesBike = filter.bikeId === undefined || ride.bikeId === filter.bikeId;
    return matchesBike && Date.parse(ride.startedAt) >= listedFromMs;
  }

  return {
    /** Resolves to the list once it holds at least `rideCount` rides, or every stored one. */
    readRides: (rideCount: number) =>
      mutex.runExclusive(async () => {
        while (rides.length < rideCount && listedFromMs > ALL_TIME.fromMs) await readOlderMonths();
        return rides;
      }),

    applyChanges: (rideIds: readonly string[]) =>
      mutex.runExclusive(async () => {
        const changedRides = await rideStore.listRidesById(filter.accountId, rideIds);
        const unchangedRides = rides.filter((ride) => !rideIds.includes(ride.id));
        rides = unchangedRides.concat(changedRides.filter(isListed)).sort(compareLatestFirst);
        onChange(rides);
      }),
  };
}
