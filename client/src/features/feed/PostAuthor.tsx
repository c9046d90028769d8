import type { PostCard } from '@bendline/core/schemas/post';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconLabel } from '../../components/IconLabel';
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
