import { createNotFoundError } from '../api-error';
import type { Queryable } from '../db/database';
import { findVisibleOwnerId } from '../db/visibility.db';

/** Riders can open their own lists even before profile setup. */
export async function requireVisibleRider(db: Queryable, viewerId: string, riderId: string) {
  if (riderId !== viewerId && !(await findVisibleOwnerId(db, viewerId, 'user', riderId)))
    throw createNotFoundError('rider');
}

export async function requireVisiblePost(db: Queryable, viewerId: string, postId: string) {
  if (!(await findVisibleOwnerId(db, viewerId, 'post', postId))) throw createNotFoundError('post');
}
