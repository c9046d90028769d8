import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Route from 'lucide-react-native/icons/route';
import { EmptyState } from '../../components/EmptyState';
import type { ProfileTab } from './use-profile-items';

const SHARE_RIDE_ACTION = { label: 'Share a ride', onPress: () => router.push('/rides') };

const EMPTY_STATES = {
  rides: {
    icon: Route,
    title: 'No posted rides',
    visitorMessage: "This rider hasn't shared a public ride yet.",
    ownerMessage: 'Rides stay private until you post them.',
    ownerAction: SHARE_RIDE_ACTION,
  },
  garage: {
    icon: Motorbike,
    title: 'No bikes yet',
    visitorMessage: "This rider hasn't added a bike yet.",
    ownerMessage: 'Show other riders what you ride.',
    ownerAction: { label: 'Add bike', onPress: () => router.push('/bike-editor') },
  },
  photos: {
    icon: Images,
    title: 'No photos yet',
    visitorMessage: 'Photos from their public rides appear here.',
    ownerMessage: 'Photos that you post with a ride appear here.',
    ownerAction: SHARE_RIDE_ACTION,
  },
};

interface ProfileTabEmptyStateProps {
  tab: ProfileTab;
  isOwnProfile: boolean;
  onReload: () => void;
}

export function ProfileTabEmptyState({ tab, isOwnProfile, onReload }: ProfileTabEmptyStateProps) {
  const { icon, title, visitorMessage, ownerMessage, ownerAction } = EMPTY_STATES[tab];
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={isOwnProfile ? ownerMessage : visitorMessage}
      action={isOwnProfile ? ownerAction : { label: 'Check again', onPress: onReload }}
    />
  );
}
