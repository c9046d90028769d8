import { Image } from 'expo-image';
import { openDatabaseAsync } from 'expo-sqlite';
import { createApiClient } from '../api/api-client';
import { createQueryClient } from '../api/query-client';
import { startQueryPersistence } from '../api/query-persistence';
import { createLocalDatabase } from '../db/local-database';
import { MIGRATIONS } from '../db/migrations';
import { createSessionStore } from '../features/auth/session-store';
import { useSettings } from '../features/settings/settings-store';
import type { Services } from '../services/services';

export type Runtime = ReturnType<typeof createRuntime>;

/** Builds the objects that live outside React. It also runs on a headless start, where no screen mounts. */
export function createRuntime(services: Services) {
  const queryClient = createQueryClient(services);
  const database = createLocalDatabase(() => openDatabaseAsync('bendline.db'), MIGRATIONS);

  let eraseQueryCache: (() => Promise<void>) | undefined;
  const sessionStore = createSessionStore(services.secrets, async (userId) => {
    if (eraseQueryCache)
      await Promise.all([eraseQueryCache(), Image.clearMemoryCache(), Image.clearDiskCache()]);
    eraseQueryCache = userId ? await startQueryPersistence(queryClient, userId) : undefined;
  });

  function handleUnauthorized(rejectedToken: string) {
    if (sessionStore.getSession()?.token === rejectedToken) void sessionStore.clearSession();
  }

  const api = createApiClient({
    apiUrl: services.apiUrl,
    getToken: () => sessionStore.getSession()?.token,
    onUnauthorized: handleUnauthorized,
  });

  return {
    services,
    queryClient,
    database,
    sessionStore,
    api,
    /** Loads what the first paint needs, without using the network. */
    async loadStoredState() {
      await Promise.all([useSettings.persist.rehydrate(), sessionStore.restoreSession()]);
    },
  };
}
