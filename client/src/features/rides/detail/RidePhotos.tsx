import { LIMITS } from '@bendline/core/limits';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { View } from 'react-native';
import { useRuntime } from '../../../app-shell/runtime-context';
import { Button } from '../../../components/Button';
import { PhotoGrid } from '../../../components/PhotoGrid';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useImagePicker } from '../../../components/use-image-picker';
import { useViewerId } from '../../auth/session-context';
import type { RideDetail } from '../use-ride';
import { placePhoto } from './photo-placement';

const PHOTO_LIMIT_MESSAGE = `A ride can have at most ${LIMITS.photosPerRide} photos.`;

interface RidePhotosProps {
  ride: RideDetail;
  onPhotoPress: (index: number) => void;
}

export function RidePhotos({ ride, onPhotoPress }: RidePhotosProps) {
  const { rideStore, services } = useRuntime();
  const accountId = useViewerId();
  const { pickImages } = useImagePicker();
  const remainingPhotoCount = LIMITS.photosPerRide - ride.photoCount;

  const addPhotos = useMutation({
    async mutationFn() {
      for (const { uri, width, height, takenAtMs } of await pickImages(remainingPhotoCount)) {
        const metadata = { id: randomUUID(), width, height, ...placePhoto(ride, takenAtMs) };
        const isAdded = await rideStore.addPhoto(accountId, ride.id, uri, metadata);
        if (!isAdded) return showToast(PHOTO_LIMIT_MESSAGE);
      }
    },
    onError(error) {
      services.crashReporter.reportError(error, 'add-ride-photo');
      showToast("That photo couldn't be saved. Check that your phone has free space.");
    },
  });

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          Photos
        </Text>
        <Button
          label="Add photo"
          icon={ImagePlus}
          variant="secondary"
          size="pill"
          isLoading={addPhotos.isPending}
          isDisabled={remainingPhotoCount <= 0}
          onPress={() => addPhotos.mutate()}
        />
      </View>
      {remainingPhotoCount <= 0 && <Text color="muted">{PHOTO_LIMIT_MESSAGE}</Text>}
      {ride.photos.length > 0 ? (
        <PhotoGrid photos={ride.photos} onPhotoPress={onPhotoPress} />
      ) : (
        <Text color="muted">
          Add photos from your library. Those taken during the ride are pinned on the map.
        </Text>
      )}
    </View>
  );
}
