import { useLocalSearchParams } from 'expo-router';
import { queryKeys } from '../../api/query-keys';
import { usePagedQuery } from '../../api/use-paged-query';
import { useApi } from '../../app-shell/runtime-context';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useViewerId } from '../auth/session-context';
import { EmptyFollowList } from './EmptyFollowList';
import { RiderList } from './RiderList';

export function FollowingScreen() {
  const api = useApi();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwnList = id === useViewerId();
  const query = usePagedQuery({
    queryKey: queryKeys.following(id),
    fetchPage: (cursor) => api.listFollowing({ params: { id }, query: { cursor } }),
    staleTime: 0,
  });
  const emptyMessage = isOwnList
    ? 'Riders you follow appear here, and their rides in your Friends feed.'
    : 'This rider follows nobody so far.';

  return (
    <Screen>
      <Header title="Following" />
      <RiderList
        query={query}
        emptyState={<EmptyFollowList title="Not following anyone" message={emptyMessage} />}
      />
    </Screen>
  );
}
