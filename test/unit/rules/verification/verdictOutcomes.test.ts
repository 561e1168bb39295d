import { getVerdictOutcome, groupResultsByOutcome } from '@/lib/rules/verification/verdictOutcomes';
import { checkMappings } from '@/test/factories/switchOutput';

describe('verdict outcomes', () => {
  it.each([
    ['passed', 'moved', 'passed'],
    ['passed', 'mapped', 'undecided'],
    ['link_down', 'moved', 'fault'],
    ['link_down', 'verified', 'fault'],
    ['link_down', 'mapped', 'not_moved'],
    ['port_mismatch', 'mapped', 'fault'],
    ['baseline_link_down', 'rolled_back', 'not_moved'],
    ['link_only', 'failed', 'undecided'],
    ['link_only', 'verified', 'accepted'],
  ])('treats %s on a %s mapping as %s', (verdict, state, outcome) => {
    expect(getVerdictOutcome({ verdict, mapping: { state } })).toBe(outcome);
  });

  it('lists the worst fault first', () => {
    const results = checkMappings(
      [{}, {}, {}],
      [{ speed: 'a-100' }, { vlan: '1' }, { status: 'notconnect' }],
    );

    expect(groupResultsByOutcome(results).fault.map((result) => result.verdict)).toEqual([
      'link_down',
      'vlan_mismatch',
      'speed_downgrade',
    ]);
  });
});
