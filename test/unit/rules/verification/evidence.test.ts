import { describeEvidence, describeVerdict } from '@/lib/rules/verdictEvidence';
import { listEvidenceRows } from '@/lib/rules/verification/evidenceRows';
import { checkMappings } from '@/test/factories/switchOutput';

function describeFirstResult(mappings, ports) {
  const [{ verdict, evidence }] = checkMappings(mappings, ports);
  return describeEvidence(verdict, JSON.stringify(evidence));
}

describe('describeEvidence', () => {
  it.each([
    ['Desk 1 is on Gi1/0/3. Move it to Gi1/0/1.', [{}, {}, { macs: [1] }]],
    [
      'Desk 1 and Desk 2 are swapped. Exchange the cables in Gi1/0/1 and Gi1/0/2.',
      [{ macs: [2] }, { macs: [1] }],
    ],
    ['Desk 2 is on Gi1/0/1. Move it to Gi1/0/2, then plug in Desk 1.', [{ macs: [2] }]],
    ['Gi1/0/1 is disabled. Enable it on the switch.', [{ status: 'disabled' }]],
    ['Gi1/0/1 is in trunk mode. Set it to VLAN 110.', [{ vlan: 'trunk' }]],
    ['Desk 1 is on Gi1/0/1: link up, 1 of 1 MAC address, VLAN 110, 1G.', [{ macs: [1] }]],
  ])('says "%s"', (description, ports) => {
    expect(describeFirstResult([{ macs: [1] }, { macs: [2] }], ports)).toBe(description);
  });

  it('omits from a pass the values that were not compared', () => {
    const mapping = { macs: [1], expectedVlan: null, baselineSpeed: 'auto' };

    expect(describeFirstResult([mapping], [{ macs: [1] }])).toBe(
      'Desk 1 is on Gi1/0/1: link up, 1 of 1 MAC address.',
    );
  });

  it.each([null, '{', '{"endpoint":1}'])(
    'names only the verdict for the evidence %s',
    (evidence) => {
      expect(describeEvidence('link_down', evidence)).toBe('No link.');
    },
  );
});

describe('describeVerdict for numbered ports', () => {
  it.each([
    ['not_in_output', 'The output has no status line for port 5.'],
    ['port_mismatch', 'Desk 1 is on port 7. Move it to port 5.'],
    ['mac_not_learned', 'Port 5 is up, but the switch has not seen Desk 1 on it.'],
    ['passed', 'Desk 1 is on port 5: link up, 1 of 1 MAC address, VLAN 110, 1G.'],
  ])('describes %s as "%s"', (verdict, description) => {
    const [{ evidence }] = checkMappings([{ macs: [1] }], [{ macs: [1] }]);
    const miswiring = { kind: 'on_other_port', otherPort: '7' };

    expect(describeVerdict(verdict, { ...evidence, portLabel: '5', miswiring })).toBe(description);
  });
});

describe('listEvidenceRows', () => {
  it('marks each value as matching, differing or not compared', () => {
    const [{ evidence }] = checkMappings([{}], [{ speed: 'a-100' }]);

    expect(listEvidenceRows(evidence).map(({ label, comparison }) => [label, comparison])).toEqual([
      ['Link', 'match'],
      ['VLAN', 'match'],
      ['Speed', 'mismatch'],
      ['MACs', 'not_recorded'],
    ]);
  });
});
