import type { Ride, RideInput, RideListItem, RideUpdate } from '@bendline/core/schemas/ride';
import { isSameTrack, MAX_START_DELAY_MS } from '@bendline/core/track/same-track';
import { ApiError, createFieldError, createNotFoundError } from '../api-error';
import { listBikeIds } from '../db/bike.db';
import type { Queryable } from '../db/database';
import { findOwnRidePhotos } from '../db/ride-photo.db';
import * as rideDb from '../db/ride.db';
import { hasTombstone } from '../db/tombstone.db';
import type { ServerParts } from '../server-parts';
import { awardBadges } from './badge.service';
import { removeDueFiles } from './image-file.service';
import { deleteDetachedImages } from './image.service';
import { runWithAccountLock } from './lock.service';
import { resolveRideTiming } from './ride-timing.service';
import { deleteWithTombstone, rejectDeletedId } from './tombstone.service';
import trackAnalysisTask from './track-analysis.task';

async function findOwnBikeId(db: Queryable, ownerId: string, bikeId: string | null | undefined) {
  return bikeId && (await listBikeIds(db, ownerId)).includes(bikeId) ? bikeId : null;
}

/** Throws a 410 if the owner has saved this track under another id. A repeated id passes. */
async function rejectDuplicateImport(db: Queryable, ownerId: string, input: RideInput, distanceM: number) {
  if (await rideDb.findOwnRideListItem(db, ownerId, input.id)) return;
  const startedAtMs = Date.parse(input.startedAt);
  const earliestStart = new Date(startedAtMs - MAX_START_DELAY_MS);
  const savedRides = await rideDb.listRidesStartedBetween(db, ownerId, earliestStart, new Date(startedAtMs));
  if (savedRides.some((savedRide) => isSameTrack(savedRide, { startedAtMs, distanceM }))) {
    throw new ApiError(
      410,
      'duplicate_import',
      'You already have this ride. Delete this copy and use the other.',
    );
  }
}

export async function getRide({ database }: ServerParts, ownerId: string, rideId: string): Promise<Ride> {
  const ride = await rideDb.findOwnRide(database, ownerId, rideId);
  if (!ride) throw createNotFoundError('ride');
  return ride;
}

export async function getRideMetadata({ database }: ServerParts, ownerId: string, rideId: string) {
  const ride = await rideDb.findOwnRideMetadata(database, ownerId, rideId);
  if (!ride) throw createNotFoundError('ride');
  return ride;
}

export function listRides(
  { database }: ServerParts,
  ownerId: string,
  query: { cursor?: string; bikeId?: string },
) {
  return rideDb.listOwnRides(database, ownerId, query);
}

export async function createRide(parts: ServerParts, ownerId: string, input: RideInput): Promise<Ride> {
  const track = await parts.workerPool.runTask(trackAnalysisTask, input, input.polyline.length);
  if ('invalidField' in track) throw createFieldError(track.invalidField, track.message);
  const timing = resolveRideTiming(input, track);

  await runWithAccountLock(parts.database, ownerId, async (transaction) => {
    await rejectDeletedId(transaction, ownerId, input.id, 'ride');
    if (input.isImported) await rejectDuplicateImport(transaction, ownerId, input, track.distanceM);
    // The bike may have been deleted while the ride waited to upload, which must not lose the ride.
    const bikeId = await findOwnBikeId(transaction, ownerId, input.bikeId);
    await rideDb.insertRide(transaction, ownerId, { ...input, ...track, ...timing, bikeId });
    await awardBadges(transaction, ownerId);
  });
  // For a repeated id this is the first result, and for another rider's id it throws.
  return getRide(parts, ownerId, input.id);
}

export function updateRide(
  { database }: ServerParts,
  ownerId: string,
  rideId: string,
  update: RideUpdate,
): Promise<RideListItem> {
  return runWithAccountLock(database, ownerId, async (transaction) => {
    await rejectDeletedId(transaction, ownerId, rideId, 'ride');
    const storedRide = await rideDb.findOwnRideListItem(transaction, ownerId, rideId);
    if (!storedRide) throw createNotFoundError('ride');

    const ride = { ...storedRide, ...update };
    if (update.bikeId && !(await findOwnBikeId(transaction, ownerId, update.bikeId))) {
      if (!(await hasTombstone(transaction, ownerId, update.bikeId))) throw createNotFoundError('bike');
      ride.bikeId = null;
    }
    await rideDb.updateRide(transaction, ride);
    return ride;
  });
}

export async function deleteRide(parts: ServerParts, ownerId: string, rideId: string) {
  await deleteWithTombstone(parts.database, ownerId, rideId, 'ride', async (transaction) => {
    const photos = await findOwnRidePhotos(transaction, ownerId, rideId);
    if (!photos) return false;
    await rideDb.deleteRide(transaction, rideId);
    const imageIds = photos.map((photo) => photo.imageId);
    await deleteDetachedImages(transaction, ownerId, imageIds);
    return true;
  });
  await removeDueFiles(parts);
}
