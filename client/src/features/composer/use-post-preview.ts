import { approximatePostPreview } from '@bendline/core/privacy/approximate-preview';
import type { PostPreview } from '@bendline/core/schemas/post';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../api/query-keys';
import { useIsOnline } from '../../api/use-is-online';
import { useApi } from '../../app-shell/runtime-context';
import type { RideDetail } from '../rides/use-ride';
import { useSyncStatusLookup } from '../sync/use-sync-status';

interface PostPreviewResult {
  /** Undefined while loading. */
  preview: PostPreview | undefined;
  /** True if computed on the phone, without the server's privacy zones. */
  isApproximate: boolean;
}

/** The server's preview, or an approximation while the server is unreachable or does not have the ride. */
export function usePostPreview(ride: RideDetail, hideEnds: boolean): PostPreviewResult {
  const { id, segments, movingSeconds } = ride;
  const api = useApi();
  const isOnline = useIsOnline();
  const syncState = useSyncStatusLookup()(id)?.state;
  const { data: serverPreview, isError } = useQuery({
    queryKey: queryKeys.postPreview(id, hideEnds),
    queryFn: () => api.previewPost({ params: { id }, body: { hideEnds } }),
    enabled: isOnline && syncState === 'synced',
  });

  const isUploadPending = syncState !== undefined && syncState !== 'synced';
  const isApproximate = !serverPreview && (!isOnline || isUploadPending || isError);
  const localPreview = useMemo(
    () => (isApproximate ? approximatePostPreview(segments, movingSeconds, hideEnds) : undefined),
    [isApproximate, segments, movingSeconds, hideEnds],
  );
  return { preview: serverPreview ?? localPreview, isApproximate };
}
