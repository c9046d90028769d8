import { createFieldError } from '../api-error';
import * as followDb from '../db/follow.db';
import { listRiders } from '../db/rider-list.db';
import type { ServerParts } from '../server-parts';
import { runWithRiderPairLock } from './lock.service';
import { requireVisibleRider } from './visibility.service';

export async function followRider({ database }: ServerParts, viewerId: string, riderId: string) {
  if (riderId === viewerId) throw createFieldError('userId', "You can't follow yourself.");
  await runWithRiderPairLock(database, viewerId, riderId, async (transaction) => {
    await requireVisibleRider(transaction, viewerId, riderId);
    await followDb.insertFollow(transaction, viewerId, riderId);
  });
}

export async function unfollowRider({ database }: ServerParts, viewerId: string, riderId: string) {
  await runWithRiderPairLock(database, viewerId, riderId, (transaction) =>
    followDb.deleteFollow(transaction, viewerId, riderId),
  );
}

export async function removeFollower({ database }: ServerParts, viewerId: string, followerId: string) {
  await runWithRiderPairLock(database, viewerId, followerId, (transaction) =>
    followDb.deleteFollow(transaction, followerId, viewerId),
  );
}

export async function listFollows(
  { database }: ServerParts,
  listName: 'followers' | 'following',
  viewerId: string,
  riderId: string,
  cursor?: string,
) {
  await requireVisibleRider(database, viewerId, riderId);
  return listRiders(database, listName, viewerId, riderId, cursor);
}
