import { math, percent, round, t } from '../../kit/index.js';

/** A change is a signed percent: 20 gives 1.2, and -20 gives 0.8. */
export const factorOf = (change) => round(1 + change / 100, 6);

/** For checks: adds the change on, so that they do not lean on the factor. */
export const changedBy = (amount, ...changes) =>
  changes.reduce((current, change) => current + (current * change) / 100, amount);

export const toDecimal = (rate) =>
  t`Write the percent as a decimal: \(${percent(rate)} = ${rate / 100}\).`;

export const asPercent = (part, whole) =>
  math`\frac{${part}}{${whole}} = ${part / whole} = ${percent((100 * part) / whole)}`;

export const factorStep = (change) =>
  change > 0
    ? t`An increase of ${percent(change)} has the factor \(1 + ${change / 100} = ${factorOf(change)}\).`
    : t`A decrease of ${percent(-change)} has the factor \(1 - ${-change / 100} = ${factorOf(change)}\).`;

export function changeFromFactor(factor) {
  const gap = round(Math.abs(factor - 1), 6);
  return [
    t`The distance from the factor to 1 gives the percent change.`,
    math`${Math.max(factor, 1)} - ${Math.min(factor, 1)} = ${gap} = ${percent(100 * gap)}`,
  ];
}

export const compares = (first, change, second) =>
  change > 0
    ? t`The number \(${first}\) is ${percent(change)} greater than the positive number \(${second}\).`
    : t`The number \(${first}\) is ${percent(-change)} less than the positive number \(${second}\).`;

export const askPercentGreater = (first, second) =>
  t`If \(${first}\) is \(p\%\) greater than \(${second}\), what is the value of \(p\)?`;

export const stillDecimal = t`That is the decimal. Multiply it by 100 to get the percent.`;
export const ofNotGreater = t`That includes the 100% you started with. Subtract it to get the increase.`;
