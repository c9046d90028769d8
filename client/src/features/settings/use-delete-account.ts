import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../app-shell/runtime-context';
import { showErrorToast, showToast } from '../../components/toast';

/** A mutation of the account id. It deletes the account on the server, then its data on this phone. */
export function useDeleteAccount() {
  const { sessionStore, sessionCleanup } = useRuntime();

  return useMutation({
    async mutationFn(accountId: string) {
      const session = sessionStore.getSession();
      // Before a retry, another request can get the 401 that confirms the deletion.
      if (session?.userId === accountId) await sessionCleanup.deleteAccount(session);
    },
    onSuccess: () => showToast('Your account is deleted.'),
    onError: showErrorToast,
  });
}
