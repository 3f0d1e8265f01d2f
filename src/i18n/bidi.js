const RIGHT_TO_LEFT_LETTER = /[\u0620-\u064a\u066e-\u06d3]/;

// A stretch that reads left to right: Latin words, numbers and formulas with the signs that join
// them. It stops at the end of a sentence, and leaves brackets round it to the sentence.
const FORMULA = String.raw`\\\(.+?\\\)`;
const LETTER = String.raw`[\w\u00b2\u00b3\u00ae\u00c0-\u024f\u0370-\u03ff]`;
const ARGUMENTS = String.raw`\([^()\u0600-\u06ff]*\)`;
const PIECE = `(?:${FORMULA}|${LETTER}(?:${ARGUMENTS})?)`;
const LEAD = String.raw`[$+\-−±]*(?:\B\.(?=\d))?`;
const JOINT = String.raw`(?:[ \u00a0\u202f,/'’+\-−±–=<>≤≥*^$%°&]|[.:](?! ))`;

export const LEFT_TO_RIGHT_RUN = new RegExp(`${LEAD}${PIECE}(?:${JOINT}*${PIECE})*[%°]*`, 'g');

/** Starts a text that must read right to left even if its first letter is Latin, or it has none. */
export const RIGHT_TO_LEFT_MARK = '\u200f';

export const directionOfText = (text) => (RIGHT_TO_LEFT_LETTER.test(text) ? 'rtl' : 'ltr');

/** True for untranslated English, and false for a bare number or formula. */
export const isLatinSentence = (text) =>
  directionOfText(text) === 'ltr' && /[a-z]{3}/i.test(text.replace(new RegExp(FORMULA, 'g'), ''));

/** Left alone, a right-to-left sentence would show −2/7 as 2/7− and (2, 5) as (5 ,2). */
export function withRunsInOrder(text) {
  if (directionOfText(text) === 'ltr') return text;
  const isolated = text.replace(LEFT_TO_RIGHT_RUN, '\u2066$&\u2069');
  return isolated === text ? text : RIGHT_TO_LEFT_MARK + isolated;
}
