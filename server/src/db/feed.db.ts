import { PAGE_SIZE } from '@bendline/core/limits';
import type { FeedScope } from '@bendline/core/schemas/post';
import type { Queryable } from './database';
import { buildJsonSql, buildObjectTextSql } from './json-sql';
import { buildTimeCursorSql, PAGE_ROW_LIMIT, parseTimeCursor } from './keyset';
import { buildAuthoredPostsSql, buildPostCardSql, buildVisibleAuthorSql } from './post-card-sql';

// docs/feeds.md explains these queries. $1 is the token hash, and ($2, $3) is the cursor.
const VIEWER_ID = 'session.user_id';
const BEFORE_CURSOR = '(created_at, id) < ($2, $3)';
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';
const POST_KEY = 'author_id, created_at, id';
const MIN_FOLLOWING_FOR_SCAN = 1000;

const COMMUNITY_POSTS_SQL = `
  SELECT * FROM ${buildAuthoredPostsSql(VIEWER_ID)} AS post
  WHERE visibility = 'public' AND ${BEFORE_CURSOR}
  ${NEWEST_FIRST} LIMIT ${PAGE_ROW_LIMIT}`;

// Reads at most one post per followed rider, so a scan that finds no full page at worst doubles the cost.
const SCANNED_POSTS_SQL = `
  SELECT * FROM (
    SELECT ${POST_KEY} FROM posts WHERE ${BEFORE_CURSOR} ${NEWEST_FIRST}
    LIMIT (
      SELECT CASE WHEN following_count >= ${MIN_FOLLOWING_FOR_SCAN} THEN following_count ELSE 0 END
      FROM users WHERE id = ${VIEWER_ID}
    )
  ) AS recent_post
  WHERE (SELECT true FROM follows WHERE follower_id = ${VIEWER_ID} AND followee_id = author_id)
  ${NEWEST_FIRST} LIMIT ${PAGE_ROW_LIMIT}`;

const LATEST_POSTS_SQL = `
  SELECT post.* FROM follows, LATERAL (
    SELECT ${POST_KEY} FROM posts WHERE author_id = followee_id AND ${BEFORE_CURSOR} ${NEWEST_FIRST} LIMIT 1
  ) AS post
  WHERE follower_id = ${VIEWER_ID} AND id <> ALL (ARRAY(SELECT id FROM scanned_posts))
  ${NEWEST_FIRST}`;

// The page has no author outside this sample, and no post older than all of a full one.
// PostgreSQL runs the second branch only if the first does not reach the limit.
const SAMPLE_POSTS_SQL = `
  WITH scanned_posts AS (${SCANNED_POSTS_SQL})
  SELECT author_id, author_json, created_at
  FROM (TABLE scanned_posts UNION ALL (${LATEST_POSTS_SQL})) AS post, ${buildVisibleAuthorSql(VIEWER_ID)}
  LIMIT ${PAGE_ROW_LIMIT}`;

const MERGED_POSTS_SQL = `
  WITH sample_posts AS (${SAMPLE_POSTS_SQL}),
  oldest_needed AS (
    SELECT CASE count(*) WHEN ${PAGE_ROW_LIMIT} THEN min(created_at) ELSE '-infinity' END FROM sample_posts
  )
  SELECT post.*, author_json FROM (SELECT DISTINCT ON (author_id) * FROM sample_posts) AS author, LATERAL (
    SELECT ${POST_KEY} FROM posts
    WHERE author_id = author.author_id AND ${BEFORE_CURSOR} AND created_at >= (TABLE oldest_needed)
    ${NEWEST_FIRST} LIMIT ${PAGE_ROW_LIMIT}
  ) AS post
  ${NEWEST_FIRST} LIMIT ${PAGE_ROW_LIMIT}`;

// Fetching by the whole key reuses the index pages that the merge has just read, unlike fetching by id.
const FRIENDS_POSTS_SQL = `
  SELECT post.*, author_json FROM (${MERGED_POSTS_SQL}) AS merged, LATERAL (
    SELECT * FROM shared_posts(${VIEWER_ID})
    WHERE (${POST_KEY}) = (merged.author_id, merged.created_at, merged.id) LIMIT 1
  ) AS post
  ORDER BY merged.created_at DESC, merged.id DESC`;

const CARDS_SQL = `(array_agg(${buildPostCardSql(VIEWER_ID)}))[1:${PAGE_SIZE}]`;
const NEXT_CURSOR_SQL = buildTimeCursorSql(
  `(array_agg(post.created_at))[${PAGE_SIZE}]`,
  `(array_agg(post.id))[${PAGE_SIZE}]`,
);

const PAGE_SQL = buildObjectTextSql({
  items: `concat('[', array_to_string(${CARDS_SQL}, ','), ']')`,
  nextCursor: buildJsonSql(`CASE WHEN count(*) > ${PAGE_SIZE} THEN ${NEXT_CURSOR_SQL} END`),
});

/** `postsSql` selects up to PAGE_ROW_LIMIT posts, newest first. */
function buildFeedSql(postsSql: string): string {
  // As bytes, the page passes through Node without being decoded from UTF-8 and encoded again.
  return `SELECT (SELECT convert_to(${PAGE_SQL}, 'UTF8') FROM (${postsSql}) AS post) AS "pageJson"
    FROM find_session($1) AS session`;
}

const FEED_SQL: Record<FeedScope, string> = {
  community: buildFeedSql(COMMUNITY_POSTS_SQL),
  friends: buildFeedSql(FRIENDS_POSTS_SQL),
};

/** A `Page<PostCard>` as UTF-8 JSON, or undefined if `tokenHash` matches no session. */
export async function findFeedPageJson(db: Queryable, tokenHash: Buffer, scope: FeedScope, cursor?: string) {
  const [row] = await db.query<{ pageJson: Buffer }>(FEED_SQL[scope], [
    tokenHash,
    ...parseTimeCursor(cursor),
  ]);
  return row?.pageJson;
}
