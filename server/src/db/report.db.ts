import type { ReportInput } from '@bendline/core/schemas/report';
import type { Queryable } from './database';

export async function findReporterId(db: Queryable, reportId: string) {
  const [report] = await db.query<{ reporterId: string }>(
    'SELECT reporter_id AS "reporterId" FROM reports WHERE id = $1',
    [reportId],
  );
  return report?.reporterId;
}

export async function insertReport(
  db: Queryable,
  reporterId: string,
  reportedUserId: string,
  report: ReportInput,
) {
  await db.query(
    `INSERT INTO reports (id, reporter_id, reported_user_id, target_type, target_id, reason, details)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
    [
      report.id,
      reporterId,
      reportedUserId,
      report.targetType,
      report.targetId,
      report.reason,
      report.details,
    ],
  );
}

export async function countReportsInLastHour(db: Queryable, reporterId: string): Promise<number> {
  const [row] = await db.query<{ count: number }>(
    "SELECT count(*)::integer FROM reports WHERE reporter_id = $1 AND created_at > now() - interval '1 hour'",
    [reporterId],
  );
  return row?.count ?? 0;
}
