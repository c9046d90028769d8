import { LIMITS } from '@bendline/core/limits';
import { computeBendStats } from '@bendline/core/route/bends';
import { SHORT_RIDE_MESSAGE } from '@bendline/core/track/short-ride';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/form/FormError';
import { FormField } from '../../../components/form/FormField';
import { PhotoGallery } from '../../../components/PhotoGallery';
import { PhotoGrid } from '../../../components/PhotoGrid';
import { RouteMap } from '../../../components/route/RouteMap';
import { ScreenFooter, ScreenScrollView } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { BikeField } from '../../rides/BikeField';
import type { FinishedRide } from '../../rides/finished-ride';
import { RideStats } from '../../rides/RideStats';
import { useLocalPhotos } from '../../rides/use-local-photos';
import type { SummaryDraft } from '../engine/recorder-types';
import { useRecorder } from '../recorder-context';
import { useExclusiveAction } from '../use-exclusive-action';
import { useLibraryPhotos } from './use-library-photos';
import { useSummaryForm } from './use-summary-form';

export function SummaryContent({ ride, draft }: { ride: FinishedRide; draft: SummaryDraft | null }) {
  const recorder = useRecorder();
  const { control, isShort, pendingAction, runAction } = useSummaryForm(ride, draft);
  const bends = useMemo(() => computeBendStats(ride.segments), [ride.segments]);
  const photos = useLocalPhotos(ride.photos);
  const remainingPhotoCount = LIMITS.photosPerRide - ride.photos.length;
  const { addPhotos, isAddingPhotos } = useLibraryPhotos(remainingPhotoCount);
  const removePhoto = useExclusiveAction('remove-photo', recorder.removePhoto);
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);

  return (
    <>
      <ScreenScrollView>
        <RouteMap
          segments={ride.segments}
          photos={photos}
          onPhotoPress={setGalleryIndex}
          className={`rounded-card border border-border ${ride.segments.length > 0 ? 'h-64' : 'h-40'}`}
        />
        <RideStats ride={{ ...ride.stats, elapsedSeconds: ride.elapsedSeconds, bends }} />
        <FormField control={control} name="title" label="Title" characterLimit={LIMITS.rideTitleLength} />
        <FormField
          control={control}
          name="note"
          label="Note"
          placeholder="Surface, weather, good stops"
          hint="Only you can see this."
          characterLimit={LIMITS.rideNoteLength}
          multiline
        />
        <BikeField bikeId={ride.bikeId} onChange={(bikeId) => void recorder.setBike(bikeId)} />
        <View className="gap-2">
          <Text variant="smallStrong">Photos</Text>
          <PhotoGrid photos={photos} onPhotoPress={setGalleryIndex} />
          <Button
            label={remainingPhotoCount > 0 ? 'Add photos' : `A ride holds ${LIMITS.photosPerRide} photos`}
            icon={ImagePlus}
            variant="secondary"
            isLoading={isAddingPhotos}
            isDisabled={remainingPhotoCount === 0}
            onPress={addPhotos}
          />
        </View>
        <Button
          label="Discard"
          icon={Trash}
          variant="danger"
          onPress={() => runAction('discard')}
          className="mt-4"
        />
      </ScreenScrollView>

      <ScreenFooter>
        <FormError control={control} />
        {isShort && (
          <Text variant="small" color="muted" className="text-center">
            {SHORT_RIDE_MESSAGE}
          </Text>
        )}
        <View className="flex-row gap-2">
          <Button
            label="Save"
            variant={isShort ? 'primary' : 'secondary'}
            isLoading={pendingAction === 'save'}
            isDisabled={isAddingPhotos}
            onPress={() => runAction('save')}
            className="flex-1"
          />
          <Button
            label="Save & Post"
            variant={isShort ? 'secondary' : 'primary'}
            isLoading={pendingAction === 'saveAndPost'}
            isDisabled={isShort || isAddingPhotos}
            onPress={() => runAction('saveAndPost')}
            className="flex-1"
          />
        </View>
      </ScreenFooter>

      {galleryIndex !== null && (
        <PhotoGallery
          photos={photos}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
          onDelete={(photo) => removePhoto(photo.id)}
        />
      )}
    </>
  );
}
