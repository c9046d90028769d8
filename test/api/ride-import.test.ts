import { expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createRider } from '../support/test-rider';
import { createRide, createRideInput } from '../support/test-rides';

const backend = await startSharedBackend();

async function createRiderWithImport() {
  const rider = await createRider(backend);
  return { rider, ride: await createRide(rider, { isImported: true }) };
}

test('a second import of a track returns 410 duplicate_import', async () => {
  const { rider } = await createRiderWithImport();
  const response = await rider.api.sendRequest('createRide', { body: createRideInput({ isImported: true }) });
  expect([response.status, (await response.json()).code]).toEqual([410, 'duplicate_import']);
});

test('concurrent imports of a track store one ride', async () => {
  const rider = await createRider(backend);
  await Promise.allSettled(Array.from({ length: 4 }, () => createRide(rider, { isImported: true })));
  expect((await rider.api.getAccount()).rideCount).toBe(1);
});

test('the export of a recorded ride is a duplicate, although it starts later', async () => {
  const rider = await createRider(backend);
  await createRide(rider, { startedAt: '2026-06-06T08:00:00.000Z' });
  const exportedRide = { startedAt: '2026-06-06T08:00:20.000Z', isImported: true };
  await expect(createRide(rider, exportedRide)).rejects.toThrow('duplicate_import');
});

test('a repeated id returns the first result, even beside another ride of the track', async () => {
  const { rider, ride } = await createRiderWithImport();
  await createRide(rider);
  expect(await createRide(rider, { id: ride.id, isImported: true })).toEqual(ride);
});

test('a track can be imported again after its ride is deleted', async () => {
  const { rider, ride } = await createRiderWithImport();
  await rider.api.deleteRide({ params: ride });
  const { id } = await createRide(rider, { isImported: true });
  expect((await rider.api.listRides()).items).toMatchObject([{ id }]);
});

test('two riders can import one track', async () => {
  await createRiderWithImport();
  const { rider } = await createRiderWithImport();
  expect((await rider.api.getAccount()).rideCount).toBe(1);
});

test('a ride that is not imported is never a duplicate', async () => {
  const { rider } = await createRiderWithImport();
  await createRide(rider);
  expect((await rider.api.getAccount()).rideCount).toBe(2);
});
