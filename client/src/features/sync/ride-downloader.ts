import type { Page } from '@bendline/core/schemas/common';
import type { RideListItem } from '@bendline/core/schemas/ride';
import type { Queryable } from '../../db/local-database';
import type { RideStorage } from '../rides/store/ride-storage';
import { hasTrack } from '../rides/store/ride-tracks-db';
import { ALL_TIME, type RideFilter } from '../rides/store/rides-db';
import { mergeRide, mergeRidePage } from './merge-rides';
import { fetchRide, type SessionSource } from './sync-api';
import { listRideJobs } from './upload-jobs-db';

export interface PagePosition {
  cursor?: string;
  /** Every ride that started after this time is on an earlier page. */
  beforeMs: number;
}

export const FIRST_PAGE: PagePosition = { beforeMs: ALL_TIME.beforeMs };

export type RideDownloader = ReturnType<typeof createRideDownloader>;

function getNextPosition({ items, nextCursor }: Page<RideListItem>): PagePosition | null {
  const lastRide = items.at(-1);
  return lastRide && nextCursor ? { cursor: nextCursor, beforeMs: Date.parse(lastRide.startedAt) } : null;
}

/** Copies the server's rides into the ride store. A reply never overwrites a newer local change. */
export function createRideDownloader(storage: RideStorage, { getSession, createApi }: SessionSource) {
  const { database } = storage;

  function requireToken(accountId: string): string {
    const session = getSession();
    if (session?.userId !== accountId) throw new Error('accountId is not the signed-in account');
    return session.token;
  }

  /** `merge` resolves to the ids of the rides that it changed. */
  async function storeReply(accountId: string, merge: (transaction: Queryable) => Promise<string[]>) {
    const changedRideIds = await database.runTransaction(async (transaction) =>
      getSession()?.userId === accountId ? merge(transaction) : [],
    );
    storage.notifyListeners(changedRideIds);
  }

  /**
   * Stores the ride with its photos, or deletes the local copy if the server has none. A track never
   * changes, so it is downloaded only if the phone lacks it.
   */
  async function downloadRide(accountId: string, rideId: string): Promise<void> {
    const key = { accountId, rideId };
    const hasChanged = storage.trackChanges();
    const isAheadOfServer = (await listRideJobs(database, key)).length > 0;
    const needsTrack = !(await hasTrack(database, key));
    if (isAheadOfServer && !needsTrack) return;

    const ride = await fetchRide(createApi(requireToken(accountId)), rideId, { needsTrack });
    await storeReply(accountId, async (db) => (hasChanged(rideId) ? [] : mergeRide(db, key, ride)));
    // A discarded reply stores no track, and a cached track can be evicted during the request.
    const mayLackTrack = hasChanged(rideId) || (ride !== null && !needsTrack);
    if (mayLackTrack && !(await hasTrack(database, key))) await downloadRide(accountId, rideId);
  }

  return {
    downloadRide,

    /** Stores one page of the ride list. Resolves to the next position, or to null after the last page. */
    async downloadPage(filter: RideFilter, position: PagePosition): Promise<PagePosition | null> {
      const hasChanged = storage.trackChanges();
      const api = createApi(requireToken(filter.accountId));
      const page = await api.listRides({ query: { cursor: position.cursor, bikeId: filter.bikeId } });
      const nextPosition = getNextPosition(page);

      // Rides with equal start times can straddle two pages, so the range excludes both boundaries.
      const fromMs = nextPosition ? nextPosition.beforeMs + 1 : ALL_TIME.fromMs;
      const range = { fromMs, beforeMs: position.beforeMs };
      await storeReply(filter.accountId, (db) =>
        mergeRidePage(db, { filter, range, rides: page.items }, hasChanged),
      );
      return nextPosition;
    },
  };
}
