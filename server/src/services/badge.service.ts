import { BADGES, listReachedBadges } from '@bendline/core/badges';
import type { EarnedBadge } from '@bendline/core/schemas/user';
import { findAccount } from '../db/account.db';
import { insertBadges, type BadgeTimes } from '../db/badge.db';
import type { Queryable } from '../db/database';

/** Call in the transaction that changed the rider's totals. A badge is never taken back. */
export async function awardBadges(transaction: Queryable, userId: string) {
  const account = await findAccount(transaction, userId);
  if (!account) return;
  const codes = listReachedBadges(account).map((badge) => badge.code);
  await insertBadges(transaction, userId, codes);
}

export function listEarnedBadges(badgeTimes: BadgeTimes): EarnedBadge[] {
  return BADGES.flatMap(({ code, name }) => {
    const earnedAt = badgeTimes[code];
    return earnedAt ? [{ code, name, earnedAt }] : [];
  });
}
