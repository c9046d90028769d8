import type { PostInput } from '@bendline/core/schemas/post';
import { isShortRide, SHORT_RIDE_MESSAGE } from '@bendline/core/track/short-ride';
import { ApiError, createNotFoundError } from '../api-error';
import type { Queryable } from '../db/database';
import { findSourceRide, listSourcePhotos } from '../db/post-source.db';
import * as postDb from '../db/post.db';
import type { ServerParts } from '../server-parts';
import { createPublicView } from './public-view.service';
import { lockAccounts, rejectDeletedId } from './social-access.service';

async function requirePostableRide(db: Queryable, ownerId: string, rideId: string) {
  const ride = await findSourceRide(db, ownerId, rideId);
  if (!ride) throw createNotFoundError('ride');
  if (isShortRide(ride)) throw new ApiError(400, 'ride_too_short', SHORT_RIDE_MESSAGE);
  return ride;
}

async function requirePhotoPositions(db: Queryable, rideId: string, photoIds: string[]) {
  const ridePhotos = await listSourcePhotos(db, rideId);
  return photoIds.map((photoId) => {
    const photo = ridePhotos.find(({ id }) => id === photoId);
    if (!photo) throw createNotFoundError('photo');
    return photo.position;
  });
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
  const earlierPost = await findOwnPost(database, viewerId, input.id);
  if (earlierPost) return earlierPost;

  const ride = await requirePostableRide(database, viewerId, input.rideId);
  const photoIds = [...new Set(input.photoIds)];
  const photoPositions = await requirePhotoPositions(database, input.rideId, photoIds);
  const view = await createPublicView(parts, viewerId, { ride, photoPositions, hideEnds: input.hideEnds });

  return database.runTransaction(async (transaction) => {
    await lockAccounts(transaction, viewerId);
    await postDb.insertPost(transaction, viewerId, { ...input, photoIds }, view);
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
  await database.runTransaction(async (transaction) => {
    await lockAccounts(transaction, viewerId);
    if (!(await postDb.deletePost(transaction, viewerId, postId))) throw createNotFoundError('post');
  });
}
