/** The rules of each field of a device. `planDevice` applies the rules that span fields. */

import { z } from 'zod';

import { MAX_PORTS_PER_DEVICE, MAX_STACK_MEMBER_COUNT, MAX_U_POSITION } from '@/constants/limits';
import { formatNumber } from '@/lib/format/numbers';
import { DEVICE_ROLES, DEVICE_TYPES } from '@/types/entities';

import { createNameSchema, optionalNameSchema } from '../inputSchemas';

type OptionalIntegerSchema = z.ZodPipe<
  z.ZodOptional<z.ZodType<unknown, string | number | null>>,
  z.ZodType<number | null>
>;

/** Accepts a number or the text of a field. Blank text is missing. */
export function createIntegerSchema(min: number, max: number): OptionalIntegerSchema {
  return z
    .union([z.string(), z.number()])
    .nullish()
    .pipe(
      z
        .transform((value: string | number | null | undefined) => String(value ?? '').trim())
        .refine(
          (text) =>
            text === '' || (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max),
          `Use a whole number from ${min} to ${formatNumber(max)}.`,
        )
        .transform((text) => (text === '' ? null : Number(text))),
    );
}

const uSchema = createIntegerSchema(1, MAX_U_POSITION);

export const portLayoutSchema = z.object({
  /** Which of the fields below name the ports. `existing` leaves a device's ports as they are. */
  portSource: z.enum(['existing', 'model', 'count', 'pattern']).default('count'),
  model: optionalNameSchema,
  memberCount: z.int().min(1).max(MAX_STACK_MEMBER_COUNT).default(1),
  /** The name of one of the model's `uplinkModules`. Defaults to the first. */
  uplinkModule: optionalNameSchema,
  /** Defaults to 1 for an endpoint. */
  portCount: createIntegerSchema(0, MAX_PORTS_PER_DEVICE),
  portPattern: optionalNameSchema,
  uplinkPattern: optionalNameSchema,
  type: z.enum(DEVICE_TYPES),
});

export const deviceInputSchema = z.object({
  name: createNameSchema('Enter a device name.'),
  /** Ignored for every type but `switch`. */
  role: z.enum(DEVICE_ROLES).default('none'),
  ...portLayoutSchema.shape,
  rack: optionalNameSchema,
  uPosition: uSchema,
  /** Of the whole device. Defaults to the height of its members. */
  uHeight: uSchema,
  /** The U position of each stack member, in order. Replaces `uPosition`. */
  memberUPositions: z.array(uSchema).nullable().default(null),
  assetTag: optionalNameSchema,
});

export type PortLayoutFields = z.output<typeof portLayoutSchema>;
export type DeviceInput = z.input<typeof deviceInputSchema>;
export type DeviceFields = z.output<typeof deviceInputSchema>;
