import type { Post } from '@bendline/core/schemas/post';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PhotoGallery } from '../../components/PhotoGallery';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Pill } from '../../components/Pill';
import { BendsPill } from '../../components/route/BendsPill';
import { Text } from '../../components/Text';
import { formatCount } from '../../format/measurements';
import { RideRouteButton } from '../routes/RideRouteButton';
import { LikeButton } from './LikeButton';
import { PostAuthor } from './PostAuthor';
import { PostMap } from './PostMap';
import { PostStats } from './PostStats';
import { usePostSegments } from './use-post-segments';

/** Everything on Post Detail above the comments. */
export function PostContent({ post }: { post: Post }) {
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);
  const segments = usePostSegments(post);

  return (
    <View className="gap-4 px-4 pb-2 pt-4">
      <PostAuthor post={post} />
      {post.caption !== '' && <Text selectable>{post.caption}</Text>}
      <Card>
        <PostMap
          segments={segments}
          distanceM={post.distanceM}
          photos={post.photos}
          onPhotoPress={setGalleryIndex}
          className="h-72"
        />
        <View className="gap-3 border-t border-border p-4">
          <PostStats stats={post} isLarge />
          {post.route.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              <BendsPill bends={post.bends} />
              {post.hideEnds && <Pill icon={EyeOff} label="Start and finish hidden" />}
            </View>
          )}
          <RideRouteButton title={`${post.author.displayName}'s route`} segments={segments} />
        </View>
      </Card>
      {post.photos.length > 0 && <PhotoGrid photos={post.photos} onPhotoPress={setGalleryIndex} />}
      <View className="-mx-4 flex-row items-center justify-between border-y border-border py-1 pl-2">
        <LikeButton post={post} />
        {post.likeCount === 0 ? (
          <Text variant="small" color="muted" className="shrink px-4">
            No likes yet
          </Text>
        ) : (
          <Button
            label="See who liked this"
            variant="plain"
            size="pill"
            className="shrink"
            onPress={() => router.push(`/post/${post.id}/likes`)}
          />
        )}
      </View>
      <Text role="heading" variant="heading">
        {post.commentCount === 0 ? 'Comments' : formatCount(post.commentCount, 'comment')}
      </Text>
      {galleryIndex !== null && (
        <PhotoGallery
          photos={post.photos}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
        />
      )}
    </View>
  );
}
