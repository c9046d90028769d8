import { LIMITS } from '@bendline/core/limits';
import { postInputSchema } from '@bendline/core/schemas/post';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useIsOnline } from '../../api/use-is-online';
import { useRuntime } from '../../app-shell/runtime-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormField } from '../../components/form/FormField';
import { createSchemaResolver } from '../../components/form/schema-resolver';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { useDiscardGuard } from '../../components/form/use-discard-guard';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useViewerId } from '../auth/session-context';
import type { RideDetail } from '../rides/use-ride';
import { saveLastVisibility, useLastVisibility } from '../settings/settings-store';
import { PhotoSelector } from './PhotoSelector';
import { PostPreviewCard } from './PostPreviewCard';
import { VisibilityPicker } from './VisibilityPicker';

const composerSchema = postInputSchema.required();

export function ComposerForm({ ride }: { ride: RideDetail }) {
  const { rideStore } = useRuntime();
  const viewerId = useViewerId();
  const isOnline = useIsOnline();
  const lastVisibility = useLastVisibility(viewerId);
  const [postId] = useState(randomUUID);
  const form = useForm({
    resolver: createSchemaResolver(composerSchema),
    // `values` rather than `defaultValues`, because lastVisibility loads from storage asynchronously.
    values: {
      id: postId,
      rideId: ride.id,
      caption: '',
      visibility: lastVisibility,
      photoIds: [],
      hideEnds: true,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: photoIds } = useController({ control: form.control, name: 'photoIds' });
  const { field: visibility } = useController({ control: form.control, name: 'visibility' });
  const { field: hideEnds } = useController({ control: form.control, name: 'hideEnds' });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  const submitPost = createSubmitHandler(form, async (post) => {
    await rideStore.queuePost(viewerId, post);
    saveLastVisibility(viewerId, post.visibility);
    // Neither of the author's own feeds lists a followers-only post.
    if (post.visibility === 'followers') showToast("You'll find this post on your profile.");
    disableGuard();
    router.dismissTo({ pathname: '/', params: { queuedPostId: post.id } });
  });

  return (
    <>
      <ScreenScrollView>
        {ride.photos.length > 0 && (
          <PhotoSelector photos={ride.photos} selectedIds={photoIds.value} onChange={photoIds.onChange} />
        )}
        <FormField
          control={form.control}
          name="caption"
          label="Caption"
          placeholder="How was the road?"
          characterLimit={LIMITS.captionLength}
          multiline
        />
        <VisibilityPicker value={visibility.value} onChange={visibility.onChange} />
        <PostPreviewCard
          ride={ride}
          photoIds={photoIds.value}
          hideEnds={hideEnds.value}
          onHideEndsChange={hideEnds.onChange}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {!hideEnds.value && (
          <Banner
            tone="warning"
            message="Showing the start and finish can give away where you live and keep your bike."
          />
        )}
        {!isOnline && (
          <Text variant="small" color="muted" className="text-center">
            {"You're offline. The post goes up when you reconnect."}
          </Text>
        )}
        <FormError control={form.control} />
        <Button label="Post" isLoading={form.formState.isSubmitting} onPress={submitPost} />
      </ScreenFooter>
    </>
  );
}
