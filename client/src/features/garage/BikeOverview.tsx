import type { Bike } from '@bendline/core/schemas/bike';
import { View } from 'react-native';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { getBikeDescription, getBikeName } from './bike-name';
import { BikeIllustration } from './BikeIllustration';
import { findCoverImage } from './cover-image';

/** The cover and name at the top of a bike's card. The illustration also shows while the cover loads. */
export function BikeOverview({ bike }: { bike: Bike }) {
  const coverImage = findCoverImage(bike);

  return (
    <>
      <View className="aspect-video">
        <View aria-hidden className="absolute inset-0">
          <BikeIllustration />
        </View>
        {coverImage && (
          <Photo url={coverImage.url} size="card" label="Cover photo" className="absolute inset-0" />
        )}
      </View>
      <View className="px-4 py-3">
        <Text variant="heading">{getBikeName(bike)}</Text>
        <Text variant="small" color="muted">
          {getBikeDescription(bike)}
        </Text>
      </View>
    </>
  );
}
