import { buildImageUrlSql, buildObjectSql } from './json-sql';

// `rider` is the alias of a users row, and `viewerId` is a uuid expression such as `$1`.

function buildRiderSummaryColumns(rider: string): string {
  return `${rider}.id, ${rider}.handle, ${rider}.display_name AS "displayName",
    ${buildImageUrlSql(`${rider}.avatar_image_id`)} AS "avatarUrl"`;
}

/** The select list of a `RiderListItem`. */
export function buildRiderListItemColumns(rider: string, viewerId: string): string {
  return `${buildRiderSummaryColumns(rider)},
    ${rider}.home_region AS "homeRegion", ${rider}.follower_count AS "followerCount",
    EXISTS (
      SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = ${rider}.id
    ) AS "isFollowing"`;
}

/** A `RiderSummary` as JSON. */
export function buildRiderSummarySql(rider: string): string {
  return buildObjectSql(buildRiderSummaryColumns(rider));
}

/** A `RiderListItem` as JSON. */
export function buildRiderListItemSql(rider: string, viewerId: string): string {
  return buildObjectSql(buildRiderListItemColumns(rider, viewerId));
}
