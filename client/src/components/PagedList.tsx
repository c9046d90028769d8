import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, RefreshControl } from 'react-native';
import { getErrorMessage } from '../api/api-error';
import type { PagedQuery } from '../api/use-paged-query';
import { useTheme } from '../theme/theme-context';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';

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
  const { colors } = useTheme();
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading more" color={colors.accentText} className="py-6" />;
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
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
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
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.accentText}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.card}
        />
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}
