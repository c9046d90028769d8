import type { RidePhoto } from '@bendline/core/schemas/ride';
import type { Queryable } from '../../../db/local-database';
import type { LocalPhoto } from '../finished-ride';
import type { RideKey } from './rides-db';

type PhotoSource = { fileName: string; url: null } | { fileName: null; url: string };

type StoredPhoto = Omit<LocalPhoto, 'fileName'> & PhotoSource;

/** Earliest first. */
export function listPhotos(db: Queryable, { accountId, rideId }: RideKey) {
  return db.query<StoredPhoto>(
    `SELECT id, file_name AS fileName, url, width, height, lat, lng, taken_at_ms AS takenAtMs
     FROM ride_photos WHERE account_id = ? AND ride_id = ? ORDER BY taken_at_ms, id`,
    [accountId, rideId],
  );
}

export async function upsertPhoto(db: Queryable, { accountId, rideId }: RideKey, photo: StoredPhoto) {
  const { id, fileName, url, width, height, lat, lng, takenAtMs } = photo;
  await db.query(
    `REPLACE INTO ride_photos (account_id, ride_id, id, file_name, url, width, height, lat, lng, taken_at_ms)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [accountId, rideId, id, fileName, url, width, height, lat, lng, takenAtMs],
  );
}

export function upsertServerPhoto(db: Queryable, key: RideKey, photo: RidePhoto) {
  return upsertPhoto(db, key, { ...photo, fileName: null, takenAtMs: Date.parse(photo.takenAt) });
}

/** Resolves to false if the ride has no photo with `photoId`. */
export async function deletePhotoRow(db: Queryable, { accountId, rideId }: RideKey, photoId: string) {
  const deletedRows = await db.query(
    'DELETE FROM ride_photos WHERE account_id = ? AND ride_id = ? AND id = ? RETURNING id',
    [accountId, rideId, photoId],
  );
  return deletedRows.length > 0;
}

export async function deleteSyncedPhotos(db: Queryable, { accountId, rideId }: RideKey) {
  await db.query('DELETE FROM ride_photos WHERE account_id = ? AND ride_id = ? AND file_name IS NULL', [
    accountId,
    rideId,
  ]);
}
