import type { RidePhoto, RidePhotoInput } from '@bendline/core/schemas/ride';
import type { Queryable } from './database';
import { buildImageUrlSql, buildObjectSql, buildTimestampSql } from './json-sql';

const PHOTO_COLUMNS = `
  photo.id, photo.ride_id AS "rideId", image_id AS "imageId", ${buildImageUrlSql('image_id')} AS url,
  width, height, lat, lng, ${buildTimestampSql('taken_at')} AS "takenAt"`;

/** The RidePhoto array of the `rides` row in scope. */
export const RIDE_PHOTOS_SQL = `ARRAY(
  SELECT ${buildObjectSql(PHOTO_COLUMNS)}
  FROM ride_photos AS photo JOIN images ON images.id = image_id
  WHERE photo.ride_id = rides.id ORDER BY taken_at, photo.id
)`;

/** Undefined unless the owner has that ride. */
export async function findOwnRidePhotos(db: Queryable, ownerId: string, rideId: string) {
  const [ride] = await db.query<{ photos: RidePhoto[] }>(
    `SELECT ${RIDE_PHOTOS_SQL} AS photos FROM rides WHERE owner_id = $1 AND id = $2`,
    [ownerId, rideId],
  );
  return ride?.photos;
}

/** Undefined if `input.id` exists. */
export async function insertRidePhoto(db: Queryable, ownerId: string, rideId: string, input: RidePhotoInput) {
  const [photo] = await db.query<RidePhoto>(
    `WITH photo AS (
       INSERT INTO ride_photos (owner_id, ride_id, id, image_id, lat, lng, taken_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING RETURNING *
     )
     SELECT ${PHOTO_COLUMNS} FROM photo JOIN images ON images.id = image_id`,
    [ownerId, rideId, input.id, input.imageId, input.lat, input.lng, input.takenAt],
  );
  return photo;
}

export async function deleteRidePhoto(db: Queryable, photoId: string) {
  await db.query('DELETE FROM ride_photos WHERE id = $1', [photoId]);
}
