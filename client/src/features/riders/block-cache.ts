import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys';
import { removePostsByAuthor } from '../feed/post-cache';
import { removeCachedRider } from './rider-cache';

/** A block changes the visible posts, comments, activity, lists and counts. */
function reloadQueries(queryClient: QueryClient, riderId: string) {
  const riderKeys = [queryKeys.profile(riderId), queryKeys.bikes(riderId), queryKeys.riderPhotos(riderId)];
  // Reset, because a refetch that returns 404 keeps the previous data.
  for (const queryKey of riderKeys) void queryClient.resetQueries({ queryKey });
  void queryClient.invalidateQueries();
}

export function updateCacheAfterBlock(queryClient: QueryClient, riderId: string) {
  removeCachedRider(queryClient, queryKeys.riderLists, riderId);
  removePostsByAuthor(queryClient, riderId);
  reloadQueries(queryClient, riderId);
}

export function updateCacheAfterUnblock(queryClient: QueryClient, riderId: string) {
  removeCachedRider(queryClient, queryKeys.blocks, riderId);
  reloadQueries(queryClient, riderId);
}
