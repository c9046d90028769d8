import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useIsShortScreen } from '../../../components/use-is-short-screen';
import { useRecorderState } from '../recorder-context';
import { DistanceStat, ElapsedTimeStat, SpeedStat } from './LiveStats';
import { RideControls } from './RideControls';
import { RideStatePill } from './StatusPills';

function RegularStats() {
  return (
    <View className="flex-row items-center">
      <SpeedStat className="-mt-4 flex-1 items-center" />
      <View className="w-[44%] gap-2 border-l border-border pl-4">
        <DistanceStat isLarge />
        <ElapsedTimeStat isLarge />
      </View>
    </View>
  );
}

function CompactStats() {
  return (
    <View className="flex-row items-center gap-2">
      <SpeedStat isCompact className="w-[40%] flex-row items-end gap-1" />
      <DistanceStat className="flex-1" />
      <ElapsedTimeStat className="flex-1" />
    </View>
  );
}

export function RecordPanel({ bikeId }: { bikeId: string | null }) {
  const isLoaded = useRecorderState((state) => state.isLoaded);
  const isCompact = useIsShortScreen();
  const controlsHeightClass = isCompact ? 'h-16' : 'h-[72px]';

  return (
    <View
      className={`rounded-t-card border border-b-0 border-border bg-card px-4 ${isCompact ? 'gap-2 pb-3 pt-3' : 'gap-4 pb-4 pt-6'}`}
    >
      <View
        className={`pointer-events-none absolute inset-x-0 items-center ${isCompact ? '-top-[18px]' : '-top-6'}`}
      >
        <RideStatePill isCompact={isCompact} />
      </View>
      {isCompact ? <CompactStats /> : <RegularStats />}
      {isLoaded ? (
        <View className={`flex-row gap-2 ${controlsHeightClass}`}>
          <RideControls bikeId={bikeId} />
        </View>
      ) : (
        <SkeletonGroup>
          <Skeleton className={`rounded-panel ${controlsHeightClass}`} />
        </SkeletonGroup>
      )}
    </View>
  );
}
