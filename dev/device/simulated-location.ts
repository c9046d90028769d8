import type { LocationService } from '@bendline/client/src/services/location';
import type { Fix } from '@bendline/core/track/types';
import { useDeviceState } from './device-state';

const positionWatchers = new Set<(fix: Fix) => void>();
let backgroundHandler: ((fixes: Fix[]) => Promise<void>) | undefined;

function grantIfUndetermined(permission: 'foregroundPermission' | 'backgroundPermission') {
  if (useDeviceState.getState()[permission] === 'undetermined')
    useDeviceState.setState({ [permission]: 'granted' });
}

/** Delivers a fix to the receivers that a phone in the current state would deliver it to. */
export async function deliverFix(fix: Fix) {
  const device = useDeviceState.getState();
  if (device.foregroundPermission !== 'granted' || !device.isLocationEnabled) return;
  if (!device.isScreenLocked) for (const watcher of positionWatchers) watcher(fix);
  if (device.isBackgroundTaskRunning) await backgroundHandler?.([fix]);
}

export const simulatedLocationService: LocationService = {
  async getAccess() {
    const device = useDeviceState.getState();
    return {
      foreground: device.foregroundPermission,
      background: device.backgroundPermission,
      isPrecise: device.isLocationPrecise,
      isEnabled: device.isLocationEnabled,
    };
  },
  requestForegroundPermission: async () => grantIfUndetermined('foregroundPermission'),
  requestBackgroundPermission: async () => grantIfUndetermined('backgroundPermission'),
  async watchPosition(onFix) {
    positionWatchers.add(onFix);
    return () => positionWatchers.delete(onFix);
  },
  setBackgroundHandler(handler) {
    backgroundHandler = handler;
  },
  async startBackgroundUpdates() {
    useDeviceState.setState({ isBackgroundTaskRunning: true });
  },
  async stopBackgroundUpdates() {
    useDeviceState.setState({ isBackgroundTaskRunning: false });
  },
};
