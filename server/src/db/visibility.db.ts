import type { Queryable } from './database';

export async function isRiderVisible(db: Queryable, viewerId: string, riderId: string): Promise<boolean> {
  const rows = await db.query('SELECT FROM visible_riders($1) WHERE id = $2', [viewerId, riderId]);
  return rows.length > 0;
}

export async function isPostVisible(db: Queryable, viewerId: string, postId: string): Promise<boolean> {
  const rows = await db.query('SELECT FROM visible_posts($1) WHERE id = $2', [viewerId, postId]);
  return rows.length > 0;
}
