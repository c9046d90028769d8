import { randomUUID } from 'node:crypto';
import type { PostInput } from '@bendline/core/schemas/post';
import type { TestRider } from './test-rider';
import { createRide } from './test-rides';

/** Publishes `options.rideId`, or a new ride if it is omitted. */
export async function createPost(rider: TestRider, options: Partial<PostInput> = {}) {
  const rideId = options.rideId ?? (await createRide(rider)).id;
  return rider.api.createPost({ body: { id: randomUUID(), visibility: 'public', ...options, rideId } });
}

export function createComment(rider: TestRider, postId: string, text = 'Great road!') {
  return rider.api.createComment({ params: { id: postId }, body: { id: randomUUID(), text } });
}

export function followRider(follower: TestRider, followee: { id: string }) {
  return follower.api.followRider({ params: { userId: followee.id } });
}

export function blockRider(blocker: TestRider, blocked: { id: string }) {
  return blocker.api.blockRider({ params: { userId: blocked.id } });
}
