import type { RideListItem } from '@bendline/core/schemas/ride';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys';
import type { Runtime } from '../../app-shell/runtime';
import { useRuntime } from '../../app-shell/runtime-context';
import { useViewerId } from '../auth/session-context';
import { rideQueryKeys } from './ride-query-keys';
import { decodeRideTrack, type RideTrack } from './ride-track';
import type { DisplayPhoto } from './store/ride-store';

export interface RideDetail extends RideListItem, RideTrack {
  photos: DisplayPhoto[];
}

function createDownloadOptions({ rideDownloader }: Runtime, accountId: string, rideId: string) {
  return queryOptions({
    queryKey: rideQueryKeys.download(rideId),
    queryFn: () => rideDownloader.downloadRide(accountId, rideId).then(() => null),
    retry: false,
  });
}

async function loadTrack(runtime: Runtime, accountId: string, rideId: string): Promise<RideTrack | null> {
  const { rideStore, queryClient } = runtime;
  // A track never changes, so an edit or an uploaded photo does not decode it again.
  const loadedRide = queryClient.getQueryData<RideDetail | null>(queryKeys.ride(rideId));
  if (loadedRide) return { segments: loadedRide.segments, timedSegments: loadedRide.timedSegments };

  let encodedTrack = await rideStore.findTrack(accountId, rideId);
  if (!encodedTrack) {
    await queryClient.fetchQuery({ ...createDownloadOptions(runtime, accountId, rideId), staleTime: 0 });
    encodedTrack = await rideStore.findTrack(accountId, rideId);
  }
  const ride = await rideStore.findRide(accountId, rideId);
  return encodedTrack && ride && decodeRideTrack(encodedTrack, Date.parse(ride.startedAt));
}

async function loadRide(runtime: Runtime, accountId: string, rideId: string): Promise<RideDetail | null> {
  const track = await loadTrack(runtime, accountId, rideId);
  const [ride, photos] = await Promise.all([
    runtime.rideStore.findRide(accountId, rideId),
    runtime.rideStore.listPhotos(accountId, rideId),
  ]);
  return ride && track && { ...ride, ...track, photos };
}

/**
 * One of the viewer's rides, read from the phone and revalidated in the background. `data` is null for a
 * deleted ride. The query fails if the track is neither on the phone nor downloadable.
 */
export function useRide(rideId: string) {
  const runtime = useRuntime();
  const accountId = useViewerId();
  useQuery({ ...createDownloadOptions(runtime, accountId, rideId), notifyOnChangeProps: [] });
  return useQuery({
    queryKey: queryKeys.ride(rideId),
    queryFn: () => loadRide(runtime, accountId, rideId),
    // A decoded track can take many megabytes.
    gcTime: 0,
  });
}

/** A ride without its track and photos. It never uses the network; `data` is null if the ride is not stored. */
export function useRideListItem(rideId: string) {
  const { rideStore } = useRuntime();
  const accountId = useViewerId();
  return useQuery({
    queryKey: rideQueryKeys.listItem(rideId),
    queryFn: () => rideStore.findRide(accountId, rideId),
    gcTime: 0,
  });
}
