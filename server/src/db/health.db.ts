import type { Queryable } from './database';

export async function pingDatabase(db: Queryable) {
  await db.query('SELECT 1');
}
