import { Mutex } from 'async-mutex';
import { hasStatus } from '../../api/api-error';
import type { CrashReporter } from '../../services/crash-reporter';
import type { RideStorage } from '../rides/store/ride-storage';
import { completeJob } from './complete-job';
import { computeRetryState, CONNECTION_RETRY_DELAY_MS, MAX_FAILURE_COUNT } from './retry-policy';
import { sendJob, type JobResult } from './send-job';
import type { SessionSource } from './sync-api';
import type { UploadJob } from './upload-job';
import { findNextJob, listRideJobs, resetRetryStates, updateRetryState } from './upload-jobs-db';
import { createUploadProgress } from './upload-progress';

export interface UploadQueueOptions extends SessionSource {
  crashReporter: CrashReporter;
  onJobCompleted: (job: UploadJob, result: JobResult) => void;
}

/** Sends the signed-in account's upload jobs, one at a time. It is idle until `setOnline(true)`. */
export function createUploadQueue(storage: RideStorage, options: UploadQueueOptions) {
  const { getSession, createApi, crashReporter, onJobCompleted } = options;
  const progress = createUploadProgress();
  const mutex = new Mutex();
  let isOnline = false;
  let rejectedToken: string | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function recordError(job: UploadJob, error: unknown) {
    const retryState = computeRetryState(job, error, isOnline);
    if (job.failureCount < MAX_FAILURE_COUNT && retryState.failureCount >= MAX_FAILURE_COUNT)
      crashReporter.reportError(error, `upload-${job.kind}`);
    await storage.changeRide(job.rideId, (db) => updateRetryState(db, job.sequence, retryState));
  }

  async function runJob(job: UploadJob, token: string) {
    const queuedJobs = await listRideJobs(storage.database, job);
    const onUploadProgress = progress.startJob(job.rideId, queuedJobs.length);
    try {
      const result = await sendJob(job, { api: createApi(token), storage, onUploadProgress });
      const isCompleted = await storage.changeRide(job.rideId, (db) => completeJob(db, job, result));
      if (isCompleted) onJobCompleted(job, result);
    } catch (error) {
      if (hasStatus(error, 401)) rejectedToken = token;
      await recordError(job, error);
    }
  }

  /** Resolves to the delay until the next job is due, or to null if only an event can make one due. */
  async function runDueJobs(): Promise<number | null> {
    while (true) {
      // Read once per job: the account that selects the job also supplies its token.
      const session = getSession();
      if (!isOnline || !session || session.token === rejectedToken) return null;
      const next = await findNextJob(storage.database, session.userId, Date.now());
      if (!next) return null;
      if (next.delayMs > 0) return next.delayMs;
      await runJob(next.job, session.token);
    }
  }

  /** Resolves when no job is due. Never rejects. */
  function processJobs(): Promise<void> {
    return mutex.runExclusive(async () => {
      clearTimeout(retryTimer);
      const delayMs = await runDueJobs().catch((error: unknown) => {
        crashReporter.reportError(error, 'process-upload-queue');
        return CONNECTION_RETRY_DELAY_MS;
      });
      progress.resetProgress();
      await storage.photoFiles.deleteUnreferencedFiles();
      if (delayMs !== null) retryTimer = setTimeout(() => void processJobs(), delayMs);
    });
  }

  /** Restarts the failed and delayed jobs of `rideId`, or of every ride. Never rejects. */
  async function retryJobs(rideId?: string) {
    const session = getSession();
    if (!session) return;
    try {
      storage.notifyListeners(await resetRetryStates(storage.database, session.userId, rideId));
    } catch (error) {
      crashReporter.reportError(error, 'retry-upload-jobs');
    }
    await processJobs();
  }

  storage.watchChanges(() => void processJobs());

  return {
    progress: progress.state,
    retryJobs,
    setOnline: (isNowOnline: boolean) => {
      const hasReconnected = isNowOnline && !isOnline;
      isOnline = isNowOnline;
      if (hasReconnected) void retryJobs();
    },
  };
}
