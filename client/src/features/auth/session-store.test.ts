import { expect, test, vi } from 'vitest';
import { createSessionStore } from './session-store';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: { getItem: async () => 'true' } }));

test('a stored session that lacks a field starts the app signed out', async () => {
  const secrets = { getSecret: async () => JSON.stringify({ token: 'token', userId: 'ada', isNew: false }) };
  const sessionStore = createSessionStore(secrets, { switchAccount: vi.fn() });
  await sessionStore.restoreSession();
  expect(sessionStore.getSession()).toBeNull();
});
