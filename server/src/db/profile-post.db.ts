import { idSchema } from '@bendline/core/schemas/common';
import type { PostCard, ProfilePhoto } from '@bendline/core/schemas/post';
import * as z from 'zod';
import type { Queryable } from './database';
import { buildImageUrlSql, buildObjectSql } from './json-sql';
import {
  buildTimeCursorSql,
  createPage,
  integerKeySchema,
  PAGE_ROW_LIMIT,
  parseCursor,
  parseTimeCursor,
  timeKeySchema,
  type PageRow,
} from './keyset';
import { buildPostCardRowsSql } from './post-card-sql';

// $1 is the viewer and $2 the rider. A profile lists followers-only posts to their author alone.
const PROFILE_POSTS_SQL = `
  SELECT * FROM visible_posts($1) WHERE author_id = $2 AND (visibility = 'public' OR author_id = $1)`;

const PROFILE_CARDS_SQL = buildPostCardRowsSql(
  `${PROFILE_POSTS_SQL} AND (created_at, id) < ($3, $4)
   ORDER BY created_at DESC, id DESC LIMIT ${PAGE_ROW_LIMIT}`,
  '$1',
);

export async function listProfilePosts(db: Queryable, viewerId: string, riderId: string, cursor?: string) {
  return createPage(
    await db.query<PageRow<PostCard>>(PROFILE_CARDS_SQL, [viewerId, riderId, ...parseTimeCursor(cursor)]),
  );
}

const photoCursorSchema = z.tuple([timeKeySchema, idSchema, integerKeySchema]);

const PROFILE_PHOTO_SQL = buildObjectSql(
  `photo.photo_id AS id, ${buildImageUrlSql('photo.image_id')} AS url, images.width, images.height,
   photo.post_id AS "postId"`,
);

/** A photo that is in several posts is listed once, with the newest of them. */
export async function listProfilePhotos(db: Queryable, viewerId: string, riderId: string, cursor?: string) {
  const keys = cursor ? parseCursor(cursor, photoCursorSchema) : [...parseTimeCursor(undefined), 0];
  const rows = await db.query<PageRow<ProfilePhoto>>(
    `SELECT ${PROFILE_PHOTO_SQL} AS item,
       ${buildTimeCursorSql('post.created_at', 'post.id', 'photo.sort_index')} AS cursor
     FROM (${PROFILE_POSTS_SQL} AND photo_count > 0 AND (created_at, id) <= ($3, $4)) AS post
     JOIN post_photos AS photo ON photo.post_id = post.id AND (post.id <> $4 OR photo.sort_index > $5)
     JOIN images ON images.id = photo.image_id
     WHERE post.id = (
       SELECT id FROM (${PROFILE_POSTS_SQL} AND ride_id = post.ride_id) AS ride_post
       JOIN post_photos ON post_id = ride_post.id AND photo_id = photo.photo_id
       ORDER BY created_at DESC, id DESC LIMIT 1
     )
     ORDER BY post.created_at DESC, post.id DESC, photo.sort_index LIMIT ${PAGE_ROW_LIMIT}`,
    [viewerId, riderId, ...keys],
  );
  return createPage(rows);
}
