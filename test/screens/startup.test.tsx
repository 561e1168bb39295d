import { screen } from '@testing-library/react-native';

import { savePreferences } from '@/lib/commands/preferences';
import { openDatabase } from '@/lib/database/openDatabase';
import { insertDevice, insertPhoto } from '@/test/factories/records';
import { createTestProject, createTestStore } from '@/test/factories/store';
import { FAKE_JPEG_BYTES } from '@/test/fakes/services';
import { pressButton, renderApp } from '@/test/support/renderApp';

async function createStoreThatFailsOnce() {
  const store = await createTestStore();
  const failure = new Error('file is not a database');
  return { ...store, openDatabase: jest.fn(store.openDatabase).mockRejectedValueOnce(failure) };
}

it('explains a database that fails to open without showing the exception', async () => {
  await renderApp(await createStoreThatFailsOnce());

  expect(screen.getByText('Your projects could not be opened')).toBeOnTheScreen();
  expect(screen.queryByText(/not a database/)).toBeNull();
});

it('starts on Retry once the database opens', async () => {
  await renderApp(await createStoreThatFailsOnce());

  await pressButton('Retry');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

it('asks for an update when the database comes from a newer version', async () => {
  const store = await createTestStore();
  await store.sqlDriver.executeScript('PRAGMA user_version = 999');

  await renderApp({ ...store, openDatabase: () => openDatabase(store.sqlDriver) });

  expect(screen.getByText(/saved by a newer version of Patchover/)).toBeOnTheScreen();
});

it('shows the projects list when the last open project is gone', async () => {
  const store = await createTestStore();
  await savePreferences(store.database, {
    lastLocation: { projectId: 'deleted-project-id', section: 'Cutover' },
  });

  await renderApp(store);

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

it('deletes photo files that have no row', async () => {
  const context = await createTestProject();
  const device = await insertDevice(context);
  const photo = await insertPhoto(context, { ownerType: 'device', ownerId: device.id });
  await context.fileStore.writeFile('photos/deleted-project-id/orphan.jpg', FAKE_JPEG_BYTES);

  await renderApp(context);

  expect([...context.fileStore.files.keys()]).toEqual([photo.filePath]);
});
