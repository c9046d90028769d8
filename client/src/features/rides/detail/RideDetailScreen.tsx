import type { RideListItem } from '@bendline/core/schemas/ride';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { RideNotFound } from '../RideNotFound';
import { RideStats } from '../RideStats';
import { useRide, useRideListItem } from '../use-ride';
import { RideActions } from './RideActions';
import { RideContent } from './RideContent';
import { RideHeading } from './RideHeading';
import { RideWithoutTrack } from './RideWithoutTrack';

/** `ride` is what the phone already holds while the track loads. */
function RideDetailSkeleton({ ride }: { ride?: RideListItem | null }) {
  return (
    <View className="flex-1 gap-4 overflow-hidden p-4">
      {ride && <RideHeading ride={ride} />}
      <SkeletonGroup className="gap-4">
        {!ride && (
          <View className="gap-3">
            <Skeleton className="h-7 w-3/4 rounded-small" />
            <Skeleton className="h-3.5 w-1/2 rounded-small" />
          </View>
        )}
        <Card>
          <Skeleton className="h-72" />
          <Skeleton className="m-4 h-4 w-16 rounded-small" />
          <Skeleton className="mx-4 mb-4 h-28 rounded-control" />
        </Card>
      </SkeletonGroup>
      {ride && <RideStats ride={ride} />}
    </View>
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
    if (!error) return <RideDetailSkeleton ride={listItem} />;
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
