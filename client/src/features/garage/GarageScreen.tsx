import { router } from 'expo-router';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Plus from 'lucide-react-native/icons/plus';
import { useTabPress } from '../../app-shell/use-tab-press';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useViewerId } from '../auth/session-context';
import { BikeCardSkeletons } from './BikeCardSkeletons';
import { GarageList } from './GarageList';
import { useBikes } from './use-bikes';

const ADD_BIKE_ACTION = { label: 'Add bike', onPress: () => router.push('/bike-editor') };

export function GarageScreen() {
  const { data: bikes, error, refetch } = useBikes(useViewerId());
  const hasBikes = bikes !== undefined && bikes.length > 0;
  const reloadBikes = () => void refetch();
  useTabPress(reloadBikes);

  function renderContent() {
    if (!bikes)
      return error ? (
        <ErrorState error={error} onRetry={reloadBikes} />
      ) : (
        <BikeCardSkeletons className="p-4" />
      );
    if (hasBikes) return <GarageList bikes={bikes} />;
    return (
      <EmptyState
        icon={Motorbike}
        title="Add your first bike"
        message="Keep its photos here, and see how far you have ridden together."
        action={ADD_BIKE_ACTION}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title="Garage">
        {hasBikes && <Button {...ADD_BIKE_ACTION} icon={Plus} size="pill" className="mr-2" />}
      </TabHeader>
      {renderContent()}
    </Screen>
  );
}
