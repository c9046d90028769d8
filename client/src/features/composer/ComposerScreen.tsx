import { idSchema } from '@bendline/core/schemas/common';
import { isShortRide, SHORT_RIDE_MESSAGE } from '@bendline/core/track/short-ride';
import { useLocalSearchParams } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { navigateBack } from '../../app-shell/navigation';
import { NotFoundScreen } from '../../app-shell/NotFoundScreen';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { RouteCardSkeleton } from '../../components/route/RouteCardSkeleton';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useRide } from '../rides/use-ride';
import { ComposerForm } from './ComposerForm';

const BACK_ACTION = { label: 'Go back', onPress: navigateBack };

function ComposerSkeleton() {
  return (
    <SkeletonGroup className="gap-2 p-4">
      <Skeleton className="h-4 w-16 rounded-small" />
      <Skeleton className="mb-3 h-24 rounded-control" />
      <Skeleton className="h-4 w-24 rounded-small" />
      <Skeleton className="h-12 rounded-full" />
      <Skeleton className="mb-3 h-4 w-4/5 rounded-small" />
      <Skeleton className="h-4 w-32 rounded-small" />
      <RouteCardSkeleton mapClassName="h-64" />
    </SkeletonGroup>
  );
}

function ComposerContent({ rideId }: { rideId: string }) {
  const { data: ride, error, refetch } = useRide(rideId);

  if (ride === undefined) {
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ComposerSkeleton />;
  }
  if (ride === null) {
    return (
      <EmptyState
        icon={RouteOff}
        title="This ride is gone"
        message="It was deleted, so it can't be posted."
        action={BACK_ACTION}
      />
    );
  }
  if (isShortRide(ride))
    return (
      <EmptyState
        icon={TimerOff}
        title="Too short to post"
        message={SHORT_RIDE_MESSAGE}
        action={BACK_ACTION}
      />
    );
  return <ComposerForm ride={ride} />;
}

export function ComposerScreen() {
  const rideId = idSchema.safeParse(useLocalSearchParams().rideId).data;
  if (rideId === undefined) return <NotFoundScreen />;
  return (
    <Screen>
      <Header title="New post" isModal />
      <ComposerContent rideId={rideId} />
    </Screen>
  );
}
