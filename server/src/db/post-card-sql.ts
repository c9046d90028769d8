import type { PostCard } from '@bendline/core/schemas/post';
import type { RiderSummary } from '@bendline/core/schemas/user';
import {
  buildImageUrlSql,
  buildJsonSql,
  buildObjectTextSql,
  buildQuotedSql,
  buildTimestampSql,
} from './json-sql';

// `viewerId` is a uuid expression such as `$1`.

const AUTHOR_SQL = buildObjectTextSql({
  id: buildQuotedSql('id'),
  handle: buildJsonSql('handle'),
  displayName: buildJsonSql('display_name'),
  avatarUrl: buildJsonSql(buildImageUrlSql('avatar_image_id')),
} satisfies Record<keyof RiderSummary, string>);

/** A FROM item that adds `author_json` for `author_id`, and drops the row unless the viewer can see that rider. */
export function buildVisibleAuthorSql(viewerId: string): string {
  // The limit keeps this one index probe per row, instead of a hash join over all riders.
  return `LATERAL (
    SELECT ${AUTHOR_SQL} AS author_json FROM visible_riders(${viewerId}) WHERE id = author_id LIMIT 1
  ) AS author`;
}

/** The rows of visible_posts, each with its `author_json`. */
export function buildAuthoredPostsSql(viewerId: string): string {
  return `(SELECT * FROM shared_posts(${viewerId}), ${buildVisibleAuthorSql(viewerId)})`;
}

/** A `PostCard` as JSON text, for a posts row with `author_json`, aliased `post`. */
export function buildPostCardSql(viewerId: string): string {
  return buildObjectTextSql({
    id: buildQuotedSql('post.id'),
    author: 'post.author_json',
    createdAt: buildQuotedSql(buildTimestampSql('post.created_at')),
    caption: buildJsonSql('post.caption'),
    visibility: buildQuotedSql('post.visibility'),
    bikeName: buildJsonSql('post.bike_name'),
    thumbnailRoute: 'post.thumbnail_route',
    distanceM: 'post.distance_m',
    movingSeconds: 'post.moving_seconds',
    bends: buildObjectTextSql({ count: 'post.bend_count', rating: buildQuotedSql('post.bend_rating') }),
    photoUrl: buildJsonSql(buildImageUrlSql('post.cover_image_id')),
    photoCount: 'post.photo_count',
    likeCount: 'post.like_count',
    commentCount: 'post.comment_count',
    isLiked: `coalesce((SELECT 'true' FROM likes WHERE user_id = ${viewerId} AND post_id = post.id), 'false')`,
  } satisfies Record<keyof PostCard, string>);
}
