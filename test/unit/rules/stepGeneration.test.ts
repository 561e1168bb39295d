import { createStepDrafts } from '@/lib/rules/stepGeneration';

function buildCable(label, fields = {}) {
  return {
    id: label,
    sourceDeviceName: 'old',
    sourcePortLabel: label,
    destDeviceName: 'new',
    destPortLabel: label,
    isUplink: false,
    panelName: null,
    ...fields,
  };
}

function listTitles(cables, grouping) {
  return createStepDrafts(cables, grouping).map((draft) => draft.title);
}

it.each([
  [['Gi1/0/2', 'Gi1/0/12'], ['Gi1/0/13']],
  [['Gi1/0/1'], ['Gi2/0/1']],
  [['ge-0/0/0', 'ge-0/0/11'], ['ge-0/0/12']],
  [['Fa0/5'], ['Gi0/1']],
])('puts %j and %j in separate blocks', (firstBlock, secondBlock) => {
  const cables = [...firstBlock, ...secondBlock].map((label) => buildCable(label));

  const drafts = createStepDrafts(cables, 'block');

  expect(drafts.map((draft) => draft.mappingIds)).toEqual([firstBlock, secondBlock]);
});

it.each(['block', 'panel', 'mapping'])('puts uplinks first when grouping by %s', (grouping) => {
  const cables = [buildCable('1'), buildCable('49', { isUplink: true })];

  expect(createStepDrafts(cables, grouping)[0].mappingIds).toEqual(['49']);
});

it.each([
  [['Gi1/0/1', 'Gi1/0/6'], 'Move old Gi1/0/1 to 6'],
  [['1', '6'], 'Move old ports 1 to 6'],
])('titles the block %j as a range of ports', (labels, expectedTitle) => {
  const cables = labels.map((label) => buildCable(label));

  expect(listTitles(cables, 'block')).toEqual([expectedTitle]);
});

it('orders panels naturally, before the cables without a panel', () => {
  const cables = [
    buildCable('1'),
    buildCable('2', { panelName: 'PP-10' }),
    buildCable('3', { panelName: 'PP-2' }),
  ];

  expect(listTitles(cables, 'panel')).toEqual([
    'Move panel PP-2',
    'Move panel PP-10',
    'Move old cables without a panel',
  ]);
});

it('creates one step per switch', () => {
  const cables = [
    buildCable('1'),
    buildCable('49', { isUplink: true }),
    buildCable('2', { sourceDeviceName: 'edge' }),
  ];

  expect(listTitles(cables, 'switch')).toEqual(['Move old cables', 'Move edge cables']);
});

it('keeps a title within the limit for names', () => {
  const [title] = listTitles([buildCable('1', { sourceDeviceName: 'x'.repeat(200) })], 'switch');

  expect(title).toHaveLength(200);
});
