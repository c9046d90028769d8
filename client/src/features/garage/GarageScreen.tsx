import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function GarageScreen() {
  return (
    <Screen>
      <TabHeader title="Garage" />
    </Screen>
  );
}
