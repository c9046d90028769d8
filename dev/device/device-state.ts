import type { PermissionStatus } from '@bendline/client/src/services/location';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface DeviceState {
  /** A request turns 'undetermined' into 'granted', and leaves 'denied' unchanged. */
  foregroundPermission: PermissionStatus;
  backgroundPermission: PermissionStatus;
  isLocationPrecise: boolean;
  isLocationEnabled: boolean;
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
  isScreenLocked: boolean;
  isOffline: boolean;
  /** True while the "Ride in progress" notification would show. */
  isBackgroundTaskRunning: boolean;
  /** True while the app requests location for a ride, with or without the background task. */
  isRecording: boolean;
  /** True after the panel has killed the app. */
  isAppClosed: boolean;
  /** What the app last passed to the share sheet. */
  sharedText: string | null;
  /** How far simulated riding has moved the device clock ahead of real time. */
  clockOffsetMs: number;
}

const INITIAL_STATE: DeviceState = {
  foregroundPermission: 'undetermined',
  backgroundPermission: 'undetermined',
  isLocationPrecise: true,
  isLocationEnabled: true,
  isCameraDenied: false,
  isLibraryDenied: false,
  isScreenLocked: false,
  isOffline: false,
  isBackgroundTaskRunning: false,
  isRecording: false,
  isAppClosed: false,
  sharedText: null,
  clockOffsetMs: 0,
};

/** The simulated phone. It survives a reload, as a phone's state survives an app restart. */
export const useDeviceState = create(persist(() => INITIAL_STATE, { name: 'preview.device' }));

export function getDeviceTimeMs(): number {
  return Date.now() + useDeviceState.getState().clockOffsetMs;
}

/** The app leaves the foreground while the system settings are open, and rechecks them on its return. */
export function changeSystemSettings(changes: Partial<DeviceState>) {
  const { isScreenLocked } = useDeviceState.getState();
  useDeviceState.setState({ isScreenLocked: true });
  useDeviceState.setState({ ...changes, isScreenLocked });
}
