import type { LocationService } from '@bendline/client/src/services/location';
import type { Fix } from '@bendline/core/track/types';
import { useDeviceState } from './device-state';

const positionWatchers = new Set<(fix: Fix) => void>();
let backgroundHandler: ((fixes: Fix[]) => Promise<void>) | undefined;
// The recorder stops background updates just before it watches the position for the idle map.
// A watch without that call is therefore a foreground-only recording.
let wasBackgroundJustStopped = false;

function grantIfUndetermined(permission: 'foregroundPermission' | 'backgroundPermission') {
  if (useDeviceState.getState()[permission] === 'undetermined')
    useDeviceState.setState({ [permission]: 'granted' });
}

/** Delivers `fixes` to the receivers that a phone in the current state would deliver them to. */
export async function deliverFixBatch(fixes: Fix[]) {
  const device = useDeviceState.getState();
  if (device.foregroundPermission !== 'granted' || !device.isLocationEnabled) return;
  if (!device.isScreenLocked) for (const watcher of positionWatchers) for (const fix of fixes) watcher(fix);
  if (device.isBackgroundTaskRunning) await backgroundHandler?.(fixes);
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
    useDeviceState.setState({ isRecording: !wasBackgroundJustStopped });
    positionWatchers.add(onFix);
    return () => positionWatchers.delete(onFix);
  },
  setBackgroundHandler(handler) {
    backgroundHandler = handler;
  },
  async startBackgroundUpdates() {
    useDeviceState.setState({ isBackgroundTaskRunning: true, isRecording: true });
  },
  async stopBackgroundUpdates() {
    useDeviceState.setState({ isBackgroundTaskRunning: false, isRecording: false });
    wasBackgroundJustStopped = true;
    setTimeout(() => (wasBackgroundJustStopped = false));
  },
};
