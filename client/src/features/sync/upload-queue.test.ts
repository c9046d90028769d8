import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  advanceUntilHandled,
  advanceUntilIdle,
  createSyncFixture,
} from '../../../../test/support/sync/sync-fixture';

const listIds = (records) => records.map(({ id }) => id);

describe('order', () => {
  it('sends nothing while offline', async () => {
    const { phone, network, saveRide } = createSyncFixture();
    phone.setOnline(false);
    await saveRide();
    await advanceUntilIdle();
    expect(network.requests).toEqual([]);
  });

  it('sends each ride, its photos and its post in order on reconnect', async () => {
    const { phone, server, saveRide, queuePost } = createSyncFixture();
    phone.setOnline(false);
    const firstRide = await saveRide({ photoCount: 2 });
    const post = await queuePost(firstRide);
    const secondRide = await saveRide();

    phone.setOnline(true);
    await advanceUntilIdle();

    expect(listIds(server.insertions)).toEqual(listIds([firstRide, ...firstRide.photos, post, secondRide]));
  });

  it('holds back a post while a photo of its ride has failed', async () => {
    const { network, server, saveRide, queuePost } = createSyncFixture();
    network.faults.push(null, 500, 500, 500);
    const ride = await saveRide({ photoCount: 1 });
    await queuePost({ ...ride, photos: [] });
    await advanceUntilIdle();
    expect(listIds(server.insertions)).toEqual([ride.id]);
  });

  it('uploads other rides while one has failed', async () => {
    const { network, server, saveRide } = createSyncFixture();
    network.faults.push(400);
    await saveRide();
    const otherRide = await saveRide();
    await advanceUntilIdle();
    expect(listIds(server.insertions)).toEqual([otherRide.id]);
  });

  it("reports progress over all of a ride's jobs", async () => {
    const { phone, saveSyncedRide } = createSyncFixture();
    const fractions = [];
    phone.uploadQueue.progress.subscribe(({ rideId, fraction }) => rideId && fractions.push(fraction));
    await saveSyncedRide({ photoCount: 1 });
    expect(fractions).toEqual([0, 0.25, 0.5, 0.75]);
  });
});

describe('repeats', () => {
  it('stores one record each when every first reply is lost', async () => {
    const { network, server, saveRide, queuePost } = createSyncFixture();
    network.faults.push('lostReply', null, 'lostReply', null, 'lostReply', null, null, 'lostReply');
    const ride = await saveRide({ photoCount: 1 });
    const post = await queuePost(ride);
    await advanceUntilIdle();
    expect(listIds(server.insertions)).toEqual(listIds([ride, ...ride.photos, post]));
  });

  it('sends a post once after a double tap', async () => {
    const { phone, network, accountId, saveSyncedRide, queuePost } = createSyncFixture();
    const post = await queuePost(await saveSyncedRide());
    await phone.rideStore.queuePost(accountId, post);
    await advanceUntilIdle();
    expect(network.requests.map(({ name }) => name)).toEqual(['createRide', 'createPost']);
  });

  it('sends a ride again if the reply does not echo its id', async () => {
    const { network, server, saveSyncedRide } = createSyncFixture();
    network.faults.push('foreignReply');
    const ride = await saveSyncedRide();
    expect(listIds(server.insertions)).toEqual([ride.id]);
  });
});

describe('accounts', () => {
  it('keeps the queue after a 401 and resumes it at the next sign-in', async () => {
    const { phone, network, server, accountId, saveRide } = createSyncFixture();
    network.faults.push(401);
    const ride = await saveRide({ photoCount: 1 });
    await advanceUntilIdle();
    expect(phone.session).toBeNull();

    phone.setSession(network.createSession(accountId));
    await advanceUntilIdle();

    expect(listIds(server.insertions)).toEqual(listIds([ride, ...ride.photos]));
  });

  it("does not send one rider's ride while another is signed in", async () => {
    const { phone, network, saveRide } = createSyncFixture();
    phone.setOnline(false);
    await saveRide();
    phone.setSession(network.createSession(randomUUID()));
    phone.setOnline(true);
    await advanceUntilIdle();
    expect(network.requests).toEqual([]);
  });

  it("finishes a photo under its own account if the account changes between the photo's two requests", async () => {
    const { phone, network, server, accountId, saveRide } = createSyncFixture();
    const { photos } = await saveRide({ photoCount: 1 });
    await advanceUntilHandled();
    await advanceUntilHandled();
    expect(network.requests.at(-1).name).toBe('uploadImage');

    phone.setSession(network.createSession(randomUUID()));
    await advanceUntilIdle();

    expect(server.photos.get(photos[0].id).ownerId).toBe(accountId);
  });
});
