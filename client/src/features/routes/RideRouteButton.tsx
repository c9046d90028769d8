import Navigation from 'lucide-react-native/icons/navigation';
import { Button } from '../../components/Button';
import { useFollowRoute, type RouteToFollow } from './use-follow-route';

interface RideRouteButtonProps extends RouteToFollow {
  variant?: 'primary' | 'secondary';
}

export function RideRouteButton({ title, segments, variant }: RideRouteButtonProps) {
  const followRoute = useFollowRoute();
  if (!segments.some((segment) => segment.length > 1)) return null;
  return (
    <Button
      label="Ride this route"
      icon={Navigation}
      variant={variant}
      isLoading={followRoute.isPending}
      onPress={() => followRoute.mutate({ title, segments })}
    />
  );
}
