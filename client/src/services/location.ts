import type { Fix } from '@bendline/core/track/types';
import type { Unsubscribe } from './subscription';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationAccess {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the rider granted approximate location only. */
  isPrecise: boolean;
  /** The device-wide location switch. */
  isEnabled: boolean;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Delivers fixes only while the app is in the foreground. */
  watchPosition(onFix: (fix: Fix) => void): Promise<Unsubscribe>;
  /** Sets the receiver of background batches. Call it at start-up: batches can arrive with no UI mounted. */
  setBackgroundHandler(handler: (fixes: Fix[]) => Promise<void>): void;
  /**
   * Starts background delivery and the "Ride in progress" notification. Calling it again restarts both.
   * Android does either only in the foreground: a start waits for it, and a restart is skipped.
   */
  startBackgroundUpdates(): Promise<void>;
  /** Does nothing when background delivery is not running. */
  stopBackgroundUpdates(): Promise<void>;
}
