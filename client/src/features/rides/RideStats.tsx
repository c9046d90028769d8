import type { RideListItem } from '@bendline/core/schemas/ride';
import type { TrackStats } from '@bendline/core/track/types';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { BendsPill } from '../../components/route/BendsPill';
import { Stat } from '../../components/Stat';
import { formatDistance, formatDuration, formatSpeed } from '../../format/measurements';
import { useUnits } from '../settings/settings-store';

interface RideStatsProps {
  ride: TrackStats & Pick<RideListItem, 'elapsedSeconds' | 'bends'>;
}

export function RideStats({ ride }: RideStatsProps) {
  const units = useUnits();
  const averageSpeedMps = ride.movingSeconds > 0 ? ride.avgSpeedMps : null;

  return (
    <Card className="px-5">
      <View className="flex-row flex-wrap items-center justify-between gap-3 py-4">
        <Stat label="Distance" isLarge {...formatDistance(ride.distanceM, units)} />
        {ride.distanceM > 0 && <BendsPill bends={ride.bends} />}
      </View>
      <View className="flex-row flex-wrap gap-y-4 border-t border-border py-4">
        <Stat label="Moving time" className="w-1/2" {...formatDuration(ride.movingSeconds)} />
        <Stat label="Elapsed time" className="w-1/2" {...formatDuration(ride.elapsedSeconds)} />
        <Stat label="Average speed" className="w-1/2" {...formatSpeed(averageSpeedMps, units)} />
        <Stat label="Top speed" className="w-1/2" {...formatSpeed(ride.maxSpeedMps, units)} />
      </View>
    </Card>
  );
}
