import { Fraction } from 'fraction.js';

/** Characters that fit the field. A minus sign is extra. */
export const FIELD_LENGTH = 5;

// Arabic-Indic, Persian, Devanagari, Bengali, Gurmukhi, Gujarati, Telugu, Thai and full-width.
// NFKC would cover some of these, but it also turns 2² into 22.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xc66, 0xe50, 0xff10];
const SIGNS = { '−': '-', '－': '-', '–': '-', '．': '.', '／': '/', '⁄': '/' };

// The first match names the cause.
const FAULTS = [
  ['empty', /^$/],
  ['comma', /[,،٫，]/],
  ['mixedNumber', /\d\s+\d+\/|\d\s*[¼-¾⅐-⅞]/],
  ['symbol', /[^-\d./\s]/],
  ['space', /\s/],
  ['minusPosition', /.-/],
  ['pointAndSlash', /\..*\/|\/.*\./],
  ['twoPoints', /\..*\./],
  ['twoSlashes', /\/.*\//],
  ['noDigit', /^\D*$/],
  ['incompleteFraction', /^-?\/|\/$/],
  ['zeroDenominator', /\/0+$/],
  ['tooLong', new RegExp(`[^-]{${FIELD_LENGTH + 1}}`)],
];
const LONGEST_WORTH_READING = 40;

function plainCharacter(character) {
  const point = character.codePointAt(0);
  const zero = ZEROS.find((start) => point >= start && point <= start + 9);
  return zero === undefined ? (SIGNS[character] ?? character) : String(point - zero);
}

/** Writes any script's digits and signs in ASCII, and leaves everything else as typed. */
export function plainEntry(input) {
  return Array.from(input, plainCharacter).join('');
}

/** The exact value of a well-formed number of any length, such as a key. */
export function exactValue(number) {
  return new Fraction(plainEntry(number).replace(/\.$/, ''));
}

/** Gives `{ text, value }` for a well-formed entry, or `{ code }` naming what is wrong with it. */
export function readEntry(input) {
  const trimmed = input.trim();
  if (trimmed.length > LONGEST_WORTH_READING) return { code: 'tooLong' };

  const text = plainEntry(trimmed);
  const fault = FAULTS.find(([, pattern]) => pattern.test(text));
  return fault ? { code: fault[0] } : { text, value: exactValue(text) };
}

/** A well-formed entry in TeX, unreduced, so that the student sees how it was read. */
export function entryTex(text) {
  return text.replace(/(\d+)\/(\d+)/, '\\frac{$1}{$2}');
}
