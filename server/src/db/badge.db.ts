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

/** The BadgeTimes of the `users` row in scope. */
export const BADGE_TIMES_SQL = `(
  SELECT coalesce(json_object_agg(code, ${buildTimestampSql('earned_at')}), '{}')
  FROM user_badges WHERE user_id = users.id
)`;
