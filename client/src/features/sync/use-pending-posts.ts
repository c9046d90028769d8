import type { PostInput } from '@bendline/core/schemas/post';
import type { RideListItem } from '@bendline/core/schemas/ride';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../app-shell/runtime-context';
import { useViewerId } from '../auth/session-context';
import { rideQueryKeys } from '../rides/ride-query-keys';
import { useSyncStatusLookup } from './use-sync-status';

export interface PendingPost extends PostInput {
  /** The whole ride, with its ends. Null if it is not stored on this phone. */
  ride: RideListItem | null;
  /** A post shares its ride's state, because it waits for the ride and its photos. */
  state: 'waiting' | 'uploading' | 'failed';
  /** Written for riders. Null unless `state` is 'failed'. */
  errorMessage: string | null;
  retry: () => void;
  cancel: () => Promise<void>;
}

/** The viewer's posts that are not published yet, newest first. */
export function usePendingPosts(): PendingPost[] {
  const { rideStore, uploadQueue } = useRuntime();
  const accountId = useViewerId();
  const getSyncStatus = useSyncStatusLookup();
  const { data: posts = [] } = useQuery({
    queryKey: rideQueryKeys.queuedPosts,
    async queryFn() {
      const queuedPosts = await rideStore.listQueuedPosts(accountId);
      return Promise.all(
        queuedPosts.map(async (post) => ({
          ...post,
          ride: await rideStore.findRide(accountId, post.rideId),
        })),
      );
    },
  });

  return posts.map((post) => {
    const status = getSyncStatus(post.rideId);
    return {
      ...post,
      state: status?.state === 'uploading' || status?.state === 'failed' ? status.state : 'waiting',
      errorMessage: status?.errorMessage ?? null,
      retry: () => void uploadQueue.retryJobs(post.rideId),
      cancel: () => rideStore.cancelPost(accountId, post),
    };
  });
}
