import { useSyncExternalStore } from 'react';
import { formatRelativeTime } from '../../format/dates';

const UPDATE_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void) {
  const interval = setInterval(listener, UPDATE_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** `formatRelativeTime` for a component that can stay mounted for hours. */
export function useRelativeTime(time: string): string {
  return useSyncExternalStore(subscribeToClock, () => formatRelativeTime(time));
}
