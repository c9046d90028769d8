import { ApiError, ConnectionError, getErrorMessage, hasStatus } from '../../api/api-error';
import { isDeleteJob, type RetryState, type UploadJob } from './upload-job';

export const MAX_FAILURE_COUNT = 3;
export const CONNECTION_RETRY_DELAY_MS = 15_000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;

const MISSING_FILE_MESSAGE =
  'A photo is no longer on this phone. Delete it from the ride to upload the rest.';

export class MissingFileError extends Error {
  constructor() {
    super('The file of a queued photo does not exist');
  }
}

/** No network, a captive portal, an ended session and a rate limit say nothing about the job itself. */
function isJobFailure(error: unknown, isOnline: boolean): boolean {
  if (error instanceof ConnectionError) return error.reason === 'timeout' && isOnline;
  return !hasStatus(error, 401) && !hasStatus(error, 429);
}

function isPermanentError(error: unknown): boolean {
  return error instanceof MissingFileError || (error instanceof ApiError && error.status < 500);
}

/** Decides when `job` is next attempted after `error`. */
export function computeRetryState(job: UploadJob, error: unknown, isOnline: boolean): RetryState {
  if (!isJobFailure(error, isOnline)) {
    const nextAttemptAtMs = Date.now() + CONNECTION_RETRY_DELAY_MS;
    return { failureCount: job.failureCount, nextAttemptAtMs, errorMessage: null };
  }

  const failureCount = Math.max(job.failureCount + 1, isPermanentError(error) ? MAX_FAILURE_COUNT : 0);
  // A deleted record has no row on screen for a Retry button, so a delete keeps backing off instead.
  if (failureCount < MAX_FAILURE_COUNT || isDeleteJob(job)) {
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
    return { failureCount, nextAttemptAtMs: Date.now() + backoffMs, errorMessage: null };
  }

  const errorMessage = error instanceof MissingFileError ? MISSING_FILE_MESSAGE : getErrorMessage(error);
  return { failureCount, nextAttemptAtMs: null, errorMessage };
}
