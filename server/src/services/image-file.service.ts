import { randomUUID } from 'node:crypto';
import { imageSizeSchema, type ImageSize } from '@bendline/core/schemas/image';
import type { EncodedImage } from '../adapters/image-encoder';
import * as fileRemovalDb from '../db/file-removal.db';
import type { ServerParts } from '../server-parts';

const UPLOAD_TIMEOUT_MINUTES = 5;

export function getImageFileName(storageKey: string, size: ImageSize): string {
  return `${storageKey}-${size}.jpg`;
}

/** Returns the storage key. The files are swept unless the caller commits cancelFileRemoval for it. */
export async function writeImageFiles(
  { database, mediaStorage }: ServerParts,
  { files }: EncodedImage,
): Promise<string> {
  const storageKey = randomUUID();
  await fileRemovalDb.scheduleFileRemoval(database, storageKey, UPLOAD_TIMEOUT_MINUTES);
  await Promise.all(
    files.map(({ size, content }) => mediaStorage.writeFile(getImageFileName(storageKey, size), content)),
  );
  return storageKey;
}

export function readImageFile({ mediaStorage }: ServerParts, storageKey: string, size: ImageSize) {
  return mediaStorage.readFile(getImageFileName(storageKey, size));
}

async function removeImageFiles({ database, mediaStorage }: ServerParts, storageKey: string) {
  await Promise.all(
    imageSizeSchema.options.map((size) => mediaStorage.removeFile(getImageFileName(storageKey, size))),
  );
  await fileRemovalDb.deleteFileRemoval(database, storageKey);
}

/**
 * Removes the files of deleted images and abandoned uploads. Call after a commit that may have deleted
 * images. A failure is only logged: that commit stands, and the next sweep tries again.
 */
export async function removeDueFiles(parts: ServerParts) {
  const logFailure = (error: unknown) => parts.logger.error({ error }, 'image file removal failed');
  const storageKeys = await fileRemovalDb.listDueStorageKeys(parts.database).catch(logFailure);
  for (const storageKey of storageKeys ?? []) await removeImageFiles(parts, storageKey).catch(logFailure);
}

export async function discardImageFiles(parts: ServerParts, storageKey: string) {
  await fileRemovalDb.scheduleFileRemoval(parts.database, storageKey, 0);
  await removeDueFiles(parts);
}
