import type { Activity } from '@bendline/core/schemas/activity';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queryKeys } from '../../api/query-keys';
import { usePagedQuery } from '../../api/use-paged-query';
import { useApi, useRuntime } from '../../app-shell/runtime-context';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { RiderRowSkeletons } from '../riders/RiderRow';
import { ActivityRow } from './ActivityRow';

const LIST_PADDING = 8;

/** Marks activity up to `newestActivity` as read. The loaded rows keep their unread mark until the next fetch. */
function useMarkRead(newestActivity: Activity | undefined) {
  const { api, queryClient } = useRuntime();
  const { mutate: markRead } = useMutation({
    mutationFn: (readUntil: string) => api.markActivityRead({ body: { readUntil } }),
    onSuccess() {
      queryClient.setQueryData(queryKeys.activityStatus, { hasUnread: false });
      void queryClient.invalidateQueries({ queryKey: queryKeys.activityStatus });
    },
  });
  const readUntil = newestActivity?.isUnread ? newestActivity.createdAt : null;

  useEffect(() => {
    if (readUntil !== null) markRead(readUntil);
  }, [markRead, readUntil]);
}

export function ActivityScreen() {
  const api = useApi();
  const { bottom } = useSafeAreaInsets();
  const query = usePagedQuery({
    queryKey: queryKeys.activity,
    fetchPage: (cursor) => api.listActivity({ query: { cursor } }),
    staleTime: 0,
  });
  useMarkRead(query.data?.[0]);

  return (
    <Screen>
      <Header title="Activity" />
      <PagedList
        query={query}
        keyExtractor={(activity) => activity.id}
        renderItem={({ item }) => <ActivityRow activity={item} />}
        // Anchoring to a cached row would leave new rows above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: LIST_PADDING,
          paddingBottom: LIST_PADDING + bottom,
        }}
        skeleton={<RiderRowSkeletons hasButton={false} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing yet"
            message="New followers, and likes and comments on your rides, appear here."
            action={{ label: 'Discover riders', onPress: () => router.dismissTo('/discover') }}
          />
        }
      />
    </Screen>
  );
}
