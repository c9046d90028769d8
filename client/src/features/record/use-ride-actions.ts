import { playHaptic } from '../../components/haptics';
import { useLocationRequests } from './permissions/use-location-access';
import { useRecorder } from './recorder-context';
import { useExclusiveAction } from './use-exclusive-action';

/** Press handlers for the ride's transitions. A new ride starts with `bikeId`. */
export function useRideActions(bikeId: string | null = null) {
  const recorder = useRecorder();
  const { requestForegroundAccess, requestBackgroundAccess } = useLocationRequests();

  return {
    startRide: useExclusiveAction('start-ride', async () => {
      if (!(await requestForegroundAccess())) return;
      await requestBackgroundAccess();
      await recorder.startRide(bikeId);
      playHaptic('success');
    }),
    pauseRide: useExclusiveAction('pause-ride', recorder.pauseRide),
    // A one-time permission can have expired during the pause.
    resumeRide: useExclusiveAction('resume-ride', async () => {
      if (await requestForegroundAccess()) await recorder.resumeRide();
    }),
    finishRide: useExclusiveAction('finish-ride', recorder.finishRide),
  };
}
