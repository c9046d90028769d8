import type { Unsubscribe } from './subscription';

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. An unknown state counts as online. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
