import type {
  ComparisonSide,
  CurrentPortCounts,
  CurrentSwitchCounts,
  TargetPortCounts,
  TargetSwitchCounts,
} from '@/types/comparison';
import type { Device } from '@/types/entities';

import { groupBy } from '../groupBy';

function sumColumn<Name extends string>(
  rows: readonly Record<NoInfer<Name>, number>[],
  name: Name,
): number {
  return rows.reduce((sum, row) => sum + row[name], 0);
}

function countCurrentPorts(rows: readonly CurrentSwitchCounts[]): CurrentPortCounts {
  const portCount = sumColumn(rows, 'portCount');
  const mappedCount = sumColumn(rows, 'mappedCount');
  const excludedCount = sumColumn(rows, 'excludedCount');
  return {
    portCount,
    inUseCount: sumColumn(rows, 'inUseCount'),
    mappedCount,
    excludedCount,
    unmappedCount: portCount - mappedCount - excludedCount,
    unmappedInUseCount: sumColumn(rows, 'unmappedInUseCount'),
  };
}

function countTargetPorts(
  portCount: number,
  rows: readonly TargetSwitchCounts[],
): TargetPortCounts {
  const usedCount = sumColumn(rows, 'usedCount');
  const faultyCount = sumColumn(rows, 'faultyCount');
  return { portCount, usedCount, faultyCount, freeCount: portCount - usedCount - faultyCount };
}

/** A switch without ports has no entry in `rows`. */
export function summarizeCurrentSide(
  devices: readonly Device[],
  rows: readonly CurrentSwitchCounts[],
): ComparisonSide<CurrentPortCounts> {
  const rowsByDeviceId = groupBy(rows, (row) => row.deviceId);
  const switches = devices
    .filter((device) => device.role === 'current')
    .map((device) => ({ device, counts: countCurrentPorts(rowsByDeviceId.get(device.id) ?? []) }));
  return { totals: countCurrentPorts(rows), switches };
}

export function summarizeTargetSide(
  devices: readonly Device[],
  rows: readonly TargetSwitchCounts[],
): ComparisonSide<TargetPortCounts> {
  const rowsByDeviceId = groupBy(rows, (row) => row.deviceId);
  const targets = devices.filter((device) => device.role === 'target');
  const switches = targets.map((device) => ({
    device,
    counts: countTargetPorts(device.portCount, rowsByDeviceId.get(device.id) ?? []),
  }));
  return { totals: countTargetPorts(sumColumn(targets, 'portCount'), rows), switches };
}
