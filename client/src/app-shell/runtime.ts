import { Image } from 'expo-image';
import { openDatabaseAsync } from 'expo-sqlite';
import { createApiClient } from '../api/api-client';
import { createQueryClient } from '../api/query-client';
import { startQueryPersistence } from '../api/query-persistence';
import { createLocalDatabase } from '../db/local-database';
import { MIGRATIONS } from '../db/migrations';
import { createSessionStore } from '../features/auth/session-store';
import { useSettings } from '../features/settings/settings-store';
import { invalidateRideQueries, invalidateServerQueries } from '../features/sync/query-invalidation';
import { createRideSync } from '../features/sync/ride-sync';
import type { Services } from '../services/services';

export type Runtime = ReturnType<typeof createRuntime>;

/** Builds the objects that live outside React. It also runs on a headless start, where no screen mounts. */
export function createRuntime(services: Services) {
  const queryClient = createQueryClient(services);
  // By default expo-sqlite shares the connection, also with its inspector, outside the database's lock.
  const openConnection = () => openDatabaseAsync('bendline.db', { useNewConnection: true });
  const database = createLocalDatabase(openConnection, MIGRATIONS);

  let eraseQueryCache: (() => Promise<void>) | undefined;
  const sessionStore = createSessionStore(services.secrets, async (userId) => {
    if (eraseQueryCache)
      await Promise.all([eraseQueryCache(), Image.clearMemoryCache(), Image.clearDiskCache()]);
    eraseQueryCache = userId ? await startQueryPersistence(queryClient, userId) : undefined;
  });

  function handleUnauthorized(rejectedToken: string) {
    if (sessionStore.getSession()?.token === rejectedToken) void sessionStore.clearSession();
  }

  const apiOptions = { apiUrl: services.apiUrl, onUnauthorized: handleUnauthorized };
  const api = createApiClient({ ...apiOptions, getToken: () => sessionStore.getSession()?.token });

  const { rideStore, uploadQueue, rideDownloader } = createRideSync({
    ...services,
    database,
    getSession: sessionStore.getSession,
    watchSession: sessionStore.state.subscribe,
    createApi: (token) => createApiClient({ ...apiOptions, getToken: () => token }),
    onJobCompleted(job, result) {
      // The query cache belongs to the signed-in account, which can change while a job is in flight.
      if (job.accountId === sessionStore.getSession()?.userId)
        invalidateServerQueries(queryClient, job, result);
    },
  });
  rideStore.watchChanges((rideIds) => invalidateRideQueries(queryClient, rideIds));

  return {
    services,
    queryClient,
    database,
    sessionStore,
    api,
    rideStore,
    uploadQueue,
    rideDownloader,
    /** Loads what the first paint needs, without using the network. */
    async loadStoredState() {
      await Promise.all([useSettings.persist.rehydrate(), sessionStore.restoreSession()]);
    },
  };
}
