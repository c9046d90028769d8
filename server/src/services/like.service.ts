import * as likeDb from '../db/like.db';
import { listRiders } from '../db/rider-list.db';
import type { ServerParts } from '../server-parts';
import { runWithPostLock } from './lock.service';
import { requireVisiblePost } from './visibility.service';

export async function likePost({ database }: ServerParts, viewerId: string, postId: string) {
  await runWithPostLock(database, viewerId, postId, (transaction) =>
    likeDb.insertLike(transaction, viewerId, postId),
  );
}

export async function unlikePost({ database }: ServerParts, viewerId: string, postId: string) {
  await runWithPostLock(database, viewerId, postId, (transaction) =>
    likeDb.deleteLike(transaction, viewerId, postId),
  );
}

export async function listLikes(
  { database }: ServerParts,
  viewerId: string,
  postId: string,
  cursor?: string,
) {
  await requireVisiblePost(database, viewerId, postId);
  return listRiders(database, 'likes', viewerId, postId, cursor);
}
