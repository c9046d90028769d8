import type { Account, ProfileUpdate } from '@bendline/core/schemas/user';
import { ApiError, createFieldError, createUnauthorizedError } from '../api-error';
import * as accountDb from '../db/account.db';
import { isConstraintViolation, type Queryable } from '../db/database';
import type { ServerParts } from '../server-parts';
import { listEarnedBadges } from './badge.service';
import { removeDueFiles } from './image-file.service';
import { attachImages, deleteDetachedImages } from './image.service';
import { runWithAccountLock } from './lock.service';
import { clearCodeState, consumeCode } from './sign-in-code.service';

const HANDLE_TAKEN_MESSAGE = 'That handle is taken. Try another.';

export async function getAccount(db: Queryable, userId: string): Promise<Account> {
  const row = await accountDb.findAccount(db, userId);
  if (!row) throw createUnauthorizedError();
  const { badgeTimes, ...account } = row;
  return { ...account, badges: listEarnedBadges(badgeTimes) };
}

function throwProfileError(error: unknown): never {
  if (isConstraintViolation(error, 'users_handle_key')) {
    throw new ApiError(409, 'handle_taken', HANDLE_TAKEN_MESSAGE, { handle: HANDLE_TAKEN_MESSAGE });
  }
  if (isConstraintViolation(error, 'users_profile_complete')) {
    throw createFieldError('displayName', 'Name is required.');
  }
  throw error;
}

export async function updateAccount(
  parts: ServerParts,
  userId: string,
  update: ProfileUpdate,
): Promise<Account> {
  const account = await runWithAccountLock(parts.database, userId, async (transaction) => {
    const previous = await getAccount(transaction, userId);
    if (update.avatarImageId) await attachImages(transaction, userId, [update.avatarImageId]);
    await accountDb.updateProfile(transaction, userId, { ...previous, ...update }).catch(throwProfileError);
    if (previous.avatarImageId) await deleteDetachedImages(transaction, userId, [previous.avatarImageId]);
    return getAccount(transaction, userId);
  });
  await removeDueFiles(parts);
  return account;
}

export async function deleteAccount(parts: ServerParts, userId: string) {
  const email = await parts.database.runTransaction((transaction) =>
    accountDb.deleteAccount(transaction, userId),
  );
  await removeDueFiles(parts);
  await parts.rateLimiters.writesPerUser.resetCount(userId);
  if (email) await clearCodeState(parts, email);
}

/** Also succeeds if `email` has no account. */
export async function deleteAccountByCode(parts: ServerParts, email: string, code: string) {
  await consumeCode(parts, 'deleteAccount', email, code);
  const userId = await accountDb.findAccountId(parts.database, email);
  if (userId) await deleteAccount(parts, userId);
}
