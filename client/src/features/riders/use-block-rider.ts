import type { RiderSummary } from '@bendline/core/schemas/user';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { useRuntime } from '../../app-shell/runtime-context';
import { requestConfirmation } from '../../components/confirmation';
import { showErrorToast, showToast } from '../../components/toast';
import { updateCacheAfterBlock } from './block-cache';

/** The returned function asks for confirmation and resolves to whether `rider` was blocked. It never rejects. */
export function useBlockRider(): (rider: RiderSummary) => Promise<boolean> {
  const { api, queryClient } = useRuntime();
  const { mutateAsync: sendBlock } = useMutation({
    mutationFn: (userId: string) => api.blockRider({ params: { userId } }),
  });

  return async function blockRider(rider) {
    const isConfirmed = await requestConfirmation({
      icon: Ban,
      title: `Block ${rider.displayName}?`,
      message:
        "You won't see each other's profiles, posts or comments, and any follow between you ends. They aren't told. You can undo this in Settings.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    try {
      await sendBlock(rider.id);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    updateCacheAfterBlock(queryClient, rider.id);
    showToast(`${rider.displayName} is blocked.`);
    return true;
  };
}
