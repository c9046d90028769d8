import { useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatDistance, formatSpeed, formatStopwatch, joinMeasurement } from '../../../format/measurements';
import { useUnits } from '../../settings/settings-store';
import { useRecorderState } from '../recorder-context';
import { useElapsedSeconds } from '../use-elapsed-seconds';

const MAX_SPEED_FONT_SIZE = 136;

// Each component selects its formatted value, so a fix re-renders only the figures whose text changed.

export function SpeedStat({ className }: { className: string }) {
  const units = useUnits();
  const speed = useRecorderState(useShallow((state) => formatSpeed(state.speedMps, units)));
  const isKnown = useRecorderState((state) => state.speedMps !== null);
  // The largest size at which three digits fit beside the other figures.
  const fontSize = Math.min(MAX_SPEED_FONT_SIZE, Math.floor(useWindowDimensions().width / 3));

  return (
    <View accessible role="group" aria-label={`Speed: ${joinMeasurement(speed)}`} className={className}>
      <Text
        variant="numericHuge"
        color={isKnown ? 'text' : 'muted'}
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize }}
      >
        {speed.value}
      </Text>
      <Text variant="bodyStrong" color="muted" maxFontSizeMultiplier={1.2} className="-mt-2">
        {speed.unit}
      </Text>
    </View>
  );
}

export function DistanceStat({ className }: { className?: string }) {
  const units = useUnits();
  const distance = useRecorderState(useShallow((state) => formatDistance(state.stats.distanceM, units)));
  return <Stat label="Distance" isLarge {...distance} className={className} />;
}

export function ElapsedTimeStat({ className }: { className?: string }) {
  return <Stat label="Time" isLarge value={formatStopwatch(useElapsedSeconds())} className={className} />;
}
