import { inspect } from 'node:util';
import { idSchema } from '@bendline/core/schemas/common';
import { profileInputSchema } from '@bendline/core/schemas/user';
import type * as z from 'zod';
import { deleteComment } from '../db/comment.db';
import type { Database, Queryable } from '../db/database';
import * as moderationDb from '../db/moderation.db';
import { getImageFileName } from './image-file.service';

const USAGE = `Usage: npm run moderate -- COMMAND

  reports              List open reports, oldest first
  resolve REPORT_ID    Close a report
  remove-post ID       Delete a post with its likes and comments
  remove-comment ID    Delete a comment
  suspend HANDLE       Sign a rider out, refuse sign-in and hide their content
  restore HANDLE       Undo a suspension`;

interface Action {
  argumentSchema: z.ZodType<string>;
  applyAction: (transaction: Queryable, argument: string) => Promise<boolean>;
  successMessage: string;
}

const handleSchema = profileInputSchema.shape.handle;

const ACTIONS = new Map<string, Action>([
  [
    'resolve',
    { argumentSchema: idSchema, applyAction: moderationDb.resolveReport, successMessage: 'Resolved' },
  ],
  [
    'remove-post',
    { argumentSchema: idSchema, applyAction: moderationDb.deletePost, successMessage: 'Removed' },
  ],
  ['remove-comment', { argumentSchema: idSchema, applyAction: deleteComment, successMessage: 'Removed' }],
  [
    'suspend',
    { argumentSchema: handleSchema, applyAction: moderationDb.suspendAccount, successMessage: 'Suspended' },
  ],
  [
    'restore',
    { argumentSchema: handleSchema, applyAction: moderationDb.restoreAccount, successMessage: 'Restored' },
  ],
]);

/** Escapes control characters, so a rider's text cannot alter the operator's terminal. */
function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity });
}

function formatReport(report: moderationDb.OpenReport): string {
  return [
    `Report ${report.id}`,
    `  Sent     ${report.createdAt} by ${report.reporterHandle ?? '(no profile)'}`,
    `  Reason   ${report.reason}${report.details ? `: ${quoteText(report.details)}` : ''}`,
    `  Target   ${report.targetType} ${report.targetId}`,
    `  Rider    ${report.reportedHandle}${report.isSuspended ? ' (suspended)' : ''}`,
    `  Text     ${report.targetText === null ? '(deleted)' : quoteText(report.targetText)}`,
    ...report.storageKeys.map(
      (storageKey) => `  Image    $MEDIA_DIR/${getImageFileName(storageKey, 'full')}`,
    ),
  ].join('\n');
}

/** Returns the text to print. Throws for bad arguments or an unknown record. */
export async function runModerationCommand(
  database: Database,
  [command = '', ...args]: string[],
): Promise<string> {
  if (command === 'reports' && args.length === 0) {
    const reports = await moderationDb.listOpenReports(database);
    return reports.length > 0 ? reports.map(formatReport).join('\n\n') : 'No open reports.';
  }

  const action = ACTIONS.get(command);
  if (!action || args.length !== 1) throw new Error(USAGE);
  const argument = action.argumentSchema.safeParse(args[0]).data;
  const wasFound =
    argument && (await database.runTransaction((transaction) => action.applyAction(transaction, argument)));
  if (!wasFound) throw new Error(`${command}: ${args[0]} was not found.`);
  return `${action.successMessage} ${argument}.`;
}
