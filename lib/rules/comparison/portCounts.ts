import type {
  ComparedMapping,
  ComparisonSide,
  CurrentPortCounts,
  FaultyPort,
  TargetPortCounts,
} from '@/types/comparison';
import type { Device } from '@/types/entities';

import { groupBy } from '../groupBy';

/** A current switch has exactly one mapping per port. */
function countCurrentPorts(mappings: readonly ComparedMapping[]): CurrentPortCounts {
  const unmapped = mappings.filter(
    ({ destPortId, isExcluded }) => destPortId === null && !isExcluded,
  );
  const excludedCount = mappings.filter((mapping) => mapping.isExcluded).length;
  return {
    portCount: mappings.length,
    inUseCount: mappings.filter((mapping) => mapping.isInUse).length,
    mappedCount: mappings.length - unmapped.length - excludedCount,
    excludedCount,
    unmappedCount: unmapped.length,
    unmappedInUseCount: unmapped.filter((mapping) => mapping.isInUse).length,
  };
}

function countTargetPorts(
  portCount: number,
  mappings: readonly ComparedMapping[],
  faultyPorts: readonly FaultyPort[],
): TargetPortCounts {
  const usedPortIds = new Set(mappings.map((mapping) => mapping.destPortId));
  usedPortIds.delete(null);
  const faultyCount = faultyPorts.filter((port) => !usedPortIds.has(port.id)).length;
  return {
    portCount,
    usedCount: usedPortIds.size,
    faultyCount,
    freeCount: portCount - usedPortIds.size - faultyCount,
  };
}

export function summarizeCurrentSide(
  devices: readonly Device[],
  mappings: readonly ComparedMapping[],
): ComparisonSide<CurrentPortCounts> {
  const mappingsByDeviceId = groupBy(mappings, (mapping) => mapping.sourceDeviceId);
  const switches = devices
    .filter((device) => device.role === 'current')
    .map((device) => ({
      device,
      counts: countCurrentPorts(mappingsByDeviceId.get(device.id) ?? []),
    }));
  return { totals: countCurrentPorts(mappings), switches };
}

export function summarizeTargetSide(
  devices: readonly Device[],
  mappings: readonly ComparedMapping[],
  faultyPorts: readonly FaultyPort[],
): ComparisonSide<TargetPortCounts> {
  const mappingsByDeviceId = groupBy(mappings, (mapping) => mapping.destDeviceId);
  const faultyPortsByDeviceId = groupBy(faultyPorts, (port) => port.deviceId);
  const targets = devices.filter((device) => device.role === 'target');
  const switches = targets.map((device) => ({
    device,
    counts: countTargetPorts(
      device.portCount,
      mappingsByDeviceId.get(device.id) ?? [],
      faultyPortsByDeviceId.get(device.id) ?? [],
    ),
  }));
  const portCount = targets.reduce((sum, device) => sum + device.portCount, 0);
  return { totals: countTargetPorts(portCount, mappings, faultyPorts), switches };
}
