import { gradeResponse, optionsOnSide } from '../../src/rules/questionTypes.js';

export { rightResponse } from '../../src/rules/questionTypes.js';

const QUESTION_PREFIX = 'question:';

/** The test ids to tap, in order, to enter a response. */
export function tapsFor(question, response) {
  if (question.type === 'gridIn') {
    return [...response.replace('-', '−')].map((character) => `keypad:${character}`);
  }
  const pairs = () =>
    optionsOnSide(question, 'left').flatMap(({ id }, row) =>
      response[row] ? [id, response[row]] : [],
    );
  return (question.type === 'matchPairs' ? pairs() : response).map((id) => `option:${id}`);
}

/** The id of the question on screen. */
export async function shownQuestionId(page) {
  const view = page.getByTestId(new RegExp(`^${QUESTION_PREFIX}`)).filter({ visible: true });
  return (await view.last().getAttribute('data-testid')).slice(QUESTION_PREFIX.length);
}

/** Enters a response into an unanswered question by tapping, in any language. It does not check. */
export async function enterResponse(page, question, response) {
  const view = page.getByTestId(QUESTION_PREFIX + question.id).last();
  if (question.type === 'gridIn') {
    const toggle = view.getByTestId('keypad:toggle');
    if ((await toggle.getAttribute('aria-expanded')) === 'false') await toggle.click();
  }
  for (const testId of tapsFor(question, response)) await view.getByTestId(testId).click();
}

/** A response that can be checked and is wrong. */
export function wrongResponse(question) {
  const { type, answer, options } = question;
  const candidates =
    type === 'gridIn'
      ? ['1', '2', '97']
      : [[...answer].reverse(), ...options.map((option) => [option.id])];
  return candidates.find((response) => gradeResponse(question, response).verdict === 'wrong');
}
