import { FIELD_LABELS, NOT_MOVING } from '@/constants/csvFields';
import { LINK_STATE_LABELS, MAPPING_STATE_LABELS } from '@/constants/labels';
import {
  formatCablePath,
  summarizeCablePath,
  type CablePathSummary,
} from '@/lib/rules/cablePathSummary';
import { groupBy } from '@/lib/rules/groupBy';
import { formatSpeed } from '@/lib/rules/speeds';
import { compareVlans, formatVlan } from '@/lib/rules/vlans';
import type { CableHopRow } from '@/types/cablePath';
import type { Port } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

import { createCsvDocument, type CsvColumnDefinition, type CsvDocument } from './csvDocument';

type ExportedMapping = MappingRow & Pick<Port, 'voiceVlan' | 'allowedVlans'>;

interface PortMapItem {
  row: ExportedMapping;
  hops: readonly CableHopRow[];
  path: CablePathSummary;
}

function formatPortMode(vlan: string): string {
  if (vlan === 'routed') return 'Routed';
  return compareVlans(vlan, 'trunk') === 'match' ? 'Trunk' : 'Access';
}

// The state is first, so that no device name can make its row look like a comment or a total.
const COLUMNS: readonly CsvColumnDefinition<PortMapItem>[] = [
  ['State', ({ row }) => (row.isExcluded ? NOT_MOVING : MAPPING_STATE_LABELS[row.state])],
  [FIELD_LABELS.device, ({ row }) => row.sourceDeviceName],
  [FIELD_LABELS.port, ({ row }) => row.sourcePortLabel],
  [FIELD_LABELS.destinationDevice, ({ row }) => row.destDeviceName],
  [FIELD_LABELS.destinationPort, ({ row }) => (row.isExcluded ? NOT_MOVING : row.destPortLabel)],
  [FIELD_LABELS.description, ({ row }) => row.description],
  [FIELD_LABELS.mode, ({ row }) => row.vlan && formatPortMode(row.vlan)],
  [FIELD_LABELS.vlan, ({ row }) => row.vlan && formatVlan(row.vlan)],
  [FIELD_LABELS.voiceVlan, ({ row }) => row.voiceVlan && formatVlan(row.voiceVlan)],
  [FIELD_LABELS.allowedVlans, ({ row }) => row.allowedVlans && formatVlan(row.allowedVlans)],
  [FIELD_LABELS.speed, ({ row }) => row.speed && formatSpeed(row.speed)],
  [FIELD_LABELS.linkState, ({ row }) => row.linkState && LINK_STATE_LABELS[row.linkState]],
  [FIELD_LABELS.destinationVlan, ({ row }) => row.destVlan && formatVlan(row.destVlan)],
  [FIELD_LABELS.destinationSpeed, ({ row }) => row.destSpeed && formatSpeed(row.destSpeed)],
  [FIELD_LABELS.endpoint, ({ path }) => path.endpointName],
  [
    FIELD_LABELS.endpointPort,
    ({ hops }) => hops.find((hop) => hop.deviceType === 'endpoint')?.portLabel,
  ],
  [FIELD_LABELS.patchPanel, ({ path }) => path.panelName],
  [FIELD_LABELS.panelPort, ({ path }) => path.panelPortLabel],
  [FIELD_LABELS.cableLabel, ({ path }) => path.cableLabel],
  ['Full cable path', ({ hops }) => formatCablePath(hops)],
  ['Moved at', ({ row }) => row.movedAt],
  ['Verified at', ({ row }) => row.verifiedAt],
  ['Mapping note', ({ row }) => row.note],
];

/** One row per source port, under headers that the importer recognizes. */
export function createPortMapCsv(
  rows: readonly ExportedMapping[],
  allHops: readonly CableHopRow[],
): CsvDocument {
  const hopsByMappingId = groupBy(allHops, (hop) => hop.mappingId);
  const items = rows.map((row) => {
    const hops = hopsByMappingId.get(row.id) ?? [];
    return { row, hops, path: summarizeCablePath(hops, row.sourcePortId) };
  });
  return createCsvDocument('Port map', COLUMNS, items);
}
