import { reportInputSchema } from '@bendline/core/schemas/report';
import { router } from 'expo-router';
import type * as z from 'zod';

export const reportTargetSchema = reportInputSchema.pick({ targetType: true, targetId: true });
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export function openReportForm(target: ReportTarget) {
  router.push({ pathname: '/report', params: target });
}
