import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatMonth } from '../../../format/dates';
import {
  formatCount,
  formatDistance,
  formatDuration,
  joinMeasurement,
  type Units,
} from '../../../format/measurements';
import { useUnits } from '../../settings/settings-store';
import type { MonthRow } from './ride-months';

function formatTotals(month: MonthRow, units: Units): string {
  const rideCount = formatCount(month.rideCount, 'ride');
  if (!month.isComplete) return `At least ${rideCount}`;
  const measurements = [formatDistance(month.distanceM, units), formatDuration(month.movingSeconds)];
  return [rideCount, ...measurements.map(joinMeasurement)].join(' · ');
}

export function MonthHeader({ month }: { month: MonthRow }) {
  const units = useUnits();
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5 pb-3 pt-4">
      <Text role="heading" variant="heading">
        {formatMonth(month.startMs)}
      </Text>
      <Text variant="smallStrong" color="muted">
        {formatTotals(month, units)}
      </Text>
    </View>
  );
}
