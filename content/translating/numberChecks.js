import { PLACEHOLDER, lowerCaseWordsIn, missingFrom, withoutPlaceholders } from './words.js';

const NUMBER = /\d+(?:\.\d+)?/g;
const SPACE_IN_THOUSANDS = /(?<=\d)\s(?=000)/g;
const OTHER_DIGIT = /(?![0-9])\p{Nd}/u;
const MATH_SIGN = /[=+×÷±√≤≥≠≈^€£¥₹₽]|(?<=^|\s)[-−](?=[\d{])/g;
const PERCENT_SIGN = /[%٪％]/;

// Japanese and Korean count in digits where English says only "the lines" or "linear".
const SMALL_COUNT = /(?<![\d.])[1-4](?=[つ次乗点本辺個人組種元項角等桁]|차|개|등분)/g;

/** English words that another language may write with these digits. */
const WORDS_BY_NUMBER = Object.entries({
  0: 'zero zeros nothing none nonzero positive negative nonnegative',
  2: `two second twice double doubles doubled doubling doublings half halves halve halved halving
    halfway both pair pairs square squares squared squaring quadratic quadratics either neither
    between other february`,
  3: 'three third thirds triple triples tripled tripling cube cubes cubed cubing cubic march',
  4: 'four fourth fourths quarter quarters quarterly quadruples april',
  5: 'five fives fifth fifths may',
  6: 'six sixth sixths june',
  7: 'seven seventh sevenths july',
  8: 'eight eighth eighths august',
  9: 'nine ninth ninths september freshman freshmen',
  10: 'ten tens tenth tenths decade decades october sophomore sophomores',
  11: 'eleven eleventh november junior juniors',
  12: 'twelve twelfth twelfths dozen noon midnight december senior seniors',
  15: 'fifteen',
  20: 'twenty',
  30: 'thirty',
  40: 'forty',
  50: 'fifty',
  60: 'sixty',
  100: 'hundred hundreds hundredth hundredths century',
  1000: 'thousand thousands thousandth thousandths',
  0.1: 'tenth tenths',
  0.01: 'hundredth hundredths',
}).map(([number, words]) => [number, words.split(/\s+/)]);
const DECIMAL_PLACES = [
  ['2', ['hundredth', 'hundredths']],
  ['3', ['thousandth', 'thousandths']],
];

// English says 1 in too many ways to list: a, each, per, first, once, single.
const ALWAYS_IMPLIED = '1';

const numbersIn = (text) =>
  text
    .split(PLACEHOLDER)
    .flatMap((piece) => piece.replace(SPACE_IN_THOUSANDS, '').match(NUMBER) ?? []);

function impliedNumbers(english) {
  const used = lowerCaseWordsIn(english);
  return [...WORDS_BY_NUMBER, ...DECIMAL_PLACES]
    .filter(([, words]) => words.some((word) => used.includes(word)))
    .map(([number]) => number);
}

/** Every number must survive as written, and none may appear from nowhere. */
export function numberFaults(source, translation) {
  const english = source.replace(/\b3D\b/, 'three');
  const written = numbersIn(english);
  const allowed = [...written, ...impliedNumbers(english), ALWAYS_IMPLIED];
  const added = missingFrom(allowed, numbersIn(translation.replace(SMALL_COUNT, '')));
  const words = withoutPlaceholders(translation);

  return [
    ...missingFrom(numbersIn(translation), written).map((number) => `loses the number ${number}`),
    ...added.map((number) => `adds the number ${number}`),
    ...missingFrom(english.match(MATH_SIGN) ?? [], translation.match(MATH_SIGN)).map(
      (sign) => `adds the sign ${sign}`,
    ),
    OTHER_DIGIT.test(words) && 'has digits other than 0 to 9',
    english.includes('%') && !PERCENT_SIGN.test(words) && 'loses the sign %',
    words.includes('$') && !/dollar/i.test(english) && 'adds the sign $',
  ].filter(Boolean);
}
