import type { RiderListItem } from '@bendline/core/schemas/user';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../components/PagedList';
import { formatCount } from '../../format/measurements';
import { useViewerId } from '../auth/session-context';
import { FollowButton } from './FollowButton';
import { RiderRow, RiderRowSkeletons } from './RiderRow';

const LIST_PADDING = 8;

interface RiderListProps {
  query: PagedQuery<RiderListItem>;
  emptyState: ReactElement;
  header?: ReactElement;
  /** A further control, drawn after Follow. */
  renderAction?: (rider: RiderListItem) => ReactNode;
}

function describeRider({ followerCount, homeRegion }: RiderListItem): string {
  const followers = formatCount(followerCount, 'follower');
  return homeRegion === null ? followers : `${followers} · ${homeRegion}`;
}

export function RiderList({ query, emptyState, header, renderAction }: RiderListProps) {
  const viewerId = useViewerId();
  const { bottom } = useSafeAreaInsets();

  return (
    <PagedList
      query={query}
      keyExtractor={(rider) => rider.id}
      keyboardDismissMode="on-drag"
      // Anchoring to a row would scroll a refreshed ranking away from its top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingTop: LIST_PADDING, paddingBottom: LIST_PADDING + bottom }}
      ListHeaderComponent={header}
      skeleton={<RiderRowSkeletons />}
      emptyState={emptyState}
      renderItem={({ item: rider }) => (
        <RiderRow
          rider={rider}
          description={describeRider(rider)}
          onPress={() => router.push(`/rider/${rider.id}`)}
        >
          {rider.id !== viewerId && <FollowButton rider={rider} className="min-w-[90px]" />}
          {renderAction?.(rider)}
        </RiderRow>
      )}
    />
  );
}
