import { signIn } from '../server/test/support/client.js';
import { titles } from './support/Student.js';
import { test } from './support/backupFixtures.js';
import { FAILED_REQUEST, expect } from './support/fixtures.js';
import { backUp, chooseAccount, signInFrom } from './support/signIn.js';

async function restore(student) {
  await student.launch();
  await student.page.getByRole('radio', { name: '13 or older' }).click();
  await signInFrom(student, 'Restore with Google');
  await student.tap('Restore');
  await student.tap('Download now');
  await expect(student.text('Hi, ana_22')).toBeVisible();
}

async function deleteEverything(student) {
  await student.tap('Delete account and data');
  const field = student.page.getByLabel('Type DELETE to confirm');
  await field.fill('delet');
  await expect(student.button('Delete everything')).toBeDisabled();
  await field.fill('Delete ');
  await student.tap('Delete everything');
  await expect(student.button('Get started')).toBeVisible();
}

async function allRows(student) {
  const rows = {};
  for (const { name } of await student.sql("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    const stored = await student.sql(`SELECT * FROM ${name}`);
    rows[name] = stored.map(({ nextUploadId, ...row }) => row);
  }
  return rows;
}

const xpOf = async (student) => (await student.sql('SELECT xp FROM profile'))[0].xp;

test('acceptance 10: a second phone restores XP, streak, mistakes and lesson statuses', async ({
  student,
  secondPhone,
}) => {
  await student.install();
  const questions = await student.takeLesson('signed-numbers', { misses: 2 });
  await backUp(student);

  await restore(secondPhone);
  expect(await allRows(secondPhone)).toEqual(await allRows(student));
  expect(await xpOf(secondPhone)).toBe(30 + 10 * (questions.length - 2));
  await expect(secondPhone.card('1-day streak')).toBeVisible();
  await secondPhone.card(`${titles.units.algebra},`).click();
  await expect(secondPhone.card(`${titles.lessons['signed-numbers']}. Done`)).toBeVisible();
  await secondPhone.tap('Back');
  await secondPhone.openTab('Practice');
  await expect(secondPhone.text('2 questions to clear')).toBeVisible();
});

test('when two phones have both moved on, the student sees both and chooses', async ({
  student,
  secondPhone,
  consoleErrors,
}) => {
  consoleErrors.expects(/ 409 /);
  await student.install();
  await backUp(student);
  await restore(secondPhone);

  await student.openTab('Learn');
  await student.takeLesson('signed-numbers');
  await student.openTab('Profile');
  await expect(student.text('within five minutes')).toBeVisible();
  const uploaded = student.page.waitForResponse(
    (response) => response.request().method() === 'PUT',
  );
  await student.tap('Back up now');
  await uploaded;

  await secondPhone.takeLesson('exponent-rules', { misses: 3 });
  const side = (name) => secondPhone.page.getByRole('radio', { name });
  await expect(
    side(`This phone: ana_22, ${await xpOf(secondPhone)} XP, 1 lesson done`),
  ).toBeVisible();
  await expect(secondPhone.button('Pick one to keep')).toBeDisabled();
  await secondPhone.tap('Decide later');

  await secondPhone.openTab('Your backup needs attention');
  await secondPhone.tap('Compare and choose');
  await side(`Backup: ana_22, ${await xpOf(student)} XP`).click();
  await secondPhone.tap('Keep the backup');
  await expect(secondPhone.button('Back up now')).toBeVisible();
  expect(await allRows(secondPhone)).toEqual(await allRows(student));
});

test('restoring asks for the age first, and says when there is no backup', async ({
  student,
  database,
}) => {
  await student.launch();
  await student.tap('Restore with Google');
  await expect(student.text('Tell us your age group first.')).toBeVisible();
  expect(student.page.context().pages()).toHaveLength(1);

  await student.page.getByRole('radio', { name: '13 or older' }).click();
  await signInFrom(student, 'Restore with Google');
  await expect(student.text('This Google account has no backup.')).toBeVisible();
  await expect.poll(() => database.query('SELECT * FROM accounts')).toEqual([]);
});

test('offline, the app says "Connect to back up" and uploads on reconnect', async ({
  student,
  api,
  database,
  consoleErrors,
}) => {
  consoleErrors.expects(FAILED_REQUEST);
  await student.install({ download: false });
  await student.openTab('Profile');
  await student.page.context().setOffline(true);
  await student.tap('Back up with Google');
  await expect(student.text('Connect to back up')).toBeVisible();
  await student.page.context().setOffline(false);
  await backUp(student);

  api.setSwitches({ offline: true });
  await student.tap('Back up now');
  await expect(student.text('Connect to back up')).toBeVisible();
  api.setSwitches({ offline: false });
  await expect
    .poll(() => database.query('SELECT revision FROM snapshots'))
    .toEqual([{ revision: 2 }]);
});

test('acceptance 11: deleting online shows Welcome and leaves no backup and no rows', async ({
  student,
  api,
  database,
}) => {
  await student.install();
  await student.takeLesson('signed-numbers', { misses: 1 });
  await backUp(student);

  await deleteEverything(student);
  await expect(student.text('Your account and backup are deleted.')).toBeVisible();
  expect(Object.values(await allRows(student)).flat()).toEqual([]);
  expect(await database.query('SELECT * FROM accounts')).toEqual([]);
  expect((await (await signIn(api, 'ana')).download()).status).toBe(404);
});

test('deleting offline is pending until the server confirms', async ({
  student,
  api,
  database,
  consoleErrors,
}) => {
  consoleErrors.expects(FAILED_REQUEST);
  await student.install({ download: false });
  await backUp(student);
  api.setSwitches({ offline: true });
  await deleteEverything(student);
  await student.launch();
  await expect(student.text('Deletion pending')).toBeVisible();
  expect(await database.query('SELECT 1 FROM snapshots')).toHaveLength(1);

  api.setSwitches({ offline: false });
  await expect(student.text('Your account and backup are deleted.')).toBeVisible();
  expect(await database.query('SELECT 1 FROM snapshots')).toEqual([]);
});

test('a backup can be deleted on the web, and the phone is then asked to sign in', async ({
  student,
  secondPhone: browser,
  api,
  database,
  consoleErrors,
}) => {
  consoleErrors.expects(/ 401 /);
  await student.install({ download: false });
  await backUp(student);

  for (const [account, outcome, backupsLeft] of [
    ['ben', 'This account has no backup', 1],
    ['ana', 'Your backup is deleted', 0],
  ]) {
    await browser.page.goto(`${api.url}/delete-account`);
    await browser.tap('Sign in with Google');
    await chooseAccount(browser.page, account);
    await browser.tap('Delete my backup');
    await expect(browser.text(outcome)).toBeVisible();
    expect(await database.query('SELECT 1 FROM accounts')).toHaveLength(backupsLeft);
  }

  await student.tap('Back up now');
  await expect(student.text('Sign in again to keep backing up.')).toBeVisible();
  await expect(student.button('Back up with Google')).toBeVisible();
});
