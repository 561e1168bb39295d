/** Invented access ports, and the files that an engineer would have about them. */

import { formatRowNumber } from '@/lib/format/numbers';
import { unparse } from 'papaparse';

const PORTS_PER_PANEL = 24;
const ENDPOINT_KINDS = {
  D: { name: 'Desk', vlan: '110', speed: 'a-1000' },
  A: { name: 'AP', vlan: 'trunk', speed: 'a-1000' },
  C: { name: 'Camera', vlan: '300', speed: 'a-100' },
  P: { name: 'Printer', vlan: '140', speed: 'a-100' },
  R: { name: 'Door reader', vlan: '220', speed: 'a-100' },
};

type EndpointCode = keyof typeof ENDPOINT_KINDS;

export interface SamplePort {
  label: string;
  mediaType: string;
  /** Null for a spare port. */
  endpoint: { name: string; vlan: string; speed: string; macAddress: string } | null;
}

function isEndpointCode(code: string): code is EndpointCode {
  return code in ENDPOINT_KINDS;
}

/** Each of `memberLayouts` has one character per port: a key of `ENDPOINT_KINDS`, or `.` if spare. */
export function listAccessPorts(
  floorNumber: number,
  memberLayouts: readonly string[],
): SamplePort[] {
  const countByCode = { D: 0, A: 0, C: 0, P: 0, R: 0 };
  return memberLayouts.flatMap((layout, memberIndex) =>
    Array.from(layout, (code, portIndex) => {
      const port = {
        label: `Gi${memberIndex + 1}/0/${portIndex + 1}`,
        mediaType: '10/100/1000BaseTX',
      };
      if (!isEndpointCode(code)) return { ...port, endpoint: null };
      countByCode[code] += 1;
      const name = `${ENDPOINT_KINDS[code].name} ${floorNumber}-${formatRowNumber(countByCode[code])}`;
      const macAddress = `02a4.7c1${floorNumber}.${formatRowNumber(memberIndex + 1)}${formatRowNumber(portIndex + 1)}`;
      return { ...port, endpoint: { ...ENDPOINT_KINDS[code], name, macAddress } };
    }),
  );
}

export function listUplinkPorts(memberNumber: number): SamplePort[] {
  const core = {
    name: `Core ${memberNumber}`,
    vlan: 'trunk',
    speed: 'a-1000',
    macAddress: `02c0.0000.000${memberNumber}`,
  };
  return [49, 50, 51, 52].map((portNumber) => ({
    label: `Gi${memberNumber}/0/${portNumber}`,
    ...(portNumber === 49
      ? { mediaType: '1000BaseSX SFP', endpoint: core }
      : { mediaType: 'Not Present', endpoint: null }),
  }));
}

function formatStatusLine({ label, mediaType, endpoint }: SamplePort): string {
  const columns = endpoint
    ? `${endpoint.name.padEnd(19)}connected    ${endpoint.vlan.padEnd(11)}a-full ${endpoint.speed.padStart(6)}`
    : `${''.padEnd(19)}notconnect   1            auto   auto`;
  return `${label.padEnd(10)}${columns} ${mediaType}`;
}

export function formatTerminalLog(hostname: string, ports: readonly SamplePort[]): string {
  const macLines = ports.flatMap(({ label, endpoint }) =>
    endpoint
      ? `${endpoint.vlan.replace('trunk', '99').padStart(4)}    ${endpoint.macAddress}    DYNAMIC     ${label}`
      : [],
  );
  return [
    `${hostname}#show interfaces status`,
    'Port      Name               Status       Vlan       Duplex  Speed Type',
    ...ports.map(formatStatusLine),
    `${hostname}#show mac address-table`,
    'Vlan    Mac Address       Type        Ports',
    ...macLines,
  ].join('\n');
}

export function formatPatchSchedule(switchName: string, ports: readonly SamplePort[]): string {
  const rows = ports.flatMap(({ label, endpoint }, index) => {
    if (!endpoint) return [];
    return {
      Endpoint: endpoint.name,
      'Patch panel': `PP-${'ABCD'.charAt(Math.floor(index / PORTS_PER_PANEL))}`,
      'Panel port': (index % PORTS_PER_PANEL) + 1,
      'Cable label': `P-0${101 + index}`,
      Switch: switchName,
      'Switch port': label,
    };
  });
  return unparse(rows);
}
