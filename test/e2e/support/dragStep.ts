import { expect, type Locator, type Page } from '@playwright/test';

/** The sortable list ignores a touch until it has positioned its rows absolutely. */
function getPositionedRow(handle: Locator) {
  return handle.locator('xpath=ancestor::*[contains(@style, "position: absolute")][1]');
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Waits for each phase of the drag on screen: rows positioned, row lifted, rows reordered. */
export async function dragStep(page: Page, fromIndex, toIndex) {
  const handle = page.getByTestId('drag-handle').nth(fromIndex);
  const targetHandle = page.getByTestId('drag-handle').nth(toIndex);
  await expect(getPositionedRow(handle)).toHaveCSS('z-index', '0');
  await handle.hover();
  const target = await getCenter(targetHandle);

  await page.mouse.down();
  await expect(getPositionedRow(handle)).not.toHaveCSS('z-index', '0');

  await page.mouse.move(target.x, target.y, { steps: 20 });
  await expect.poll(() => getCenter(targetHandle)).not.toEqual(target);

  await page.mouse.up();
}
