import type { PostPreview } from '@bendline/core/schemas/post';
import { View } from 'react-native';
import { Stat } from '../../components/Stat';
import { formatDistance, formatDuration } from '../../format/measurements';
import { useUnits } from '../settings/settings-store';

interface PostStatsProps {
  stats: Pick<PostPreview, 'distanceM' | 'movingSeconds'>;
  isLarge?: boolean;
}

export function PostStats({ stats, isLarge = false }: PostStatsProps) {
  const units = useUnits();
  return (
    <View className={`flex-row ${isLarge ? 'gap-6' : 'gap-4'}`}>
      <Stat label="Distance" isLarge={isLarge} {...formatDistance(stats.distanceM, units)} />
      <Stat label="Duration" isLarge={isLarge} {...formatDuration(stats.movingSeconds)} />
    </View>
  );
}
