import type { CommentInput } from '@bendline/core/schemas/comment';
import { createNotFoundError } from '../api-error';
import * as commentDb from '../db/comment.db';
import { lockPostForUpdate } from '../db/lock.db';
import type { ServerParts } from '../server-parts';
import { preventAccountDeletion, runWithPostLock } from './lock.service';
import { rejectDeletedId } from './tombstone.service';
import { requireVisiblePost } from './visibility.service';

export function createComment(
  { database }: ServerParts,
  viewerId: string,
  postId: string,
  input: CommentInput,
) {
  return runWithPostLock(database, viewerId, postId, async (transaction) => {
    await rejectDeletedId(transaction, viewerId, input.id, 'comment');
    await commentDb.insertComment(transaction, viewerId, postId, input);
    const comment = await commentDb.findOwnComment(transaction, viewerId, input.id);
    if (!comment) throw createNotFoundError('comment');
    return comment;
  });
}

/** Works without access to the post, so that riders can always withdraw what they wrote. */
export async function deleteComment({ database }: ServerParts, viewerId: string, commentId: string) {
  await database.runTransaction(async (transaction) => {
    const comment = await commentDb.findDeletableComment(transaction, viewerId, commentId);
    if (!comment) throw createNotFoundError('comment');
    await preventAccountDeletion(transaction, viewerId, comment.authorId);
    await lockPostForUpdate(transaction, comment.postId);
    await commentDb.deleteComment(transaction, commentId);
  });
}

export async function listComments(
  { database }: ServerParts,
  viewerId: string,
  postId: string,
  cursor?: string,
) {
  await requireVisiblePost(database, viewerId, postId);
  return commentDb.listComments(database, viewerId, postId, cursor);
}
