import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';

const ROW_COUNT = 5;

export function RideListSkeleton() {
  return (
    <SkeletonGroup className="gap-3 p-4">
      <Skeleton className="ml-1 h-7 w-36 rounded-small" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <Skeleton className="h-[100px] w-[100px] rounded-panel" />
          <View className="flex-1 gap-3">
            <Skeleton className="h-4 w-4/5 rounded-small" />
            <Skeleton className="h-3 w-1/2 rounded-small" />
            <Skeleton className="h-6 w-2/3 rounded-small" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
