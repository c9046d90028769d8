import type { Post } from '@bendline/core/schemas/post';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PhotoGallery } from '../../components/PhotoGallery';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Text } from '../../components/Text';
import { formatCount } from '../../format/measurements';
import { RideRouteButton } from '../routes/RideRouteButton';
import { PostMap } from './PostMap';
import { PostOverview } from './PostOverview';
import { usePostSegments } from './use-post-segments';

/** Everything on Post Detail above the comments. */
export function PostContent({ post }: { post: Post }) {
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);
  const segments = usePostSegments(post);

  return (
    <View className="gap-4 px-4 pt-4">
      <PostOverview
        post={post}
        map={
          <PostMap
            segments={segments}
            distanceM={post.distanceM}
            photos={post.photos}
            onPhotoPress={setGalleryIndex}
            className="flex-1"
          />
        }
      >
        <RideRouteButton title={`${post.author.displayName}'s route`} segments={segments} />
      </PostOverview>
      {post.photos.length > 0 && <PhotoGrid photos={post.photos} onPhotoPress={setGalleryIndex} />}
      <View className="-mx-4 min-h-11 flex-row flex-wrap items-center justify-between">
        <Text role="heading" variant="heading" className="pl-4">
          {post.commentCount === 0 ? 'Comments' : formatCount(post.commentCount, 'comment')}
        </Text>
        {post.likeCount > 0 && (
          <Button
            label="See who liked this"
            variant="plain"
            size="pill"
            onPress={() => router.push(`/post/${post.id}/likes`)}
          />
        )}
      </View>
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
