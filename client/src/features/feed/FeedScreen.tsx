import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function FeedScreen() {
  return (
    <Screen>
      <TabHeader title="Feed" />
    </Screen>
  );
}
