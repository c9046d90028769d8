import { useTabPress } from '../../app-shell/use-tab-press';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAccount } from '../auth/use-account';
import { OwnProfile, SettingsButton } from './OwnProfile';

export function OwnProfileScreen() {
  const { refetch } = useAccount();
  useTabPress(() => void refetch());

  return (
    <Screen>
      <TabHeader title="Profile">
        <SettingsButton />
      </TabHeader>
      <OwnProfile />
    </Screen>
  );
}
