import type { Account, ProfileUpdate } from '@bendline/core/schemas/user';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { queryKeys } from '../../api/query-keys';
import { useRuntime } from '../../app-shell/runtime-context';
import { createSchemaResolver } from '../../components/form/schema-resolver';
import { useImageSources } from '../images/use-image-sources';
import { useImageUploads } from '../images/use-image-uploads';
import { createProfileFormValues, profileFormSchema } from './profile-form-schema';

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The state of the Profile Editor, or of Profile Setup if `account` is omitted. */
export function useProfileForm(account?: Account) {
  const { api, queryClient } = useRuntime();
  const form = useForm({
    resolver: createSchemaResolver(profileFormSchema),
    defaultValues: createProfileFormValues(account),
  });
  const uploads = useImageUploads(
    account?.avatarImageId && account.avatarUrl
      ? [{ id: account.avatarImageId, url: account.avatarUrl }]
      : [],
  );
  const [avatar] = uploads.images;

  function removeAvatar() {
    if (avatar) uploads.removeImage(avatar.id);
  }

  const avatarSources = useImageSources(1, (images) => {
    removeAvatar();
    uploads.addImages(images);
  });

  const { mutateAsync: updateAccount } = useMutation({
    mutationFn: (body: ProfileUpdate) => api.updateAccount({ body }),
    onSuccess(savedAccount) {
      queryClient.setQueryData(queryKeys.account, savedAccount);
      // Posts, comments and rider lists all hold copies of the name and avatar.
      void queryClient.invalidateQueries();
    },
  });

  async function saveProfile(fields: ProfileUpdate) {
    const [avatarImageId = null] = await uploads.finishUploads();
    await updateAccount(uploads.hasChanges ? { ...fields, avatarImageId } : fields);
  }

  const hasChanges = form.formState.isDirty || uploads.hasChanges;
  return { form, uploads, avatar, avatarSources, hasChanges, removeAvatar, saveProfile };
}
