import { LIMITS } from '@bendline/core/limits';
import type { Bike } from '@bendline/core/schemas/bike';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { createSchemaResolver } from '../../components/form/schema-resolver';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { useCloseEditor } from '../../components/form/use-close-editor';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { useImageSources } from '../images/use-image-sources';
import { useImageUploads } from '../images/use-image-uploads';
import { bikeFormSchema, createBikeFormValues } from './bike-form-schema';
import { BikeImagesField } from './BikeImagesField';
import { BikeTextFields } from './BikeTextFields';
import { findCoverImage } from './cover-image';
import { DeleteBikeButton } from './DeleteBikeButton';
import { useSaveBike } from './use-save-bike';

/** Edits `bike`, or adds a bike if it is omitted. */
export function BikeForm({ bike }: { bike?: Bike }) {
  const form = useForm({
    resolver: createSchemaResolver(bikeFormSchema),
    defaultValues: createBikeFormValues(bike),
  });
  const { isDirty, isSubmitting } = form.formState;
  const uploads = useImageUploads(bike?.images ?? []);
  const sources = useImageSources(LIMITS.imagesPerBike - uploads.images.length, uploads.addImages);
  const savedCoverId = bike?.coverImageId ?? null;
  const [selectedCoverId, setSelectedCoverId] = useState(savedCoverId);
  const coverImageId = findCoverImage({ images: uploads.images, coverImageId: selectedCoverId })?.id ?? null;

  const closeEditor = useCloseEditor(isDirty || uploads.hasChanges || selectedCoverId !== savedCoverId);
  const saveBike = useSaveBike(bike);
  const submitBike = createSubmitHandler(form, async (fields) => {
    await saveBike({ ...fields, imageIds: await uploads.finishUploads(), coverImageId });
    closeEditor();
  });

  return (
    <>
      <ScreenScrollView>
        <BikeImagesField
          uploads={uploads}
          sources={sources}
          coverImageId={coverImageId}
          isDisabled={isSubmitting}
          onCoverChange={setSelectedCoverId}
        />
        <BikeTextFields form={form} />
        {bike && <DeleteBikeButton bike={bike} onDeleted={closeEditor} />}
      </ScreenScrollView>
      <ScreenFooter>
        <FormError control={form.control} />
        <Button label="Save" isLoading={isSubmitting} isDisabled={sources.isPicking} onPress={submitBike} />
      </ScreenFooter>
    </>
  );
}
