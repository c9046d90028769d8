import type { PostCard } from '@bendline/core/schemas/post';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconLabel } from '../../components/IconLabel';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRelativeTime } from './use-relative-time';

export function PostAuthor({ post, className = '' }: { post: PostCard; className?: string }) {
  const { author, bikeName, createdAt, visibility } = post;
  const relativeTime = useRelativeTime(createdAt);
  return (
    <Touchable
      onPress={() => router.navigate(`/rider/${author.id}`)}
      className={`flex-row items-center gap-3 ${className}`}
    >
      <Avatar rider={author} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {author.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="small" color="muted" numberOfLines={1} className="shrink">
            {relativeTime}
            {bikeName !== null && ` · ${bikeName}`}
          </Text>
          {visibility === 'followers' && <IconLabel icon={Users} label="Followers" color="accentText" />}
        </View>
      </View>
    </Touchable>
  );
}

/** Render inside a `SkeletonGroup`. */
export function PostAuthorSkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="h-11 w-11 rounded-full" />
      <View className="gap-2">
        <Skeleton className="h-4 w-32 rounded-small" />
        <Skeleton className="h-3 w-44 rounded-small" />
      </View>
    </View>
  );
}
