import type { Activity } from '@bendline/core/schemas/activity';
import type { Queryable } from './database';
import { buildObjectSql, buildTimestampSql } from './json-sql';
import { buildTimeCursorSql, createPage, PAGE_ROW_LIMIT, parseTimeCursor, type PageRow } from './keyset';
import { buildRiderSummarySql } from './rider-sql';

const VISIBLE_ACTIVITY_SQL = `activity JOIN visible_riders($1) AS actor ON actor.id = actor_id AND recipient_id = $1`;
const IS_UNREAD_SQL = 'activity.created_at > (SELECT activity_read_until FROM users WHERE id = $1)';
const NEWEST_FIRST = 'ORDER BY activity.created_at DESC, activity.id DESC';

const ACTIVITY_SQL = buildObjectSql(
  `kind || ':' || activity.id AS id, kind, ${buildRiderSummarySql('actor')} AS actor,
   post_id AS "postId", comment_text AS "commentText",
   ${buildTimestampSql('activity.created_at')} AS "createdAt", ${IS_UNREAD_SQL} AS "isUnread"`,
);

export async function listActivity(db: Queryable, viewerId: string, cursor?: string) {
  const rows = await db.query<PageRow<Activity>>(
    `SELECT ${ACTIVITY_SQL} AS item, ${buildTimeCursorSql('activity.created_at', 'activity.id')} AS cursor
     FROM ${VISIBLE_ACTIVITY_SQL}
     WHERE (activity.created_at, activity.id) < ($2, $3)
     ${NEWEST_FIRST} LIMIT ${PAGE_ROW_LIMIT}`,
    [viewerId, ...parseTimeCursor(cursor)],
  );
  return createPage(rows);
}

export async function hasUnreadActivity(db: Queryable, viewerId: string): Promise<boolean> {
  const rows = await db.query(
    `SELECT FROM ${VISIBLE_ACTIVITY_SQL} WHERE ${IS_UNREAD_SQL} ${NEWEST_FIRST} LIMIT 1`,
    [viewerId],
  );
  return rows.length > 0;
}

/** The mark never moves back, nor past the present, where it would cover activity yet to happen. */
export async function updateActivityReadUntil(db: Queryable, viewerId: string, readUntil: Date) {
  await db.query(
    'UPDATE users SET activity_read_until = greatest(activity_read_until, least($2, now())) WHERE id = $1',
    [viewerId, readUntil],
  );
}
