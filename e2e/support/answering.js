import { gradeResponse, optionsOnSide } from '../../src/rules/questionTypes.js';

export { rightResponse } from '../../src/rules/questionTypes.js';

const QUESTION_PREFIX = 'question:';

const tapOption = (view, id) => view.getByTestId(`option:${id}`).click();

async function tapInOrder(view, _question, ids) {
  for (const id of ids) await tapOption(view, id);
}

async function tapPairs(view, question, ids) {
  for (const [row, left] of optionsOnSide(question, 'left').entries()) {
    if (ids[row] !== null) await tapInOrder(view, question, [left.id, ids[row]]);
  }
}

async function tapKeypad(view, _question, entry) {
  const toggle = view.getByTestId('keypad:toggle');
  if ((await toggle.getAttribute('aria-expanded')) === 'false') await toggle.click();
  for (const character of entry.replace('-', '−')) {
    await view.getByTestId(`keypad:${character}`).click();
  }
}

const TAPS = { gridIn: tapKeypad, matchPairs: tapPairs };

/** The id of the question on screen. */
export async function shownQuestionId(page) {
  const view = page.getByTestId(new RegExp(`^${QUESTION_PREFIX}`)).filter({ visible: true });
  return (await view.last().getAttribute('data-testid')).slice(QUESTION_PREFIX.length);
}

/** Enters a response into an unanswered question by tapping, in any language. It does not check. */
export async function enterResponse(page, question, response) {
  const view = page.getByTestId(QUESTION_PREFIX + question.id).last();
  await (TAPS[question.type] ?? tapInOrder)(view, question, response);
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
