import type { Account, Profile } from '@bendline/core/schemas/user';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PagedList } from '../../components/PagedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useViewerId } from '../auth/session-context';
import { ProfileCounts } from './ProfileCounts';
import { ProfileIdentity } from './ProfileIdentity';
import { getProfileItemType, ProfileItemCell } from './ProfileItemCell';
import { ProfileTabSkeleton } from './ProfileSkeletons';
import { ProfileTabEmptyState } from './ProfileTabEmptyState';
import { useProfileItems, type ProfileTab } from './use-profile-items';

const PHOTO_COLUMN_COUNT = 3;
// Each cell adds a padding of 4, which completes the gutter of 16.
const LIST_PADDING = 12;

const TAB_OPTIONS = [
  { value: 'rides', label: 'Rides' },
  { value: 'garage', label: 'Garage' },
  { value: 'photos', label: 'Photos' },
] as const;

interface ProfileViewProps {
  rider: Account | Profile;
  /** The pill under the rider's details. */
  action: ReactNode;
  refetchRider: () => Promise<unknown>;
  /** Sections between the counts and the tabs. */
  children: ReactNode;
}

/** One recycling list: the rider's details are its header, and the selected tab supplies its items. */
export function ProfileView({ rider, action, refetchRider, children }: ProfileViewProps) {
  const { bottom } = useSafeAreaInsets();
  const isOwnProfile = rider.id === useViewerId();
  const [tab, setTab] = useState<ProfileTab>('rides');
  const query = useProfileItems(rider.id, tab);

  return (
    <PagedList
      query={query}
      numColumns={tab === 'photos' ? PHOTO_COLUMN_COUNT : 1}
      keyExtractor={(item) => item.id}
      getItemType={getProfileItemType}
      renderItem={({ item, index }) => <ProfileItemCell item={item} index={index} />}
      // A tab change replaces every item, so there is no item to anchor to.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: bottom }}
      onRefresh={() => Promise.all([refetchRider(), query.refetch()])}
      skeleton={<ProfileTabSkeleton tab={tab} />}
      emptyState={
        <ProfileTabEmptyState tab={tab} isOwnProfile={isOwnProfile} onReload={() => void query.refetch()} />
      }
      ListHeaderComponent={
        <View className="gap-4 px-1 pb-4 pt-5">
          <ProfileIdentity rider={rider} />
          <View className="items-center">{action}</View>
          <ProfileCounts rider={rider} />
          {children}
          <SegmentedControl label="Profile section" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        </View>
      }
    />
  );
}
