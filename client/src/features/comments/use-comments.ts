import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { queryKeys } from '../../api/query-keys';
import { useApi } from '../../app-shell/runtime-context';
import { flattenComments } from './comment-cache';

export function useComments(postId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.comments(postId),
    queryFn: ({ pageParam }) => api.listComments({ params: { id: postId }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenComments,
    // Refetches on return from a profile, where the rider may have blocked a comment's author.
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}
