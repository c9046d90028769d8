import type { Bike } from '@bendline/core/schemas/bike';
import type { PostCard, ProfilePhoto } from '@bendline/core/schemas/post';
import { queryKeys } from '../../api/query-keys';
import { usePagedQuery } from '../../api/use-paged-query';
import { useApi } from '../../app-shell/runtime-context';

export type ProfileTab = 'rides' | 'garage' | 'photos';
export type ProfileItem = PostCard | Bike | ProfilePhoto;

export function useProfileItems(riderId: string, tab: ProfileTab) {
  const api = useApi();
  const params = { id: riderId };
  const optionsByTab = {
    rides: {
      queryKey: queryKeys.riderPosts(riderId),
      fetchPage: (cursor?: string) => api.listRiderPosts({ params, query: { cursor } }),
    },
    garage: {
      // The paged form of `useBikes`. It shares that prefix, so one invalidation reaches both.
      queryKey: [...queryKeys.bikes(riderId), 'pages'],
      fetchPage: () => api.listBikes({ params }),
    },
    photos: {
      queryKey: queryKeys.riderPhotos(riderId),
      fetchPage: (cursor?: string) => api.listRiderPhotos({ params, query: { cursor } }),
    },
  };
  return usePagedQuery<ProfileItem>(optionsByTab[tab]);
}
