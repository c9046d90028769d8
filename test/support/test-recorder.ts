import type { Fix } from '@bendline/core/track/types';
import { createStore } from 'zustand/vanilla';
import { createLocalDatabase, type SqliteConnection } from '../../client/src/db/local-database';
import { MIGRATIONS } from '../../client/src/db/migrations';
import { createRecorder, type Recorder } from '../../client/src/features/record/engine/recorder';
import { createPhotoFiles } from '../../client/src/features/rides/store/photo-files';
import type { CrashReporter } from '../../client/src/services/crash-reporter';
import type { FileService } from '../../client/src/services/files';
import type { ImagePickerService, PickedImage } from '../../client/src/services/image-picker';
import type { LocationAccess, LocationService } from '../../client/src/services/location';
import { START_TIME_MS } from './test-fixes';

/** The listeners of one run of the app. A relaunch replaces them, as the end of a process would. */
function createAppProcess(accountId: string | null, isInForeground: boolean) {
  return {
    sessionState: createStore(() => ({ session: accountId ? { userId: accountId } : null })),
    foregroundState: createStore(() => isInForeground),
    positionWatchers: new Set<(fix: Fix) => void>(),
    backgroundHandler: async (_fixes: Fix[]) => {},
  };
}

/** A phone for the recorder to run on, with a manual clock. Its state outlives `launchApp`. */
export class RecorderDevice {
  nowMs = START_TIME_MS;
  access: LocationAccess = { foreground: 'granted', background: 'granted', isPrecise: true, isEnabled: true };
  /** How far the phone's clock is ahead of the fixes' times. */
  clockOffsetMs = 0;
  isDiskFull = false;
  isDatabaseLocked = false;
  isBackgroundTaskRunning = false;
  pendingImage: PickedImage | null = null;
  readonly fileNames = new Set<string>();
  readonly reportedOperations: string[] = [];
  private appProcess = createAppProcess(null, true);
  private idCount = 0;
  private monotonicOriginMs = START_TIME_MS;

  readonly database = createLocalDatabase(async () => this.openConnection(), MIGRATIONS);

  readonly location: LocationService = {
    getAccess: async () => this.access,
    requestForegroundPermission: async () => {},
    requestBackgroundPermission: async () => {},
    watchPosition: async (onFix) => {
      const { positionWatchers } = this.appProcess;
      positionWatchers.add(onFix);
      return () => positionWatchers.delete(onFix);
    },
    setBackgroundHandler: (handler) => void (this.appProcess.backgroundHandler = handler),
    startBackgroundUpdates: async () => void (this.isBackgroundTaskRunning = true),
    stopBackgroundUpdates: async () => void (this.isBackgroundTaskRunning = false),
  };

  readonly files = {
    copyFile: async (_sourceUri: string, name: string) => {
      this.assertDiskSpace();
      this.fileNames.add(name);
    },
    deleteFile: async (name: string): Promise<void> => void this.fileNames.delete(name),
  } as FileService;

  private readonly imagePicker = {
    recoverPendingPhoto: async () => {
      const image = this.pendingImage;
      this.pendingImage = null;
      return image;
    },
  } as ImagePickerService;

  constructor(private readonly connection: SqliteConnection) {}

  get watcherCount(): number {
    return this.appProcess.positionWatchers.size;
  }

  launchApp({ accountId = 'ada' as string | null, isInForeground = true } = {}): Recorder {
    this.appProcess = createAppProcess(accountId, isInForeground);
    const { sessionState, foregroundState } = this.appProcess;
    const crashReporter: CrashReporter = {
      reportError: (_error, operation) => void this.reportedOperations.push(operation),
    };
    return createRecorder({
      database: this.database,
      location: this.location,
      photoFiles: createPhotoFiles(this.database, this.files, crashReporter),
      imagePicker: this.imagePicker,
      sessionState,
      createId: () => `id-${(this.idCount += 1)}`,
      crashReporter,
      system: {
        getCurrentTimeMs: () => this.nowMs,
        getMonotonicTimeMs: () => this.nowMs - this.monotonicOriginMs,
        isInForeground: foregroundState.getState,
        watchForeground: foregroundState.subscribe,
        openSettings: async () => {},
      },
    });
  }

  setAccount(accountId: string | null) {
    this.appProcess.sessionState.setState({ session: accountId ? { userId: accountId } : null });
  }

  setForeground(isInForeground: boolean) {
    this.appProcess.foregroundState.setState(isInForeground);
  }

  /** Moves the clock without the monotonic clock, as setting it does, and as sleep does. */
  shiftClock(seconds: number) {
    this.nowMs += seconds * 1000;
    this.monotonicOriginMs += seconds * 1000;
  }

  /** Sets the clock to the last fix's time, and delivers the batch to whatever is listening. */
  async deliverBatch(fixes: Fix[]) {
    const lastFix = fixes.at(-1);
    if (lastFix) this.nowMs = lastFix.timeMs + this.clockOffsetMs;
    const { foregroundState, positionWatchers, backgroundHandler } = this.appProcess;
    if (foregroundState.getState()) positionWatchers.forEach((watcher) => fixes.forEach(watcher));
    if (this.isBackgroundTaskRunning) await backgroundHandler(fixes);
  }

  async deliverFixes(fixes: readonly Fix[], batchSize = 1) {
    for (let index = 0; index < fixes.length; index += batchSize)
      await this.deliverBatch(fixes.slice(index, index + batchSize));
  }

  private assertDiskSpace() {
    if (this.isDiskFull) throw new Error('database or disk is full');
  }

  private openConnection(): SqliteConnection {
    return {
      execAsync: (sql) => this.connection.execAsync(sql),
      getAllAsync: (sql, values) => {
        if (this.isDatabaseLocked) throw new Error('database is locked');
        if (sql.startsWith('INSERT')) this.assertDiskSpace();
        return this.connection.getAllAsync(sql, values);
      },
    };
  }
}
