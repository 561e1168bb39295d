import { z } from 'zod';

const sourcesSchema = z.discriminatedUnion('scope', [
  z.object({ scope: z.enum(['in_use', 'all']), deviceId: z.string() }),
  z.object({ scope: z.literal('selection'), mappingIds: z.array(z.string()) }),
]);

export const autoMapInputSchema = z.object({
  sources: sourcesSchema,
  targetDeviceId: z.string(),
  method: z.enum(['same_position', 'consecutive']).default('same_position'),
  /**
   * `consecutive` fills from this target port. Both methods pair the first source member with its
   * member. With null, filling starts at the first port and `same_position` keeps member indexes.
   */
  startPortId: z.string().nullable().default(null),
  /** Marks the unmapped ports outside the scope as Not moving. */
  excludesRemaining: z.boolean().default(false),
  /** Maps the ports that fit although others do not. */
  allowsPartial: z.boolean().default(false),
});

export type AutoMapInput = z.input<typeof autoMapInputSchema>;
export type AutoMapOptions = z.output<typeof autoMapInputSchema>;
export type AutoMapSources = AutoMapOptions['sources'];
