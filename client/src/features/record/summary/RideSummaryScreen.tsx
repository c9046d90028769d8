import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import type { ActiveRide } from '../engine/recorder-types';
import { useRecorder, useRecorderState } from '../recorder-context';
import { SummaryContent } from './SummaryContent';

function SummarySkeleton() {
  return (
    <SkeletonGroup className="gap-4 p-4">
      <Skeleton className="h-64 rounded-card" />
      <Skeleton className="h-56 rounded-card" />
    </SkeletonGroup>
  );
}

function SummaryLoader({ activeRide }: { activeRide: ActiveRide }) {
  const recorder = useRecorder();
  const { id, bikeId, photos, draft } = activeRide;
  const { data, error, refetch } = useQuery({
    queryKey: ['finishedRide', id],
    queryFn: recorder.loadFinishedRide,
    // The track of a finished ride never changes, and is too large to keep after the screen closes.
    staleTime: 'static',
    gcTime: 0,
  });

  if (data) return <SummaryContent ride={{ ...data, bikeId, photos }} draft={draft} />;
  return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SummarySkeleton />;
}

/** Retains the ride after it is saved or discarded, so that the screen keeps its content while it closes. */
function useLastFinishedRide(): ActiveRide | null {
  const finishedRide = useRecorderState(({ ride }) => (ride?.status.state === 'finished' ? ride : null));
  const [lastRide, setLastRide] = useState(finishedRide);
  if (finishedRide && finishedRide !== lastRide) setLastRide(finishedRide);
  return lastRide;
}

export function RideSummaryScreen() {
  const isLoaded = useRecorderState((state) => state.isLoaded);
  const activeRide = useLastFinishedRide();

  return (
    <Screen>
      <Header title="Ride summary" isModal />
      {activeRide && <SummaryLoader activeRide={activeRide} />}
      {!isLoaded && <SummarySkeleton />}
      {isLoaded && !activeRide && (
        <EmptyState
          icon={Flag}
          title="No ride to save"
          message="Finish a ride and its summary appears here."
          action={{ label: 'Go to Record', onPress: () => router.dismissTo('/record') }}
        />
      )}
    </Screen>
  );
}
