import { OPERATIONS } from './operations.js';
import { add, powerOf, simplePower } from './realMath.js';
import { isNumber } from './tree.js';

const LETTERS = { x: (x) => x, y: (_x, y) => y };
const noValue = () => NaN;

function compilePower([, exponent], a, b) {
  if (!isNumber(exponent)) return (x, y) => simplePower(a(x, y), b(x, y));
  const raise = exponent.value === 2 ? (base) => base * base : powerOf(exponent.value);
  return (x, y) => raise(a(x, y));
}

function compileProduct([{ value: factor }], a, b) {
  return factor === undefined ? (x, y) => a(x, y) * b(x, y) : (x, y) => factor * b(x, y);
}

/** Turns a bound tree into `(x, y) => number`, which is NaN where there is no real value. */
export function compile(tree) {
  const { op, args, value } = tree;
  if (op === 'number') return () => value;
  if (op === 'letter') return LETTERS[tree.name] ?? noValue;

  const parts = args.map(compile);
  const [a, b] = parts;
  if (op === 'add') return (x, y) => add(a(x, y), b(x, y));
  if (op === 'subtract') return (x, y) => add(a(x, y), -b(x, y));
  if (op === 'multiply') return compileProduct(args, a, b);
  if (op === 'pow') return compilePower(args, a, b);

  const operation = OPERATIONS[op];
  if (parts.length === 1) return (x, y) => operation(a(x, y));
  if (parts.length === 2) return (x, y) => operation(a(x, y), b(x, y));
  return (x, y) => operation(...parts.map((part) => part(x, y)));
}
