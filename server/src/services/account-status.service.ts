import { createHmac } from 'node:crypto';
import { idSchema } from '@bendline/core/schemas/common';
import { createUnauthorizedError } from '../api-error';
import { hasAccount } from '../db/account.db';
import { getDatabaseId } from '../db/auth.db';
import type { Queryable } from '../db/database';

/**
 * A status token outlives its account, so it is not stored. It is bound to the database, because a
 * server that starts on the wrong one must not tell phones to erase their unsent rides.
 */
export async function createStatusToken(db: Queryable, userId: string): Promise<string> {
  const databaseId = await getDatabaseId(db);
  return `${userId}.${createHmac('sha256', databaseId).update(userId).digest('base64url')}`;
}

export async function getAccountStatus(db: Queryable, statusToken: string) {
  const userId = idSchema.safeParse(statusToken.split('.')[0]).data;
  if (!userId || statusToken !== (await createStatusToken(db, userId))) throw createUnauthorizedError();
  return { isDeleted: !(await hasAccount(db, userId)) };
}
