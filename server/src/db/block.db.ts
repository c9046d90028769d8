import type { RiderSummary } from '@bendline/core/schemas/user';
import type { Queryable } from './database';
import { buildTimeCursorSql, createPage, PAGE_ROW_LIMIT, parseTimeCursor, type PageRow } from './keyset';
import { buildRiderSummarySql } from './rider-sql';

/** Returns false if `blockedId` is not a rider with a profile. */
export async function insertBlock(db: Queryable, blockerId: string, blockedId: string): Promise<boolean> {
  const rows = await db.query(
    `WITH rider AS (SELECT id FROM users WHERE id = $2 AND handle IS NOT NULL),
     inserted AS (INSERT INTO blocks (blocker_id, blocked_id) SELECT $1, id FROM rider ON CONFLICT DO NOTHING)
     SELECT FROM rider`,
    [blockerId, blockedId],
  );
  return rows.length > 0;
}

export async function deleteBlock(db: Queryable, blockerId: string, blockedId: string) {
  await db.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [blockerId, blockedId]);
}

export async function listBlocks(db: Queryable, blockerId: string, cursor?: string) {
  const rows = await db.query<PageRow<RiderSummary>>(
    `SELECT ${buildRiderSummarySql('users')} AS item,
       ${buildTimeCursorSql('blocks.created_at', 'blocked_id')} AS cursor
     FROM blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1 AND (blocks.created_at, blocked_id) < ($2, $3)
     ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT ${PAGE_ROW_LIMIT}`,
    [blockerId, ...parseTimeCursor(cursor)],
  );
  return createPage(rows);
}
