import { useLocalSearchParams } from 'expo-router';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { navigateBack } from '../../app-shell/navigation';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FormSkeleton } from '../../components/form/FormSkeleton';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useViewerId } from '../auth/session-context';
import { BikeForm } from './BikeForm';
import { useBikes } from './use-bikes';

export function BikeEditorScreen() {
  const { bikeId } = useLocalSearchParams<{ bikeId?: string }>();
  const { data: bikes, error, refetch } = useBikes(useViewerId());

  function renderContent() {
    if (bikeId === undefined) return <BikeForm />;
    if (!bikes) return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <FormSkeleton />;
    const bike = bikes.find(({ id }) => id === bikeId);
    if (bike) return <BikeForm bike={bike} />;
    return (
      <EmptyState
        icon={Motorbike}
        title="Bike not found"
        message="This bike is no longer in your garage."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }

  return (
    <Screen>
      <Header isModal title={bikeId === undefined ? 'Add bike' : 'Edit bike'} />
      {renderContent()}
    </Screen>
  );
}
