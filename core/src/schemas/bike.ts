import * as z from 'zod';
import { LIMITS } from '../limits';
import { createYearSchema, idSchema, timestampSchema } from './common';
import { imageSchema } from './image';
import { createOptionalTextSchema, createRequiredTextSchema } from './text';

export const bikeInputSchema = z.object({
  id: idSchema,
  make: createRequiredTextSchema('Make', LIMITS.bikeTextLength),
  model: createRequiredTextSchema('Model', LIMITS.bikeTextLength),
  year: createYearSchema('Year', 1900, () => new Date().getFullYear() + 1),
  nickname: createOptionalTextSchema('Nickname', LIMITS.bikeTextLength),
  engineCc: z.int('Engine size must be between 50 and 3000 cc.').min(50).max(3000).nullish(),
  imageIds: z
    .array(idSchema)
    .max(LIMITS.imagesPerBike, `A bike can have at most ${LIMITS.imagesPerBike} images.`)
    .optional(),
  coverImageId: idSchema.nullish(),
});
export type BikeInput = z.infer<typeof bikeInputSchema>;

export const bikeUpdateSchema = bikeInputSchema.omit({ id: true }).partial();
export type BikeUpdate = z.infer<typeof bikeUpdateSchema>;

export const bikeOrderSchema = z.object({ bikeIds: z.array(idSchema).max(LIMITS.bikesPerRider) });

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
