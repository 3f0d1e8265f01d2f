import { numberTex } from './numberText.js';

const TYPED_DIGITS = 15;
const LETTERS = { pi: '\\pi ', ans: '\\mathrm{Ans}', θ: '\\theta ' };
const RELATIONS = { '≤': '\\le ', '≥': '\\ge ' };
const SUMS = ['add', 'subtract'];
const SIGNED = [...SUMS, 'negate'];
const COMPOUND = [...SIGNED, 'multiply', 'divide', 'pow', 'exp', 'percent', 'degrees', 'factorial'];
const BUILT_IN = ['sin', 'cos', 'tan', 'sec', 'csc', 'cot', 'ln', 'log', 'min', 'max'];

const bracketed = (tex) => `\\left(${tex}\\right)`;
const list = (args) => bracketed(args.map(treeTex).join(','));

function operand(tree, bracketedOps) {
  const tex = treeTex(tree);
  const isPowerOfTen = tree.op === 'number' && tex.includes('^');
  return bracketedOps.includes(tree.op) || isPowerOfTen ? bracketed(tex) : tex;
}

function productTex(a, b) {
  const [left, right] = [operand(a, SUMS), operand(b, SIGNED)];
  return /^(\d|\\frac|\\mathrm)/.test(right) ? `${left}\\times ${right}` : `${left}${right}`;
}

const inverse = (name) => (a) => `\\${name}^{-1}${list([a])}`;

const WRITERS = {
  add: (a, b) => `${treeTex(a)}+${operand(b, SIGNED)}`,
  subtract: (a, b) => `${treeTex(a)}-${operand(b, SIGNED)}`,
  negate: (a) => `-${operand(a, SIGNED)}`,
  multiply: productTex,
  divide: (a, b) => `\\frac{${treeTex(a)}}{${treeTex(b)}}`,
  pow: (a, b) => `${operand(a, [...COMPOUND, ...BUILT_IN, 'sqrt'])}^{${treeTex(b)}}`,
  exp: (a) => `e^{${treeTex(a)}}`,
  sqrt: (a) => `\\sqrt{${treeTex(a)}}`,
  cbrt: (a) => `\\sqrt[3]{${treeTex(a)}}`,
  nthroot: (a, index) => `\\sqrt[{${treeTex(index)}}]{${treeTex(a)}}`,
  abs: (a) => `\\left|${treeTex(a)}\\right|`,
  factorial: (a) => `${operand(a, COMPOUND)}!`,
  percent: (a) => `${operand(a, COMPOUND)}\\%`,
  degrees: (a) => `${operand(a, COMPOUND)}^{\\circ}`,
  logBase: (a, base) => `\\log_{${treeTex(base)}}${list([a])}`,
  asin: inverse('sin'),
  acos: inverse('cos'),
  atan: inverse('tan'),
  point: (...coordinates) => list(coordinates),
};

/** A tree as TeX, so that a student sees how the input was read. */
export function treeTex({ op, args, value, name }) {
  if (op === 'number') return numberTex(value, TYPED_DIGITS);
  if (op === 'letter') return LETTERS[name] ?? name;
  if (op in WRITERS) return WRITERS[op](...args);
  if (BUILT_IN.includes(op)) return `\\${op}${list(args)}`;
  return `${op.length === 1 ? op : `\\operatorname{${op}}`}${list(args)}`;
}

export const statementTex = ({ sides, relation }) =>
  sides.map(treeTex).join(RELATIONS[relation] ?? relation);
