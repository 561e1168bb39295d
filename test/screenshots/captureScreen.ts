import { expect, test } from '@playwright/test';

import { addLargeTextStyles } from './largeText';

/** Longer than the deferred-query delay. */
const STABLE_DURATION_MS = 600;
const STYLE_CHANGE_DURATION_MS = 150;

/** Resolves once the document has not changed for `durationMs`. */
function waitForStableDocument(page, durationMs) {
  return page.evaluate(
    (timeoutMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(stopObserving, timeoutMs);
        const observer = new MutationObserver((mutations) => {
          // Each mounted cutover clock changes its `aria-label` once per second.
          if (mutations.every(({ attributeName }) => attributeName === 'aria-label')) return;
          clearTimeout(timer);
          timer = setTimeout(stopObserving, timeoutMs);
        });
        function stopObserving() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    durationMs,
  );
}

async function saveScreenshot(page, name, variant) {
  await waitForStableDocument(page, STYLE_CHANGE_DURATION_MS);
  await page.screenshot({
    path: `dist/screenshots/${name}.${test.info().project.name}.${variant}.png`,
  });
}

/** Saves the screen as it is: in both themes, and with 130% text. */
export async function saveScreenshots(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, name, colorScheme);
  }
  const styleElement = await addLargeTextStyles(page);
  await saveScreenshot(page, name, 'large-text');
  await styleElement.evaluate((element) => element.remove());
}

/** Waits until the screen has loaded, then saves its screenshots. */
export async function captureScreen(page, name) {
  // A button stays busy while the dialog that it opened waits for an answer.
  const busyElements = page.locator('[aria-busy="true"]:not(button)').filter({ visible: true });
  await expect(async () => {
    await waitForStableDocument(page, STABLE_DURATION_MS);
    expect(await busyElements.count()).toBe(0);
  }).toPass({ timeout: 20_000 });
  await saveScreenshots(page, name);
}
