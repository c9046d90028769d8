import { lockAccount } from '../db/account.db';
import type { Database, Queryable } from '../db/database';
import { createUnauthorizedError } from './auth.service';

/**
 * Runs `operation` in a transaction that holds the user's row lock. One rider's writes are then
 * serial across all servers, so a limit or id can be checked first and written afterwards.
 */
export function runWithAccountLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const accountExists = await lockAccount(transaction, userId);
    if (!accountExists) throw createUnauthorizedError();
    return operation(transaction);
  });
}
