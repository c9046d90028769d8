import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useRecorderState, useRideState } from './recorder-context';
import { RecoveryDialog } from './RecoveryDialog';

function ScreenWakeLock() {
  // Releasing the lock rejects once Android has destroyed the activity.
  useKeepAwake('ride-recording', { suppressDeactivateWarnings: true });
  return null;
}

/** What an unsaved ride needs on every tab: the wake lock, the recovery prompt and opening Ride Summary. */
export function ActiveRideHost() {
  const rideState = useRideState();
  const needsRecovery = useRecorderState((state) => state.ride?.needsRecovery ?? false);

  useEffect(() => {
    if (rideState === 'finished') router.navigate('/ride-summary');
  }, [rideState]);

  if (needsRecovery) return <RecoveryDialog />;
  return rideState === 'recording' && <ScreenWakeLock />;
}
