/**
 * The front ports of known models, as port patterns. `#` stands for the stack member's number.
 * Management and stacking ports carry no access cables, and are omitted.
 */

import type { DeviceType } from '@/types/entities';

export interface UplinkModule {
  name: string;
  description: string;
  uplinks: string;
}

interface ModelPorts {
  accessPorts: string;
  /** The built-in uplinks. */
  uplinks?: string;
}

export interface DeviceModel extends ModelPorts {
  /** Stored as `Device.model`. */
  name: string;
  description: string;
  type: DeviceType;
  /** Of one member. */
  uHeight: number;
  /** Defaults to 1. */
  firstMemberNumber?: number;
  /** The labels in a stack, for a model whose standalone labels have no member number. */
  stackPorts?: ModelPorts;
  /** Modules, or optics that decide the names of built-in cages. The first is the default. */
  uplinkModules?: readonly UplinkModule[];
}

const SWITCH = { type: 'switch', uHeight: 1 } as const;
const CATALYST = { ...SWITCH, accessPorts: 'Gi#/0/[1-48]' };
const JUNIPER_EX = { ...SWITCH, accessPorts: 'ge-#/0/[0-47]', firstMemberNumber: 0 };
const NO_MODULE: UplinkModule = { name: 'No module', description: 'The bay is empty', uplinks: '' };

const CATALYST_9300_MODULES: readonly UplinkModule[] = [
  { name: 'C9300-NM-8X', description: '8 × 10G SFP+', uplinks: 'Te#/1/[1-8]' },
  { name: 'C9300-NM-4G', description: '4 × 1G SFP', uplinks: 'Gi#/1/[1-4]' },
  { name: 'C9300-NM-2Y', description: '2 × 25G SFP28', uplinks: 'Twe#/1/[1-2]' },
  { name: 'C9300-NM-2Q', description: '2 × 40G QSFP+', uplinks: 'Fo#/1/[1-2]' },
  NO_MODULE,
];

export const DEVICE_MODELS: readonly DeviceModel[] = [
  {
    ...CATALYST,
    name: 'C9300-48P',
    description: 'Cisco Catalyst 9300',
    uplinkModules: CATALYST_9300_MODULES,
  },
  {
    ...SWITCH,
    name: 'C9300-48UXM',
    description: 'Cisco Catalyst 9300 multigigabit',
    accessPorts: 'Tw#/0/[1-36], Te#/0/[37-48]',
    uplinkModules: CATALYST_9300_MODULES,
  },
  {
    ...CATALYST,
    name: 'C9200L-48P-4X',
    description: 'Cisco Catalyst 9200L',
    uplinks: 'Te#/1/[1-4]',
  },
  {
    ...CATALYST,
    name: 'WS-C2960X-48FPD-L',
    description: 'Cisco Catalyst 2960-X, 10G uplinks',
    uplinkModules: [
      { name: '10G optics', description: '2 × 10G SFP+', uplinks: 'Te#/0/[1-2]' },
      { name: '1G optics', description: '2 × 1G SFP', uplinks: 'Gi#/0/[49-50]' },
    ],
  },
  {
    ...CATALYST,
    name: 'WS-C2960X-48FPS-L',
    description: 'Cisco Catalyst 2960-X, 1G uplinks',
    uplinks: 'Gi#/0/[49-52]',
  },
  {
    ...SWITCH,
    name: 'MS225-48FP',
    description: 'Cisco Meraki MS225',
    accessPorts: 'Port [1-48]',
    uplinks: 'Port [49-52]',
    stackPorts: { accessPorts: 'Port #/[1-48]', uplinks: 'Port #/[49-52]' },
  },
  {
    ...SWITCH,
    name: '2930F-48G-PoE+-4SFP+',
    description: 'HPE Aruba 2930F',
    accessPorts: '[1-48]',
    uplinks: '[49-52]',
    stackPorts: { accessPorts: '#/[1-48]', uplinks: '#/[49-52]' },
  },
  {
    ...SWITCH,
    name: '6300M-48G-PoE4-4SFP56',
    description: 'HPE Aruba CX 6300M',
    accessPorts: '#/1/[1-48]',
    uplinks: '#/1/[49-52]',
  },
  {
    ...JUNIPER_EX,
    name: 'EX3400-48P',
    description: 'Juniper EX3400',
    uplinks: 'et-#/1/[0-1]',
    uplinkModules: [
      { name: '10G optics', description: '4 × 10G SFP+', uplinks: 'xe-#/2/[0-3]' },
      { name: '1G optics', description: '4 × 1G SFP', uplinks: 'ge-#/2/[0-3]' },
    ],
  },
  {
    ...JUNIPER_EX,
    name: 'EX4300-48P',
    description: 'Juniper EX4300',
    uplinks: 'et-#/1/[0-3]',
    uplinkModules: [
      NO_MODULE,
      { name: 'EX-UM-4X4SFP', description: '4 × 10G SFP+', uplinks: 'xe-#/2/[0-3]' },
    ],
  },
  {
    ...SWITCH,
    name: 'CCS-720XP-48Y6-F',
    description: 'Arista 720XP',
    accessPorts: 'Et[1-48]',
    uplinks: 'Et[49-54]',
  },
  {
    ...SWITCH,
    name: 'USW-Pro-48-PoE',
    description: 'Ubiquiti UniFi Pro 48 PoE',
    accessPorts: 'Port [1-48]',
    uplinks: 'SFP+ [49-52]',
  },
  {
    name: '24-port panel',
    description: 'Ports 1 to 24 in 1U',
    type: 'patch_panel',
    uHeight: 1,
    accessPorts: '[1-24]',
  },
  {
    name: '48-port panel',
    description: 'Ports 1 to 48 in 2U',
    type: 'patch_panel',
    uHeight: 2,
    accessPorts: '[1-48]',
  },
];
