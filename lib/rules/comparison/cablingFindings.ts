/** Findings about the physical plant: cable paths and rack positions. */

import { formatMappingSource } from '@/lib/format/recordLabels';
import type { PathHop } from '@/types/cablePath';
import type { ComparedMapping, Finding } from '@/types/comparison';

import { formatHopInSentence, traceCablePath } from '../cableTrace';
import type { RackOverlap } from '../rackGeometry';

type HopsByMappingId = ReadonlyMap<string, readonly PathHop[]>;

export function listBrokenPaths(
  mappings: readonly ComparedMapping[],
  hopsByMappingId: HopsByMappingId,
): Finding[] {
  return mappings.flatMap((mapping): Finding[] => {
    const trace = traceCablePath(hopsByMappingId.get(mapping.id) ?? [], mapping.sourcePortId);
    if (trace.status !== 'broken') return [];
    return [
      {
        kind: 'broken_path',
        severity: 'warning',
        message: `The cable path of ${formatMappingSource(mapping)} is broken`,
        remedy: `${trace.message} Edit its hops.`,
        link: { screen: 'MappingDetail', params: { mappingId: mapping.id } },
      },
    ];
  });
}

export function listSharedPanelPorts(
  mappings: readonly ComparedMapping[],
  hopsByMappingId: HopsByMappingId,
): Finding[] {
  const firstMappingByPortId = new Map<string | null, ComparedMapping>();
  const findings: Finding[] = [];
  for (const mapping of mappings) {
    for (const hop of hopsByMappingId.get(mapping.id) ?? []) {
      if (hop.deviceType !== 'patch_panel') continue;
      const firstMapping = firstMappingByPortId.get(hop.portId) ?? mapping;
      firstMappingByPortId.set(hop.portId, firstMapping);
      if (firstMapping === mapping) continue;
      findings.push({
        kind: 'shared_panel_port',
        severity: 'warning',
        message: `${formatHopInSentence(hop)} is in the paths of both ${formatMappingSource(firstMapping)} and ${formatMappingSource(mapping)}`,
        remedy: 'Trace the cable and correct one of the paths.',
        link: { screen: 'MappingDetail', params: { mappingId: mapping.id } },
      });
    }
  }
  return findings;
}

export function createOverlapFinding({
  rackName,
  uPosition,
  devices: [first, second],
}: RackOverlap): Finding {
  return {
    kind: 'rack_overlap',
    severity: 'warning',
    message: `${first.name} and ${second.name} overlap in ${rackName} at U${uPosition}`,
    remedy: 'Correct the U position or height of one of them.',
    link: { screen: 'DeviceDetail', params: { deviceId: second.id } },
  };
}
