import { test as baseTest, expect } from '@playwright/test';

/** Opens the preview as a fresh install, and fails the test on any console or page error. */
export const test = baseTest.extend({
  // In the default incognito context every SQLite page access is a call to the browser process,
  // which makes the database several times slower than in the temporary profile used here.
  context: async ({ playwright }, runTest) => {
    const context = await playwright.chromium.launchPersistentContext('');
    await runTest(context);
    await context.close();
  },
  page: async ({ context }, runTest) => {
    const [page] = context.pages();
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.goto('/');
    await expect(page.getByText('No projects yet')).toBeVisible({ timeout: 60_000 });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
