import { gradeGridIn, testDayForm } from './gridIn.js';
import { readEntry } from './gridInEntry.js';
import { shuffled } from './random.js';

const verdictOf = (isRight) => ({ verdict: isRight ? 'correct' : 'wrong' });
const sameOrder = (ids, others) =>
  ids.length === others.length && ids.every((id, index) => id === others[index]);

export const optionsOnSide = (question, side) =>
  question.options.filter((option) => option.side === side);

/** A shuffle that never lays the options out in the order of the answer. */
function scrambled(options, answer, random) {
  const [first, ...rest] = shuffled(options, random);
  const ids = [first, ...rest].map((option) => option.id);
  return sameOrder(ids, answer) ? [...rest, first] : [first, ...rest];
}

const choice = {
  empty: () => [],
  right: (question) => question.answer,
  validate: (_question, ids) => (ids.length === 0 ? 'empty' : undefined),
  grade: (question, ids) => verdictOf(sameOrder([...ids].sort(), [...question.answer].sort())),
  shuffle: (question, random) => shuffled(question.options, random),
};

const arrangement = (unfinishedCode) => ({
  right: (question) => question.answer,
  validate(question, ids) {
    const placed = ids.filter((id) => id !== null).length;
    if (placed === 0) return 'empty';
    return placed < question.answer.length ? unfinishedCode : undefined;
  },
  grade: (question, ids) => verdictOf(sameOrder(ids, question.answer)),
});

/** `validate` gives the code of what stops a response from being graded, if anything does. */
export const questionTypes = {
  mcq: choice,
  numericChoice: choice,
  multiSelect: choice,
  gridIn: {
    empty: () => '',
    right: (question) => testDayForm(question.answer[0]),
    validate: (_question, input) => readEntry(input).code,
    grade: (question, input) => gradeGridIn(input, question.answer),
    shuffle: (question) => question.options,
  },
  orderSteps: {
    ...arrangement('unplacedSteps'),
    empty: () => [],
    shuffle: (question, random) => scrambled(question.options, question.answer, random),
  },
  matchPairs: {
    ...arrangement('unmatchedRows'),
    empty: (question) => question.answer.map(() => null),
    shuffle: (question, random) => [
      ...optionsOnSide(question, 'left'),
      ...scrambled(optionsOnSide(question, 'right'), question.answer, random),
    ],
  },
};

export function emptyResponse(question) {
  return questionTypes[question.type].empty(question);
}

export function rightResponse(question) {
  return questionTypes[question.type].right(question);
}

/** Gives `{ verdict: 'empty' | 'invalid' | 'correct' | 'wrong', code? }`. */
export function gradeResponse(question, response) {
  const { validate, grade } = questionTypes[question.type];
  const code = validate(question, response);
  if (code === 'empty') return { verdict: 'empty' };
  return code ? { verdict: 'invalid', code } : grade(question, response);
}

/** Empty and invalid responses are never graded, and make no attempt. */
export const isGraded = (verdict) => verdict === 'correct' || verdict === 'wrong';

/** The same question, with the same ids and answer, and its options in a new order. */
export function reshuffleOptions(question, random) {
  return { ...question, options: questionTypes[question.type].shuffle(question, random) };
}
