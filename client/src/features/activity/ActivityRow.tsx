import type { Activity } from '@bendline/core/schemas/activity';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRelativeTime } from '../feed/use-relative-time';

const KINDS = {
  follow: { icon: UserPlus, description: 'started following you' },
  like: { icon: Heart, description: 'liked your ride' },
  comment: { icon: MessageCircle, description: 'commented on your ride' },
};

function openActivity({ kind, actor, postId }: Activity) {
  if (postId === null) router.navigate(`/rider/${actor.id}`);
  else router.navigate(kind === 'comment' ? `/post/${postId}?section=comments` : `/post/${postId}`);
}

export function ActivityRow({ activity }: { activity: Activity }) {
  const { actor, kind, commentText, createdAt, isUnread } = activity;
  const { icon, description } = KINDS[kind];
  const relativeTime = useRelativeTime(createdAt);

  return (
    <Touchable onPress={() => openActivity(activity)} className="flex-row items-start gap-3 px-4 py-3">
      <View>
        <Avatar rider={actor} size={48} />
        <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-page bg-accent">
          <Icon icon={icon} size={12} color="onAccent" isFilled />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <Text>
          <Text variant="bodyStrong">{actor.displayName}</Text> {description}
        </Text>
        {commentText !== null && (
          <View className="my-1 max-w-full self-start rounded-control border border-border bg-card px-3 py-2">
            <Text variant="small" numberOfLines={2}>
              {commentText}
            </Text>
          </View>
        )}
        <Text variant="small" color="muted">
          {relativeTime}
        </Text>
      </View>
      {isUnread && (
        <View role="img" aria-label="Unread" className="mt-2 h-2.5 w-2.5 rounded-full bg-accentBorder" />
      )}
    </Touchable>
  );
}
