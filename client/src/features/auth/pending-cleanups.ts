import { Mutex } from 'async-mutex';
import type { SecretStore } from '../../services/secrets';

const SECRET_KEY = 'bendline.pendingCleanups';

/** The part of a sign-out or account deletion that needs a reply from the server. */
export interface PendingCleanup {
  kind: 'revokeToken' | 'checkDeletion';
  userId: string;
  /** The session's token to revoke, or the account's status token. */
  token: string;
}

const isSameCleanup = (a: PendingCleanup, b: PendingCleanup) => a.kind === b.kind && a.token === b.token;

/** An ordered list in the secret store, because its entries hold tokens. */
export function createPendingCleanups(secrets: SecretStore) {
  const mutex = new Mutex();

  async function listCleanups(): Promise<PendingCleanup[]> {
    return JSON.parse((await secrets.getSecret(SECRET_KEY)) ?? '[]') as PendingCleanup[];
  }

  return {
    listCleanups,

    addCleanup: (cleanup: PendingCleanup) =>
      mutex.runExclusive(async () => {
        const cleanups = await listCleanups();
        if (cleanups.some((other) => isSameCleanup(other, cleanup))) return;
        await secrets.setSecret(SECRET_KEY, JSON.stringify([...cleanups, cleanup]));
      }),

    removeCleanup: (cleanup: PendingCleanup) =>
      mutex.runExclusive(async () => {
        const others = (await listCleanups()).filter((other) => !isSameCleanup(other, cleanup));
        await secrets.setSecret(SECRET_KEY, JSON.stringify(others));
      }),
  };
}
