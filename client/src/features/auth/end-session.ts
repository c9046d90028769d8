import type { ApiClient } from '../../api/api-client';
import type { SessionStore } from './session-store';

/** Revokes the token and signs out. It does not await the server, so it works offline. */
export function endSession(api: ApiClient, sessionStore: SessionStore): Promise<void> {
  // If revocation fails, the only copy of the token is still deleted below.
  api.deleteSession().catch(() => undefined);
  return sessionStore.clearSession();
}
