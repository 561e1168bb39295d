import type { Page } from '@playwright/test';

/**
 * Counts taps from the page's own events: each press, each field that receives text, and the
 * choice of each file in the system picker. Returns a function that counts the taps of `runSteps`.
 */
export async function createTapCounter(page: Page) {
  let pickedFileCount = 0;
  page.on('filechooser', () => (pickedFileCount += 1));
  const pageEvents = await page.evaluateHandle(() => {
    const events = { pressCount: 0, editedFields: new Set() };
    addEventListener('pointerdown', () => (events.pressCount += 1), true);
    addEventListener('beforeinput', (event) => events.editedFields.add(event.target), true);
    return events;
  });

  async function readTapCount() {
    const pageTapCount = await pageEvents.evaluate(
      ({ pressCount, editedFields }) => pressCount + editedFields.size,
    );
    return pageTapCount + pickedFileCount;
  }

  return async function countTaps(runSteps) {
    const initialCount = await readTapCount();
    await runSteps();
    return (await readTapCount()) - initialCount;
  };
}
