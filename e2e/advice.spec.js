import { titles } from './support/Student.js';
import { expect, test } from './support/fixtures.js';

const NOT_LEARNED = 'I haven’t learned this yet';

const tasksOf = ({ page }) => page.getByTestId(/^task:/).filter({ visible: true });
const pick = ({ page }, name) => page.getByRole('radio', { name, exact: true }).click();

async function takeLevelCheck(student, outcomes) {
  await student.card('After that: Find my level').click();
  await student.tap('Start');
  const difficulties = [];
  for (const outcome of outcomes) {
    const view = await student.questionView().elementHandle();
    difficulties.push((await student.currentQuestion()).difficulty);
    if (outcome !== 'skip') await student.respond({ right: outcome === 'right' });
    await student.tap(outcome === 'skip' ? NOT_LEARNED : 'Next');
    await view.waitForElementState('hidden');
  }
  await expect(student.text('Your starting point')).toBeVisible();
  return difficulties;
}

async function missThenTryOne(student, options) {
  const missed = await student.check({ right: false });
  await student.tap('Try one like it');
  await expect(student.text('Same idea, new numbers')).toBeVisible();
  const extra = await student.answer(options);
  expect(extra.templateId).toBe(missed.templateId);
  expect(extra.id).not.toBe(missed.id);
}

test('a new student has one first step, before any download', async ({ student }) => {
  await student.install({ download: false });
  await expect(tasksOf(student)).toHaveText([
    new RegExp(`^Start here${titles.lessons['signed-numbers']}.*builds on this.*7 min$`),
    /^Find my level.*11 min$/,
    new RegExp(`^${titles.lessons['order-of-operations']}`),
  ]);

  await tasksOf(student).first().click();
  await student.readUpToPractice('signed-numbers');
  await student.answer();
  await student.tap('Close');
  await expect(tasksOf(student).first()).toContainText('Continue your lesson');

  await student.openTab('Progress');
  await expect(student.button(/1 of 1 right\. Too little to tell$/)).toBeVisible();
});

test('a weak student is let off early and sent to the foundations', async ({ student }) => {
  await student.install();
  await takeLevelCheck(student, ['wrong', 'skip', 'wrong', 'skip', 'skip', 'skip']);

  const firstLessons = ['signed-numbers', 'order-of-operations', 'equivalent-fractions'];
  const names = firstLessons.map((id) => titles.lessons[id]);
  await expect(student.text(/Everyone starts somewhere/)).toBeVisible();
  await expect(tasksOf(student)).toContainText(names);
  await student.tap('Done');
  await expect(student.text('Today')).toBeVisible();
  await expect(tasksOf(student)).toContainText(names);

  await student.openTab('Practice');
  await expect(student.button('Practice my mistakes. 2 questions to clear')).toBeVisible();
});

test('a strong student meets hard questions, then hard drills', async ({ student }) => {
  await student.install();
  const difficulties = await takeLevelCheck(student, Array(16).fill('right'));

  expect(difficulties.join('')).toMatch(/^1\d{2}3{13}$/);
  await expect(student.text('What went well')).toBeVisible();
  await expect(tasksOf(student)).toHaveCount(3);
  await student.tap('Done');

  await student.button(/^Start here: Hard drill: .* on the test; you got 1 of 1$/).click();
  expect((await student.currentQuestion()).difficulty).toBe(3);
});

test('misses on slope lead back to negative numbers, and show in the report', async ({
  student,
  page,
}) => {
  await student.install();
  await student.takeLesson('slope', { misses: 6 });
  const stepBack = tasksOf(student).filter({ hasText: titles.lessons['signed-numbers'] });
  await expect(stepBack).toContainText(`Makes “${titles.lessons.slope}” easier`);

  await student.openTab('Progress');
  await expect(student.button('Drill: Linear functions. 1 of 7 right. Needs work')).toBeVisible();
  await pick(student, 'Lessons');
  await expect(student.button(`${titles.lessons.slope}. 1 of 7 right. Needs work`)).toBeVisible();

  await student.sql(`INSERT INTO testSessions
    (id, kind, questionIds, startedAt, durationSec, status, rawCorrect, rangeLow, rangeHigh)
    VALUES ('t', 'module', '[]', '2027-01-04T12:00:00.000Z', 2100, 'submitted', 9, 400, 480)`);
  const shared = page.waitForEvent('dialog').then(async (sheet) => {
    await sheet.dismiss();
    return sheet.message().split('\n');
  });
  await student.card('Share my progress').click();
  expect(await shared).toEqual(
    expect.arrayContaining([
      'SAT math progress for ana_22',
      '• Module simulation: 400–480. Jan 4 · 9 of 22 right',
      '• Linear functions: Needs work (1 of 7 right)',
      'Missed questions still to clear: 6',
    ]),
  );
});

