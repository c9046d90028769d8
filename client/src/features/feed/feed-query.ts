import type { FeedScope } from '@bendline/core/schemas/post';
import { infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client';
import { isWithinPageLimit } from '../../api/page-limit';
import { queryKeys } from '../../api/query-keys';

type FeedApi = Pick<ApiClient, 'getFeed'>;

/** A refetch requests every loaded page, so a feed that is scrolled far down waits for `refreshFeed`. */
export function createFeedQueryOptions(api: FeedApi, scope: FeedScope) {
  return infiniteQueryOptions({
    queryKey: queryKeys.feed(scope),
    queryFn: ({ pageParam }) => api.getFeed({ query: { scope, cursor: pageParam ?? undefined } }),
    // Null rather than undefined, because page parameters are persisted as JSON.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: (query) => isWithinPageLimit(query.state.data),
    refetchOnReconnect: (query) => (isWithinPageLimit(query.state.data) ? 'always' : false),
    refetchOnMount: (query) => isWithinPageLimit(query.state.data),
  });
}

/** Refetches the loaded pages in the background, unless there are too many of them. */
export async function revalidateFeed(queryClient: QueryClient, scope: FeedScope): Promise<void> {
  const queryKey = queryKeys.feed(scope);
  if (isWithinPageLimit(queryClient.getQueryData(queryKey)))
    await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
}

/** Replaces all loaded pages with the newest page. On failure, keeps them and stores the error on the query. */
export async function refreshFeed(queryClient: QueryClient, api: FeedApi, scope: FeedScope): Promise<void> {
  const options = createFeedQueryOptions(api, scope);
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await Promise.allSettled([queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 })]);
}
