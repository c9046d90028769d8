import * as z from 'zod';

// PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function isWithinLength(text: string, maxLength: number): boolean {
  // A code point is at most two UTF-16 units, so oversize input is refused without being counted.
  return text.length <= maxLength * 2 && countCharacters(text) <= maxLength;
}

/** Trimmed text of 0 to `maxLength` code points. `label` starts each error message. */
export function createTextSchema(label: string, maxLength: number) {
  return z
    .string({
      error: (issue) => (issue.input === undefined ? `${label} is required.` : `${label} must be text.`),
    })
    .trim()
    .refine((text) => isWithinLength(text, maxLength), `${label} can be at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), `${label} contains a character that can't be saved.`)
    .meta({ maxLength });
}

export function createRequiredTextSchema(label: string, maxLength: number) {
  return createTextSchema(label, maxLength).min(1, `${label} is required.`);
}

/** Blank text parses to null; an omitted value stays undefined, so PATCH leaves it unchanged. */
export function createOptionalTextSchema(label: string, maxLength: number) {
  return createTextSchema(label, maxLength)
    .nullable()
    .overwrite((text) => (text === '' ? null : text))
    .optional();
}
