import { LIMITS } from '@bendline/core/limits';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { IconDisc } from '../../components/Icon';
import { PhotoGallery } from '../../components/PhotoGallery';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { UploadFailureBanner } from '../images/UploadFailureBanner';
import type { ImageSources } from '../images/use-image-sources';
import type { ImageUploads } from '../images/use-image-uploads';
import { BikeImageTile } from './BikeImageTile';

interface BikeImagesFieldProps {
  uploads: ImageUploads;
  sources: ImageSources;
  coverImageId: string | null;
  isDisabled: boolean;
  onCoverChange: (imageId: string) => void;
}

export function BikeImagesField({
  uploads,
  sources,
  coverImageId,
  isDisabled,
  onCoverChange,
}: BikeImagesFieldProps) {
  const { images } = uploads;
  const hasImages = images.length > 0;
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);

  return (
    <View className="gap-2">
      <View className="flex-row items-baseline justify-between">
        <Text variant="smallStrong">Photos</Text>
        <Text variant="caption" color="muted">
          {images.length}/{LIMITS.imagesPerBike}
        </Text>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {images.map((image, index) => (
          <View key={image.id} className="w-[33.33%] p-1">
            <BikeImageTile
              image={image}
              label={`Photo ${index + 1}`}
              isCover={image.id === coverImageId}
              isDisabled={isDisabled}
              onView={() => setGalleryIndex(index)}
              onMakeCover={() => onCoverChange(image.id)}
              onRemove={() => uploads.removeImage(image.id)}
            />
          </View>
        ))}
        {images.length < LIMITS.imagesPerBike && (
          <View className={`p-1 ${hasImages ? 'w-[33.33%]' : 'w-full'}`}>
            <Touchable
              disabled={isDisabled || sources.isPicking}
              onPress={() => setIsSourceSheetOpen(true)}
              className={`items-center justify-center gap-1 rounded-panel border-2 border-dashed border-border bg-card ${hasImages ? 'aspect-square' : 'h-32'}`}
            >
              <IconDisc icon={ImagePlus} />
              <Text variant="smallStrong" color="accentText" maxFontSizeMultiplier={1.1}>
                {sources.isPicking ? 'Adding…' : 'Add photos'}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      <UploadFailureBanner uploads={uploads} />
      <ActionSheet
        title="Add photos"
        actions={sources.actions}
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
      />
      {galleryIndex !== null && (
        <PhotoGallery photos={images} initialIndex={galleryIndex} onClose={() => setGalleryIndex(null)} />
      )}
    </View>
  );
}
