import { canTypeKey } from '../../src/rules/gridIn.js';
import { reshuffleOptions } from '../../src/rules/questionTypes.js';
import { shuffled } from '../../src/rules/random.js';
import { read } from '../evaluator/read.js';
import { Redraw, clean } from '../kit/draw.js';
import { isNumeric, typedText } from '../kit/numbers.js';
import { toProse } from '../kit/prose.js';
import { inEnglish } from './encode.js';

const WRONG_CHOICES = 3;

const optionOf = (content) =>
  content?.kind && content.constructor === Object
    ? { text: '', figure: content }
    : { text: toProse(content) };
const wrongOption = ([content, why]) => ({ ...optionOf(content), whyWrong: toProse(why) });

export const isOneOfFour = ({ type }) => type === 'mcq' || type === 'numericChoice';

export const appearanceOf = ({ text, figure }) => JSON.stringify(inEnglish([text, figure]));

export function numberIn(text) {
  const { numbers } = read(text);
  if (numbers.length !== 1) throw new Error(`the option "${text}" is not one number: use mcq`);
  return numbers[0];
}
const sizeOf = (option) => clean(numberIn(inEnglish(option.text)));

function withoutRepeats(items, identify) {
  const identities = items.map(identify);
  return items.filter((_, index) => identities.indexOf(identities[index]) === index);
}

function requireDistinct(options) {
  if (withoutRepeats(options, appearanceOf).length === options.length) return options;
  throw new Redraw('two options were the same');
}

/** Numbers for which a mistake gives the right answer would reward the mistake. */
function distinctMistakes(mistakes, rightOnes, identify) {
  const right = rightOnes.map(identify);
  if (mistakes.some((mistake) => right.includes(identify(mistake)))) {
    throw new Redraw('a wrong answer equalled the right one');
  }
  return withoutRepeats(mistakes, identify);
}

function oneOfFour({ answer, wrong }, identify, random) {
  const key = optionOf(answer);
  const mistakes = distinctMistakes(wrong.map(wrongOption), [key], identify);
  if (mistakes.length < WRONG_CHOICES) throw new Redraw('fewer than three wrong options differed');
  return { keys: [key], options: [key, ...shuffled(mistakes, random).slice(0, WRONG_CHOICES)] };
}

const layouts = {
  mcq: (draft, random) => oneOfFour(draft, appearanceOf, random),
  numericChoice: (draft, random) => oneOfFour(draft, sizeOf, random),
  multiSelect({ answer, wrong }) {
    const keys = answer.map(optionOf);
    return { keys, options: requireDistinct([...keys, ...wrong.map(wrongOption)]) };
  },
  orderSteps({ answer }) {
    const keys = requireDistinct(answer.map(optionOf));
    return { keys, options: keys };
  },
  matchPairs({ answer }, random) {
    const pairs = shuffled(answer, random);
    const [rows, keys] = ['left', 'right'].map((side, column) =>
      requireDistinct(pairs.map((pair) => ({ ...optionOf(pair[column]), side }))),
    );
    return { keys, options: [...rows, ...keys] };
  },
};

function gridInAnswer({ answer, wrong }) {
  const entryOf = (value) => {
    if (isNumeric(value)) return { value: typedText(value), size: clean(Number(value)) };
    throw new Error(`a grid-in takes numbers and fractions, not ${JSON.stringify(value)}`);
  };
  const sizeOfEntry = (entry) => entry.size;
  const keys = withoutRepeats([answer].flat().map(entryOf), sizeOfEntry);
  const mistakes = wrong.map(([value, why]) => ({ ...entryOf(value), whyWrong: toProse(why) }));
  const traps = distinctMistakes(mistakes, keys, sizeOfEntry)
    .filter(({ value }) => canTypeKey(value))
    .map(({ value, whyWrong }) => ({ value, whyWrong }));
  return { options: [], answer: keys.map(({ value }) => value), traps };
}

function inShownOrder(type, { keys, options }, random) {
  if (type === 'numericChoice') return [...options].sort((a, b) => sizeOf(a) - sizeOf(b));
  const numbered = options.map(({ side }, id) => ({ id, side }));
  const answer = keys.map((key) => options.indexOf(key));
  return reshuffleOptions({ type, options: numbered, answer }, random).options.map(
    ({ id }) => options[id],
  );
}

/** A draft's `{ options, answer, traps }`. Ids follow the order shown, so they give nothing away. */
export function layOutAnswer(type, draft, random) {
  if (type === 'gridIn') return gridInAnswer(draft);

  const layout = layouts[type](draft, random);
  const shown = inShownOrder(type, layout, random);
  const lettered = shown.filter((option) => option.side !== 'left');
  const idOf = (option) =>
    option.side === 'left'
      ? String(shown.indexOf(option) + 1)
      : 'abcdefgh'[lettered.indexOf(option)];
  const answer = layout.keys.map(idOf);

  return {
    options: shown.map((option) => ({ id: idOf(option), ...option })),
    answer: type === 'multiSelect' ? answer.sort() : answer,
    traps: [],
  };
}
