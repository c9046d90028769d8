import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { startServer } from '@bendline/server/start-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { spawnServer, startServerProcess } from '../support/server-process';
import { startSharedBackend } from '../support/shared-backend';
import { startTcpProxy } from '../support/tcp-proxy';
import { createTestApi } from '../support/test-api';
import { createRider } from '../support/test-rider';
import { addRidePhoto, createRide, createRideInput } from '../support/test-rides';

const backend = await startSharedBackend();
const { variables } = backend;
const { settings, database } = backend.parts;

describe('start', () => {
  test('a missing setting exits with one line that names it', async () => {
    const server = spawnServer({ ...variables, SMTP_URL: undefined });
    expect(await server.exit).toEqual({
      exitCode: 1,
      output: 'Bendline could not start: SMTP_URL is not set\n',
    });
  });

  test('an unreachable database names DATABASE_URL', async () => {
    const proxy = await startTcpProxy(settings.DATABASE_URL);
    proxy.startOutage();
    await expect(startServer({ ...settings, DATABASE_URL: proxy.url })).rejects.toThrow(
      /^DATABASE_URL is not usable: .+$/,
    );
  });

  test.each([
    ['inside a file', join(import.meta.filename, 'media')],
    ['on a virtual file system', '/proc/bendline/media'],
  ])('a directory %s names MEDIA_DIR', async (_description, directory) => {
    await expect(startServer({ ...settings, MEDIA_DIR: directory })).rejects.toThrow(
      /^MEDIA_DIR is not usable: .+$/,
    );
  });

  test('a port in use names PORT', async () => {
    const usedPort = Number(new URL(backend.url).port);
    await expect(startServer({ ...settings, PORT: usedPort })).rejects.toThrow(
      /^HOST or PORT is not usable: .+$/,
    );
  });
});

test('SIGTERM finishes a request in progress, then exits with 0', async () => {
  const server = await startServerProcess(variables);
  onTestFinished(async () => void (await server.stopServer()));
  const { token } = await createRider(backend);
  const request = createRequest(`${server.url}/rides`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, Expect: '100-continue' },
  });
  await once(request, 'continue');

  const exit = server.stopServer('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 5000);
  const [response] = await once(request.end(JSON.stringify(createRideInput())), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect((await exit).exitCode).toBe(0);
});

test('logs hold no e-mail address, token, code or position', async () => {
  const server = await startServerProcess(variables);
  onTestFinished(async () => void (await server.stopServer()));
  const email = 'private@bendline.test';
  await createTestApi(server.url).requestSignInCode({ body: { email } });
  const code = backend.inbox.findLatestCode(email);
  const { token } = await createTestApi(server.url).verifySignInCode({ body: { email, code } });
  const api = createTestApi(server.url, token);
  await api.searchRiders({ query: { q: email } });
  const ride = await createRide({ api });
  // PostgreSQL quotes the whole row, position included, when a check fails.
  await database.query('ALTER TABLE ride_photos ADD CHECK (lat <> 46.54321)');
  await expect(addRidePhoto({ api }, ride.id, { lat: 46.54321, lng: 11.3 })).rejects.toThrow('returned 500');
  const { output } = await server.stopServer('SIGTERM');

  expect(output).toContain('request failed');
  for (const secret of [email, token, new RegExp(`\\b${code}\\b`), '46.54321', ride.polyline.slice(0, 8)]) {
    expect(output).not.toMatch(secret);
  }
});
