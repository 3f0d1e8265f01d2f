import { OPERATIONS } from './operations.js';

const STEPS = ['floor', 'sign', 'factorial'];
const SAFETY = 4;

const roundingOf = (value) => Number.EPSILON * Math.abs(value);

/** How far a result moves when one argument moves by its error. A side with no value is ignored. */
function spread(operation, value, { value: argument, error }) {
  const above = Math.abs(operation(argument + error) - value) || 0;
  const below = Math.abs(operation(argument - error) - value) || 0;
  return Math.max(above, below);
}

function inheritedError(operation, value, parts) {
  const [a, b] = parts;
  if (parts.length === 1) return spread(operation, value, a);
  // No list function moves faster than its values do.
  if (parts.length > 2) return parts.reduce((sum, part) => sum + part.error, 0);
  return (
    spread((moved) => operation(moved, b.value), value, a) +
    spread((moved) => operation(a.value, moved), value, b)
  );
}

function estimate(tree, x) {
  if (!tree.args.length) {
    const value = tree.value ?? x;
    return { value, error: roundingOf(value) };
  }
  const operation = OPERATIONS[tree.op];
  const parts = tree.args.map((arg) => estimate(arg, x));
  const value = operation(...parts.map((part) => part.value));
  if (STEPS.includes(tree.op)) return { value, error: 0 };
  return { value, error: roundingOf(value) + inheritedError(operation, value, parts) };
}

/**
 * Whether rounding alone could explain the value of a bound tree at x. This is what tells a curve
 * that touches the axis from one that only comes close, at any scale.
 */
export function vanishesAt(tree, x) {
  const { value, error } = estimate(tree, x);
  return Number.isFinite(error) && Math.abs(value) <= SAFETY * error;
}
