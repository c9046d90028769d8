import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, timestampSchema } from './common';
import { createRequiredTextSchema } from './text';
import { riderSummarySchema } from './user';

export const commentInputSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema('Comment', LIMITS.commentLength),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  author: riderSummarySchema,
  text: z.string(),
  createdAt: timestampSchema,
});
export type PostComment = z.infer<typeof commentSchema>;
