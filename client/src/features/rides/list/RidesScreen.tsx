import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useBikeName } from '../use-bike-name';
import { RideList } from './RideList';

export function RidesScreen() {
  const { bikeId } = useLocalSearchParams<{ bikeId?: string }>();
  const bikeName = useBikeName(bikeId);

  return (
    <Screen>
      <Header title="Rides">
        <Button
          label="Import GPX"
          icon={FileUp}
          variant="plain"
          size="pill"
          onPress={() => router.push('/import-gpx')}
        />
      </Header>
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
