import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { RouteMap } from '../../../components/route/RouteMap';
import type { MapMarker } from '../../../services/map';
import { useTheme } from '../../../theme/theme-context';
import type { RideDetail } from '../use-ride';
import { createCasingLines } from './speed-lines';
import type { SpeedSample } from './speed-profile';
import { createSpeedView } from './speed-view';
import { SpeedChart } from './SpeedChart';

const SELECTION_CONTENT = (
  <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-text bg-translucent">
    <View className="h-3.5 w-3.5 rounded-full bg-text" />
  </View>
);

function createSelectionMarker({ point }: SpeedSample): MapMarker {
  return {
    id: 'chart-selection',
    coordinate: point,
    content: SELECTION_CONTENT,
    accessibilityLabel: 'Point selected on the speed chart',
    zIndex: 4,
  };
}

interface RideRouteCardProps {
  ride: RideDetail;
  onPhotoPress: (index: number) => void;
}

/** The map and the speed chart. A ride without speeds gets the plain route line and no chart. */
export function RideRouteCard({ ride, onPhotoPress }: RideRouteCardProps) {
  const { timedSegments, distanceM, maxSpeedMps } = ride;
  const casingColor = useTheme().colors.page;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const speedView = useMemo(
    () => createSpeedView({ timedSegments, distanceM, maxSpeedMps }),
    [timedSegments, distanceM, maxSpeedMps],
  );
  const lines = useMemo(
    () => (speedView ? [...createCasingLines(speedView.lines, casingColor), ...speedView.lines] : undefined),
    [speedView, casingColor],
  );
  const selectedSample = selectedIndex === null ? undefined : speedView?.samples[selectedIndex];

  return (
    <Card>
      <RouteMap
        segments={ride.segments}
        lines={lines}
        photos={ride.photos}
        markers={selectedSample && [createSelectionMarker(selectedSample)]}
        onPhotoPress={onPhotoPress}
        className={ride.segments.length > 0 ? 'h-72' : 'h-40'}
      />
      {speedView && (
        <SpeedChart speedView={speedView} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      )}
    </Card>
  );
}
