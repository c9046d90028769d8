import { useEffect } from 'react';
import { showToast } from '../components/toast';
import { useServices } from './runtime-context';

export function usePushMessages() {
  const { push, crashReporter } = useServices();

  useEffect(() => {
    if (!push) return;
    push.register().catch((error: unknown) => crashReporter.reportError(error, 'register-push'));
    return push.onMessage(({ title, body }) => showToast(`${title}: ${body}`));
  }, [push, crashReporter]);
}
