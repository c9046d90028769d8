import { useLocalSearchParams } from 'expo-router';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { EditRideForm } from './EditRideForm';
import { RideNotFound } from './RideNotFound';
import { useRideListItem } from './use-ride';

export function EditRideScreen() {
  const { rideId = '' } = useLocalSearchParams<{ rideId?: string }>();
  const { data: ride, error, refetch } = useRideListItem(rideId);

  return (
    <Screen>
      <Header title="Edit ride" isModal />
      {ride && <EditRideForm ride={ride} />}
      {ride === null && <RideNotFound />}
      {ride === undefined && error && <ErrorState error={error} onRetry={() => void refetch()} />}
    </Screen>
  );
}
