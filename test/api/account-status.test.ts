import { expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createTestApi } from '../support/test-api';
import { createNewAccount, createRider } from '../support/test-rider';

const backend = await startSharedBackend();
const otherBackend = await startSharedBackend();

const fetchStatus = ({ statusToken }) => createTestApi(backend.url, statusToken).getAccountStatus();

test('a signed-out account is not deleted', async () => {
  const rider = await createRider(backend);
  await rider.api.deleteSession();
  expect(await fetchStatus(rider)).toEqual({ isDeleted: false });
});

test('a suspended account is not deleted', async () => {
  const rider = await createRider(backend);
  await backend.parts.database.query('UPDATE users SET suspended_at = now() WHERE id = $1', [rider.id]);
  expect(await fetchStatus(rider)).toEqual({ isDeleted: false });
});

test('a deleted account stays deleted when its e-mail address signs up again', async () => {
  const rider = await createRider(backend);
  await rider.api.deleteAccount();
  await createNewAccount(backend, rider.email);
  expect(await fetchStatus(rider)).toEqual({ isDeleted: true });
});

test('a database without the account, such as an older backup, does not report a deletion', async () => {
  await expect(fetchStatus(await createRider(otherBackend))).rejects.toThrow('returned 401');
});

test('a status token is no session', async () => {
  const { statusToken } = await createRider(backend);
  await expect(createTestApi(backend.url, statusToken).getAccount()).rejects.toThrow('returned 401');
});
