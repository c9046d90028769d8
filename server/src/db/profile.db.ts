import type { Account, Profile } from '@bendline/core/schemas/user';
import { buildBadgeTimesSql, type BadgeTimes } from './badge.db';
import type { Queryable } from './database';
import { buildTimestampSql } from './json-sql';
import { buildRiderListItemColumns } from './rider-sql';

type ProfileRow = Omit<Profile, 'badges' | 'handle' | 'displayName'> &
  Pick<Account, 'handle' | 'displayName'> & { badgeTimes: BadgeTimes };

/** Riders can open their own profile even before profile setup. */
export async function findVisibleProfile(db: Queryable, viewerId: string, riderId: string) {
  const [profile] = await db.query<ProfileRow>(
    `SELECT ${buildRiderListItemColumns('users', '$1')}, bio, riding_since AS "ridingSince",
       following_count AS "followingCount", ride_count AS "rideCount",
       ${buildTimestampSql('created_at')} AS "createdAt", ${buildBadgeTimesSql('$1')} AS "badgeTimes",
       EXISTS (SELECT FROM follows WHERE follower_id = $2 AND followee_id = $1) AS "followsViewer"
     FROM users WHERE id = $2 AND (id = $1 OR EXISTS (SELECT FROM visible_riders($1) WHERE id = $2))`,
    [viewerId, riderId],
  );
  return profile;
}
