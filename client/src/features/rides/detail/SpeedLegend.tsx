import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatSpeed, joinMeasurement } from '../../../format/measurements';
import { useUnits } from '../../settings/settings-store';
import { SPEED_COLORS } from './speed-lines';

export function SpeedLegend({ topSpeedMps }: { topSpeedMps: number }) {
  const topSpeed = joinMeasurement(formatSpeed(topSpeedMps, useUnits()));
  return (
    <View
      accessible
      role="img"
      aria-label={`Route colours, from blue at 0 to red at ${topSpeed}`}
      className="flex-row items-center gap-2"
    >
      <Text variant="captionStrong" color="muted">
        0
      </Text>
      <View className="h-2 w-24 flex-row gap-px overflow-hidden rounded-full">
        {SPEED_COLORS.map((color) => (
          <View key={color} className="flex-1" style={{ backgroundColor: color }} />
        ))}
      </View>
      <Text variant="captionStrong" color="muted">
        {topSpeed}
      </Text>
    </View>
  );
}
