import { DEVICE_MODELS, type DeviceModel, type UplinkModule } from '@/constants/deviceModels';
import type { DeviceType } from '@/types/entities';

import { expandPortPattern } from './portPatterns';
import { normalizePortLabel } from '../portLabels';
import type { LayoutPort } from '../portLayout';
import { foldCase } from '../text';

export function listDeviceModels(type: DeviceType): DeviceModel[] {
  return DEVICE_MODELS.filter((model) => model.type === type);
}

export function findDeviceModel(type: DeviceType, name?: string | null): DeviceModel | undefined {
  return listDeviceModels(type).find((model) => foldCase(model.name) === foldCase(name ?? ''));
}

export function isStackableModel(model: DeviceModel): boolean {
  return (model.stackPorts ?? model).accessPorts.includes('#');
}

/** Returns the module named `name`, or else the model's default one, if it takes any. */
export function findUplinkModule(
  model: DeviceModel,
  name?: string | null,
): UplinkModule | undefined {
  return model.uplinkModules?.find((module) => module.name === name) ?? model.uplinkModules?.[0];
}

/** Lists the ports of a stack, member by member. A model that cannot stack has one member. */
export function listModelPorts(
  model: DeviceModel,
  memberCount: number,
  uplinkModuleName: string | null,
): LayoutPort[] {
  const length = isStackableModel(model) ? memberCount : 1;
  const { accessPorts, uplinks } = (length > 1 && model.stackPorts) || model;
  const groups = [
    { pattern: accessPorts, isUplink: false },
    { pattern: uplinks, isUplink: true },
    { pattern: findUplinkModule(model, uplinkModuleName)?.uplinks, isUplink: true },
  ];
  const memberNumbers = Array.from(
    { length },
    (_, index) => (model.firstMemberNumber ?? 1) + index,
  );
  return memberNumbers.flatMap((memberNumber) =>
    groups.flatMap(({ pattern = '', isUplink }) => {
      const labels = expandPortPattern(pattern.replace(/#/g, String(memberNumber)));
      return labels.map((label) => ({ label, isUplink }));
    }),
  );
}

/** Returns the module whose uplinks are all among `ports`, preferring one to an empty bay. */
export function detectUplinkModule(
  model: DeviceModel,
  ports: readonly LayoutPort[],
): UplinkModule | undefined {
  const portKeys = new Set(ports.map(({ label }) => normalizePortLabel(label)));
  const candidates = (model.uplinkModules ?? []).filter((module) =>
    listModelPorts(model, 1, module.name).every(
      ({ label, isUplink }) => !isUplink || portKeys.has(normalizePortLabel(label)),
    ),
  );
  return candidates.find((module) => module.uplinks !== '') ?? candidates[0];
}
