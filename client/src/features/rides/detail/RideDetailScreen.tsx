import { useLocalSearchParams } from 'expo-router';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { RideNotFound } from '../RideNotFound';
import { useRide, useRideListItem } from '../use-ride';
import { RideActions } from './RideActions';
import { RideContent } from './RideContent';
import { RideWithoutTrack } from './RideWithoutTrack';

function RideDetailSkeleton() {
  return (
    <SkeletonGroup className="gap-4 p-4">
      <Skeleton className="h-7 w-3/4 rounded-small" />
      <Skeleton className="h-3 w-1/2 rounded-small" />
      <Skeleton className="h-72 rounded-card" />
      <Skeleton className="h-40 rounded-card" />
    </SkeletonGroup>
  );
}

export function RideDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Unlike `error`, `failureReason` is set after the first timeout, while the query still retries.
  const { data: ride, failureReason: error, refetch } = useRide(id);
  const { data: listItem } = useRideListItem(id);
  const retryLoad = () => void refetch();

  function renderBody() {
    if (ride) return <RideContent ride={ride} />;
    if (ride === null) return <RideNotFound />;
    if (!error) return <RideDetailSkeleton />;
    if (listItem) return <RideWithoutTrack ride={listItem} error={error} onRetry={retryLoad} />;
    return <ErrorState error={error} onRetry={retryLoad} />;
  }

  return (
    <Screen>
      <Header title="Ride">{listItem && <RideActions ride={listItem} segments={ride?.segments} />}</Header>
      {renderBody()}
    </Screen>
  );
}