test('"Try one like it" leaves the counts of a lesson and a drill alone', async ({ student }) => {
  await student.install();
  await tasksOf(student).first().click();
  await student.readUpToPractice('signed-numbers');
  await missThenTryOne(student);
  expect(await student.finishPractice()).toHaveLength(6);
  await expect(student.text('6/7')).toBeVisible();
  expect(await student.sql('SELECT xp FROM profile')).toEqual([{ xp: 90 }]);
  await student.tap('Continue');

  await student.openTab('Progress');
  await student.card('Drill: Foundations. 7 of 8 right').click();
  await missThenTryOne(student);
  for (let count = 1; count < 10; count += 1) await student.answer();
  await expect(student.text('9/10')).toBeVisible();
  expect(await student.sql('SELECT answered, correct FROM finishedDrills')).toEqual([
    { answered: 10, correct: 9 },
  ]);
});

test('a mistake still takes two right answers, then returns with fresh numbers', async ({
  student,
  page,
}) => {
  await page.clock.setSystemTime(new Date(2027, 2, 10, 15));
  await student.install();
  const [missed] = await student.takeLesson('signed-numbers', { misses: 1 });
  await student.openTab('Practice');
  await student.card('Practice my mistakes').click();
  await missThenTryOne(student);
  expect([(await student.answer()).id, (await student.answer()).id]).toEqual([
    missed.id,
    missed.id,
  ]);
  await expect(student.text('All clear')).toBeVisible();

  await page.clock.setSystemTime(new Date(2027, 2, 13, 9));
  await student.launch();
  await student.card('After that: Fresh numbers').click();
  const fresh = await student.answer();
  expect(fresh.templateId).toBe(missed.templateId);
  expect(fresh.id).not.toBe(missed.id);
  await student.tap('Done');
  await expect(page.getByTestId('today')).not.toContainText('Fresh numbers');
});

test('mixed practice asks ten questions across skills', async ({ student }) => {
  await student.install();
  await student.openTab('Practice');
  await student.card('Mixed practice').click();
  const skillIds = new Set();
  for (let count = 0; count < 10; count += 1) {
    skillIds.add((await student.answer({ right: count !== 3 })).skillId);
  }

  expect(skillIds.size).toBeGreaterThanOrEqual(5);
  await expect(student.text('9/10')).toBeVisible();
});

test('a test date paces the card and schedules a module simulation', async ({ student, page }) => {
  const card = page.getByTestId('today');
  await page.clock.setSystemTime(new Date(2027, 1, 20, 15));
  await student.install();
  await student.tap('Set a plan');
  await pick(student, '10');
  await student.tap('Next month');
  await pick(student, 'Saturday, March 13');
  await expect(student.text('Next module simulation: Saturday, February 27')).toBeVisible();
  await student.tap('Done');

  await expect(student.button('21 days to go')).toBeVisible();
  await expect(card).toContainText('0 of 10 min');
  await expect(card).toContainText('about 15 lessons of the 109 you still need will fit');
  await expect(student.card('If you have time')).toHaveCount(2);

  await page.clock.setSystemTime(new Date(2027, 1, 27, 15));
  await student.launch();
  await expect(tasksOf(student).first()).toContainText(/Module simulation.*35 min/);

  await student.openTab('Profile');
  await student.tap('Study plan. Test date: Saturday, March 13');
  await student.tap('Remove the date');
  await student.tap('Done');
  await student.openTab('Learn');
  await expect(card).not.toContainText(/Module simulation|will fit/);
});
