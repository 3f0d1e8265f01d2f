import { ONE, TWO, ZERO, apply, minus, negated, over, plus, times } from '../expression/algebra.js';
import { bind } from '../expression/bind.js';
import { vanishesAt } from '../expression/rounding.js';
import { equals, isNumber, letter, number, substitute, uses } from '../expression/tree.js';
import { solve } from './solve.js';

const POWERS = [0, 1, 2];

export const swapLetters = (tree) => substitute(tree, { x: letter('y'), y: letter('x') });
export const swapPoint = ([x, y]) => [y, x];
export const swapWindow = ([x0, x1, y0, y1]) => [y0, y1, x0, x1];

const degreeOf = (terms) => POWERS.filter((power) => !equals(terms[power], 0)).at(-1) ?? 0;

function product(a, b) {
  if (degreeOf(a) + degreeOf(b) > 2) return null;
  return POWERS.map((power) =>
    POWERS.slice(0, power + 1)
      .map((first) => times(a[first], b[power - first]))
      .reduce(plus),
  );
}

const COMBINE = {
  add: (a, b) => POWERS.map((power) => plus(a[power], b[power])),
  subtract: (a, b) => POWERS.map((power) => minus(a[power], b[power])),
  negate: (a) => a.map(negated),
  multiply: product,
  divide: (a, b) =>
    degreeOf(b) ? null : a.map((term) => (equals(term, 0) ? ZERO : over(term, b[0]))),
  pow: (a, b) => (!degreeOf(b) && equals(b[0], 2) ? product(a, a) : null),
};

/** The coefficients of 1, y and y², each a tree in x, or null for any other kind of expression. */
function termsInY(tree) {
  if (!uses(tree, 'y')) return [tree, ZERO, ZERO];
  if (tree.name === 'y') return [ZERO, ONE, ZERO];
  const parts = tree.args.map(termsInY);
  return tree.op in COMBINE && parts.every(Boolean) ? COMBINE[tree.op](...parts) : null;
}

function solveForY(terms) {
  const [c, b, a] = terms;
  if (degreeOf(terms) === 0) return [];
  if (degreeOf(terms) === 1) return [over(negated(c), b)];
  const root = apply('sqrt', minus(times(b, b), times(times(number(4), a), c)));
  return [plus, minus].map((join) => over(join(negated(b), root), times(TWO, a)));
}

/**
 * A row's curve, `field = 0`, solved into `branches` y = f(x) where it can be: one for a function
 * or a line, two for a circle, none for `x = 4`. When it can only be solved for x, the branches are
 * in `swapped` axes. When it cannot be solved at all, `branches` is null.
 */
export function shapeOf(row, settings) {
  const field = bind(row.field, settings);
  for (const swapped of [false, true]) {
    const terms = termsInY(swapped ? swapLetters(field) : field);
    if (terms) return { field, swapped, terms, branches: solveForY(terms) };
  }
  return { field, swapped: false, branches: null };
}

/** The values of x at which a solved shape holds for every y: its vertical lines. */
export function findUprights({ terms }, range, search) {
  const [first, ...others] = terms.filter((term) => !equals(term, 0));
  if (!first || [first, ...others].some(isNumber)) return [];
  return solve(first, range, search).filter((x) => others.every((term) => vanishesAt(term, x)));
}
