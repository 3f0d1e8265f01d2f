import { math, texOf } from './formula.js';
import { decimalText, frac, groupThousands, isNumeric, round } from './numbers.js';
import { inParentheses } from './tidy.js';
import { Literal, Prose } from './values.js';

const formulaOf = (tex) => math`${tex}`;

/** A negative number in parentheses, and any other as it is. */
export const paren = (value) => formulaOf(value < 0 ? inParentheses(texOf(value)) : value);

/** `+3` or `-3`. */
export const signed = (value) => math`${value < 0 ? '' : '+'}${value}`;

export const point = (...coordinates) =>
  formulaOf(inParentheses(coordinates.map(texOf).join(', ')));

/** `term(-1, 'x')` is `-x`, and `term(3, { x: 2, y: 1, z: 0 })` is `3x^2y`. */
export function term(coefficient, letters = '') {
  if (Number(coefficient) === 0) return math`0`;
  if (letters.constructor !== Object) return math`${coefficient}${letters}`;
  const powers = Object.entries(letters)
    .filter(([, exponent]) => Number(exponent) !== 0)
    .map(([letter, exponent]) => math`${letter}^${exponent}`);
  return math`${coefficient}${powers.join('')}`;
}

/** `terms([3, 'x'], [0, 'y'], -5)` is `3x - 5`: a sum without its zero terms. */
export function terms(...addends) {
  const [first = math`0`, ...rest] = addends
    .map((addend) => (Array.isArray(addend) ? term(...addend) : formulaOf(addend)))
    .filter(({ tex }) => tex !== '0');
  return rest.reduce((left, right) => math`${left} + ${right}`, first);
}

/** `poly([1, 0, -4])` is `x^2 - 4`: coefficients from the highest power down. */
export function poly(coefficients, letter = 'x') {
  const degree = coefficients.length - 1;
  return terms(...coefficients.map((value, index) => [value, { [letter]: degree - index }]));
}

function multipleOf(symbol, coefficient) {
  const { s: sign, n: top, d: bottom } = frac(coefficient);
  if (bottom === 1n) return term(coefficient, symbol);
  return math`${sign < 0 ? '-' : ''}\frac{${term(Number(top), symbol)}}{${Number(bottom)}}`;
}

/** `coefficient` times the square root of a whole number, simplified: `sqrt(12)` is `2√3`. */
export function sqrt(radicand, coefficient = 1) {
  if (!Number.isInteger(radicand) || radicand < 0) {
    throw new Error(`sqrt takes a whole number, not ${radicand}`);
  }
  let outside = Math.floor(Math.sqrt(radicand));
  if (outside ** 2 === radicand) return formulaOf(frac(coefficient).mul(outside));
  while (radicand % outside ** 2 !== 0) outside -= 1;
  return multipleOf(math`\sqrt{${radicand / outside ** 2}}`, frac(coefficient).mul(outside));
}

/** `timesPi(frac(2, 3))` is 2π over 3. */
export const timesPi = (coefficient) => multipleOf('\\pi', coefficient);

function literal(kind, text) {
  const tex = groupThousands(text, '{,}').replace(/[$%]/g, '\\$&');
  return new Literal(kind, groupThousands(text, ',').replace('-', '−'), tex);
}

export const plainNumber = (value) => literal('number', decimalText(Number(value)));
export const percent = (value) => literal('percent', `${decimalText(Number(value))}%`);

/** Rounded, with its trailing zeros kept: `fixed(2.5, 2)` is 2.50. */
export const fixed = (value, places) => literal('number', round(value, places).toFixed(places));

/** $3, $2.50 or $1,200. */
export function money(dollars) {
  const [whole, cents] = decimalText(Math.abs(dollars)).split('.');
  if (cents?.length > 2) throw new Error(`${Number(dollars)} is not a whole number of cents`);
  const amount = cents ? `${whole}.${cents.padEnd(2, '0')}` : whole;
  return literal('money', `${dollars < 0 ? '-' : ''}$${amount}`);
}

/** Exactly these characters in every language: a year, or something to type. */
export const verbatim = (text) => new Literal('text', String(text), String(text));

/** Values with commas between them, free to wrap over lines. For sentences, not formulas. */
export function list(values) {
  const shown = values.map((value) => (isNumeric(value) ? formulaOf(value) : value));
  return new Prose(shown.flatMap((value) => [', ', value]).slice(1));
}
