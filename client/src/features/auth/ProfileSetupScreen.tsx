import { useRuntime } from '../../app-shell/runtime-context';
import { requestConfirmation } from '../../components/confirmation';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { ProfileFormLayout } from '../riders/ProfileFormLayout';
import { useProfileForm } from '../riders/use-profile-form';

function confirmCancellation(): Promise<boolean> {
  return requestConfirmation({
    title: 'Leave without saving?',
    message: "You will be signed out, and what you entered here won't be kept.",
    confirmLabel: 'Sign out',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export function ProfileSetupScreen() {
  const { sessionStore } = useRuntime();
  const profileForm = useProfileForm();

  async function completeSetup() {
    const session = sessionStore.getSession();
    if (session) await sessionStore.saveSession({ ...session, isNew: false });
  }

  async function cancelSetup() {
    if (!profileForm.hasChanges || (await confirmCancellation())) await sessionStore.signOut();
  }

  return (
    <Screen>
      <Header title="Set up your profile" onBack={() => void cancelSetup().catch(showErrorToast)} />
      <ProfileFormLayout profileForm={profileForm} submitLabel="Start riding" onSaved={completeSetup}>
        <Text variant="small" color="muted" className="mt-auto text-center">
          This is how other riders see you. You can change it later, and your e-mail stays private.
        </Text>
      </ProfileFormLayout>
    </Screen>
  );
}
