/** Builds complete rows from their essential fields, with defaults and derived keys filled in. */

import type { Device, Mapping, Port } from '@/types/entities';

import { createPortKeys } from './portLabels';
import { createNaturalSortKey, foldCase } from './text';

type NewRecord<Row, RequiredField extends keyof Row> = Pick<Row, RequiredField> & Partial<Row>;

/** Returns the stored columns that derive from a device's name. */
export function createDeviceKeys(name: string): { nameKey: string; sortKey: string } {
  return { nameKey: foldCase(name), sortKey: createNaturalSortKey(name) };
}

export function buildDevice(
  fields: NewRecord<Device, 'id' | 'projectId' | 'type' | 'role' | 'name'>,
): Device {
  return {
    model: null,
    rack: null,
    uPosition: null,
    uHeight: 1,
    memberUPositions: null,
    portCount: 0,
    assetTag: null,
    ...createDeviceKeys(fields.name),
    ...fields,
  };
}

export function buildPort(
  fields: NewRecord<Port, 'id' | 'projectId' | 'deviceId' | 'label' | 'index'>,
): Port {
  return {
    vlan: null,
    voiceVlan: null,
    allowedVlans: null,
    speed: null,
    description: null,
    isUplink: false,
    isPlaceholder: false,
    isFaulty: false,
    linkState: null,
    baselineVlan: null,
    baselineSpeed: null,
    macAddresses: null,
    ...createPortKeys(fields.label),
    ...fields,
  };
}

export function buildMapping(
  fields: NewRecord<Mapping, 'id' | 'projectId' | 'sourcePortId'>,
): Mapping {
  return {
    destPortId: null,
    state: fields.destPortId ? 'mapped' : 'unmapped',
    isExcluded: false,
    excludedAt: null,
    movedAt: null,
    verifiedAt: null,
    note: null,
    verdict: null,
    verdictEvidence: null,
    verdictAt: null,
    ...fields,
  };
}
