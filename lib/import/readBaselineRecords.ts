import { quoteValue } from '@/lib/format/quoteValue';
import { groupBy } from '@/lib/rules/groupBy';
import { normalizePortLabel } from '@/lib/rules/portLabels';
import type { PortRecord } from '@/types/portImport';
import type { MacEntry, SwitchOutput } from '@/types/switchOutput';

import { createRowError, LOGICAL_INTERFACE_REJECTION } from './rowRejections';

/** Sorts the addresses, so that the order of a MAC table is not a change. */
function joinMacAddresses(entries: readonly MacEntry[] | undefined): string | undefined {
  return entries
    ?.map((entry) => entry.macAddress)
    .sort()
    .join(' ');
}

/** Reads one record per port and per unread line of a current switch's output, in line order. */
export function readBaselineRecords(output: SwitchOutput, device: string): PortRecord[] {
  const defaults = { device, values: {}, isUplink: false, rejection: null, warning: null };
  const macEntriesByKey = groupBy(output.macEntries, (entry) =>
    normalizePortLabel(entry.portLabel),
  );
  const statusKeys = new Set(output.ports.map((port) => normalizePortLabel(port.label)));

  const statusRecords = output.ports.map((port) => ({
    ...defaults,
    lineNumber: port.lineNumber,
    port: port.label,
    isUplink: port.isUplink,
    values: {
      linkState: port.linkState,
      vlan: port.vlan ?? undefined,
      baselineVlan: port.vlan ?? undefined,
      speed: port.speed ?? undefined,
      baselineSpeed: port.speed ?? undefined,
      description: port.description ?? undefined,
      macAddresses: joinMacAddresses(macEntriesByKey.get(normalizePortLabel(port.label))),
    },
  }));
  const logicalRecords = output.logicalInterfaces.map(({ label, lineNumber }) => ({
    ...defaults,
    lineNumber,
    port: label,
    rejection: LOGICAL_INTERFACE_REJECTION,
  }));
  const unreadRecords = output.unreadLines.map(({ lineNumber, text }) => ({
    ...defaults,
    lineNumber,
    port: '',
    rejection: createRowError(
      `${quoteValue(text.trim())} could not be read. Copy the output again with the whole line.`,
    ),
  }));
  const macOnlyRecords = [...macEntriesByKey]
    .filter(([labelKey]) => !statusKeys.has(labelKey))
    .map(([, entries]) => ({
      ...defaults,
      lineNumber: null,
      port: entries[0].portLabel,
      values: { macAddresses: joinMacAddresses(entries) },
    }));

  const lineRecords = [...statusRecords, ...logicalRecords, ...unreadRecords];
  return [
    ...lineRecords.sort((left, right) => left.lineNumber - right.lineNumber),
    ...macOnlyRecords,
  ];
}
