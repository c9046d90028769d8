import type { Bike } from '@bendline/core/schemas/bike';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useRuntime } from '../../app-shell/runtime-context';
import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/confirmation';
import { showErrorToast } from '../../components/toast';
import { ignoreNotFound } from '../feed/ignore-not-found';
import { invalidatePosts } from '../feed/post-cache';
import { setDefaultBike, useDefaultBikeId } from '../settings/settings-store';
import { removeCachedBike } from './bike-cache';
import { getBikeName } from './bike-name';

export function DeleteBikeButton({ bike, onDeleted }: { bike: Bike; onDeleted: () => void }) {
  const { api, queryClient } = useRuntime();
  const isDefaultBike = useDefaultBikeId(bike.ownerId) === bike.id;
  const deletion = useMutation({
    mutationFn: () => api.deleteBike({ params: { id: bike.id } }).catch(ignoreNotFound),
    onError: showErrorToast,
    onSuccess() {
      if (isDefaultBike) setDefaultBike(bike.ownerId, null);
      removeCachedBike(queryClient, bike);
      invalidatePosts(queryClient);
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${getBikeName(bike)}?`,
      message: 'The bike and its photos are deleted. The rides you recorded on it stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: onDeleted });
  }

  return (
    <Button
      label="Delete bike"
      variant="danger"
      icon={Trash}
      className="mt-2"
      isLoading={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
