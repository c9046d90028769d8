import * as z from 'zod';
import { LIMITS } from '../limits';
import { createYearSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import {
  countCharacters,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from './text';

export const MIN_SEARCH_LENGTH = 2;

const HANDLE_MESSAGE = 'A handle is 3 to 20 letters, digits or underscores.';

const stripAtSign = (text: string) => text.replace(/^@/, '');

const handleSchema = z
  .string(HANDLE_MESSAGE)
  .trim()
  .toLowerCase()
  .overwrite(stripAtSign)
  .regex(/^[a-z0-9_]{3,20}$/, HANDLE_MESSAGE);

export const profileInputSchema = z.object({
  handle: handleSchema,
  displayName: createRequiredTextSchema('Name', LIMITS.displayNameLength, 'singleLine'),
  bio: createOptionalTextSchema('Bio', LIMITS.bioLength),
  homeRegion: createOptionalTextSchema('Home region', LIMITS.homeRegionLength, 'singleLine'),
  ridingSince: createYearSchema('Riding since', 1900, () => new Date().getFullYear()).nullish(),
  avatarImageId: idSchema.nullish(),
});

export const profileUpdateSchema = profileInputSchema.partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const riderSearchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema('Search', LIMITS.searchQueryLength)
    .overwrite(stripAtSign)
    .refine(
      (text) => text === '' || countCharacters(text) >= MIN_SEARCH_LENGTH,
      `Type at least ${MIN_SEARCH_LENGTH} characters to search.`,
    )
    .optional(),
});

export const riderSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type RiderSummary = z.infer<typeof riderSummarySchema>;

export const riderListItemSchema = riderSummarySchema.extend({
  homeRegion: z.string().nullable(),
  followerCount: z.int(),
  isFollowing: z.boolean(),
});
export type RiderListItem = z.infer<typeof riderListItemSchema>;

const earnedBadgeSchema = z.object({
  code: z.string(),
  name: z.string(),
  earnedAt: z.union([timestampSchema, z.iso.date()]).describe('Other riders get only the UTC date.'),
});
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

export const profileSchema = riderListItemSchema.extend({
  bio: z.string().nullable(),
  ridingSince: z.int().nullable(),
  createdAt: timestampSchema,
  followingCount: z.int(),
  rideCount: z.int(),
  followsViewer: z.boolean(),
  badges: z.array(earnedBadgeSchema),
});
export type Profile = z.infer<typeof profileSchema>;

/** The signed-in rider. `handle` and `displayName` are null until profile setup. */
export const accountSchema = profileSchema.omit({ isFollowing: true, followsViewer: true }).extend({
  email: z.string(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  avatarImageId: idSchema.nullable(),
  isNew: z.boolean(),
  totalDistanceM: z.number(),
  photoCount: z.int(),
});
export type Account = z.infer<typeof accountSchema>;
