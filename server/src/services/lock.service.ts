import { createUnauthorizedError } from '../api-error';
import type { Database, Queryable } from '../db/database';
import * as lockDb from '../db/lock.db';
import { requireVisiblePost } from './visibility.service';

type Operation<Result> = (transaction: Queryable) => Promise<Result>;

/** Keeps the accounts from being deleted. Throws a 401 if the viewer's was deleted during the request. */
export async function preventAccountDeletion(
  transaction: Queryable,
  viewerId: string,
  ...otherRiderIds: string[]
) {
  const existingIds = await lockDb.lockRidersAgainstDelete(transaction, [viewerId, ...otherRiderIds]);
  if (!existingIds.includes(viewerId)) throw createUnauthorizedError();
}

/**
 * Runs `operation` in a transaction that holds the user's row lock. One rider's writes are then
 * serial across all servers, so a limit or id can be checked first and written afterwards.
 */
export function runWithAccountLock<Result>(database: Database, userId: string, operation: Operation<Result>) {
  return database.runTransaction(async (transaction) => {
    const lockedCount = await lockDb.lockRidersForUpdate(transaction, [userId]);
    if (lockedCount === 0) throw createUnauthorizedError();
    return operation(transaction);
  });
}

/** Serializes changes between two riders, so that a follow cannot commit alongside a block. */
export function runWithRiderPairLock<Result>(
  database: Database,
  viewerId: string,
  riderId: string,
  operation: Operation<Result>,
) {
  return database.runTransaction(async (transaction) => {
    // Waits for an account deletion first, while holding no lock that its counter updates need.
    await preventAccountDeletion(transaction, viewerId, riderId);
    await lockDb.lockRidersForUpdate(transaction, [viewerId, riderId]);
    return operation(transaction);
  });
}

/** Serializes the likes and comments of a post. Throws a 404 unless the viewer can see it. */
export function runWithPostLock<Result>(
  database: Database,
  viewerId: string,
  postId: string,
  operation: Operation<Result>,
) {
  return database.runTransaction(async (transaction) => {
    await preventAccountDeletion(transaction, viewerId);
    await lockDb.lockPostForUpdate(transaction, postId);
    await requireVisiblePost(transaction, viewerId, postId);
    return operation(transaction);
  });
}
