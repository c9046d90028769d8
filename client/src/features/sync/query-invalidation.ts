import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys';
import { addPublishedPost, invalidatePosts, removePost } from '../feed/post-cache';
import { rideQueryKeys } from '../rides/ride-query-keys';
import type { JobResult } from './send-job';
import type { UploadJob } from './upload-job';

/** Call after a change to the ride store. */
export function invalidateRideQueries(queryClient: QueryClient, rideIds: readonly string[]) {
  for (const queryKey of [rideQueryKeys.uploadQueue, queryKeys.importedRides, ...rideIds.map(queryKeys.ride)])
    void queryClient.invalidateQueries({ queryKey });
}

/** Refreshes what the server derives from rides: counts, badges, bike usage and posts. */
export function invalidateServerQueries(queryClient: QueryClient, job: UploadJob, result: JobResult) {
  if (result.type === 'postPublished') return addPublishedPost(queryClient, result.post);
  if (job.kind === 'deletePost') removePost(queryClient, job.targetId);

  for (const queryKey of [queryKeys.account, queryKeys.profiles, queryKeys.bikes(job.accountId)])
    void queryClient.invalidateQueries({ queryKey });
  // Only a delete changes a post that is already published.
  if (result.type === 'rideSaved' || result.type === 'photoSaved') return;
  invalidatePosts(queryClient);
  void queryClient.invalidateQueries({ queryKey: queryKeys.riderPhotos(job.accountId) });
}
