import { screen } from '@testing-library/react-native';

import { createTestCutover } from '@/test/factories/cutover';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';

const PORT_MAP_ROWS_SQL = /join "mappings".*\boffset\b/s;

async function openMappingOverPortMap() {
  const { context } = await createTestCutover(['mapped']);
  const executeStatement = jest.spyOn(context.sqlDriver, 'executeStatement');
  await renderProject(context, 'PortMap');
  await pressButton(/^old-1 Gi1\/0\/1 to /);
  return () => executeStatement.mock.calls.filter(([sql]) => PORT_MAP_ROWS_SQL.test(sql)).length;
}

async function markMoved() {
  await pressButton('Mark moved');
  await confirmOperator();
  await screen.findByRole('button', { name: 'Pass', disabled: false });
}

it('does not read a covered list again after a write', async () => {
  const countListReads = await openMappingOverPortMap();

  await markMoved();

  expect(countListReads()).toBe(1);
});

it('shows a write in a list once the list is uncovered', async () => {
  await openMappingOverPortMap();
  await markMoved();

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^old-1 Gi1\/0\/1 to .*Moved/ }),
  ).toBeOnTheScreen();
});
