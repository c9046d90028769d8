import type { Queryable } from './database';

export async function insertFollow(db: Queryable, followerId: string, followeeId: string) {
  await db.query('INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    followerId,
    followeeId,
  ]);
}

export async function deleteFollow(db: Queryable, followerId: string, followeeId: string) {
  await db.query('DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2', [followerId, followeeId]);
}
