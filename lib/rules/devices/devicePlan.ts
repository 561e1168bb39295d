/** Turns a device's valid fields into its stored columns and ports. */

import { MAX_U_POSITION } from '@/constants/limits';
import { ValidationError } from '@/lib/errors';
import type { Device, Port } from '@/types/entities';

import type { DeviceFields } from './deviceInput';
import { findDeviceModel } from './modelPorts';
import { planPorts, type PortPlan } from './portPlan';
import { getMemberUHeight, getMemberUPosition } from '../deviceLocation';
import { groupPortsByMember, type MemberAddress } from '../portLayout';

type Mounting = Pick<Device, 'uPosition' | 'uHeight' | 'memberUPositions'>;

export interface DevicePlan extends PortPlan {
  columns: Omit<Device, 'id' | 'projectId' | 'nameKey' | 'sortKey'>;
}

/** Returns the height that a device has unless the user enters one. */
export function getDefaultUHeight(
  { type, model }: Pick<DeviceFields, 'type' | 'model'>,
  memberCount: number,
): number {
  const memberUHeight = findDeviceModel(type, model)?.uHeight ?? 1;
  return Math.min(memberUHeight * Math.max(memberCount, 1), MAX_U_POSITION);
}

function requireRackFit(fieldName: string, uPosition: number, uHeight: number): void {
  const maxUPosition = MAX_U_POSITION - uHeight + 1;
  if (uPosition <= maxUPosition) return;
  throw new ValidationError(
    fieldName,
    `${uHeight}U from here ends above U${MAX_U_POSITION}. Use 1 to ${maxUPosition}.`,
  );
}

function planSeparateMounting(
  enteredPositions: readonly (number | null)[],
  uHeight: number,
  members: readonly MemberAddress[],
): Mounting {
  const memberUHeight = getMemberUHeight(uHeight, members.length);
  const positions: Record<string, number> = {};
  for (const [index, member] of members.entries()) {
    const fieldName = `memberUPositions.${index}`;
    const uPosition = enteredPositions[index] ?? null;
    if (uPosition === null) {
      throw new ValidationError(fieldName, `Enter the U position of member ${member.number}.`);
    }
    requireRackFit(fieldName, uPosition, memberUHeight);
    const [otherNumber] =
      Object.entries(positions).find(([, other]) => Math.abs(other - uPosition) < memberUHeight) ??
      [];
    if (otherNumber !== undefined) {
      throw new ValidationError(fieldName, `Member ${otherNumber} is already at this position.`);
    }
    positions[member.number] = uPosition;
  }
  return {
    uPosition: Math.min(...Object.values(positions)),
    uHeight,
    memberUPositions: JSON.stringify(positions),
  };
}

/**
 * Mounts the members from the top down. Their positions are stored only when a port's label does
 * not imply them: for members taller than 1U, or member numbers with gaps.
 */
function planConsecutiveMounting(
  uPosition: number,
  uHeight: number,
  members: readonly MemberAddress[],
): Mounting {
  requireRackFit('uPosition', uPosition, uHeight);
  if (uHeight < members.length) {
    throw new ValidationError(
      'uHeight',
      `${members.length} members need at least ${members.length}U.`,
    );
  }
  const mounting = { uPosition, uHeight, memberUPositions: null };
  const memberUHeight = getMemberUHeight(uHeight, members.length);
  const positions = Object.fromEntries(
    members.map(({ number }, index) => [
      number,
      uPosition + (members.length - 1 - index) * memberUHeight,
    ]),
  );
  const isImplied = members.every(
    (member) => getMemberUPosition(mounting, member) === positions[member.number],
  );
  return isImplied ? mounting : { ...mounting, memberUPositions: JSON.stringify(positions) };
}

function planMounting(fields: DeviceFields, members: readonly MemberAddress[]): Mounting {
  const uHeight = fields.uHeight ?? getDefaultUHeight(fields, members.length);
  if (fields.memberUPositions && members.length > 1) {
    return planSeparateMounting(fields.memberUPositions, uHeight, members);
  }
  if (fields.uPosition === null) return { uPosition: null, uHeight, memberUPositions: null };
  return planConsecutiveMounting(fields.uPosition, uHeight, members);
}

/** Throws a `ValidationError` if the fields contradict each other. */
export function planDevice(fields: DeviceFields, existingPorts: readonly Port[]): DevicePlan {
  const { type, name, model, rack, assetTag } = fields;
  const portPlan = planPorts(fields, existingPorts);
  return {
    ...portPlan,
    columns: {
      name,
      type,
      role: type === 'switch' ? fields.role : 'none',
      model,
      rack,
      ...planMounting(fields, groupPortsByMember(portPlan.ports)),
      portCount: portPlan.ports.length,
      assetTag,
    },
  };
}
