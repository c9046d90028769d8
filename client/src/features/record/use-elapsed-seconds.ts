import { computeElapsedSeconds } from '@bendline/core/track/ride-state';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../app-shell/runtime-context';
import { useRecorder } from './recorder-context';

// Shorter than a second, so that timer drift never skips a displayed value.
const POLL_INTERVAL_MS = 250;

/** Re-renders the caller once a second while recording; 0 without a ride. */
export function useElapsedSeconds(): number {
  const { store } = useRecorder();
  const { system } = useServices();
  const readSeconds = useCallback(() => {
    const { ride } = store.getState();
    return ride ? computeElapsedSeconds(ride.status, system.getCurrentTimeMs()) : 0;
  }, [store, system]);
  const [seconds, setSeconds] = useState(readSeconds);

  useEffect(() => {
    const interval = setInterval(() => setSeconds(readSeconds()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [readSeconds]);

  return seconds;
}
