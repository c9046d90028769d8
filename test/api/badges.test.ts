import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { uploadImage } from '../support/test-images';
import { createRider, type TestRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const backend = await startSharedBackend();

async function listBadgeNames(rider: TestRider) {
  return (await rider.api.getAccount()).badges.map((badge) => badge.name);
}

test('concurrent saves that together reach a threshold earn its badge', async () => {
  const rider = await createRider(backend);
  await Promise.all(Array.from({ length: 10 }, () => createRide(rider, { distanceM: 10_100 })));
  expect(await listBadgeNames(rider)).toEqual(['First Ride', 'Century', 'Ride Lover']);
});

test('the 25th photo earns Memory Maker', async () => {
  const rider = await createRider(backend);
  const [ride, image] = [await createRide(rider), await uploadImage(rider)];
  await Promise.all(Array.from({ length: 25 }, () => addRidePhoto(rider, ride.id, { imageId: image.id })));
  expect(await listBadgeNames(rider)).toEqual(['First Ride', 'Memory Maker']);
});

test('a badge stays, with its time, after its ride is deleted', async () => {
  const rider = await createRider(backend);
  const ride = await createRide(rider, { distanceM: 101_000 });
  const { badges } = await rider.api.getAccount();
  await rider.api.deleteRide({ params: ride });
  await createRide(rider);
  expect((await rider.api.getAccount()).badges).toEqual(badges);
});

describe("a profile gives a badge's", () => {
  async function createRiderWithBadge() {
    const rider = await createRider(backend);
    await backend.parts.database.query(
      "INSERT INTO user_badges (user_id, code, earned_at) VALUES ($1, 'first_ride', '2026-06-06T17:42:10.500Z')",
      [rider.id],
    );
    return rider;
  }

  test('exact time to its owner', async () => {
    const { id, api } = await createRiderWithBadge();
    const { badges } = await api.getProfile({ params: { id } });
    expect(badges).toMatchObject([{ earnedAt: '2026-06-06T17:42:10.500Z' }]);
  });

  test('date alone to another rider', async () => {
    const [{ id }, viewer] = [await createRiderWithBadge(), await createRider(backend)];
    const { badges } = await viewer.api.getProfile({ params: { id } });
    expect(badges).toMatchObject([{ earnedAt: '2026-06-06' }]);
  });
});
