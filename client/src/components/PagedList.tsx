import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { getErrorMessage } from '../api/api-error';
import type { PagedQuery } from '../api/use-paged-query';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { NextPageSpinner } from './NextPageSpinner';
import { useRefreshControl } from './use-refresh-control';

const PREFETCH_SCREEN_COUNT = 3;

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'onRefresh'> {
  query: PagedQuery<Item>;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Defaults to refetching every loaded page. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }) {
  if (query.isFetchingNextPage) return <NextPageSpinner />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      className="m-4"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: () => void query.fetchNextPage() }}
    />
  );
}

/** A recycling list with pull to refresh, next-page prefetch, and loading, empty and error states. */
export function PagedList<Item>({
  query,
  skeleton,
  emptyState,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);

  async function loadNextPage() {
    if (!query.hasNextPage) return;
    // The list reports its end only once, so a running refetch is awaited rather than skipped or cancelled.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderPlaceholder() {
    if (query.data) return emptyState;
    return query.isError ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton;
  }

  return (
    <FlashList
      data={query.data ?? []}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      onEndReached={() => void loadNextPage()}
      refreshControl={refreshControl}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}
