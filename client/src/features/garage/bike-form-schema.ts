import { bikeInputSchema, type Bike } from '@bendline/core/schemas/bike';
import type * as z from 'zod';
import { createIntegerTextSchema } from '../../components/form/integer-text';

const { year, engineCc } = bikeInputSchema.shape;

export const bikeFormSchema = bikeInputSchema.pick({ make: true, model: true, nickname: true }).extend({
  year: createIntegerTextSchema({ label: 'Year', example: 2019 }).pipe(year),
  engineCc: createIntegerTextSchema({ label: 'Engine size', example: 650, unitPattern: /(ccm?|cm3)$/i }).pipe(
    engineCc.unwrap(),
  ),
});

export type BikeFormValues = z.input<typeof bikeFormSchema>;
export type BikeFormOutput = z.output<typeof bikeFormSchema>;

export function createBikeFormValues(bike?: Bike): BikeFormValues {
  return {
    make: bike?.make ?? '',
    model: bike?.model ?? '',
    year: String(bike?.year ?? ''),
    engineCc: String(bike?.engineCc ?? ''),
    nickname: bike?.nickname ?? '',
  };
}
