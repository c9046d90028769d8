import type { RideListItem } from '@bendline/core/schemas/ride';
import Calendar from 'lucide-react-native/icons/calendar';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { View } from 'react-native';
import { IconLabel } from '../../../components/IconLabel';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../format/dates';
import { SyncDetails } from '../../sync/SyncDetails';
import { SyncStatusLabel } from '../../sync/SyncStatusLabel';
import { useSyncStatusLookup } from '../../sync/use-sync-status';
import { useBikeName } from '../use-bike-name';

export function RideHeading({ ride }: { ride: RideListItem }) {
  const bikeName = useBikeName(ride.bikeId);
  const getSyncStatus = useSyncStatusLookup();
  const syncStatus = getSyncStatus(ride.id);

  return (
    <View className="gap-1.5">
      <Text role="heading" variant="title">
        {ride.title}
      </Text>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
        <IconLabel icon={Calendar} label={formatDateTime(ride.startedAt)} />
        {bikeName !== undefined && <IconLabel icon={Motorbike} label={bikeName} />}
        <SyncStatusLabel status={syncStatus} />
      </View>
      <SyncDetails rideId={ride.id} status={syncStatus} className="mt-2" />
    </View>
  );
}
