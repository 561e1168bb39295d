import { describeLocation, describeMove, describeMoveBack } from '@/lib/format/cableText';

const CABLE = {
  state: 'moved',
  sourceDeviceName: 'old-1',
  sourcePortLabel: 'Gi1/0/5',
  destDeviceName: 'new-1',
  destPortLabel: 'Te1/0/7',
};

it.each([
  [{}, { title: 'Te1/0/7', detail: 'new-1 · was Gi1/0/5' }],
  [{ sourcePortLabel: '5' }, { title: 'Te1/0/7', detail: 'new-1 · was port 5' }],
  [{ destPortLabel: 'Gi1/0/5' }, { title: 'Gi1/0/5', detail: 'new-1' }],
  [{ state: 'rolled_back' }, { title: 'Gi1/0/5', detail: 'old-1' }],
])('names the port that holds a cable with %j', (fields, expectedText) => {
  expect(describeLocation({ ...CABLE, ...fields })).toEqual(expectedText);
});

it('starts a move back at the target switch', () => {
  expect(describeMoveBack(CABLE)).toEqual({ title: 'Te1/0/7 → Gi1/0/5', detail: 'new-1' });
});

it.each([
  ['Port 5 → 7', describeMove],
  ['Port 7 → 5', describeMoveBack],
])('names ports that are bare numbers as "%s"', (expectedTitle, describeCable) => {
  const cable = { ...CABLE, sourcePortLabel: '5', destPortLabel: '7' };

  expect(describeCable(cable).title).toBe(expectedTitle);
});
