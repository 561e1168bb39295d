import { screen } from '@testing-library/react-native';

import { changeDestination } from '@/lib/commands/changeDestination';
import { insertPlan } from '@/test/factories/records';
import { createTestProject, readRows, setProjectStatus } from '@/test/factories/store';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';

async function openBackOutWithReassignedCable() {
  const context = await createTestProject();
  await setProjectStatus(context, 'in_cutover');
  const { mappings, target } = await insertPlan(context, ['failed']);
  await changeDestination(context, {
    mapping: mappings[0],
    destPortId: target.ports[1].id,
    isPreviousPortFaulty: true,
  });
  await renderProject(context, 'Cutover');
  await pressButton('More actions');
  await pressButton('Back out');
  return context;
}

it('lists a cable that is still in its previous destination', async () => {
  await openBackOutWithReassignedCable();

  expect(await screen.findByText('Unplug from new-1 Te1/0/1')).toBeOnTheScreen();
});

it('records a physical rollback once that cable is moved back', async () => {
  const context = await openBackOutWithReassignedCable();

  await pressButton('Moved back to old-1 Gi1/0/1');
  await confirmOperator();

  await screen.findByText('Nothing to move back');
  expect(await readRows(context, 'rollbacks')).toMatchObject([
    { kind: 'correction' },
    { kind: 'physical' },
  ]);
});
