import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from './common';
import { createOptionalTextSchema } from './text';

export const reportInputSchema = z.object({
  id: idSchema,
  targetType: z.enum(['post', 'comment', 'user'], 'Report a post, a comment or a rider.'),
  targetId: idSchema,
  reason: z.enum(
    ['spam', 'harassment', 'dangerous', 'inappropriate', 'privacy', 'other'],
    'Choose a reason.',
  ),
  details: createOptionalTextSchema('Details', LIMITS.reportDetailsLength),
});
export type ReportInput = z.infer<typeof reportInputSchema>;
