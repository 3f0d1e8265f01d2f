import { Fraction } from 'fraction.js';

import { bind } from '../../calculator/expression/bind.js';
import { equals, lettersIn, node, number } from '../../calculator/expression/tree.js';
import { isMultiple } from '../ticks.js';

const ARITHMETIC = ['number', 'letter', 'add', 'subtract', 'multiply', 'divide', 'negate', 'pow'];
const SMALLEST_DECIMAL = 0.0001;

const opsIn = (tree) => [tree.op, ...tree.args.flatMap(opsIn)];
const isNegated = (tree) => tree.op === 'negate';

function negate(tree) {
  if (equals(tree, 0)) return tree;
  return isNegated(tree) ? tree.args[0] : node('negate', tree);
}

/** Moves the signs of both operands to the front of the whole. */
const signFirst = (combine) =>
  function signed(left, right) {
    if (isNegated(left)) return negate(signed(left.args[0], right));
    if (isNegated(right)) return negate(signed(left, right.args[0]));
    return combine(left, right);
  };

function add(left, right) {
  if (equals(right, 0)) return left;
  if (equals(left, 0)) return right;
  return isNegated(right) ? node('subtract', left, right.args[0]) : node('add', left, right);
}

const factorsOf = (tree) => (tree.op === 'multiply' ? tree.args.flatMap(factorsOf) : [tree]);
const rank = (factor) => ({ number: 0, divide: 0, letter: 1 })[factor.op] ?? 2;

/** Numbers come first, then letters, then brackets, and a factor that repeats is squared. */
function multiply(left, right) {
  const factors = [left, right].flatMap(factorsOf).filter((factor) => !equals(factor, 1));
  if (factors.length === 0) return number(1);
  if (factors.some((factor) => equals(factor, 0))) return number(0);
  const merged = [];
  for (const factor of factors.sort((first, second) => rank(first) - rank(second))) {
    const repeats = JSON.stringify(factor) === JSON.stringify(merged.at(-1));
    merged.push(repeats ? node('pow', merged.pop(), number(2)) : factor);
  }
  return merged.reduce((product, factor) => node('multiply', product, factor));
}

const TIDY = {
  negate,
  add,
  subtract: (left, right) => add(left, negate(right)),
  multiply: signFirst(multiply),
  divide: signFirst((top, bottom) => (equals(bottom, 1) ? top : node('divide', top, bottom))),
  pow: (base, exponent) => (equals(exponent, 1) ? base : node('pow', base, exponent)),
};

function numberTree(value, asFraction) {
  const size = new Fraction(Math.abs(value)).simplify(1e-9);
  const [top, bottom] = [Number(size.n), Number(size.d)];
  const isDecimal = bottom === 1 || (!asFraction && isMultiple(top / bottom, SMALLEST_DECIMAL));
  const tree = isDecimal ? number(top / bottom) : node('divide', number(top), number(bottom));
  return value < 0 ? negate(tree) : tree;
}

/** An expression with numbers for its letters, as a textbook prints it: no `1x`, `0x` or `+ -3`. */
export function withValues(tree, values) {
  const [letters, ops] = [lettersIn(tree), opsIn(tree)];
  const isKnown = letters.length > 0 && letters.every((name) => name in values);
  if (isKnown && ops.every((op) => ARITHMETIC.includes(op))) {
    const { value } = bind(tree, { values });
    if (Number.isFinite(value)) return numberTree(value, ops.includes('divide'));
  }
  if (tree.args.length === 0) return tree;
  const args = tree.args.map((arg) => withValues(arg, values));
  return TIDY[tree.op]?.(...args) ?? node(tree.op, ...args);
}
