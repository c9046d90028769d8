import { randomUUID } from 'node:crypto';
import { startServer } from '@bendline/server/start-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { startTcpProxy } from '../support/tcp-proxy';
import { createTestApi } from '../support/test-api';
import { createRider } from '../support/test-rider';
import { createRideInput } from '../support/test-rides';

const backend = await startSharedBackend({ LOG_LEVEL: 'silent', OPERATOR_EMAIL: 'operator@bendline.test' });

/** Starts a second server that reaches one of its services through a proxy. */
async function startProxiedServer(settingName: 'DATABASE_URL' | 'SMTP_URL') {
  const { settings } = backend.parts;
  const proxy = await startTcpProxy(settings[settingName]);
  const server = await startServer({ ...settings, [settingName]: proxy.url });
  onTestFinished(() => server.stopServer());
  const { token, email } = await createRider(backend);
  return { proxy, email, api: createTestApi(server.url, token) };
}

describe('database outage', () => {
  test('every kind of request returns 503', async () => {
    const { proxy, api, email } = await startProxiedServer('DATABASE_URL');
    proxy.startOutage();
    const responses = await Promise.all([
      api.sendRequest('getHealth'),
      api.sendRequest('getAccount'),
      api.sendRequest('getFeed'),
      api.sendRequest('createRide', { body: createRideInput() }),
      api.sendRequest('requestSignInCode', { body: { email } }),
      api.sendRequest('verifySignInCode', { body: { email, code: '123456' } }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503, 503, 503]);
  });

  test('interrupted saves succeed once when retried with the same token', async () => {
    const { proxy, api } = await startProxiedServer('DATABASE_URL');
    const bodies = Array.from({ length: 30 }, () => createRideInput({ distanceM: 500 }));
    const saves = bodies.map((body) => api.sendRequest('createRide', { body }));
    await Promise.race(saves);
    proxy.startOutage();
    const statuses = (await Promise.all(saves)).map(({ status }) => status);
    proxy.endOutage();
    for (const body of bodies) await api.createRide({ body });

    expect(new Set(statuses)).toEqual(new Set([200, 503]));
    expect((await api.getAccount()).rideCount).toBe(30);
  });

  test('a connection that goes silent gives a 503 and is replaced', async () => {
    const { proxy, api } = await startProxiedServer('DATABASE_URL');
    await api.getAccount();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());

    const queryDiscarded = proxy.silenceOpenConnections();
    const response = api.sendRequest('getAccount');
    await queryDiscarded;
    vi.advanceTimersByTime(30_000);

    expect((await response).status).toBe(503);
    expect((await api.sendRequest('getAccount')).status).toBe(200);
  });
});

describe('SMTP outage', () => {
  test('code requests return 503 and do not count towards the limit', async () => {
    const { proxy, api, email } = await startProxiedServer('SMTP_URL');
    proxy.startOutage();
    for (let attempt = 0; attempt < 6; attempt += 1) {
      await expect(api.requestSignInCode({ body: { email } })).rejects.toThrow('returned 503');
    }
    proxy.endOutage();
    await api.requestSignInCode({ body: { email } });
    expect(backend.inbox.findLatestCode(email)).toMatch(/^\d{6}$/);
  });

  test('a failed request leaves the delivered code valid', async () => {
    const { proxy, api, email } = await startProxiedServer('SMTP_URL');
    await api.requestSignInCode({ body: { email } });
    proxy.startOutage();
    await api.sendRequest('requestSignInCode', { body: { email } });
    const body = { email, code: backend.inbox.findLatestCode(email) };
    expect(await api.verifySignInCode({ body })).toHaveProperty('token');
  });

  test('a report is still accepted', async () => {
    const { proxy, api } = await startProxiedServer('SMTP_URL');
    proxy.startOutage();
    const body = {
      id: randomUUID(),
      targetType: 'user',
      targetId: (await createRider(backend)).id,
      reason: 'spam',
    } as const;
    expect(await api.createReport({ body })).toEqual({ id: body.id });
  });
});
