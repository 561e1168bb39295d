import fc from 'fast-check';

import { parseTerminalLog } from '@/lib/import/switchOutput/parseSwitchOutput';
import { normalizePortLabel } from '@/lib/rules/portLabels';
import {
  CISCO_MAC_HEADER,
  CISCO_STATUS_HEADER,
  createCiscoLog,
} from '@/test/factories/switchOutput';
import { createMutatedText } from '@/test/support/mutatedText';

const RUN_OPTIONS = { seed: 20270116, numRuns: 1_000 };
const LOGS = [
  createCiscoLog([{ macs: [1, 2] }, { status: 'notconnect' }, { vlan: 'trunk', type: 'SFP' }]),
  `cx# show interface brief
   Port Native Mode Type Enabled Status Reason Speed Description
   1/1/1 110 access 1GbT yes up 1000 Desk 1
   1/1/2 30 trunk 1GbT yes down Waiting for link -- --
   MAC Address VLAN Type Port
   02:00:00:00:00:01 110 dynamic 1/1/1`,
  `Port Name Status Config-mode Speed Type Tagged Untagged
   A1-Trk1 Desk 1 Up Auto 1000FDx 100/1000T multi 110
   Port Type | Alert Enabled Status Mode Mode Ctrl
   A2* 100/1000T | No Yes Up 1000FDx MDI off
   MAC Address Port VLAN
   020000-000001 A2 110`,
  `admin@ex> show interfaces terse
   Interface Admin Link Proto Local Remote
   ge-0/0/1 up up
   ge-0/0/1.0 up up eth-switch
   Vlan MAC MAC Age Logical
   data 02:00:00:00:00:01 D - ge-0/0/1.0`,
];

const insertedText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.constantFrom(
    '',
    ' ',
    '\n',
    '\r',
    '\b',
    '\0',
    '\uD800',
    '\x1B[',
    '#',
    '-',
    '--More--',
    '99999',
  ),
);
const mutatedLog = createMutatedText(LOGS, { insertedText, maxDeleteCount: 12, maxEditCount: 8 });

function assertForEveryOutput(assertOutput) {
  fc.assert(
    fc.property(mutatedLog, (log) => parseTerminalLog(log).forEach(assertOutput)),
    RUN_OPTIONS,
  );
}

describe('a mutated terminal log', () => {
  it('yields only ports with normalized values', () => {
    assertForEveryOutput(({ ports }) => {
      for (const { label, vlan, speed } of ports) {
        expect(label).toMatch(/^[\w/:.-]+$/);
        expect(vlan ?? 'trunk').toMatch(/^(?:trunk|routed|\d{1,4}(?:[,-]\d{1,4})*)$/);
        expect(speed ?? 'auto').toMatch(/^(?:auto|[\d.]+)$/);
      }
    });
  });

  it('yields each port once', () => {
    assertForEveryOutput(({ ports }) => {
      expect(new Set(ports.map((port) => normalizePortLabel(port.label))).size).toBe(ports.length);
    });
  });

  it('yields only well-formed unicast addresses', () => {
    assertForEveryOutput(({ macEntries }) => {
      for (const { macAddress } of macEntries) {
        expect(macAddress).toMatch(/^[\da-f][02468ace](?::[\da-f]{2}){5}$/);
      }
    });
  });

  // A pattern that backtracked over the whole line would not finish within the test's timeout.
  it.each([' ', 'a', '1 ', '-', '\r', '\b', '\x1B[', 'auto '])(
    'finds no row in a line that repeats %j 200,000 times',
    (text) => {
      const line = text.repeat(200_000);
      const log = [CISCO_STATUS_HEADER, line, CISCO_MAC_HEADER, line].join('\n');

      expect(parseTerminalLog(log)).toMatchObject([{ ports: [], macEntries: [] }]);
    },
  );
});
