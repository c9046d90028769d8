// Replaces the native modules that jest-expo has no working mock for. Each factory runs on first import.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-sqlite', () => {
  const connection = jest.requireActual('../../test/support/node-sqlite').openNodeSqlite();
  return { openDatabaseAsync: async () => connection };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-location', () => {
  const registeredTasks = new Set();
  const getGrantedPermission = async () => ({ status: 'granted' });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(getGrantedPermission),
    getBackgroundPermissionsAsync: jest.fn(getGrantedPermission),
    hasServicesEnabledAsync: jest.fn(async () => true),
    watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
    hasStartedLocationUpdatesAsync: async (taskName) => registeredTasks.has(taskName),
    startLocationUpdatesAsync: jest.fn(async (taskName) => void registeredTasks.add(taskName)),
    stopLocationUpdatesAsync: jest.fn(async (taskName) => void registeredTasks.delete(taskName)),
  };
});

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

// Only Metro can import CSS.
jest.mock('../../client/global.css', () => ({}));
