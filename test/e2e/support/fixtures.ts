import { test as baseTest, expect } from '@playwright/test';

/** Opens the preview as a fresh install, and fails the test on any console or page error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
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
