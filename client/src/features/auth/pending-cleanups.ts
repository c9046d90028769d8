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

/** Each token needs its own revocation, but one status token is enough for an account. */
function isSameCleanup(a: PendingCleanup, b: PendingCleanup): boolean {
  return a.kind === b.kind && (a.kind === 'revokeToken' ? a.token === b.token : a.userId === b.userId);
}

/** An ordered list in the secret store, because its entries hold tokens. */
export function createPendingCleanups(secrets: SecretStore) {
  const mutex = new Mutex();

  async function listCleanups(): Promise<PendingCleanup[]> {
    return JSON.parse((await secrets.getSecret(SECRET_KEY)) ?? '[]') as PendingCleanup[];
  }

  async function listOtherCleanups(cleanup: PendingCleanup) {
    return (await listCleanups()).filter((other) => !isSameCleanup(other, cleanup));
  }

  return {
    listCleanups,

    addCleanup: (cleanup: PendingCleanup) =>
      mutex.runExclusive(async () => {
        await secrets.setSecret(SECRET_KEY, JSON.stringify([...(await listOtherCleanups(cleanup)), cleanup]));
      }),

    removeCleanup: (cleanup: PendingCleanup) =>
      mutex.runExclusive(async () => {
        await secrets.setSecret(SECRET_KEY, JSON.stringify(await listOtherCleanups(cleanup)));
      }),
  };
}
