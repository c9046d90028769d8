import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DiscoverScreen() {
  return (
    <Screen>
      <TabHeader title="Discover" />
    </Screen>
  );
}
