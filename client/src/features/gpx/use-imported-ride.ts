import type { ImportedRide } from '@bendline/core/gpx/gpx-import';
import { isSameTrack, MAX_START_DELAY_MS } from '@bendline/core/track/same-track';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { queryKeys } from '../../api/query-keys';
import { useRuntime } from '../../app-shell/runtime-context';
import { showErrorToast } from '../../components/toast';
import { useViewerId } from '../auth/session-context';
import { suggestRideTitle } from '../record/summary/suggested-title';

/** Saves an imported track as a ride, unless the same track is already one. `savedRideId` is null until then. */
export function useImportedRide(ride: ImportedRide, name: string | null) {
  const { rideStore, queryClient } = useRuntime();
  const accountId = useViewerId();
  const { startedAtMs, stats } = ride;
  const queryKey = queryKeys.importedRide(startedAtMs, stats.distanceM);

  async function findSavedRideId(): Promise<string | null> {
    const candidates = await rideStore.listRides(
      { accountId },
      { fromMs: startedAtMs - MAX_START_DELAY_MS, beforeMs: startedAtMs + 1 },
    );
    return (
      candidates.find((candidate) => isSameTrack(candidate, { startedAtMs, distanceM: stats.distanceM }))
        ?.id ?? null
    );
  }

  const { data: savedRideId } = useQuery({ queryKey, queryFn: findSavedRideId, gcTime: 0 });
  const save = useMutation({
    // One scope runs saves in sequence, so two copies of a file cannot both pass the check.
    scope: { id: 'import-gpx' },
    async mutationFn() {
      if (await findSavedRideId()) return;
      const title = name ?? suggestRideTitle(startedAtMs);
      await rideStore.saveRide(accountId, {
        ...ride,
        id: randomUUID(),
        title,
        note: null,
        bikeId: null,
        photos: [],
        isImported: true,
      });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: showErrorToast,
  });

  return { savedRideId, isSaving: save.isPending, wasSavedNow: save.isSuccess, saveRide: save.mutate };
}
