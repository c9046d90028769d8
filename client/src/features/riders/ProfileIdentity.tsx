import type { Account, Profile } from '@bendline/core/schemas/user';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { ProfileAvatar } from './ProfileAvatar';

function ProfileDetail({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} size={16} color="muted" />
      <Text variant="small" color="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function ProfileIdentity({ rider }: { rider: Account | Profile }) {
  const { bio, homeRegion, ridingSince } = rider;
  const followsViewer = 'followsViewer' in rider && rider.followsViewer;

  return (
    <View className="gap-2">
      <ProfileAvatar rider={rider} />
      <View>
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
          {homeRegion !== null && <ProfileDetail icon={MapPin} text={homeRegion} />}
          {ridingSince !== null && <ProfileDetail icon={CalendarDays} text={`Riding since ${ridingSince}`} />}
        </View>
      )}
    </View>
  );
}
