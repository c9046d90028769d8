import type { Queryable } from './database';

export async function scheduleFileRemoval(db: Queryable, storageKey: string, delayMinutes: number) {
  await db.query(
    `INSERT INTO file_removals (storage_key, due_at) VALUES ($1, now() + make_interval(mins => $2))
     ON CONFLICT (storage_key) DO UPDATE SET due_at = excluded.due_at`,
    [storageKey, delayMinutes],
  );
}

/** Returns false if the removal was already due, in which case the files may be gone. */
export async function cancelFileRemoval(db: Queryable, storageKey: string): Promise<boolean> {
  const rows = await db.query(
    'DELETE FROM file_removals WHERE storage_key = $1 AND due_at > clock_timestamp() RETURNING storage_key',
    [storageKey],
  );
  return rows.length > 0;
}

/** The row lock waits for an uncommitted cancelFileRemoval, whose key is then left out. */
export async function listDueStorageKeys(db: Queryable): Promise<string[]> {
  const rows = await db.query<{ storageKey: string }>(
    'SELECT storage_key AS "storageKey" FROM file_removals WHERE due_at <= now() FOR KEY SHARE',
  );
  return rows.map((row) => row.storageKey);
}

export async function deleteFileRemoval(db: Queryable, storageKey: string) {
  await db.query('DELETE FROM file_removals WHERE storage_key = $1', [storageKey]);
}
