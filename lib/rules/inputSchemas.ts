/** The field rules that forms and commands share. Text is trimmed, and blank text is missing. */

import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { ValidationError } from '@/lib/errors';
import { formatNumber } from '@/lib/format/numbers';

import { sanitizeText } from './text';

type RequiredTextSchema = z.ZodType<string, string>;
type OptionalTextSchema = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodType<string | null>
>;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

function createOptionalTextSchema(maxLength: number): OptionalTextSchema {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export function createNameSchema(missingMessage: string): RequiredTextSchema {
  return createTextSchema(MAX_NAME_LENGTH).min(1, missingMessage);
}

export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
export const optionalNoteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);
export const operatorNameSchema = createNameSchema('Enter the operator’s name.');
export const reasonSchema: RequiredTextSchema = createTextSchema(MAX_NOTE_LENGTH).min(
  1,
  'Enter a reason.',
);

/** Parses a command's input. Throws a `ValidationError` for the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [firstIssue] = result.error.issues;
  throw new ValidationError(
    firstIssue?.path.join('.') ?? '',
    firstIssue?.message ?? 'Check what you entered.',
  );
}
