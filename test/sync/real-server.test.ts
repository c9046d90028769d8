import { setTimeout } from 'node:timers/promises';
import { createSession as createServerSession } from '@bendline/server/services/auth.service';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../client/src/api/api-client';
import { decodeRideTrack } from '../../client/src/features/rides/ride-track';
import { startSharedBackend } from '../support/shared-backend';
import { startFaultProxy } from '../support/sync/fault-proxy';
import { runArbitrary } from '../support/sync/random-steps';
import { createFinishedRide, createPostInput } from '../support/sync/ride-data';
import { normalizeRecords, runSteps } from '../support/sync/run-steps';
import { SyncPhone } from '../support/sync/sync-phone';
import { createJpeg } from '../support/test-images';
import { createRider } from '../support/test-rider';
import { addRidePhoto } from '../support/test-rides';

const MAX_WAIT_MS = 100;

const backend = await startSharedBackend();
const jpeg = await createJpeg();

function createPhone(apiUrl) {
  const createApi = (token, onUnauthorized) =>
    createApiClient({ apiUrl, getToken: () => token, onUnauthorized });
  const phone = new SyncPhone(createApi, jpeg);
  onTestFinished(() => phone.closePhone());
  return phone;
}

async function readServerRecords(ownerIds) {
  const selectRows = (sql) => backend.parts.database.query(sql, [ownerIds]);
  return {
    rides: await selectRows('SELECT id, owner_id AS "ownerId", title FROM rides WHERE owner_id = ANY($1)'),
    photos: await selectRows(
      'SELECT id, owner_id AS "ownerId", ride_id AS "rideId" FROM ride_photos WHERE owner_id = ANY($1)',
    ),
    posts: await selectRows(
      'SELECT id, author_id AS "ownerId", ride_id AS "rideId" FROM posts WHERE author_id = ANY($1)',
    ),
  };
}

it.each(fc.sample(runArbitrary, { seed: 3, numRuns: 5 }))(
  'delivers random run %# through the API client to the real server',
  async ({ steps, faults }) => {
    const riders = [await createRider(backend), await createRider(backend)];
    const proxy = await startFaultProxy(backend.url, faults);
    onTestFinished(() => proxy.stopProxy());
    const phone = createPhone(proxy.url);
    const createSession = (accountIndex) => createServerSession(backend.parts, riders[accountIndex].email);
    const advanceTime = (durationMs) => setTimeout(Math.min(durationMs / 10, MAX_WAIT_MS));

    const { expected } = await runSteps(phone, steps, { createSession, advanceTime });
    faults.length = 0;
    phone.setOnline(true);
    await phone.uploadQueue.retryJobs();
    for (const accountIndex of riders.keys()) {
      phone.setSession(await createSession(accountIndex));
      await phone.uploadQueue.retryJobs();
    }

    const serverRecords = await readServerRecords(riders.map((rider) => rider.id));
    expect(normalizeRecords(serverRecords)).toEqual(normalizeRecords(expected));
  },
);

/** A phone that has uploaded a ride of `pointCount` points along one straight road, and its API replies. */
async function uploadStraightRide(pointCount) {
  const rider = await createRider(backend);
  const proxy = await startFaultProxy(backend.url, []);
  onTestFinished(() => proxy.stopProxy());
  const phone = createPhone(proxy.url);
  phone.setSession({ userId: rider.id, token: rider.token });
  const ride = createFinishedRide(phone);
  const points = Array.from({ length: pointCount }, (_, index) => ({
    ...ride.segments[0][0],
    lat: 46.5 + (0.2 * index) / pointCount,
    timeMs: ride.startedAtMs + index * 1000,
  }));
  await phone.rideStore.saveRide(rider.id, { ...ride, segments: [points] });
  await phone.uploadQueue.retryJobs();
  return { rider, phone, rideId: ride.id, replies: proxy.replies };
}

it('refreshes a stored ride of 20,000 points with under 1 kB', async () => {
  const { rider, phone, rideId, replies } = await uploadStraightRide(20_000);
  replies.length = 0;

  await phone.rideDownloader.downloadRide(rider.id, rideId);

  expect(replies).toHaveLength(1);
  expect(replies[0].length).toBeLessThan(1000);
});

it('refreshes a stored ride with the title and photo from another phone', async () => {
  const { rider, phone, rideId } = await uploadStraightRide(100);
  await rider.api.updateRide({ params: { id: rideId }, body: { title: 'Edited elsewhere' } });
  const photo = await addRidePhoto(rider, rideId);

  await phone.rideDownloader.downloadRide(rider.id, rideId);

  expect(await phone.rideStore.findRide(rider.id, rideId)).toMatchObject({ title: 'Edited elsewhere' });
  expect(await phone.rideStore.listPhotos(rider.id, rideId)).toMatchObject([{ id: photo.id }]);
});

it("gives a new phone the ride's points, times and speeds", async () => {
  const rider = await createRider(backend);
  const [oldPhone, newPhone] = [createPhone(backend.url), createPhone(backend.url)];
  for (const phone of [oldPhone, newPhone]) phone.setSession({ userId: rider.id, token: rider.token });
  const ride = createFinishedRide(oldPhone);
  await oldPhone.rideStore.saveRide(rider.id, ride);
  await oldPhone.uploadQueue.retryJobs();

  await newPhone.rideDownloader.downloadRide(rider.id, ride.id);

  const track = await newPhone.rideStore.findTrack(rider.id, ride.id);
  expect(decodeRideTrack(track, ride.startedAtMs).timedSegments).toEqual(ride.segments);
});

describe('an offline import of a ride that the server already has', () => {
  async function importSecondCopy({ photoCount = 0, hasPost = false }) {
    const rider = await createRider(backend);
    const phone = createPhone(backend.url);
    phone.setSession({ userId: rider.id, token: rider.token });
    phone.setOnline(false);
    const copy = createFinishedRide(phone, { isImported: true, photoCount });
    for (const ride of [createFinishedRide(phone), copy]) await phone.rideStore.saveRide(rider.id, ride);
    if (hasPost) await phone.rideStore.queuePost(rider.id, createPostInput(copy.id));
    phone.setOnline(true);
    await phone.uploadQueue.retryJobs();
    return { phone, rider, copy };
  }

  it('is dropped', async () => {
    const { phone, rider, copy } = await importSecondCopy({});
    expect(await phone.rideStore.findRide(rider.id, copy.id)).toBeNull();
  });

  it.each([{ photoCount: 1 }, { hasPost: true }])('stays, with the reason, if it has %o', async (options) => {
    const { phone, rider, copy } = await importSecondCopy(options);
    expect(await phone.rideStore.listUnsentRides(rider.id)).toEqual([
      { rideId: copy.id, errorMessage: expect.stringContaining('You already have this ride') },
    ]);
  });
});
