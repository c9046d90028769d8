import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { openDatabaseAsync } from 'expo-sqlite';
import { createApiClient } from '../api/api-client';
import { createQueryClient } from '../api/query-client';
import { startQueryPersistence } from '../api/query-persistence';
import { createLocalDatabase, eraseDeletedRows } from '../db/local-database';
import { MIGRATIONS } from '../db/migrations';
import { createSessionCleanup } from '../features/auth/session-cleanup';
import { createSessionStore, type Session } from '../features/auth/session-store';
import { createRecorder } from '../features/record/engine/recorder';
import { createRouteFollower } from '../features/routes/route-follower';
import { deleteAccountSettings, useSettings } from '../features/settings/settings-store';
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
  const sessionStore = createSessionStore(services.secrets, {
    switchAccount,
    prepareSignOut,
    prepareSessionEnd,
  });
  const { getSession } = sessionStore;
  let eraseQueryCache: (() => Promise<void>) | undefined;

  const apiOptions = { apiUrl: services.apiUrl, onUnauthorized: handleUnauthorized };
  const api = createApiClient({ ...apiOptions, getToken: () => getSession()?.token });
  const createApi = (token: string) => createApiClient({ ...apiOptions, getToken: () => token });
  const sessionCleanup = createSessionCleanup({ ...services, createApi, getSession, deleteLocalData });

  const { rideStore, uploadQueue, rideDownloader, photoFiles } = createRideSync({
    ...services,
    database,
    getSession,
    watchSession: sessionStore.state.subscribe,
    createApi,
    onJobCompleted(job, result) {
      // The query cache belongs to the signed-in account, which can change while a job is in flight.
      if (job.accountId === getSession()?.userId) invalidateServerQueries(queryClient, job, result);
    },
  });
  rideStore.watchChanges((rideIds) => invalidateRideQueries(queryClient, rideIds));

  const dependencies = { ...services, database, photoFiles, sessionState: sessionStore.state };
  const recorder = createRecorder({ ...dependencies, createId: randomUUID });
  const routeFollower = createRouteFollower(dependencies, recorder);

  /** Loads what the first paint needs, without using the network. */
  async function loadStoredState(): Promise<void> {
    await Promise.all([useSettings.persist.rehydrate(), sessionStore.restoreSession()]);
  }

  async function switchAccount(userId: string | null): Promise<void> {
    if (eraseQueryCache)
      await Promise.all([eraseQueryCache(), Image.clearMemoryCache(), Image.clearDiskCache()]);
    eraseQueryCache = userId ? await startQueryPersistence(queryClient, userId) : undefined;
  }

  async function prepareSignOut(session: Session): Promise<void> {
    await sessionCleanup.revokeToken(session);
    services.files.deleteTemporaryFiles?.();
  }

  function prepareSessionEnd(session: Session): Promise<void> {
    return sessionCleanup.watchForDeletion(session);
  }

  function handleUnauthorized(rejectedToken: string): void {
    if (getSession()?.token === rejectedToken) void sessionStore.clearSession();
  }

  async function deleteLocalData(userId: string): Promise<void> {
    await loadStoredState();
    // The session goes first, so that no screen or upload writes the account's data again.
    if (getSession()?.userId === userId) await sessionStore.clearSession();
    deleteAccountSettings(userId);
    await recorder.deleteAccountData(userId);
    await routeFollower.stopFollowing(userId);
    await rideStore.deleteAccountData(userId);
    await eraseDeletedRows(database);
    // Another rider may be using a picked file; their sign-out deletes the files instead.
    if (!getSession()) services.files.deleteTemporaryFiles?.();
  }

  const runPendingCleanups = () => void sessionCleanup.runPendingCleanups();
  services.network.watchConnectivity(runPendingCleanups);
  services.system.watchForeground(runPendingCleanups);
  sessionStore.state.subscribe(runPendingCleanups);
  // The route follower and the upload queue need the session on a headless start too.
  loadStoredState().catch((error: unknown) => services.crashReporter.reportError(error, 'load-stored-state'));

  return {
    services,
    queryClient,
    sessionStore,
    sessionCleanup,
    api,
    rideStore,
    uploadQueue,
    rideDownloader,
    recorder,
    routeFollower,
    loadStoredState,
  };
}
