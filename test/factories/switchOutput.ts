import { parseSwitchOutput } from '@/lib/import/switchOutput/parseSwitchOutput';
import { normalizePortLabel } from '@/lib/rules/portLabels';
import { calculateVerdicts } from '@/lib/rules/verification/verdicts';

export const CISCO_STATUS_HEADER = 'Port      Name    Status       Vlan       Duplex  Speed Type';
export const CISCO_MAC_HEADER = 'Vlan    Mac Address       Type        Ports';

/** Returns the unicast address `02:00:00:00:xx:xx` for a number below 65,536. */
export function createMacAddress(macNumber) {
  const digits = macNumber.toString(16).padStart(4, '0');
  return `02:00:00:00:${digits.slice(0, 2)}:${digits.slice(2)}`;
}

/**
 * Returns a Cisco terminal log. Port n defaults to Gi1/0/n, connected at 1G in VLAN 110; its `macs`
 * are numbers for `createMacAddress`. A null `hostname` omits the prompts.
 */
export function createCiscoLog(ports, { hostname = 'new-1', hasMacTable = true } = {}) {
  const rows = ports.map((port, index) => ({
    label: `Gi1/0/${index + 1}`,
    status: 'connected',
    vlan: '110',
    speed: 'a-1000',
    type: '10/100/1000BaseTX',
    macs: [],
    ...port,
  }));
  const formatPrompt = (command) => (hostname ? `${hostname}#${command}` : '');
  const statusLines = [
    formatPrompt('show interfaces status'),
    CISCO_STATUS_HEADER,
    ...rows.map(
      (row) => `${row.label}  ${row.status}  ${row.vlan}  a-full ${row.speed} ${row.type}`,
    ),
  ];
  const macLines = [
    formatPrompt('show mac address-table'),
    CISCO_MAC_HEADER,
    ...rows.flatMap(({ label, macs }) =>
      macs.map((macNumber) => ` 110  ${createMacAddress(macNumber)}  DYNAMIC  ${label}`),
    ),
  ];
  return `${statusLines.concat(hasMacTable ? macLines : []).join('\n')}\n`;
}

/**
 * Returns a plan from `old-1` to `new-1`, with a second target `new-2`. Mapping n defaults to the
 * moved cable of "Desk n" from Fa0/n to Gi1/0/n, which was up at 1G in VLAN 110.
 */
export function createVerificationPlan(mappings, { targetUplinks = [] } = {}) {
  return {
    switches: [
      { id: 'old-1', name: 'old-1', role: 'current' },
      { id: 'new-1', name: 'new-1', role: 'target' },
      { id: 'new-2', name: 'new-2', role: 'target' },
    ],
    targetUplinks,
    mappings: mappings.map(({ macs = [], ...fields }, index) => {
      const { destDeviceName = 'new-1', destPortLabel = `Gi1/0/${index + 1}` } = fields;
      return {
        id: `mapping-${index + 1}`,
        state: 'moved',
        verdict: null,
        verdictEvidence: null,
        sourceDeviceName: 'old-1',
        sourcePortLabel: `Fa0/${index + 1}`,
        sourcePortKey: `fa0/${index + 1}`,
        destDeviceId: destDeviceName,
        destDeviceName,
        destPortLabel,
        destPortKey: destPortLabel && normalizePortLabel(destPortLabel),
        endpointName: `Desk ${index + 1}`,
        expectedVlan: '110',
        baselineLinkState: 'up',
        baselineSpeed: '1000',
        baselineMacAddresses: macs.map(createMacAddress),
        ...fields,
      };
    }),
  };
}

export function createTargetOutput(log, deviceName = 'new-1') {
  return { deviceId: deviceName, deviceName, output: parseSwitchOutput(log) };
}

/** Checks `createVerificationPlan(mappings)` against `createCiscoLog(ports)`. */
export function checkMappings(mappings, ports, options = {}) {
  return calculateVerdicts(createVerificationPlan(mappings, options), [
    createTargetOutput(createCiscoLog(ports, options)),
  ]);
}
