import { Fraction } from 'fraction.js';

import { FIELD_LENGTH, exactValue, plainEntry, readEntry } from './gridInEntry.js';

const TOLERANCE = new Fraction(1, 10_000);
const HALF = new Fraction(1, 2);

/** `units` of the last decimal place, written with and without a zero before the point. */
function spellings(units, places) {
  const digits = units.toString().padStart(places + 1, '0');
  const wholeLength = digits.length - places;
  const decimal = `${digits.slice(0, wholeLength)}.${digits.slice(wholeLength)}`;
  return [decimal, decimal.replace(/^0\./, '.').replace(/\.$/, '')];
}

/** The key rounded or truncated so that it fills the field, the closest form first. */
export function acceptedForms(key) {
  const value = exactValue(key);
  const sign = value.lt(0) ? '-' : '';
  const forms = [];

  for (let places = FIELD_LENGTH - 1; places >= 0; places -= 1) {
    const units = value.abs().mul(10 ** places);
    forms.push(...spellings(units.add(HALF).floor(), places), ...spellings(units.floor(), places));
  }
  const filling = forms.filter((form) => form.length === FIELD_LENGTH);
  return [...new Set(filling)].map((form) => sign + form);
}

function exactForms(key) {
  const value = exactValue(key);
  const decimal = value.toString();
  const shortDecimal = readEntry(decimal).code ? decimal.replace(/^(-?)0\./, '$1.') : decimal;
  const forms = new Set([plainEntry(key), shortDecimal, value.toFraction()]);
  return [...forms].filter((form) => readEntry(form).value?.equals(value));
}

/** Whether the key's exact value fits the field, as a fraction or as a decimal. */
export function canTypeKey(key) {
  return exactForms(key).length > 0;
}

/** What to enter for this key on the real test: an exact form if one fits, else the closest. */
export function testDayForm(key) {
  return exactForms(key)[0] ?? acceptedForms(key)[0];
}

/**
 * Gives `{ verdict: 'correct' | 'wrong' | 'invalid', code? }`. An entry that only our tolerance
 * accepts, and the real test would not, has the code `closeEnough` and the `key` it is close to.
 */
export function gradeGridIn(input, keys) {
  const { code, text, value } = readEntry(input);
  if (code) return { verdict: 'invalid', code };

  if (keys.some((key) => value.equals(exactValue(key)) || acceptedForms(key).includes(text))) {
    return { verdict: 'correct' };
  }
  const key = keys.find((candidate) => value.sub(exactValue(candidate)).abs().lt(TOLERANCE));
  return key === undefined
    ? { verdict: 'wrong' }
    : { verdict: 'correct', code: 'closeEnough', key };
}
