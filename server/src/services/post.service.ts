import type { PostInput } from '@bendline/core/schemas/post';
import type { Ride } from '@bendline/core/schemas/ride';
import { isShortRide, SHORT_RIDE_MESSAGE } from '@bendline/core/track/short-ride';
import { ApiError, createNotFoundError } from '../api-error';
import type { Queryable } from '../db/database';
import * as postDb from '../db/post.db';
import { findOwnRide } from '../db/ride.db';
import { hasTombstone } from '../db/tombstone.db';
import type { ServerParts } from '../server-parts';
import { runWithAccountLock } from './lock.service';
import { createPublicView } from './public-view.service';
import { deleteWithTombstone, rejectDeletedId } from './tombstone.service';

async function requirePostableRide(db: Queryable, ownerId: string, rideId: string) {
  const ride = await findOwnRide(db, ownerId, rideId);
  if (!ride) {
    await rejectDeletedId(db, ownerId, rideId, 'ride');
    throw createNotFoundError('ride');
  }
  if (isShortRide(ride)) throw new ApiError(400, 'ride_too_short', SHORT_RIDE_MESSAGE);
  return ride;
}

/** Omits a photo that its owner deleted while the post waited to upload. */
async function requireChosenPhotos(db: Queryable, ride: Ride, photoIds: string[]) {
  const chosenPhotos = [];
  for (const photoId of new Set(photoIds)) {
    const photo = ride.photos.find(({ id }) => id === photoId);
    if (photo) chosenPhotos.push(photo);
    else if (!(await hasTombstone(db, ride.ownerId, photoId))) throw createNotFoundError('photo');
  }
  return chosenPhotos;
}

/** Throws a 410 if the post has been deleted. */
async function findOwnPost(db: Queryable, authorId: string, postId: string) {
  await rejectDeletedId(db, authorId, postId, 'post');
  const post = await postDb.findVisiblePost(db, authorId, postId);
  return post?.author.id === authorId ? post : undefined;
}

export async function previewPost(parts: ServerParts, viewerId: string, rideId: string, hideEnds: boolean) {
  const ride = await requirePostableRide(parts.database, viewerId, rideId);
  const { preview } = await createPublicView(parts, viewerId, { ride, photoPositions: [], hideEnds });
  return preview;
}

export async function createPost(parts: ServerParts, viewerId: string, input: PostInput) {
  const { database } = parts;
  const existingPost = await findOwnPost(database, viewerId, input.id);
  if (existingPost) return existingPost;

  const ride = await requirePostableRide(database, viewerId, input.rideId);
  const photos = await requireChosenPhotos(database, ride, input.photoIds);
  const photoPositions = photos.map(({ lat, lng }) => (lat === null || lng === null ? null : { lat, lng }));
  const view = await createPublicView(parts, viewerId, { ride, photoPositions, hideEnds: input.hideEnds });

  return runWithAccountLock(database, viewerId, async (transaction) => {
    await postDb.insertPost(
      transaction,
      viewerId,
      { ...input, photoIds: photos.map((photo) => photo.id) },
      view,
    );
    // Also rolls back the insert if a concurrent request has created and deleted this post meanwhile.
    const post = await findOwnPost(transaction, viewerId, input.id);
    if (!post) throw createNotFoundError('post');
    return post;
  });
}

export async function getPost({ database }: ServerParts, viewerId: string, postId: string) {
  const post = await postDb.findVisiblePost(database, viewerId, postId);
  if (!post) throw createNotFoundError('post');
  return post;
}

export async function deletePost({ database }: ServerParts, viewerId: string, postId: string) {
  await deleteWithTombstone(database, viewerId, postId, 'post', (transaction) =>
    postDb.deletePost(transaction, viewerId, postId),
  );
}
