/** Indexes a plan and switch output by port and MAC address, so that a verdict needs only lookups. */

import type { SwitchOutputPort } from '@/types/switchOutput';
import type { PlannedMapping, TargetOutput, VerificationPlan } from '@/types/verification';

import { groupBy } from '../groupBy';
import { normalizePortLabel } from '../portLabels';

/** A target port that the status table or the MAC table mentions. */
export interface ObservedPort {
  deviceName: string;
  label: string;
  status: SwitchOutputPort | undefined;
  macAddresses: Set<string>;
  /** The mapping whose destination this port is. */
  mapping: PlannedMapping | undefined;
  /** The baseline addresses of `mapping` that the port shows. */
  matchedMacAddresses: string[];
  isUplink: boolean;
}

export interface BaselineEntry {
  mapping: PlannedMapping;
  macAddress: string;
}

export interface Observations {
  destinationByMappingId: Map<string, ObservedPort>;
  /** For each address, a port that shows it and none of that port's expected addresses. */
  unexpectedPortByAddress: Map<string, ObservedPort>;
  baselineEntriesByAddress: Map<string, BaselineEntry[]>;
}

/** An uplink, or a trunk that is no destination, shows endpoints that are plugged in elsewhere. */
export function isTransitPort(port: ObservedPort): boolean {
  return port.isUplink || (port.status?.isTrunk === true && !port.mapping);
}

function indexPortsByKey({ deviceName, output }: TargetOutput): Map<string, ObservedPort> {
  const portByKey = new Map<string, ObservedPort>();

  function addPort(label: string, status?: SwitchOutputPort): ObservedPort {
    const port: ObservedPort = {
      deviceName,
      label,
      status,
      macAddresses: new Set(),
      mapping: undefined,
      matchedMacAddresses: [],
      isUplink: status?.isUplink ?? false,
    };
    portByKey.set(normalizePortLabel(label), port);
    return port;
  }

  for (const status of output.ports) addPort(status.label, status);
  for (const { portLabel, macAddress } of output.macEntries) {
    const port = portByKey.get(normalizePortLabel(portLabel)) ?? addPort(portLabel);
    port.macAddresses.add(macAddress);
  }
  return portByKey;
}

export function indexObservations(
  plan: VerificationPlan,
  targetOutputs: readonly TargetOutput[],
): Observations {
  const portsByDeviceId = new Map(
    targetOutputs.map((target) => [target.deviceId, indexPortsByKey(target)]),
  );
  for (const { deviceId, labelKey } of plan.targetUplinks) {
    const port = portsByDeviceId.get(deviceId)?.get(labelKey);
    if (port) port.isUplink = true;
  }

  const destinationByMappingId = new Map<string, ObservedPort>();
  for (const mapping of plan.mappings) {
    if (mapping.destDeviceId === null || mapping.destPortKey === null) continue;
    const port = portsByDeviceId.get(mapping.destDeviceId)?.get(mapping.destPortKey);
    if (!port) continue;
    port.mapping = mapping;
    port.matchedMacAddresses = mapping.baselineMacAddresses.filter((macAddress) =>
      port.macAddresses.has(macAddress),
    );
    destinationByMappingId.set(mapping.id, port);
  }

  const unexpectedPortByAddress = new Map<string, ObservedPort>();
  for (const port of [...portsByDeviceId.values()].flatMap((ports) => [...ports.values()])) {
    if (isTransitPort(port) || port.matchedMacAddresses.length > 0) continue;
    for (const macAddress of port.macAddresses) unexpectedPortByAddress.set(macAddress, port);
  }

  const baselineEntries = plan.mappings.flatMap((mapping) =>
    mapping.baselineMacAddresses.map((macAddress) => ({ mapping, macAddress })),
  );
  return {
    destinationByMappingId,
    unexpectedPortByAddress,
    baselineEntriesByAddress: groupBy(baselineEntries, (entry) => entry.macAddress),
  };
}
