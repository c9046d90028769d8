import type { PostInput } from '@bendline/core/schemas/post';
import type { RideInput, RideUpdate } from '@bendline/core/schemas/ride';
import type { RideKey } from '../rides/store/rides-db';

export const DELETE_KINDS = ['deleteRide', 'deletePhoto', 'deletePost'] as const;

/** `targetId` is the id of the ride, photo or post that `kind` names. */
export type JobInput =
  | { kind: 'createRide'; targetId: string; body: Pick<RideInput, 'isImported'> }
  | { kind: 'createPhoto' | (typeof DELETE_KINDS)[number]; targetId: string }
  | { kind: 'updateRide'; targetId: string; body: RideUpdate }
  | { kind: 'createPost'; targetId: string; body: PostInput };

export type UploadJob = JobInput & RideKey & { sequence: number; failureCount: number };

export interface RetryState {
  failureCount: number;
  /** Null for a failed job, which waits for Retry. */
  nextAttemptAtMs: number | null;
  /** Written for riders. Set only on a failed job. */
  errorMessage: string | null;
}

export function isDeleteJob(job: JobInput): boolean {
  return DELETE_KINDS.some((kind) => kind === job.kind);
}
