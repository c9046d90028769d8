import type { ReportInput } from '@bendline/core/schemas/report';
import { createFieldError, createNotFoundError } from '../api-error';
import * as reportDb from '../db/report.db';
import { findVisibleOwnerId } from '../db/visibility.db';
import type { ServerParts } from '../server-parts';
import { runWithAccountLock } from './lock.service';

// Further reports are stored but not mailed, so one rider cannot flood the operator's inbox.
const MAX_MAILS_PER_REPORTER_HOUR = 10;

/** A delivery failure is only logged, because the report is already stored. */
async function notifyOperator(
  { settings, database, mailer, logger }: ServerParts,
  reporterId: string,
  report: ReportInput,
) {
  if (!settings.OPERATOR_EMAIL) return;
  if ((await reportDb.countReportsInLastHour(database, reporterId)) > MAX_MAILS_PER_REPORTER_HOUR) return;

  const text = [
    `Report ${report.id} is about ${report.targetType} ${report.targetId}.`,
    'Review it with: npm run moderate -- reports',
    '',
    'The reporter wrote:',
    report.details ?? '(nothing)',
  ].join('\n');
  await mailer
    .sendMail({
      to: settings.OPERATOR_EMAIL,
      subject: `Bendline report: ${report.targetType}, ${report.reason}`,
      text,
    })
    .catch((error: unknown) => logger.error({ error }, 'report delivery failed'));
}

export async function createReport(parts: ServerParts, reporterId: string, report: ReportInput) {
  const isNew = await runWithAccountLock(parts.database, reporterId, async (transaction) => {
    const earlierReporterId = await reportDb.findReporterId(transaction, report.id);
    if (earlierReporterId === reporterId) return false;
    if (earlierReporterId) throw createNotFoundError('report');

    const reportedUserId = await findVisibleOwnerId(
      transaction,
      reporterId,
      report.targetType,
      report.targetId,
    );
    if (!reportedUserId)
      throw createNotFoundError(report.targetType === 'user' ? 'rider' : report.targetType);
    if (reportedUserId === reporterId) throw createFieldError('targetId', "You can't report yourself.");
    await reportDb.insertReport(transaction, reporterId, reportedUserId, report);
    return true;
  });
  if (isNew) await notifyOperator(parts, reporterId, report);
  return { id: report.id };
}
