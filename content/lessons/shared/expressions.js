import { equivalent, math, near, poly, sum, t, terms, valueOf } from '../../kit/index.js';
import { say as sayOfEquations } from './nonlinearEquations.js';

const { expand, factorPair, takeOut } = sayOfEquations;

export const say = {
  expand,
  factorPair,
  takeOut,
  whichFactor: (expression) => t`Which expression is a factor of \(${expression}\)?`,
  alwaysTrue: t`The equation is true for all values of \(x\).`,
  everyPair: t`Multiply each term in the first parentheses by each term in the second.`,
  flipSigns: t`A minus sign before parentheses changes the sign of every term inside.`,
  twoSquares: t`A difference of squares factors into a sum times a difference.`,
  match: (power) => t`Match the coefficients of \(${power}\).`,
  matchNumbers: t`Match the terms that have no \(x\).`,
};

export const mistake = {
  subtractsFirstOnly: t`That subtracts only the first term. The minus sign applies to every term in the parentheses.`,
  addsInstead: t`That adds the expressions instead of subtracting.`,
  oneProduct: (power) => t`That counts only one of the products that give \(${power}\).`,
  expandsTo: (expression) => t`Multiplied out, it gives \(${expression}\).`,
  factorSign: (factor) => t`That has the wrong sign. The factor is \(${factor}\).`,
};

/** `(ax + b)`, with its parentheses. */
export const binomial = (a, b) => math`(${poly([a, b])})`;

/** The coefficients of (ax + b)(cx + d). */
export const productOf = ([a, b], [c, d]) => [a * c, a * d + b * c, b * d];

/** Factors the expanded form of (ax + p)(x + q) by splitting its middle term. */
export function splittingSteps([a, p, q], letter = 'x') {
  const [first, second] = [poly([a, p], letter), poly([1, q], letter)];
  return [
    t`Multiply the first and last coefficients: \(${a} \cdot ${p * q} = ${a * p * q}\).`,
    [
      t`The numbers \(${a * q}\) and \(${p}\) have that product and add to \(${a * q + p}\). Use them to split the middle term.`,
      terms([a, { [letter]: 2 }], [a * q, letter], [p, letter], p * q),
    ],
    [t`Factor each pair of terms.`, math`= ${a}${letter}(${second}) + ${p}(${second})`],
    [takeOut(second), math`(${first})(${second})`],
  ];
}

export const isEquivalent = (option, { formulas: [expression] }) => equivalent(option, expression);

/** For checks: a linear factor is zero only where the whole expression is. */
export function divides(factor, expression) {
  const [atZero, atOne] = [0, 1].map((x) => valueOf(factor, { x }));
  return near(valueOf(expression, { x: atZero / (atZero - atOne) }), 0);
}

export const isFactor = (option, { formulas: [expression] }) => divides(option, expression);

// Row n, over 24, turns a polynomial's values at -2 to 2 into its coefficient of x^n.
const DIFFERENCE_WEIGHTS = [
  [0, 0, 24, 0, 0],
  [2, -16, 0, 16, -2],
  [-1, 16, -30, 16, -1],
  [-2, 4, 0, -4, 2],
];

/** For checks: measures a coefficient of a printed polynomial of degree 4 or less. */
export function coefficientOf(expression, power, values) {
  const weighted = DIFFERENCE_WEIGHTS[power].map(
    (weight, index) => weight * valueOf(expression, { ...values, x: index - 2 }),
  );
  return sum(weighted) / 24;
}

/** A step to put in order, which can be taken only once `before` is on the page. */
export const rewriting = (words, before, after) =>
  words.means((tex) => (tex?.includes(before.tex) ? tex.replace(before.tex, after.tex) : null));

export function rewritesInTurn(steps, { formulas: [expression] }) {
  const result = steps.reduce((tex, step) => step(tex), expression);
  return result !== null && equivalent(result, expression);
}
