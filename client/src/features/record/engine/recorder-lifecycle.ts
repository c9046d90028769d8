import type { RecorderRuntime } from './recorder-runtime';
import type { RecorderDependencies } from './recorder-types';
import type { Recording } from './recording';

/** If the rider opens the app this long after the last fix, the background task has not kept running. */
const FOREGROUND_LAUNCH_TIMEOUT_MS = 30_000;
/** The background task itself starts the app headless, so only a silence too long to bridge interrupts. */
const HEADLESS_LAUNCH_TIMEOUT_MS = 30 * 60_000;

/** Reacts to the app's launch, its return to the foreground and a change of account. */
export function startRecorderLifecycle(
  { system, sessionState }: RecorderDependencies,
  { repository, locationSource, getAccountId, runReportedUpdate }: RecorderRuntime,
  recoverCameraPhoto: (recording: Recording) => Promise<void>,
) {
  let hasBeenInForeground = false;

  function isInterrupted(recording: Recording): boolean {
    // With no session (a headless start, or after a 401) the ride carries on for its own account.
    const accountId = getAccountId();
    if (accountId && accountId !== recording.details.accountId) return true;
    if (hasBeenInForeground) return false;
    const timeoutMs = system.isInForeground() ? FOREGROUND_LAUNCH_TIMEOUT_MS : HEADLESS_LAUNCH_TIMEOUT_MS;
    return Math.abs(system.getCurrentTimeMs() - recording.lastActiveAtMs) > timeoutMs;
  }

  async function reconcileRecordings() {
    const trackedRecording = repository.findTracked();
    if (trackedRecording && isInterrupted(trackedRecording)) trackedRecording.markInterrupted();
    if (!system.isInForeground()) return;
    hasBeenInForeground = true;

    const ownRecording = repository.findByAccount(getAccountId());
    if (ownRecording) await recoverCameraPhoto(ownRecording);
  }

  sessionState.subscribe(() => void runReportedUpdate(reconcileRecordings));
  system.watchForeground((isInForeground) => {
    // Registered background updates may have stopped delivering, and permissions may have changed.
    if (isInForeground) locationSource.requestRestart();
    void runReportedUpdate(reconcileRecordings);
  });
  void runReportedUpdate(reconcileRecordings);
}
