import { isValidFix } from '@bendline/core/track/fix-quality';
import { sortBatch } from '@bendline/core/track/sort-batch';
import type { Fix } from '@bendline/core/track/types';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createClockMonitor } from './clock-monitor';
import { createGpsMonitor } from './gps-monitor';
import { createLocationSource, type LocationMode } from './location-source';
import type { RecorderDependencies, RecorderState } from './recorder-types';
import { createRecordingRepository } from './recording-repository';

const WRITE_RETRY_DELAY_MS = 5000;

const NO_RIDE: Pick<RecorderState, 'ride' | 'stats' | 'liveLine'> = {
  ride: null,
  stats: { distanceM: 0, movingSeconds: 0, maxSpeedMps: 0, avgSpeedMps: 0 },
  liveLine: [],
};

export type RecorderRuntime = ReturnType<typeof createRecorderRuntime>;

/** Serialises fixes and actions, and after each one brings SQLite, the store and location updates in line. */
export function createRecorderRuntime(dependencies: RecorderDependencies) {
  const { system, sessionState, crashReporter } = dependencies;
  const mutex = new Mutex();
  const repository = createRecordingRepository(dependencies);
  const gpsMonitor = createGpsMonitor();
  const clockMonitor = createClockMonitor(system);
  const fixListeners = new Set<(fix: Fix) => void>();
  const previewRequests = new Set<symbol>();
  /** Batches wait here until the stored recordings have been read. */
  const pendingBatches: Fix[][] = [];
  let isLoaded = false;
  let writeRetryTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<RecorderState>(() => ({
    ...NO_RIDE,
    ...gpsMonitor.getState(system.getCurrentTimeMs()),
    isLoaded,
    hasWriteFailure: false,
    isForegroundOnly: false,
  }));

  const locationSource = createLocationSource(dependencies, {
    onFixes(fixes) {
      pendingBatches.push(fixes);
      return runReportedUpdate(() => pendingBatches.splice(0).forEach(addFixes));
    },
    onForegroundOnlyChange: (isForegroundOnly) => store.setState({ isForegroundOnly }),
    onTick() {
      store.setState(gpsMonitor.getState(system.getCurrentTimeMs()));
      if (clockMonitor.hasChange()) void runReportedUpdate();
    },
  });

  function getAccountId(): string | undefined {
    return sessionState.getState().session?.userId;
  }

  function getLocationMode(): LocationMode {
    if (repository.findTracked()) return 'recording';
    return previewRequests.size > 0 && system.isInForeground() ? 'preview' : 'off';
  }

  function addFixes(fixes: readonly Fix[]) {
    const nowMs = system.getCurrentTimeMs();
    const sortedFixes = sortBatch(fixes.filter(isValidFix));
    const recording = repository.findTracked();
    // The whole batch is recorded first, so that a listener that throws cannot lose a fix.
    for (const fix of sortedFixes) recording?.addFix(fix, nowMs);
    for (const fix of sortedFixes) {
      const acceptedFix = gpsMonitor.addFix(fix, nowMs);
      if (acceptedFix) fixListeners.forEach((listener) => listener(acceptedFix));
    }
  }

  function publishState() {
    const recording = repository.findByAccount(getAccountId());
    if (getLocationMode() === 'off') gpsMonitor.resetSignal();
    store.setState({
      ...gpsMonitor.getState(system.getCurrentTimeMs()),
      isLoaded,
      hasWriteFailure: repository.hasWriteFailure(),
      ride: recording?.ride ?? null,
      stats: recording?.track.getStats() ?? NO_RIDE.stats,
      liveLine: recording?.getLiveLine(gpsMonitor.getAccuratePosition()) ?? NO_RIDE.liveLine,
    });
  }

  async function writeChanges() {
    clearTimeout(writeRetryTimer);
    await repository.writeChanges();
    // Each fix retries too, but a paused or finished ride gets none.
    if (repository.hasWriteFailure())
      writeRetryTimer = setTimeout(() => void runReportedUpdate(), WRITE_RETRY_DELAY_MS);
  }

  async function runUpdate<Result>(update: () => Result | Promise<Result>): Promise<Result> {
    const result = await mutex.runExclusive(async () => {
      try {
        await repository.loadRecordings();
        const clockChangeMs = clockMonitor.takeChangeMs();
        if (clockChangeMs !== 0) repository.findTracked()?.shiftClock(clockChangeMs);
        return await update();
      } finally {
        await writeChanges();
        isLoaded = true;
        publishState();
      }
    });
    await locationSource.setMode(getLocationMode());
    return result;
  }

  /** For updates that no rider is waiting for: a failure goes to the crash reporter. */
  function runReportedUpdate(update: () => void | Promise<void> = () => {}): Promise<void> {
    return runUpdate(update).catch((error) => crashReporter.reportError(error, 'update-recording'));
  }

  function startPreview() {
    const request = Symbol('preview');
    previewRequests.add(request);
    // The mode may be 'preview' already, from before the permission was granted.
    locationSource.requestRestart();
    void runReportedUpdate();
    return () => {
      previewRequests.delete(request);
      void runReportedUpdate();
    };
  }

  function subscribeToFixes(listener: (fix: Fix) => void) {
    fixListeners.add(listener);
    return () => void fixListeners.delete(listener);
  }

  // Not queued behind other updates, so that no screen shows the previous account's ride or position.
  sessionState.subscribe(() => {
    gpsMonitor.clearPosition();
    publishState();
  });

  return {
    store,
    repository,
    gpsMonitor,
    locationSource,
    getAccountId,
    runUpdate,
    runReportedUpdate,
    startPreview,
    subscribeToFixes,
  };
}
