import LogOut from 'lucide-react-native/icons/log-out';
import { useRuntime } from '../../app-shell/runtime-context';
import { requestConfirmation } from '../../components/confirmation';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { useViewerId } from '../auth/session-context';
import { useAccount } from '../auth/use-account';
import { useRecorder } from '../record/recorder-context';
import { createSignOutMessage } from './sign-out-message';

export function SignOutRow() {
  const { sessionStore, rideStore } = useRuntime();
  const recorder = useRecorder();
  const viewerId = useViewerId();
  const email = useAccount().data?.email;

  async function confirmSignOut() {
    const unsentRideCount = await rideStore.countUnsentRides(viewerId);
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: 'Sign out?',
      message: createSignOutMessage(unsentRideCount, recorder.store.getState().ride?.status.state),
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    await recorder.pauseRide();
    await sessionStore.signOut();
  }

  return (
    <ListRow
      icon={LogOut}
      label="Sign out"
      description={email}
      onPress={() => void confirmSignOut().catch(showErrorToast)}
    />
  );
}
