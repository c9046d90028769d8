import type { Post, PostCard } from '@bendline/core/schemas/post';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { BendsPill } from '../../components/route/BendsPill';
import { Text } from '../../components/Text';
import { LikeButton } from './LikeButton';
import { PostAuthor } from './PostAuthor';
import { PostStats } from './PostStats';

interface PostOverviewProps {
  post: PostCard | Post;
  /** Fills the area above the figures. */
  map: ReactNode;
  /** Drawn below the figures. */
  children: ReactNode;
}

/** The top of Post Detail. It needs only the post's card, so it can show before the post has loaded. */
export function PostOverview({ post, map, children }: PostOverviewProps) {
  return (
    <>
      <PostAuthor post={post} />
      {post.caption !== '' && <Text selectable>{post.caption}</Text>}
      <Card>
        <View className="h-72">{map}</View>
        <View className="gap-3 border-t border-border p-4">
          <View className="-mr-2 flex-row flex-wrap items-center justify-between">
            <PostStats stats={post} isLarge />
            <LikeButton post={post} />
          </View>
          {post.thumbnailRoute.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              <BendsPill bends={post.bends} />
              {'hideEnds' in post && post.hideEnds && <Pill icon={EyeOff} label="Start and finish hidden" />}
            </View>
          )}
          {children}
        </View>
      </Card>
    </>
  );
}
