import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { createLocation, flushPromises, runLocationTask, setAppState } from '../../../test/native-device';
import { createLocationService } from './location.adapter';

const crashReporter = { reportError: jest.fn() };
const handleFixes = jest.fn();
const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
let service;

beforeEach(async () => {
  setAppState('active');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  service = createLocationService(crashReporter);
  service.setBackgroundHandler(handleFixes);
});

afterEach(() => service.stopBackgroundUpdates());

describe('background updates', () => {
  test.each([
    ['sample at 1 Hz with no distance filter', { timeInterval: 1000, distanceInterval: 0 }],
    ['use navigation accuracy', { accuracy: Location.Accuracy.BestForNavigation }],
    [
      'are never paused by iOS',
      { pausesUpdatesAutomatically: false, activityType: Location.ActivityType.AutomotiveNavigation },
    ],
    ['show the iOS location indicator', { showsBackgroundLocationIndicator: true }],
    ['show "Ride in progress"', { foregroundService: { notificationTitle: 'Ride in progress' } }],
    ['survive swiping the app away', { foregroundService: { killServiceOnDestroy: false } }],
  ])('%s', async (_description, expectedOptions) => {
    await service.startBackgroundUpdates();
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject(expectedOptions);
  });

  test('are requested again although the task is registered', async () => {
    await service.startBackgroundUpdates();
    await service.startBackgroundUpdates();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  test('are stopped only while the task is registered', async () => {
    await service.startBackgroundUpdates();
    await service.stopBackgroundUpdates();
    await service.stopBackgroundUpdates();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android')
  describe('the foreground service', () => {
    test('requests the notification permission at the start, but not at a restart', async () => {
      await service.startBackgroundUpdates();
      await service.startBackgroundUpdates();
      expect(requestPermission.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
    });

    test('starts although notifications are refused', async () => {
      requestPermission.mockResolvedValueOnce('denied');
      await service.startBackgroundUpdates();
      expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
    });

    test('starts only once the activity is back in the foreground', async () => {
      setAppState('background');
      const pendingStart = service.startBackgroundUpdates();
      await flushPromises();
      expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

      setAppState('active');
      await pendingStart;
      expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
    });

    test('is not restarted from the background', async () => {
      await service.startBackgroundUpdates();
      setAppState('background');
      await service.startBackgroundUpdates();
      expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    });
  });

describe('the task', () => {
  test('converts a batch to fixes', async () => {
    await runLocationTask({ locations: [createLocation({}, 1000.4)] });
    expect(handleFixes).toHaveBeenCalledWith([
      { lat: 46.5, lng: 11.8, timeMs: 1000, accuracyM: 5, speedMps: 10, headingDeg: 90 },
    ]);
  });

  test.each([
    [{ speed: -1 }, 'speedMps'],
    [{ heading: -1 }, 'headingDeg'],
    [{ heading: 0 }, 'headingDeg'],
  ])('treats %j as missing', async (coords, field) => {
    await runLocationTask({ locations: [createLocation(coords)] });
    expect(handleFixes).toHaveBeenCalledWith([expect.objectContaining({ [field]: null })]);
  });

  test.each([0, -1])('drops a fix with an accuracy of %d', async (accuracy) => {
    await runLocationTask({ locations: [createLocation({ accuracy })] });
    expect(handleFixes).toHaveBeenCalledWith([]);
  });

  test('reports a handler failure', async () => {
    const error = new Error('database is locked');
    handleFixes.mockRejectedValueOnce(error);
    await runLocationTask({ locations: [createLocation()] });
    expect(crashReporter.reportError).toHaveBeenCalledWith(error, 'location-task');
  });

  test('reports a native error', async () => {
    await runLocationTask({ error: { code: 1, message: 'denied' } });
    expect(crashReporter.reportError).toHaveBeenCalledTimes(1);
  });

  test('does not report that iOS has no fix yet', async () => {
    await runLocationTask({ error: { code: 0, message: 'location unknown' } });
    expect(crashReporter.reportError).not.toHaveBeenCalled();
  });
});

describe('access', () => {
  test.each([
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
  ])('with %j has isPrecise %s', async (details, isPrecise) => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'granted', ...details });
    expect(await service.getAccess()).toMatchObject({ foreground: 'granted', isPrecise });
  });

  test('reflects the location switch', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    expect((await service.getAccess()).isEnabled).toBe(false);
  });
});
