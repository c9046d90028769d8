import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import { EmptyState } from '../../components/EmptyState';

export function RideNotFound() {
  return (
    <EmptyState
      icon={RouteOff}
      title="Ride not found"
      message="This ride was deleted, or it belongs to another account."
      action={{ label: 'See your rides', onPress: () => router.dismissTo('/rides') }}
    />
  );
}
