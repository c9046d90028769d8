import { expect, test, vi } from 'vitest';
import { ApiError, ConnectionError } from '../../api/api-error';
import { createSessionCleanup } from './session-cleanup';

const SESSION = { userId: 'ada', token: 'token', isNew: false };

/** A phone and a server that knows one token. `network` is 'online', 'offline' or 'losesReplies'. */
function setUpCleanup(network) {
  const state = { network, isTokenValid: true };
  const storedSecrets = new Map();
  const deleteLocalData = vi.fn();

  async function sendRequest(endsSession) {
    if (state.network === 'offline') throw new ConnectionError('unreachable');
    if (!state.isTokenValid) throw new ApiError(401, { code: 'unauthorized', message: 'Sign in.' });
    if (endsSession) state.isTokenValid = false;
    if (state.network === 'losesReplies') throw new ConnectionError('timeout');
  }

  const launchApp = () =>
    createSessionCleanup({
      secrets: {
        getSecret: async (key) => storedSecrets.get(key) ?? null,
        setSecret: async (key, value) => storedSecrets.set(key, value),
      },
      crashReporter: { reportError: vi.fn() },
      createApi: () => ({
        getAccount: () => sendRequest(false),
        deleteAccount: () => sendRequest(true),
        deleteSession: () => sendRequest(true),
      }),
      deleteLocalData,
    });

  function relaunchOnline() {
    state.network = 'online';
    return launchApp().runPendingCleanups();
  }

  return { state, deleteLocalData, cleanup: launchApp(), relaunchOnline };
}

test('a token that was signed out offline is revoked at the next launch', async () => {
  const { state, cleanup, relaunchOnline } = setUpCleanup('offline');
  await cleanup.revokeToken(SESSION);
  await cleanup.runPendingCleanups();
  await relaunchOnline();
  expect(state.isTokenValid).toBe(false);
});

test('a deletion whose reply was lost deletes the local data at the next launch', async () => {
  const { cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('losesReplies');
  await expect(cleanup.deleteAccount(SESSION)).rejects.toThrow(ConnectionError);
  await relaunchOnline();
  expect(deleteLocalData.mock.calls).toEqual([['ada']]);
});

test('local data that could not be deleted is deleted at the next launch', async () => {
  const { cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('online');
  deleteLocalData.mockRejectedValueOnce(new Error('database is locked'));
  await expect(cleanup.deleteAccount(SESSION)).rejects.toThrow('database is locked');
  await relaunchOnline();
  expect(deleteLocalData).toHaveBeenCalledTimes(2);
});

test('a deletion that never arrived keeps the local data when the session ends later', async () => {
  const { state, cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('offline');
  await expect(cleanup.deleteAccount(SESSION)).rejects.toThrow(ConnectionError);
  await relaunchOnline();
  state.isTokenValid = false;
  await relaunchOnline();
  expect(deleteLocalData).not.toHaveBeenCalled();
});

test('a deletion that never arrived keeps the local data after a sign-out', async () => {
  const { cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('offline');
  await expect(cleanup.deleteAccount(SESSION)).rejects.toThrow(ConnectionError);
  await cleanup.revokeToken(SESSION);
  await cleanup.runPendingCleanups();
  await relaunchOnline();
  expect(deleteLocalData).not.toHaveBeenCalled();
});

test('a deletion with a session that had already ended keeps the local data', async () => {
  const { state, cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('online');
  state.isTokenValid = false;
  await expect(cleanup.deleteAccount(SESSION)).rejects.toThrow('Sign in.');
  await relaunchOnline();
  expect(deleteLocalData).not.toHaveBeenCalled();
});
