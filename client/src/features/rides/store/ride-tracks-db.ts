import type { EncodedTrack } from '@bendline/core/track/track-codec';
import type { Queryable } from '../../../db/local-database';
import type { RideKey } from './rides-db';

export const CACHED_TRACK_COUNT = 30;

export async function hasTrack(db: Queryable, { accountId, rideId }: RideKey): Promise<boolean> {
  const rows = await db.query('SELECT 1 FROM ride_tracks WHERE account_id = ? AND ride_id = ?', [
    accountId,
    rideId,
  ]);
  return rows.length > 0;
}

export async function findTrack(db: Queryable, { accountId, rideId }: RideKey): Promise<EncodedTrack | null> {
  const [row] = await db.query<{ track_json: string }>(
    'SELECT track_json FROM ride_tracks WHERE account_id = ? AND ride_id = ?',
    [accountId, rideId],
  );
  return row ? (JSON.parse(row.track_json) as EncodedTrack) : null;
}

export async function markTrackAccessed(db: Queryable, { accountId, rideId }: RideKey) {
  await db.query('UPDATE ride_tracks SET accessed_at_ms = ? WHERE account_id = ? AND ride_id = ?', [
    Date.now(),
    accountId,
    rideId,
  ]);
}

/** A track never changes, so an existing one is kept. */
export async function insertTrack(db: Queryable, { accountId, rideId }: RideKey, track: EncodedTrack) {
  const { polyline, segmentStarts, timeStream, speedStream } = track;
  await db.query(
    `INSERT INTO ride_tracks (account_id, ride_id, accessed_at_ms, track_json) VALUES (?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [accountId, rideId, Date.now(), JSON.stringify({ polyline, segmentStarts, timeStream, speedStream })],
  );
}

/** Evicts the least recently used tracks. The track of a ride with upload jobs is never evicted. */
export async function evictTracks(db: Queryable, accountId: string) {
  await db.query(
    `DELETE FROM ride_tracks WHERE rowid IN (
       SELECT rowid FROM ride_tracks
       WHERE account_id = ?1 AND ride_id NOT IN (SELECT ride_id FROM upload_jobs WHERE account_id = ?1)
       ORDER BY accessed_at_ms DESC, rowid DESC LIMIT -1 OFFSET ${CACHED_TRACK_COUNT}
     )`,
    [accountId],
  );
}
