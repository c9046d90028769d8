import type { Segments } from '@bendline/core/geo/coordinate';
import { View } from 'react-native';
import type { PinnablePhoto } from '../../components/route/route-markers';
import { RouteMap } from '../../components/route/RouteMap';
import { RoutePicture } from '../../components/route/RoutePicture';

interface PostMapProps {
  segments: Segments;
  distanceM: number;
  photos?: readonly PinnablePhoto[];
  /** Receives the index in `photos`. */
  onPhotoPress?: (index: number) => void;
  /** Sets the size and radius. */
  className: string;
}

/** The visible route on a map, or "Route hidden" if none of it is visible. */
export function PostMap({ segments, distanceM, photos, onPhotoPress, className }: PostMapProps) {
  if (segments.length > 0)
    return <RouteMap segments={segments} photos={photos} onPhotoPress={onPhotoPress} className={className} />;
  return (
    <View className={`overflow-hidden ${className}`}>
      <RoutePicture thumbnailRoute={[]} distanceM={distanceM} />
    </View>
  );
}
