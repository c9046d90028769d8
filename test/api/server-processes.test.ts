import { randomUUID } from 'node:crypto';
import { LIMITS } from '@bendline/core/limits';
import { sweepExpiredData } from '@bendline/server/services/sweep.service';
import { startServer } from '@bendline/server/start-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { startSharedBackend } from '../support/shared-backend';
import { listMediaFiles } from '../support/stored-data';
import { createTestApi, type TestApi } from '../support/test-api';
import { createTestEnvironment } from '../support/test-backend';
import { createJpeg, uploadImage } from '../support/test-images';
import { createPost } from '../support/test-posts';
import { createRider } from '../support/test-rider';
import { createRide, createRideInput } from '../support/test-rides';

const FILES_PER_IMAGE = 3;
const REQUEST_COUNT = 40;
const backend = await startSharedBackend({ WRITES_PER_MINUTE: '200' });

async function startServerForTest(variables: Record<string, string>) {
  const server = await startServerProcess(variables);
  onTestFinished(async () => void (await server.stopServer()));
  return server;
}

describe('a server killed during requests', () => {
  /** Sends `ids` in two waves and kills the server within the second. Returns the acknowledged ids. */
  async function killServerDuring(
    token: string,
    ids: string[],
    sendRecord: (api: TestApi, id: string) => Promise<{ id: string }>,
  ) {
    const server = await startServerForTest(backend.variables);
    const api = createTestApi(server.url, token);
    const firstWave = ids.slice(0, ids.length / 2).map((id) => sendRecord(api, id));
    await Promise.any(firstWave);
    const secondWave = ids.slice(ids.length / 2).map((id) => sendRecord(api, id));
    const results = Promise.allSettled([...firstWave, ...secondWave]);
    await Promise.any(secondWave);
    await server.stopServer('SIGKILL');
    return (await results).flatMap((result) => (result.status === 'fulfilled' ? [result.value.id] : []));
  }

  test('keeps each acknowledged ride, and retries double none', async () => {
    const rider = await createRider(backend);
    const ids = Array.from({ length: REQUEST_COUNT }, () => randomUUID());
    const sendRide = (api: TestApi, id: string) => createRide({ api }, { id });
    const acknowledgedIds = await killServerDuring(rider.token, ids, sendRide);

    for (const id of acknowledgedIds)
      expect(await rider.api.getRide({ params: { id } })).toMatchObject({ id });
    await Promise.all(ids.map((id) => sendRide(rider.api, id)));
    expect((await rider.api.getAccount()).rideCount).toBe(REQUEST_COUNT);
  });

  test('keeps each acknowledged image, and the sweep leaves no stray file', async () => {
    const rider = await createRider(backend);
    const ids = Array.from({ length: REQUEST_COUNT }, () => randomUUID());
    const file = await createJpeg();
    const sendImage = (api: TestApi, id: string) => api.uploadImage({ body: { id }, file });
    const fileCountBefore = (await listMediaFiles(backend)).length;
    const acknowledgedIds = await killServerDuring(rider.token, ids, sendImage);

    await backend.parts.database.query('UPDATE file_removals SET due_at = now()');
    await sweepExpiredData(backend.parts);
    for (const id of acknowledgedIds)
      expect((await rider.api.sendRequest('getImage', { params: { id } })).status).toBe(200);
    await Promise.all(ids.map((id) => sendImage(rider.api, id)));
    expect(await listMediaFiles(backend)).toHaveLength(fileCountBefore + REQUEST_COUNT * FILES_PER_IMAGE);
  });
});

describe('with a 256 MB heap', () => {
  async function createRiderOnCappedServer() {
    const server = await startServerForTest({
      ...backend.variables,
      NODE_OPTIONS: '--max-old-space-size=256',
    });
    const rider = await createRider(backend);
    return { ...rider, api: createTestApi(server.url, rider.token) };
  }

  test('a ride whose few points span the globe is saved and posted', async () => {
    const rider = await createRiderOnCappedServer();
    const circumnavigation = [-170, -60, 60, 170].map((lng) => ({ lat: 1, lng }));
    const ride = await createRide(rider, { segments: [circumnavigation], movingSeconds: LIMITS.rideSeconds });
    expect((await createPost(rider, { rideId: ride.id })).distanceM).toBeGreaterThan(37_000_000);
  });

  test('millions of invalid segment starts are rejected', async () => {
    const rider = await createRiderOnCappedServer();
    await expect(createRide(rider, { segmentStarts: Array(3_000_000).fill(-1) })).rejects.toThrow(
      'returned 400',
    );
  });
});

describe('two servers', () => {
  async function connectToBothServers() {
    const secondServer = await startServer(backend.parts.settings);
    onTestFinished(() => secondServer.stopServer());
    const { api, token, email } = await createRider(backend);
    return { email, apis: [api, createTestApi(secondServer.url, token)] };
  }

  async function countAccepted(
    apis: TestApi[],
    requestCount: number,
    ...request: Parameters<TestApi['sendRequest']>
  ) {
    const responses = await Promise.all(
      Array.from({ length: requestCount }, (_, index) => apis[index % 2].sendRequest(...request)),
    );
    return responses.filter(({ ok }) => ok).length;
  }

  test('start together on an empty database', async () => {
    const environment = await createTestEnvironment();
    onTestFinished(() => environment.removeEnvironment());
    const servers = await Promise.all([
      startServerForTest(environment.variables),
      startServerForTest(environment.variables),
    ]);
    for (const { url } of servers) expect(await createTestApi(url).getHealth()).toEqual({ status: 'ok' });
  });

  test('share the limit on codes', async () => {
    const { apis, email } = await connectToBothServers();
    expect(await countAccepted(apis, 10, 'requestSignInCode', { body: { email } })).toBe(5);
  });

  test('share the limit on writes', async () => {
    const { apis } = await connectToBothServers();
    // Profile setup was the first of the 200 writes.
    expect(await countAccepted(apis, 210, 'reorderBikes', { body: { bikeIds: [] } })).toBe(199);
  });

  test('store a ride that is sent to both once', async () => {
    const { apis } = await connectToBothServers();
    expect(await countAccepted(apis, 6, 'createRide', { body: createRideInput() })).toBe(6);
    expect((await apis[0].getAccount()).rideCount).toBe(1);
  });

  test("serve each other's uploads", async () => {
    const { apis } = await connectToBothServers();
    const image = await uploadImage({ api: apis[0] });
    expect((await apis[1].sendRequest('getImage', { params: image })).status).toBe(200);
  });
});
