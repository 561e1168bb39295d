import type { Block } from '@/lib/export/print/paginate';
import { layOutTable, type TableColumn, type TableRow } from '@/lib/export/print/table';
import { layOutParagraph, layOutSubheading } from '@/lib/export/print/textBlocks';
import { styleText } from '@/lib/export/print/textLines';
import { formatDeviceKind } from '@/lib/format/deviceSummary';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import { calculateProgressPercent, type MappingCounts } from '@/lib/rules/progress';
import { DEVICE_ROLES, DEVICE_TYPES, type Device, type DeviceRole } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

import { layOutFaceplates } from './faceplates';
import { layOutRackElevations } from './rackElevations';

const COLUMNS: TableColumn[] = [
  { title: 'Device' },
  { title: 'Type', width: 98 },
  { title: 'Model', width: 140 },
  { title: 'Position', width: 124 },
  { title: 'Asset tag', width: 100 },
  { title: 'Ports', width: 48, kind: 'numeric' },
];

export interface SummaryData {
  mappingCounts: MappingCounts;
  /** The devices for which `isRackEquipment` holds. */
  equipment: readonly Device[];
  ports: readonly PortStatus[];
}

/** Endpoints outside a rack appear in the port map instead. */
export function isRackEquipment(device: Device): boolean {
  return device.type !== 'endpoint' || device.uPosition !== null;
}

function describeScope({ mappingCounts, equipment }: SummaryData): string {
  function formatSwitchCount(role: DeviceRole): string {
    const switchCount = equipment.filter((device) => device.role === role).length;
    return formatCount(switchCount, `${role} switch`, `${role} switches`);
  }

  const { withDestination, verified, excluded, unmapped } = mappingCounts;
  if (withDestination === 0) return 'No port has been given a destination.';
  const sentences = [
    `This migration moves ${formatCount(withDestination, 'cable')} from ${formatSwitchCount('current')} to ${formatSwitchCount('target')}.`,
    verified === 0
      ? 'No cable is verified.'
      : `${formatCount(verified, 'cable is', 'cables are')} verified (${calculateProgressPercent(mappingCounts)}%).`,
    excluded > 0 && `${formatCount(excluded, 'port is', 'ports are')} marked Not moving.`,
    unmapped > excluded && `${formatCount(unmapped - excluded, 'port is', 'ports are')} unmapped.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function createRow(device: Device): TableRow {
  return {
    cells: [
      [styleText('code', device.name)],
      [styleText('body', formatDeviceKind(device))],
      [styleText('body', device.model)],
      [styleText('body', formatDeviceLocation(device))],
      [styleText('code', device.assetTag)],
      [styleText('body', formatNumber(device.portCount))],
    ],
  };
}

/** Current switches, then targets, then panels and endpoints. */
function compareDeviceKinds(first: Device, second: Device): number {
  return (
    DEVICE_ROLES.indexOf(first.role) - DEVICE_ROLES.indexOf(second.role) ||
    DEVICE_TYPES.indexOf(first.type) - DEVICE_TYPES.indexOf(second.type)
  );
}

export function* layOutSummary(data: SummaryData): Generator<Block> {
  const devices = [...data.equipment].sort(compareDeviceKinds);
  const switches = devices.filter((device) => device.type === 'switch');
  yield layOutParagraph(describeScope(data));
  if (devices.length > 0) yield layOutSubheading('Equipment');
  yield* layOutTable(COLUMNS, devices, createRow);
  yield* layOutRackElevations(devices, data.ports);
  yield* layOutFaceplates(switches, data.ports);
}
