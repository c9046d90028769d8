import { LIMITS } from '@bendline/core/limits';
import type { RidePhoto, RidePhotoInput } from '@bendline/core/schemas/ride';
import { ApiError, createFieldError, createNotFoundError } from '../api-error';
import * as ridePhotoDb from '../db/ride-photo.db';
import type { ServerParts } from '../server-parts';
import { awardBadges } from './badge.service';
import { removeDueFiles } from './image-file.service';
import { attachImages, deleteDetachedImages } from './image.service';
import { runWithAccountLock } from './lock.service';
import { deleteWithTombstone, rejectDeletedId } from './tombstone.service';

export async function createRidePhoto(
  { database }: ServerParts,
  ownerId: string,
  rideId: string,
  input: RidePhotoInput,
): Promise<RidePhoto> {
  if ((typeof input.lat === 'number') !== (typeof input.lng === 'number')) {
    throw createFieldError('lat', "A photo's position needs both a latitude and a longitude.");
  }

  return runWithAccountLock(database, ownerId, async (transaction) => {
    await rejectDeletedId(transaction, ownerId, rideId, 'ride');
    const photos = await ridePhotoDb.findOwnRidePhotos(transaction, ownerId, rideId);
    if (!photos) throw createNotFoundError('ride');

    const existingPhoto = photos.find((photo) => photo.id === input.id);
    if (existingPhoto) return existingPhoto;
    await rejectDeletedId(transaction, ownerId, input.id, 'photo');
    if (photos.length >= LIMITS.photosPerRide) {
      throw new ApiError(400, 'limit_reached', `A ride can have at most ${LIMITS.photosPerRide} photos.`);
    }

    await attachImages(transaction, ownerId, [input.imageId]);
    const photo = await ridePhotoDb.insertRidePhoto(transaction, ownerId, rideId, input);
    if (!photo) throw createNotFoundError('photo');
    await awardBadges(transaction, ownerId);
    return photo;
  });
}

export async function deleteRidePhoto(parts: ServerParts, ownerId: string, rideId: string, photoId: string) {
  await deleteWithTombstone(parts.database, ownerId, photoId, 'photo', async (transaction) => {
    const photos = await ridePhotoDb.findOwnRidePhotos(transaction, ownerId, rideId);
    const photo = photos?.find(({ id }) => id === photoId);
    if (!photo) return false;
    await ridePhotoDb.deleteRidePhoto(transaction, photoId);
    await deleteDetachedImages(transaction, ownerId, [photo.imageId]);
    return true;
  });
  await removeDueFiles(parts);
}
