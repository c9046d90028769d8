import type { PostCard } from '@bendline/core/schemas/post';
import type { QueryClient } from '@tanstack/react-query';
import { setPostLiked } from './post-cache';

/** The latest requested `isLiked` by post id, while a request for that post is in flight. */
const requestedStates = new Map<string, boolean>();

/**
 * Updates the cache immediately and keeps one request per post in flight, so requests cannot arrive out of order.
 * If `sendLike` rejects, restores the last state that the server confirmed and rethrows.
 */
export async function toggleLike(
  queryClient: QueryClient,
  post: Pick<PostCard, 'id' | 'isLiked'>,
  sendLike: (isLiked: boolean) => Promise<void>,
): Promise<void> {
  const isRequestInFlight = requestedStates.has(post.id);
  const isLiked = !(requestedStates.get(post.id) ?? post.isLiked);
  requestedStates.set(post.id, isLiked);
  setPostLiked(queryClient, post.id, isLiked);
  if (isRequestInFlight) return;

  let confirmedState = post.isLiked;
  try {
    while (requestedStates.get(post.id) !== confirmedState) {
      await sendLike(!confirmedState);
      confirmedState = !confirmedState;
    }
  } finally {
    requestedStates.delete(post.id);
    setPostLiked(queryClient, post.id, confirmedState);
  }
}
