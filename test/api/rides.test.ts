import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { listMediaFiles } from '../support/stored-data';
import { createBike } from '../support/test-bikes';
import { createPost } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const backend = await startSharedBackend();
const rider = await createRider(backend);

describe('GET /rides', () => {
  test('pages by latest start without repeating rides that start together', async () => {
    const owner = await createRider(backend);
    const rides = await Promise.all(
      Array.from({ length: 25 }, (_, index) =>
        createRide(owner, { distanceM: 300, startedAt: `2026-06-0${1 + (index % 3)}T08:00:00.123Z` }),
      ),
    );
    const firstPage = await owner.api.listRides({ query: {} });
    const secondPage = await owner.api.listRides({ query: { cursor: firstPage.nextCursor } });

    const getSortKey = ({ startedAt, id }) => startedAt + id;
    expect([...firstPage.items, ...secondPage.items].map(getSortKey)).toEqual(
      rides.map(getSortKey).sort().reverse(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test('filters by bike', async () => {
    const bike = await createBike(rider);
    const ride = await createRide(rider, { bikeId: bike.id });
    await createRide(rider);
    expect((await rider.api.listRides({ query: { bikeId: bike.id } })).items).toMatchObject([
      { id: ride.id },
    ]);
  });
});

describe('PATCH /rides/:id', () => {
  test('changes only the given fields', async () => {
    const ride = await createRide(rider, { note: 'Cold', bikeId: (await createBike(rider)).id });
    await rider.api.updateRide({ params: ride, body: { title: 'Stelvio' } });
    expect(await rider.api.getRide({ params: ride })).toEqual({ ...ride, title: 'Stelvio' });
  });

  test('keeps an edit that names a deleted bike', async () => {
    const [ride, bike] = [await createRide(rider), await createBike(rider)];
    await rider.api.deleteBike({ params: bike });
    const updated = await rider.api.updateRide({ params: ride, body: { title: 'Gavia', bikeId: bike.id } });
    expect(updated).toMatchObject({ title: 'Gavia', bikeId: null });
  });

  test('returns 410 for a deleted ride', async () => {
    const ride = await createRide(rider);
    await rider.api.deleteRide({ params: ride });
    await expect(rider.api.updateRide({ params: ride, body: { title: 'Late' } })).rejects.toThrow(
      'returned 410',
    );
  });
});

describe('DELETE /rides/:id', () => {
  test('deletes its posts', async () => {
    const ride = await createRide(rider);
    const post = await createPost(rider, { rideId: ride.id });
    await rider.api.deleteRide({ params: ride });
    await expect(rider.api.getPost({ params: post })).rejects.toThrow('returned 404');
  });

  test('removes its photo files', async () => {
    const filesBefore = await listMediaFiles(backend);
    const ride = await createRide(rider);
    await addRidePhoto(rider, ride.id);
    await rider.api.deleteRide({ params: ride });
    expect(await listMediaFiles(backend)).toEqual(filesBefore);
  });

  test('returns the totals to exactly zero', async () => {
    const owner = await createRider(backend);
    const rides = await Promise.all([1234, 56_789, 333].map((distanceM) => createRide(owner, { distanceM })));
    await addRidePhoto(owner, rides[0].id);
    await Promise.all(rides.map((ride) => owner.api.deleteRide({ params: ride })));
    expect(await owner.api.getAccount()).toMatchObject({ rideCount: 0, totalDistanceM: 0, photoCount: 0 });
  });
});

describe('bike usage', () => {
  async function listUsage(viewer: TestRider, owner = viewer) {
    return (await viewer.api.listBikes({ params: { id: owner.id } })).items.map((bike) => bike.usage);
  }

  test('follows a ride to another bike', async () => {
    const owner = await createRider(backend);
    const [firstBike, secondBike] = [await createBike(owner), await createBike(owner)];
    const ride = await createRide(owner, { bikeId: firstBike.id });
    await owner.api.updateRide({ params: ride, body: { bikeId: secondBike.id } });
    expect(await listUsage(owner)).toEqual([
      { rideCount: 0, distanceM: 0 },
      { rideCount: 1, distanceM: expect.closeTo(ride.distanceM) },
    ]);
  });

  test('is hidden from other riders', async () => {
    const owner = await createRider(backend);
    await createBike(owner);
    expect(await listUsage(rider, owner)).toEqual([null]);
  });

  test('deleting the bike keeps its rides', async () => {
    const bike = await createBike(rider);
    const ride = await createRide(rider, { bikeId: bike.id });
    await rider.api.deleteBike({ params: bike });
    expect((await rider.api.getRide({ params: ride })).bikeId).toBeNull();
  });
});
