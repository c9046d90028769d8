import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function RecordScreen() {
  return (
    <Screen>
      <TabHeader title="Record" />
    </Screen>
  );
}
