import type { RiderSummary } from '@bendline/core/schemas/user';
import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queryKeys } from '../../api/query-keys';
import { usePagedQuery } from '../../api/use-paged-query';
import { navigateBack } from '../../app-shell/navigation';
import { useApi, useRuntime } from '../../app-shell/runtime-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { updateCacheAfterUnblock } from './block-cache';
import { RiderRow, RiderRowSkeletons } from './RiderRow';

function BlockedRiderRow({ rider }: { rider: RiderSummary }) {
  const { api, queryClient } = useRuntime();
  const unblock = useMutation({
    // A changed key resets `isPending` when the list recycles this row.
    mutationKey: ['unblockRider', rider.id],
    mutationFn: ({ id }: RiderSummary) => api.unblockRider({ params: { userId: id } }),
    onError: showErrorToast,
    onSuccess(_reply, { id, displayName }) {
      updateCacheAfterUnblock(queryClient, id);
      showToast(`${displayName} is unblocked.`);
    },
  });

  return (
    <RiderRow rider={rider}>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${rider.displayName}`}
        variant="secondary"
        size="pill"
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate(rider)}
      />
    </RiderRow>
  );
}

export function BlockedRidersScreen() {
  const api = useApi();
  const { bottom } = useSafeAreaInsets();
  const query = usePagedQuery({
    queryKey: queryKeys.blocks,
    fetchPage: (cursor) => api.listBlocks({ query: { cursor } }),
  });
  const explanation = (
    <Text variant="small" color="muted" className="px-4 pb-2 pt-4">
      You and these riders are hidden from each other. Unblocking does not restore a follow.
    </Text>
  );

  return (
    <Screen>
      <Header title="Blocked riders" />
      <PagedList
        query={query}
        keyExtractor={(rider) => rider.id}
        renderItem={({ item }) => <BlockedRiderRow rider={item} />}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
        ListHeaderComponent={query.data?.length ? explanation : null}
        skeleton={<RiderRowSkeletons />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="Nobody is blocked"
            message="You can block a rider from the menu on their profile."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
