import type { Queryable } from './database';

export async function hasTombstone(db: Queryable, ownerId: string, id: string): Promise<boolean> {
  const rows = await db.query('SELECT FROM tombstones WHERE owner_id = $1 AND id = $2', [ownerId, id]);
  return rows.length > 0;
}

/** Skips an id that a live record has, so a request that names the wrong record marks nothing. */
export async function insertTombstones(db: Queryable, ownerId: string, recordIds: string[]) {
  await db.query(
    `INSERT INTO tombstones (owner_id, id)
     SELECT $1, record_id FROM unnest($2::uuid[]) AS record_id
     WHERE NOT EXISTS (SELECT FROM rides WHERE id = record_id)
       AND NOT EXISTS (SELECT FROM ride_photos WHERE id = record_id)
       AND NOT EXISTS (SELECT FROM bikes WHERE id = record_id)
       AND NOT EXISTS (SELECT FROM posts WHERE id = record_id)
       AND NOT EXISTS (SELECT FROM comments WHERE id = record_id)
     ON CONFLICT DO NOTHING`,
    [ownerId, recordIds],
  );
}
