import { expect, test, vi } from 'vitest';
import { ApiError, ConnectionError } from '../../api/api-error';
import { createSessionCleanup } from './session-cleanup';

const SESSION = { userId: 'ada', token: 'token', statusToken: 'ada.status', isNew: false };

const createUnauthorizedError = () => new ApiError(401, { code: 'unauthorized', message: 'Sign in.' });

/** A phone and a server that knows one account. `network` is 'online', 'offline' or 'losesReplies'. */
function setUpCleanup(network) {
  const state = { network, isTokenValid: true, isDeleted: false, session: null, requestCount: 0 };
  const storedSecrets = new Map();
  const deleteLocalData = vi.fn();

  async function sendRequest(isAuthorized, changes = {}) {
    state.requestCount += 1;
    if (state.network === 'offline') throw new ConnectionError('unreachable');
    if (!isAuthorized) throw createUnauthorizedError();
    Object.assign(state, changes);
    if (state.network === 'losesReplies') throw new ConnectionError('timeout');
    return { isDeleted: state.isDeleted };
  }

  const launchApp = () =>
    createSessionCleanup({
      secrets: {
        getSecret: async (key) => storedSecrets.get(key) ?? null,
        setSecret: async (key, value) => storedSecrets.set(key, value),
      },
      crashReporter: { reportError: vi.fn() },
      createApi: (token) => ({
        getAccountStatus: () => sendRequest(token === SESSION.statusToken),
        deleteAccount: () => sendRequest(state.isTokenValid, { isTokenValid: false, isDeleted: true }),
        deleteSession: () => sendRequest(state.isTokenValid, { isTokenValid: false }),
      }),
      getSession: () => state.session,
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

test('an ended session keeps its local data while the account exists', async () => {
  const { state, cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('online');
  state.isTokenValid = false;
  await cleanup.watchForDeletion(SESSION);
  await relaunchOnline();
  expect(deleteLocalData).not.toHaveBeenCalled();
});

test('an account that is deleted long after its session ended loses its local data once', async () => {
  const { state, cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('online');
  await cleanup.watchForDeletion(SESSION);
  await relaunchOnline();
  state.isDeleted = true;
  await relaunchOnline();
  await relaunchOnline();
  expect(deleteLocalData.mock.calls).toEqual([['ada']]);
});

test('an account that signed out twice is checked once, with its latest status token', async () => {
  const { state, cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('online');
  await cleanup.watchForDeletion({ ...SESSION, statusToken: 'earlier' });
  await cleanup.watchForDeletion(SESSION);
  state.isDeleted = true;
  await relaunchOnline();
  expect([state.requestCount, deleteLocalData.mock.calls]).toEqual([1, [['ada']]]);
});

test('an account that has signed in again is not checked', async () => {
  const { state, cleanup, relaunchOnline } = setUpCleanup('online');
  await cleanup.watchForDeletion(SESSION);
  state.session = SESSION;
  await relaunchOnline();
  expect(state.requestCount).toBe(0);
});

test('a rejected status token deletes nothing and holds up no other account', async () => {
  const { state, cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('online');
  await cleanup.watchForDeletion({ ...SESSION, userId: 'ben', statusToken: 'from another database' });
  await cleanup.watchForDeletion(SESSION);
  state.isDeleted = true;
  await relaunchOnline();
  expect(deleteLocalData.mock.calls).toEqual([['ada']]);
});

test('local data that could not be deleted is deleted at the next launch', async () => {
  const { state, cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('online');
  deleteLocalData.mockRejectedValueOnce(new Error('database is locked'));
  state.isDeleted = true;
  await cleanup.watchForDeletion(SESSION);
  await cleanup.runPendingCleanups();
  await relaunchOnline();
  expect(deleteLocalData).toHaveBeenCalledTimes(2);
});

test('a deletion whose reply was lost deletes the local data on the next attempt', async () => {
  const { state, cleanup, deleteLocalData } = setUpCleanup('losesReplies');
  await expect(cleanup.deleteAccount(SESSION)).rejects.toThrow(ConnectionError);
  state.network = 'online';
  await cleanup.deleteAccount(SESSION);
  expect(deleteLocalData.mock.calls).toEqual([['ada']]);
});

test('a deletion that never arrived keeps the local data when the session ends for another reason', async () => {
  const { state, cleanup, deleteLocalData, relaunchOnline } = setUpCleanup('offline');
  await expect(cleanup.deleteAccount(SESSION)).rejects.toThrow(ConnectionError);
  state.isTokenValid = false;
  await cleanup.watchForDeletion(SESSION);
  await relaunchOnline();
  expect(deleteLocalData).not.toHaveBeenCalled();
});

test('a deletion with a session that had already ended keeps the local data', async () => {
  const { state, cleanup, deleteLocalData } = setUpCleanup('online');
  state.isTokenValid = false;
  await expect(cleanup.deleteAccount(SESSION)).rejects.toThrow('Sign in.');
  expect(deleteLocalData).not.toHaveBeenCalled();
});
