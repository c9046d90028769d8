import { rideInputSchema } from '@bendline/core/schemas/ride';
import { isShortRide, SHORT_RIDE_MESSAGE } from '@bendline/core/track/short-ride';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { navigateBack } from '../../../app-shell/navigation';
import { useRuntime } from '../../../app-shell/runtime-context';
import { requestConfirmation } from '../../../components/confirmation';
import { createSchemaResolver } from '../../../components/form/schema-resolver';
import { playHaptic } from '../../../components/haptics';
import { useViewerId } from '../../auth/session-context';
import type { FinishedRide } from '../../rides/finished-ride';
import type { SummaryDraft } from '../engine/recorder-types';
import { useRecorder } from '../recorder-context';
import { useExclusiveAction } from '../use-exclusive-action';
import { suggestRideTitle } from './suggested-title';

const summarySchema = rideInputSchema.pick({ title: true, note: true });

const SAVE_FAILURE_MESSAGE =
  "Your ride couldn't be saved, but it's still here. Free some storage and try again.";

const SHORT_RIDE_CONFIRMATION = {
  title: 'Save this short ride?',
  message: `${SHORT_RIDE_MESSAGE} You can still keep this one in your rides.`,
  confirmLabel: 'Save ride',
};

const DISCARD_CONFIRMATION = {
  title: 'Discard this ride?',
  message: "Its route and photos will be deleted. This can't be undone.",
  confirmLabel: 'Discard ride',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

type SummaryAction = 'save' | 'saveAndPost' | 'discard';

/** The title and note form of Ride Summary, and its three actions, of which only one runs at a time. */
export function useSummaryForm(ride: FinishedRide, draft: SummaryDraft | null) {
  const { rideStore, services } = useRuntime();
  const recorder = useRecorder();
  const viewerId = useViewerId();
  const [pendingAction, setPendingAction] = useState<SummaryAction | null>(null);
  const isShort = isShortRide({ distanceM: ride.stats.distanceM, elapsedSeconds: ride.elapsedSeconds });
  const form = useForm({
    resolver: createSchemaResolver(summarySchema),
    defaultValues: draft ?? { title: suggestRideTitle(ride.startedAtMs), note: '' },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void recorder.saveDraft({ title: values.title, note: values.note ?? '' }),
      }),
    [form, recorder],
  );

  async function saveRide(text: Pick<FinishedRide, 'title' | 'note'>, action: SummaryAction) {
    if (isShort && !(await requestConfirmation(SHORT_RIDE_CONFIRMATION))) return;
    setPendingAction(action);
    try {
      // In this order, a crash in between loses nothing.
      await rideStore.saveRide(viewerId, { ...ride, ...text });
      await recorder.completeRide();
      playHaptic('success');
      router.replace(action === 'saveAndPost' ? `/compose?rideId=${ride.id}` : `/ride/${ride.id}`);
    } catch (error) {
      services.crashReporter.reportError(error, 'save-ride');
      form.setError('root', { message: SAVE_FAILURE_MESSAGE });
      setPendingAction(null);
    }
  }

  async function discardRide() {
    if (!(await requestConfirmation(DISCARD_CONFIRMATION))) return;
    await recorder.discardRide();
    navigateBack();
  }

  const runAction = useExclusiveAction('close-ride-summary', (action: SummaryAction) =>
    action === 'discard'
      ? discardRide()
      : form.handleSubmit(({ title, note = null }) => saveRide({ title, note }, action))(),
  );

  return { control: form.control, isShort, pendingAction, runAction };
}
