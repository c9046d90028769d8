import * as likeDb from '../db/like.db';
import { listRiders } from '../db/rider-list.db';
import type { ServerParts } from '../server-parts';
import { lockVisiblePost, requireVisiblePost } from './social-access.service';

export async function likePost({ database }: ServerParts, viewerId: string, postId: string) {
  await database.runTransaction(async (transaction) => {
    await lockVisiblePost(transaction, viewerId, postId);
    await likeDb.insertLike(transaction, viewerId, postId);
  });
}

export async function unlikePost({ database }: ServerParts, viewerId: string, postId: string) {
  await database.runTransaction(async (transaction) => {
    await lockVisiblePost(transaction, viewerId, postId);
    await likeDb.deleteLike(transaction, viewerId, postId);
  });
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
