import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormField } from '../../components/form/FormField';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { AvatarField } from './AvatarField';
import type { ProfileForm } from './use-profile-form';

interface ProfileFormLayoutProps {
  profileForm: ProfileForm;
  submitLabel: string;
  onSaved: () => Promise<void> | void;
  /** Content below the handle. */
  children: ReactNode;
}

/** The avatar, name, handle and submit button that Profile Setup and the Profile Editor share. */
export function ProfileFormLayout({ profileForm, submitLabel, onSaved, children }: ProfileFormLayoutProps) {
  const { form, avatarSources, saveProfile } = profileForm;
  const submitProfile = createSubmitHandler(form, async (fields) => {
    await saveProfile(fields);
    await onSaved();
  });

  return (
    <>
      <ScreenScrollView>
        <AvatarField profileForm={profileForm} />
        <FormField
          control={form.control}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('handle')}
        />
        <FormField
          control={form.control}
          name="handle"
          label="Handle"
          icon={AtSign}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          hint="3 to 20 letters, digits or underscores."
        />
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <FormError control={form.control} />
        <Button
          label={submitLabel}
          isLoading={form.formState.isSubmitting}
          isDisabled={avatarSources.isPicking}
          onPress={submitProfile}
        />
      </ScreenFooter>
    </>
  );
}
