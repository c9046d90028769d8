import type { ReportInput } from '@bendline/core/schemas/report';
import type { Queryable } from './database';
import { buildTimestampSql } from './json-sql';

// The operator's queries, which bypass the visibility rule. Each write returns whether its record exists.

export interface OpenReport extends ReportInput {
  createdAt: string;
  reporterHandle: string | null;
  reportedHandle: string;
  isSuspended: boolean;
  /** Null if the target has been deleted. */
  targetText: string | null;
  storageKeys: string[];
}

export function listOpenReports(db: Queryable): Promise<OpenReport[]> {
  return db.query<OpenReport>(
    `SELECT reports.id, target_type AS "targetType", target_id AS "targetId", reason, details,
       ${buildTimestampSql('reports.created_at')} AS "createdAt", reporter.handle AS "reporterHandle",
       reported.handle AS "reportedHandle", reported.suspended_at IS NOT NULL AS "isSuspended",
       CASE target_type
         WHEN 'post' THEN (SELECT caption FROM posts WHERE id = target_id)
         WHEN 'comment' THEN (SELECT text FROM comments WHERE id = target_id)
         ELSE concat_ws(' / ', reported.display_name, reported.home_region, reported.bio)
       END AS "targetText",
       ARRAY(
         SELECT storage_key FROM images WHERE id IN (
           SELECT image_id FROM post_photos WHERE post_id = target_id
           UNION ALL SELECT avatar_image_id FROM users WHERE id = target_id
           UNION ALL SELECT image_id FROM bike_images JOIN bikes ON id = bike_id WHERE owner_id = target_id
         )
       ) AS "storageKeys"
     FROM reports
     JOIN users AS reporter ON reporter.id = reporter_id
     JOIN users AS reported ON reported.id = reported_user_id
     WHERE resolved_at IS NULL ORDER BY reports.created_at`,
  );
}

export async function resolveReport(db: Queryable, reportId: string): Promise<boolean> {
  const rows = await db.query(
    'UPDATE reports SET resolved_at = coalesce(resolved_at, now()) WHERE id = $1 RETURNING id',
    [reportId],
  );
  return rows.length > 0;
}

export async function deletePost(db: Queryable, postId: string): Promise<boolean> {
  const rows = await db.query('DELETE FROM posts WHERE id = $1 RETURNING id', [postId]);
  return rows.length > 0;
}

export async function suspendAccount(transaction: Queryable, handle: string): Promise<boolean> {
  const [user] = await transaction.query<{ id: string }>(
    'UPDATE users SET suspended_at = coalesce(suspended_at, now()) WHERE handle = $1 RETURNING id',
    [handle],
  );
  if (user) await transaction.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  return user !== undefined;
}

export async function restoreAccount(db: Queryable, handle: string): Promise<boolean> {
  const rows = await db.query('UPDATE users SET suspended_at = NULL WHERE handle = $1 RETURNING id', [
    handle,
  ]);
  return rows.length > 0;
}
