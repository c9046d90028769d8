import * as z from 'zod';

export const idSchema = z.guid('That is not a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });

// PostgreSQL rejects a UTC offset of 16 hours or more, and a very long fraction.
const UNSTORABLE_TIME = /[+-](1[6-9]|2\d):\d\d$|\.\d{10}/;

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Give the time in ISO 8601 form.', abort: true })
  .refine((value) => value >= '1970' && value < '2200', 'The time must be between the years 1970 and 2199.')
  .refine((value) => !UNSTORABLE_TIME.test(value), 'Give the time in ISO 8601 form.');

export const latitudeSchema = z.number('Latitude must be between -90 and 90.').min(-90).max(90);
export const longitudeSchema = z.number('Longitude must be between -180 and 180.').min(-180).max(180);

export const pageQuerySchema = z.object({
  cursor: z.string('That page marker is not valid.').max(200).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `getMaximum` is evaluated per parse, so a long-running process follows the calendar. */
export function createYearSchema(label: string, minimum: number, getMaximum: () => number) {
  const error = () => `${label} must be between ${minimum} and ${getMaximum()}.`;
  return z.int({ error }).refine((year) => year >= minimum && year <= getMaximum(), { error });
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
