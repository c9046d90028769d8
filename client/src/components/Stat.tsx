import { View } from 'react-native';
import { joinMeasurement, type Measurement } from '../format/measurements';
import { Text } from './Text';

interface StatProps extends Measurement {
  label: string;
  isLarge?: boolean;
  className?: string;
}

export function Stat({ label, value, unit, isLarge = false, className }: StatProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${joinMeasurement({ value, unit })}`}
      className={className}
    >
      <View className="flex-row items-baseline gap-1">
        <Text variant={isLarge ? 'numericLarge' : 'numeric'}>{value}</Text>
        {unit !== undefined && (
          <Text variant="smallStrong" color="muted" maxFontSizeMultiplier={1.2}>
            {unit}
          </Text>
        )}
      </View>
      <Text variant="overline" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}
