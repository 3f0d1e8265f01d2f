// Builds bound trees, working out at once whatever holds no letter.
import { OPERATIONS } from './operations.js';
import { equals, isNumber, node, number } from './tree.js';

export const ZERO = number(0);
export const ONE = number(1);
export const TWO = number(2);

export function apply(op, ...args) {
  if (!args.every(isNumber)) return node(op, ...args);
  return number(OPERATIONS[op](...args.map((arg) => arg.value)));
}

export const negated = (a) => (a.op === 'negate' ? a.args[0] : apply('negate', a));
export const over = (a, b) => (equals(b, 1) ? a : apply('divide', a, b));
export const raised = (a, b) => (equals(b, 1) ? a : apply('pow', a, b));

export function plus(a, b) {
  if (equals(a, 0)) return b;
  return equals(b, 0) ? a : apply('add', a, b);
}

export function minus(a, b) {
  if (equals(b, 0)) return a;
  return equals(a, 0) ? negated(b) : apply('subtract', a, b);
}

/** Drops a term that is multiplied by zero, and with it any limit on that term's domain. */
export function times(a, b) {
  if (equals(a, 0) || equals(b, 0)) return ZERO;
  if (equals(a, 1)) return b;
  return equals(b, 1) ? a : apply('multiply', a, b);
}
