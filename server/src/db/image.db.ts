import type { StoredImage } from '@bendline/core/schemas/image';
import type { Queryable } from './database';
import { buildImageUrlSql } from './json-sql';

export interface ImageRow extends StoredImage {
  storageKey: string;
}

/** Does nothing if `image.id` exists. */
export async function insertImage(
  db: Queryable,
  ownerId: string,
  image: Omit<ImageRow, 'url'>,
  lifetimeDays: number,
) {
  await db.query(
    `INSERT INTO images (id, owner_id, storage_key, width, height, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(days => $6))
     ON CONFLICT (id) DO NOTHING`,
    [image.id, ownerId, image.storageKey, image.width, image.height, lifetimeDays],
  );
}

export async function findOwnImage(db: Queryable, ownerId: string, imageId: string) {
  const [image] = await db.query<ImageRow>(
    `SELECT id, ${buildImageUrlSql('id')} AS url, width, height, storage_key AS "storageKey"
     FROM images WHERE owner_id = $1 AND id = $2`,
    [ownerId, imageId],
  );
  return image;
}

export async function findVisibleStorageKey(db: Queryable, viewerId: string, imageId: string) {
  const [image] = await db.query<{ storageKey: string }>(
    `SELECT storage_key AS "storageKey" FROM images
     WHERE id = $2 AND (
       owner_id = $1
       OR EXISTS (SELECT FROM visible_post_photos($1) WHERE image_id = $2)
       OR EXISTS (
         SELECT FROM visible_riders($1) AS owner
         WHERE owner.id = images.owner_id
           AND (owner.avatar_image_id = $2 OR EXISTS (SELECT FROM bike_images WHERE image_id = $2))
       )
     )`,
    [viewerId, imageId],
  );
  return image?.storageKey;
}

/** Returns how many of `imageIds` exist and belong to the owner. */
export async function clearImageExpiry(db: Queryable, ownerId: string, imageIds: string[]): Promise<number> {
  const rows = await db.query(
    'UPDATE images SET expires_at = NULL WHERE owner_id = $1 AND id = ANY($2) RETURNING id',
    [ownerId, imageIds],
  );
  return rows.length;
}

/** Deletes those of `imageIds` that no profile, bike or ride uses, and returns their ids. */
export async function deleteUnusedImages(db: Queryable, imageIds: string[]): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    `DELETE FROM images
     WHERE id = ANY($1)
       AND NOT EXISTS (SELECT FROM users WHERE avatar_image_id = images.id)
       AND NOT EXISTS (SELECT FROM bike_images WHERE image_id = images.id)
       AND NOT EXISTS (SELECT FROM ride_photos WHERE image_id = images.id)
     RETURNING id`,
    [imageIds],
  );
  return rows.map((row) => row.id);
}

/** Skips an image that a transaction is attaching or that another server is sweeping. */
export async function deleteExpiredImages(db: Queryable) {
  await db.query(
    'DELETE FROM images WHERE id IN (SELECT id FROM images WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)',
  );
}
