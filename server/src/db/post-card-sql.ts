import type { PostCard } from '@bendline/core/schemas/post';
import {
  buildImageUrlSql,
  buildJsonSql,
  buildObjectTextSql,
  buildQuotedSql,
  buildTimestampSql,
} from './json-sql';
import { buildRiderSummarySql } from './rider-sql';

/** A `PostCard` as JSON text, for a posts row aliased `post`. `viewerId` is a uuid expression. */
export function buildPostCardSql(viewerId: string): string {
  return buildObjectTextSql({
    id: buildQuotedSql('post.id'),
    author: `(SELECT ${buildRiderSummarySql('users')} FROM users WHERE users.id = post.author_id)`,
    createdAt: buildQuotedSql(buildTimestampSql('post.created_at')),
    caption: buildJsonSql('post.caption'),
    visibility: buildQuotedSql('post.visibility'),
    bikeName: buildJsonSql('post.bike_name'),
    thumbnailRoute: 'post.thumbnail_route',
    distanceM: 'post.distance_m',
    movingSeconds: 'post.moving_seconds',
    bends: buildObjectTextSql({ count: 'post.bend_count', rating: buildQuotedSql('post.bend_rating') }),
    photoUrl: buildQuotedSql(buildImageUrlSql('post.cover_image_id')),
    photoCount: 'post.photo_count',
    likeCount: 'post.like_count',
    commentCount: 'post.comment_count',
    isLiked: buildJsonSql(
      `(SELECT true FROM likes WHERE user_id = ${viewerId} AND post_id = post.id) IS TRUE`,
    ),
  } satisfies Record<keyof PostCard, string>);
}
