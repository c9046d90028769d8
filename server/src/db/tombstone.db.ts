import type { Queryable } from './database';

export async function hasTombstone(db: Queryable, authorId: string, id: string): Promise<boolean> {
  const rows = await db.query('SELECT FROM tombstones WHERE author_id = $1 AND id = $2', [authorId, id]);
  return rows.length > 0;
}
