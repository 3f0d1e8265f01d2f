import { expect } from '@playwright/test';

/** From any tab to the page that describes the test. */
export async function chooseTest(student, title) {
  await student.openTab('Tests');
  await student.card(`${title}.`).click();
}

export async function startTest(student, title) {
  await chooseTest(student, title);
  await student.tap('Start test');
  await expect(student.text(/^Question 1 of/)).toBeVisible();
}

/** Answers from the question on screen, moving on after each. Resolves to those questions. */
export async function answerQuestions(student, { right = 0, wrong = 0 }) {
  const questions = [];
  while (questions.length < right + wrong) {
    questions.push(await student.respond({ right: questions.length < right }));
    await student.tap('Next');
  }
  return questions;
}

export async function submitTest(student) {
  if (await student.button('Review').isVisible()) await student.tap('Review');
  await student.tap('Submit');
}

export async function goToQuestion(student, matches) {
  while (!matches(await student.currentQuestion())) await student.tap('Next');
}
