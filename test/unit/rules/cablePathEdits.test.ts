import { insertHop, moveHop, removeHop, reverseCablePath } from '@/lib/rules/cablePathEdits';
import { addLabel, ENDPOINT, PANEL_A, PANEL_B, SOURCE } from '@/test/factories/hops';

const LABELED_PATH = [addLabel(ENDPOINT, 'H-1'), addLabel(PANEL_A, 'P-1'), SOURCE];

describe('reverseCablePath', () => {
  it('keeps each label between the same two hops', () => {
    expect(reverseCablePath(LABELED_PATH)).toEqual([
      addLabel(SOURCE, 'P-1'),
      addLabel(PANEL_A, 'H-1'),
      ENDPOINT,
    ]);
  });
});

describe('insertHop', () => {
  it.each([
    ['an endpoint to an empty path', [], ENDPOINT, [ENDPOINT, SOURCE]],
    ['a panel to an empty path', [], PANEL_A, [SOURCE, PANEL_A]],
    [
      'a panel between the endpoint and the source',
      [ENDPOINT, SOURCE],
      PANEL_A,
      [ENDPOINT, PANEL_A, SOURCE],
    ],
    ['a second panel beyond the first', [SOURCE, PANEL_A], PANEL_B, [SOURCE, PANEL_A, PANEL_B]],
    ['an endpoint beyond a panel', [SOURCE, PANEL_A], ENDPOINT, [SOURCE, PANEL_A, ENDPOINT]],
  ])('adds %s', (_case, hops, port, expectedHops) => {
    expect(insertHop(hops, port, SOURCE)).toEqual(expectedHops);
  });

  it('keeps the label of the cable in the switch port', () => {
    expect(insertHop([addLabel(ENDPOINT, 'P-1'), SOURCE], PANEL_A, SOURCE)).toEqual([
      ENDPOINT,
      addLabel(PANEL_A, 'P-1'),
      SOURCE,
    ]);
  });
});

describe('moveHop', () => {
  it('moves a hop to another index', () => {
    expect(moveHop([SOURCE, PANEL_A, PANEL_B], 2, 1)).toEqual([SOURCE, PANEL_B, PANEL_A]);
  });
});

describe('removeHop', () => {
  it('keeps the label of the cable in the switch port', () => {
    expect(removeHop(LABELED_PATH, 1, SOURCE.portId)).toEqual([addLabel(ENDPOINT, 'P-1'), SOURCE]);
  });

  it('keeps every label when the source is removed from the end', () => {
    expect(removeHop(LABELED_PATH, 2, SOURCE.portId)).toEqual(LABELED_PATH.slice(0, 2));
  });

  it('starts the path at the source once the endpoint is removed', () => {
    expect(removeHop(LABELED_PATH, 0, SOURCE.portId)).toEqual([
      addLabel(SOURCE, 'P-1'),
      addLabel(PANEL_A, 'H-1'),
    ]);
  });
});
