import { useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { queryKeys } from '../../api/query-keys';
import { usePagedQuery } from '../../api/use-paged-query';
import { navigateBack } from '../../app-shell/navigation';
import { useApi } from '../../app-shell/runtime-context';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { RiderList } from '../riders/RiderList';

export function LikesScreen() {
  const api = useApi();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePagedQuery({
    queryKey: queryKeys.likes(id),
    fetchPage: (cursor) => api.listLikes({ params: { id }, query: { cursor } }),
    staleTime: 0,
  });

  return (
    <Screen>
      <Header title="Likes" />
      <RiderList
        query={query}
        emptyState={
          <EmptyState
            icon={Heart}
            title="No likes yet"
            message="Riders who like this post appear here."
            action={{ label: 'Back to the post', onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
