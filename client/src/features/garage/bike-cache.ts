import type { Bike } from '@bendline/core/schemas/bike';
import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys';

export function updateCachedBikes(
  queryClient: QueryClient,
  ownerId: string,
  update: (bikes: Bike[]) => Bike[],
) {
  queryClient.setQueryData<Bike[]>(queryKeys.bikes(ownerId), (bikes) => bikes && update(bikes));
}

export function invalidateBikes(queryClient: QueryClient, ownerId: string) {
  void queryClient.invalidateQueries({ queryKey: queryKeys.bikes(ownerId) });
}

export function upsertCachedBike(queryClient: QueryClient, savedBike: Bike) {
  updateCachedBikes(queryClient, savedBike.ownerId, (bikes) =>
    bikes.some((bike) => bike.id === savedBike.id)
      ? bikes.map((bike) => (bike.id === savedBike.id ? savedBike : bike))
      : [...bikes, savedBike],
  );
  invalidateBikes(queryClient, savedBike.ownerId);
}

export function removeCachedBike(queryClient: QueryClient, { id, ownerId }: Bike) {
  updateCachedBikes(queryClient, ownerId, (bikes) => bikes.filter((bike) => bike.id !== id));
  invalidateBikes(queryClient, ownerId);
  // The server cleared bikeId on the bike's rides.
  void queryClient.invalidateQueries({ queryKey: queryKeys.rides });
}
