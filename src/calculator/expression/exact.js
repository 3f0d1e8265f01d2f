// Arithmetic on typed numbers is done in fractions, so 1000000.1 − 1000000 is exactly 0.1.
import { Fraction } from 'fraction.js';

import { isNumber, node, number } from './tree.js';

const LARGEST_TERM = BigInt(`1${'0'.repeat(150)}`);
const LARGEST_EXPONENT = 100;

const total = (...values) => values.reduce((sum, value) => sum.add(value));
const mean = (...values) => total(...values).div(values.length);

function wholePower(base, exponent) {
  const count = exponent.valueOf();
  const isSmallWhole = exponent.d === 1n && Math.abs(count) <= LARGEST_EXPONENT;
  const fits =
    Math.abs(count) * Math.max(`${base.n}`.length, `${base.d}`.length) <= 3 * LARGEST_EXPONENT;
  return isSmallWhole && fits && !base.equals(0) ? base.pow(count) : null;
}

function perfectRoot(square) {
  const [top, bottom] = [square.n, square.d].map((term) =>
    BigInt(Math.round(Math.sqrt(Number(term)))),
  );
  const root = new Fraction(top, bottom);
  return root.mul(root).equals(square) ? root : null;
}

const EXACT = {
  add: total,
  subtract: (a, b) => a.sub(b),
  multiply: (a, b) => a.mul(b),
  divide: (a, b) => (b.equals(0) ? null : a.div(b)),
  pow: wholePower,
  negate: (a) => a.neg(),
  abs: (a) => a.abs(),
  percent: (a) => a.div(100),
  total,
  mean,
  sqrt: perfectRoot,
};

function typedFraction(value) {
  const [digits, exponent = 0] = String(value).split('e');
  return new Fraction(digits).mul(new Fraction(10).pow(Number(exponent)));
}

/** Works out every part of a tree that has a rational value. Those parts carry their `fraction`. */
export function withExactParts(tree) {
  if (tree.op === 'letter' || tree.isRounded) return tree;
  if (isNumber(tree)) return { ...tree, fraction: typedFraction(tree.value) };

  const args = tree.args.map(withExactParts);
  const fractions = args.map((arg) => arg.fraction);
  const fraction = fractions.every(Boolean) && EXACT[tree.op]?.(...fractions);
  if (!fraction || fraction.n > LARGEST_TERM || fraction.d > LARGEST_TERM) {
    return node(tree.op, ...args);
  }
  return { ...number(fraction.valueOf()), fraction };
}
