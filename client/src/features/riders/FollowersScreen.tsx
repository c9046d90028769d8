import type { RiderSummary } from '@bendline/core/schemas/user';
import { useLocalSearchParams } from 'expo-router';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { View } from 'react-native';
import { queryKeys } from '../../api/query-keys';
import { usePagedQuery } from '../../api/use-paged-query';
import { useApi } from '../../app-shell/runtime-context';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useViewerId } from '../auth/session-context';
import { EmptyFollowList } from './EmptyFollowList';
import { RiderList } from './RiderList';
import { useRemoveFollower } from './use-remove-follower';

export function FollowersScreen() {
  const api = useApi();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwnList = id === useViewerId();
  const removeFollower = useRemoveFollower();
  const query = usePagedQuery({
    queryKey: queryKeys.followers(id),
    fetchPage: (cursor) => api.listFollowers({ params: { id }, query: { cursor } }),
    staleTime: 0,
  });
  const emptyMessage = isOwnList
    ? 'Post a ride or follow a few riders, and they will find you.'
    : 'Nobody follows this rider so far.';

  function renderRemoveButton(follower: RiderSummary) {
    return (
      <View className="-mx-2">
        <IconButton
          icon={UserMinus}
          color="muted"
          label={`Remove ${follower.displayName}`}
          onPress={() => void removeFollower(follower)}
        />
      </View>
    );
  }

  return (
    <Screen>
      <Header title="Followers" />
      <RiderList
        query={query}
        renderAction={isOwnList ? renderRemoveButton : undefined}
        emptyState={<EmptyFollowList title="No followers yet" message={emptyMessage} />}
      />
    </Screen>
  );
}
