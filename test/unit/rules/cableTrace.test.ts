import { traceCablePath } from '@/lib/rules/cableTrace';
import {
  CORE_SWITCH,
  DELETED_PORT,
  ENDPOINT,
  PANEL_A,
  PANEL_B,
  SOURCE,
} from '@/test/factories/hops';

it('reports a mapping without hops as not recorded', () => {
  expect(traceCablePath([], SOURCE.portId)).toEqual({ status: 'not_recorded' });
});

it.each([
  ['an endpoint patched directly', [ENDPOINT, SOURCE]],
  ['an endpoint through one panel', [ENDPOINT, PANEL_A, SOURCE]],
  ['an endpoint through two panels', [ENDPOINT, PANEL_B, PANEL_A, SOURCE]],
  ['a path recorded from the source', [SOURCE, PANEL_A, ENDPOINT]],
  ['an uplink from the source to another switch', [SOURCE, PANEL_A, CORE_SWITCH]],
])('reports %s as complete', (_topology, hops) => {
  expect(traceCablePath(hops, SOURCE.portId)).toEqual({ status: 'complete' });
});

it.each([
  ['the source alone', [SOURCE]],
  ['a path from the source to a panel', [SOURCE, PANEL_A]],
  ['a path from the source through two panels', [SOURCE, PANEL_A, PANEL_B]],
])('reports an unknown far end for %s', (_topology, hops) => {
  expect(traceCablePath(hops, SOURCE.portId)).toEqual({ status: 'far_end_unknown' });
});

it.each([
  {
    topology: 'a deleted panel port',
    hops: [ENDPOINT, DELETED_PORT, SOURCE],
    hopIndex: 1,
    message: 'The port at hop 2 was deleted.',
  },
  {
    topology: 'a repeated port',
    hops: [ENDPOINT, PANEL_A, PANEL_A, SOURCE],
    hopIndex: 2,
    message: 'PP-A port 05 is in the path twice.',
  },
  {
    topology: 'the source in the middle',
    hops: [ENDPOINT, SOURCE, PANEL_A],
    hopIndex: 1,
    message: 'The source port old-1 Gi1/0/1 is in the middle of the path, not at one end.',
  },
  {
    topology: 'no source hop',
    hops: [ENDPOINT, PANEL_A],
    hopIndex: 1,
    message: 'The path stops at PP-A port 05 and never reaches the source port.',
  },
  {
    topology: 'a panel as the first hop',
    hops: [PANEL_A, SOURCE],
    hopIndex: 0,
    message: 'The path starts at PP-A port 05, not at an endpoint or the source port.',
  },
  {
    topology: 'a switch as an inner hop',
    hops: [ENDPOINT, CORE_SWITCH, SOURCE],
    hopIndex: 1,
    message: 'core Te1/1 is in the middle of the path but is not a patch panel.',
  },
])('locates and explains the break in a path with $topology', ({ hops, hopIndex, message }) => {
  expect(traceCablePath(hops, SOURCE.portId)).toMatchObject({
    status: 'broken',
    hopIndex,
    message,
  });
});
