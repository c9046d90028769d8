import type { Unsubscribe } from './subscription';

/** `app` holds this app's permissions, and `location` the device-wide location switch. */
export type SettingsPage = 'app' | 'location';

export interface SystemService {
  /** The clock that stamps fixes. Ride timing uses it instead of `Date.now()`. */
  getCurrentTimeMs(): number;
  /** Unaffected by setting the clock. It has any origin, and may stop while the phone sleeps. */
  getMonotonicTimeMs(): number;
  isInForeground(): boolean;
  watchForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Opens the system settings. `page` defaults to 'app'. */
  openSettings(page?: SettingsPage): Promise<void>;
}
