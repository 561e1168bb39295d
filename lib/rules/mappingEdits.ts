/** The rules for changing a mapping's plan, as opposed to its cutover state. */

import { z } from 'zod';

import type { IsoDateTime, Mapping, MappingState } from '@/types/entities';

import { optionalNameSchema, optionalNoteSchema } from './inputSchemas';

export const NOT_A_SOURCE_MESSAGE = 'The source must be on a current switch.';
export const NOT_A_TARGET_MESSAGE = 'The destination must be on a target switch.';
export const LOCKED_PORTS_MESSAGE =
  'This cable has been moved. Roll it back before changing its ports.';

export const mappingInputSchema = z
  .object({
    sourcePortId: z.string(),
    destPortId: z.string().nullable(),
    isExcluded: z.boolean(),
    note: optionalNoteSchema,
    hops: z.array(z.object({ portId: z.string().nullable(), cableLabel: optionalNameSchema })),
  })
  .refine(({ destPortId, isExcluded }) => destPortId === null || !isExcluded, {
    path: ['destPortId'],
    message: 'A port that is not moving cannot have a destination.',
  });

export type MappingInput = z.input<typeof mappingInputSchema>;
export type MappingFields = z.output<typeof mappingInputSchema>;

type Hops = MappingFields['hops'];

export function areHopsEqual(left: Readonly<Hops>, right: Readonly<Hops>): boolean {
  return (
    left.length === right.length &&
    left.every(
      (hop, index) =>
        hop.portId === right[index]?.portId && hop.cableLabel === right[index].cableLabel,
    )
  );
}

export function areMappingFieldsEqual(left: MappingFields, right: MappingFields): boolean {
  return (
    left.sourcePortId === right.sourcePortId &&
    left.destPortId === right.destPortId &&
    left.isExcluded === right.isExcluded &&
    left.note === right.note &&
    areHopsEqual(left.hops, right.hops)
  );
}

/** An edit resets a verified mapping. Other states change only with the presence of a destination. */
export function getStateAfterEdit(state: MappingState, destPortId: string | null): MappingState {
  if (destPortId === null) return 'unmapped';
  return state === 'unmapped' || state === 'verified' ? 'mapped' : state;
}

export function canSwapDestinations(left: MappingState, right: MappingState): boolean {
  return left === 'mapped' && right === 'mapped';
}

/** A bulk unmap leaves every cable that is in its destination port. */
export function canUnmapInBulk({ state }: Pick<Mapping, 'state'>): boolean {
  return state === 'mapped' || state === 'rolled_back';
}

export function canSetExcluded(
  mapping: Pick<Mapping, 'state' | 'isExcluded'>,
  isExcluded: boolean,
): boolean {
  return mapping.state === 'unmapped' && mapping.isExcluded !== isExcluded;
}

export function getExclusionColumns(
  isExcluded: boolean,
  now: IsoDateTime,
): Pick<Mapping, 'isExcluded' | 'excludedAt'> {
  return { isExcluded, excludedAt: isExcluded ? now : null };
}

/** The columns of a mapping that has just been given a destination. */
export const MAPPED_COLUMNS = { state: 'mapped', isExcluded: false, excludedAt: null } as const;
