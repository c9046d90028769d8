import type { PublicView } from '@bendline/core/privacy/public-view';
import type { Post, PostCard, PostInput } from '@bendline/core/schemas/post';
import type { Queryable } from './database';
import { buildImageUrlSql, buildObjectSql } from './json-sql';
import { buildAuthoredPostsSql, buildPostCardSql } from './post-card-sql';

const POST_PHOTO_SQL = buildObjectSql(
  `photo_id AS id, ${buildImageUrlSql('image_id')} AS url, width, height, lat, lng`,
);

export async function findVisiblePost(
  db: Queryable,
  viewerId: string,
  postId: string,
): Promise<Post | undefined> {
  const [row] = await db.query<Omit<Post, keyof PostCard> & { card: PostCard }>(
    `SELECT ${buildPostCardSql('$1')}::json AS card, post.hide_ends AS "hideEnds",
       (SELECT to_json(route) FROM post_routes WHERE post_id = post.id) AS route,
       to_json(ARRAY(
         SELECT ${POST_PHOTO_SQL} FROM post_photos JOIN images ON images.id = image_id
         WHERE post_id = post.id ORDER BY sort_index
       )) AS photos
     FROM ${buildAuthoredPostsSql('$1')} AS post WHERE post.id = $2`,
    [viewerId, postId],
  );
  if (!row) return undefined;
  const { card, ...details } = row;
  return { ...card, ...details };
}

/** Skips a photo that has been deleted since it was read. */
async function insertPostPhotos(transaction: Queryable, input: PostInput, pins: PublicView['photoPins']) {
  await transaction.query(
    `INSERT INTO post_photos (post_id, photo_id, image_id, sort_index, lat, lng)
     SELECT $1, ride_photos.id, image_id, chosen.sort_index, chosen.lat, chosen.lng
     FROM unnest($2::uuid[], $3::float8[], $4::float8[]) WITH ORDINALITY AS chosen (id, lat, lng, sort_index)
     JOIN ride_photos ON ride_photos.id = chosen.id`,
    [input.id, input.photoIds, pins.map((pin) => pin?.lat), pins.map((pin) => pin?.lng)],
  );
}

/** Call with the author's account lock. Does nothing if the id is in use or the ride has been deleted. */
export async function insertPost(
  transaction: Queryable,
  authorId: string,
  input: PostInput,
  view: PublicView,
) {
  const { route, thumbnailRoute, distanceM, movingSeconds, bends } = view.preview;
  const insertedRows = await transaction.query(
    `INSERT INTO posts (id, visibility, caption, hide_ends, distance_m, moving_seconds, bend_count, bend_rating,
       thumbnail_route, author_id, ride_id, bike_name)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, owner_id, id, get_bike_name(bike_id)
     FROM rides WHERE owner_id = $10 AND id = $11
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      input.id,
      input.visibility,
      input.caption,
      input.hideEnds,
      distanceM,
      movingSeconds,
      bends.count,
      bends.rating,
      JSON.stringify(thumbnailRoute),
      authorId,
      input.rideId,
    ],
  );
  if (insertedRows.length === 0) return;
  await transaction.query('INSERT INTO post_routes (post_id, route) VALUES ($1, $2)', [input.id, route]);
  await insertPostPhotos(transaction, input, view.photoPins);
}

/** Returns false unless `authorId` has such a post. */
export async function deletePost(db: Queryable, authorId: string, postId: string): Promise<boolean> {
  const rows = await db.query('DELETE FROM posts WHERE author_id = $1 AND id = $2 RETURNING id', [
    authorId,
    postId,
  ]);
  return rows.length > 0;
}
