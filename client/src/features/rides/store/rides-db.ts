import type { RideListItem } from '@bendline/core/schemas/ride';
import type { Queryable } from '../../../db/local-database';

export interface RideKey {
  accountId: string;
  rideId: string;
}

export interface RideFilter {
  accountId: string;
  bikeId?: string;
}

/** Start times from `fromMs`, inclusive, to `beforeMs`, exclusive. */
export interface TimeRange {
  fromMs: number;
  beforeMs: number;
}

export const ALL_TIME: TimeRange = { fromMs: Number.MIN_SAFE_INTEGER, beforeMs: Number.MAX_SAFE_INTEGER };

const NO_LIMIT = -1;

interface RideRow {
  list_item_json: string;
}

const parseRideRow = (row: RideRow) => JSON.parse(row.list_item_json) as RideListItem;

export async function findRide(db: Queryable, { accountId, rideId }: RideKey): Promise<RideListItem | null> {
  const [row] = await db.query<RideRow>('SELECT list_item_json FROM rides WHERE account_id = ? AND id = ?', [
    accountId,
    rideId,
  ]);
  return row ? parseRideRow(row) : null;
}

export async function listRidesById(db: Queryable, accountId: string, rideIds: readonly string[]) {
  const rows = await db.query<RideRow>(
    'SELECT list_item_json FROM rides WHERE account_id = ? AND id IN (SELECT value FROM json_each(?))',
    [accountId, JSON.stringify(rideIds)],
  );
  return rows.map(parseRideRow);
}

/** Latest start first. */
export async function listRides(db: Queryable, filter: RideFilter, range: TimeRange, limit = NO_LIMIT) {
  const rows = await db.query<RideRow>(
    `SELECT list_item_json FROM rides
     WHERE account_id = ?1 AND (?2 IS NULL OR bike_id = ?2) AND started_at_ms >= ?3 AND started_at_ms < ?4
     ORDER BY started_at_ms DESC LIMIT ?5`,
    [filter.accountId, filter.bikeId ?? null, range.fromMs, range.beforeMs, limit],
  );
  return rows.map(parseRideRow);
}

/** Resolves to false if the stored ride was already equal to `ride`. */
export async function upsertRide(db: Queryable, accountId: string, ride: RideListItem): Promise<boolean> {
  const changedRows = await db.query(
    `INSERT INTO rides (account_id, id, started_at_ms, bike_id, list_item_json) VALUES (?1, ?2, ?3, ?4, ?5)
     ON CONFLICT DO UPDATE SET started_at_ms = ?3, bike_id = ?4, list_item_json = ?5 WHERE list_item_json <> ?5
     RETURNING id`,
    [accountId, ride.id, Date.parse(ride.startedAt), ride.bikeId, JSON.stringify(ride)],
  );
  return changedRows.length > 0;
}

/** Also deletes the ride's track, photos and upload jobs. */
export async function deleteRideRows(db: Queryable, { accountId, rideId }: RideKey) {
  await db.query('DELETE FROM rides WHERE account_id = ? AND id = ?', [accountId, rideId]);
  await db.query('DELETE FROM upload_jobs WHERE account_id = ? AND ride_id = ?', [accountId, rideId]);
}

/** Deletes the rides that have no upload jobs. */
export async function deleteSyncedRides(db: Queryable, accountId: string) {
  await db.query(
    'DELETE FROM rides WHERE account_id = ?1 AND id NOT IN (SELECT ride_id FROM upload_jobs WHERE account_id = ?1)',
    [accountId],
  );
}
