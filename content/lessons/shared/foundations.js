import { equivalent, frac, gcd, math, move, near, t, valueOf } from '../../kit/index.js';

/** A fraction as it stands, where `frac` would reduce it. */
export const over = (top, bottom) => math`\frac{${top}}{${bottom}}`;

export const scaleBoth = (factor) => t`Multiply the top and the bottom by \(${factor}\).`;

/** The step that cuts each part of a fraction into `factor` smaller ones. */
export const scalingStep = (top, bottom, factor) => [
  scaleBoth(factor),
  math`${over(top, bottom)} = \frac{${top} \times ${factor}}{${bottom} \times ${factor}} = ${over(top * factor, bottom * factor)}`,
];

/** The step to lowest terms, or no step if the fraction is there already. */
export function reducingSteps(top, bottom) {
  const factor = gcd(top, bottom);
  if (factor === 1) return [];
  return [[move.reduce(factor), math`${over(top, bottom)} = ${frac(top, bottom)}`]];
}

export const isValueOfPrompt = (value, { formulas: [calculation] }) =>
  near(value, valueOf(calculation));

export const isEquivalentToPrompt = (option, { formulas: [expression] }) =>
  equivalent(option, expression);
