import type { Unsubscribe } from './subscription';

export interface SystemService {
  /** The clock that stamps fixes. Ride timing uses it instead of `Date.now()`. */
  getCurrentTimeMs(): number;
  isInForeground(): boolean;
  watchForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
