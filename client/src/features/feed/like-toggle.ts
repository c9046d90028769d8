import type { PostCard } from '@bendline/core/schemas/post';
import type { QueryClient } from '@tanstack/react-query';
import { submitToggleChange } from '../../api/optimistic-toggle';
import { setPostLiked } from './post-cache';

/** Toggles the like on every cached copy of `post` immediately. Rolls back and rejects if `sendLike` fails. */
export function toggleLike(
  queryClient: QueryClient,
  post: Pick<PostCard, 'id' | 'isLiked'>,
  sendLike: (isLiked: boolean) => Promise<void>,
): Promise<void> {
  const updateCache = (isLiked: boolean) => setPostLiked(queryClient, post.id, isLiked);
  return submitToggleChange({
    key: `like:${post.id}`,
    requestedValue: !post.isLiked,
    sendRequest: sendLike,
    updateCache,
    // A query that loaded during the request may hold the previous state.
    onSettled: updateCache,
  });
}
