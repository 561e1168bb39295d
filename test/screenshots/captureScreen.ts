import { expect, test } from '@playwright/test';

/** Longer than the deferred-query delay, and shorter than a tick of the cutover clock. */
const STABLE_DURATION_MS = 600;
const THEME_CHANGE_DURATION_MS = 150;

/** Resolves once the document has not changed for `durationMs`. */
function waitForStableDocument(page, durationMs) {
  return page.evaluate(
    (timeoutMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(stopObserving, timeoutMs);
        const observer = new MutationObserver(() => {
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

/** Saves the screen as it is, in both themes, as `dist/screenshots/<name>.<size>.<theme>.png`. */
export async function saveScreenshots(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForStableDocument(page, THEME_CHANGE_DURATION_MS);
    await page.screenshot({
      path: `dist/screenshots/${name}.${test.info().project.name}.${colorScheme}.png`,
    });
  }
}

/** Waits until the screen has loaded, then saves it in both themes. */
export async function captureScreen(page, name) {
  // A button stays busy while the dialog that it opened waits for an answer.
  const busyElements = page.locator('[aria-busy="true"]:not(button)').filter({ visible: true });
  await expect(async () => {
    await waitForStableDocument(page, STABLE_DURATION_MS);
    expect(await busyElements.count()).toBe(0);
  }).toPass({ timeout: 20_000 });
  await saveScreenshots(page, name);
}
