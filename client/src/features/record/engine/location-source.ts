import type { Fix } from '@bendline/core/track/types';
import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '../../../services/subscription';
import type { RecorderDependencies } from './recorder-types';

const TICK_INTERVAL_MS = 1000;
const SILENCE_TIMEOUT_MS = 30_000;

export type LocationMode = 'off' | 'preview' | 'recording';

interface LocationSourceListeners {
  onFixes: (fixes: Fix[]) => Promise<void>;
  /** Called each second unless the mode is 'off'. */
  onTick: () => void;
  onForegroundOnlyChange: (isForegroundOnly: boolean) => void;
}

/** Runs the location updates that a mode needs, and restarts them when they go silent. Never rejects. */
export function createLocationSource(
  { location, system, crashReporter }: RecorderDependencies,
  listeners: LocationSourceListeners,
) {
  const mutex = new Mutex();
  let mode: LocationMode = 'off';
  // Background updates outlive the process, so the first mode is applied even if it is 'off'.
  let isRestartRequested = true;
  let stopWatching: Unsubscribe | undefined;
  let tickTimer: ReturnType<typeof setInterval> | undefined;
  let silentSinceMs = 0;

  function handleFixes(fixes: Fix[]): Promise<void> {
    silentSinceMs = system.getCurrentTimeMs();
    return listeners.onFixes(fixes);
  }

  async function tryOperation(label: string, operation: () => Promise<void>): Promise<boolean> {
    try {
      await operation();
      return true;
    } catch (error) {
      crashReporter.reportError(error, label);
      return false;
    }
  }

  async function applyMode() {
    if (mode !== 'recording')
      await tryOperation('stop-background-location', () => location.stopBackgroundUpdates());
    const access = await location.getAccess();
    const hasBackgroundUpdates =
      mode === 'recording' &&
      access.background === 'granted' &&
      (await tryOperation('start-background-location', () => location.startBackgroundUpdates()));
    listeners.onForegroundOnlyChange(mode === 'recording' && !hasBackgroundUpdates);

    stopWatching?.();
    stopWatching = undefined;
    if (mode !== 'off' && !hasBackgroundUpdates && access.foreground === 'granted' && access.isEnabled)
      stopWatching = await location.watchPosition((fix) => void handleFixes([fix]));
  }

  async function restartUpdates() {
    silentSinceMs = system.getCurrentTimeMs();
    await mutex.runExclusive(() => tryOperation('watch-location', applyMode));
  }

  function handleTick() {
    listeners.onTick();
    if (Math.abs(system.getCurrentTimeMs() - silentSinceMs) >= SILENCE_TIMEOUT_MS) void restartUpdates();
  }

  location.setBackgroundHandler(handleFixes);

  return {
    /** Makes the next `setMode` restart the updates even if the mode is unchanged. */
    requestRestart() {
      isRestartRequested = true;
    },

    async setMode(nextMode: LocationMode) {
      if (nextMode === mode && !isRestartRequested) return;
      isRestartRequested = false;
      mode = nextMode;
      clearInterval(tickTimer);
      tickTimer = mode === 'off' ? undefined : setInterval(handleTick, TICK_INTERVAL_MS);
      await restartUpdates();
    },
  };
}
