import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';

const CARD_COUNT = 2;

export function BikeCardSkeletons({ className }: { className: string }) {
  return (
    <SkeletonGroup className={`gap-4 ${className}`}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton className="aspect-video" />
          <View className="gap-2 p-4">
            <Skeleton className="h-5 w-1/3 rounded-small" />
            <Skeleton className="h-3 w-2/3 rounded-small" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
