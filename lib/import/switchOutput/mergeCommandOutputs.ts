/** Combines the commands run on one switch. Where a command was repeated, the later run counts. */

import { groupBy } from '@/lib/rules/groupBy';
import { normalizePortLabel } from '@/lib/rules/portLabels';
import type {
  LogicalInterface,
  MacEntry,
  SwitchOutput,
  SwitchOutputPort,
} from '@/types/switchOutput';

import { isFullMacTableCommand } from './prompts';
import type { CommandOutput } from './scanCommands';
import type { PortRow } from './tables/tableParser';

const MISSING_COLUMNS = {
  vlan: null,
  isTrunk: false,
  nativeVlan: null,
  speed: null,
  description: null,
};

function mergePorts(rows: CommandOutput['rows']): SwitchOutputPort[] {
  const portByKey = new Map<string, PortRow & { lineNumber: number }>();
  for (const { row, lineNumber } of rows) {
    if (row.kind !== 'port') continue;
    const key = normalizePortLabel(row.port.label);
    portByKey.set(key, { ...portByKey.get(key), ...row.port, lineNumber });
  }

  const ports = [...portByKey.values()];
  const copperCount = ports.filter(({ media }) => media === 'copper').length;
  const isCopperSwitch = copperCount > ports.length / 2;
  return ports.map(({ media, ...port }) => ({
    ...MISSING_COLUMNS,
    ...port,
    isUplink: isCopperSwitch && media === 'transceiver',
  }));
}

function mergeLogicalInterfaces(rows: CommandOutput['rows']): LogicalInterface[] {
  const interfaceByLabel = new Map<string, LogicalInterface>();
  for (const { row, lineNumber } of rows) {
    if (row.kind === 'logical_interface') {
      interfaceByLabel.set(row.label, { label: row.label, lineNumber });
    }
  }
  return [...interfaceByLabel.values()];
}

function mergeMacEntries(commands: readonly CommandOutput[]): MacEntry[] {
  const portLabelsByAddress = new Map<string, Set<string>>();
  for (const { command, rows } of commands) {
    // An address that a later listing lacks has left the switch, and must not confirm a cable.
    if (isFullMacTableCommand(command)) portLabelsByAddress.clear();
    const entries = rows.flatMap(({ row }) => (row.kind === 'mac_entry' ? [row.macEntry] : []));
    for (const [macAddress, group] of groupBy(entries, (entry) => entry.macAddress)) {
      portLabelsByAddress.set(macAddress, new Set(group.map((entry) => entry.portLabel)));
    }
  }
  return [...portLabelsByAddress].flatMap(([macAddress, portLabels]) =>
    Array.from(portLabels, (portLabel) => ({ portLabel, macAddress })),
  );
}

export function mergeCommandOutputs(
  hostname: string | null,
  commands: readonly CommandOutput[],
): SwitchOutput {
  const rows = commands.flatMap((command) => command.rows);
  return {
    hostname,
    hasStatusTable: commands.some(({ tableContents }) => tableContents.has('status')),
    hasMacTable: commands.some(({ tableContents }) => tableContents.has('mac_addresses')),
    ports: mergePorts(rows),
    macEntries: mergeMacEntries(commands),
    unreadLines: commands.flatMap((command) => command.unreadLines),
    logicalInterfaces: mergeLogicalInterfaces(rows),
  };
}
