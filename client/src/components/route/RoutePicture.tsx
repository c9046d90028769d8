import type { PostPreview } from '@bendline/core/schemas/post';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';
import { IconDisc } from '../Icon';
import { Text } from '../Text';
import { ContourBackground } from './ContourBackground';
import { RouteThumbnail } from './RouteThumbnail';

/** Fills its parent with the route, or with "Route hidden" if `thumbnailRoute` is empty. */
export function RoutePicture({
  thumbnailRoute,
  distanceM,
}: Pick<PostPreview, 'thumbnailRoute' | 'distanceM'>) {
  return (
    <View className="flex-1">
      <ContourBackground seed={distanceM} />
      {thumbnailRoute.length > 0 ? (
        <RouteThumbnail route={thumbnailRoute} strokeWidth={2.25} className="flex-1 px-6 pb-4 pt-10" />
      ) : (
        <View className="flex-1 items-center justify-center gap-3">
          <View className="rounded-full border-2 border-dashed border-accentLine p-3">
            <IconDisc icon={EyeOff} size={72} />
          </View>
          <Text variant="bodyStrong">Route hidden</Text>
        </View>
      )}
    </View>
  );
}
