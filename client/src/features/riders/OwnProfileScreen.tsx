import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OwnProfileScreen() {
  return (
    <Screen>
      <TabHeader title="Profile" />
    </Screen>
  );
}
