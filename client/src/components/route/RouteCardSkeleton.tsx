import { View } from 'react-native';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

/** A map above two figures. Render inside a `SkeletonGroup`; `mapClassName` sets the map's height. */
export function RouteCardSkeleton({ mapClassName }: { mapClassName: string }) {
  return (
    <Card>
      <Skeleton className={mapClassName} />
      <View className="flex-row gap-6 p-4">
        <Skeleton className="h-12 w-20 rounded-small" />
        <Skeleton className="h-12 w-20 rounded-small" />
      </View>
    </Card>
  );
}
