import { useState } from 'react';
import { useViewerId } from '../../auth/session-context';
import { useSettings } from '../../settings/settings-store';
import { useRecorder, useRecorderState } from '../recorder-context';

/** The bike of the active ride, or else of the next one, which starts out as the rider's default bike. */
export function useRideBike() {
  const recorder = useRecorder();
  const viewerId = useViewerId();
  const defaultBikeId = useSettings((settings) => settings.defaultBikeIds[viewerId] ?? null);
  const ride = useRecorderState((state) => state.ride);
  const [nextRide, setNextRide] = useState<{ bikeId: string | null } | null>(null);
  // A selection applies to one ride.
  if (ride && nextRide) setNextRide(null);

  function selectBike(bikeId: string | null) {
    if (ride) void recorder.setBike(bikeId);
    else setNextRide({ bikeId });
  }

  const selection = ride ?? nextRide;
  return { bikeId: selection ? selection.bikeId : defaultBikeId, selectBike };
}
