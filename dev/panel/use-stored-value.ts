import { useSyncExternalStore } from 'react';

function subscribeToStorage(listener: () => void) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** A localStorage value that the app in the iframe writes. */
export function useStoredValue(key: string): string | null {
  return useSyncExternalStore(subscribeToStorage, () => localStorage.getItem(key));
}
