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
import { buildAuthoredPostsSql, buildPostCardSql } from './post-card-sql';

// $1 is the viewer and $2 the rider. A profile lists followers-only posts to their author alone.
const IS_ON_PROFILE = "author_id = $2 AND (visibility = 'public' OR author_id = $1)";
const PROFILE_POSTS_SQL = `SELECT * FROM visible_posts($1) WHERE ${IS_ON_PROFILE}`;

const PROFILE_CARDS_SQL = `
  SELECT ${buildPostCardSql('$1')}::json AS item, ${buildTimeCursorSql('created_at', 'id')} AS cursor
  FROM ${buildAuthoredPostsSql('$1')} AS post WHERE ${IS_ON_PROFILE} AND (created_at, id) < ($3, $4)
  ORDER BY created_at DESC, id DESC LIMIT ${PAGE_ROW_LIMIT}`;

export async function listProfilePosts(db: Queryable, viewerId: string, riderId: string, cursor?: string) {
  return createPage(
    await db.query<PageRow<PostCard>>(PROFILE_CARDS_SQL, [viewerId, riderId, ...parseTimeCursor(cursor)]),
  );
}

const photoCursorSchema = z.tuple([timeKeySchema, idSchema, integerKeySchema]);

// The photos of `post` that follow the cursor ($3, $4, $5) and are in no newer post on the profile.
const LISTED_PHOTOS_SQL = `
  SELECT * FROM post_photos AS photo
  WHERE post_id = post.id AND (post.id <> $4 OR sort_index > $5) AND NOT EXISTS (
    SELECT FROM post_photos AS other
    WHERE other.photo_id = photo.photo_id AND other.post_id <> post.id AND (
      SELECT (created_at, id) > (post.created_at, post.id)
      FROM (${PROFILE_POSTS_SQL}) AS other_post WHERE id = other.post_id
    )
  )
  ORDER BY sort_index LIMIT ${PAGE_ROW_LIMIT}`;

const PROFILE_PHOTO_SQL = buildObjectSql(
  `photo_id AS id, ${buildImageUrlSql('image_id')} AS url, width, height, post_id AS "postId"`,
);

// Limiting the posts first bounds the sort, whatever the planner estimates for this rider.
const PROFILE_PHOTOS_SQL = `
  SELECT (SELECT ${PROFILE_PHOTO_SQL} FROM images WHERE images.id = image_id) AS item,
    ${buildTimeCursorSql('post.created_at', 'post.id', 'photo.sort_index')} AS cursor
  FROM (
    SELECT * FROM (${PROFILE_POSTS_SQL}) AS post
    WHERE photo_count > 0 AND (created_at, id) <= ($3, $4)
      AND (SELECT true FROM (${LISTED_PHOTOS_SQL}) AS listed_photo LIMIT 1)
    ORDER BY created_at DESC, id DESC LIMIT ${PAGE_ROW_LIMIT}
  ) AS post, LATERAL (${LISTED_PHOTOS_SQL}) AS photo
  ORDER BY post.created_at DESC, post.id DESC, photo.sort_index LIMIT ${PAGE_ROW_LIMIT}`;

export async function listProfilePhotos(db: Queryable, viewerId: string, riderId: string, cursor?: string) {
  const keys = cursor ? parseCursor(cursor, photoCursorSchema) : [...parseTimeCursor(undefined), 0];
  return createPage(await db.query<PageRow<ProfilePhoto>>(PROFILE_PHOTOS_SQL, [viewerId, riderId, ...keys]));
}
