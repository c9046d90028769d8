import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { hasStatus } from '../../api/api-error';
import { useRuntime } from '../../app-shell/runtime-context';
import { showErrorToast, showToast } from '../../components/toast';
import { useRecorder } from '../record/recorder-context';
import { useRouteFollower } from '../routes/route-follower-context';
import { deleteAccountSettings } from './settings-store';

/** A mutation of the account id. It deletes the account on the server, then its data on this phone. */
export function useDeleteAccount() {
  const { api, services, sessionStore, rideStore } = useRuntime();
  const recorder = useRecorder();
  const routeFollower = useRouteFollower();
  const attemptCount = useRef(0);

  async function deleteServerAccount() {
    attemptCount.current += 1;
    try {
      await api.deleteAccount();
    } catch (error) {
      // An earlier attempt whose reply was lost has deleted the token with the account.
      const isAlreadyDeleted = attemptCount.current > 1 && hasStatus(error, 401);
      if (!isAlreadyDeleted) throw error;
    }
  }

  /** A step that fails is reported, and does not prevent the others. */
  async function deleteLocalData(accountId: string) {
    const reportFailure = (error: unknown) =>
      services.crashReporter.reportError(error, 'delete-account-data');
    // The session goes first, so that no screen or upload writes the account's data again.
    await sessionStore.clearSession().catch(reportFailure);
    await recorder.deleteAccountData(accountId).catch(reportFailure);
    await routeFollower.stopFollowing(accountId).catch(reportFailure);
    await rideStore.deleteAccountData(accountId).catch(reportFailure);
    deleteAccountSettings(accountId);
  }

  return useMutation({
    async mutationFn(accountId: string) {
      await deleteServerAccount();
      await deleteLocalData(accountId);
    },
    onSuccess: () => showToast('Your account is deleted.'),
    onError: showErrorToast,
  });
}
