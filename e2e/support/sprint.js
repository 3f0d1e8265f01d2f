import { course } from '../../test/support/builtCourse.js';
import { rightResponse, tapsFor } from './answering.js';

const labelled = (label) => `[role="button"][aria-label=${JSON.stringify(label)}]`;
const startingWith = (words) => `[role="button"][aria-label^=${JSON.stringify(words)}]`;
const withTestId = (testId) => `[data-testid=${JSON.stringify(testId)}]`;

/** Runs in the page. Taps each of `taps` once it shows, and resolves to the test id of `until`. */
async function tapInPage({ taps, until }) {
  const PATIENCE_MS = 30_000;

  async function shown(selector) {
    for (const start = performance.now(); performance.now() - start < PATIENCE_MS;) {
      await new Promise((resolve) => setTimeout(resolve));
      const found = [...document.querySelectorAll(selector)].find(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
      if (found) return found;
    }
    throw new Error(`${selector} never showed.`);
  }

  for (const selector of taps) (await shown(selector)).click();
  const { testid } = (await shown(until)).dataset;
  // Figures are drawn only once they have been measured.
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  document.querySelector('[data-testid="keypad:toggle"][aria-expanded="false"]')?.click();
  return testid;
}

/**
 * Takes a lesson from its unit's path and back, with every answer right. Tapping from inside the
 * page is several times quicker than Student, for tests that take many lessons.
 * `strings` is the interface's locale file.
 */
export async function sprintThroughLesson(page, lessonId, strings) {
  const tap = (taps, until) => page.evaluate(tapInPage, { taps, until });
  const stop = startingWith(strings.course.lessons[lessonId]);
  const [showMe, next, startPractice, finish, goOn] = [
    strings.lesson.showMe,
    strings.worked.next,
    strings.worked.startPractice,
    strings.lesson.finish,
    strings.common.continue,
  ].map(labelled);

  await tap([stop], showMe);
  for (const index of course.lesson(lessonId).worked.keys()) {
    await tap([index === 0 ? showMe : next], `${next}, ${startPractice}`);
  }

  const questions = [];
  const anyQuestion = '[data-testid^="question:"]';
  let testId = await tap([startPractice], anyQuestion);
  while (testId) {
    const question = course.question(testId.replace('question:', ''));
    questions.push(question);
    const taps = [...tapsFor(question, rightResponse(question)), 'check', 'continue'];
    testId = await tap(
      taps.map(withTestId),
      `${anyQuestion}:not(${withTestId(testId)}), ${finish}`,
    );
  }
  await tap([finish, goOn], stop);
  return questions;
}
