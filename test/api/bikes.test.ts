import { randomUUID } from 'node:crypto';
import { LIMITS } from '@bendline/core/limits';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { listMediaFiles } from '../support/stored-data';
import { createBike, createBikeInput } from '../support/test-bikes';
import { uploadImage } from '../support/test-images';
import { createRider, type TestRider } from '../support/test-rider';

const backend = await startSharedBackend();
const rider = await createRider(backend);
const stranger = await createRider(backend);

async function listBikeIds(owner: TestRider) {
  const { items } = await owner.api.listBikes({ params: { id: owner.id } });
  return items.map((bike) => bike.id);
}

describe('POST /bikes', () => {
  test('stores the images in order with the chosen cover', async () => {
    const images = [await uploadImage(rider), await uploadImage(rider)];
    const bike = await createBike(rider, {
      imageIds: images.map(({ id }) => id),
      coverImageId: images[1].id,
    });
    expect(bike).toMatchObject({ make: 'Yamaha', year: 2019, images, coverImageId: images[1].id });
  });

  test('uses the first image as the default cover', async () => {
    const image = await uploadImage(rider);
    expect((await createBike(rider, { imageIds: [image.id] })).coverImageId).toBe(image.id);
  });

  test('returns the first result for a repeated id', async () => {
    const bike = await createBike(rider);
    expect(await createBike(rider, { id: bike.id, make: 'Honda' })).toEqual(bike);
  });

  test('names the valid range for year 1850', async () => {
    const response = await rider.api.sendRequest('createBike', { body: createBikeInput({ year: 1850 }) });
    expect((await response.json()).fields).toEqual({
      year: `Year must be between 1900 and ${new Date().getFullYear() + 1}.`,
    });
  });

  test.each([
    ['engineCc', 49],
    ['engineCc', 3001],
    ['make', ' '],
    ['coverImageId', randomUUID()],
    ['imageIds', Array.from({ length: 7 }, () => randomUUID())],
  ])('rejects an invalid %s', async (field, value) => {
    const response = await rider.api.sendRequest('createBike', { body: createBikeInput({ [field]: value }) });
    expect(response.status).toBe(400);
    expect((await response.json()).fields).toHaveProperty(field);
  });

  test("rejects another rider's image id", async () => {
    const image = await uploadImage(stranger);
    await expect(createBike(rider, { imageIds: [image.id] })).rejects.toThrow('returned 404');
  });

  test("rejects another rider's bike id", async () => {
    const { id } = await createBike(stranger);
    await expect(createBike(rider, { id })).rejects.toThrow('returned 404');
  });

  test('does not restore a deleted bike', async () => {
    const { id } = await createBike(rider);
    await rider.api.deleteBike({ params: { id } });
    await expect(createBike(rider, { id })).rejects.toThrow('returned 410');
  });

  test('enforces the garage limit under concurrent requests', async () => {
    const owner = await createRider(backend);
    await Promise.allSettled(Array.from({ length: LIMITS.bikesPerRider + 5 }, () => createBike(owner)));
    expect(await listBikeIds(owner)).toHaveLength(LIMITS.bikesPerRider);
  });
});

describe('PATCH /bikes/:id', () => {
  test('changes only the given fields', async () => {
    const bike = await createBike(rider, {
      nickname: 'Blue',
      engineCc: 689,
      imageIds: [(await uploadImage(rider)).id],
    });
    const updated = await rider.api.updateBike({ params: bike, body: { year: 2021, nickname: null } });
    expect(updated).toEqual({ ...bike, year: 2021, nickname: null });
  });

  test('moves the cover when the cover image is removed', async () => {
    const [cover, other] = [await uploadImage(rider), await uploadImage(rider)];
    const bike = await createBike(rider, { imageIds: [cover.id, other.id] });
    const updated = await rider.api.updateBike({ params: bike, body: { imageIds: [other.id] } });
    expect(updated.coverImageId).toBe(other.id);
  });

  test('removes the files of a removed image', async () => {
    const filesBefore = await listMediaFiles(backend);
    const bike = await createBike(rider, { imageIds: [(await uploadImage(rider)).id] });
    await rider.api.updateBike({ params: bike, body: { imageIds: [] } });
    expect(await listMediaFiles(backend)).toEqual(filesBefore);
  });
});

describe('PUT /bikes/order', () => {
  test('stores the order', async () => {
    const owner = await createRider(backend);
    const bikeIds = [(await createBike(owner)).id, (await createBike(owner)).id].reverse();
    await owner.api.reorderBikes({ body: { bikeIds } });
    expect(await listBikeIds(owner)).toEqual(bikeIds);
  });

  test('ignores unknown ids and puts unlisted bikes last', async () => {
    const owner = await createRider(backend);
    const [first, second, third] = [
      await createBike(owner),
      await createBike(owner),
      await createBike(owner),
    ];
    await owner.api.reorderBikes({ body: { bikeIds: [randomUUID(), third.id] } });
    expect(await listBikeIds(owner)).toEqual([third.id, first.id, second.id]);
  });
});

describe('DELETE /bikes/:id', () => {
  test('removes the image files', async () => {
    const filesBefore = await listMediaFiles(backend);
    const bike = await createBike(rider, { imageIds: [(await uploadImage(rider)).id] });
    await rider.api.deleteBike({ params: bike });
    expect(await listMediaFiles(backend)).toEqual(filesBefore);
  });

  test('keeps an image that is also the avatar', async () => {
    const image = await uploadImage(rider);
    await rider.api.updateAccount({ body: { avatarImageId: image.id } });
    await rider.api.deleteBike({ params: await createBike(rider, { imageIds: [image.id] }) });
    expect((await rider.api.sendRequest('getImage', { params: { id: image.id } })).status).toBe(200);
  });
});

test('a create returns 410 when the delete request arrived first', async () => {
  const owner = await createRider(backend);
  const id = randomUUID();
  await owner.api.sendRequest('deleteBike', { params: { id } });
  await expect(createBike(owner, { id })).rejects.toThrow('returned 410');
});
