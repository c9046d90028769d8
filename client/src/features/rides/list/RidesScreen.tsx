import { router, useLocalSearchParams } from 'expo-router';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { Banner } from '../../../components/Banner';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useBikeName } from '../use-bike-name';
import { RideList } from './RideList';

export function RidesScreen() {
  const { bikeId } = useLocalSearchParams<{ bikeId?: string }>();
  const bikeName = useBikeName(bikeId);

  return (
    <Screen>
      <Header title="Rides" />
      {bikeId !== undefined && (
        <Banner
          className="mx-4 mb-1 mt-3"
          icon={Motorbike}
          message={`Rides on ${bikeName ?? 'one bike'}`}
          action={{ label: 'Show all', onPress: () => router.setParams({ bikeId: undefined }) }}
        />
      )}
      <RideList key={bikeId} bikeId={bikeId} />
    </Screen>
  );
}
