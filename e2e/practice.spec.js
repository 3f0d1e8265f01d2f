import { titles } from './support/Student.js';
import { expect, test } from './support/fixtures.js';

async function startDrill(student) {
  await student.openTab('Practice');
  await student.card('Algebra.').click();
  await student.card(`Drill: ${titles.skills.foundations}`).click();
}

test('acceptance 4: a missed question clears after two right answers', async ({ student }) => {
  await student.install();
  await student.openTab('Practice');
  await student.tap('Practice my mistakes. No missed questions yet');
  await expect(student.text(/Get it right twice/)).toBeVisible();
  await student.tap('Back');
  await student.openTab('Learn');
  const [missed] = await student.takeLesson('signed-numbers', { misses: 2 });

  await student.openTab('Practice');
  await student.tap('Practice my mistakes. 2 questions to clear');
  expect((await student.check()).id).toBe(missed.id);
  await expect(student.text('1 of 2 right')).toBeVisible();
  await student.moveOn();
  await student.answer({ right: false });
  expect((await student.check()).id).toBe(missed.id);
  await expect(student.text('Cleared, +15 XP')).toBeVisible();
  await student.tap('Close');

  await expect(student.button('Practice my mistakes. 1 question to clear')).toBeVisible();
});

test('acceptance 6: ten answers today make a streak of 3 into 4', async ({ student, page }) => {
  await page.clock.setSystemTime(new Date(2027, 2, 10, 15));
  await student.install();
  await student.sql(
    "INSERT INTO countedDays VALUES ('2027-03-07'), ('2027-03-08'), ('2027-03-09')",
  );
  await student.launch();
  await expect(student.button(/^3-day streak\. .* 10 more questions/)).toBeVisible();

  await startDrill(student);
  const difficulties = [];
  for (let count = 1; count < 10; count += 1) {
    difficulties.push((await student.answer({ right: count !== 4 })).difficulty);
  }
  await student.check();
  await expect(student.text('4-day streak')).toBeVisible();
  await student.moveOn();

  expect(difficulties.join('')).toBe('123323333');
  await expect(student.text('9/10')).toBeVisible();
  await student.tap('Done');
  await expect(student.button(/^4-day streak\. Today counts/)).toBeVisible();
});

test('a wrong answer in a hard drill links to its lesson, and the drill waits', async ({
  student,
  page,
}) => {
  await student.install();
  await student.openTab('Practice');
  await page.getByRole('radio', { name: 'Hard only' }).click();
  await startDrill(student);

  const { lessonId, difficulty } = await student.check({ right: false });
  await student.tap(`Lesson: ${titles.lessons[lessonId]}`);
  await expect(student.button('Show me how')).toBeVisible();
  await student.tap('Close');
  await student.moveOn();

  expect([difficulty, (await student.currentQuestion()).difficulty]).toEqual([3, 3]);
});

test('Progress guides a new student, then shows time and accuracy', async ({ student, page }) => {
  await page.clock.install({ time: new Date(2027, 2, 10, 15) });
  await student.install();
  await student.openTab('Progress');
  await expect(student.text(/will add up here/)).toBeVisible();
  await expect(student.text('Your first one is a single lesson away.')).toBeVisible();
  await expect(student.text(/NaN|undefined/)).toHaveCount(0);

  await startDrill(student);
  await student.answer();
  await page.clock.fastForward('30:00');
  await student.check({ right: false });
  await student.tap('Close');
  await student.openTab('Progress');

  await expect(page.getByRole('img', { name: 'Wednesday. 2 min' })).toBeVisible();
  await student.card(`Drill: ${titles.skills.foundations}. 1 of 2 right`).click();
  expect((await student.currentQuestion()).skillId).toBe('foundations');
});
