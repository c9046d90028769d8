import * as z from 'zod';
import { LIMITS } from '../limits';
import { createIdListSchema, createRangeSchema, createYearSchema, idSchema, timestampSchema } from './common';
import { imageSchema } from './image';
import { createOptionalTextSchema, createRequiredTextSchema } from './text';

export const FULL_GARAGE_MESSAGE = `A garage can hold at most ${LIMITS.bikesPerRider} bikes.`;
const ENGINE_SIZE_MESSAGE = 'Engine size must be between 50 and 3000 cc.';

export const bikeInputSchema = z.object({
  id: idSchema,
  make: createRequiredTextSchema('Make', LIMITS.bikeTextLength, 'singleLine'),
  model: createRequiredTextSchema('Model', LIMITS.bikeTextLength, 'singleLine'),
  year: createYearSchema('Year', 1900, () => new Date().getFullYear() + 1),
  nickname: createOptionalTextSchema('Nickname', LIMITS.bikeTextLength, 'singleLine'),
  engineCc: createRangeSchema(50, 3000, ENGINE_SIZE_MESSAGE).int(ENGINE_SIZE_MESSAGE).nullish(),
  imageIds: createIdListSchema(
    LIMITS.imagesPerBike,
    `A bike can have at most ${LIMITS.imagesPerBike} images.`,
  ).optional(),
  coverImageId: idSchema.nullish(),
});
export type BikeInput = z.infer<typeof bikeInputSchema>;

export const bikeUpdateSchema = bikeInputSchema.omit({ id: true }).partial();
export type BikeUpdate = z.infer<typeof bikeUpdateSchema>;

export const bikeOrderSchema = z.object({
  bikeIds: createIdListSchema(LIMITS.bikesPerRider, FULL_GARAGE_MESSAGE),
});

export const bikeSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  make: z.string(),
  model: z.string(),
  year: z.int(),
  nickname: z.string().nullable(),
  engineCc: z.int().nullable(),
  sortIndex: z.int(),
  coverImageId: idSchema.nullable(),
  images: z.array(imageSchema),
  createdAt: timestampSchema,
  usage: z
    .object({ rideCount: z.int(), distanceM: z.number() })
    .nullable()
    .describe('Null unless the viewer owns the bike.'),
});
export type Bike = z.infer<typeof bikeSchema>;
