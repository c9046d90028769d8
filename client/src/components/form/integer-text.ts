import * as z from 'zod';

// Plain digits, or groups of three with any locale's thousands separator.
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([,.'’ ]\d{3})+)$/;

interface IntegerTextOptions {
  label: string;
  example: number;
  /** Matches a unit suffix to ignore. */
  unitPattern?: RegExp;
}

/** Parses the text of a number field to an integer, or to null if it is blank. */
export function createIntegerTextSchema({ label, example, unitPattern }: IntegerTextOptions) {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .overwrite((text) => (unitPattern ? text.replace(unitPattern, '').trim() : text))
    .refine(
      (text) => text === '' || INTEGER_PATTERN.test(text),
      `${label} must be a whole number, such as ${example}.`,
    )
    .transform((text) => (text === '' ? null : Number(text.replace(/\D/g, ''))));
}
