import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  createRangeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { createOptionalTextSchema, createRequiredTextSchema } from './text';

const SEGMENT_STARTS_MESSAGE = 'Segment starts must be point indexes.';

const durationSchema = createRangeSchema(
  0,
  LIMITS.rideSeconds,
  'A ride can last from 0 seconds to a year.',
).overwrite(Math.round);

// Truncated first, because zod validates every element before it checks an array's length.
const segmentStartsSchema = z.preprocess(
  (starts: number[]) => (Array.isArray(starts) ? starts.slice(0, LIMITS.rideSegments + 1) : starts),
  z
    .array(z.int(SEGMENT_STARTS_MESSAGE).min(0, SEGMENT_STARTS_MESSAGE), SEGMENT_STARTS_MESSAGE)
    .max(LIMITS.rideSegments, `A ride can have at most ${LIMITS.rideSegments} segments.`),
);

const editableRideSchema = z.object({
  bikeId: idSchema.nullish(),
  title: createRequiredTextSchema('Title', LIMITS.rideTitleLength),
  note: createOptionalTextSchema('Note', LIMITS.rideNoteLength),
});

export const rideUpdateSchema = editableRideSchema.partial();
export type RideUpdate = z.infer<typeof rideUpdateSchema>;

export const rideInputSchema = editableRideSchema.extend({
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  movingSeconds: durationSchema,
  elapsedSeconds: durationSchema.optional().describe('Excludes pauses. Defaults to endedAt minus startedAt.'),
  maxSpeedMps: createRangeSchema(
    0,
    LIMITS.speedMps,
    `Top speed must be between 0 and ${LIMITS.speedMps} m/s.`,
  ),
  polyline: z.string('The route must be an encoded polyline.'),
  segmentStarts: segmentStartsSchema.default([0]),
  timeStream: z.string('The times must be an encoded stream.').nullish(),
  speedStream: z.string('The speeds must be an encoded stream.').nullish(),
  isImported: z
    .boolean('isImported must be true or false.')
    .optional()
    .describe('If true, a ride whose track the caller has already saved is refused with 410.'),
});
export type RideInput = z.infer<typeof rideInputSchema>;

export const rideListQuerySchema = pageQuerySchema.extend({ bikeId: idSchema.optional() });

export const ridePhotoInputSchema = z.object({
  id: idSchema,
  imageId: idSchema,
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  takenAt: timestampSchema,
});
export type RidePhotoInput = z.infer<typeof ridePhotoInputSchema>;

export const ridePhotoSchema = z.object({
  id: idSchema,
  rideId: idSchema,
  imageId: idSchema,
  url: z.string(),
  width: z.int(),
  height: z.int(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  takenAt: timestampSchema,
});
export type RidePhoto = z.infer<typeof ridePhotoSchema>;

export const bendStatsSchema = z.object({
  count: z.int(),
  rating: z.enum(['straight', 'flowing', 'twisty', 'veryTwisty']),
});
export type BendStats = z.infer<typeof bendStatsSchema>;

export const thumbnailRouteSchema = z
  .array(z.string())
  .describe(
    'The shape of the route without its location: encoded polylines of integer (y, x) grid positions.',
  );

export const rideListItemSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  bikeId: idSchema.nullable(),
  title: z.string(),
  note: z.string().nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  movingSeconds: z.int(),
  elapsedSeconds: z.int(),
  distanceM: z.number(),
  maxSpeedMps: z.number(),
  avgSpeedMps: z.number(),
  bends: bendStatsSchema,
  photoCount: z.int(),
  thumbnailRoute: thumbnailRouteSchema,
});
export type RideListItem = z.infer<typeof rideListItemSchema>;

export const rideMetadataSchema = rideListItemSchema.extend({ photos: z.array(ridePhotoSchema) });
export type RideMetadata = z.infer<typeof rideMetadataSchema>;

export const rideSchema = rideMetadataSchema.extend({
  polyline: z.string(),
  segmentStarts: z.array(z.int()),
  timeStream: z.string().nullable(),
  speedStream: z.string().nullable(),
  bbox: z
    .tuple([z.number(), z.number(), z.number(), z.number()])
    .nullable()
    .describe('West, south, east, north. Null for a ride with no points.'),
});
export type Ride = z.infer<typeof rideSchema>;
