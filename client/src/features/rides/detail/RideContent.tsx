import { isShortRide, SHORT_RIDE_MESSAGE } from '@bendline/core/track/short-ride';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useRuntime } from '../../../app-shell/runtime-context';
import { Button } from '../../../components/Button';
import { PhotoGallery } from '../../../components/PhotoGallery';
import { ScreenFooter, ScreenScrollView } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/toast';
import { useViewerId } from '../../auth/session-context';
import { RideRouteButton } from '../../routes/RideRouteButton';
import { RideStats } from '../RideStats';
import type { RideDetail } from '../use-ride';
import { RideHeading } from './RideHeading';
import { RideNote } from './RideNote';
import { RidePhotos } from './RidePhotos';
import { RideRouteCard } from './RideRouteCard';

export function RideContent({ ride }: { ride: RideDetail }) {
  const { rideStore } = useRuntime();
  const accountId = useViewerId();
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);
  const isShort = isShortRide(ride);

  async function deletePhoto(photoId: string) {
    try {
      await rideStore.deletePhoto(accountId, ride.id, photoId);
    } catch (error) {
      // The gallery would cover the toast.
      setGalleryIndex(null);
      showErrorToast(error);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <RideHeading ride={ride} />
        <RideRouteCard ride={ride} onPhotoPress={setGalleryIndex} />
        <RideStats ride={ride} />
        <RideRouteButton title={ride.title} segments={ride.segments} variant="secondary" />
        <RideNote note={ride.note} />
        <RidePhotos ride={ride} onPhotoPress={setGalleryIndex} />
      </ScreenScrollView>
      <ScreenFooter>
        {isShort && (
          <Text variant="small" color="muted" className="text-center">
            {SHORT_RIDE_MESSAGE}
          </Text>
        )}
        <Button
          label="Share"
          icon={Share}
          isDisabled={isShort}
          onPress={() => router.push(`/compose?rideId=${ride.id}`)}
        />
      </ScreenFooter>
      {galleryIndex !== null && (
        <PhotoGallery
          photos={ride.photos}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
          onDelete={(photo) => void deletePhoto(photo.id)}
          deleteMessage="It will be removed from this ride and from any post that shows it."
        />
      )}
    </>
  );
}
