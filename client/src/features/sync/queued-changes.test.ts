import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPhotoMetadata } from '../../../../test/support/sync/ride-data';
import {
  advanceTime,
  advanceUntilHandled,
  advanceUntilIdle,
  createSyncFixture,
} from '../../../../test/support/sync/sync-fixture';

/** Longer than a few requests, and shorter than any retry delay. */
const REQUEST_WAIT_MS = 1000;

describe('a change made while a ride waits', () => {
  it('sends an edit made after a lost reply', async () => {
    const { phone, network, server, accountId, saveRide } = createSyncFixture();
    network.faults.push('lostReply');
    const ride = await saveRide();
    await advanceTime(REQUEST_WAIT_MS);
    await phone.rideStore.updateRide(accountId, ride.id, { title: 'Edited' });
    await advanceUntilIdle();
    expect(server.rides.get(ride.id).title).toBe('Edited');
  });

  it("keeps showing an edit when the reply to the ride's upload arrives", async () => {
    const { phone, accountId, saveRide, findRide } = createSyncFixture();
    const ride = await saveRide();
    await advanceUntilHandled();
    await phone.rideStore.updateRide(accountId, ride.id, { title: 'Edited' });
    phone.setOnline(false);
    await advanceUntilIdle();
    expect((await findRide(ride.id)).title).toBe('Edited');
  });

  it('deletes a ride everywhere if it is deleted while its upload is in flight', async () => {
    const { phone, server, accountId, saveRide, findRide } = createSyncFixture();
    const ride = await saveRide({ photoCount: 1 });
    await advanceUntilHandled();
    await phone.rideStore.deleteRide(accountId, ride.id);
    await advanceUntilIdle();
    expect(server.rides.size).toBe(0);
    expect(await findRide(ride.id)).toBeNull();
  });

  it('publishes a waiting post without a photo that was deleted', async () => {
    const { phone, server, accountId, saveRide, queuePost } = createSyncFixture();
    const ride = await saveRide({ photoCount: 2 });
    const post = await queuePost(ride);
    await phone.rideStore.deletePhoto(accountId, ride.id, ride.photos[0].id);
    await advanceUntilIdle();
    expect(server.posts.get(post.id).photoIds).toEqual([ride.photos[1].id]);
  });
});

describe('cancelling a post', () => {
  it('unpublishes a post whose reply was lost', async () => {
    const { phone, network, server, accountId, saveSyncedRide, queuePost } = createSyncFixture();
    const ride = await saveSyncedRide();
    network.faults.push('lostReply');
    const post = await queuePost(ride);
    await advanceTime(REQUEST_WAIT_MS);
    expect(server.posts.size).toBe(1);

    await phone.rideStore.cancelPost(accountId, post);
    await advanceUntilIdle();

    expect(server.posts.size).toBe(0);
  });

  it('does not announce a post that is cancelled in flight', async () => {
    const { phone, accountId, saveSyncedRide, queuePost } = createSyncFixture();
    const post = await queuePost(await saveSyncedRide());
    await advanceUntilHandled();
    await phone.rideStore.cancelPost(accountId, post);
    await advanceUntilIdle();
    expect(phone.completedJobs.map((job) => job.kind)).toEqual(['createRide', 'deletePost']);
  });

  it('does not wait behind a failed job of the same ride', async () => {
    const { phone, network, server, accountId, saveSyncedRide, queuePost } = createSyncFixture();
    const ride = await saveSyncedRide();
    network.faults.push(null, 400);
    const post = await queuePost(ride);
    await phone.rideStore.updateRide(accountId, ride.id, { title: 'Refused' });
    await advanceUntilIdle();

    await phone.rideStore.cancelPost(accountId, post);
    await advanceUntilIdle();

    expect(server.posts.size).toBe(0);
  });
});

describe('a record deleted on another phone', () => {
  it('drops a ride whose late retry gets 410', async () => {
    const { network, server, accountId, saveRide, findRide, listUnsentRides } = createSyncFixture();
    network.faults.push('lostReply');
    const ride = await saveRide({ photoCount: 1 });
    await advanceTime(REQUEST_WAIT_MS);
    server.handlers.deleteRide(accountId, { params: ride });
    await advanceUntilIdle();
    expect(await findRide(ride.id)).toBeNull();
    expect(await listUnsentRides()).toEqual([]);
  });

  it('drops a ride whose new photo gets 404', async () => {
    const { phone, server, accountId, saveSyncedRide, findRide } = createSyncFixture();
    const ride = await saveSyncedRide();
    server.handlers.deleteRide(accountId, { params: ride });
    await phone.rideStore.addPhoto(accountId, ride.id, 'file:///picked.jpg', createPhotoMetadata());
    await advanceUntilIdle();
    expect(await findRide(ride.id)).toBeNull();
  });

  it('publishes the post without a photo whose late retry gets 410', async () => {
    const { network, server, accountId, saveRide, queuePost } = createSyncFixture();
    network.faults.push(null, null, 'lostReply');
    const ride = await saveRide({ photoCount: 2 });
    const post = await queuePost(ride);
    await advanceTime(REQUEST_WAIT_MS);
    server.handlers.deleteRidePhoto(accountId, { params: { photoId: ride.photos[0].id } });
    await advanceUntilIdle();
    expect(server.posts.get(post.id).photoIds).toEqual([ride.photos[1].id]);
  });

  it('clears a deleted bike from the ride', async () => {
    const { saveSyncedRide, findRide } = createSyncFixture();
    const ride = await saveSyncedRide({ bikeId: randomUUID() });
    expect((await findRide(ride.id)).bikeId).toBeNull();
  });
});
