import type { Queryable } from './database';
import { buildTimestampSql } from './json-sql';

export async function insertBadges(db: Queryable, userId: string, codes: string[]) {
  await db.query(
    'INSERT INTO user_badges (user_id, code) SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING',
    [userId, codes],
  );
}

/** When each badge was earned, by badge code. */
export type BadgeTimes = Record<string, string>;

/**
 * The BadgeTimes of the `users` row in scope. A badge is earned as a ride is saved, so its time
 * would reveal when the ride ended: any viewer but the owner gets only the UTC date.
 */
export function buildBadgeTimesSql(viewerId: string): string {
  const earnedAt = `CASE WHEN user_id = ${viewerId} THEN ${buildTimestampSql('earned_at')}
    ELSE to_char(earned_at AT TIME ZONE 'UTC', 'YYYY-MM-DD') END`;
  return `(SELECT coalesce(json_object_agg(code, ${earnedAt}), '{}') FROM user_badges WHERE user_id = users.id)`;
}
