import {
  createProject,
  getButton,
  getVisibleText,
  openSection,
  pressButton,
} from './support/actions';
import { addPhoto, startIssue } from './support/fieldActions';
import { expect, test } from './support/fixtures';

function getViewer(page) {
  return page.getByRole('dialog', { name: 'Photo viewer' });
}

function getViewerImage(page) {
  return getViewer(page).locator('img').last();
}

async function addPhotosAndOpenViewer(page, photoCount) {
  for (let count = 1; count <= photoCount; count += 1) {
    await addPhoto(page);
    await expect(getButton(page, `Photo 1 of ${count}`)).toBeVisible();
  }
  await pressButton(page, `Photo 1 of ${photoCount}`);
  await expect(getViewerImage(page)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Issues');
  await startIssue(page, 'Bent latch');
  await pressButton(page, 'Save');
  await pressButton(page, 'Bent latch, Medium, Open');
});

test('zooms in on a double tap', async ({ page }) => {
  await addPhotosAndOpenViewer(page, 1);

  await getViewer(page).dblclick();

  await expect
    .poll(async () => (await getViewerImage(page).boundingBox()).width)
    .toBe(page.viewportSize().width * 3);
});

test('shows the next photo after a swipe', async ({ page }) => {
  await addPhotosAndOpenViewer(page, 2);

  await getViewer(page).hover({ position: { x: 300, y: 400 } });
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('deletes a photo after a confirmation @tablet-only', async ({ page }) => {
  await addPhotosAndOpenViewer(page, 1);

  await pressButton(page, 'Delete photo');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
});

test('reports low storage @tablet-only', async ({ page }) => {
  await page.evaluate(() => window.patchoverDev.setFileWritesFailing(true));

  await addPhoto(page);

  await expect(getVisibleText(page, 'Not enough space; photo not saved')).toBeVisible();
});

test('reports a file that is not an image @tablet-only', async ({ page }) => {
  await addPhoto(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

  await expect(getVisibleText(page, 'A photo could not be read.')).toBeVisible();
});
