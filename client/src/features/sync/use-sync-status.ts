import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useRuntime } from '../../app-shell/runtime-context';
import { useViewerId } from '../auth/session-context';
import { rideQueryKeys } from '../rides/ride-query-keys';

export interface SyncStatus {
  state: 'local' | 'uploading' | 'failed' | 'synced';
  /** Written for riders. Null unless `state` is 'failed'. */
  errorMessage: string | null;
}

/** Returns a function from a ride's id to its status, which is undefined until the queue has been read. */
export function useSyncStatusLookup(): (rideId: string) => SyncStatus | undefined {
  const { rideStore, uploadQueue } = useRuntime();
  const accountId = useViewerId();
  const uploadingRideId = useStore(uploadQueue.progress, (progress) => progress.rideId);
  const { data: unsentRides } = useQuery({
    queryKey: rideQueryKeys.unsentRides,
    queryFn: () => rideStore.listUnsentRides(accountId),
    // A cached result from an earlier screen would show a new ride as synced.
    gcTime: 0,
  });

  return (rideId) => {
    if (!unsentRides) return undefined;
    const unsentRide = unsentRides.find((ride) => ride.rideId === rideId);
    if (!unsentRide) return { state: 'synced', errorMessage: null };
    if (unsentRide.errorMessage !== null) return { state: 'failed', errorMessage: unsentRide.errorMessage };
    return { state: rideId === uploadingRideId ? 'uploading' : 'local', errorMessage: null };
  };
}
