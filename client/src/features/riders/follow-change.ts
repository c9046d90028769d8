import type { QueryClient } from '@tanstack/react-query';
import { updatePostsAfterFollowChange } from '../feed/post-cache';
import { adjustCachedFollowingCount, invalidateRelationship, setCachedFollowState } from './rider-cache';

export interface FollowChange {
  riderId: string;
  isFollowing: boolean;
}

/** The latest requested `isFollowing` by rider id. An entry exists while that rider's request is in flight. */
const requestedStates = new Map<string, boolean>();

function showFollowChange(queryClient: QueryClient, { riderId, isFollowing }: FollowChange) {
  const hasChanged = requestedStates.get(riderId) !== isFollowing;
  requestedStates.set(riderId, isFollowing);
  setCachedFollowState(queryClient, riderId, isFollowing);
  if (hasChanged) adjustCachedFollowingCount(queryClient, isFollowing ? 1 : -1);
}

/**
 * Updates the cache at once, then sends one request at a time until the server has the latest requested
 * state. On failure it rolls back to the last state that the server confirmed, and rejects.
 */
export async function submitFollowChange(
  queryClient: QueryClient,
  change: FollowChange,
  sendChange: (change: FollowChange) => Promise<void>,
): Promise<void> {
  const { riderId } = change;
  const isRequestInFlight = requestedStates.has(riderId);
  showFollowChange(queryClient, change);
  if (isRequestInFlight) return;

  const initialState = !change.isFollowing;
  let confirmedState = initialState;
  try {
    while (requestedStates.get(riderId) !== confirmedState) {
      await sendChange({ riderId, isFollowing: !confirmedState });
      confirmedState = !confirmedState;
    }
  } finally {
    showFollowChange(queryClient, { riderId, isFollowing: confirmedState });
    requestedStates.delete(riderId);
    invalidateRelationship(queryClient, riderId);
    if (confirmedState !== initialState) updatePostsAfterFollowChange(queryClient, riderId, confirmedState);
  }
}
