import type { Account, ProfileUpdate } from '@bendline/core/schemas/user';
import { buildBadgeTimesSql, type BadgeTimes } from './badge.db';
import type { Queryable } from './database';
import { buildImageUrlSql, buildTimestampSql } from './json-sql';

export async function findAccount(db: Queryable, userId: string) {
  const [account] = await db.query<Omit<Account, 'badges'> & { badgeTimes: BadgeTimes }>(
    `SELECT id, email, handle, display_name AS "displayName", bio, home_region AS "homeRegion",
       riding_since AS "ridingSince", avatar_image_id AS "avatarImageId",
       ${buildImageUrlSql('avatar_image_id')} AS "avatarUrl", handle IS NULL AS "isNew",
       follower_count AS "followerCount", following_count AS "followingCount", ride_count AS "rideCount",
       photo_count AS "photoCount", total_distance_m::float8 AS "totalDistanceM",
       ${buildTimestampSql('created_at')} AS "createdAt", ${buildBadgeTimesSql('$1')} AS "badgeTimes"
     FROM users WHERE id = $1`,
    [userId],
  );
  return account;
}

export async function findAccountId(db: Queryable, email: string): Promise<string | undefined> {
  const [user] = await db.query<{ id: string }>('SELECT id FROM users WHERE email = $1', [email]);
  return user?.id;
}

export async function updateProfile(
  db: Queryable,
  userId: string,
  profile: Pick<Account, keyof ProfileUpdate>,
) {
  await db.query(
    `UPDATE users
     SET handle = $2, display_name = $3, bio = $4, home_region = $5, riding_since = $6, avatar_image_id = $7
     WHERE id = $1`,
    [
      userId,
      profile.handle,
      profile.displayName,
      profile.bio,
      profile.homeRegion,
      profile.ridingSince,
      profile.avatarImageId,
    ],
  );
}

/** Foreign keys cascade to all of the rider's rows. Returns the e-mail address, if the account existed. */
export async function deleteAccount(db: Queryable, userId: string): Promise<string | undefined> {
  const [user] = await db.query<{ email: string }>('DELETE FROM users WHERE id = $1 RETURNING email', [
    userId,
  ]);
  return user?.email;
}
