import { Mutex } from 'async-mutex';
import type { ApiClient } from '../../api/api-client';
import { ApiError, ConnectionError, hasStatus } from '../../api/api-error';
import type { Services } from '../../services/services';
import { createPendingCleanups, type PendingCleanup } from './pending-cleanups';
import type { Session } from './session-store';

interface SessionCleanupOptions extends Pick<Services, 'secrets' | 'crashReporter'> {
  createApi: (token: string) => Pick<ApiClient, 'getAccountStatus' | 'deleteAccount' | 'deleteSession'>;
  getSession: () => Session | null;
  /** Must be idempotent: it runs again after a failure or a crash. */
  deleteLocalData: (userId: string) => Promise<void>;
}

function createDeletionCheck({ userId, statusToken }: Session): PendingCleanup {
  return { kind: 'checkDeletion', userId, token: statusToken };
}

/** Revokes tokens and deletes accounts so that no lost reply, missing network or crash leaves either half done. */
export function createSessionCleanup(options: SessionCleanupOptions) {
  const { secrets, crashReporter, createApi, getSession, deleteLocalData } = options;
  const { listCleanups, addCleanup, removeCleanup } = createPendingCleanups(secrets);
  const mutex = new Mutex();

  async function isAccountDeleted(statusToken: string): Promise<boolean> {
    return (await createApi(statusToken).getAccountStatus()).isDeleted;
  }

  async function deleteSession(token: string) {
    try {
      await createApi(token).deleteSession();
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
  }

  async function runCleanup(cleanup: PendingCleanup) {
    if (cleanup.kind === 'revokeToken') {
      await deleteSession(cleanup.token);
    } else {
      // A signed-in account learns of its deletion from a 401, which ends its session.
      if (getSession()?.userId === cleanup.userId || !(await isAccountDeleted(cleanup.token))) return;
      await deleteLocalData(cleanup.userId);
    }
    await removeCleanup(cleanup);
  }

  function reportCleanupError(error: unknown) {
    const isRequestFailure = error instanceof ConnectionError || error instanceof ApiError;
    if (!isRequestFailure) crashReporter.reportError(error, 'clean-up-session');
  }

  /** Never rejects. A cleanup that fails stays listed. */
  function runPendingCleanups(): Promise<void> {
    return mutex
      .runExclusive(async () => {
        for (const cleanup of await listCleanups()) await runCleanup(cleanup).catch(reportCleanupError);
      })
      .catch(reportCleanupError);
  }

  return {
    runPendingCleanups,

    /** Call before a session ends. Its local data then stays until the server says that the account is deleted. */
    watchForDeletion: (session: Session) => addCleanup(createDeletionCheck(session)),

    /** Does not wait for the server, so it works offline. */
    async revokeToken({ userId, token }: Session) {
      await addCleanup({ kind: 'revokeToken', userId, token });
      void runPendingCleanups();
    },

    /** Deletes the account on the server, then its data on this phone. */
    deleteAccount: (session: Session) =>
      mutex.runExclusive(async () => {
        try {
          await createApi(session.token).deleteAccount();
        } catch (error) {
          // A 401 also follows a deletion whose reply was lost.
          if (!hasStatus(error, 401) || !(await isAccountDeleted(session.statusToken))) throw error;
        }
        await deleteLocalData(session.userId);
        await removeCleanup(createDeletionCheck(session));
      }),
  };
}
