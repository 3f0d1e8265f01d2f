import * as real from './realMath.js';

const LIST_OPERATIONS = {
  mean: real.mean,
  median: real.median,
  stdev: real.stdev,
  stdevp: real.stdevp,
  total: real.total,
  min: Math.min,
  max: Math.max,
};

/** What a bound tree is made of. `bind` writes every other function in terms of these. */
export const OPERATIONS = {
  add: real.add,
  subtract: (a, b) => real.add(a, -b),
  multiply: (a, b) => a * b,
  divide: real.divide,
  pow: (base, exponent) => real.powerOf(exponent)(base),
  negate: (value) => -value,
  sqrt: Math.sqrt,
  abs: Math.abs,
  sign: Math.sign,
  floor: real.floor,
  factorial: real.factorial,
  ln: real.ln,
  log: real.log,
  sin: real.sin,
  cos: real.cos,
  asin: real.asin,
  acos: real.acos,
  atan: Math.atan,
  ...LIST_OPERATIONS,
};

/** The functions that can be typed. */
export const FUNCTION_NAMES = [
  ...['sqrt', 'cbrt', 'nthroot', 'abs', 'sign', 'floor', 'ceil', 'round', 'ln', 'log', 'exp'],
  ...['sin', 'cos', 'tan', 'sec', 'csc', 'cot', 'asin', 'acos', 'atan'],
  ...Object.keys(LIST_OPERATIONS),
];

export const takesList = (name) => name === 'nthroot' || name in LIST_OPERATIONS;
