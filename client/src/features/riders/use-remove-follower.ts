import type { RiderSummary } from '@bendline/core/schemas/user';
import { useMutation } from '@tanstack/react-query';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { queryKeys } from '../../api/query-keys';
import { useRuntime } from '../../app-shell/runtime-context';
import { requestConfirmation } from '../../components/confirmation';
import { showErrorToast } from '../../components/toast';
import { useViewerId } from '../auth/session-context';
import { invalidateRelationship, removeCachedRider } from './rider-cache';

/** The returned function asks for confirmation first. */
export function useRemoveFollower(): (follower: RiderSummary) => Promise<void> {
  const { api, queryClient } = useRuntime();
  const viewerId = useViewerId();
  const removal = useMutation({
    mutationFn: (userId: string) => api.removeFollower({ params: { userId } }),
    onError: showErrorToast,
    onSuccess(_reply, userId) {
      removeCachedRider(queryClient, queryKeys.followers(viewerId), userId);
      invalidateRelationship(queryClient, userId);
    },
  });

  return async function removeFollower(follower) {
    const isConfirmed = await requestConfirmation({
      icon: UserMinus,
      title: `Remove ${follower.displayName}?`,
      message:
        "They stop following you and no longer see your followers-only posts. They aren't told, and can follow you again unless you block them.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(follower.id);
  };
}
