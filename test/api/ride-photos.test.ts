import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { listMediaFiles } from '../support/stored-data';
import { createJpeg, uploadImage } from '../support/test-images';
import { createRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const backend = await startSharedBackend();
const rider = await createRider(backend);
let rideId: string;

beforeEach(async () => {
  rideId = (await createRide(rider)).id;
});

async function listPhotos() {
  return (await rider.api.getRide({ params: { id: rideId } })).photos;
}

function deletePhoto(photoId: string) {
  return rider.api.sendRequest('deleteRidePhoto', { params: { id: rideId, photoId } });
}

test('a ride lists its photos by time, with their positions', async () => {
  await addRidePhoto(rider, rideId, { takenAt: '2026-06-06T08:07:00Z' });
  await addRidePhoto(rider, rideId, { takenAt: '2026-06-06T08:02:00Z', lat: 46.5, lng: 11.31 });
  expect(await listPhotos()).toMatchObject([
    { lat: 46.5, lng: 11.31 },
    { lat: null, lng: null },
  ]);
});

test('a repeated id returns the first result', async () => {
  const photo = await addRidePhoto(rider, rideId);
  expect(await addRidePhoto(rider, rideId, { id: photo.id, lat: 1, lng: 2 })).toEqual(photo);
});

test('concurrent requests add at most 30 photos', async () => {
  const { id: imageId } = await uploadImage(rider);
  await Promise.allSettled(Array.from({ length: 40 }, () => addRidePhoto(rider, rideId, { imageId })));
  expect(await listPhotos()).toHaveLength(30);
});

test('a latitude needs a longitude', async () => {
  await expect(addRidePhoto(rider, rideId, { lat: 46.5 })).rejects.toThrow('returned 400');
});

test('deleting a photo removes its files', async () => {
  const filesBefore = await listMediaFiles(backend);
  await deletePhoto((await addRidePhoto(rider, rideId)).id);
  expect(await listMediaFiles(backend)).toEqual(filesBefore);
});

test('a late retry does not restore a deleted photo', async () => {
  const { id } = await addRidePhoto(rider, rideId);
  await deletePhoto(id);
  await expect(addRidePhoto(rider, rideId, { id })).rejects.toThrow('returned 410');
});

test("a late upload does not restore a deleted photo's files", async () => {
  const { id, imageId } = await addRidePhoto(rider, rideId);
  await deletePhoto(id);
  const filesBefore = await listMediaFiles(backend);
  await expect(rider.api.uploadImage({ body: { id: imageId }, file: await createJpeg() })).rejects.toThrow(
    'returned 410',
  );
  expect(await listMediaFiles(backend)).toEqual(filesBefore);
});

test('a delete request that arrives first prevents the photo', async () => {
  const id = randomUUID();
  await deletePhoto(id);
  await expect(addRidePhoto(rider, rideId, { id })).rejects.toThrow('returned 410');
});

test('a photo for a deleted ride returns 410', async () => {
  await rider.api.deleteRide({ params: { id: rideId } });
  await expect(addRidePhoto(rider, rideId)).rejects.toThrow('returned 410');
});
