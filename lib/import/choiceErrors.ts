import { z } from 'zod';

import { MAX_VLAN_ID, MIN_VLAN_ID } from '@/constants/limits';
import { createNameSchema } from '@/lib/rules/inputSchemas';
import { parseVlanCell } from '@/lib/rules/vlans';
import type { ImportRequest } from '@/types/portImport';

import { hasDeviceColumn, hasPortColumn, lacksDestinationDeviceColumn } from './csv/columnMapping';

const switchNameSchema = createNameSchema('Enter the name of the switch.');

/** The number that the user gives to a VLAN that the file only names. */
export const vlanNumberSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d/.test(text) && parseVlanCell(text).status === 'valid',
    `Use a number from ${MIN_VLAN_ID} to ${MAX_VLAN_ID}.`,
  );

export type ChoiceErrors = Record<
  'columnMapping' | 'deviceName' | 'destinationDeviceName',
  string | undefined
>;

function findNameError(name: string): string | undefined {
  return switchNameSchema.safeParse(name).error?.issues[0]?.message;
}

/** Returns a message for each choice without which every row would be rejected. */
export function findChoiceErrors({ source, choices }: ImportRequest): ChoiceErrors {
  const { columnMapping } = choices;
  const lacksPortColumn = source.kind === 'csv' && !hasPortColumn(columnMapping);
  return {
    columnMapping: lacksPortColumn ? 'Choose the column that holds the port.' : undefined,
    deviceName: hasDeviceColumn(columnMapping) ? undefined : findNameError(choices.deviceName),
    destinationDeviceName: lacksDestinationDeviceColumn(columnMapping)
      ? findNameError(choices.destinationDeviceName)
      : undefined,
  };
}
