import { expect, test } from './support/fixtures';
import { getMappingRow, openPortMap } from './support/portMap';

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
