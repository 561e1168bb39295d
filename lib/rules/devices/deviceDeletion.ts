import { formatCount } from '@/lib/format/numbers';
import { formatMappingSource } from '@/lib/format/recordLabels';
import type { Device } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

import { STATES_AT_DESTINATION } from '../mappingTransitions';

/** A device and the records that depend on it. */
export interface DeviceDependents {
  device: Device;
  /** The mappings that have their source, their destination or a hop on the device. */
  mappings: (MappingRow & { hasCablePath: boolean })[];
  /** Of the device and of the mappings whose source it holds. */
  photoCount: number;
}

/** Returns why the device cannot be deleted, in the user's words, or null if it can. */
export function getDeletionObstacle({ mappings }: DeviceDependents): string | null {
  const movedMappings = mappings.filter(({ state }) => STATES_AT_DESTINATION.includes(state));
  if (!movedMappings[0]) return null;
  const firstSource = formatMappingSource(movedMappings[0]);
  return movedMappings.length === 1
    ? `The cable from ${firstSource} has been moved. Roll it back first.`
    : `${formatCount(movedMappings.length, 'cable')} have been moved, starting with ${firstSource}. Roll them back first.`;
}

/** Counts what a deletion removes or changes, in the user's words. */
export function describeDeletion({ device, mappings, photoCount }: DeviceDependents): string {
  const ownMappings = mappings.filter((mapping) => mapping.sourceDeviceId === device.id);
  const unmappedCount = mappings.filter((mapping) => mapping.destDeviceId === device.id).length;
  const brokenPathCount = mappings.length - ownMappings.length - unmappedCount;
  const deletedCounts = Object.entries({
    port: device.portCount,
    mapping: ownMappings.filter((mapping) => mapping.destPortId !== null).length,
    'cable path': ownMappings.filter((mapping) => mapping.hasCablePath).length,
    note: ownMappings.filter((mapping) => mapping.note !== null).length,
    photo: photoCount,
  }).flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []));

  return [
    deletedCounts.length > 0 && `Deleted with it: ${deletedCounts.join(', ')}.`,
    unmappedCount > 0 && `${formatCount(unmappedCount, 'source port')} will be unmapped.`,
    brokenPathCount > 0 && `${formatCount(brokenPathCount, 'cable path')} will be broken.`,
    'Issues and history are kept.',
  ]
    .filter(Boolean)
    .join(' ');
}
