import { ApiError, createNotFoundError } from '../api-error';
import type { Database, Queryable } from '../db/database';
import { hasTombstone, insertTombstones } from '../db/tombstone.db';
import { runWithAccountLock } from './lock.service';

/** Throws a 410 for the late retry of a request whose record has since been deleted. */
export async function rejectDeletedId(db: Queryable, ownerId: string, id: string, resourceName: string) {
  if (await hasTombstone(db, ownerId, id))
    throw new ApiError(410, 'deleted', `That ${resourceName} was deleted.`);
}

/**
 * Runs `deleteRecord` under the owner's lock, and throws a 404 if it returns false. An unknown `id`
 * gets a tombstone too, because the request that creates the record may still be in transit.
 */
export async function deleteWithTombstone(
  database: Database,
  ownerId: string,
  id: string,
  resourceName: string,
  deleteRecord: (transaction: Queryable) => Promise<boolean>,
) {
  const wasFound = await runWithAccountLock(database, ownerId, async (transaction) => {
    const wasDeleted = await deleteRecord(transaction);
    await insertTombstones(transaction, ownerId, [id]);
    return wasDeleted;
  });
  if (!wasFound) throw createNotFoundError(resourceName);
}
