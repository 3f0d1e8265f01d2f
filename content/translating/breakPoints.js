import { LineBreaker } from 'linebreak';

import { languageOf } from '../../src/i18n/languages.js';
import { PLACEHOLDER } from './words.js';

const BREAK_POINT = '\u200b';
const PLACEHOLDER_OR_CODE_UNIT = new RegExp(`${PLACEHOLDER.source}|.`, 'gs');
// Both finders take an ideograph as a word of its own, which keeps the punctuation beside it.
const IN_PLACE_OF_A_VALUE = '字';
const THAI_SUFFIX_MARK = /^[ๆฯ]/;

const thaiWords = new Intl.Segmenter('th', { granularity: 'word' });

function betweenThaiWords(text) {
  const segments = [...thaiWords.segment(text)];
  return segments
    .filter(({ isWordLike }, order) => isWordLike && segments[order - 1]?.isWordLike)
    .filter(({ segment }) => !THAI_SUFFIX_MARK.test(segment))
    .map(({ index }) => index);
}

function byUnicodeRules(text) {
  const breaker = new LineBreaker(text);
  const positions = [];
  for (let found = breaker.nextBreak(); found; found = breaker.nextBreak()) {
    if (text[found.position - 1] !== ' ') positions.push(found.position);
  }
  return positions;
}

const FINDERS_BY_SCRIPT = {
  Thai: betweenThaiWords,
  Hans: byUnicodeRules,
  Hant: byUnicodeRules,
  Jpan: byUnicodeRules,
};

/** Marks where a line may break in a script with no spaces, since Hermes cannot work that out. */
export function withBreakPoints(translation, language) {
  const findBreaks = FINDERS_BY_SCRIPT[languageOf(language).script];
  if (!findBreaks) return translation;

  const units = translation.match(PLACEHOLDER_OR_CODE_UNIT);
  const text = units.map((unit) => (unit.length > 1 ? IN_PLACE_OF_A_VALUE : unit)).join('');
  const breaks = new Set(findBreaks(text));
  return units.map((unit, index) => (breaks.has(index) ? BREAK_POINT + unit : unit)).join('');
}
