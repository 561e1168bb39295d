import type { Page } from '@playwright/test';

import { getButton, pressGuardedButton } from './actions';

/** Long enough for the first tap to change the screen, and shorter than every tap guard. */
const DOUBLE_TAP_DELAY_MS = 250;

/** Runs in the page. Repeats the next click on `button` at the same position after `delayMs`. */
function repeatNextTap(button, delayMs) {
  const result = new Promise((resolve) => {
    function scheduleTap({ clientX, clientY }) {
      setTimeout(() => resolve(document.elementFromPoint(clientX, clientY).click()), delayMs);
    }
    button.addEventListener('click', scheduleTap, { once: true });
  });
  // Playwright would wait for a promise that is returned directly.
  return { result };
}

/**
 * Taps the position of the button `name` twice. Unlike `dblclick`, this times the second tap in
 * the page, so it precedes the longer timers of the tap guards on a machine of any speed.
 */
export async function doubleTapButton(page: Page, name) {
  const secondTap = await getButton(page, name).evaluateHandle(repeatNextTap, DOUBLE_TAP_DELAY_MS);
  await pressGuardedButton(page, name);
  await secondTap.evaluate(({ result }) => result);
}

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

/** Taps the button `name`, then the button `nextName` as soon as it has replaced the first. */
export async function doubleTapReplacedButton(page: Page, name, nextName = name) {
  const button = getButton(page, name);
  const secondTap = await button.evaluateHandle(tapAfterRemoval, nextName);
  await button.click();
  return secondTap.evaluate(({ result }) => result);
}
