import { z } from 'zod';

import type { Port } from '@/types/entities';

import { createNameSchema, optionalNameSchema, optionalNoteSchema } from '../inputSchemas';
import { formatSpeed, normalizeSpeed } from '../speeds';
import { parseVlanCell } from '../vlans';

const vlanSchema = optionalNoteSchema.transform((text, context) => {
  const result = parseVlanCell(text ?? '');
  if (result.status === 'valid') return result.vlan;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});

export const portFormSchema = z.object({
  label: createNameSchema('Enter a port label.'),
  vlan: vlanSchema,
  speed: optionalNameSchema.transform((text) => normalizeSpeed(text ?? '')),
  description: optionalNoteSchema,
  /** A flag is null where the selected ports differ, and stays as it is on each. */
  isUplink: z.boolean().nullable(),
  isFaulty: z.boolean().nullable(),
});

/** A field that is absent stays as it is on each port. */
export const portChangesSchema = portFormSchema
  .extend({ isUplink: z.boolean(), isFaulty: z.boolean() })
  .partial();

export type PortFormValues = z.input<typeof portFormSchema>;
export type PortFormOutput = z.output<typeof portFormSchema>;
export type PortChanges = z.input<typeof portChangesSchema>;
export type PortTextField = 'vlan' | 'speed' | 'description';

export function hasMixedValues(ports: readonly Port[], field: keyof PortFormValues): boolean {
  return ports.some((port) => port[field] !== ports[0]?.[field]);
}

function getSharedValue<Field extends keyof PortFormValues>(
  ports: readonly Port[],
  field: Field,
): Port[Field] | null {
  return hasMixedValues(ports, field) ? null : (ports[0]?.[field] ?? null);
}

/** A field starts blank where the ports differ. */
export function getPortFormValues(ports: readonly Port[]): PortFormValues {
  return {
    label: ports[0]?.label ?? '',
    vlan: getSharedValue(ports, 'vlan') ?? '',
    speed: formatSpeed(getSharedValue(ports, 'speed') ?? ''),
    description: getSharedValue(ports, 'description') ?? '',
    isUplink: getSharedValue(ports, 'isUplink'),
    isFaulty: getSharedValue(ports, 'isFaulty'),
  };
}

/** Returns the fields of `values` that differ from those with which the form opened. */
export function getPortChanges(ports: readonly Port[], values: PortFormOutput): PortChanges {
  const changes: PortChanges = {};
  if (values.label !== ports[0]?.label) changes.label = values.label;
  for (const field of ['vlan', 'speed', 'description'] as const) {
    if (values[field] !== getSharedValue(ports, field)) changes[field] = values[field];
  }
  for (const field of ['isUplink', 'isFaulty'] as const) {
    const value = values[field];
    if (value !== null && value !== getSharedValue(ports, field)) changes[field] = value;
  }
  return changes;
}
