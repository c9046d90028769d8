import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { dumpTables } from '../support/stored-data';
import { createTestApi } from '../support/test-api';
import { createRideInput } from '../support/test-rides';

const backend = await startSharedBackend();
const api = createTestApi(backend.url);

async function requestCode(email = `${randomUUID()}@bendline.test`) {
  await api.requestSignInCode({ body: { email } });
  const code = backend.inbox.findLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(email: string, code: string) {
  return api.verifySignInCode({ body: { email, code } });
}

async function signIn(existingEmail?: string) {
  const { email, code } = await requestCode(existingEmail);
  const result = await verifyCode(email, code);
  return { ...result, email, api: createTestApi(backend.url, result.token) };
}

describe('codes', () => {
  test('accepts capitals and spaces in the address and the code', async () => {
    await api.requestSignInCode({ body: { email: ' Mara@Bendline.TEST ' } });
    const code = backend.inbox.findLatestCode('mara@bendline.test');
    expect((await verifyCode('MARA@bendline.test', `${code.slice(0, 3)} ${code.slice(3)}`)).isNew).toBe(true);
  });

  test.each(['a@bendline.test,b@bendline.test', 'a@bendline.test\r\nBcc: b@bendline.test', 'mara'])(
    'rejects the address %j',
    async (email) => {
      await expect(requestCode(email)).rejects.toThrow('returned 400');
    },
  );

  test('works once, also for concurrent requests', async () => {
    const { email, code } = await requestCode();
    const results = await Promise.allSettled(Array.from({ length: 4 }, () => verifyCode(email, code)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('accepts the right code on the fifth attempt', async () => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.allSettled(Array.from({ length: 4 }, () => verifyCode(email, wrongCode)));
    expect(await verifyCode(email, code)).toHaveProperty('token');
  });

  test('compares only five of many concurrent attempts', async () => {
    const { email, wrongCode } = await requestCode();
    const errors = await Promise.all(
      Array.from({ length: 20 }, () => verifyCode(email, wrongCode).catch(String)),
    );
    expect(errors.filter((error) => error.includes('code_incorrect'))).toHaveLength(5);
  });

  test('rejects the right code after five wrong ones', async () => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(email, wrongCode)));
    await expect(verifyCode(email, code)).rejects.toThrow('code_expired');
  });

  test('expires after 10 minutes', async () => {
    const { email, code } = await requestCode();
    await backend.parts.database.query(
      "UPDATE sign_in_codes SET expires_at = expires_at - interval '601 seconds'",
    );
    await expect(verifyCode(email, code)).rejects.toThrow('code_expired');
  });

  test('stores neither the code nor the token', async () => {
    const { token } = await signIn();
    const { code } = await requestCode();
    const { sign_in_codes: codes, sessions } = await dumpTables(backend);
    for (const secret of [token, Buffer.from(token).toString('hex'), Buffer.from(code).toString('hex')]) {
      expect([...codes, ...sessions].join()).not.toContain(secret);
    }
  });
});

describe('rate limits', () => {
  test('allows five codes an hour for an e-mail address', async () => {
    const body = { email: 'limited@bendline.test' };
    const responses = await Promise.all(
      Array.from({ length: 7 }, () => api.sendRequest('requestSignInCode', { body })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });

  test('signing in resets the e-mail limit', async () => {
    const email = 'returning@bendline.test';
    await Promise.all(Array.from({ length: 4 }, () => requestCode(email)));
    await signIn(email);
    expect(await signIn(email)).toHaveProperty('token');
  });

  test('allows 200 codes an hour for a client address', async () => {
    const { codesPerAddress } = backend.parts.rateLimiters;
    onTestFinished(() => codesPerAddress.resetCount('127.0.0.1'));
    await codesPerAddress.resetCount('127.0.0.1');
    await Promise.all(Array.from({ length: 199 }, () => codesPerAddress.tryConsume('127.0.0.1')));
    await requestCode();
    await expect(requestCode()).rejects.toThrow('returned 429');
  });

  test('allows a signed-in burst of 200 writes', async () => {
    const rider = await signIn();
    const responses = await Promise.all(
      Array.from({ length: 200 }, () =>
        rider.api.sendRequest('createRide', { body: createRideInput({ distanceM: 300 }) }),
      ),
    );
    expect(responses.filter(({ ok }) => ok)).toHaveLength(200);
  });
});

describe('sessions', () => {
  test('isNew stays true until profile setup', async () => {
    const { email } = await signIn();
    const secondSession = await signIn(email);
    await secondSession.api.updateAccount({ body: { handle: 'mara', displayName: 'Mara' } });
    expect([secondSession.isNew, (await signIn(email)).isNew]).toEqual([true, false]);
  });

  test('sign-out revokes only its own token', async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.email);
    await phone.api.deleteSession();
    await expect(phone.api.getAccount()).rejects.toThrow('returned 401');
    expect((await tablet.api.getAccount()).email).toBe(phone.email);
  });
});
