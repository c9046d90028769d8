import type { RiderListItem } from '@bendline/core/schemas/user';
import type { Queryable } from './database';
import { buildTimeCursorSql, createPage, PAGE_ROW_LIMIT, parseTimeCursor, type PageRow } from './keyset';
import { buildRiderListItemSql } from './rider-sql';

/** `entriesSql` selects the `rider_id` and `created_at` of each entry in the list of subject $2. */
function buildRiderListSql(entriesSql: string): string {
  return `SELECT ${buildRiderListItemSql('rider', '$1')} AS item,
      ${buildTimeCursorSql('entry.created_at', 'entry.rider_id')} AS cursor
    FROM (${entriesSql}) AS entry
    JOIN visible_riders($1) AS rider ON rider.id = entry.rider_id
    WHERE (entry.created_at, entry.rider_id) < ($3, $4)
    ORDER BY entry.created_at DESC, entry.rider_id DESC LIMIT ${PAGE_ROW_LIMIT}`;
}

const RIDER_LIST_SQL = {
  followers: buildRiderListSql(
    'SELECT follower_id AS rider_id, created_at FROM follows WHERE followee_id = $2',
  ),
  following: buildRiderListSql(
    'SELECT followee_id AS rider_id, created_at FROM follows WHERE follower_id = $2',
  ),
  likes: buildRiderListSql('SELECT user_id AS rider_id, created_at FROM likes WHERE post_id = $2'),
};

/** Newest first. `subjectId` is a rider id, or a post id for `likes`. */
export async function listRiders(
  db: Queryable,
  listName: keyof typeof RIDER_LIST_SQL,
  viewerId: string,
  subjectId: string,
  cursor?: string,
) {
  const values = [viewerId, subjectId, ...parseTimeCursor(cursor)];
  return createPage(await db.query<PageRow<RiderListItem>>(RIDER_LIST_SQL[listName], values));
}
