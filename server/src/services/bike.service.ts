import { LIMITS } from '@bendline/core/limits';
import { FULL_GARAGE_MESSAGE, type Bike, type BikeInput, type BikeUpdate } from '@bendline/core/schemas/bike';
import type { Page } from '@bendline/core/schemas/common';
import { ApiError, createFieldError, createNotFoundError } from '../api-error';
import * as bikeDb from '../db/bike.db';
import type { Queryable } from '../db/database';
import type { ServerParts } from '../server-parts';
import { removeDueFiles } from './image-file.service';
import { attachImages, deleteDetachedImages } from './image.service';
import { runWithAccountLock } from './lock.service';
import { deleteWithTombstone, rejectDeletedId } from './tombstone.service';
import { requireVisibleRider } from './visibility.service';

async function getOwnBike(db: Queryable, ownerId: string, bikeId: string): Promise<Bike> {
  const bike = await bikeDb.findOwnBike(db, ownerId, bikeId);
  if (!bike) throw createNotFoundError('bike');
  return bike;
}

function listImageIds(bike: Bike): string[] {
  return bike.images.map((image) => image.id);
}

/** A bike with images always has a cover: the requested one, else the current one, else the first. */
async function updateBikeImages(transaction: Queryable, bike: Bike, update: BikeUpdate) {
  const imageIds = [...new Set(update.imageIds ?? listImageIds(bike))];
  if (update.coverImageId && !imageIds.includes(update.coverImageId)) {
    throw createFieldError('coverImageId', "The cover must be one of the bike's images.");
  }
  const preferredCoverId = update.coverImageId ?? bike.coverImageId;
  const coverImageId = imageIds.find((id) => id === preferredCoverId) ?? imageIds[0] ?? null;

  await attachImages(transaction, bike.ownerId, imageIds);
  await bikeDb.replaceBikeImages(transaction, bike.id, imageIds, coverImageId);
  await deleteDetachedImages(transaction, bike.ownerId, listImageIds(bike));
}

export async function listBikes(
  { database }: ServerParts,
  viewerId: string,
  ownerId: string,
): Promise<Page<Bike>> {
  await requireVisibleRider(database, viewerId, ownerId);
  return { items: await bikeDb.listBikes(database, viewerId, ownerId), nextCursor: null };
}

export function createBike({ database }: ServerParts, ownerId: string, input: BikeInput): Promise<Bike> {
  return runWithAccountLock(database, ownerId, async (transaction) => {
    const bikeIds = await bikeDb.listBikeIds(transaction, ownerId);
    if (bikeIds.includes(input.id)) return getOwnBike(transaction, ownerId, input.id);
    await rejectDeletedId(transaction, ownerId, input.id, 'bike');
    if (bikeIds.length >= LIMITS.bikesPerRider) {
      throw new ApiError(400, 'limit_reached', FULL_GARAGE_MESSAGE);
    }

    await bikeDb.insertBike(transaction, ownerId, input);
    // If another rider has this id, nothing was inserted and getOwnBike throws.
    await updateBikeImages(transaction, await getOwnBike(transaction, ownerId, input.id), input);
    return getOwnBike(transaction, ownerId, input.id);
  });
}

export async function updateBike(
  parts: ServerParts,
  ownerId: string,
  bikeId: string,
  update: BikeUpdate,
): Promise<Bike> {
  const updatedBike = await runWithAccountLock(parts.database, ownerId, async (transaction) => {
    const bike = await getOwnBike(transaction, ownerId, bikeId);
    await bikeDb.updateBikeDetails(transaction, { ...bike, ...update });
    await updateBikeImages(transaction, bike, update);
    return getOwnBike(transaction, ownerId, bikeId);
  });
  await removeDueFiles(parts);
  return updatedBike;
}

/** Tolerates a stale list from another device: unknown ids are ignored, and unlisted bikes go last. */
export function reorderBikes({ database }: ServerParts, ownerId: string, requestedIds: string[]) {
  return runWithAccountLock(database, ownerId, async (transaction) => {
    const currentIds = await bikeDb.listBikeIds(transaction, ownerId);
    const listedIds = requestedIds.filter((id) => currentIds.includes(id));
    await bikeDb.updateBikeOrder(transaction, ownerId, [...new Set([...listedIds, ...currentIds])]);
  });
}

export async function deleteBike(parts: ServerParts, ownerId: string, bikeId: string) {
  await deleteWithTombstone(parts.database, ownerId, bikeId, 'bike', async (transaction) => {
    const bike = await bikeDb.findOwnBike(transaction, ownerId, bikeId);
    if (!bike) return false;
    await bikeDb.deleteBike(transaction, bikeId);
    await deleteDetachedImages(transaction, ownerId, listImageIds(bike));
    return true;
  });
  await removeDueFiles(parts);
}
