import type { Post } from '@bendline/core/schemas/post';
import { rideListItemSchema, type RideListItem, type RidePhoto } from '@bendline/core/schemas/ride';
import { ApiError, ConnectionError, hasStatus } from '../../api/api-error';
import { listPhotos } from '../rides/store/ride-photos-db';
import type { RideStorage } from '../rides/store/ride-storage';
import { findTrack } from '../rides/store/ride-tracks-db';
import { findRide } from '../rides/store/rides-db';
import { MissingFileError } from './retry-policy';
import { fetchRide, isMissingRecordError, type SyncApi } from './sync-api';
import { isDeleteJob, type UploadJob } from './upload-job';
import { listRideJobs } from './upload-jobs-db';

export type JobResult =
  | { type: 'rideSaved'; ride: RideListItem }
  | { type: 'photoSaved'; photo: RidePhoto }
  | { type: 'postPublished'; post: Post }
  /** The record that `targetId` names is deleted. */
  | { type: 'targetDeleted' }
  /** The job's ride was deleted on another phone. */
  | { type: 'rideDeleted' };

interface SendContext {
  api: SyncApi;
  storage: RideStorage;
  onUploadProgress: (fraction: number) => void;
}

/** A reply that does not echo `expectedId` is not from the Bendline API, whatever its status. */
function requireEchoedId<Reply extends { id: string }>(reply: Reply, expectedId: string): Reply {
  if (reply.id !== expectedId) throw new ConnectionError('unexpectedReply');
  return reply;
}

async function sendRide(
  job: UploadJob & { kind: 'createRide' },
  { api, storage, onUploadProgress }: SendContext,
): Promise<JobResult> {
  const ride = await findRide(storage.database, job);
  const track = await findTrack(storage.database, job);
  if (!ride || !track) return { type: 'targetDeleted' };

  const { id, bikeId, title, note, startedAt, endedAt, movingSeconds, elapsedSeconds, maxSpeedMps } = ride;
  const fields = { id, bikeId, title, note, startedAt, endedAt, movingSeconds, elapsedSeconds, maxSpeedMps };
  const reply = await api.createRide({ body: { ...fields, ...track, ...job.body }, onUploadProgress });
  return { type: 'rideSaved', ride: rideListItemSchema.parse(requireEchoedId(reply, id)) };
}

async function sendPhoto(
  job: UploadJob,
  { api, storage, onUploadProgress }: SendContext,
): Promise<JobResult> {
  const { database, files } = storage;
  const photo = (await listPhotos(database, job)).find(({ id }) => id === job.targetId);
  if (!photo?.fileName) return { type: 'targetDeleted' };
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!(await files.listFileNames()).includes(photo.fileName)) throw new MissingFileError();

  // The image takes the photo's id, so a repeated upload stores no second image.
  const { id, lat, lng, takenAtMs } = photo;
  const file = await files.createJpegUploadPart(await files.getFileUri(photo.fileName));
  requireEchoedId(await api.uploadImage({ body: { id }, file, onUploadProgress }), id);
  const reply = await api.createRidePhoto({
    params: { id: job.rideId },
    body: { id, imageId: id, lat, lng, takenAt: new Date(takenAtMs).toISOString() },
  });
  return { type: 'photoSaved', photo: requireEchoedId(reply, id) };
}

async function sendRequests(job: UploadJob, context: SendContext): Promise<JobResult> {
  const { api } = context;
  const id = job.targetId;
  switch (job.kind) {
    case 'createRide':
      return sendRide(job, context);
    case 'createPhoto':
      return sendPhoto(job, context);
    case 'updateRide': {
      const reply = await api.updateRide({ params: { id }, body: job.body });
      return { type: 'rideSaved', ride: requireEchoedId(reply, id) };
    }
    case 'createPost':
      return { type: 'postPublished', post: requireEchoedId(await api.createPost({ body: job.body }), id) };
    case 'deleteRide':
      await api.deleteRide({ params: { id } });
      return { type: 'targetDeleted' };
    case 'deletePhoto':
      await api.deleteRidePhoto({ params: { id: job.rideId, photoId: id } });
      return { type: 'targetDeleted' };
    case 'deletePost':
      await api.deletePost({ params: { id } });
      return { type: 'targetDeleted' };
  }
}

/** Finds out whether a 404 or 410 refers to the job's ride or only to its photo or post. */
async function resolveMissingRecord(job: UploadJob, api: SyncApi, error: unknown): Promise<JobResult> {
  if (isDeleteJob(job)) return { type: 'targetDeleted' };
  const isDeleted = hasStatus(error, 410);
  // Only a 410 may discard a ride that has not been uploaded.
  const isRideDeleted =
    job.kind === 'createRide'
      ? isDeleted
      : (await fetchRide(api, job.rideId, { needsTrack: false })) === null;
  if (isRideDeleted) return { type: 'rideDeleted' };
  if (isDeleted) return { type: 'targetDeleted' };
  throw error;
}

/** Dropping such a ride would silently drop the photos or post that wait for it. */
async function isDuplicateWithAdditions(job: UploadJob, { storage }: SendContext, error: unknown) {
  if (!(error instanceof ApiError && error.code === 'duplicate_import')) return false;
  const jobs = await listRideJobs(storage.database, job);
  return jobs.some(({ kind }) => kind === 'createPhoto' || kind === 'createPost');
}

/** Every request is idempotent, so a job can be sent again after any error. */
export async function sendJob(job: UploadJob, context: SendContext): Promise<JobResult> {
  try {
    return await sendRequests(job, context);
  } catch (error) {
    if (!isMissingRecordError(error) || (await isDuplicateWithAdditions(job, context, error))) throw error;
    return resolveMissingRecord(job, context.api, error);
  }
}
