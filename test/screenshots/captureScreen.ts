import { test } from '@playwright/test';

/** Longer than the deferred-query delay and the drawer's transition. */
const SETTLE_DURATION_MS = 500;
const THEME_CHANGE_DURATION_MS = 150;

/** Saves the current screen in both themes as `dist/screenshots/<name>.<size>.<theme>.png`. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
    await page.screenshot({
      path: `dist/screenshots/${name}.${test.info().project.name}.${colorScheme}.png`,
    });
  }
}
