import { SMALL_PHONE } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';
import { goToQuestion, startTest } from './support/testTaking.js';

test.use(SMALL_PHONE);
test.beforeEach(({ student }) => student.install());

test('a double tap on Check counts once and leaves the feedback up', async ({ student, page }) => {
  await student.openLesson('signed-numbers');
  await student.readUpToPractice('signed-numbers');
  const { id } = await student.respond({ right: false });

  await student.button('Check').dblclick();

  await expect
    .poll(() => student.sql('SELECT questionId FROM attempts'))
    .toEqual([{ questionId: id }]);
  await expect(page.getByTestId('feedback:wrong')).toBeInViewport();
  await expect(page.getByTestId(`question:${id}`)).toBeInViewport();
});

test('a grid-in takes a keyboard and its keypad together, with the field in sight', async ({
  student,
  page,
}) => {
  await startTest(student, 'Module simulation');
  await goToQuestion(student, ({ type }) => type === 'gridIn');
  const field = page.getByRole('textbox', { name: 'Your answer' });

  await page.keyboard.type('-3');
  await field.click();
  await student.tap('1');
  await student.tap('Fraction slash');
  await page.keyboard.type('2');

  await expect(field).toHaveValue('-31/2');
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('entry-preview').getByRole('math')).toHaveAccessibleName(
    /31 over 2/,
  );
});
