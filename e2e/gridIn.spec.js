import { course } from '../test/support/builtCourse.js';
import { expect, test } from './support/fixtures.js';

const half = course
  .templates()
  .filter(({ type }) => type === 'gridIn')
  .flatMap(({ id }) => course.variants(id))
  .find(({ answer }) => ['1/2', '0.5'].includes(String(answer)));

async function openHalf(student) {
  await student.sql(
    `INSERT OR REPLACE INTO mistakes
       (questionId, firstMissedAt, resolvedCorrectCount, status, timesPractised)
     VALUES (?, '2027-01-04T15:00:00.000Z', 0, 'open', 0)`,
    [half.id],
  );
  await student.openTab('Practice');
  await student.card('Practice my mistakes').click();
  return student.questionView().getByRole('textbox');
}

test('acceptance 3: every form of one half is right, and malformed entries get a hint', async ({
  student,
  page,
}) => {
  await student.install();
  const field = await openHalf(student);
  const attempts = () => student.sql('SELECT correct FROM attempts');

  for (const [entry, hint] of [
    ['1 1/2', /mixed number/i],
    ['3/0', /\b(0|zero)\b/],
  ]) {
    await field.fill(entry);
    await student.tap('Check');
    await expect(page.getByRole('alert')).toHaveText(hint);
  }
  expect(await attempts()).toEqual([]);

  for (const [index, entry] of ['1/2', '.5', '2/4'].entries()) {
    await field.fill(entry);
    await student.tap('Check');
    await expect(page.getByTestId('feedback:correct')).toBeVisible();
    await student.moveOn();
    expect(await attempts()).toEqual(Array(index + 1).fill({ correct: 1 }));
    await student.tap('Close');
    await openHalf(student);
  }
});
