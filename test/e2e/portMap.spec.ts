import { confirmOperator, getButton, isPhone, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { getMappingRow, openPortMap, startSelecting, tapSocket } from './support/portMap';

const FIRST_MAPPING = 'old-1 Gi1/0/1 to new-1 Gi1/0/1';

/** Runs in the page. */
function scrollListToEnd(rowElement) {
  let list = rowElement;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  list.scrollTop = list.scrollHeight;
}

test('loads further pages as the table scrolls @tablet-only', async ({ page }) => {
  await openPortMap(page, { mappingCount: 240 });
  const anyRow = getMappingRow(page, 'old-.* to new-.*').first();
  const lastRow = getMappingRow(page, 'old-5 Gi1/0/48 to new-5 Gi1/0/48');

  await expect(async () => {
    await anyRow.evaluate(scrollListToEnd);
    expect(await lastRow.isVisible()).toBe(true);
  }).toPass();
});

test('shows the mapping of a tapped faceplate socket', async ({ page }) => {
  await openPortMap(page, { mappingCount: 24 });
  await getMappingRow(page, FIRST_MAPPING).click();

  await tapSocket(page, 'old-1', 6);

  await expect(page.getByRole('heading', { name: 'Desk 6' })).toBeVisible();
});

test.describe('a toast', () => {
  /** Returns the distance from the bottom of the toast to the top of a button. */
  async function measureGap(page, buttonName) {
    const toast = await page.getByRole('status').boundingBox();
    const button = await getButton(page, buttonName).boundingBox();
    return button.y - (toast.y + toast.height);
  }

  test.beforeEach(async ({ page }) => {
    await openPortMap(page, { mappingCount: 4, isInCutover: true });
    await getMappingRow(page, FIRST_MAPPING).click();
    await pressButton(page, 'Mark moved');
    await confirmOperator(page);
  });

  test('stays above the actions of a mapping', async ({ page }) => {
    await expect.poll(() => measureGap(page, 'Edit')).toBeGreaterThan(0);
  });

  test('stays above the selection bar', async ({ page }) => {
    if (isPhone(page)) await pressButton(page, 'Back');
    await startSelecting(page);

    await expect.poll(() => measureGap(page, 'Stop selecting')).toBeGreaterThan(0);
  });
});
