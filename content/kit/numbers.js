import { Fraction } from 'fraction.js';

import { Redraw, clean } from './draw.js';

const MAX_DECIMALS = 8;

export const isNumeric = (value) => typeof value === 'number' || value instanceof Fraction;

/** An exact fraction (fraction.js), which prints in lowest terms. */
export function frac(top, bottom = 1) {
  if (Number(bottom) === 0) throw new Redraw('a fraction divided by zero');
  const exact = (value) => new Fraction(typeof value === 'number' ? decimalText(value) : value);
  return exact(top).div(exact(bottom));
}

export function decimalText(number) {
  if (!Number.isFinite(number)) throw new Error(`${number} cannot be printed`);
  const rounded = Number(clean(number).toFixed(MAX_DECIMALS)) + 0;
  if (Math.abs(rounded - clean(number)) > 1e-12) {
    throw new Error(
      `${number} is not a short decimal: use frac(top, bottom) or round(value, places)`,
    );
  }
  const isTiny = rounded !== 0 && Math.abs(rounded) < 1e-6;
  return isTiny ? rounded.toFixed(MAX_DECIMALS).replace(/0+$/, '') : String(rounded);
}

/** As it is typed: `-2/3` or `1.5`. */
export const typedText = (value) =>
  value instanceof Fraction ? value.toFraction() : decimalText(value);

export function numberTex(value) {
  return typedText(value).replace(/(\d+)\/(\d+)/, '\\frac{$1}{$2}');
}

export function groupThousands(text, separator) {
  return text.replace(/(?<![\d.])\d{4,}/g, (digits) =>
    digits.replace(/\B(?=(\d{3})+$)/g, separator),
  );
}

/** Halves go away from zero, as in school. */
export function round(value, places = 0) {
  const units = Math.round(clean(Math.abs(value) * 10 ** places));
  return clean((Math.sign(value) * units) / 10 ** places);
}

export const gcd = (a, b) => Number(frac(a).gcd(b));
export const lcm = (a, b) => Number(frac(a).lcm(b));
export const sum = (values) => clean(values.reduce((total, value) => total + Number(value), 0));
export const mean = (values) => sum(values) / values.length;
export const ascending = (values) => [...values].sort((a, b) => a - b);
export const isIncreasing = (values) =>
  values.slice(1).every((next, index) => next > values[index]);

export function median(values) {
  const sorted = ascending(values);
  const middle = (sorted.length - 1) / 2;
  return mean([sorted[Math.floor(middle)], sorted[Math.ceil(middle)]]);
}
