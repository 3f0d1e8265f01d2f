import { ONE, TWO, ZERO, apply, minus, negated, over, plus, raised, times } from './algebra.js';
import { equals, isNumber, letter, number, substitute } from './tree.js';

const NUDGE = 1e-7;

const asinSlope = (u, du) => over(du, apply('sqrt', minus(ONE, raised(u, TWO))));

function powerSlope([u, v], [du, dv], tree) {
  if (isNumber(v)) return equals(v, 1) ? du : times(times(v, raised(u, minus(v, ONE))), du);
  const growth = times(dv, apply('ln', u));
  return times(tree, isNumber(u) ? growth : plus(growth, over(times(v, du), u)));
}

const RULES = {
  add: (_args, [du, dv]) => plus(du, dv),
  subtract: (_args, [du, dv]) => minus(du, dv),
  negate: (_args, [du]) => negated(du),
  multiply: ([u, v], [du, dv]) => plus(times(du, v), times(u, dv)),
  divide: ([u, v], [du, dv]) =>
    isNumber(v) ? over(du, v) : over(minus(times(du, v), times(u, dv)), raised(v, TWO)),
  pow: powerSlope,
  sqrt: (_args, [du], tree) => over(du, times(TWO, tree)),
  abs: ([u], [du]) => times(du, apply('sign', u)),
  sign: () => ZERO,
  floor: () => ZERO,
  ln: ([u], [du]) => over(du, u),
  log: ([u], [du]) => over(du, times(number(Math.LN10), u)),
  sin: ([u], [du]) => times(du, apply('cos', u)),
  cos: ([u], [du]) => negated(times(du, apply('sin', u))),
  asin: ([u], [du]) => asinSlope(u, du),
  acos: ([u], [du]) => negated(asinSlope(u, du)),
  atan: ([u], [du]) => over(du, plus(ONE, raised(u, TWO))),
};

/** For the list functions, which have no simple rule. */
function differenceQuotient(tree) {
  const shifted = (by) => substitute(tree, { x: plus(letter('x'), number(by)) });
  return over(minus(shifted(NUDGE), shifted(-NUDGE)), number(2 * NUDGE));
}

/** The slope of a bound tree with respect to x. */
export function derivative(tree) {
  if (!tree.args.length) return tree.name === 'x' ? ONE : ZERO;
  const slopes = tree.args.map(derivative);
  if (slopes.every((slope) => equals(slope, 0))) return ZERO;
  const rule = RULES[tree.op];
  return rule ? rule(tree.args, slopes, tree) : differenceQuotient(tree);
}
