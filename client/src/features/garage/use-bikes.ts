import type { Bike } from '@bendline/core/schemas/bike';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys';
import { useApi } from '../../app-shell/runtime-context';

/** The viewer's own garage is persisted, so it is available offline. */
export function useBikes(userId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.bikes(userId),
    queryFn: async (): Promise<Bike[]> => (await api.listBikes({ params: { id: userId } })).items,
  });
}
