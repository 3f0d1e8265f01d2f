import { frac, math, move, poly, slip, t, term } from '../../kit/index.js';

/** The steps from `ax + b = c` to its solution, without a move that would change nothing. */
export function undoSteps([a, b], c, letter = 'x') {
  const undoAdding = [move.undoAdding(b), math`${term(a, letter)} = ${c} + ${-b} = ${c - b}`];
  const divide = [move.divide(a), math`${letter} = ${frac(c - b, a)}`];
  return [...(b === 0 ? [] : [undoAdding]), ...(a === 1 ? [] : [divide])];
}

/** The steps from `ax + b = cx + d` to its solution. */
export function gatherSteps([a, b], [c, d], letter = 'x') {
  const gather = c < 0 ? move.add(term(-c, letter)) : move.subtract(term(c, letter));
  return [[gather, math`${poly([a - c, b], letter)} = ${d}`], ...undoSteps([a - c, b], d, letter)];
}

/** The note for adding `number` again instead of undoing it. */
export const repeatsAdding = (number) =>
  number < 0 ? slip.subtractsInstead(-number) : slip.addsInstead(number);

export const openParentheses = t`Open the parentheses.`;

export const areWhole = (...values) => values.every((value) => Number.isInteger(Number(value)));

export const areDistinct = (...values) => new Set(values.map(Number)).size === values.length;
