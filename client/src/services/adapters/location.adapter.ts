import type { Fix } from '@bendline/core/track/types';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import type { CrashReporter } from '../crash-reporter';
import type { LocationService } from '../location';
import { nativeSystemService } from './system.adapter';

/** Persisted by the OS: a renamed task would stop receiving the fixes of a ride that spans an update. */
const TASK_NAME = 'bendline.ride-tracking';
const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;
/** kCLErrorLocationUnknown: iOS has no fix yet and keeps trying. */
const LOCATION_UNKNOWN_ERROR_CODE = 0;

// Android requires both intervals to elapse, so the track rules apply "5 m or 2 s" instead.
const SAMPLING_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
} satisfies Location.LocationOptions;

const TASK_OPTIONS = {
  ...SAMPLING_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, and iOS does not resume updates that it paused at a fuel stop.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Ride in progress',
    notificationBody: 'Bendline is recording your route.',
    killServiceOnDestroy: false,
  },
} satisfies Location.LocationTaskOptions;

/** iOS reports a missing value as negative and Android as 0. The track rules judge a speed of 0. */
function convertLocations(locations: Location.LocationObject[]): Fix[] {
  return locations
    .filter(({ coords }) => coords.accuracy !== null && coords.accuracy > 0)
    .map(({ timestamp, coords: { latitude, longitude, accuracy, speed, heading } }) => ({
      lat: latitude,
      lng: longitude,
      timeMs: Math.round(timestamp),
      accuracyM: accuracy,
      speedMps: speed !== null && speed >= 0 ? speed : null,
      headingDeg: heading !== null && heading > 0 ? heading : null,
    }));
}

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (nativeSystemService.isInForeground()) return resolve();
    const unsubscribe = nativeSystemService.watchForeground((isInForeground) => {
      if (!isInForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

/** A refusal only hides the notification; the foreground service still runs. */
async function requestNotificationPermission() {
  if (Number(Platform.Version) >= FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION)
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
}

async function startBackgroundUpdates() {
  // Android rejects the start of a foreground service unless the activity is in the foreground.
  if (Platform.OS === 'android') {
    if (!(await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
      await waitForForeground();
      await requestNotificationPermission();
      await waitForForeground();
    } else if (!nativeSystemService.isInForeground()) return;
  }
  await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
}

/** Call at module scope: expo-task-manager unregisters a task that is undefined when its event arrives. */
export function createLocationService(crashReporter: CrashReporter): LocationService {
  let backgroundHandler: ((fixes: Fix[]) => Promise<void>) | undefined;

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error?.code === LOCATION_UNKNOWN_ERROR_CODE) return;
    // expo-task-manager only logs what a task throws.
    try {
      if (error) throw new Error(`Location task error ${error.code}: ${error.message}`);
      await backgroundHandler?.(convertLocations(data.locations));
    } catch (taskError) {
      crashReporter.reportError(taskError, 'location-task');
    }
  });

  return {
    async getAccess() {
      const [foreground, background, isEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        foreground: foreground.status,
        background: background.status,
        isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
        isEnabled,
      };
    },
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
      await waitForForeground();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
      await waitForForeground();
    },
    async watchPosition(onFix) {
      const subscription = await Location.watchPositionAsync(SAMPLING_OPTIONS, (location) => {
        for (const fix of convertLocations([location])) onFix(fix);
      });
      return () => subscription.remove();
    },
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    startBackgroundUpdates,
    async stopBackgroundUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
