import * as z from 'zod';
import { idSchema, timestampSchema } from './common';
import { riderSummarySchema } from './user';

export const activitySchema = z.object({
  id: z.string(),
  kind: z.enum(['follow', 'like', 'comment']),
  actor: riderSummarySchema,
  postId: idSchema.nullable(),
  commentText: z.string().nullable(),
  createdAt: timestampSchema,
  isUnread: z.boolean(),
});
export type Activity = z.infer<typeof activitySchema>;
