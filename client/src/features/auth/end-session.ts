import type { ApiClient } from '../../api/api-client';
import type { SessionStore } from './session-store';

export function endSession(_api: ApiClient, sessionStore: SessionStore): Promise<void> {
  return sessionStore.signOut();
}
