import { z } from 'zod';

import {
  ISSUE_SEVERITIES,
  ISSUE_TARGET_TYPES,
  type IsoDateTime,
  type Issue,
  type IssueSeverity,
  type IssueTarget,
} from '@/types/entities';

import { createNameSchema, optionalNoteSchema } from './inputSchemas';

const issueTargetSchema = z.object({
  targetType: z.enum(ISSUE_TARGET_TYPES).exclude(['none']),
  targetId: z.string(),
});

export const issueInputSchema = z.object({
  title: createNameSchema('Enter a title.'),
  description: optionalNoteSchema,
  severity: z.enum(ISSUE_SEVERITIES, 'Choose a severity.'),
  target: issueTargetSchema.nullable().default(null),
  /** Picked images to add as photos. */
  photoUris: z.array(z.string()).default([]),
});

export type IssueInput = z.input<typeof issueInputSchema>;

/** The values of an unsaved issue form, whose text may still be invalid. */
export const issueDraftSchema = issueInputSchema.extend({
  title: z.string(),
  description: z.string().nullable().default(null),
});

export type IssueDraft = z.output<typeof issueDraftSchema>;

/** Returns null for an issue without a link, or whose target was deleted. */
export function getIssueTarget({
  targetType,
  targetId,
}: Pick<Issue, 'targetType' | 'targetId'>): IssueTarget | null {
  return targetType === 'none' || targetId === null ? null : { targetType, targetId };
}

/** Returns `downgradedAt` after a save with `severity`. A critical issue is not downgraded. */
export function getDowngradedAt(
  issue: Pick<Issue, 'severity' | 'downgradedAt'>,
  severity: IssueSeverity,
  now: IsoDateTime,
): IsoDateTime | null {
  if (severity === 'critical') return null;
  return issue.severity === 'critical' ? now : issue.downgradedAt;
}
