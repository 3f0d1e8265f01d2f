import { expect } from '@playwright/test';

import { course } from '../../../test/support/builtCourse.js';
import { Grapher, openCalculator } from '../Grapher.js';
import { titles } from '../Student.js';
import { answerQuestions, chooseTest, submitTest } from '../testTaking.js';
import { seeOverlay } from './overlay.js';

export async function lesson(student, see) {
  await student.install();
  await student.openLesson('signed-numbers');
  await expect(student.button('Show me how')).toBeVisible();
  await see('story');
  await student.readUpToPractice('signed-numbers');
  await student.tap('Hint');
  await student.tap('Check');
  await see('hint and nothing picked');
  await seeOverlay(student, see, 'Reference formulas');
  await student.tap('Calculator');
  await see('calculator over a question');
  await student.tap('Close the calculator');

  let right = false;
  while (!(await student.button('Finish lesson').isVisible())) {
    const { type } = await student.respond({ right });
    await see(type);
    await student.tap('Check');
    await see(`${type}, checked`);
    await student.moveOn();
    right = !right;
  }
  await see('review');
  await student.tap('Finish lesson');
  await expect(student.text('Lesson complete')).toBeVisible();
  await see('lesson result');
}

export async function workedSteps(student, see) {
  await student.install();
  for (const id of [
    'slope',
    'function-notation',
    'prisms-and-cylinders',
    'radians-and-unit-circle',
  ]) {
    await student.openLesson(id);
    await student.tap('Show me how');
    for (let step = 1; step < course.lesson(id).worked.length; step += 1) await student.tap('Next');
    await see(id);
    await student.tap('Close');
    await student.tap('Back');
  }
  await student.openLesson('calculator-sliders');
  await student.tap('Show me how');
  await student.tap('Try it on the calculator');
  await see('calculator under a step');
}

export async function practice(student, see) {
  await student.install();
  await student.openTab('Practice');
  await student.card('Practice my mistakes').click();
  await see('no mistakes');
  await student.tap('Back');
  await student.card('Algebra.').click();
  await see('drill picker');
  await student.card(`Drill: ${titles.skills.foundations}`).click();
  await student.check({ right: false });
  await see('drill');
  await student.moveOn();
  while (await student.questionView().isVisible()) await student.answer();
  await see('drill summary');
  await student.tap('Done');
  await student.card('Practice my mistakes').click();
  await student.check();
  await see('mistake');
  await student.tap('Close');

  await openCalculator(student);
  await student.page.getByRole('textbox', { name: 'Calculation' }).fill('3/8');
  await student.tap('Enter');
  await see('scientific calculator');
  await new Grapher(student).graph('y=x^2', 'y=kx+2');
  await see('graph');
  for (const name of ['Add a table', 'Key points', 'Set the window']) {
    await student.tap(name);
    await see(name);
  }
}

export async function tests(student, see) {
  await student.install();
  await chooseTest(student, 'Full math section');
  await see('test intro');
  await student.tap('Start test');
  await answerQuestions(student, { right: 2, wrong: 1 });
  await student.page.getByRole('switch', { name: 'Flag for review' }).click();
  await see('test question');
  await seeOverlay(student, see, 'Leave test');
  while (!(await student.button('Test words').isVisible())) await student.tap('Next');
  await seeOverlay(student, see, 'Test words');
  await student.tap('Review');
  await see('check your work');
  await submitTest(student);
  await expect(student.button('Begin module 2')).toBeVisible();
  await see('break');
  await seeOverlay(student, see, 'Stop here');
  await student.tap('Begin module 2');
  await answerQuestions(student, { right: 1 });
  await submitTest(student);
  await expect(student.page.getByTestId('test-score')).toBeVisible();
  await see('test result');
  await student
    .button(/: Wrong/)
    .first()
    .click();
  await see('answer review');
  await student.launch();
  await student.openTab('Tests');
  await see('past tests');
}
