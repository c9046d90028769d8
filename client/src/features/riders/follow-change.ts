import type { QueryClient } from '@tanstack/react-query';
import { submitToggleChange } from '../../api/optimistic-toggle';
import { updatePostsAfterFollowChange } from '../feed/post-cache';
import { adjustCachedFollowingCount, invalidateRelationship, setCachedFollowState } from './rider-cache';

export interface FollowChange {
  riderId: string;
  isFollowing: boolean;
}

/** Applies the change to every cached copy of the rider at once. Rolls back and rejects if `sendChange` fails. */
export function submitFollowChange(
  queryClient: QueryClient,
  { riderId, isFollowing: requestedValue }: FollowChange,
  sendChange: (change: FollowChange) => Promise<void>,
): Promise<void> {
  return submitToggleChange({
    key: `follow:${riderId}`,
    requestedValue,
    sendRequest: (isFollowing) => sendChange({ riderId, isFollowing }),
    updateCache(isFollowing) {
      setCachedFollowState(queryClient, riderId, isFollowing);
      adjustCachedFollowingCount(queryClient, isFollowing ? 1 : -1);
    },
    onSettled(isFollowing) {
      // A query that loaded during the request may hold the previous state.
      setCachedFollowState(queryClient, riderId, isFollowing);
      invalidateRelationship(queryClient, riderId);
      if (isFollowing === requestedValue) updatePostsAfterFollowChange(queryClient, riderId, isFollowing);
    },
  });
}
