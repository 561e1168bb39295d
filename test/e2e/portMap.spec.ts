import { expect, test } from './support/fixtures';
import { getMappingRow, openPortMap } from './support/portMap';

const SCROLL_DISTANCE = 20_000;

test('loads further pages as the table scrolls @tablet-only', async ({ page }) => {
  await openPortMap(page, { mappingCount: 240 });
  await getMappingRow(page, 'old-1 Gi1/0/3 to new-1 Gi1/0/3').hover();
  const lastRow = getMappingRow(page, 'old-5 Gi1/0/48 to new-5 Gi1/0/48');

  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    expect(await lastRow.isVisible()).toBe(true);
  }).toPass();
});
