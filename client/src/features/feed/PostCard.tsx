import type { PostCard as PostCardData } from '@bendline/core/schemas/post';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../format/measurements';
import { CountButton } from './CountButton';
import { LikeButton } from './LikeButton';
import { PostAuthor, PostAuthorSkeleton } from './PostAuthor';
import { PostMedia } from './PostMedia';
import { PostStats } from './PostStats';

/** Holds no state of its own, so a list can recycle it. The list supplies the margins. */
export const PostCard = memo(function PostCard({ post }: { post: PostCardData }) {
  const openPost = () => router.push(`/post/${post.id}`);

  return (
    <Card role="article">
      <PostAuthor post={post} className="p-3" />
      <Touchable
        aria-label={`Open post by ${post.author.displayName}. ${post.caption}`}
        onPress={openPost}
        className="gap-3 px-3"
      >
        <PostMedia {...post} />
        {post.caption !== '' && (
          <Text numberOfLines={3} className="px-1">
            {post.caption}
          </Text>
        )}
      </Touchable>
      <View className="flex-row flex-wrap items-center px-2">
        <Touchable onPress={openPost} className="grow py-3 pl-2 pr-1">
          <PostStats stats={post} />
        </Touchable>
        <View className="flex-row">
          <LikeButton post={post} />
          <CountButton
            icon={MessageCircle}
            label={formatCount(post.commentCount, 'comment')}
            count={post.commentCount}
            onPress={() => router.push(`/post/${post.id}?section=comments`)}
          />
        </View>
      </View>
    </Card>
  );
});

/** Render inside a `SkeletonGroup`. */
export function PostCardSkeleton() {
  return (
    <Card className="gap-3 p-3">
      <PostAuthorSkeleton />
      <Skeleton className="h-60 rounded-panel" />
      <Skeleton className="mx-1 h-4 w-3/4 rounded-small" />
      <View className="flex-row gap-4 px-1">
        <Skeleton className="h-11 w-20 rounded-small" />
        <Skeleton className="h-11 w-20 rounded-small" />
      </View>
    </Card>
  );
}
