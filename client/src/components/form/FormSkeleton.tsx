import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../Skeleton';

const FIELD_COUNT = 4;

export function FormSkeleton() {
  return (
    <SkeletonGroup className="gap-5 p-4">
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-4 w-24 rounded-small" />
          <Skeleton className="h-[52px] rounded-control" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
