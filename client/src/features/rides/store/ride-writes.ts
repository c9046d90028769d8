import { LIMITS } from '@bendline/core/limits';
import { computeBendStats } from '@bendline/core/route/bends';
import { createThumbnailRoute } from '@bendline/core/route/thumbnail';
import type { PostInput } from '@bendline/core/schemas/post';
import type { RideListItem, RideUpdate } from '@bendline/core/schemas/ride';
import { encodeTrack } from '@bendline/core/track/track-codec';
import type { Queryable } from '../../../db/local-database';
import { deleteJobsForTarget, insertJob, listRideJobs, updatePostJob } from '../../sync/upload-jobs-db';
import type { FinishedRide, LocalPhoto } from '../finished-ride';
import { registerFile } from './photo-files';
import { deletePhotoRow, upsertPhoto } from './ride-photos-db';
import { insertTrack } from './ride-tracks-db';
import { deleteRideRows, findRide, upsertRide, type RideKey } from './rides-db';

// These functions change local rows and queue the matching upload jobs. Call them in a transaction.
// A delete is queued even for a record that seems unsent, because its reply may have been lost.

function createListItem(accountId: string, ride: FinishedRide): RideListItem {
  return {
    id: ride.id,
    ownerId: accountId,
    bikeId: ride.bikeId,
    title: ride.title,
    note: ride.note,
    startedAt: new Date(ride.startedAtMs).toISOString(),
    endedAt: new Date(ride.endedAtMs).toISOString(),
    movingSeconds: Math.round(ride.stats.movingSeconds),
    elapsedSeconds: Math.round(ride.elapsedSeconds),
    distanceM: ride.stats.distanceM,
    maxSpeedMps: ride.stats.maxSpeedMps,
    avgSpeedMps: ride.stats.avgSpeedMps,
    bends: computeBendStats(ride.segments),
    photoCount: ride.photos.length,
    thumbnailRoute: createThumbnailRoute(ride.segments),
  };
}

async function queuePhoto(db: Queryable, key: RideKey, photo: LocalPhoto) {
  await upsertPhoto(db, key, { ...photo, url: null });
  await insertJob(db, key, { kind: 'createPhoto', targetId: photo.id });
}

export async function saveRide(db: Queryable, accountId: string, ride: FinishedRide): Promise<boolean> {
  const key = { accountId, rideId: ride.id };
  for (const photo of ride.photos) await registerFile(db, photo.fileName);
  if (await findRide(db, key)) return false;

  await upsertRide(db, accountId, createListItem(accountId, ride));
  await insertTrack(db, key, encodeTrack(ride.segments, ride.startedAtMs));
  await insertJob(db, key, { kind: 'createRide', targetId: ride.id, body: { isImported: ride.isImported } });
  for (const photo of ride.photos) await queuePhoto(db, key, photo);
  return true;
}

export async function updateRide(db: Queryable, key: RideKey, changes: RideUpdate) {
  const ride = await findRide(db, key);
  if (!ride) return;
  const { title = ride.title, note = ride.note, bikeId = ride.bikeId } = changes;
  const hasChanged = await upsertRide(db, key.accountId, { ...ride, title, note, bikeId });
  if (hasChanged) await insertJob(db, key, { kind: 'updateRide', targetId: ride.id, body: changes });
}

export async function deleteRide(db: Queryable, key: RideKey) {
  await deleteRideRows(db, key);
  await insertJob(db, key, { kind: 'deleteRide', targetId: key.rideId });
}

export async function addPhoto(db: Queryable, key: RideKey, photo: LocalPhoto): Promise<boolean> {
  const ride = await findRide(db, key);
  if (!ride || ride.photoCount >= LIMITS.photosPerRide) return false;
  await upsertRide(db, key.accountId, { ...ride, photoCount: ride.photoCount + 1 });
  await queuePhoto(db, key, photo);
  return true;
}

/** Removes the photo from its ride and from queued posts. It queues no job. */
export async function removePhoto(db: Queryable, key: RideKey, photoId: string) {
  const ride = await findRide(db, key);
  if (!ride || !(await deletePhotoRow(db, key, photoId))) return;
  await upsertRide(db, key.accountId, { ...ride, photoCount: Math.max(0, ride.photoCount - 1) });
  await deleteJobsForTarget(db, key, photoId);

  for (const job of await listRideJobs(db, key)) {
    if (job.kind !== 'createPost') continue;
    const photoIds = job.body.photoIds.filter((id) => id !== photoId);
    await updatePostJob(db, job.sequence, { ...job.body, photoIds });
  }
}

export async function deletePhoto(db: Queryable, key: RideKey, photoId: string) {
  await removePhoto(db, key, photoId);
  await insertJob(db, key, { kind: 'deletePhoto', targetId: photoId });
}

export async function queuePost(db: Queryable, accountId: string, post: PostInput) {
  const key = { accountId, rideId: post.rideId };
  const isQueued = (await listRideJobs(db, key)).some((job) => job.targetId === post.id);
  if (!isQueued) await insertJob(db, key, { kind: 'createPost', targetId: post.id, body: post });
}

export async function cancelPost(db: Queryable, key: RideKey, postId: string) {
  await deleteJobsForTarget(db, key, postId);
  await insertJob(db, key, { kind: 'deletePost', targetId: postId });
}
