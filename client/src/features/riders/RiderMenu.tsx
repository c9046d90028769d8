import type { Profile } from '@bendline/core/schemas/user';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useCloseScreen } from '../../app-shell/use-close-screen';
import { ActionMenu } from '../../components/ActionMenu';
import type { ListRowProps } from '../../components/ListRow';
import { useBlockRider } from './use-block-rider';
import { useRemoveFollower } from './use-remove-follower';

export function RiderMenu({ rider }: { rider: Profile }) {
  const blockRider = useBlockRider();
  const removeFollower = useRemoveFollower();
  const closeScreen = useCloseScreen();

  async function blockAndCloseScreen() {
    if (await blockRider(rider)) closeScreen();
  }

  const removeAction = {
    label: 'Remove follower',
    icon: UserMinus,
    onPress: () => void removeFollower(rider),
  };
  const actions: ListRowProps[] = [
    {
      label: 'Report rider',
      icon: Flag,
      onPress: () => router.push(`/report?targetType=user&targetId=${rider.id}`),
    },
    { label: 'Block rider', icon: Ban, isDestructive: true, onPress: () => void blockAndCloseScreen() },
  ];
  return (
    <ActionMenu title="Rider options" actions={rider.followsViewer ? [removeAction, ...actions] : actions} />
  );
}
