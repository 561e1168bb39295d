/** Findings about which ports have a destination and whether the targets have room. */

import { formatCount, formatNumber } from '@/lib/format/numbers';
import { formatMappingDestination, formatMappingSource } from '@/lib/format/recordLabels';
import type { ComparedMapping, ComparisonSides, FaultyPort, Finding } from '@/types/comparison';

export function listDuplicateDestinations(mappings: readonly ComparedMapping[]): Finding[] {
  const firstMappingByPortId = new Map<string, ComparedMapping>();
  const findings: Finding[] = [];
  for (const mapping of mappings) {
    if (mapping.destPortId === null) continue;
    const firstMapping = firstMappingByPortId.get(mapping.destPortId);
    if (!firstMapping) {
      firstMappingByPortId.set(mapping.destPortId, mapping);
      continue;
    }
    findings.push({
      kind: 'destination_used_twice',
      severity: 'error',
      message: `${formatMappingDestination(mapping)} is the destination of both ${formatMappingSource(firstMapping)} and ${formatMappingSource(mapping)}`,
      remedy: 'Choose another destination for one of them.',
      link: { screen: 'MappingDetail', params: { mappingId: mapping.id } },
    });
  }
  return findings;
}

export function listCapacityShortfall({ current, target }: ComparisonSides): Finding[] {
  const neededCount = current.totals.unmappedInUseCount;
  const { freeCount } = target.totals;
  if (neededCount <= freeCount) return [];
  return [
    {
      kind: 'capacity_shortfall',
      severity: 'error',
      message: `The target switches are ${formatCount(neededCount - freeCount, 'port')} short: ${formatNumber(neededCount)} to map, ${formatNumber(freeCount)} free`,
      remedy: 'Edit a target to give it all its ports, add another, or mark ports Not moving.',
      link: { screen: 'Devices' },
    },
  ];
}

export function listUnmappedPortsInUse(mappings: readonly ComparedMapping[]): Finding[] {
  return mappings
    .filter(({ destPortId, isExcluded, isInUse }) => destPortId === null && !isExcluded && isInUse)
    .map((mapping) => ({
      kind: 'unmapped_in_use',
      severity: 'error',
      message: `${formatMappingSource(mapping)} is in use and has no destination`,
      remedy: 'Map it, or mark it Not moving.',
      link: { screen: 'MappingDetail', params: { mappingId: mapping.id } },
    }));
}

export function listFaultyDestinations(
  mappings: readonly ComparedMapping[],
  faultyPorts: readonly FaultyPort[],
): Finding[] {
  const faultyPortIds = new Set(faultyPorts.map((port) => port.id));
  return mappings
    .filter(({ destPortId }) => destPortId !== null && faultyPortIds.has(destPortId))
    .map((mapping) => ({
      kind: 'faulty_destination',
      severity: 'warning',
      message: `${formatMappingSource(mapping)} is mapped to ${formatMappingDestination(mapping)}, which is marked faulty`,
      remedy: 'Choose another destination.',
      link: { screen: 'MappingDetail', params: { mappingId: mapping.id } },
    }));
}

export function listUnmappedSparePorts(current: ComparisonSides['current']): Finding[] {
  return current.switches
    .map(({ device, counts }) => ({
      device,
      spareCount: counts.unmappedCount - counts.unmappedInUseCount,
    }))
    .filter(({ spareCount }) => spareCount > 0)
    .map(({ device, spareCount }) => ({
      kind: 'unmapped_spare',
      severity: 'note',
      message: `${device.name} has ${formatCount(spareCount, 'unmapped port')} with no sign of use`,
      remedy: 'Check for switched-off devices, then mark the rest Not moving.',
      link: { screen: 'PortMap', params: { stateFilter: 'unmapped', deviceId: device.id } },
    }));
}
