import type { Account, Profile, RiderListItem, RiderSummary } from '@bendline/core/schemas/user';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { updateCachedData, updateCachedItems } from '../../api/cache-updates';
import { queryKeys } from '../../api/query-keys';

function applyFollowState<Rider extends RiderListItem>(rider: Rider, isFollowing: boolean): Rider {
  if (rider.isFollowing === isFollowing) return rider;
  return { ...rider, isFollowing, followerCount: rider.followerCount + (isFollowing ? 1 : -1) };
}

/** Idempotent: a cached copy that already has `isFollowing` keeps its follower count. */
export function setCachedFollowState(queryClient: QueryClient, riderId: string, isFollowing: boolean) {
  updateCachedItems<RiderListItem>(queryClient, queryKeys.riderLists, (riders) =>
    riders.map((rider) => (rider.id === riderId ? applyFollowState(rider, isFollowing) : rider)),
  );
  updateCachedData<Profile>(queryClient, queryKeys.profile(riderId), (profile) =>
    applyFollowState(profile, isFollowing),
  );
}

export function adjustCachedFollowingCount(queryClient: QueryClient, delta: number) {
  // A refetch in flight would overwrite the adjustment, and a rollback would then miscount.
  void queryClient.cancelQueries({ queryKey: queryKeys.account });
  queryClient.setQueryData<Account>(
    queryKeys.account,
    (account) => account && { ...account, followingCount: Math.max(0, account.followingCount + delta) },
  );
}

export function removeCachedRider(queryClient: QueryClient, listKey: QueryKey, riderId: string) {
  updateCachedItems<RiderSummary>(queryClient, listKey, (riders) =>
    riders.filter((rider) => rider.id !== riderId),
  );
}

/** Reloads both riders' counts. An open list is only marked stale, so that its rows do not move. */
export function invalidateRelationship(queryClient: QueryClient, riderId: string) {
  void queryClient.invalidateQueries({ queryKey: queryKeys.account });
  void queryClient.invalidateQueries({ queryKey: queryKeys.profile(riderId) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.riderLists, refetchType: 'none' });
}
