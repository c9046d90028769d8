import type { Bike } from '@bendline/core/schemas/bike';
import { mutationOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client';
import { queryKeys } from '../../api/query-keys';
import { invalidateBikes, updateCachedBikes } from './bike-cache';

const MUTATION_NAME = 'reorderBikes';

/** Returns the ids of `bikes` with the one at `fromIndex` moved to `toIndex`. */
export function computeBikeOrder(bikes: Bike[], fromIndex: number, toIndex: number): string[] {
  const bikeIds = bikes.map((bike) => bike.id);
  const movedIds = bikeIds.splice(fromIndex, 1);
  bikeIds.splice(toIndex, 0, ...movedIds);
  return bikeIds;
}

/** The cached array has the requested order at once. `sortIndex` keeps the confirmed order, for rollback. */
export function createReorderMutation(
  api: Pick<ApiClient, 'reorderBikes'>,
  queryClient: QueryClient,
  ownerId: string,
) {
  function sortBikes(getIndex: (bike: Bike) => number) {
    updateCachedBikes(queryClient, ownerId, (bikes) => [...bikes].sort((a, b) => getIndex(a) - getIndex(b)));
  }

  return mutationOptions({
    mutationKey: [MUTATION_NAME],
    // Mutations in one scope run in sequence, so the last move wins on the server.
    scope: { id: MUTATION_NAME },
    mutationFn: (bikeIds: string[]) => api.reorderBikes({ body: { bikeIds } }),
    async onMutate(bikeIds) {
      await queryClient.cancelQueries({ queryKey: queryKeys.bikes(ownerId) });
      sortBikes((bike) => bikeIds.indexOf(bike.id));
    },
    onSuccess(_reply, bikeIds) {
      updateCachedBikes(queryClient, ownerId, (bikes) =>
        bikes.map((bike) => ({ ...bike, sortIndex: bikeIds.indexOf(bike.id) })),
      );
    },
    onSettled() {
      const hasLaterMove = queryClient.isMutating({ mutationKey: [MUTATION_NAME] }) > 1;
      if (hasLaterMove) return;
      sortBikes((bike) => bike.sortIndex);
      invalidateBikes(queryClient, ownerId);
    },
  });
}
