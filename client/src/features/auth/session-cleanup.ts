import { Mutex } from 'async-mutex';
import type { ApiClient } from '../../api/api-client';
import { ApiError, ConnectionError, hasStatus } from '../../api/api-error';
import type { Services } from '../../services/services';
import { createPendingCleanups, type PendingCleanup } from './pending-cleanups';
import type { Session } from './session-store';

interface SessionCleanupOptions extends Pick<Services, 'secrets' | 'crashReporter'> {
  createApi: (token: string) => Pick<ApiClient, 'getAccount' | 'deleteAccount' | 'deleteSession'>;
  /** Must be idempotent: it runs again after a failure or a crash. */
  deleteLocalData: (userId: string) => Promise<void>;
}

/** Revokes tokens and deletes accounts so that no lost reply, missing network or crash leaves either half done. */
export function createSessionCleanup({
  secrets,
  crashReporter,
  createApi,
  deleteLocalData,
}: SessionCleanupOptions) {
  const { listCleanups, addCleanup, removeCleanup } = createPendingCleanups(secrets);
  const mutex = new Mutex();

  async function runCleanup(cleanup: PendingCleanup) {
    const api = createApi(cleanup.token);
    try {
      await (cleanup.kind === 'revokeToken' ? api.deleteSession() : api.getAccount());
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      // The server deletes an account's tokens with it.
      if (cleanup.kind === 'confirmDeletion') await deleteLocalData(cleanup.userId);
    }
    await removeCleanup(cleanup);
  }

  /** Never rejects. Stops at a failure, because a later revocation would falsely confirm a deletion. */
  function runPendingCleanups(): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        for (const cleanup of await listCleanups()) await runCleanup(cleanup);
      } catch (error) {
        const isRequestFailure = error instanceof ConnectionError || error instanceof ApiError;
        if (!isRequestFailure) crashReporter.reportError(error, 'clean-up-session');
      }
    });
  }

  return {
    runPendingCleanups,

    /** Does not wait for the server, so it works offline. */
    async revokeToken({ userId, token }: Session) {
      await addCleanup({ kind: 'revokeToken', userId, token });
      void runPendingCleanups();
    },

    /** Deletes the account on the server, then its data on this phone. */
    deleteAccount: ({ userId, token }: Session) =>
      mutex.runExclusive(async () => {
        const cleanup = { kind: 'confirmDeletion', userId, token } as const;
        const isFirstAttempt = await addCleanup(cleanup);
        try {
          await createApi(token).deleteAccount();
        } catch (error) {
          if (!hasStatus(error, 401)) throw error;
          // On a first attempt, the session had ended for another reason and the account still exists.
          if (isFirstAttempt) {
            await removeCleanup(cleanup);
            throw error;
          }
        }
        await deleteLocalData(userId);
        await removeCleanup(cleanup);
      }),
  };
}
