import { decodePolyline } from '@bendline/core/geo/polyline';
import type { PostPhoto, PostPreview } from '@bendline/core/schemas/post';
import { useMemo } from 'react';
import { View } from 'react-native';
import { RouteMap } from '../../components/route/RouteMap';
import { RoutePicture } from './RoutePicture';

interface PostMapProps {
  post: PostPreview;
  photos?: PostPhoto[];
  /** Receives the index in `photos`. */
  onPhotoPress?: (index: number) => void;
  /** Sets the size and radius. */
  className: string;
}

/** The visible route on a map, or "Route hidden" if none of it is visible. */
export function PostMap({ post, photos, onPhotoPress, className }: PostMapProps) {
  const segments = useMemo(() => post.route.map(decodePolyline), [post.route]);
  if (segments.length > 0)
    return <RouteMap segments={segments} photos={photos} onPhotoPress={onPhotoPress} className={className} />;
  return (
    <View className={`overflow-hidden ${className}`}>
      <RoutePicture thumbnailRoute={[]} distanceM={post.distanceM} />
    </View>
  );
}
