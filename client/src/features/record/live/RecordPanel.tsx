import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useRecorderState } from '../recorder-context';
import { DistanceStat, ElapsedTimeStat, SpeedStat } from './LiveStats';
import { RideControls } from './RideControls';
import { RideStatePill } from './StatusPills';

export function RecordPanel({ bikeId }: { bikeId: string | null }) {
  const isLoaded = useRecorderState((state) => state.isLoaded);

  return (
    <View className="gap-4 rounded-t-card border border-b-0 border-border bg-card px-4 pb-4 pt-6">
      <View className="pointer-events-none absolute inset-x-0 -top-6 items-center">
        <RideStatePill />
      </View>
      <View className="flex-row items-center">
        <SpeedStat className="flex-1 items-center" />
        <View className="w-[44%] gap-2 border-l border-border pl-4">
          <DistanceStat />
          <ElapsedTimeStat />
        </View>
      </View>
      {isLoaded ? (
        <View className="flex-row gap-2">
          <RideControls bikeId={bikeId} />
        </View>
      ) : (
        <SkeletonGroup>
          <Skeleton className="h-[72px] rounded-panel" />
        </SkeletonGroup>
      )}
    </View>
  );
}
