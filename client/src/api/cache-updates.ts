import type { Page } from '@bendline/core/schemas/common';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

function applyUpdate<Data>(queryClient: QueryClient, query: Query, update: (data: Data) => Data) {
  // setQueryData would otherwise mark stale data as fresh, and suppress its next refetch.
  const updatedAt = query.state.isInvalidated ? 0 : query.state.dataUpdatedAt;
  queryClient.setQueryData(query.queryKey, (data?: Data) => (data === undefined ? undefined : update(data)), {
    updatedAt,
  });
}

/**
 * Updates every cached query whose key starts with `queryKey`. `update` must be idempotent:
 * a fetch that is already in flight overwrites the cache, so `update` runs again when it settles.
 */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    applyUpdate(queryClient, query, update);
    if (query.state.fetchStatus !== 'fetching') continue;
    // With cancelRefetch false, this awaits the running fetch and starts no new one.
    void queryClient
      .refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false })
      .then(() => applyUpdate(queryClient, query, update));
  }
}

/** `updateCachedData` for paged queries. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
) {
  updateCachedData<InfiniteData<Page<Item>>>(queryClient, queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: update(page.items, pageIndex) })),
  }));
}
