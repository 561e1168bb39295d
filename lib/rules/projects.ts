import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Project } from '@/types/entities';

import { createNameSchema, operatorNameSchema, optionalNameSchema } from './inputSchemas';

const COPY_SUFFIX = ' (copy)';

const optionalInstantSchema = z.iso.datetime('Choose a date and time.').nullable().default(null);

export const projectInputSchema = z
  .object({
    name: createNameSchema('Enter a project name.'),
    site: optionalNameSchema,
    windowStart: optionalInstantSchema,
    windowEnd: optionalInstantSchema,
    operatorName: operatorNameSchema,
  })
  .refine(({ windowStart, windowEnd }) => !windowStart || !windowEnd || windowEnd > windowStart, {
    path: ['windowEnd'],
    message: 'The window must end after it starts.',
  });

export type ProjectInput = z.input<typeof projectInputSchema>;

/** Returns why the project cannot be changed, in the user's words, or null if it can. */
export function getReadOnlyReason(project: Pick<Project, 'archived' | 'status'>): string | null {
  if (project.archived) return 'This project is archived. Restore it to make changes.';
  if (project.status === 'signed_off') {
    return 'This project is signed off. Reopen it to make changes.';
  }
  return null;
}

export function createCopyName(projectName: string): string {
  return projectName.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}
