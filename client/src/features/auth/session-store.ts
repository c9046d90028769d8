import { signInResultSchema, type SignInResult } from '@bendline/core/schemas/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import type { SecretStore } from '../../services/secrets';

export const SESSION_SECRET_KEY = 'bendline.session';
export const INSTALL_MARKER_KEY = 'bendline.installed';

export type Session = SignInResult;

interface SessionHooks {
  /** Runs before subscribers see a different user, so they never see the previous one's data. */
  switchAccount: (userId: string | null) => Promise<void>;
  /** Runs when the rider signs out, but not for a 401. */
  prepareSignOut: (session: Session) => Promise<void>;
  /** Runs before a session is forgotten, for any reason. */
  prepareSessionEnd: (session: Session) => Promise<void>;
}

export function createSessionStore(secrets: SecretStore, hooks: SessionHooks) {
  const { switchAccount, prepareSignOut, prepareSessionEnd } = hooks;
  const state = createStore<{ session: Session | null }>(() => ({ session: null }));
  const mutex = new Mutex();

  async function publishSession(session: Session | null) {
    if (session?.userId !== state.getState().session?.userId) {
      state.setState({ session: null });
      await switchAccount(session?.userId ?? null);
    }
    state.setState({ session });
  }

  /** Forgets the session. Recordings and queued uploads stay, keyed by account. */
  function clearSession() {
    return mutex.runExclusive(async () => {
      const { session } = state.getState();
      if (session) await prepareSessionEnd(session);
      await secrets.deleteSecret(SESSION_SECRET_KEY);
      await publishSession(null);
    });
  }

  return {
    state,
    getSession: () => state.getState().session,

    /** Rejects, without signing out, if the secret store cannot be read. */
    restoreSession: () =>
      mutex.runExclusive(async () => {
        if (state.getState().session) return;
        // The iOS keychain survives an uninstall; AsyncStorage does not.
        if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
          await secrets.deleteSecret(SESSION_SECRET_KEY);
          await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
        }
        const stored = await secrets.getSecret(SESSION_SECRET_KEY);
        // An invalid session would otherwise fail every launch; signing in again loses nothing.
        const session = stored && signInResultSchema.safeParse(JSON.parse(stored)).data;
        if (session) await publishSession(session);
      }),

    saveSession: (session: Session) =>
      mutex.runExclusive(async () => {
        await secrets.setSecret(SESSION_SECRET_KEY, JSON.stringify(session));
        await publishSession(session);
      }),

    clearSession,

    async signOut() {
      const { session } = state.getState();
      if (session) await prepareSignOut(session);
      await clearSession();
    },
  };
}
