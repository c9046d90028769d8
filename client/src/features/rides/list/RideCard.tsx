import type { RideListItem } from '@bendline/core/schemas/ride';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { RouteThumbnail } from '../../../components/route/RouteThumbnail';
import { IconLabel } from '../../../components/IconLabel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDateTime } from '../../../format/dates';
import { formatCount, formatDistance, formatDuration, type Measurement } from '../../../format/measurements';
import { useUnits } from '../../settings/settings-store';
import { SyncDetails } from '../../sync/SyncDetails';
import { SyncStatusLabel } from '../../sync/SyncStatusLabel';
import { useSyncStatusLookup } from '../../sync/use-sync-status';

function InlineMeasurement({ value, unit }: Measurement) {
  return (
    <Text variant="numeric">
      {value}{' '}
      <Text variant="smallStrong" color="muted" maxFontSizeMultiplier={1.2}>
        {unit}
      </Text>
    </Text>
  );
}

export function RideCard({ ride }: { ride: RideListItem }) {
  const units = useUnits();
  const getSyncStatus = useSyncStatusLookup();
  const syncStatus = getSyncStatus(ride.id);

  return (
    <Card className="mx-4 mb-3">
      <Touchable
        onPress={() => router.push(`/ride/${ride.id}`)}
        className="flex-row items-center gap-3 p-2.5"
      >
        <RouteThumbnail
          route={ride.thumbnailRoute}
          strokeWidth={6}
          className="h-[100px] w-[100px] rounded-panel border border-border bg-page p-1.5"
        />
        <View className="flex-1 pr-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {ride.title}
          </Text>
          <Text variant="caption" color="muted">
            {formatDateTime(ride.startedAt)}
          </Text>
          <View className="my-1 flex-row flex-wrap gap-x-4">
            <InlineMeasurement {...formatDistance(ride.distanceM, units)} />
            <InlineMeasurement {...formatDuration(ride.movingSeconds)} />
          </View>
          <View className="min-h-4 flex-row flex-wrap gap-x-3 gap-y-1">
            <SyncStatusLabel status={syncStatus} />
            {ride.photoCount > 0 && <IconLabel icon={Images} label={formatCount(ride.photoCount, 'photo')} />}
          </View>
        </View>
      </Touchable>
      <SyncDetails rideId={ride.id} status={syncStatus} className="px-2.5 pb-2.5" />
    </Card>
  );
}
