import { buildImageUrlSql, buildObjectSql, buildTimestampSql } from './json-sql';
import { buildTimeCursorSql } from './keyset';
import { buildRiderSummarySql } from './rider-sql';

/** The select list of a `PostCard`, for a posts row aliased `post`. `viewerId` is a uuid expression. */
export function buildPostCardColumns(viewerId: string): string {
  return `post.id,
    (SELECT ${buildRiderSummarySql('users')} FROM users WHERE users.id = post.author_id) AS author,
    ${buildTimestampSql('post.created_at')} AS "createdAt",
    post.caption,
    post.visibility,
    post.bike_name AS "bikeName",
    post.thumbnail_route AS "thumbnailRoute",
    post.distance_m AS "distanceM",
    post.moving_seconds AS "movingSeconds",
    ${buildObjectSql('post.bend_count AS count, post.bend_rating AS rating')} AS bends,
    ${buildImageUrlSql('post.cover_image_id')} AS "photoUrl",
    post.photo_count AS "photoCount",
    post.like_count AS "likeCount",
    post.comment_count AS "commentCount",
    (SELECT true FROM likes WHERE user_id = ${viewerId} AND post_id = post.id) IS TRUE AS "isLiked"`;
}

/** Turns `postsSql`, which selects one page of posts, into `PageRow<PostCard>` rows, newest first. */
export function buildPostCardRowsSql(postsSql: string, viewerId: string): string {
  return `SELECT ${buildObjectSql(buildPostCardColumns(viewerId))} AS item,
      ${buildTimeCursorSql('post.created_at', 'post.id')} AS cursor
    FROM (${postsSql}) AS post
    ORDER BY post.created_at DESC, post.id DESC`;
}
