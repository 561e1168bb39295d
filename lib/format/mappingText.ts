import { LINK_STATE_LABELS, MAPPING_STATE_LABELS } from '@/constants/labels';
import { summarizeCablePath, type CablePathSummary } from '@/lib/rules/cablePathSummary';
import { formatSpeed } from '@/lib/rules/speeds';
import { describeVlan } from '@/lib/rules/vlans';
import type { PathHop } from '@/types/cablePath';
import type { MappingRow } from '@/types/mappingRow';
import type { PortReference } from '@/types/portReference';

import { formatNumber } from './numbers';
import {
  formatMappingDestination,
  formatMappingSource,
  formatPortReference,
  formatStandalonePort,
  joinSummary,
} from './recordLabels';

type MappingWithPath = MappingRow & CablePathSummary;

export function listMacAddresses({ macAddresses }: Pick<MappingRow, 'macAddresses'>): string[] {
  return macAddresses ? macAddresses.split(' ') : [];
}

/** What stands in for the destination of an unmapped port. */
export function describeMissingDestination(
  mapping: Pick<MappingRow, 'isExcluded' | 'isInUse'>,
): string {
  if (mapping.isExcluded) return 'Not moving';
  return mapping.isInUse ? 'Needs a destination' : 'Not in use';
}

/** "66 of 68 mapped" */
export function formatMappedCount(mappedCount: number, portCount: number): string {
  return `${formatNumber(mappedCount)} of ${formatNumber(portCount)} mapped`;
}

/** "Desk 3-41 · VLAN 110 · 1G" */
export function formatMappingSummary(mapping: MappingWithPath): string {
  const { description, endpointName, vlan, speed } = mapping;
  return joinSummary([
    description ?? endpointName,
    vlan && describeVlan(vlan),
    speed && formatSpeed(speed),
  ]);
}

/**
 * "P-0162 · PP-C #06", or an empty string without a cable label or a panel. Without the "#",
 * "PP-1 4" reads as "PP-14".
 */
export function formatCabling({ cableLabel, panelName, panelPortLabel }: CablePathSummary): string {
  return joinSummary([
    cableLabel,
    panelName && panelPortLabel && `${panelName} #${panelPortLabel}`,
  ]);
}

/** "Link up · 02:21:40:9a:8a:78 +2", or an empty string without a baseline. */
export function formatBaselineSummary(mapping: MappingRow): string {
  const [firstAddress, ...otherAddresses] = listMacAddresses(mapping);
  return joinSummary([
    mapping.linkState && `Link ${LINK_STATE_LABELS[mapping.linkState].toLowerCase()}`,
    otherAddresses.length > 0 ? `${firstAddress} +${otherAddresses.length}` : firstAddress,
  ]);
}

/** "old-1 Gi1/0/5 to new-1 Gi1/0/5, Mapped, Desk 5 · VLAN 110", for a screen reader. */
export function formatMappingAccessibilityLabel(mapping: MappingWithPath): string {
  const source = formatMappingSource(mapping);
  const destination = formatMappingDestination(mapping);
  return [
    destination
      ? `${source} to ${destination}`
      : `${source}, ${describeMissingDestination(mapping)}`,
    MAPPING_STATE_LABELS[mapping.state],
    formatMappingSummary(mapping),
    formatCabling(mapping),
    formatBaselineSummary(mapping),
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatPickedPort({ deviceName, portLabel }: PortReference): string {
  return formatPortReference(deviceName, portLabel);
}

/** Names a mapping by what is on its cable, or else by its source port. */
export function formatMappingTitle(mapping: MappingRow, hops: readonly PathHop[]): string {
  const { endpointName } = summarizeCablePath(hops, mapping.sourcePortId);
  return mapping.description ?? endpointName ?? formatStandalonePort(mapping.sourcePortLabel);
}
