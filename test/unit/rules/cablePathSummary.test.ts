import { summarizeCablePath } from '@/lib/rules/cablePathSummary';
import { addLabel, ENDPOINT, PANEL_A, PANEL_B, SOURCE } from '@/test/factories/hops';

it.each([
  ['endpoint', [addLabel(ENDPOINT, 'H-1'), PANEL_B, addLabel(PANEL_A, 'P-1'), SOURCE]],
  ['source', [addLabel(SOURCE, 'P-1'), PANEL_A, addLabel(PANEL_B, 'H-1'), ENDPOINT]],
])('names the panel and cable nearest the switch in a path from the %s', (_start, hops) => {
  expect(summarizeCablePath(hops, SOURCE.portId)).toEqual({
    endpointName: 'Desk 1',
    panelName: 'PP-A',
    panelPortLabel: '05',
    cableLabel: 'P-1',
  });
});

it('reads the cable label of a lone source hop', () => {
  expect(summarizeCablePath([addLabel(SOURCE, 'P-1')], SOURCE.portId).cableLabel).toBe('P-1');
});
