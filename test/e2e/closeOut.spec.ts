import {
  confirmOperator,
  createProject,
  fillField,
  getButton,
  getVisibleText,
  openGeneratedProject,
  openProject,
  openSection,
  pickFile,
  pressButton,
  setDatabaseCondition,
  takeSharedFile,
} from './support/actions';
import { expect, test } from './support/fixtures';

const PROJECT_NAME = 'Floor 3 access refresh';

function getEntryRow(page, seq) {
  return page.getByRole('button', { name: `Entry ${seq}, ` });
}

async function createSignedProject(page) {
  await createProject(page, PROJECT_NAME);
  await openSection(page, 'Sign-off');
  await fillField(page, 'Signer name', 'Site manager');
  await pressButton(page, 'Sign');
  await expect(getButton(page, 'Reopen project')).toBeVisible();
}

async function reopenProject(page, buttonName = 'Reopen project') {
  await pressButton(page, buttonName);
  await fillField(page, 'Reason', 'One desk was missed');
  await pressButton(page, 'Reopen');
}

async function saveProjectFile(page) {
  await pressButton(page, 'Save project file');
  const { fileName, bytes } = await takeSharedFile(page);
  return { name: fileName, mimeType: 'application/zip', buffer: bytes };
}

async function deleteProject(page) {
  await openSection(page, 'All projects');
  await pressButton(page, `Actions for ${PROJECT_NAME}`);
  await pressButton(page, 'Delete');
  await fillField(page, 'Project name', PROJECT_NAME);
  await pressButton(page, 'Delete project');
  await expect(page.getByText('No projects yet')).toBeVisible();
}

test.describe('History', () => {
  test('reports an intact chain', async ({ page }) => {
    await createProject(page);

    await openSection(page, 'History');

    await expect(getVisibleText(page, 'History intact')).toBeVisible();
  });

  test('names and flags an entry that was altered outside the app', async ({ page }) => {
    await createSignedProject(page);
    await openSection(page, 'All projects');
    await page.evaluate(() => window.patchoverDev.alterAuditEntry(2));
    await openProject(page, PROJECT_NAME);

    await openSection(page, 'History');

    await expect(getVisibleText(page, 'Integrity broken at #2')).toBeVisible();
    await expect(getEntryRow(page, 2)).toHaveAccessibleName(/^Entry 2, Altered, /);
  });

  test('checks the chain too when the list is retried @tablet-only', async ({ page }) => {
    await createProject(page);
    await setDatabaseCondition(page, 'failing');
    await openSection(page, 'History');
    await expect(getVisibleText(page, 'History not checked')).toBeVisible();
    await setDatabaseCondition(page, 'working');

    await pressButton(page, 'Retry');

    await expect(getVisibleText(page, 'History intact')).toBeVisible();
  });

  test('shows the values before and after a change', async ({ page }) => {
    await createSignedProject(page);
    await openSection(page, 'History');

    await getEntryRow(page, 2).click();

    await expect(page.getByLabel('Status, Before: Planning, After: Signed off')).toBeVisible();
  });

  test('keeps only the entries that contain the search text', async ({ page }) => {
    await createSignedProject(page);
    await openSection(page, 'History');
    await expect(getEntryRow(page, 1)).toBeVisible();

    await page.getByRole('searchbox', { name: 'Search history' }).fill('MANAG');

    await expect(getEntryRow(page, 1)).toBeHidden();
    await expect(getEntryRow(page, 2)).toBeVisible();
  });

  test('filters by action', async ({ page }) => {
    await createSignedProject(page);
    await openSection(page, 'History');

    await pressButton(page, 'All actions');
    await pressButton(page, 'Created');

    await expect(getEntryRow(page, 1)).toBeVisible();
    await expect(getEntryRow(page, 2)).toBeHidden();
  });

  test('clears a record filter that matches nothing @tablet-only', async ({ page }) => {
    await createProject(page);
    await openSection(page, 'History');
    await pressButton(page, 'All records');
    await pressButton(page, 'Photo');

    await pressButton(page, 'Clear filters');

    await expect(getEntryRow(page, 1)).toBeVisible();
  });
});

