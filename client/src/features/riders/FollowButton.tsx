import type { RiderListItem } from '@bendline/core/schemas/user';
import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../app-shell/runtime-context';
import { Button } from '../../components/Button';
import { showErrorToast } from '../../components/toast';
import { submitFollowChange, type FollowChange } from './follow-change';

export function FollowButton({ rider, className }: { rider: RiderListItem; className: string }) {
  const { api, queryClient } = useRuntime();
  const { mutateAsync: sendChange } = useMutation({
    mutationFn({ riderId, isFollowing }: FollowChange) {
      const params = { userId: riderId };
      return isFollowing ? api.followRider({ params }) : api.unfollowRider({ params });
    },
  });
  const label = rider.isFollowing ? 'Unfollow' : 'Follow';

  function toggleFollow() {
    const change = { riderId: rider.id, isFollowing: !rider.isFollowing };
    submitFollowChange(queryClient, change, sendChange).catch(showErrorToast);
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${rider.displayName}`}
      variant={rider.isFollowing ? 'secondary' : 'primary'}
      size="pill"
      className={className}
      onPress={toggleFollow}
    />
  );
}
