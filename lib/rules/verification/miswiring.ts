/** The rules that compare one mapping's MAC addresses with those of the others. */

import { formatMappingSource, formatPortReference } from '@/lib/format/recordLabels';
import type { Miswiring, PlannedMapping } from '@/types/verification';

import {
  isTransitPort,
  type BaselineEntry,
  type Observations,
  type ObservedPort,
} from './observations';
import { groupBy } from '../groupBy';

export function getEndpointLabel(mapping: PlannedMapping): string {
  return mapping.endpointName ?? formatMappingSource(mapping);
}

/** Names a port, with its switch unless that is the destination switch of `mapping`. */
function formatOtherPort(mapping: PlannedMapping, deviceName: string, portLabel: string): string {
  return deviceName === mapping.destDeviceName
    ? portLabel
    : formatPortReference(deviceName, portLabel);
}

/** Lists the baseline addresses, of any mapping, that `port` shows. */
function listBaselineEntries(port: ObservedPort, observations: Observations): BaselineEntry[] {
  return [...port.macAddresses].flatMap(
    (macAddress) => observations.baselineEntriesByAddress.get(macAddress) ?? [],
  );
}

function isOnDestination(mapping: PlannedMapping, observations: Observations): boolean {
  return Boolean(observations.destinationByMappingId.get(mapping.id)?.matchedMacAddresses.length);
}

/** Returns why `mapping` is a `port_mismatch` and the address that shows it, or null. */
export function findMiswiring(
  mapping: PlannedMapping,
  observations: Observations,
): { miswiring: Miswiring; macAddress: string } | null {
  if (isOnDestination(mapping, observations)) return null;
  const destination = observations.destinationByMappingId.get(mapping.id);
  const misplacedEntries =
    destination && !isTransitPort(destination)
      ? listBaselineEntries(destination, observations).filter(
          (entry) => !isOnDestination(entry.mapping, observations),
        )
      : [];

  for (const macAddress of mapping.baselineMacAddresses) {
    const port = observations.unexpectedPortByAddress.get(macAddress);
    if (!port) continue;
    const otherPort = formatOtherPort(mapping, port.deviceName, port.label);
    const swappedEntry = misplacedEntries.find((entry) => entry.mapping === port.mapping);
    const miswiring: Miswiring = swappedEntry
      ? { kind: 'swapped', otherPort, otherEndpoint: getEndpointLabel(swappedEntry.mapping) }
      : { kind: 'on_other_port', otherPort };
    return { miswiring, macAddress };
  }

  const [entry] = misplacedEntries;
  if (!entry) return null;
  const { destDeviceName, destPortLabel } = entry.mapping;
  const miswiring: Miswiring = {
    kind: 'destination_taken',
    otherPort:
      destDeviceName && destPortLabel && formatOtherPort(mapping, destDeviceName, destPortLabel),
    otherEndpoint: getEndpointLabel(entry.mapping),
  };
  return { miswiring, macAddress: entry.macAddress };
}

/** Wireless clients roam, so one matching address does not confirm an access point. */
export function showsMoreOfAnotherMapping(
  destination: ObservedPort,
  observations: Observations,
): boolean {
  const matchedCount = destination.matchedMacAddresses.length;
  if (matchedCount === destination.macAddresses.size) return false;
  const entriesByMapping = groupBy(
    listBaselineEntries(destination, observations),
    (entry) => entry.mapping,
  );
  return [...entriesByMapping.values()].some((entries) => entries.length > matchedCount);
}
