import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { createModelNetwork, LATENCY_MS } from './model-network';
import { createFinishedRide, createPostInput } from './ride-data';
import { createServerModel } from './server-model';
import { SyncPhone } from './sync-phone';

export const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs);

/** Long enough for every request, backoff and retry. */
export const advanceUntilIdle = () => advanceTime(3_600_000);

/** Stops when the server has handled the request in flight, but its reply has not arrived. */
export const advanceUntilHandled = () => advanceTime(LATENCY_MS * 1.5);

/** Advances the fake timers while `promise` is pending. */
export async function resolveWithTimers(promise) {
  const [result] = await Promise.all([promise, advanceTime(10_000)]);
  return result;
}

/** A signed-in, online phone and a server model, on fake timers. Call it inside a test. */
export function createSyncFixture() {
  vi.useFakeTimers();
  const server = createServerModel();
  const network = createModelNetwork(server);
  const phone = new SyncPhone(network.createApi);
  const accountId = randomUUID();
  phone.setSession(network.createSession(accountId));
  onTestFinished(() => {
    phone.closePhone();
    vi.useRealTimers();
  });

  async function saveRide(options = {}) {
    const ride = createFinishedRide(phone, options);
    await phone.rideStore.saveRide(accountId, ride);
    return ride;
  }

  return {
    server,
    network,
    phone,
    accountId,
    saveRide,
    listUnsentRides: () => phone.rideStore.listUnsentRides(accountId),
    findRide: (rideId) => phone.rideStore.findRide(accountId, rideId),

    async saveSyncedRide(options = {}) {
      const ride = await saveRide(options);
      await advanceUntilIdle();
      return ride;
    },

    async queuePost(ride) {
      const post = createPostInput(
        ride.id,
        ride.photos.map((photo) => photo.id),
      );
      await phone.rideStore.queuePost(accountId, post);
      return post;
    },

    /** Stores a ride on the server only, as another phone would. */
    addServerRide(startedAt = '2026-06-06T08:00:00.000Z', overrides = {}) {
      const times = { startedAt, endedAt: startedAt, movingSeconds: 100, elapsedSeconds: 100 };
      const body = { id: randomUUID(), title: 'Ride', note: null, maxSpeedMps: 10, polyline: '', ...times };
      return server.handlers.createRide(accountId, { body: { ...body, ...overrides } });
    },
  };
}
