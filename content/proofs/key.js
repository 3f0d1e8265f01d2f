import { canTypeKey, gradeGridIn, testDayForm } from '../../src/rules/gridIn.js';
import { exactValue } from '../../src/rules/gridInEntry.js';
import { gradeResponse, rightResponse } from '../../src/rules/questionTypes.js';
import { inEnglish } from '../builder/encode.js';
import { explain } from '../builder/lessons.js';
import { numberIn } from '../builder/options.js';
import { read } from '../evaluator/read.js';
import { near } from '../evaluator/relations.js';
import { clean, range } from '../kit/draw.js';
import { faultIf } from './walk.js';

const SMALL_INTEGERS = range(-20, 20);
const ONE_FORMULA = /^\\\(((?:(?!\\\)).)*)\\\)$/;

const entryValue = (entry) => Number(exactValue(entry));
const nameOf = (option) => (option.figure ? `figure ${option.id}` : `"${inEnglish(option.text)}"`);

/** An option as a check gets it: what it means, its figure, its one formula, or its words. */
function candidateOf({ text, figure }) {
  if (text.meaning !== undefined) return text.meaning;
  return figure ? inEnglish(figure) : inEnglish(text).replace(ONE_FORMULA, '$1');
}

const choiceFaults = (toCandidate) => (question, accepts) =>
  question.options.flatMap((option) => {
    const isKey = question.answer.includes(option.id);
    if (accepts(toCandidate(option)) === isKey) return [];
    return [
      isKey
        ? `the check fails the key ${nameOf(option)}`
        : `the check passes the wrong option ${nameOf(option)}`,
    ];
  });

function permutations(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((first) =>
    permutations(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
  );
}

const secondRoutes = {
  mcq: choiceFaults(candidateOf),
  multiSelect: choiceFaults(candidateOf),
  numericChoice: choiceFaults((option) => numberIn(inEnglish(option.text))),

  gridIn({ answer, traps }, accepts) {
    const keys = answer.map(entryValue);
    const nearby = keys.flatMap((key) =>
      [key + 1, key - 1, key + 0.1, key - 0.1, -key, key * 2, key / 2].map(clean),
    );
    const intruder = [
      ...traps.map((trap) => entryValue(trap.value)),
      ...nearby,
      ...SMALL_INTEGERS,
    ].find((value) => !keys.some((key) => near(key, value)) && accepts(value));
    return [
      ...answer.flatMap((key) =>
        faultIf(!accepts(entryValue(key)), `the check fails the key ${key}`),
      ),
      ...faultIf(
        intruder !== undefined,
        `the check also passes ${intruder}, but the key is ${answer.join(' or ')}`,
      ),
    ];
  },

  orderSteps({ options, answer }, accepts) {
    const items = options.map((option) => ({ id: option.id, candidate: candidateOf(option) }));
    const passing = permutations(items)
      .filter((order) => accepts(order.map((item) => item.candidate)))
      .map((order) => order.map((item) => item.id).join());
    if (!passing.includes(answer.join())) return ['the check fails the right order'];
    return faultIf(passing.length > 1, `the check passes ${passing.length} orders`);
  },

  matchPairs({ options, answer }, accepts) {
    const [rows, partners] = ['left', 'right'].map((side) =>
      options.filter((option) => option.side === side),
    );
    return rows.flatMap((row, index) =>
      partners.flatMap((partner) => {
        const isPair = partner.id === answer[index];
        const verdict = isPair ? 'fails the pair' : 'passes the wrong pair';
        const isMisjudged = accepts(candidateOf(row), candidateOf(partner)) !== isPair;
        return faultIf(isMisjudged, `the check ${verdict} ${nameOf(row)} and ${nameOf(partner)}`);
      }),
    );
  },
};

/** The check sees only what the student sees, so it cannot reuse the numbers that made the key. */
export function checkFaults(question, check) {
  const printed = { ...read(inEnglish(question.prompt)), figure: inEnglish(question.figure) };
  function accepts(...candidates) {
    const verdict = check(...candidates, printed);
    if (typeof verdict === 'boolean') return verdict;
    throw new Error(`it gave ${verdict} instead of true or false`);
  }

  const { text, formulas, numbers, points } = printed;
  const seen = `\n    prompt: ${text.replaceAll('\n', ' ')}\n    read as: ${JSON.stringify({ formulas, numbers, points })}`;
  try {
    return secondRoutes[question.type](question, accepts)
      .slice(0, 1)
      .map((fault) => fault + seen);
  } catch (error) {
    return [`the check broke: ${explain(error)}${seen}`];
  }
}

/** The app's own grader must take the answer as it is displayed, and none of the traps. */
export function gradingFaults(question) {
  const { type, answer, traps } = question;
  const untypeable = type === 'gridIn' && answer.find((key) => !canTypeKey(key));
  if (untypeable) return [`the key ${untypeable} does not fit the answer field`];

  const isAccepted = gradeResponse(question, rightResponse(question)).verdict === 'correct';
  const passedTraps = traps.filter(
    ({ value }) => gradeGridIn(testDayForm(value), answer).verdict !== 'wrong',
  );
  return [
    ...faultIf(!isAccepted, 'the grader does not accept the answer'),
    ...passedTraps.map(({ value }) => `the grader accepts the trap ${value}`),
  ];
}

function valuesShownIn(text) {
  const separately = text.replace(/=|\\approx|\\[lg]eq?(?![a-z])|[<>]/g, '\\)\\(');
  const { numbers, points } = read(separately.replace(/\s+\\\)/g, '\\)').replaceAll('\\pm', ''));
  return [...numbers, ...points.flat()];
}

/** True steps could still end somewhere else than at the key. */
export function arrivalFaults({ type, answer, options, solutionSteps }) {
  if (type !== 'gridIn' && type !== 'numericChoice') return [];
  const keyText = inEnglish(options.find(({ id }) => id === answer[0])?.text);
  const keys = keyText ? [numberIn(keyText)] : answer.map(entryValue);
  const shown = inEnglish(solutionSteps).flatMap(valuesShownIn);
  const arrives = keys.some((key) => shown.some((value) => near(value, key)));
  return faultIf(!arrives, `the steps never arrive at the answer, ${keyText ?? answer[0]}`);
}
