import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { hasStatus } from '../../api/api-error';
import { queryKeys } from '../../api/query-keys';
import { navigateBack } from '../../app-shell/navigation';
import { useApi } from '../../app-shell/runtime-context';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useViewerId } from '../auth/session-context';
import { listEarnedBadges } from '../badges/badge-status';
import { BadgePanel } from '../badges/BadgePanel';
import { FollowButton } from './FollowButton';
import { OwnProfile, SettingsButton } from './OwnProfile';
import { ProfileSkeleton } from './ProfileSkeletons';
import { ProfileView } from './ProfileView';
import { RiderMenu } from './RiderMenu';

export function RiderProfileScreen() {
  const api = useApi();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwnProfile = id === useViewerId();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.profile(id),
    queryFn: () => api.getProfile({ params: { id } }),
    enabled: !isOwnProfile,
    staleTime: 0,
  });
  // The query keeps its previous data after a 404, but a deleted or blocking rider must not show.
  const isNotFound = hasStatus(error, 404);
  const profile = isNotFound ? undefined : data;

  function renderContent() {
    if (isOwnProfile) return <OwnProfile />;
    if (isNotFound) {
      return (
        <EmptyState
          icon={UserX}
          title="Rider not found"
          message="This profile isn't available."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      );
    }
    if (!profile)
      return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ProfileSkeleton />;
    return (
      <ProfileView
        rider={profile}
        action={<FollowButton rider={profile} className="min-w-40" />}
        refetchRider={refetch}
      >
        <BadgePanel badges={listEarnedBadges(profile.badges)} />
      </ProfileView>
    );
  }

  return (
    <Screen>
      <Header title={profile ? `@${profile.handle}` : 'Profile'}>
        {isOwnProfile && <SettingsButton />}
        {profile && <RiderMenu rider={profile} />}
      </Header>
      {renderContent()}
    </Screen>
  );
}
