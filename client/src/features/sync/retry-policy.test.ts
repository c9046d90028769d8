import { expect, it } from 'vitest';
import { LATENCY_MS } from '../../../../test/support/sync/model-network';
import {
  advanceUntilHandled,
  advanceUntilIdle,
  createSyncFixture,
} from '../../../../test/support/sync/sync-fixture';

async function createFixtureWithFailedRide() {
  const fixture = createSyncFixture();
  fixture.network.faults.push(500, 'timeout', 503);
  const ride = await fixture.saveRide();
  await advanceUntilIdle();
  return { ...fixture, ride };
}

it("marks a ride failed, with the server's message, after three failures", async () => {
  const { ride, listUnsentRides } = await createFixtureWithFailedRide();
  expect(await listUnsentRides()).toEqual([{ rideId: ride.id, errorMessage: 'Status 503' }]);
});

it('doubles the delay between attempts', async () => {
  const { requests } = (await createFixtureWithFailedRide()).network;
  const delaysMs = requests
    .slice(1)
    .map(({ sentAtMs }, index) => sentAtMs - requests[index].sentAtMs - 2 * LATENCY_MS);
  expect(delaysMs).toEqual([2000, 4000]);
});

it('reports a failed job to the crash reporter once', async () => {
  const { phone } = await createFixtureWithFailedRide();
  expect(phone.crashReports).toMatchObject([{ operation: 'upload-createRide', error: { status: 503 } }]);
});

it.each([
  ['on Retry', (phone, ride) => void phone.uploadQueue.retryJobs(ride.id)],
  ['on reconnect', (phone) => [false, true].forEach((isOnline) => phone.setOnline(isOnline))],
  ['on foregrounding', (phone) => phone.events.emit('foreground', true)],
  ['at launch', (phone) => phone.restartApp()],
])('sends a failed ride again %s', async (_trigger, triggerRetry) => {
  const { phone, server, ride } = await createFixtureWithFailedRide();
  await triggerRetry(phone, ride);
  await advanceUntilIdle();
  expect([...server.rides.keys()]).toEqual([ride.id]);
});

it.each(['unreachable', 'loginPage', 429])(
  'retries %s on a timer without counting a failure',
  async (fault) => {
    const { network, server, saveRide } = createSyncFixture();
    network.faults.push(...Array(10).fill(fault));
    const ride = await saveRide();
    await advanceUntilIdle();
    expect([...server.rides.keys()]).toEqual([ride.id]);
  },
);

it('does not count a timeout as a failure if the phone went offline meanwhile', async () => {
  const { phone, network, saveRide } = createSyncFixture();
  network.faults.push('timeout');
  await saveRide();
  await advanceUntilHandled();
  phone.setOnline(false);
  await advanceUntilIdle();
  const rows = await phone.connection.getAllAsync('SELECT failure_count FROM upload_jobs', []);
  expect(rows).toEqual([{ failure_count: 0 }]);
});

it.each([400, 404, 413])(
  'keeps a ride that is refused with %i and marks it failed at once',
  async (status) => {
    const { network, saveRide, listUnsentRides } = createSyncFixture();
    network.faults.push(status);
    const ride = await saveRide();
    await advanceUntilIdle();
    expect(await listUnsentRides()).toEqual([{ rideId: ride.id, errorMessage: `Status ${status}` }]);
  },
);

it('keeps retrying a delete after three failures', async () => {
  const { phone, network, server, accountId, saveSyncedRide } = createSyncFixture();
  const ride = await saveSyncedRide();
  network.faults.push(...Array(6).fill(500));
  await phone.rideStore.deleteRide(accountId, ride.id);
  await advanceUntilIdle();
  expect(server.rides.size).toBe(0);
});

it('explains a photo whose file is missing', async () => {
  const { phone, saveRide, listUnsentRides } = createSyncFixture();
  await saveRide({ photoCount: 1 });
  phone.fileNames.clear();
  await advanceUntilIdle();
  expect(await listUnsentRides()).toMatchObject([
    { errorMessage: expect.stringContaining('no longer on this phone') },
  ]);
});
