import { openPack } from '../src/course/index.js';
import { builtPack, course } from '../test/support/builtCourse.js';
import { FAILED_REQUEST, expect, test } from './support/fixtures.js';
import {
  installLanguage,
  openLanguages,
  switchLanguage,
  wordsIn,
  wordsOf,
} from './support/languages.js';
import { answerQuestions, goToQuestion, startTest } from './support/testTaking.js';

const [es, ar] = ['es', 'ar'].map(wordsIn);

const progressOf = (student) =>
  Promise.all(
    ['xp FROM profile', '* FROM attempts', '* FROM mistakes', '* FROM badgeAwards'].map((what) =>
      student.sql(`SELECT ${what}`),
    ),
  );

test('acceptance 9: Spanish shows with no restart, and progress is unchanged', async ({
  student,
  page,
}) => {
  await student.install();
  await student.takeLesson('signed-numbers', { misses: 1 });
  const progress = await progressOf(student);
  const loadedAt = await page.evaluate(() => performance.timeOrigin);

  await openLanguages(page);
  await expect(page.getByRole('radio')).toHaveCount(30);
  await page.getByLabel('Search languages').fill('espanol');
  await page.getByRole('radio').click();
  await expect(student.text(es('language.pack.title'))).toBeVisible();
  await expect(student.text(/^\d(,\d)?\sMB$/)).toBeVisible();
  await student.tap(es('common.later'));

  await expect(student.text('Hola, ana_22')).toBeVisible();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadedAt);
  expect(await progressOf(student)).toEqual(progress);

  await student.launch();
  await expect(student.text('Hola, ana_22')).toBeVisible();
});

test('Arabic and back in a test: direction follows, and answers and timer are kept', async ({
  student,
  page,
}) => {
  const sideOf = async (name) =>
    (await student.button(name).boundingBox()).x < 195 ? 'left' : 'right';
  const session = () =>
    student.sql('SELECT startedAt, questionIds, items, flagged, position FROM testSessions');
  await student.install();
  await startTest(student, 'Mini-test');
  await answerQuestions(student, { right: 1 });
  await goToQuestion(student, ({ type }) => type !== 'gridIn');
  const question = await student.respond();
  const picked = page.getByTestId(`option:${question.answer[0]}`);
  await page.getByRole('switch', { name: 'Flag for review' }).click();
  await expect(page.getByTestId('countdown')).toHaveText(/^11:/);
  const [before, timeBefore] = [await session(), await page.getByTestId('countdown').innerText()];

  await installLanguage(student, 'ar');
  expect(await sideOf(ar('exam.sitting.leave'))).toBe('right');
  await expect(picked).toBeChecked();
  await expect(page.getByRole('switch', { name: ar('exam.sitting.flag') })).toBeChecked();

  await switchLanguage(page, 'en');
  expect(await sideOf('Leave test')).toBe('left');
  await expect(picked).toBeChecked();
  expect(await session()).toEqual(before);
  expect((await page.getByTestId('countdown').innerText()) <= timeBefore).toBe(true);
});

test('a lesson changes language under a draft, and one tap adds the English', async ({
  student,
  page,
}) => {
  await student.install();
  await student.openLesson('slope');
  await student.readUpToPractice('slope');
  const { id, prompt, solutionSteps } = await student.respond({ right: false });

  await installLanguage(student, 'es');
  const translated = openPack(builtPack('es').bytes).question(id);
  await expect(student.questionView()).toContainText(wordsOf(translated.prompt));
  await expect(student.questionView()).not.toContainText(wordsOf(prompt));

  await page.getByRole('switch', { name: es('language.english.show') }).click();
  await expect(student.questionView()).toContainText(wordsOf(translated.prompt));
  await expect(student.questionView()).toContainText(wordsOf(prompt));

  await student.tap(es('question.check'));
  await expect(page.getByTestId('feedback:wrong')).toBeVisible();
  await expect(page.getByTestId('solution-steps')).toContainText(wordsOf(solutionSteps.join('\n')));
});

test('a question explains the test words it uses', async ({ student, page }) => {
  await student.install();
  await startTest(student, 'Module simulation');
  await goToQuestion(student, ({ id }) => course.glossaryFor(id).length > 0);
  const [{ term, meaning }] = course.glossaryFor((await student.currentQuestion()).id);

  await student.tap('Test words');

  await expect(page.getByRole('heading', { name: term, exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText(wordsOf(meaning));
});

test.describe('on a phone set to Mexican Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish, and a test can be taken in English', async ({
    student,
    page,
  }) => {
    await student.launch();
    await page.getByRole('radio', { name: es('welcome.age.yes') }).click();
    await page.getByRole('textbox').fill('ana_22');
    await student.tap(es('welcome.start'));
    await student.tap(es('download.now'));
    await student.openTab(es('tabs.Tests'));
    await student.card(es('exam.kinds.miniTest.title')).click();
    await page.getByRole('radio', { name: es('language.english.name') }).click();
    await student.tap(es('exam.start.begin'));
    const { prompt } = await student.currentQuestion();

    await student.launch();
    await expect(student.button(es('exam.next'))).toBeVisible();
    await expect(student.questionView()).toContainText(wordsOf(prompt));
  });
});

test('Profile lists each pack, and says when the course is not in a language', async ({
  student,
  page,
  consoleErrors,
}) => {
  consoleErrors.expects(FAILED_REQUEST);
  await page.route('**/packs/uz/latest', (route) =>
    route.fulfill({ status: 404, json: { code: 'noPack' } }),
  );
  await student.install();
  await student.openTab('Profile');
  await installLanguage(student, 'es');
  await switchLanguage(page, 'uz');

  await expect(student.text(wordsIn('uz')('language.pack.none'))).toBeVisible();
  await expect(page.getByTestId(/^pack:/)).toContainText(['English', 'Español']);
});
