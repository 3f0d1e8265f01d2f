import { fillDisk } from './support/sabotage.js';
import { titles } from './support/Student.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 2: a perfect lesson is done, pays its XP and raises the unit', async ({
  student,
}) => {
  await student.install();
  await student.openLesson('slope');
  await student.readUpToPractice('slope');
  const questions = await student.finishPractice();

  const xp = 30 + 10 * questions.length;
  await expect(student.text(`+${xp}`)).toBeVisible();
  await expect(student.text('Trailhead')).toBeVisible();
  expect(await student.sql('SELECT xp FROM profile')).toEqual([{ xp }]);

  await student.tap('Continue');
  await expect(student.button(`${titles.lessons.slope}. Done`)).toBeVisible();
  await student.tap('Back');
  await expect(student.button(/^Algebra, [1-9]\d*% complete$/)).toBeVisible();
});

test('a lesson resumes after a relaunch on the answer that was just checked', async ({
  student,
}) => {
  await student.install();
  await student.openLesson('exponent-rules');
  await student.readUpToPractice('exponent-rules');
  await student.answer();
  const second = await student.check({ right: false });
  await expect.poll(() => student.sql('SELECT id FROM attempts')).toHaveLength(2);
  await student.tap('Close');
  await expect(student.button(/In progress$/)).toBeVisible();

  await student.launch();
  await student.card('Continue your lesson').click();

  expect((await student.currentQuestion()).id).toBe(second.id);
  await expect(student.button('Continue')).toBeVisible();
  await expect(student.button('Check')).toBeHidden();
});

test('a failed write is shown, holds the student on the question, and can be retried', async ({
  student,
}) => {
  await student.install();
  await student.openLesson('signed-numbers');
  await student.readUpToPractice('signed-numbers');
  await student.answer();
  await fillDisk(student);

  await student.check();
  await expect(student.text(/couldn’t save that/)).toBeVisible();
  await student.tap('Continue');
  await expect(student.text(/^Practice 2\//)).toBeVisible();

  await expect(async () => {
    await student.sql('DROP TRIGGER IF EXISTS fullDisk');
    if (await student.button('Retry').isVisible()) await student.tap('Retry');
    expect(await student.sql('SELECT xp FROM profile')).toEqual([{ xp: 20 }]);
  }).toPass();
  await expect(student.text(/couldn’t save that/)).toBeHidden();
});
