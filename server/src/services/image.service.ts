import type { ImageSize, StoredImage } from '@bendline/core/schemas/image';
import { encodeImage } from '../adapters/image-encoder';
import { ApiError, createNotFoundError } from '../api-error';
import type { Queryable } from '../db/database';
import { cancelFileRemoval } from '../db/file-removal.db';
import * as imageDb from '../db/image.db';
import { insertTombstones } from '../db/tombstone.db';
import type { ServerParts } from '../server-parts';
import { discardImageFiles, readImageFile, writeImageFiles } from './image-file.service';
import { runWithAccountLock } from './lock.service';
import { rejectDeletedId } from './tombstone.service';

const UNATTACHED_LIFETIME_DAYS = 7;

/** Returns the stored image, which is an earlier upload if `upload.id` was sent before. */
function commitUpload({ database }: ServerParts, ownerId: string, upload: Omit<imageDb.ImageRow, 'url'>) {
  return runWithAccountLock(database, ownerId, async (transaction) => {
    await rejectDeletedId(transaction, ownerId, upload.id, 'image');
    await imageDb.insertImage(transaction, ownerId, upload, UNATTACHED_LIFETIME_DAYS);
    const image = await imageDb.findOwnImage(transaction, ownerId, upload.id);
    if (!image) throw createNotFoundError('image');

    const isFirstUpload = image.storageKey === upload.storageKey;
    if (isFirstUpload && !(await cancelFileRemoval(transaction, upload.storageKey))) {
      throw new ApiError(503, 'unavailable', 'The upload took too long. Try again.');
    }
    return image;
  });
}

export async function uploadImage(
  parts: ServerParts,
  ownerId: string,
  id: string,
  content: Buffer,
): Promise<StoredImage> {
  const encodedImage = await encodeImage(content);
  const storageKey = await writeImageFiles(parts, encodedImage);
  const { width, height } = encodedImage;
  try {
    const { storageKey: committedKey, ...image } = await commitUpload(parts, ownerId, {
      id,
      storageKey,
      width,
      height,
    });
    if (committedKey !== storageKey) await discardImageFiles(parts, storageKey);
    return image;
  } catch (error) {
    // After a database error the commit may have succeeded, so only the sweep can judge the files.
    if (error instanceof ApiError) await discardImageFiles(parts, storageKey);
    throw error;
  }
}

export async function readImage(
  parts: ServerParts,
  viewerId: string,
  imageId: string,
  size: ImageSize,
): Promise<Buffer> {
  const storageKey = await imageDb.findVisibleStorageKey(parts.database, viewerId, imageId);
  const content = storageKey && (await readImageFile(parts, storageKey, size));
  if (!content) throw createNotFoundError('image');
  return content;
}

/** Stops uploads from expiring. Throws unless the owner has all of `imageIds`, which must be distinct. */
export async function attachImages(transaction: Queryable, ownerId: string, imageIds: string[]) {
  const ownedCount = await imageDb.clearImageExpiry(transaction, ownerId, imageIds);
  if (ownedCount < imageIds.length) throw createNotFoundError('image');
}

/** Deletes those of `imageIds` that are no longer in use. Call removeDueFiles after the commit. */
export async function deleteDetachedImages(transaction: Queryable, ownerId: string, imageIds: string[]) {
  const deletedIds = await imageDb.deleteUnusedImages(transaction, imageIds);
  await insertTombstones(transaction, ownerId, deletedIds);
}
