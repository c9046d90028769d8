import * as z from 'zod';
import { LIMITS } from '../limits';
import { createIdListSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { bendStatsSchema, ridePhotoSchema, thumbnailRouteSchema } from './ride';
import { createTextSchema } from './text';
import { riderSummarySchema } from './user';

const visibilitySchema = z.enum(['public', 'followers'], 'Visibility must be public or followers.');
export type Visibility = z.infer<typeof visibilitySchema>;

const feedScopeSchema = z.enum(['community', 'friends'], 'Scope must be community or friends.');
export type FeedScope = z.infer<typeof feedScopeSchema>;

export const feedQuerySchema = pageQuerySchema.extend({ scope: feedScopeSchema.default('community') });

export const postInputSchema = z.object({
  id: idSchema,
  rideId: idSchema,
  caption: createTextSchema('Caption', LIMITS.captionLength).default(''),
  visibility: visibilitySchema,
  photoIds: createIdListSchema(
    LIMITS.photosPerRide,
    `A post can have at most ${LIMITS.photosPerRide} photos.`,
  ).default([]),
  hideEnds: z.boolean('Hide start and finish must be on or off.').default(true),
});
export type PostInput = z.infer<typeof postInputSchema>;

const postPhotoSchema = ridePhotoSchema.pick({
  id: true,
  url: true,
  width: true,
  height: true,
  lat: true,
  lng: true,
});
export type PostPhoto = z.infer<typeof postPhotoSchema>;

export const profilePhotoSchema = postPhotoSchema.omit({ lat: true, lng: true }).extend({ postId: idSchema });
export type ProfilePhoto = z.infer<typeof profilePhotoSchema>;

/** What other riders see of a ride. */
export const postPreviewSchema = z.object({
  route: z.array(z.string()).describe('One encoded polyline per visible stretch; empty if all is hidden.'),
  thumbnailRoute: thumbnailRouteSchema,
  distanceM: z.number(),
  movingSeconds: z.int(),
  bends: bendStatsSchema,
});
export type PostPreview = z.infer<typeof postPreviewSchema>;

export const postCardSchema = postPreviewSchema.omit({ route: true }).extend({
  id: idSchema,
  author: riderSummarySchema,
  createdAt: timestampSchema,
  caption: z.string(),
  visibility: visibilitySchema,
  bikeName: z.string().nullable(),
  photoUrl: z.string().nullable(),
  photoCount: z.int(),
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
});
export type PostCard = z.infer<typeof postCardSchema>;

export const postSchema = postCardSchema.extend({
  route: postPreviewSchema.shape.route,
  hideEnds: z.boolean(),
  photos: z.array(postPhotoSchema),
});
export type Post = z.infer<typeof postSchema>;
