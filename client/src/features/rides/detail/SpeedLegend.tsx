import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatSpeed, joinMeasurement } from '../../../format/measurements';
import { useUnits } from '../../settings/settings-store';
import { SPEED_COLORS, type SpeedScale } from './speed-lines';

export function SpeedLegend({ scale }: { scale: SpeedScale }) {
  const units = useUnits();
  const minLabel = formatSpeed(scale.minMps, units).value;
  const maxLabel = joinMeasurement(formatSpeed(scale.maxMps, units));
  return (
    <View
      accessible
      role="img"
      aria-label={`Route colours, from blue at ${minLabel} to red at ${maxLabel}`}
      className="flex-row items-center gap-2"
    >
      <Text variant="captionStrong" color="muted">
        {minLabel}
      </Text>
      <View className="h-2 w-24 flex-row gap-px overflow-hidden rounded-full">
        {SPEED_COLORS.map((color) => (
          <View key={color} className="flex-1" style={{ backgroundColor: color }} />
        ))}
      </View>
      <Text variant="captionStrong" color="muted">
        {maxLabel}
      </Text>
    </View>
  );
}
