import { inEnglish } from '../builder/encode.js';
import { equivalent } from '../evaluator/index.js';
import { faultIf, formulasIn, messagesIn } from './walk.js';

const STANDS_OUT = 1.3;

const isOnlyMath = ({ text }) => messagesIn(text).length === 0 && formulasIn(text).length > 0;

/** Notation that the evaluator does not know, such as `AB \parallel CD`, has no value to compare. */
function haveSameValue(first, second) {
  try {
    return equivalent(inEnglish(first.text), inEnglish(second.text));
  } catch {
    return false;
  }
}

export function sameValueFaults({ type, options, answer }) {
  // The lines of one solution are all equivalent, and so may be the right options of a multiSelect.
  const mayBeEqual = (pair) =>
    type === 'orderSteps' ||
    (type === 'multiSelect' && pair.every(({ id }) => answer.includes(id)));
  const comparable = options.filter(isOnlyMath);

  return comparable
    .flatMap((first, index) => comparable.slice(index + 1).map((second) => [first, second]))
    .filter((pair) => pair[0].side === pair[1].side && !mayBeEqual(pair) && haveSameValue(...pair))
    .map(
      (pair) =>
        `the options ${inEnglish(pair.map(({ text }) => text)).join(' and ')} are equal in value`,
    );
}

/** Roughly the characters that a student sees: `{ key, others }`. */
export function optionLengths({ options, answer }) {
  const lengthOf = ({ text }) => inEnglish(text).replace(/\\[a-z]+|\\[()]|[{}^]/g, '').length;
  const key = options.find(({ id }) => id === answer[0]);
  return { key: lengthOf(key), others: options.filter((option) => option !== key).map(lengthOf) };
}

export function longKeyFaults(questions) {
  const standsOut = (question) => {
    if (
      question.type !== 'mcq' ||
      messagesIn(question.options.map(({ text }) => text)).length === 0
    )
      return false;
    const { key, others } = optionLengths(question);
    return key > STANDS_OUT * Math.max(...others) + 3;
  };
  return faultIf(questions.every(standsOut), 'the right option is always much the longest');
}
