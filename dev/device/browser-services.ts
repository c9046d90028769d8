import { expoImagePickerService } from '@bendline/client/src/services/adapters/image-picker.adapter';
import type { Services } from '@bendline/client/src/services/services';
import { BrowserMapView } from '../map/BrowserMapView';
import { browserFileService } from './browser-files';
import { changeSystemSettings, getDeviceTimeMs, useDeviceState } from './device-state';
import { localPushService } from './local-push';
import { OFFLINE_COOKIE } from './offline-cookie';
import { simulatedLocationService } from './simulated-location';

function watchDeviceFlag(flag: 'isOffline' | 'isScreenLocked', listener: (value: boolean) => void) {
  return useDeviceState.subscribe((state, previous) => {
    if (state[flag] !== previous[flag]) listener(state[flag]);
  });
}

function writeOfflineCookie(isOffline: boolean) {
  document.cookie = `${OFFLINE_COOKIE}=${isOffline}; path=/`;
}

writeOfflineCookie(useDeviceState.getState().isOffline);
watchDeviceFlag('isOffline', writeOfflineCookie);

export const browserServices: Services = {
  apiUrl: `${window.location.origin}/api`,
  location: simulatedLocationService,
  MapView: BrowserMapView,
  files: browserFileService,
  push: localPushService,
  imagePicker: {
    takePhoto: async () =>
      useDeviceState.getState().isCameraDenied ? { isDenied: true } : expoImagePickerService.takePhoto(),
    pickImages: async (maxCount) =>
      useDeviceState.getState().isLibraryDenied
        ? { isDenied: true }
        : expoImagePickerService.pickImages(maxCount),
    recoverPendingPhoto: async () => null,
  },
  network: {
    watchConnectivity(listener) {
      listener(!useDeviceState.getState().isOffline);
      return watchDeviceFlag('isOffline', (isOffline) => listener(!isOffline));
    },
  },
  secrets: {
    getSecret: async (key) => localStorage.getItem(key),
    setSecret: async (key, value) => localStorage.setItem(key, value),
    deleteSecret: async (key) => localStorage.removeItem(key),
  },
  share: {
    async shareText(message) {
      useDeviceState.setState({ sharedText: message });
      await navigator.clipboard.writeText(message);
    },
    async shareTextFile({ name, mimeType, text }) {
      useDeviceState.setState({ sharedText: name });
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
  },
  system: {
    getCurrentTimeMs: getDeviceTimeMs,
    // The simulator advances the clock to make time pass, which is not a clock change.
    getMonotonicTimeMs: getDeviceTimeMs,
    isInForeground: () => !useDeviceState.getState().isScreenLocked,
    watchForeground: (listener) => watchDeviceFlag('isScreenLocked', (isLocked) => listener(!isLocked)),
    // Stands for a rider who allows everything in the system settings.
    async openSettings() {
      changeSystemSettings({
        foregroundPermission: 'granted',
        backgroundPermission: 'granted',
        isLocationPrecise: true,
        isLocationEnabled: true,
        isCameraDenied: false,
        isLibraryDenied: false,
      });
    },
  },
  crashReporter: { reportError: (error, operation) => console.error(`Crash report (${operation}):`, error) },
};
