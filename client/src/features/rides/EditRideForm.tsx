import { LIMITS } from '@bendline/core/limits';
import { rideUpdateSchema, type RideListItem } from '@bendline/core/schemas/ride';
import { Controller, useForm } from 'react-hook-form';
import { navigateBack } from '../../app-shell/navigation';
import { useRuntime } from '../../app-shell/runtime-context';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormField } from '../../components/form/FormField';
import { createSchemaResolver } from '../../components/form/schema-resolver';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { useDiscardGuard } from '../../components/form/use-discard-guard';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { useViewerId } from '../auth/session-context';
import { BikeField } from './BikeField';

export function EditRideForm({ ride }: { ride: RideListItem }) {
  const { rideStore } = useRuntime();
  const accountId = useViewerId();
  const form = useForm({
    resolver: createSchemaResolver(rideUpdateSchema),
    defaultValues: { title: ride.title, note: ride.note ?? '', bikeId: ride.bikeId },
  });
  const { dirtyFields, isDirty, isSubmitting } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);

  const saveChanges = createSubmitHandler(form, async ({ title, note, bikeId }) => {
    // Unchanged fields are omitted, so they do not overwrite an edit from another phone.
    await rideStore.updateRide(accountId, ride.id, {
      title: dirtyFields.title ? title : undefined,
      note: dirtyFields.note ? note : undefined,
      bikeId: dirtyFields.bikeId ? bikeId : undefined,
    });
    disableGuard();
    navigateBack();
  });

  return (
    <>
      <ScreenScrollView>
        <FormField
          control={form.control}
          name="title"
          label="Title"
          characterLimit={LIMITS.rideTitleLength}
        />
        <FormField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Surface, weather, good stops"
          hint="Only you can see this."
          multiline
          characterLimit={LIMITS.rideNoteLength}
        />
        <Controller
          control={form.control}
          name="bikeId"
          render={({ field }) => <BikeField bikeId={field.value ?? null} onChange={field.onChange} />}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <FormError control={form.control} />
        <Button label="Save" isLoading={isSubmitting} onPress={saveChanges} />
      </ScreenFooter>
    </>
  );
}
