import { expect } from '@playwright/test';

/** Closes the open dialog or sheet. One that has only just appeared does not hear Escape yet. */
export const dismiss = (page) =>
  expect(async () => {
    await page.keyboard.press('Escape');
    await expect(page.locator('[aria-modal]')).toHaveCount(0, { timeout: 1000 });
  }).toPass({ timeout: 20_000 });
