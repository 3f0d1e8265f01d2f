const RADIANS_PER_DEGREE = Math.PI / 180;
const DUST = 1e-14;

export const contains = (tree, op) => tree.op === op || tree.args.some((arg) => contains(arg, op));

export function lettersIn(...trees) {
  const letters = trees.flatMap((tree) =>
    tree.op === 'name' ? tree.name : lettersIn(...tree.args),
  );
  return [...new Set(letters)].sort();
}

/** Odd roots of negative numbers are real: (-8)^(1/3) is -2. */
function power(base, exponent) {
  if (base >= 0 || Number.isInteger(exponent)) return base ** exponent;
  const top = [3, 5, 7, 9]
    .map((bottom) => exponent * bottom)
    .find((product) => Math.abs(product - Math.round(product)) < 1e-12);
  return (-1) ** Math.round(top) * (-base) ** exponent;
}

const divide = (top, bottom) => (bottom === 0 ? NaN : top / bottom);
const dusted = (value) => (Math.abs(value) < DUST ? 0 : value);

const OPERATIONS = {
  // Terms that cancel give exactly 0, so that dividing by them is undefined and not merely huge.
  '+': (a, b) => (Math.abs(a + b) < DUST * Math.abs(a) ? 0 : a + b),
  '*': (a, b) => a * b,
  '/': divide,
  '^': power,
  '\\%': (a) => a / 100,
  '\\pi': () => Math.PI,
  negate: (a) => 0 - a,
  root: (a, index) => power(a, 1 / index),
  abs: Math.abs,
};

const TRIG = {
  '\\sin': (angle) => dusted(Math.sin(angle)),
  '\\cos': (angle) => dusted(Math.cos(angle)),
  '\\tan': (angle) => divide(dusted(Math.sin(angle)), dusted(Math.cos(angle))),
};
const INVERSE_TRIG = { '\\arcsin': Math.asin, '\\arccos': Math.acos, '\\arctan': Math.atan };

function operationOf({ op, args, apply }, inRadians) {
  if (op === '°') return (angle) => (inRadians ? angle * RADIANS_PER_DEGREE : angle);
  if (op in TRIG) {
    const isRadians = inRadians || (contains(args[0], '\\pi') && !contains(args[0], '°'));
    return (angle) => TRIG[op](isRadians ? angle : angle * RADIANS_PER_DEGREE);
  }
  if (op in INVERSE_TRIG) {
    return (ratio) => INVERSE_TRIG[op](ratio) / (inRadians ? 1 : RADIANS_PER_DEGREE);
  }
  return apply ?? OPERATIONS[op];
}

/**
 * A tree as a function of its letters' values. What is undefined gives NaN. Angles are in degrees
 * unless they hold π or `inRadians` is set.
 */
export function compile(tree, inRadians = false) {
  if (tree.op === 'number') return () => tree.value;
  if (tree.op === 'name') return (values) => values[tree.name];

  const args = tree.args.map((arg) => compile(arg, inRadians));
  if (tree.op === 'tuple') return (values) => args.map((arg) => arg(values));
  const operation = operationOf(tree, inRadians);
  const [first, second] = args;
  return (values) => operation(first?.(values), second?.(values));
}
