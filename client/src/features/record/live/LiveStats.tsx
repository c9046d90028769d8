import { useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatDistance, formatSpeed, formatStopwatch, joinMeasurement } from '../../../format/measurements';
import { useUnits } from '../../settings/settings-store';
import { useRecorderState, useRideState } from '../recorder-context';
import { useElapsedSeconds } from '../use-elapsed-seconds';

const MAX_SPEED_FONT_SIZE = 136;
const COMPACT_SPEED_FONT_SIZE = 60;

interface LiveStatProps {
  isLarge?: boolean;
  className?: string;
}

/** Drawn, because the font's dash is a solid block at this size. */
function BlankSpeed({ fontSize }: { fontSize: number }) {
  const dashStyle = { width: fontSize * 0.3, height: fontSize * 0.05 };
  return (
    <View className="flex-row items-center" style={{ height: fontSize, gap: fontSize * 0.1 }}>
      <View className="rounded-full bg-muted" style={dashStyle} />
      <View className="rounded-full bg-muted" style={dashStyle} />
    </View>
  );
}

// Each component selects its formatted value, so a fix re-renders only the figures whose text changed.

export function SpeedStat({ isCompact = false, className }: { isCompact?: boolean; className: string }) {
  const units = useUnits();
  const speed = useRecorderState(useShallow((state) => formatSpeed(state.speedMps, units)));
  const isKnown = useRecorderState((state) => state.speedMps !== null);
  // Muted, so that a paused ride does not look like a recording one at a glance.
  const color = useRideState() === 'paused' ? 'muted' : 'text';
  // The largest size at which three digits fit beside the other figures.
  const regularFontSize = Math.min(MAX_SPEED_FONT_SIZE, Math.floor(useWindowDimensions().width / 3));
  const fontSize = isCompact ? COMPACT_SPEED_FONT_SIZE : regularFontSize;

  return (
    <View accessible role="group" aria-label={`Speed: ${joinMeasurement(speed)}`} className={className}>
      {isKnown ? (
        <Text variant="numericHuge" color={color} style={{ fontSize, lineHeight: fontSize }}>
          {speed.value}
        </Text>
      ) : (
        <BlankSpeed fontSize={fontSize} />
      )}
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color="muted"
        maxFontSizeMultiplier={1.2}
        className={isCompact ? 'mb-1.5' : '-mt-2'}
      >
        {speed.unit}
      </Text>
    </View>
  );
}

export function DistanceStat(props: LiveStatProps) {
  const units = useUnits();
  const distance = useRecorderState(useShallow((state) => formatDistance(state.stats.distanceM, units)));
  return <Stat label="Distance" {...distance} {...props} />;
}

export function ElapsedTimeStat(props: LiveStatProps) {
  return <Stat label="Time" value={formatStopwatch(useElapsedSeconds())} {...props} />;
}
