import type { RideListItem } from '@bendline/core/schemas/ride';
import type { Queryable } from '../../db/local-database';
import { upsertServerPhoto } from '../rides/store/ride-photos-db';
import { evictTracks } from '../rides/store/ride-tracks-db';
import { removePhoto } from '../rides/store/ride-writes';
import { deleteRideRows, findRide, upsertRide, type RideKey } from '../rides/store/rides-db';
import type { JobResult } from './send-job';
import type { UploadJob } from './upload-job';
import { deleteJob, listRideJobs } from './upload-jobs-db';

/** The server's version can differ, for example by a deleted bike. Queued edits and photos are newer than it. */
async function storeServerRide(db: Queryable, key: RideKey, serverRide: RideListItem) {
  const localRide = await findRide(db, key);
  const hasQueuedEdit = (await listRideJobs(db, key)).some((job) => job.kind === 'updateRide');
  if (localRide && !hasQueuedEdit)
    await upsertRide(db, key.accountId, { ...serverRide, photoCount: localRide.photoCount });
}

/** Removes `job` and stores `result`. Resolves to false, and stores nothing, if the job was cancelled in flight. */
export async function completeJob(db: Queryable, job: UploadJob, result: JobResult): Promise<boolean> {
  if (!(await deleteJob(db, job.sequence))) return false;
  if (result.type === 'rideSaved') await storeServerRide(db, job, result.ride);
  if (result.type === 'photoSaved') await upsertServerPhoto(db, job, result.photo);
  if (result.type === 'rideDeleted') await deleteRideRows(db, job);
  if (result.type === 'targetDeleted' && job.kind === 'createPhoto') await removePhoto(db, job, job.targetId);
  await evictTracks(db, job.accountId);
  return true;
}
