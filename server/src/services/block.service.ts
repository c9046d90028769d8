import { createFieldError, createNotFoundError } from '../api-error';
import * as blockDb from '../db/block.db';
import { deleteFollow } from '../db/follow.db';
import type { ServerParts } from '../server-parts';
import { runWithRiderPairLock } from './lock.service';

/** Also works on a rider who has blocked the viewer, so that blocking first is no way to avoid a block. */
export async function blockRider({ database }: ServerParts, viewerId: string, riderId: string) {
  if (riderId === viewerId) throw createFieldError('userId', "You can't block yourself.");
  await runWithRiderPairLock(database, viewerId, riderId, async (transaction) => {
    if (!(await blockDb.insertBlock(transaction, viewerId, riderId))) throw createNotFoundError('rider');
    await deleteFollow(transaction, viewerId, riderId);
    await deleteFollow(transaction, riderId, viewerId);
  });
}

export function unblockRider({ database }: ServerParts, viewerId: string, riderId: string) {
  return blockDb.deleteBlock(database, viewerId, riderId);
}

export function listBlocks({ database }: ServerParts, viewerId: string, cursor?: string) {
  return blockDb.listBlocks(database, viewerId, cursor);
}
