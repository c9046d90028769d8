import type { ApiClient } from '../../api/api-client';
import { hasStatus } from '../../api/api-error';

export type SyncApi = Pick<
  ApiClient,
  | 'createRide'
  | 'listRides'
  | 'getRide'
  | 'getRideMetadata'
  | 'updateRide'
  | 'deleteRide'
  | 'uploadImage'
  | 'createRidePhoto'
  | 'deleteRidePhoto'
  | 'createPost'
  | 'deletePost'
>;

export interface SessionSource {
  getSession: () => { userId: string; token: string } | null;
  /** Returns a client that always sends `token`, whoever signs in later. */
  createApi: (token: string) => SyncApi;
}

export function isMissingRecordError(error: unknown): boolean {
  return hasStatus(error, 404) || hasStatus(error, 410);
}

/** Null if the server does not have the ride. */
export async function fetchRide(api: SyncApi, rideId: string, { needsTrack }: { needsTrack: boolean }) {
  try {
    return await (needsTrack ? api.getRide : api.getRideMetadata)({ params: { id: rideId } });
  } catch (error) {
    if (isMissingRecordError(error)) return null;
    throw error;
  }
}
