import { ApiError, createNotFoundError } from '../api-error';
import type { Queryable } from '../db/database';
import * as lockDb from '../db/social-lock.db';
import { hasTombstone } from '../db/tombstone.db';
import { isPostVisible, isRiderVisible } from '../db/visibility.db';
import { createUnauthorizedError } from './auth.service';

/** Riders can open their own lists even before profile setup. */
export async function requireVisibleRider(db: Queryable, viewerId: string, riderId: string) {
  if (riderId !== viewerId && !(await isRiderVisible(db, viewerId, riderId)))
    throw createNotFoundError('rider');
}

export async function requireVisiblePost(db: Queryable, viewerId: string, postId: string) {
  if (!(await isPostVisible(db, viewerId, postId))) throw createNotFoundError('post');
}

/** Keeps the accounts from being deleted. Throws a 401 if the viewer's was deleted during the request. */
export async function lockAccounts(transaction: Queryable, viewerId: string, ...otherRiderIds: string[]) {
  const existingIds = await lockDb.lockRidersAgainstDelete(transaction, [viewerId, ...otherRiderIds]);
  if (!existingIds.includes(viewerId)) throw createUnauthorizedError();
}

/** Serializes changes between two riders, so that a follow cannot commit alongside a block. */
export async function lockRiderPair(transaction: Queryable, viewerId: string, riderId: string) {
  // Waits for an account deletion first, while holding no lock that its counter updates need.
  await lockAccounts(transaction, viewerId, riderId);
  await lockDb.lockRidersForUpdate(transaction, [viewerId, riderId]);
}

export async function lockVisiblePost(transaction: Queryable, viewerId: string, postId: string) {
  await lockAccounts(transaction, viewerId);
  await lockDb.lockPostForUpdate(transaction, postId);
  await requireVisiblePost(transaction, viewerId, postId);
}

/** Throws a 410 for the late retry of a post or comment that has since been deleted. */
export async function rejectDeletedId(db: Queryable, authorId: string, id: string, resourceName: string) {
  if (await hasTombstone(db, authorId, id))
    throw new ApiError(410, 'deleted', `That ${resourceName} was deleted.`);
}
