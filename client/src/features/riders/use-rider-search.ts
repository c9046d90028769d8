import type { Page } from '@bendline/core/schemas/common';
import type { RiderListItem } from '@bendline/core/schemas/user';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryKeys } from '../../api/query-keys';
import { useApi } from '../../app-shell/runtime-context';

const DEBOUNCE_MS = 250;

/** A rider whose follower count changes between two page requests can be on both pages. */
function selectUniqueRiders({ pages }: InfiniteData<Page<RiderListItem>>): RiderListItem[] {
  const riders = pages.flatMap((page) => page.items);
  return [...new Map(riders.map((rider) => [rider.id, rider])).values()];
}

/** Searches once `text` stops changing, keeping the previous results meanwhile. Empty text lists suggestions. */
export function useRiderSearch(text: string) {
  const api = useApi();
  const [searchText, setSearchText] = useState(text);

  useEffect(() => {
    const timeout = setTimeout(() => setSearchText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  const query = useInfiniteQuery({
    queryKey: queryKeys.riderSearch(searchText),
    queryFn: ({ pageParam }) =>
      api.searchRiders({ query: { q: searchText || undefined, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: selectUniqueRiders,
  });
  return { searchText, query };
}
