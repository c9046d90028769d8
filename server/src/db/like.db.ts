import type { Queryable } from './database';

export async function insertLike(db: Queryable, userId: string, postId: string) {
  await db.query(
    `INSERT INTO likes (user_id, post_id, post_author_id) SELECT $1, id, author_id FROM posts WHERE id = $2
     ON CONFLICT DO NOTHING`,
    [userId, postId],
  );
}

export async function deleteLike(db: Queryable, userId: string, postId: string) {
  await db.query('DELETE FROM likes WHERE user_id = $1 AND post_id = $2', [userId, postId]);
}
