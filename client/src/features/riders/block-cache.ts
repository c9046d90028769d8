import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys';
import { invalidatePosts, removePostsByAuthor } from '../feed/post-cache';
import { invalidateRelationship, removeCachedRider } from './rider-cache';

/** Resets rather than invalidates: a refetch that returns 404 would leave the previous data on screen. */
function resetRiderQueries(queryClient: QueryClient, riderId: string) {
  const riderKeys = [queryKeys.profile(riderId), queryKeys.bikes(riderId), queryKeys.riderPhotos(riderId)];
  for (const queryKey of riderKeys) void queryClient.resetQueries({ queryKey });
}

export function updateCacheAfterBlock(queryClient: QueryClient, riderId: string) {
  removeCachedRider(queryClient, queryKeys.riderLists, riderId);
  removePostsByAuthor(queryClient, riderId);
  resetRiderQueries(queryClient, riderId);
  invalidateRelationship(queryClient, riderId);
  void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
}

export function updateCacheAfterUnblock(queryClient: QueryClient, riderId: string) {
  removeCachedRider(queryClient, queryKeys.blocks, riderId);
  invalidatePosts(queryClient);
  resetRiderQueries(queryClient, riderId);
  void queryClient.invalidateQueries({ queryKey: queryKeys.riderLists });
}
