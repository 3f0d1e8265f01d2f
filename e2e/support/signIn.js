import { expect } from '@playwright/test';

export async function chooseAccount(page, account = 'ana') {
  await page.getByLabel('Test account').fill(account);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Taps a button that opens sign-in, and signs in at the local provider's page. */
export async function signInFrom(student, buttonName, account) {
  const popup = student.page.waitForEvent('popup');
  await student.tap(buttonName);
  await chooseAccount(await popup, account);
}

export async function backUp(student, account) {
  await student.openTab('Profile');
  await signInFrom(student, 'Back up with Google', account);
  await expect(student.text('Last backup:')).toBeVisible({ timeout: 120_000 });
}
