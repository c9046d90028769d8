import { computeDestination } from '@bendline/core/geo/bearing';
import { encodeRoute } from '@bendline/core/track/track-codec';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { createStore } from 'zustand';
import { createLocation, runLocationTask, setAppState } from './test/native-device';
import { createApp } from './src/app-shell/create-app';
import { createLocalDatabase } from './src/db/local-database';
import { MIGRATIONS } from './src/db/migrations';
import { INSTALL_MARKER_KEY, SESSION_SECRET_KEY } from './src/features/auth/session-store';
import { createRecorder } from './src/features/record/engine/recorder';
import { findFollowedRoute, replaceFollowedRoute } from './src/features/routes/followed-route-db';
import { createNativeServices } from './src/services/adapters/native-services';

jest.mock('./src/app-shell/route-context', () => ({}));
jest.useFakeTimers();
process.env.EXPO_PUBLIC_API_URL = 'https://api.bendline.test';

const openDatabase = () => createLocalDatabase(() => openDatabaseAsync('bendline.db'), MIGRATIONS);

/** A recorder that shares only the SQLite database with earlier ones, as in a new process. */
function launchRecorder(userId = 'rider') {
  return createRecorder({
    ...createNativeServices(process.env.EXPO_PUBLIC_API_URL),
    database: openDatabase(),
    sessionState: createStore(() => ({ session: { userId } })),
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

test('a headless start keeps the progress along a followed route', async () => {
  const session = { token: 'token', statusToken: 'status', userId: randomUUID(), isNew: false };
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  await setItemAsync(SESSION_SECRET_KEY, JSON.stringify(session));
  setAppState('active');
  await launchRecorder(session.userId).startRide(null);
  const locations = createLocations(Date.now(), 100);
  const route = locations.map(({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }));
  await replaceFollowedRoute(openDatabase(), session.userId, 'Valley road', encodeRoute([route]));

  setAppState('background');
  createApp(createNativeServices(process.env.EXPO_PUBLIC_API_URL));
  await jest.advanceTimersByTimeAsync(1000);
  await runLocationTask({ locations: locations.slice(0, 55) });

  expect((await findFollowedRoute(openDatabase(), session.userId)).completedM).toBeGreaterThan(400);
});
