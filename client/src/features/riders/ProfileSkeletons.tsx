import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { PostCardSkeleton } from '../feed/PostCard';
import { BikeCardSkeletons } from '../garage/BikeCardSkeletons';
import type { ProfileTab } from './use-profile-items';

const PHOTO_COUNT = 9;

export function ProfileSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-4 px-4 py-6">
      <Skeleton className="h-[108px] w-[108px] rounded-full" />
      <Skeleton className="h-6 w-44 rounded-small" />
      <Skeleton className="h-4 w-28 rounded-small" />
      <Skeleton className="h-11 w-40 rounded-full" />
      <Skeleton className="h-20 w-full rounded-panel" />
      <Skeleton className="h-11 w-full rounded-full" />
    </SkeletonGroup>
  );
}

export function ProfileTabSkeleton({ tab }: { tab: ProfileTab }) {
  if (tab === 'garage') return <BikeCardSkeletons className="px-1" />;
  if (tab === 'rides') {
    return (
      <SkeletonGroup className="px-1">
        <PostCardSkeleton />
      </SkeletonGroup>
    );
  }
  return (
    <SkeletonGroup className="flex-row flex-wrap">
      {Array.from({ length: PHOTO_COUNT }, (_, index) => (
        <View key={index} className="w-[33.33%] px-1 pb-2">
          <Skeleton className="aspect-square rounded-panel" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
