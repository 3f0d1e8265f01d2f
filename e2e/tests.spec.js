import { Grapher, openCalculator } from './support/Grapher.js';
import { titles } from './support/Student.js';
import { FAILED_REQUEST, expect, test } from './support/fixtures.js';
import {
  answerQuestions,
  chooseTest,
  goToQuestion,
  startTest,
  submitTest,
} from './support/testTaking.js';

const isChoice = ({ type }) => type !== 'gridIn';

async function moveClock(page, minutes) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
}

async function backgroundFor(page, minutes) {
  const setVisibility = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  await page.evaluate(setVisibility, 'hidden');
  await moveClock(page, minutes);
  await page.evaluate(setVisibility, 'visible');
}

async function shownRange(page) {
  const [low, high] = (await page.getByTestId('test-score').innerText()).split('–').map(Number);
  return { low, high };
}

test.beforeEach(async ({ student, page }) => {
  await page.clock.setSystemTime(new Date(2027, 2, 10, 9));
  await student.install();
});

for (const right of [0, 8]) {
  test(`acceptance 5: a module with ${right} answers expires in the background`, async ({
    student,
    page,
  }) => {
    await startTest(student, 'Module simulation');
    await answerQuestions(student, { right });

    await backgroundFor(page, 40);

    await expect(student.text('Time ran out')).toBeVisible();
    await expect(student.text('Estimated score')).toBeVisible();
    await expect(student.text(`${right}/22`)).toBeVisible();
    const { low, high } = await shownRange(page);
    expect(high - low).toBe(80);
    expect(low).toBeGreaterThanOrEqual(200);
    expect(high).toBeLessThanOrEqual(800);
    expect(await student.sql('SELECT status FROM testSessions')).toEqual([{ status: 'expired' }]);
  });
}

test('acceptance 7: a lesson, a mini-test and its plot work in airplane mode', async ({
  student,
  page,
  context,
  consoleErrors,
}) => {
  consoleErrors.expects(FAILED_REQUEST);
  // On the web the large libraries are files of their own, which a phone would already hold.
  await openCalculator(student);
  await student.tap('7');
  await expect(page.getByRole('math')).toBeVisible();
  await context.setOffline(true);
  await student.tap('Back');

  await student.openTab('Learn');
  await student.takeLesson('slope');
  await startTest(student, 'Mini-test');
  await student.tap('Calculator');
  const grapher = new Grapher(student);
  await grapher.graph('y=x^2');
  await expect(grapher.curve(1)).toBeVisible();
  await student.tap('Calculator');
  await answerQuestions(student, { right: 10 });
  await submitTest(student);

  await expect(page.getByTestId('test-score')).toHaveText('100%');
});

test('leaving asks first, and a relaunch resumes with everything and the right time', async ({
  student,
  page,
}) => {
  await startTest(student, 'Module simulation');
  await student.tap('Next');
  await goToQuestion(student, isChoice);
  const { id, options, answer } = await student.respond();
  const letter = options[0].id === answer[0] ? 'B' : 'A';
  await page.getByRole('switch', { name: 'Cross out options' }).click();
  await student.tap(`Cross out ${letter}`);
  await page.getByRole('switch', { name: 'Flag for review' }).click();
  await expect(page.getByRole('radio', { name: /Right answer/ })).toHaveCount(0);
  await student.tap('Leave test');
  await student.tap('Leave');
  await expect(student.card('Resume test')).toContainText('1 of 22 answered');

  await moveClock(page, 10);
  await student.launch();

  expect((await student.currentQuestion()).id).toBe(id);
  await expect(page.getByTestId(`option:${answer[0]}`)).toBeChecked();
  await expect(student.button(`Bring back ${letter}`)).toBeVisible();
  await expect(page.getByTestId('countdown')).toHaveText(/^2[34]:\d\d$/);
  await student.tap('Review');
  await expect(student.button(/answered, flagged$/)).toHaveCount(1);
  await expect(student.button(/blank$/)).toHaveCount(21);
});

test('a hidden timer returns with a warning, and the test submits itself at zero', async ({
  student,
  page,
}) => {
  await chooseTest(student, 'Mini-test');
  await page.getByRole('radio', { name: '1.5×' }).click();
  await student.tap('Start test');
  await student.respond();
  await student.tap(/Hide timer$/);
  await expect(page.getByTestId('countdown')).toBeHidden();

  await moveClock(page, 13);
  await expect(student.text('Less than 5 minutes left.')).toBeVisible();
  await expect(page.getByTestId('countdown')).toHaveText(/^4:\d\d$/);
  await student.tap('Reference formulas');
  await expect(page.getByLabel('A cone with radius r and height h.')).toBeVisible();
  await moveClock(page, 5);

  await expect(page.getByTestId('test-score')).toHaveText('10%');
  await expect(student.text('Extended time 1.5×')).toBeVisible();
  await student.tap('Done');
  const studied = async () => (await student.sql('SELECT total(seconds) AS n FROM studyLog'))[0].n;
  await expect.poll(studied).toBeGreaterThanOrEqual(240);
});

test('a wrong answer is explained, links to its lesson and joins the mistakes', async ({
  student,
  page,
}) => {
  await startTest(student, 'Mini-test');
  await answerQuestions(student, { right: 2 });
  await goToQuestion(student, isChoice);
  const missed = await student.respond({ right: false });
  await submitTest(student);
  await expect(student.text('+10')).toBeVisible();

  await student.tap(/^Question \d+: Wrong/);
  await expect(page.getByRole('radio', { name: /Your answer, wrong/ })).toBeVisible();
  for (const part of [/^Right answer$/, /^Why not [A-D]$/, 'How to solve it', /^Time spent \d/]) {
    await expect(student.text(part)).toBeVisible();
  }
  await student.tap(`Open the lesson. ${titles.lessons[missed.lessonId]}`);
  await expect(student.button('Show me how')).toBeVisible();

  expect(await student.sql('SELECT questionId FROM mistakes')).toEqual([{ questionId: missed.id }]);
});

test('a full section waits at its break, then gives one estimate and charts it', async ({
  student,
  page,
}) => {
  await startTest(student, 'Full math section');
  await answerQuestions(student, { right: 18 });
  await submitTest(student);
  await expect(student.text('Module 1 is done')).toBeVisible();

  await moveClock(page, 90);
  await student.launch();
  await chooseTest(student, 'Module 2 is waiting');
  await student.tap('Begin module 2');
  await expect(page.getByTestId('countdown')).toHaveText(/^3[45]:\d\d$/);
  await answerQuestions(student, { right: 3 });
  await submitTest(student);

  for (const part of ['21/44', 'Harder module 2', 'not calibrated on real students']) {
    await expect(student.text(part)).toBeVisible();
  }
  const { low, high } = await shownRange(page);
  await student.tap('Done');
  await expect(page.getByRole('img', { name: `Mar 10: ${low} to ${high}` })).toBeVisible();
  await expect(student.card(`Full math section: ${low}–${high}`)).toBeVisible();
});

test('a test begun by accident can be discarded', async ({ student }) => {
  await startTest(student, 'Module simulation');

  await student.tap('Leave test');
  await student.tap('Discard test');

  await expect(student.card('Module simulation.')).toBeVisible();
  await expect(student.text('Take a test and your result')).toBeVisible();
});
