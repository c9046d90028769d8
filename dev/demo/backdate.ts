import type { Queryable } from '@bendline/server/db/database';
import type { SeededPost } from './seed-posts';

/** The services stamp every row with the current time; this spreads the demo rows over the past weeks. */
export async function backdateDemoRows(db: Queryable, riderIds: string[], posts: SeededPost[]) {
  const postIds = posts.map((post) => post.id);
  await db.query(
    `UPDATE posts SET created_at = demo.created_at
     FROM unnest($1::uuid[], $2::timestamptz[]) AS demo (id, created_at) WHERE posts.id = demo.id`,
    [postIds, posts.map((post) => new Date(post.postedAtMs))],
  );
  await db.query(
    `UPDATE likes SET created_at = posts.created_at + random() * least(now() - posts.created_at, '1 day')
     FROM posts WHERE posts.id = likes.post_id AND posts.id = ANY ($1)`,
    [postIds],
  );
  await db.query(
    `UPDATE comments
     SET created_at = posts.created_at + 0.8 * ranked.fraction * least(now() - posts.created_at, '1 day')
     FROM posts,
       (SELECT id, cume_dist() OVER (PARTITION BY post_id ORDER BY created_at) AS fraction FROM comments) AS ranked
     WHERE ranked.id = comments.id AND posts.id = comments.post_id AND posts.id = ANY ($1)`,
    [postIds],
  );
  await db.query(
    `UPDATE follows SET created_at = now() - random() * interval '40 days' WHERE follower_id = ANY ($1)`,
    [riderIds],
  );
  await db.query(
    `UPDATE user_badges SET earned_at = (SELECT min(ended_at) FROM rides WHERE owner_id = user_id)
     WHERE user_id = ANY ($1)`,
    [riderIds],
  );
  await db.query(
    `UPDATE users SET created_at = now() - interval '60 days', activity_read_until = now() - interval '1 day'
     WHERE id = ANY ($1)`,
    [riderIds],
  );
}
