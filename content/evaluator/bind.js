import { contains } from './compile.js';
import { RELATIONS, constant, parse } from './parse.js';
import { tokenize, undecorated } from './tokens.js';

const FUNCTION_RULE = /^([a-zA-Z])(?:\\left)?\(([a-z])(?:\\right)?\)\s*=([^=]+)$/;

export const MATH_MARKS = /\\\((.*?)\\\)/g;

export const isStatement = (tex) => tokenize(tex).some((token) => RELATIONS.includes(token));

/** `f(x) = 2x + 1` as `{ name, input, body }`. Undefined for anything else. */
export function functionRule(tex) {
  const [, name, input, body] = FUNCTION_RULE.exec(undecorated(String(tex))) ?? [];
  return name && { name, input, body };
}

/** Bare TeX as it is. From prose, its statements or, if it has none, its formulas. */
function texIn(source) {
  if (source === undefined || source === null) throw new Error(`expected a formula, got ${source}`);
  if (Array.isArray(source)) return source.map(texIn).join(', ');
  const text = source.tex ?? source.toLatex?.() ?? String(source);
  const formulas = [...text.matchAll(MATH_MARKS)].map(([, tex]) => tex);
  if (formulas.length === 0) return text;
  return (formulas.some(isStatement) ? formulas.filter(isStatement) : formulas).join(', ');
}

const isFunction = (value) => typeof value === 'function' || Boolean(functionRule(texIn(value)));

function withSign(tree, sign) {
  const args = tree.args.map((arg) => withSign(arg, sign));
  return tree.op === '\\pm' ? { op: '*', args: [constant(sign), ...args] } : { ...tree, args };
}

function bothSigns(chain) {
  if (!chain.sides.some((side) => contains(side, '\\pm'))) return [chain];
  return [1, -1].map((sign) => ({
    ...chain,
    sides: chain.sides.map((side) => withSign(side, sign)),
  }));
}

/**
 * Parses `source` and puts `values` in. A value is a number, a formula in other letters, a rule like
 * `f(x) = 2x`, or a JavaScript function. A chain with ± becomes two chains.
 */
export function bind(source, values = {}) {
  if (typeof source === 'number') return [{ sides: [constant(source)], relations: [] }];
  const names = Object.keys(values);
  const vocabulary = { names, functionNames: names.filter((name) => isFunction(values[name])) };
  const lastSide = (tex) => parse(tex, vocabulary)[0].sides.at(-1);

  function substitute(tree, inputs, expanding) {
    const { op, name } = tree;
    const args = tree.args.map((arg) => substitute(arg, inputs, expanding));
    if (op === 'name' && name in inputs) return inputs[name];
    if (!names.includes(name) || (op === 'name' && isFunction(values[name])))
      return { ...tree, args };
    if (expanding.includes(name)) throw new Error(`${name} is defined in terms of itself`);

    const value = values[name];
    if (typeof value === 'number') return constant(value);
    if (typeof value === 'function') return { op, args, apply: (input) => Number(value(input)) };
    const { input, body = texIn(value) } = functionRule(texIn(value)) ?? {};
    return substitute(lastSide(body), input ? { [input]: args[0] } : {}, [...expanding, name]);
  }

  return parse(texIn(source), vocabulary)
    .map((chain) => ({ ...chain, sides: chain.sides.map((side) => substitute(side, {}, [])) }))
    .flatMap(bothSigns);
}

/** `a < b < c` as the links `a < b` and `b < c`. */
export function linksOf({ sides, relations }) {
  return relations.map((relation, index) => ({
    left: sides[index],
    relation,
    right: sides[index + 1],
  }));
}
