import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../app-shell/runtime-context';
import { useViewerId } from '../../auth/session-context';
import { rideQueryKeys } from '../ride-query-keys';
import { createRideList } from './ride-list';
import { groupRidesByMonth } from './ride-months';

/** `bikeId` is read once: remount the component to change it. */
export function useRideList(bikeId: string | undefined) {
  const { rideStore, rideDownloader } = useRuntime();
  const accountId = useViewerId();
  const [rideList] = useState(() => createRideList(rideStore, rideDownloader, { accountId, bikeId }));
  useEffect(() => rideList.watchStore(), [rideList]);

  // The query schedules the refresh on mount, reconnect and foregrounding, and retries a 5xx.
  const { refetch } = useQuery({
    queryKey: rideQueryKeys.listRefresh(useId()),
    queryFn: () => rideList.refreshRides().then(() => null),
    staleTime: 0,
    gcTime: 0,
  });

  const { rides, incompleteMonthStartMs, isLoading, error } = useStore(rideList.state);
  const rows = useMemo(
    () => groupRidesByMonth(rides, incompleteMonthStartMs),
    [rides, incompleteMonthStartMs],
  );
  return {
    rows,
    isLoading,
    error,
    refreshRides: () => refetch(),
    prefetchRides: (visibleIndex: number) => void rideList.prefetchRides(visibleIndex),
  };
}
