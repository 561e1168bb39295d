import type { Page } from '@playwright/test';

import { getButton } from './actions';

/** Runs in the page. Clicks whatever is on top at the center of the button `nextName`. */
function tapAfterRemoval(button, nextName) {
  const result = new Promise((resolve) => {
    const observer = new MutationObserver(() => {
      if (button.isConnected) return;
      observer.disconnect();
      const nextButton = document.querySelector(`[role="button"][aria-label="${nextName}"]`);
      const { x, y, width, height } = nextButton.getBoundingClientRect();
      const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
      resolve({ isNextButtonPressed: nextButton.contains(topElement) });
      topElement.click();
    });
    observer.observe(document.body, { subtree: true, childList: true });
  });
  // Playwright would wait for a promise that is returned directly.
  return { result };
}

/**
 * Taps the button `name`, then the button `nextName` as soon as it has replaced the first. Unlike
 * `dblclick`, this does not depend on how long the first tap's write takes.
 */
export async function doubleTapButton(page: Page, name, nextName = name) {
  const button = getButton(page, name);
  const secondTap = await button.evaluateHandle(tapAfterRemoval, nextName);
  await button.click();
  return secondTap.evaluate(({ result }) => result);
}
