import {
  rideListItemSchema,
  type Ride,
  type RideListItem,
  type RideMetadata,
} from '@bendline/core/schemas/ride';
import type { Queryable } from '../../db/local-database';
import { deleteSyncedPhotos, upsertServerPhoto } from '../rides/store/ride-photos-db';
import { evictTracks, insertTrack } from '../rides/store/ride-tracks-db';
import {
  deleteRideRows,
  findRide,
  listRides,
  upsertRide,
  type RideFilter,
  type RideKey,
  type TimeRange,
} from '../rides/store/rides-db';
import { listQueuedRideIds, listRideJobs } from './upload-jobs-db';

interface RidePage {
  filter: RideFilter;
  /** `rides` holds every ride of the server's that matches `filter` in this range. */
  range: TimeRange;
  rides: RideListItem[];
}

/** `ride` is null if the server does not have it. Resolves to the ids of the changed rides. */
export async function mergeRide(
  db: Queryable,
  key: RideKey,
  ride: Ride | RideMetadata | null,
): Promise<string[]> {
  const jobs = await listRideJobs(db, key);
  const isStored = (await findRide(db, key)) !== null;
  const isDeletedLocally = !isStored && jobs.length > 0;
  if (isDeletedLocally || (!isStored && !ride)) return [];
  if (!ride) {
    await deleteRideRows(db, key);
    return [key.rideId];
  }

  if (jobs.length === 0) await upsertRide(db, key.accountId, rideListItemSchema.parse(ride));
  if ('polyline' in ride) {
    await insertTrack(db, key, ride);
    await evictTracks(db, key.accountId);
  }
  await deleteSyncedPhotos(db, key);
  for (const photo of ride.photos) {
    if (!jobs.some((job) => job.targetId === photo.id)) await upsertServerPhoto(db, key, photo);
  }
  return [key.rideId];
}

/** Skips rides with upload jobs and rides for which `hasChanged` is true. Resolves to the ids of the changed rides. */
export async function mergeRidePage(
  db: Queryable,
  { filter, range, rides }: RidePage,
  hasChanged: (rideId: string) => boolean,
): Promise<string[]> {
  const { accountId } = filter;
  const queuedRideIds = await listQueuedRideIds(db, accountId);
  const isSynced = ({ id }: RideListItem) => !queuedRideIds.has(id) && !hasChanged(id);
  const changedRideIds: string[] = [];

  for (const ride of rides.filter(isSynced)) {
    if (await upsertRide(db, accountId, ride)) changedRideIds.push(ride.id);
  }

  const serverRideIds = new Set(rides.map((ride) => ride.id));
  for (const ride of (await listRides(db, filter, range)).filter(isSynced)) {
    if (serverRideIds.has(ride.id)) continue;
    // A ride that left one bike's list may only have changed bikes.
    if (filter.bikeId) await upsertRide(db, accountId, { ...ride, bikeId: null });
    else await deleteRideRows(db, { accountId, rideId: ride.id });
    changedRideIds.push(ride.id);
  }
  return changedRideIds;
}
