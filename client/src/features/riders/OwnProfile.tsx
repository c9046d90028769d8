import type { Account } from '@bendline/core/schemas/user';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Icon, IconDisc } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDistance, joinMeasurement } from '../../format/measurements';
import { useAccount } from '../auth/use-account';
import { listBadgeProgress } from '../badges/badge-status';
import { BadgePanel } from '../badges/BadgePanel';
import { useUnits } from '../settings/settings-store';
import { ProfileSkeleton } from './ProfileSkeletons';
import { ProfileView } from './ProfileView';

export function SettingsButton() {
  return <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />;
}

function MyRidesButton({ account }: { account?: Account }) {
  const units = useUnits();
  const description = account?.rideCount
    ? `${joinMeasurement(formatDistance(account.totalDistanceM, units))} recorded`
    : 'Every ride you record';

  return (
    <Touchable
      onPress={() => router.push('/rides')}
      className="flex-row items-center gap-3 rounded-panel border border-border bg-card p-3"
    >
      <IconDisc icon={Route} size={44} />
      <View className="flex-1">
        <Text variant="bodyStrong">My rides</Text>
        <Text variant="small" color="muted">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Touchable>
  );
}

/** Renders from the persisted account, so it works offline. */
export function OwnProfile() {
  const { data: account, error, refetch } = useAccount();
  const units = useUnits();

  if (!account) {
    // Rides are stored on the phone, so they stay reachable without the account.
    return (
      <ScrollView contentContainerClassName="grow">
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ProfileSkeleton />}
        <View className="px-4 pb-4">
          <MyRidesButton />
        </View>
      </ScrollView>
    );
  }

  const editButton = (
    <Button
      label="Edit profile"
      icon={Pencil}
      variant="secondary"
      size="pill"
      className="min-w-40"
      onPress={() => router.push('/edit-profile')}
    />
  );
  return (
    <ProfileView rider={account} action={editButton} refetchRider={refetch}>
      <MyRidesButton account={account} />
      <BadgePanel badges={listBadgeProgress(account, units)} />
    </ProfileView>
  );
}
