import type { Page } from '@bendline/core/schemas/common';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** Applies `update` to each cached page of every paged query whose key starts with `queryKey`. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: Item[]) => Item[],
) {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: update(page.items) })) },
  );
}
