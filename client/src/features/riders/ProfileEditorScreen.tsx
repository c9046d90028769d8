import { LIMITS } from '@bendline/core/limits';
import type { Account } from '@bendline/core/schemas/user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ErrorState } from '../../components/ErrorState';
import { FormField } from '../../components/form/FormField';
import { FormSkeleton } from '../../components/form/FormSkeleton';
import { useCloseEditor } from '../../components/form/use-close-editor';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAccount } from '../auth/use-account';
import { ProfileFormLayout } from './ProfileFormLayout';
import { useProfileForm } from './use-profile-form';

function ProfileEditorForm({ account }: { account: Account }) {
  const profileForm = useProfileForm(account);
  const closeEditor = useCloseEditor(profileForm.hasChanges);
  const { control } = profileForm.form;

  return (
    <ProfileFormLayout profileForm={profileForm} submitLabel="Save" onSaved={closeEditor}>
      <FormField
        control={control}
        name="bio"
        label="Bio"
        placeholder="What you ride, and where"
        multiline
        characterLimit={LIMITS.bioLength}
      />
      <FormField
        control={control}
        name="homeRegion"
        label="Home region"
        icon={MapPin}
        autoCapitalize="words"
        hint="This is public: name a region, not your street."
      />
      <FormField
        control={control}
        name="ridingSince"
        label="Riding since"
        icon={CalendarDays}
        placeholder="Year"
        inputMode="numeric"
      />
    </ProfileFormLayout>
  );
}

export function ProfileEditorScreen() {
  const { data: account, error, refetch } = useAccount();
  const placeholder = error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <FormSkeleton />;

  return (
    <Screen>
      <Header isModal title="Edit profile" />
      {account ? <ProfileEditorForm account={account} /> : placeholder}
    </Screen>
  );
}
