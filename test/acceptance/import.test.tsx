import { screen } from '@testing-library/react-native';

import { createTestProject, readRows } from '@/test/factories/store';
import { createPickedFile } from '@/test/fakes/pickedFile';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';

it('imports 9 of 10 rows and lists the row with VLAN 5000 as an error', async () => {
  const context = await createTestProject();
  const rows = Array.from(
    { length: 10 },
    (_, index) => `old-1,Gi1/0/${index + 1},${index === 5 ? 5000 : 110}`,
  );
  context.filePicker.pickFile.mockResolvedValue(
    createPickedFile('ports.csv', ['Switch,Port,Segment', ...rows].join('\n')),
  );
  await renderProject(context, 'Comparison');

  await pressButton('Import');
  await pressButton('Choose file');
  await pressButton('Segment: Not imported');
  await pressButton('VLAN');
  await pressButton('Check rows');
  await pressButton('Import 9 rows');
  await confirmOperator();

  expect(await screen.findByText('Imported 9 rows')).toBeOnTheScreen();
  expect(await screen.findByText('VLAN 5000 is out of range. Use 1 to 4094.')).toBeOnTheScreen();
  expect(await readRows(context, 'mappings')).toHaveLength(9);
});
