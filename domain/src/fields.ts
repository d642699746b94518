import * as z from 'zod';

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable characters');
}

/** Accepts null or blank text as null, and validates any other text with `schema`. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

export const idSchema = z.guid().toLowerCase();

export const emailSchema = z
  .string('Enter a valid email')
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid email')
  .pipe(z.email('Enter a valid email'));

const MAX_TIMESTAMP_MS = Date.UTC(3000, 0, 1);

/** Normalizes to UTC with milliseconds, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .pipe(z.number().min(0).max(MAX_TIMESTAMP_MS))
  .transform((timeMs) => new Date(timeMs).toISOString());

export const dateSchema = z.iso
  .date('Enter a valid date')
  .refine((date) => date >= '2000' && date < '2100', 'Enter a date from 2000 to 2099');

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a valid time');
