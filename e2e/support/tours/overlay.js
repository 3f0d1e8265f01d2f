import { expect } from '@playwright/test';

export async function seeOverlay(student, see, name) {
  await student.card(name).click();
  await see(name);
  await student.page.keyboard.press('Escape');
  await expect(student.page.getByRole('dialog')).toBeHidden();
}
