import type { Page } from '@bendline/core/schemas/common';
import type { Ride, RideInput, RideListItem, RideMetadata, RideUpdate } from '@bendline/core/schemas/ride';
import type { Queryable } from './database';
import { buildObjectSql, buildTimestampSql } from './json-sql';
import { buildTimeCursorSql, createPage, PAGE_ROW_LIMIT, parseTimeCursor, type PageRow } from './keyset';
import { RIDE_PHOTOS_SQL } from './ride-photo.db';

const LIST_ITEM_COLUMNS = `
  id, owner_id AS "ownerId", bike_id AS "bikeId", title, note,
  ${buildTimestampSql('started_at')} AS "startedAt", ${buildTimestampSql('ended_at')} AS "endedAt",
  moving_seconds AS "movingSeconds", elapsed_seconds AS "elapsedSeconds", distance_m AS "distanceM",
  max_speed_mps AS "maxSpeedMps", coalesce(distance_m / nullif(moving_seconds, 0), 0) AS "avgSpeedMps",
  json_build_object('count', bend_count, 'rating', bend_rating) AS bends, thumbnail_route AS "thumbnailRoute",
  (SELECT count(*)::integer FROM ride_photos WHERE ride_photos.ride_id = rides.id) AS "photoCount"`;

type NewRide = RideInput & Pick<Ride, 'elapsedSeconds' | 'distanceM' | 'bbox' | 'bends' | 'thumbnailRoute'>;

/** Does nothing if `ride.id` exists. */
export async function insertRide(db: Queryable, ownerId: string, ride: NewRide) {
  await db.query(
    `WITH ride AS (
       INSERT INTO rides (owner_id, id, bike_id, title, note, started_at, ended_at, moving_seconds,
         elapsed_seconds, distance_m, max_speed_mps, bend_count, bend_rating, thumbnail_route)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
       ON CONFLICT (id) DO NOTHING RETURNING id
     )
     INSERT INTO ride_tracks (ride_id, polyline, segment_starts, time_stream, speed_stream, bbox)
     SELECT id, $15, $16, $17, $18, $19 FROM ride`,
    [
      ownerId,
      ride.id,
      ride.bikeId,
      ride.title,
      ride.note,
      ride.startedAt,
      ride.endedAt,
      ride.movingSeconds,
      ride.elapsedSeconds,
      ride.distanceM,
      ride.maxSpeedMps,
      ride.bends.count,
      ride.bends.rating,
      ride.thumbnailRoute,
      ride.polyline,
      ride.segmentStarts,
      ride.timeStream,
      ride.speedStream,
      ride.bbox,
    ],
  );
}

export async function findOwnRide(db: Queryable, ownerId: string, rideId: string) {
  const [ride] = await db.query<Ride>(
    `SELECT ${LIST_ITEM_COLUMNS}, polyline, segment_starts AS "segmentStarts", time_stream AS "timeStream",
       speed_stream AS "speedStream", bbox, ${RIDE_PHOTOS_SQL} AS photos
     FROM rides JOIN ride_tracks ON ride_id = id WHERE owner_id = $1 AND id = $2`,
    [ownerId, rideId],
  );
  return ride;
}

export async function findOwnRideMetadata(db: Queryable, ownerId: string, rideId: string) {
  const [ride] = await db.query<RideMetadata>(
    `SELECT ${LIST_ITEM_COLUMNS}, ${RIDE_PHOTOS_SQL} AS photos FROM rides WHERE owner_id = $1 AND id = $2`,
    [ownerId, rideId],
  );
  return ride;
}

export async function findOwnRideListItem(db: Queryable, ownerId: string, rideId: string) {
  const [ride] = await db.query<RideListItem>(
    `SELECT ${LIST_ITEM_COLUMNS} FROM rides WHERE owner_id = $1 AND id = $2`,
    [ownerId, rideId],
  );
  return ride;
}

/** Both bounds are inclusive. */
export function listRidesStartedBetween(db: Queryable, ownerId: string, earliest: Date, latest: Date) {
  return db.query<RideListItem>(
    `SELECT ${LIST_ITEM_COLUMNS} FROM rides WHERE owner_id = $1 AND started_at BETWEEN $2 AND $3`,
    [ownerId, earliest, latest],
  );
}

export async function listOwnRides(
  db: Queryable,
  ownerId: string,
  { cursor, bikeId }: { cursor?: string; bikeId?: string },
): Promise<Page<RideListItem>> {
  const rows = await db.query<PageRow<RideListItem>>(
    `SELECT ${buildObjectSql(LIST_ITEM_COLUMNS)} AS item, ${buildTimeCursorSql('started_at', 'id')} AS cursor
     FROM rides
     WHERE owner_id = $1 AND (started_at, id) < ($2, $3) ${bikeId ? 'AND bike_id = $4' : ''}
     ORDER BY started_at DESC, id DESC LIMIT ${PAGE_ROW_LIMIT}`,
    [ownerId, ...parseTimeCursor(cursor), ...(bikeId ? [bikeId] : [])],
  );
  return createPage(rows);
}

export async function updateRide(db: Queryable, ride: Pick<Ride, 'id' | keyof RideUpdate>) {
  await db.query('UPDATE rides SET title = $2, note = $3, bike_id = $4 WHERE id = $1', [
    ride.id,
    ride.title,
    ride.note,
    ride.bikeId,
  ]);
}

export async function deleteRide(db: Queryable, rideId: string) {
  await db.query('DELETE FROM rides WHERE id = $1', [rideId]);
}
