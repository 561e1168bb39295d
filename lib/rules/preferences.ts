import { z } from 'zod';

/** Device-wide settings. A missing or unreadable value takes its default. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  isHapticsEnabled: z.boolean().catch(true),
  paperSize: z.enum(['a4', 'letter']).catch('a4'),
  /** The project and drawer section to restore at launch. */
  lastLocation: z.object({ projectId: z.string(), section: z.string() }).nullable().catch(null),
  /** The cable that Cutover last showed. */
  cutoverCursor: z.object({ projectId: z.string(), mappingId: z.string() }).nullable().catch(null),
});

export type Preferences = z.output<typeof preferencesSchema>;
export type PaperSize = Preferences['paperSize'];
