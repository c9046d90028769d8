import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useServices } from '../../app-shell/runtime-context';
import { showToast } from '../../components/toast';

/** Wraps a recorder action as a press handler that ignores presses while it runs and shows a failure. */
export function useExclusiveAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<void>,
) {
  const { crashReporter } = useServices();
  const [mutex] = useState(() => new Mutex());

  return function runAction(...args: Args) {
    if (mutex.isLocked()) return;
    mutex
      .runExclusive(() => action(...args))
      .catch((error: unknown) => {
        crashReporter.reportError(error, operation);
        showToast("That didn't work. Check that your phone has free storage, then try again.");
      });
  };
}
