import type { Account, Profile } from '@bendline/core/schemas/user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { IconLabel } from '../../components/IconLabel';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { ProfileAvatar } from './ProfileAvatar';

export function ProfileIdentity({ rider }: { rider: Account | Profile }) {
  const { bio, homeRegion, ridingSince } = rider;
  const followsViewer = 'followsViewer' in rider && rider.followsViewer;

  return (
    <View className="gap-2">
      <ProfileAvatar rider={rider} />
      <View className="gap-1">
        <Text role="heading" variant="title" className="text-center">
          {rider.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center justify-center gap-2">
          <Text color="muted">@{rider.handle}</Text>
          {followsViewer && <Pill label="Follows you" />}
        </View>
      </View>
      {bio !== null && <Text className="text-center">{bio}</Text>}
      {(homeRegion !== null || ridingSince !== null) && (
        <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
          {homeRegion !== null && <IconLabel variant="small" icon={MapPin} label={homeRegion} />}
          {ridingSince !== null && (
            <IconLabel variant="small" icon={CalendarDays} label={`Riding since ${ridingSince}`} />
          )}
        </View>
      )}
    </View>
  );
}
