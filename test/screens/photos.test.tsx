import { screen, waitFor } from '@testing-library/react-native';

import { getPreferences } from '@/lib/queries/preferences';
import { insertIssue, insertPhoto } from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';
import {
  confirmOperator,
  fillField,
  pressButton,
  renderApp,
  renderProject,
} from '@/test/support/renderApp';

let context;

async function openStoredIssue() {
  await renderProject(context, 'Issues');
  await pressButton(/No link on door controller/);
}

async function startNewIssue(title) {
  await renderProject(context, 'Issues');
  await pressButton('Add issue');
  await fillField('Title', title);
}

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
}

beforeEach(async () => {
  context = await createTestProject();
});

it.each([
  ['Take photo', 'Camera access is off', 'Choose from library'],
  ['Choose from library', 'Photo library access is off', 'Take photo'],
])('offers the other source when "%s" is denied', async (sourceLabel, title, otherSourceLabel) => {
  context.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  await startNewIssue('Bent latch');

  await pressButton('Add photo');
  await pressButton(sourceLabel);

  await screen.findByText(title);
  expect(screen.getByRole('button', { name: otherSourceLabel })).toBeEnabled();
});

it('keeps the issue form when its photo cannot be written', async () => {
  context.fileStore.areWritesFailing = true;
  await startNewIssue('Bent latch');
  await takePhoto();
  await screen.findByRole('button', { name: 'Photo 1 of 1' });

  await pressButton('Save');
  await confirmOperator();

  await screen.findByText('Not enough space; photo not saved');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bent latch');
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

it('keeps a photo whose pick finishes after a later one', async () => {
  let finishFirstPick;
  context.photoPicker.pickPhoto.mockReturnValueOnce(
    new Promise((resolve) => {
      finishFirstPick = resolve;
    }),
  );
  await startNewIssue('Bent latch');
  await takePhoto();
  await takePhoto();
  await screen.findByRole('button', { name: 'Photo 1 of 1' });

  finishFirstPick({ status: 'picked', uri: 'file:///camera/first.heic' });

  expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('asks before discarding a form whose only change is a photo', async () => {
  await startNewIssue('');
  await takePhoto();
  await screen.findByRole('button', { name: 'Photo 1 of 1' });

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps a photo when the operator prompt is canceled by mistake', async () => {
  await insertIssue(context);
  await openStoredIssue();
  await takePhoto();
  await screen.findByText('Who is working?');
  await pressButton('Cancel');

  await pressButton('Keep photo');
  await confirmOperator();

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

it('shows a placeholder for a missing file', async () => {
  const issue = await insertIssue(context);
  await insertPhoto(context, { ownerType: 'issue', ownerId: issue.id });
  context.fileStore.files.clear();

  await openStoredIssue();

  expect(await screen.findByText('Missing')).toBeOnTheScreen();
});

it('leaves nothing to recover after the camera returns', async () => {
  await startNewIssue('Bent latch');

  await takePhoto();

  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  expect((await getPreferences(context.database)).pendingPhoto).toBeNull();
});

describe('when the system stops the app behind the camera', () => {
  async function takePhotoAndRelaunch() {
    context.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
    await takePhoto();
    await waitFor(() => expect(context.photoPicker.pickPhoto).toHaveBeenCalled());
    await screen.unmount();
    context.photoPicker.getPendingPhotoUri.mockResolvedValue('file:///camera/pending.jpg');
    await renderApp(context);
  }

  it('stores the photo on its record at the next launch', async () => {
    const issue = await insertIssue(context);
    await openStoredIssue();

    await takePhotoAndRelaunch();
    await confirmOperator();

    await screen.findByText('The photo you took was added');
    expect(await readRows(context, 'photos')).toMatchObject([{ ownerId: issue.id }]);
  });

  it('reopens the issue form with its text and the photo', async () => {
    await startNewIssue('Bent latch');

    await takePhotoAndRelaunch();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Bent latch');
    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});
