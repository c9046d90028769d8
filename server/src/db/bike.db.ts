import type { Bike, BikeInput } from '@bendline/core/schemas/bike';
import type { Queryable } from './database';
import { buildImageUrlSql, buildTimestampSql } from './json-sql';

// $1 is the viewer's id.
const BIKE_COLUMNS = `
  id, owner_id AS "ownerId", make, model, year, nickname, engine_cc AS "engineCc", sort_index AS "sortIndex",
  cover_image_id AS "coverImageId", ${buildTimestampSql('created_at')} AS "createdAt",
  ARRAY(
    SELECT json_build_object('id', images.id, 'url', ${buildImageUrlSql('images.id')}, 'width', width, 'height', height)
    FROM bike_images JOIN images ON images.id = image_id
    WHERE bike_id = bikes.id ORDER BY bike_images.sort_index
  ) AS images,
  CASE WHEN owner_id = $1 THEN json_build_object('rideCount', ride_count, 'distanceM', total_distance_m) END AS usage`;

export function listBikes(db: Queryable, viewerId: string, ownerId: string): Promise<Bike[]> {
  return db.query<Bike>(`SELECT ${BIKE_COLUMNS} FROM bikes WHERE owner_id = $2 ORDER BY sort_index`, [
    viewerId,
    ownerId,
  ]);
}

export async function findOwnBike(db: Queryable, ownerId: string, bikeId: string) {
  const [bike] = await db.query<Bike>(`SELECT ${BIKE_COLUMNS} FROM bikes WHERE owner_id = $1 AND id = $2`, [
    ownerId,
    bikeId,
  ]);
  return bike;
}

export async function listBikeIds(db: Queryable, ownerId: string): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    'SELECT id FROM bikes WHERE owner_id = $1 ORDER BY sort_index',
    [ownerId],
  );
  return rows.map((row) => row.id);
}

/** Appends the bike to the garage. Does nothing if `bike.id` exists. */
export async function insertBike(db: Queryable, ownerId: string, bike: BikeInput) {
  await db.query(
    `INSERT INTO bikes (owner_id, id, make, model, year, nickname, engine_cc, sort_index)
     SELECT $1, $2, $3, $4, $5, $6, $7, coalesce(max(sort_index) + 1, 0) FROM bikes WHERE owner_id = $1
     ON CONFLICT (id) DO NOTHING`,
    [ownerId, bike.id, bike.make, bike.model, bike.year, bike.nickname, bike.engineCc],
  );
}

export async function updateBikeDetails(db: Queryable, bike: BikeInput) {
  await db.query(
    'UPDATE bikes SET make = $2, model = $3, year = $4, nickname = $5, engine_cc = $6 WHERE id = $1',
    [bike.id, bike.make, bike.model, bike.year, bike.nickname, bike.engineCc],
  );
}

export async function replaceBikeImages(
  db: Queryable,
  bikeId: string,
  imageIds: string[],
  coverImageId: string | null,
) {
  await db.query('DELETE FROM bike_images WHERE bike_id = $1', [bikeId]);
  await db.query(
    `INSERT INTO bike_images (bike_id, image_id, sort_index)
     SELECT $1, image_id, ordinality - 1 FROM unnest($2::uuid[]) WITH ORDINALITY AS image_id`,
    [bikeId, imageIds],
  );
  await db.query('UPDATE bikes SET cover_image_id = $2 WHERE id = $1', [bikeId, coverImageId]);
}

/** `bikeIds` must list each of the owner's bikes once. */
export async function updateBikeOrder(db: Queryable, ownerId: string, bikeIds: string[]) {
  await db.query('UPDATE bikes SET sort_index = array_position($2::uuid[], id) - 1 WHERE owner_id = $1', [
    ownerId,
    bikeIds,
  ]);
}

export async function deleteBike(db: Queryable, bikeId: string) {
  await db.query('DELETE FROM bikes WHERE id = $1', [bikeId]);
}
