import { course } from '../test/support/builtCourse.js';
import { KeyboardStudent } from './support/KeyboardStudent.js';
import { axeFaults, layoutFaults } from './support/accessFaults.js';
import { SMALL_PHONE } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';
import { enlargeText } from './support/largeText.js';
import { answerQuestions, submitTest } from './support/testTaking.js';
import { TOURS } from './support/tours/index.js';
import { installVoices } from './support/voices.js';

const TABLET = { viewport: { width: 820, height: 1180 } };

test.use({ reducedMotion: 'reduce' });

function testEveryScreen(claim, faultsOf) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name}: ${claim}`, async ({ student, page, app, api, consoleErrors }) => {
      await installVoices(page, ['en-US']);
      const see = async (place) => expect.soft(await faultsOf(page), place).toEqual([]);
      await tour(student, see, { app, api, consoleErrors });
    });
  }
}

test.describe('on a tablet', () => {
  test.use(TABLET);
  testEveryScreen('axe passes, keys are 44 points, and all is in one column', async (page) => [
    ...(await axeFaults(page)),
    ...(await layoutFaults(page)),
  ]);
});

test.describe('with text at 200% on a 320-point screen', () => {
  test.use({ ...SMALL_PHONE, isMobile: true });
  test.beforeEach(({ page }) => enlargeText(page, 2));

  testEveryScreen('keys are 44 points, and nothing is cut or out of reach', layoutFaults);

  test('words and math both grow', async ({ student, page }) => {
    await student.install();
    const oneLine = await student.text(/^0%$/).first().boundingBox();
    expect(oneLine.height).toBe(2 * 22);

    await student.openLesson('signed-numbers');
    await student.readUpToPractice('signed-numbers');
    await student.tap('Reference formulas');
    const circleArea = await page.getByRole('dialog').getByRole('math').first().boundingBox();
    expect(circleArea.width).toBeGreaterThan(120);
  });
});

test.describe('with a keyboard and spoken names alone', () => {
  let student;
  test.beforeEach(async ({ student: withPointer, page, app, api }) => {
    await withPointer.install();
    student = new KeyboardStudent(page, { appUrl: app.url, apiUrl: api.url });
  });

  test('a lesson with a slider’s goal, ordering and matching is finished', async ({ page }) => {
    const { worked } = course.lesson('quadratic-models');
    await student.openLesson('quadratic-models');
    for (const index of worked.keys()) await student.tap(index === 0 ? 'Show me how' : 'Next');

    await expect(page.getByRole('status', { name: /^Try it/ })).toBeVisible();
    await expect(async () => {
      await student.tap(/^Increase/);
      await expect(page.getByRole('status', { name: /^Found it/ })).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 30_000 });
    await student.tap('Start practice');

    const types = (await student.finishPractice()).map(({ type }) => type);
    expect(types).toEqual(expect.arrayContaining(['orderSteps', 'matchPairs']));
    expect(await student.sql('SELECT * FROM mistakes')).toEqual([]);
  });

  test('a solid is turned, and its lesson finished', async () => {
    await student.openLesson('prisms-and-cylinders');
    await student.tap('Show me how');
    await expect(student.button('Reset the view')).toBeDisabled();
    await student.tap('Turn left');
    await expect(student.button('Reset the view')).toBeEnabled();

    await student.tap('Back');
    await student.readUpToPractice('prisms-and-cylinders');
    await student.finishPractice();
    expect(await student.sql('SELECT * FROM mistakes')).toEqual([]);
  });

  test('a mini-test is finished', async ({ page }) => {
    await student.openTab('Tests');
    await student.tap(/^Mini-test\./);
    await student.tap('Start test');
    await answerQuestions(student, { right: 10 });
    await submitTest(student);
    await expect(page.getByTestId('test-score')).toHaveText('100%');
  });
});

test.describe('reading aloud', () => {
  test('it speaks math in words, and stops on request, at the next step and on leaving', async ({
    student,
    page,
  }) => {
    const beingSaid = await installVoices(page, ['de-DE', 'en-GB', 'en-US']);
    const reading = (words) => ({ lang: 'en-US', text: expect.stringMatching(words) });
    await student.install();
    await student.openLesson('function-notation');

    await student.tap('Read aloud');
    await expect.poll(beingSaid).toEqual(reading(/tickets/));
    await student.tap('Show me how');
    await expect.poll(beingSaid).toBeNull();

    for (const leaving of ['Stop reading aloud', 'Next', 'Close']) {
      await student.tap('Read aloud');
      await expect.poll(beingSaid).toEqual(reading(/f of \w+ equals/));
      await student.tap(leaving);
      await expect.poll(beingSaid).toBeNull();
    }
  });

  test('it is not offered without a voice for the lesson’s language', async ({ student, page }) => {
    await installVoices(page, ['de-DE']);
    await student.install();
    await student.openLesson('function-notation');
    await student.tap('Show me how');
    await expect(student.button('Next')).toBeVisible();
    await expect(student.button('Read aloud')).toBeHidden();
  });
});
