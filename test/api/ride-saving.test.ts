import { randomUUID } from 'node:crypto';
import { LIMITS } from '@bendline/core/limits';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createBike } from '../support/test-bikes';
import { createRider } from '../support/test-rider';
import { createRide, createRideInput, createWindingRoad } from '../support/test-rides';

const backend = await startSharedBackend();
const rider = await createRider(backend);
const stranger = await createRider(backend);

describe('derived figures', () => {
  // A tenth of a degree of latitude is 11,119.5 m.
  const meridian = [
    { lat: 46, lng: 11 },
    { lat: 46.1, lng: 11 },
  ];

  test('computes distance, average speed and bounds from the polyline', async () => {
    const body = {
      ...createRideInput({ segments: [meridian], movingSeconds: 1000 }),
      distanceM: 1,
      avgSpeedMps: 1,
    };
    expect(await rider.api.createRide({ body })).toMatchObject({
      distanceM: expect.closeTo(11_119.5, 1),
      avgSpeedMps: expect.closeTo(11.12),
      bbox: [11, 46, 11, 46.1],
    });
  });

  test('adds no distance between segments', async () => {
    const distantMeridian = meridian.map(({ lat }) => ({ lat, lng: 12 }));
    const ride = await createRide(rider, { segments: [meridian, distantMeridian] });
    expect(ride.distanceM).toBeCloseTo(22_239, 0);
  });

  test('counts the bends of a winding road', async () => {
    expect((await createRide(rider)).bends.count).toBeGreaterThan(10);
  });

  test('saves a ride with no points', async () => {
    expect(await createRide(rider, { segments: [] })).toMatchObject({
      distanceM: 0,
      avgSpeedMps: 0,
      bbox: null,
      thumbnailRoute: [],
    });
  });

  test('analyzes a long ride on a worker thread', async () => {
    const ride = await createRide(rider, { distanceM: 400_000, hasStreams: true });
    expect(ride.distanceM / 400_000).toBeCloseTo(1, 2);
  });

  test('returns the time and speed streams unchanged', async () => {
    const body = createRideInput({ hasStreams: true });
    await rider.api.createRide({ body });
    expect(await rider.api.getRide({ params: { id: body.id } })).toMatchObject(body);
  });

  test('returns times in UTC', async () => {
    const ride = await createRide(rider, { startedAt: '2026-06-06T10:00:00+02:00' });
    expect(ride.startedAt).toBe('2026-06-06T08:00:00.000Z');
  });
});

describe('repeated ids', () => {
  test('returns the first result', async () => {
    const ride = await createRide(rider);
    expect(await createRide(rider, { id: ride.id, title: 'Changed', distanceM: 500 })).toEqual(ride);
  });

  test('stores one ride for concurrent requests', async () => {
    const owner = await createRider(backend);
    const body = createRideInput();
    await Promise.all(Array.from({ length: 8 }, () => owner.api.createRide({ body })));
    expect((await owner.api.getAccount()).rideCount).toBe(1);
  });

  test("returns 404 for another rider's id", async () => {
    const { id } = await createRide(stranger);
    await expect(createRide(rider, { id })).rejects.toThrow('returned 404');
  });

  test('returns 410 for a deleted ride', async () => {
    const { id } = await createRide(rider);
    await rider.api.deleteRide({ params: { id } });
    await expect(createRide(rider, { id })).rejects.toThrow('returned 410');
  });

  test('returns 410 when the delete request arrived first', async () => {
    const id = randomUUID();
    await rider.api.sendRequest('deleteRide', { params: { id } });
    await expect(createRide(rider, { id })).rejects.toThrow('returned 410');
  });
});

describe('bikeId', () => {
  test('is null for a deleted bike', async () => {
    const bike = await createBike(rider);
    await rider.api.deleteBike({ params: bike });
    expect((await createRide(rider, { bikeId: bike.id })).bikeId).toBeNull();
  });

  test("is null for another rider's bike", async () => {
    const bike = await createBike(stranger);
    expect((await createRide(rider, { bikeId: bike.id })).bikeId).toBeNull();
  });
});

describe('plausibility', () => {
  const globeCrossings = Array.from({ length: 40 }, (_, index) => ({ lat: 1, lng: index % 2 ? 89 : -89 }));

  test.each([
    ['an end before the start', 'endedAt', { endedAt: '2026-06-06T07:00:00Z' }],
    ['an end years after the start', 'endedAt', { endedAt: '2030-06-06T07:00:00Z' }],
    ['a UTC offset that PostgreSQL rejects', 'startedAt', { startedAt: '2026-06-06T08:00:00+23:00' }],
    [
      'more moving time than the ride lasted',
      'movingSeconds',
      { movingSeconds: 7200, endedAt: '2026-06-06T09:00:00Z' },
    ],
    ['100 km in a minute', 'polyline', { distanceM: 100_000, movingSeconds: 60 }],
    ['a top speed over the limit', 'maxSpeedMps', { maxSpeedMps: 91 }],
    ['a truncated polyline', 'polyline', { polyline: '_p~iF~ps|U_' }],
    ['a malformed polyline large enough for a worker', 'polyline', { polyline: '!'.repeat(100_000) }],
    ['a segment start past the last point', 'segmentStarts', { segmentStarts: [0, 9999] }],
    ['a stream of the wrong length', 'timeStream', { hasStreams: true, timeStream: '??' }],
    [
      'a few points that span the globe many times',
      'polyline',
      { segments: [globeCrossings], movingSeconds: LIMITS.rideSeconds },
    ],
  ])('rejects %s', async (_description, field, options) => {
    const response = await rider.api.sendRequest('createRide', { body: createRideInput(options) });
    expect(response.status).toBe(400);
    expect(Object.keys((await response.json()).fields)).toEqual([field]);
  });

  test('accepts a ride during which the clock was set back', async () => {
    const ride = await createRide(rider, { endedAt: '2026-06-06T07:10:00Z', elapsedSeconds: 600 });
    expect(ride.endedAt).toBe('2026-06-06T08:10:00.000Z');
  });

  test('accepts a ride at the speed limit of the track rules', async () => {
    const ride = await createRide(rider, { distanceM: 90_000, movingSeconds: 1000, maxSpeedMps: 90 });
    expect(ride.avgSpeedMps).toBeCloseTo(90, 0);
  });

  test('accepts a ride across the antimeridian', async () => {
    const ride = await createRide(rider, {
      segments: [createWindingRoad({ start: { lat: -16.8, lng: 179.97 } })],
    });
    expect(ride.distanceM / 10_000).toBeCloseTo(1, 2);
  });

  test('accepts exactly the point limit', async () => {
    const polyline = '??'.repeat(LIMITS.ridePoints);
    expect((await createRide(rider, { polyline })).polyline).toHaveLength(polyline.length);
  });

  test('names the point limit for one point more', async () => {
    const polyline = '??'.repeat(LIMITS.ridePoints + 1);
    await expect(createRide(rider, { polyline })).rejects.toThrow('A ride can have at most 500,000 points.');
  });
});
