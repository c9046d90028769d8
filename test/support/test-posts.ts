import { randomUUID } from 'node:crypto';
import type { PostInput } from '@bendline/core/schemas/post';
import type { TestRider } from './test-rider';
import { createRide } from './test-rides';

type Caller = Pick<TestRider, 'api'>;

/** Publishes `options.rideId`, or a new ride if it is omitted. */
export async function createPost(rider: Caller, options: Partial<PostInput> = {}) {
  const rideId = options.rideId ?? (await createRide(rider)).id;
  return rider.api.createPost({ body: { id: randomUUID(), visibility: 'public', ...options, rideId } });
}

export function createComment(rider: Caller, postId: string, text = 'Great road!') {
  return rider.api.createComment({ params: { id: postId }, body: { id: randomUUID(), text } });
}

export function followRider(follower: Caller, followee: { id: string }) {
  return follower.api.followRider({ params: { userId: followee.id } });
}

export function blockRider(blocker: Caller, blocked: { id: string }) {
  return blocker.api.blockRider({ params: { userId: blocked.id } });
}

export function likePost(rider: Caller, postId: string) {
  return rider.api.likePost({ params: { id: postId } });
}
