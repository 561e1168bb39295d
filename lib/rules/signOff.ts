import { z } from 'zod';

import { createNameSchema, optionalNoteSchema } from './inputSchemas';

export interface SignOffInput {
  signedBy: string;
  overrideReason?: string | null;
}

export type Signature = Required<SignOffInput>;

/** With blockers an override reason is required. Without any there is nothing to override. */
export function createSignOffSchema(hasBlockers: boolean): z.ZodType<Signature, SignOffInput> {
  return z.object({
    signedBy: createNameSchema('Enter the signer’s name.'),
    overrideReason: optionalNoteSchema
      .refine(
        (reason) => !hasBlockers || reason !== null,
        'Clear the blockers, or enter a reason for signing anyway.',
      )
      .transform((reason) => (hasBlockers ? reason : null)),
  });
}
