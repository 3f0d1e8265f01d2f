import { builtPack, course } from '../test/support/builtCourse.js';
import { titles } from './support/Student.js';
import { FAILED_REQUEST, expect, test } from './support/fixtures.js';

test('acceptance 1: a new student sees five units at 0%, with nothing locked', async ({
  student,
}) => {
  await student.launch();
  await student.signUp('ana_22');
  const shown = await student.text(/^[\d.]+ [kM]B$/).innerText();
  const shownBytes = parseFloat(shown) * (shown.endsWith('MB') ? 1e6 : 1e3);
  expect(shownBytes / builtPack().sizeBytes).toBeCloseTo(1, 1);
  await student.tap('Download now');

  await expect(student.button(/, 0% complete$/)).toHaveCount(5);
  for (const unit of course.catalogue.units) {
    const lessons = course.catalogue.lessons.filter(({ unitId }) => unitId === unit.id);
    await student.openLesson(lessons.at(-1).id);
    await expect(student.button('Show me how')).toBeVisible();
    await student.tap('Close');
    await expect(student.button(/\. (Not started|In progress)$/)).toHaveCount(lessons.length);
    await student.tap('Back');
  }
});

test('Welcome stops a student under 13, and names what is wrong with a username', async ({
  student,
  page,
}) => {
  await student.launch();
  await page.getByLabel('Username').fill('ana_22');
  await student.tap('Get started');
  await expect(student.text('Tell us your age group first.')).toBeVisible();

  await page.getByRole('radio', { name: 'Under 13' }).click();
  await expect(student.text(/so you can’t continue/)).toBeVisible();
  await expect(student.button('Get started')).toBeHidden();

  await student.signUp('an');
  await expect(student.text(/at least 3 characters/)).toBeVisible();
  await student.signUp('ana-22');
  await expect(student.text(/can’t have “-”/)).toBeVisible();

  await student.signUp('  José_22 ');
  await student.tap('Later');
  await student.launch();
  await expect(student.text('Hi, José_22')).toBeVisible();
});

test('after Later, a shipped lesson opens, and any other opens after the download', async ({
  student,
  page,
}) => {
  await student.install({ download: false });
  await student.openLesson('signed-numbers');
  await student.tap('Close');

  await student.tap(`${titles.lessons.slope}. Not started. Needs the course download`);
  await student.tap('Download now');

  await expect(page.getByRole('heading', { name: titles.lessons.slope })).toBeVisible();
});

test('a failed download offers Retry', async ({ student, page, consoleErrors }) => {
  consoleErrors.expects(FAILED_REQUEST);
  await page.route('**/*.zip', (route) => route.abort(), { times: 1 });
  await student.launch();
  await student.signUp();

  await student.tap('Download now');
  await expect(student.text(/can’t reach the internet/)).toBeVisible();
  await student.tap('Retry');

  await expect(student.text('Hi, ana_22')).toBeVisible();
});
