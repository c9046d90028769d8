import { PAGE_SIZE } from '@bendline/core/limits';
import { idSchema, INVALID_CURSOR_MESSAGE, type Page } from '@bendline/core/schemas/common';
import * as z from 'zod';
import { createFieldError } from '../api-error';

/** One row more than a page holds, which shows whether another page follows. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const KEY_SEPARATOR = '_';

/** A row of a paged query. Select `cursor` with `buildCursorSql` or `buildTimeCursorSql`. */
export interface PageRow<Item> {
  item: Item;
  cursor: string;
}

export function createPage<Item>(rows: PageRow<Item>[]): Page<Item> {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
  return { items: pageRows.map((row) => row.item), nextCursor: lastRow?.cursor ?? null };
}

/** SQL for the cursor of a row sorted by `keys`, which are integer or uuid expressions. */
export function buildCursorSql(...keys: string[]): string {
  return `concat_ws('${KEY_SEPARATOR}', ${keys.join(', ')})`;
}

export function buildTimeCursorSql(timestamp: string, ...otherKeys: string[]): string {
  return buildCursorSql(`(date_part('epoch', ${timestamp}) * 1000)::bigint`, ...otherKeys);
}

/** The digit limits keep each key inside the range of its PostgreSQL type. */
export const integerKeySchema = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);
export const timeKeySchema = z
  .string()
  .regex(/^-?\d{1,13}$/)
  .transform((epochMs) => new Date(Number(epochMs)).toISOString());

/** `keysSchema` is a tuple with one schema per key. Throws a 400 for a malformed `cursor`. */
export function parseCursor<Keys>(cursor: string, keysSchema: z.ZodType<Keys>): Keys {
  const result = keysSchema.safeParse(cursor.split(KEY_SEPARATOR));
  if (!result.success) throw createFieldError('cursor', INVALID_CURSOR_MESSAGE);
  return result.data;
}

const timeCursorSchema = z.tuple([timeKeySchema, idSchema]);

/** The exclusive `(timestamp, id)` bound of a page. Without a cursor, the bound admits every row. */
export function parseTimeCursor(
  cursor: string | undefined,
  order: 'ascending' | 'descending' = 'descending',
): [timestamp: string, id: string] {
  if (!cursor) return [order === 'descending' ? 'infinity' : '-infinity', NIL_UUID];
  return parseCursor(cursor, timeCursorSchema);
}
