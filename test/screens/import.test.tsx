import { screen } from '@testing-library/react-native';

import { createTestProject } from '@/test/factories/store';
import { createPickedFile } from '@/test/fakes/pickedFile';
import { pressButton, renderProject } from '@/test/support/renderApp';

async function previewLines(lines) {
  const context = await createTestProject();
  context.filePicker.pickFile.mockResolvedValue(createPickedFile('ports.csv', lines.join('\n')));
  await renderProject(context, 'Comparison');
  await pressButton('Import');
  await pressButton('Choose file');
  await pressButton('Check rows');
}

it('names the devices that an import will add on a phone', async () => {
  await previewLines(['Switch,Port', 'old-1,1', 'old-2,1']);

  await pressButton(/^What will change, 2 new current switches/);

  expect(await screen.findByText('old-1, old-2')).toBeOnTheScreen();
});
