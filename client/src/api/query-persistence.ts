import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { truncatePages } from './page-limit';
import { queryKeys } from './query-keys';

const CACHE_FORMAT_VERSION = 1;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'bendline.queries',
  throttleTime: 500,
});

/** Restores the offline queries of `userId` and keeps them stored. The returned function stops and erases them. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  userId: string,
): Promise<() => Promise<void>> {
  const offlineKeys = [
    queryKeys.account,
    queryKeys.bikes(userId),
    queryKeys.feed('community'),
    queryKeys.feed('friends'),
  ];
  for (const queryKey of offlineKeys) queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });

  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: `${CACHE_FORMAT_VERSION}:${userId}`,
    dehydrateOptions: {
      // The cache is one AsyncStorage row, and Android cannot read a row larger than 2 MB.
      serializeData: truncatePages,
      // A restored mutation has no mutationFn, and would block later mutations in its scope.
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && offlineKeys.some((queryKey) => matchQuery({ queryKey }, query)),
    },
  });
  // An unreadable cache is discarded by the library, and must not block start-up.
  await Promise.allSettled([restoration]);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return async () => {
    // Clearing before unsubscribing makes any throttled write an empty one.
    queryClient.clear();
    unsubscribe();
    await persister.removeClient();
  };
}
