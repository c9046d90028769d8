import * as z from 'zod';

export const idSchema = z.guid('That is not a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });

export function createIdListSchema(maxCount: number, tooManyMessage: string) {
  return z.array(idSchema, 'That is not a list of ids.').max(maxCount, tooManyMessage);
}

// PostgreSQL rejects a UTC offset of 16 hours or more, and a very long fraction.
const UNSTORABLE_TIME = /[+-](1[6-9]|2\d):\d\d$|\.\d{10}/;

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Give the time in ISO 8601 form.', abort: true })
  .refine((value) => value >= '1970' && value < '2200', 'The time must be between the years 1970 and 2199.')
  .refine((value) => !UNSTORABLE_TIME.test(value), 'Give the time in ISO 8601 form.');

/** Both bounds are inclusive. zod applies a message only to the check that it is passed to. */
export function createRangeSchema(minimum: number, maximum: number, message: string) {
  return z.number(message).min(minimum, message).max(maximum, message);
}

export const latitudeSchema = createRangeSchema(-90, 90, 'Latitude must be between -90 and 90.');
export const longitudeSchema = createRangeSchema(-180, 180, 'Longitude must be between -180 and 180.');

export const INVALID_CURSOR_MESSAGE = 'That page marker is not valid.';

export const pageQuerySchema = z.object({
  cursor: z.string(INVALID_CURSOR_MESSAGE).max(200, INVALID_CURSOR_MESSAGE).optional(),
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
