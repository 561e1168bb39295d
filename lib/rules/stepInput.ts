import { z } from 'zod';

import { createNameSchema, optionalNoteSchema } from './inputSchemas';

export const stepInputSchema = z.object({
  title: createNameSchema('Enter a title.'),
  notes: optionalNoteSchema,
});

export type StepInput = z.input<typeof stepInputSchema>;

/** A 1-based position in a checklist of `stepCount` steps. */
export function createStepOrderSchema(stepCount: number): z.ZodType<number> {
  const message = `Use a position from 1 to ${stepCount}.`;
  return z.int(message).min(1, message).max(stepCount, message);
}
