import { computeDestination } from '@bendline/core/geo/bearing';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createStore } from 'zustand';
import { createLocation, runLocationTask, setAppState } from './test/native-device';
import { createLocalDatabase } from './src/db/local-database';
import { MIGRATIONS } from './src/db/migrations';
import { createRecorder } from './src/features/record/engine/recorder';
import { createNativeServices } from './src/services/adapters/native-services';

jest.mock('./src/app-shell/route-context', () => ({}));
jest.useFakeTimers();
process.env.EXPO_PUBLIC_API_URL = 'https://api.bendline.test';

/** A recorder that shares only the SQLite database with earlier ones, as in a new process. */
function launchRecorder() {
  return createRecorder({
    ...createNativeServices(process.env.EXPO_PUBLIC_API_URL),
    database: createLocalDatabase(() => openDatabaseAsync('bendline.db'), MIGRATIONS),
    sessionState: createStore(() => ({ session: { userId: 'rider' } })),
    createId: randomUUID,
  });
}

/** One location a second at 10 m/s. */
function createLocations(startedAtMs, count) {
  return Array.from({ length: count }, (_, index) => {
    const { lat, lng } = computeDestination({ lat: 46.5, lng: 11.8 }, 90, index * 10);
    return createLocation({ latitude: lat, longitude: lng }, startedAtMs + (index + 1) * 1000);
  });
}

test('acceptance check 3: the entry stores two minutes of background batches with no UI mounted', async () => {
  setAppState('active');
  await launchRecorder().startRide(null);
  const locations = createLocations(Date.now(), 120);

  setAppState('background');
  jest.requireActual('./index');
  for (let index = 0; index < locations.length; index += 10) {
    const batch = locations.slice(index, index + 10);
    jest.setSystemTime(batch.at(-1).timestamp);
    // The platforms deliver batches unsorted, repeated and overlapping.
    await Promise.all([
      runLocationTask({ locations: batch.toReversed() }),
      runLocationTask({ locations: batch }),
    ]);
  }

  const recorder = launchRecorder();
  await recorder.finishRide();
  const { segments } = await recorder.loadFinishedRide();
  expect(segments.map((points) => points.map(({ timeMs }) => timeMs))).toEqual([
    locations.map(({ timestamp }) => timestamp),
  ]);
});
