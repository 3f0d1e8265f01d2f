import { dismiss } from '../dismiss.js';
import { expect } from '@playwright/test';

import { FAILED_REQUEST } from '../fixtures.js';
import { seedHistory } from '../history.js';
import { fillDisk, sabotage } from '../sabotage.js';
import { backUp, signInFrom } from '../signIn.js';
import { Student } from '../Student.js';
import { seeOverlay } from './overlay.js';

async function seeTabs(student, see, state) {
  for (const tab of ['Learn', 'Practice', 'Tests', 'Progress', 'Profile']) {
    await student.openTab(tab);
    await see(`${tab}, ${state}`);
  }
}

export async function firstRun(student, see, { api }) {
  api.setSwitches({ purchase: 'notOwned' });
  await student.launch();
  await expect(student.button('Open the store')).toBeVisible();
  await see('not bought');
  api.setSwitches({ purchase: 'owned' });
  await student.tap('Check again');
  await student.tap('Get started');
  await see('Welcome');
  await seeOverlay(student, see, 'Language');
  await student.signUp();
  await expect(student.button('Later')).toBeVisible();
  await see('Download');
  await student.tap('Later');
  await student.openLesson('slope');
  await see('download offer');
  await dismiss(student.page);
  await see('unit');
  await student.tap('Back');
  await seeTabs(student, see, 'empty');
}

export async function tabs(student, see) {
  await student.install();
  await seedHistory(student, 400);
  await seeTabs(student, see, 'full');
  for (const name of ['Remove', 'Privacy policy', 'Delete account']) {
    await seeOverlay(student, see, name);
  }
  await student.tap(/^\d+-day streak/);
  await see('streak');
}

export async function advice(student, see) {
  await student.install();
  await student.tap('Set a plan');
  await student.page.getByRole('radio', { name: '20', exact: true }).click();
  await see('study plan');
  await student.tap('Next month');
  await student.page
    .getByRole('radio', { name: /^Saturday/ })
    .last()
    .click();
  await see('forecast');
  await student.tap('Done');
  await see('Learn with a plan');

  await student.tap(/Find my level/);
  await see('level check intro');
  await student.tap('Start');
  await student.respond();
  await see('level check');
  await student.tap('Next');
  await expect(async () => {
    const skip = student.button('I haven’t learned this yet');
    if (await skip.isVisible()) await skip.click({ timeout: 1000 });
    await expect(student.text('Your starting point')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await see('starting point');
}

export async function troubles(student, see, { app, api, consoleErrors }) {
  const { page } = student;
  consoleErrors.expects(FAILED_REQUEST);
  consoleErrors.expects(/Sabotaged/);
  const otherPage = await page.context().browser().newPage();
  const otherPhone = new Student(otherPage, { appUrl: app.url, apiUrl: api.url });
  await otherPhone.install({ download: false });
  await otherPhone.openLesson('signed-numbers');
  await otherPhone.readUpToPractice('signed-numbers');
  await otherPhone.answer();
  await otherPhone.launch();
  await backUp(otherPhone);
  await otherPage.close();

  await page.route('**/*.zip', (route) => route.abort());
  await student.launch();
  await student.signUp();
  await student.tap('Download now');
  await expect(student.button('Retry')).toBeVisible();
  await see('failed download');
  await student.tap('Later');

  await student.openLesson('signed-numbers');
  await expect(student.button('Show me how')).toBeVisible();
  const mend = await sabotage(page, 'Array.prototype', 'findLast');
  await student.tap('Show me how');
  await mend();
  await see('crash');
  await student.tap('Retry');
  await student.tap('Back');
  await student.readUpToPractice('signed-numbers');
  await student.answer();
  await fillDisk(student);
  await student.check();
  await expect(student.text(/couldn’t save that/)).toBeVisible();
  await see('failed save');

  await student.launch();
  await student.openTab('Profile');
  await signInFrom(student, 'Back up with Google');
  await page.getByRole('radio', { name: /^Backup:/ }).click();
  await see('backup choice');
}