test.describe('History of a project with an issue', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
    await openSection(page, 'Issues');
    await pressButton(page, 'Add issue');
    await fillField(page, 'Title', 'Door reader is dark');
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Save')).toBeHidden();
    await openSection(page, 'History');
  });

  test('links an entry to its record', async ({ page }) => {
    await getEntryRow(page, 2).click();

    await pressButton(page, 'Door reader is dark, Issue');

    await expect(getButton(page, 'Show all')).toBeVisible();
  });

  test('opens the own history of a record that a search found', async ({ page }) => {
    await page.getByRole('searchbox', { name: 'Search history' }).fill('reader');
    await getButton(page, 'Door reader is dark, Issue').first().click();

    await pressButton(page, 'Show all');

    await expect(getVisibleText(page, 'History intact')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Entry \d+, / })).toHaveText([
      /Door reader is dark/,
    ]);
  });
});

test.describe('Sign-off', () => {
  test('links a blocker to the cables concerned', async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 3 });
    await openSection(page, 'Sign-off');

    await page.getByRole('button', { name: '3 cables have not been moved' }).click();

    await expect(page.getByRole('radio', { name: 'Mapped 3' })).toBeChecked();
  });

  test('goes from the blockers to the override reason', async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 3 });
    await openSection(page, 'Sign-off');

    await pressButton(page, 'Override');

    await expect(page.getByRole('textbox', { name: 'Override reason' })).toBeFocused();
  });

  test('reopens the project from the read-only bar of another screen', async ({ page }) => {
    await createSignedProject(page);
    await openSection(page, 'Home');

    await reopenProject(page, 'Reopen this project');

    await expect(getButton(page, 'Edit project')).toBeVisible();
  });

  test('signs despite blockers when a reason is given', async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 3 });
    await openSection(page, 'Sign-off');
    await fillField(page, 'Signer name', 'Site manager');
    await fillField(page, 'Override reason', 'The rest moves next week');

    await pressButton(page, 'Sign');
    await confirmOperator(page);

    await expect(getVisibleText(page, 'This project is signed off.')).toBeVisible();
    await expect(getVisibleText(page, 'The rest moves next week')).toBeVisible();
  });

  test('asks for the signer’s name @tablet-only', async ({ page }) => {
    await createProject(page);
    await openSection(page, 'Sign-off');

    await pressButton(page, 'Sign');

    await expect(getVisibleText(page, 'Enter the signer’s name.')).toBeVisible();
  });

  test('lists the earlier signature after a reopen', async ({ page }) => {
    await createSignedProject(page);

    await reopenProject(page);

    await expect(page.getByRole('button', { name: 'Signed off by Site manager' })).toContainText(
      'One desk was missed',
    );
  });
});

test.describe('Project file', () => {
  test('restores a deleted project', async ({ page }) => {
    await createSignedProject(page);
    const file = await saveProjectFile(page);
    await deleteProject(page);

    await pickFile(page, 'Open project file', file);

    await expect(getVisibleText(page, `Opened ${PROJECT_NAME}. History intact.`)).toBeVisible();
    await expect(page.getByRole('heading', { name: PROJECT_NAME })).toBeVisible();
  });

  test('offers to update a project whose history the file extends', async ({ page }) => {
    await createSignedProject(page);
    const olderFile = await saveProjectFile(page);
    await reopenProject(page);
    await fillField(page, 'Signer name', 'Network lead');
    await pressButton(page, 'Sign');
    const newerFile = await saveProjectFile(page);
    await deleteProject(page);
    await pickFile(page, 'Open project file', olderFile);
    await openSection(page, 'All projects');

    await pickFile(page, 'Open project file', newerFile);
    await pressButton(page, 'Update project');

    await openSection(page, 'Sign-off');
    await expect(getVisibleText(page, /^Network lead$/)).toBeVisible();
  });

  test('explains that an older file changes nothing @tablet-only', async ({ page }) => {
    await createSignedProject(page);
    const file = await saveProjectFile(page);
    await reopenProject(page);
    await openSection(page, 'All projects');

    await pickFile(page, 'Open project file', file);

    await expect(page.getByRole('dialog', { name: 'This file is older' })).toContainText(
      '1 change',
    );
  });

  test('explains that a file is damaged @tablet-only', async ({ page }) => {
    await createSignedProject(page);
    const file = await saveProjectFile(page);
    await openSection(page, 'All projects');

    await pickFile(page, 'Open project file', { ...file, buffer: file.buffer.subarray(0, -50) });

    await expect(page.getByRole('dialog')).toContainText('damaged or incomplete');
  });
});
