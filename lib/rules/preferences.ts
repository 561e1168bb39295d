import { z } from 'zod';

import { PHOTO_OWNER_TYPES } from '@/types/entities';

import { issueDraftSchema } from './issues';

const photoDestinationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('record'),
    owner: z.object({ ownerType: z.enum(PHOTO_OWNER_TYPES), ownerId: z.string() }),
  }),
  z.object({
    kind: z.literal('issue_form'),
    issueId: z.string().optional(),
    draft: issueDraftSchema,
  }),
]);

/** Device-wide settings. A missing or unreadable value takes its default. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  isHapticsEnabled: z.boolean().catch(true),
  paperSize: z.enum(['a4', 'letter']).catch('a4'),
  /** The project and drawer section to restore at launch. */
  lastLocation: z.object({ projectId: z.string(), section: z.string() }).nullable().catch(null),
  /** The cable that Cutover last showed. */
  cutoverCursor: z.object({ projectId: z.string(), mappingId: z.string() }).nullable().catch(null),
  /** Set while a photo picker is open, because Android may stop the app behind it. */
  pendingPhoto: z
    .object({ projectId: z.string(), destination: photoDestinationSchema })
    .nullable()
    .catch(null),
});

export type Preferences = z.output<typeof preferencesSchema>;
export type PaperSize = Preferences['paperSize'];
/** What a photo is being picked for: a stored record, or an issue form with its values. */
export type PhotoDestination = z.output<typeof photoDestinationSchema>;
