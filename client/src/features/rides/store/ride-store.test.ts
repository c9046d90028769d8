import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createFinishedRide, createPhotoMetadata } from '../../../../../test/support/sync/ride-data';
import {
  advanceTime,
  advanceUntilIdle,
  createSyncFixture,
} from '../../../../../test/support/sync/sync-fixture';
import { CACHED_TRACK_COUNT } from './ride-tracks-db';

const PICKED_URI = 'file:///picked.jpg';

function createOfflineFixture() {
  const fixture = createSyncFixture();
  fixture.phone.setOnline(false);
  return fixture;
}

describe('rides', () => {
  it('stores one ride after a double tap', async () => {
    const { phone, accountId } = createOfflineFixture();
    const ride = createFinishedRide(phone);
    const results = await Promise.all([1, 2].map(() => phone.rideStore.saveRide(accountId, ride)));
    expect(results).toEqual([true, false]);
    expect(await phone.countRows('upload_jobs')).toBe(1);
  });

  it('changes only the fields that an edit names', async () => {
    const { phone, accountId, saveRide, findRide } = createOfflineFixture();
    const ride = await saveRide({ note: 'Wet roads', bikeId: randomUUID() });
    await phone.rideStore.updateRide(accountId, ride.id, { title: undefined, note: null });
    expect(await findRide(ride.id)).toMatchObject({ title: ride.title, note: null, bikeId: ride.bikeId });
  });

  it('counts each unsent ride once, and no deleted ride', async () => {
    const { phone, accountId, saveRide } = createOfflineFixture();
    await saveRide({ photoCount: 2 });
    await phone.rideStore.deleteRide(accountId, (await saveRide()).id);
    expect(await phone.rideStore.countUnsentRides(accountId)).toBe(1);
  });
});

describe('photo files', () => {
  it('keeps a file until the photo is attached on the server', async () => {
    const { phone, network, saveRide } = createSyncFixture();
    network.faults.push(null, null, 400);
    const { photos } = await saveRide({ photoCount: 1 });
    await advanceUntilIdle();
    expect([...phone.fileNames]).toEqual([photos[0].fileName]);
  });

  it("replaces the file with the server's image after the upload", async () => {
    const { phone, accountId, saveSyncedRide } = createSyncFixture();
    const { id, photos } = await saveSyncedRide({ photoCount: 1 });
    expect(await phone.rideStore.listPhotos(accountId, id)).toMatchObject([
      { url: `/images/${photos[0].id}` },
    ]);
    expect(phone.fileNames.size).toBe(0);
  });

  it('refuses the 31st photo and keeps no file for it', async () => {
    const { phone, accountId, saveRide } = createOfflineFixture();
    const ride = await saveRide({ photoCount: 30 });
    expect(await phone.rideStore.addPhoto(accountId, ride.id, PICKED_URI, createPhotoMetadata())).toBe(false);
    expect(phone.fileNames.size).toBe(30);
  });

  it('deletes a file later if the first attempt fails', async () => {
    const { phone, accountId, saveRide } = createOfflineFixture();
    const ride = await saveRide({ photoCount: 1 });
    const deleteFile = vi.spyOn(phone.files, 'deleteFile').mockRejectedValue(new Error('EBUSY'));
    await phone.rideStore.deleteRide(accountId, ride.id);
    deleteFile.mockRestore();
    await phone.restartApp();
    await advanceTime(0);
    expect(phone.fileNames.size).toBe(0);
  });

  it.each([...Array(10).keys()])(
    'orphans no file if the app is killed %i calls into adding a photo',
    async (callCount) => {
      const { phone, accountId, saveRide } = createOfflineFixture();
      const ride = await saveRide();
      await advanceTime(0);

      phone.appProcess.killAfterCalls(callCount);
      void phone.rideStore.addPhoto(accountId, ride.id, PICKED_URI, createPhotoMetadata());
      await advanceTime(0);
      await phone.restartApp();
      await advanceTime(0);

      const photos = await phone.rideStore.listPhotos(accountId, ride.id);
      expect([...phone.fileNames]).toEqual(photos.map((photo) => photo.fileName));
    },
  );
});

describe('track cache', () => {
  it('evicts the least recently opened synced track', async () => {
    const { phone, accountId, saveSyncedRide } = createSyncFixture();
    const rides = [];
    while (rides.length < CACHED_TRACK_COUNT) rides.push(await saveSyncedRide());
    await phone.rideStore.findTrack(accountId, rides[0].id);

    await saveSyncedRide();

    expect(await phone.rideStore.findTrack(accountId, rides[1].id)).toBeNull();
    expect(await phone.countRows('ride_tracks')).toBe(CACHED_TRACK_COUNT);
  });

  it('never evicts the track of an unsent ride', async () => {
    const { phone, network, accountId, saveRide, saveSyncedRide } = createSyncFixture();
    network.faults.push(400);
    const unsentRide = await saveRide();
    for (let count = 0; count <= CACHED_TRACK_COUNT; count += 1) await saveSyncedRide();
    expect(await phone.rideStore.findTrack(accountId, unsentRide.id)).toMatchObject({ segmentStarts: [0] });
  });
});

describe('accounts', () => {
  it("does not show one account's ride to another", async () => {
    const { phone, saveRide } = createOfflineFixture();
    const ride = await saveRide();
    expect(await phone.rideStore.findRide(randomUUID(), ride.id)).toBeNull();
  });

  it('keeps only unsent rides after sign-out', async () => {
    const { phone, saveRide, saveSyncedRide } = createSyncFixture();
    await saveSyncedRide();
    phone.setOnline(false);
    const unsentRide = await saveRide();
    phone.setSession(null);
    await advanceTime(0);
    expect(await phone.connection.getAllAsync('SELECT id FROM rides', [])).toEqual([{ id: unsentRide.id }]);
  });

  it("deletes one account's rows and files and leaves another's", async () => {
    const { phone, accountId, saveRide, queuePost } = createOfflineFixture();
    await queuePost(await saveRide({ photoCount: 2 }));
    const otherRide = createFinishedRide(phone, { photoCount: 1 });
    await phone.rideStore.saveRide(randomUUID(), otherRide);

    await phone.rideStore.deleteAccountData(accountId);

    const tables = ['rides', 'ride_tracks', 'ride_photos', 'ride_files', 'upload_jobs'];
    expect(await Promise.all(tables.map((table) => phone.countRows(table)))).toEqual([1, 1, 1, 1, 2]);
    expect([...phone.fileNames]).toEqual([otherRide.photos[0].fileName]);
  });
});
