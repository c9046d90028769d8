import type { PostInput } from '@bendline/core/schemas/post';
import type { Queryable } from '../../db/local-database';
import type { RideKey } from '../rides/store/rides-db';
import { DELETE_KINDS, type JobInput, type RetryState, type UploadJob } from './upload-job';

interface UnsentRide {
  rideId: string;
  /** Null unless one of the ride's jobs has failed. */
  errorMessage: string | null;
}

type JobRow = Omit<UploadJob, 'body'> & { bodyJson: string | null };

const JOB_COLUMNS = `sequence, account_id AS accountId, ride_id AS rideId, kind, target_id AS targetId,
  body_json AS bodyJson, failure_count AS failureCount`;

function parseJobRow({ bodyJson, ...columns }: JobRow): UploadJob {
  const body: unknown = bodyJson === null ? undefined : JSON.parse(bodyJson);
  return { ...columns, body } as UploadJob;
}

export async function insertJob(db: Queryable, { accountId, rideId }: RideKey, job: JobInput) {
  await db.query(
    'INSERT INTO upload_jobs (account_id, ride_id, kind, target_id, body_json) VALUES (?, ?, ?, ?, ?)',
    [accountId, rideId, job.kind, job.targetId, 'body' in job ? JSON.stringify(job.body) : null],
  );
}

/**
 * The oldest job that is due, or else the one that is due soonest. A job waits for the earlier jobs of its
 * ride. A delete does not, because queuing it removed the jobs that could undo it.
 */
export async function findNextJob(db: Queryable, accountId: string, nowMs: number) {
  const [row] = await db.query<JobRow & { delayMs: number }>(
    `SELECT ${JOB_COLUMNS}, max(next_attempt_at_ms - ?2, 0) AS delayMs FROM upload_jobs AS job
     WHERE account_id = ?1 AND next_attempt_at_ms IS NOT NULL
       AND (kind IN (SELECT value FROM json_each(?3))
         OR sequence = (SELECT min(sequence) FROM upload_jobs WHERE account_id = ?1 AND ride_id = job.ride_id))
     ORDER BY delayMs, sequence LIMIT 1`,
    [accountId, nowMs, JSON.stringify(DELETE_KINDS)],
  );
  return row ? { job: parseJobRow(row), delayMs: row.delayMs } : null;
}

export async function listRideJobs(db: Queryable, { accountId, rideId }: RideKey): Promise<UploadJob[]> {
  const rows = await db.query<JobRow>(
    `SELECT ${JOB_COLUMNS} FROM upload_jobs WHERE account_id = ? AND ride_id = ? ORDER BY sequence`,
    [accountId, rideId],
  );
  return rows.map(parseJobRow);
}

export async function listQueuedRideIds(db: Queryable, accountId: string): Promise<Set<string>> {
  const rows = await db.query<{ ride_id: string }>(
    'SELECT DISTINCT ride_id FROM upload_jobs WHERE account_id = ?',
    [accountId],
  );
  return new Set(rows.map((row) => row.ride_id));
}

/** Excludes deleted rides. */
export function listUnsentRides(db: Queryable, accountId: string) {
  return db.query<UnsentRide>(
    `SELECT ride_id AS rideId, max(error_message) AS errorMessage FROM upload_jobs
     WHERE account_id = ? AND kind <> 'deleteRide' GROUP BY ride_id`,
    [accountId],
  );
}

/** Newest first. */
export async function listPostJobs(db: Queryable, accountId: string): Promise<PostInput[]> {
  const rows = await db.query<{ body_json: string }>(
    "SELECT body_json FROM upload_jobs WHERE account_id = ? AND kind = 'createPost' ORDER BY sequence DESC",
    [accountId],
  );
  return rows.map((row) => JSON.parse(row.body_json) as PostInput);
}

export async function updatePostJob(db: Queryable, sequence: number, post: PostInput) {
  await db.query('UPDATE upload_jobs SET body_json = ? WHERE sequence = ?', [JSON.stringify(post), sequence]);
}

export async function updateRetryState(db: Queryable, sequence: number, state: RetryState) {
  await db.query(
    'UPDATE upload_jobs SET failure_count = ?, next_attempt_at_ms = ?, error_message = ? WHERE sequence = ?',
    [state.failureCount, state.nextAttemptAtMs, state.errorMessage, sequence],
  );
}

/** Makes the failed and delayed jobs of one ride, or of all, due now. Resolves to the ids of their rides. */
export async function resetRetryStates(db: Queryable, accountId: string, rideId?: string) {
  const rows = await db.query<{ ride_id: string }>(
    `UPDATE upload_jobs SET failure_count = 0, next_attempt_at_ms = 0, error_message = NULL
     WHERE account_id = ?1 AND (?2 IS NULL OR ride_id = ?2) AND next_attempt_at_ms IS NOT 0 RETURNING ride_id`,
    [accountId, rideId ?? null],
  );
  return rows.map((row) => row.ride_id);
}

/** Resolves to false if the job had already been removed. */
export async function deleteJob(db: Queryable, sequence: number): Promise<boolean> {
  const rows = await db.query('DELETE FROM upload_jobs WHERE sequence = ? RETURNING sequence', [sequence]);
  return rows.length > 0;
}

export async function deleteJobsForTarget(db: Queryable, { accountId, rideId }: RideKey, targetId: string) {
  await db.query('DELETE FROM upload_jobs WHERE account_id = ? AND ride_id = ? AND target_id = ?', [
    accountId,
    rideId,
    targetId,
  ]);
}

export async function deleteAccountJobs(db: Queryable, accountId: string) {
  await db.query('DELETE FROM upload_jobs WHERE account_id = ?', [accountId]);
}
