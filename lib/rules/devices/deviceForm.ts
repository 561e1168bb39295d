/** The device form's values: their defaults, their live preview and their conversion to input. */

import { z } from 'zod';

import { MAX_STACK_MEMBER_COUNT, MAX_U_POSITION } from '@/constants/limits';
import { ValidationError } from '@/lib/errors';
import type { Device, DeviceType, Port } from '@/types/entities';

import {
  deviceInputSchema,
  portLayoutSchema,
  type DeviceFields,
  type DeviceInput,
} from './deviceInput';
import { planDevice } from './devicePlan';
import { detectUplinkModule, findDeviceModel } from './modelPorts';
import { planPorts, type PlannedPort, type PortPlan } from './portPlan';
import { getMemberUHeight, getMemberUPosition } from '../deviceLocation';
import { parseInput } from '../inputSchemas';
import { groupPortsByMember, type StackMember } from '../portLayout';

export const DEFAULT_PORT_COUNTS: Record<DeviceType, string> = {
  switch: '48',
  patch_panel: '24',
  endpoint: '1',
};

export type PortLayoutValues = Pick<
  DeviceFields,
  'type' | 'portSource' | 'memberCount' | 'uplinkModule'
> &
  Record<'model' | 'portCount' | 'portPattern' | 'uplinkPattern', string>;

export type DeviceFormValues = PortLayoutValues &
  Pick<Device, 'role'> &
  Record<'name' | 'rack' | 'uPosition' | 'uHeight' | 'assetTag', string> & {
    hasSeparateMembers: boolean;
    memberUPositions: string[];
  };

export type DeviceDefaults = Partial<Pick<Device, 'type' | 'role' | 'assetTag'>>;

export interface PortPreview {
  /** Null while a field is invalid. */
  plan: PortPlan | null;
  members: StackMember<PlannedPort>[];
  error: ValidationError | null;
}

export function getNewDeviceValues(defaults: DeviceDefaults): DeviceFormValues {
  const type = defaults.type ?? 'switch';
  return {
    type,
    role: (type === 'switch' && defaults.role) || 'current',
    name: '',
    model: '',
    portSource: 'count',
    memberCount: 1,
    uplinkModule: null,
    portCount: DEFAULT_PORT_COUNTS[type],
    portPattern: '',
    uplinkPattern: '',
    rack: '',
    uPosition: '',
    uHeight: '',
    hasSeparateMembers: false,
    memberUPositions: [],
    assetTag: defaults.assetTag ?? '',
  };
}

/** Keeps what a series of devices shares, and clears what identifies or positions one of them. */
export function getNextDeviceValues(values: DeviceFormValues): DeviceFormValues {
  return {
    ...values,
    name: '',
    assetTag: '',
    uPosition: '',
    hasSeparateMembers: false,
    memberUPositions: [],
  };
}

/** An import can add members to a placed device, so position and height come from the members. */
export function getStoredDeviceValues(device: Device, ports: readonly Port[]): DeviceFormValues {
  const members = groupPortsByMember(ports);
  const model = findDeviceModel(device.type, device.model);
  const memberUHeight = getMemberUHeight(device.uHeight, members.length);
  const positions = members.flatMap((member) => getMemberUPosition(device, member) ?? []);
  const uPosition = positions.length > 1 ? Math.min(...positions) : device.uPosition;
  return {
    ...getNewDeviceValues(device),
    name: device.name,
    model: device.model ?? '',
    portSource: 'existing',
    memberCount: Math.min(Math.max(members.length, 1), MAX_STACK_MEMBER_COUNT),
    uplinkModule: (model && detectUplinkModule(model, ports)?.name) ?? null,
    portCount: String(ports.length),
    rack: device.rack ?? '',
    uPosition: String(uPosition ?? ''),
    uHeight: String(Math.min(Math.max(device.uHeight, members.length), MAX_U_POSITION)),
    hasSeparateMembers: positions.some(
      (position, index) => position + index * memberUHeight !== positions[0],
    ),
    memberUPositions: positions.map(String),
  };
}

/** Returns the values that decide the ports, so that typing in another field does not replan them. */
export function selectPortLayoutValues(values: DeviceFormValues): PortLayoutValues {
  const { type, model, portSource, memberCount, uplinkModule } = values;
  const { portCount, portPattern, uplinkPattern } = values;
  return {
    type,
    model,
    portSource,
    memberCount,
    uplinkModule,
    portCount,
    portPattern,
    uplinkPattern,
  };
}

/** Omits the fields that `portSource` hides, so that an error in one cannot block saving. */
function getPortLayoutInput(values: PortLayoutValues): z.input<typeof portLayoutSchema> {
  const isPattern = values.portSource === 'pattern';
  return {
    ...values,
    portCount: values.portSource === 'count' ? values.portCount : null,
    portPattern: isPattern ? values.portPattern : null,
    uplinkPattern: isPattern && values.type === 'switch' ? values.uplinkPattern : null,
  };
}

export function previewPorts(
  values: PortLayoutValues,
  existingPorts: readonly Port[],
): PortPreview {
  try {
    const plan = planPorts(parseInput(portLayoutSchema, getPortLayoutInput(values)), existingPorts);
    return { plan, members: groupPortsByMember(plan.ports), error: null };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return { plan: null, members: [], error };
  }
}

function getDeviceInput(values: DeviceFormValues, existingPorts: readonly Port[]): DeviceInput {
  const input = { ...values, ...getPortLayoutInput(values) };
  const members = values.hasSeparateMembers ? previewPorts(values, existingPorts).members : [];
  if (members.length < 2) return { ...input, memberUPositions: null };
  const memberUPositions = members.map((_, index) => values.memberUPositions[index]);
  return { ...input, uPosition: null, memberUPositions };
}

/** Applies the command's rules, other than those that need the database, to the form's values. */
export function createDeviceFormSchema(
  existingPorts: readonly Port[],
): z.ZodType<DeviceFields, DeviceFormValues> {
  return z
    .transform((values: DeviceFormValues) => getDeviceInput(values, existingPorts))
    .pipe(deviceInputSchema)
    .transform((fields, context) => {
      try {
        planDevice(fields, existingPorts);
      } catch (error) {
        if (!(error instanceof ValidationError)) throw error;
        context.addIssue({
          code: 'custom',
          path: error.fieldName.split('.'),
          message: error.message,
        });
      }
      return fields;
    });
}
