import { calculateVerdicts } from '@/lib/rules/verification/verdicts';
import {
  checkMappings,
  createCiscoLog,
  createTargetOutput,
  createVerificationPlan,
} from '@/test/factories/switchOutput';

const DOWN = { status: 'notconnect' };

function listVerdicts(mappings, ports, options?) {
  return checkMappings(mappings, ports, options).map((result) => result.verdict);
}

describe('the verdict of one cable', () => {
  it.each([
    ['passed', 'one of its addresses is on the destination', { macs: [1, 2] }, { macs: [2] }],
    [
      'not_in_output',
      'the destination has no status line',
      { macs: [1] },
      { label: 'Gi1/0/9', macs: [1] },
    ],
    ['baseline_link_down', 'both ports are down', { baselineLinkState: 'down' }, DOWN],
    ['baseline_link_down', 'the source was disabled', { baselineLinkState: 'disabled' }, DOWN],
    ['link_down', 'only the destination is down', {}, { ...DOWN, vlan: '1' }],
    ['link_down', 'there is no baseline and no link', { baselineLinkState: null }, DOWN],
    ['vlan_mismatch', 'VLAN and speed both differ', {}, { vlan: '1', speed: 'a-100' }],
    ['speed_downgrade', 'the speed is lower', { macs: [1] }, { speed: 'a-100', macs: [1] }],
    ['passed', 'the speed is higher', { macs: [1] }, { speed: 'a-2500', macs: [1] }],
    [
      'link_only',
      'a source that was down had a higher speed',
      { baselineLinkState: 'down' },
      { speed: 'a-100' },
    ],
    [
      'passed',
      'the baseline speed is auto',
      { macs: [1], baselineSpeed: 'auto' },
      { speed: 'a-10', macs: [1] },
    ],
    [
      'passed',
      'a trunk replaces a VLAN list',
      { macs: [1], expectedVlan: '10,20' },
      { vlan: 'trunk', macs: [1] },
    ],
    [
      'mac_not_learned',
      'only an unknown address is on the destination',
      { macs: [1] },
      { macs: [9] },
    ],
    ['link_only', 'the baseline has no address', {}, { macs: [9] }],
  ])('is %s when %s', (verdict, _condition, mapping, port) => {
    expect(listVerdicts([mapping], [port])).toEqual([verdict]);
  });

  it.each([
    ['110', 'link_only'],
    ['trunk', 'link_only'],
    ['120', 'vlan_mismatch'],
  ])('expecting VLAN %s on a trunk with native VLAN 110 gives %s', (expectedVlan, verdict) => {
    const plan = createVerificationPlan([{ destPortLabel: '1/1/1', expectedVlan }]);
    const log =
      'Port Native Mode Type Enabled Status Reason Speed\n1/1/1 110 trunk 1GbT yes up 1000';

    expect(calculateVerdicts(plan, [createTargetOutput(log)])).toMatchObject([{ verdict }]);
  });
});

describe('miswired cables', () => {
  it('finds a cable in a spare port', () => {
    const [result] = checkMappings([{ macs: [1] }], [DOWN, { macs: [1] }]);

    expect(result.evidence.miswiring).toEqual({ kind: 'on_other_port', otherPort: 'Gi1/0/2' });
  });

  it('names a swapped pair as such', () => {
    const results = checkMappings([{ macs: [1] }, { macs: [2] }], [{ macs: [2] }, { macs: [1] }]);

    expect(results.map((result) => result.evidence.miswiring)).toEqual([
      { kind: 'swapped', otherPort: 'Gi1/0/2', otherEndpoint: 'Desk 2' },
      { kind: 'swapped', otherPort: 'Gi1/0/1', otherEndpoint: 'Desk 1' },
    ]);
  });

  it('does not pass a same-VLAN swap when the output has no MAC table', () => {
    const verdicts = listVerdicts([{ macs: [1] }, { macs: [2] }], [{ macs: [2] }, { macs: [1] }], {
      hasMacTable: false,
    });

    expect(verdicts).toEqual(['link_only', 'link_only']);
  });

  it.each([
    ['with a baseline address', [2]],
    ['without a baseline address', []],
  ])(
    'fails both a live desk and the idle printer %s swapped with it',
    (_condition, printerMacs) => {
      const verdicts = listVerdicts([{ macs: [1] }, { macs: printerMacs }], [{}, { macs: [1] }]);

      expect(verdicts).toEqual(['port_mismatch', 'port_mismatch']);
    },
  );

  it('does not pass two swapped access points whose clients roamed', () => {
    const verdicts = listVerdicts(
      [{ macs: [10, 11, 12] }, { macs: [20, 21, 22] }],
      [{ macs: [20, 21, 12] }, { macs: [10, 11, 22] }],
    );

    expect(verdicts).toEqual(['link_only', 'link_only']);
  });

  it('finds a cable in a trunk that is another cable’s destination', () => {
    const [verdict] = listVerdicts(
      [{ macs: [1] }, { expectedVlan: 'trunk' }],
      [DOWN, { vlan: 'trunk', macs: [1] }],
    );

    expect(verdict).toBe('port_mismatch');
  });

  it('finds the endpoint of an unmapped port on a destination', () => {
    const unmapped = { macs: [2], state: 'unmapped', destDeviceName: null, destPortLabel: null };

    expect(listVerdicts([{ macs: [1] }, unmapped], [{ macs: [2] }])).toEqual(['port_mismatch']);
  });
});

describe('addresses that prove no miswiring', () => {
  it.each([
    ['a transceiver port', { type: '1000BaseSX SFP' }, {}],
    ['a trunk that is no destination', { vlan: 'trunk' }, {}],
    [
      'a port recorded as an uplink',
      {},
      { targetUplinks: [{ deviceId: 'new-1', labelKey: 'gi1/0/3' }] },
    ],
  ])('ignores an unmoved endpoint learned over %s', (_portKind, uplink, options) => {
    const ports = [DOWN, DOWN, { ...uplink, macs: [1] }];

    expect(listVerdicts([{ macs: [1] }], ports, options)).toEqual(['link_down']);
  });

  it('does not fail a moved uplink that shows an unmoved endpoint', () => {
    const ports = [{ type: '1000BaseSX SFP', macs: [2] }, DOWN, DOWN];

    expect(listVerdicts([{}, { macs: [2] }], ports)).toEqual(['link_only', 'link_down']);
  });

  it('ignores a laptop that moved behind a correctly wired phone', () => {
    const verdicts = listVerdicts([{ macs: [1] }, { macs: [2] }], [{}, { macs: [1, 2] }]);

    expect(verdicts).toEqual(['mac_not_learned', 'passed']);
  });
});

describe('several target switches', () => {
  const plan = createVerificationPlan([
    { macs: [1] },
    { macs: [2], destDeviceName: 'new-2', destPortLabel: 'Gi1/0/1' },
  ]);

  it('gives no verdict to a mapping whose switch is not in the log', () => {
    const results = calculateVerdicts(plan, [createTargetOutput(createCiscoLog([{ macs: [1] }]))]);

    expect(results).toMatchObject([{ mapping: { destDeviceName: 'new-1' }, verdict: 'passed' }]);
  });

  it('names the other switch of a swap between two', () => {
    const [result] = calculateVerdicts(plan, [
      createTargetOutput(createCiscoLog([{ macs: [2] }]), 'new-1'),
      createTargetOutput(createCiscoLog([{ macs: [1] }]), 'new-2'),
    ]);

    expect(result.evidence.miswiring).toMatchObject({
      kind: 'swapped',
      otherPort: 'new-2 Gi1/0/1',
    });
  });
});
