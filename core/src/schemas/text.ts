import * as z from 'zod';

// PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;
const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/g;
// White space, the soft hyphen, and zero-width, direction and filler characters.
const INVISIBLE_TEXT = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]*$/;

/** 'singleLine' text has its line breaks replaced by spaces, and is blank if it has no visible character. */
type LineMode = 'multiline' | 'singleLine';

function convertToSingleLine(text: string): string {
  const line = text.replace(LINE_BREAKS, ' ');
  return INVISIBLE_TEXT.test(line) ? '' : line;
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function isWithinLength(text: string, maxLength: number): boolean {
  // A code point is at most two UTF-16 units, so oversize input is refused without being counted.
  return text.length <= maxLength * 2 && countCharacters(text) <= maxLength;
}

/** Trimmed text of 0 to `maxLength` code points. `label` starts each error message. */
export function createTextSchema(label: string, maxLength: number, lineMode: LineMode = 'multiline') {
  return z
    .string({
      error: (issue) => (issue.input === undefined ? `${label} is required.` : `${label} must be text.`),
    })
    .overwrite((text) => (lineMode === 'singleLine' ? convertToSingleLine(text) : text))
    .trim()
    .refine((text) => isWithinLength(text, maxLength), `${label} can be at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), `${label} contains a character that can't be saved.`)
    .meta({ maxLength });
}

export function createRequiredTextSchema(label: string, maxLength: number, lineMode?: LineMode) {
  return createTextSchema(label, maxLength, lineMode).min(1, `${label} is required.`);
}

/** Blank text parses to null; an omitted value stays undefined, so PATCH leaves it unchanged. */
export function createOptionalTextSchema(label: string, maxLength: number, lineMode?: LineMode) {
  return createTextSchema(label, maxLength, lineMode)
    .nullable()
    .overwrite((text) => (text === '' ? null : text))
    .optional();
}
