import dayjs from 'dayjs';
import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../components/Text';
import { formatDistance, formatSpeed, joinMeasurement, type Units } from '../../../format/measurements';
import { useUnits } from '../../settings/settings-store';
import { findNearestSampleIndex, type SpeedSample } from './speed-profile';
import type { SpeedView } from './speed-view';
import { SpeedLegend } from './SpeedLegend';
import { PLOT_HEIGHT, SpeedPlot } from './SpeedPlot';

const SCREEN_READER_STEP_COUNT = 20;

interface SpeedChartProps {
  speedView: SpeedView;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

function describeSample({ speedMps, distanceM, point }: SpeedSample, units: Units): string {
  const speed = joinMeasurement(formatSpeed(speedMps, units));
  const distance = joinMeasurement(formatDistance(distanceM, units));
  return `${speed} at ${distance} · ${dayjs(point.timeMs).format('HH:mm')}`;
}

/** Speed over distance. A tap or a horizontal drag selects a sample; a vertical drag scrolls the page. */
export function SpeedChart({ speedView: { samples, scale }, selectedIndex, onSelect }: SpeedChartProps) {
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const totalDistanceM = samples.at(-1)?.distanceM ?? 0;
  const selectedSample = selectedIndex === null ? undefined : samples[selectedIndex];
  const caption = selectedSample ? describeSample(selectedSample, units) : 'Touch to see it on the map';

  const selectAtTouch = ({ x }: { x: number }) =>
    onSelect(findNearestSampleIndex(samples, (x / width) * totalDistanceM));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(selectAtTouch),
    Gesture.Tap().runOnJS(true).maxDistance(12).onEnd(selectAtTouch),
  );

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index = (selectedIndex ?? 0) + direction * Math.ceil(samples.length / SCREEN_READER_STEP_COUNT);
    onSelect(Math.max(0, Math.min(samples.length - 1, index)));
  }

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="bodyStrong">
          Speed
        </Text>
        <SpeedLegend scale={scale} />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS does not map role="slider" to the trait that enables these actions.
          accessibilityRole="adjustable"
          aria-label="Speed along the ride"
          aria-valuemin={0}
          aria-valuemax={samples.length - 1}
          aria-valuenow={selectedIndex ?? 0}
          aria-valuetext={caption}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepSelection}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={{ height: PLOT_HEIGHT }}
        >
          <SpeedPlot
            samples={samples}
            totalDistanceM={totalDistanceM}
            scale={scale}
            selectedSample={selectedSample}
            width={width}
          />
        </View>
      </GestureDetector>
      <View className="flex-row justify-between gap-3">
        <Text
          variant={selectedSample ? 'smallStrong' : 'small'}
          color={selectedSample ? 'text' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="flex-1"
        >
          {caption}
        </Text>
        <Text variant="small" color="muted" maxFontSizeMultiplier={1.2}>
          {joinMeasurement(formatDistance(totalDistanceM, units))}
        </Text>
      </View>
    </View>
  );
}
