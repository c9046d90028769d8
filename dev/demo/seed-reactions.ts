import { randomUUID } from 'node:crypto';
import type { ServerParts } from '@bendline/server/server-parts';
import { createComment } from '@bendline/server/services/comment.service';
import { followRider } from '@bendline/server/services/follow.service';
import { likePost } from '@bendline/server/services/like.service';
import { createRandom, getCyclicItem } from '../region/random';
import { PHOTO_EXCHANGES, ROUTE_EXCHANGES } from './comments';
import type { SeededPost } from './seed-posts';

const MIN_FOLLOWER_COUNT = 3;

/** Earlier riders get more followers. Returns the follower ids of each rider id. */
export async function seedFollows(parts: ServerParts, riderIds: string[]): Promise<Map<string, string[]>> {
  const followerIdsByRider = new Map<string, string[]>();
  for (const [riderIndex, riderId] of riderIds.entries()) {
    const otherIds = createRandom(riderIndex).shuffleItems(riderIds.filter((id) => id !== riderId));
    const followerIds = otherIds.slice(
      0,
      Math.max(MIN_FOLLOWER_COUNT, Math.round(otherIds.length - 1 - riderIndex * 0.6)),
    );
    for (const followerId of followerIds) await followRider(parts, followerId, riderId);
    followerIdsByRider.set(riderId, followerIds);
  }
  return followerIdsByRider;
}

export async function seedReactions(parts: ServerParts, post: SeededPost, followerIds: string[]) {
  const random = createRandom(post.postIndex);
  const readerIds = random.shuffleItems(followerIds);
  for (const readerId of readerIds.slice(0, random.nextInteger(2, readerIds.length)))
    await likePost(parts, readerId, post.id);

  const hasRouteComment = !post.isRouteHidden && post.postIndex % 3 !== 2;
  const hasPhotoComment = post.photoIds.length > 1;
  const exchanges = [
    ...(hasRouteComment ? [getCyclicItem(ROUTE_EXCHANGES, post.postIndex)] : []),
    ...(hasPhotoComment ? [getCyclicItem(PHOTO_EXCHANGES, post.postIndex)] : []),
  ];
  for (const [index, [text, reply]] of exchanges.entries()) {
    await createComment(parts, getCyclicItem(readerIds, index), post.id, { id: randomUUID(), text });
    if (reply) await createComment(parts, post.authorId, post.id, { id: randomUUID(), text: reply });
  }
}
