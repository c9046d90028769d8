import type { Fix } from '@bendline/core/track/types';
import type { Queryable } from '../../../db/local-database';
import type { LocalPhoto } from '../../rides/finished-ride';
import type { ActiveRide } from './recorder-types';

/** Keeps a statement under SQLite's limit of 32,766 parameters, and a page of results small. */
export const JOURNAL_PAGE_SIZE = 2000;

export type PhotoTag = Pick<LocalPhoto, 'lat' | 'lng' | 'takenAtMs'>;

export interface RecordingDetails {
  accountId: string;
  ride: ActiveRide;
  /** The time of Start and of each Resume. */
  segmentStartsMs: number[];
  /** Journal entries before this one were received before the clock was last set. */
  clockChangeSeq?: number;
  /** Set while the camera is open. */
  pendingPhotoTag: PhotoTag | null;
}

export interface JournalEntry extends Fix {
  seq: number;
  /** Index into `segmentStartsMs`. */
  segmentIndex: number;
  receivedAtMs: number;
}

export async function selectRecordings(database: Queryable): Promise<RecordingDetails[]> {
  const rows = await database.query<{ json: string }>('SELECT details_json AS json FROM recordings');
  return rows.map(({ json }) => JSON.parse(json) as RecordingDetails);
}

export async function upsertRecording(database: Queryable, details: RecordingDetails) {
  await database.query(
    `INSERT INTO recordings (id, account_id, details_json) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET details_json = excluded.details_json`,
    [details.ride.id, details.accountId, JSON.stringify(details)],
  );
}

export async function deleteRecording(database: Queryable, accountId: string) {
  await database.query('DELETE FROM recordings WHERE account_id = ?', [accountId]);
}

/** Removes what a crash between saving a ride and completing its recording left behind. */
export async function deleteSavedRecordings(database: Queryable) {
  await database.query(
    'DELETE FROM recordings WHERE EXISTS (SELECT 1 FROM rides WHERE account_id = recordings.account_id AND id = recordings.id)',
  );
}

export async function insertJournalPage(database: Queryable, recordingId: string, entries: JournalEntry[]) {
  await database.query(
    `INSERT INTO recording_fixes
       (recording_id, seq, segment_index, received_at_ms, time_ms, lat, lng, speed_mps, accuracy_m, heading_deg)
     VALUES ${entries.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join()}
     ON CONFLICT DO NOTHING`,
    entries.flatMap((entry) => [
      recordingId,
      entry.seq,
      entry.segmentIndex,
      entry.receivedAtMs,
      entry.timeMs,
      entry.lat,
      entry.lng,
      entry.speedMps,
      entry.accuracyM,
      entry.headingDeg,
    ]),
  );
}

export function selectJournalPage(database: Queryable, recordingId: string, firstSeq: number) {
  return database.query<JournalEntry>(
    `SELECT seq, segment_index AS segmentIndex, received_at_ms AS receivedAtMs, time_ms AS timeMs, lat, lng,
       speed_mps AS speedMps, accuracy_m AS accuracyM, heading_deg AS headingDeg
     FROM recording_fixes WHERE recording_id = ? AND seq >= ? ORDER BY seq LIMIT ?`,
    [recordingId, firstSeq, JOURNAL_PAGE_SIZE],
  );
}
