import { expect, it } from 'vitest';
import {
  advanceTime,
  advanceUntilHandled,
  advanceUntilIdle,
  createSyncFixture,
  resolveWithTimers,
} from '../../../../test/support/sync/sync-fixture';
import { FIRST_PAGE } from './ride-downloader';

const downloadFirstPage = ({ phone, accountId }) =>
  phone.rideDownloader.downloadPage({ accountId }, FIRST_PAGE);

/** Makes the server's reply to `endpointName` take `delayMs` longer. */
function delayReplies({ server }, endpointName, delayMs) {
  const handleRequest = server.handlers[endpointName];
  server.handlers[endpointName] = (...args) => {
    const reply = handleRequest(...args);
    return new Promise((resolve) => setTimeout(resolve, delayMs, reply));
  };
}

it('stores an edit from another phone', async () => {
  const fixture = createSyncFixture();
  const ride = await fixture.saveSyncedRide();
  fixture.server.rides.get(ride.id).title = 'Edited elsewhere';
  await resolveWithTimers(downloadFirstPage(fixture));
  expect((await fixture.findRide(ride.id)).title).toBe('Edited elsewhere');
});

it('deletes a ride that the list no longer has', async () => {
  const fixture = createSyncFixture();
  const ride = await fixture.saveSyncedRide();
  fixture.server.rides.clear();
  await resolveWithTimers(downloadFirstPage(fixture));
  expect(await fixture.findRide(ride.id)).toBeNull();
});

it('keeps a ride that is on a later page', async () => {
  const fixture = createSyncFixture();
  const ride = await fixture.saveSyncedRide();
  for (let count = 0; count < 20; count += 1) fixture.addServerRide('2026-07-01T12:00:00.000Z');
  await resolveWithTimers(downloadFirstPage(fixture));
  expect(await fixture.findRide(ride.id)).toMatchObject({ id: ride.id });
});

it('keeps a ride that has not been uploaded', async () => {
  const fixture = createSyncFixture();
  fixture.network.faults.push(400);
  const ride = await fixture.saveRide();
  await advanceUntilIdle();
  await resolveWithTimers(downloadFirstPage(fixture));
  await resolveWithTimers(fixture.phone.rideDownloader.downloadRide(fixture.accountId, ride.id));
  expect(await fixture.findRide(ride.id)).toMatchObject({ id: ride.id });
});

it('keeps a ride that was uploaded while an older list was in transit', async () => {
  const fixture = createSyncFixture();
  delayReplies(fixture, 'listRides', 5000);
  const download = downloadFirstPage(fixture);
  await advanceUntilHandled();
  const ride = await fixture.saveRide();
  await resolveWithTimers(download);
  expect(await fixture.findRide(ride.id)).toMatchObject({ id: ride.id });
});

it('does not restore a ride that was deleted while an older list was in transit', async () => {
  const fixture = createSyncFixture();
  const ride = await fixture.saveSyncedRide();
  delayReplies(fixture, 'listRides', 5000);
  const download = downloadFirstPage(fixture);
  await advanceUntilHandled();
  await fixture.phone.rideStore.deleteRide(fixture.accountId, ride.id);
  await resolveWithTimers(download);
  expect(await fixture.findRide(ride.id)).toBeNull();
});

it('downloads a track without overwriting an edit made meanwhile', async () => {
  const fixture = createSyncFixture();
  const { phone, accountId } = fixture;
  const ride = fixture.addServerRide();
  await resolveWithTimers(downloadFirstPage(fixture));
  delayReplies(fixture, 'getRide', 2000);

  const download = phone.rideDownloader.downloadRide(accountId, ride.id);
  await advanceUntilHandled();
  await phone.rideStore.updateRide(accountId, ride.id, { title: 'Edited' });
  await resolveWithTimers(download);

  expect(await phone.rideStore.findTrack(accountId, ride.id)).toMatchObject({ polyline: ride.polyline });
  expect((await fixture.findRide(ride.id)).title).toBe('Edited');
});

it('deletes a stored ride that the server no longer has', async () => {
  const fixture = createSyncFixture();
  const ride = await fixture.saveSyncedRide();
  fixture.server.rides.clear();
  await resolveWithTimers(fixture.phone.rideDownloader.downloadRide(fixture.accountId, ride.id));
  expect(await fixture.findRide(ride.id)).toBeNull();
});

it('downloads a track that was evicted during a refresh', async () => {
  const { phone, accountId, saveSyncedRide } = createSyncFixture();
  const ride = await saveSyncedRide();

  const download = phone.rideDownloader.downloadRide(accountId, ride.id);
  await advanceUntilHandled();
  await phone.connection.execAsync('DELETE FROM ride_tracks');
  await resolveWithTimers(download);

  expect(await phone.rideStore.findTrack(accountId, ride.id)).not.toBeNull();
});

it('stores nothing from a reply that arrives after sign-out', async () => {
  const fixture = createSyncFixture();
  fixture.addServerRide();
  const download = downloadFirstPage(fixture);
  await advanceTime(0);
  fixture.phone.setSession(null);
  await resolveWithTimers(download);
  expect(await fixture.phone.countRows('rides')).toBe(0);
});
