import { tokenize } from './tokens.js';

export const RELATIONS = ['=', '\\approx', '\\ne', '<', '>', '\\le', '\\ge'];

const TRIG = ['\\sin', '\\cos', '\\tan'];
const FACTOR_STARTS = ['(', '{', '\\frac', '\\sqrt', '\\pi', ...TRIG];
const SIGNS = ['+', '-', '\\pm'];

const node = (op, ...args) => ({ op, args });
export const constant = (value, digits) => ({ op: 'number', args: [], value, digits });

const isNumber = (token) => typeof token === 'string' && /^(\d|\.[\d\\])/.test(token);
const isWhole = (tree) => /^\d+$/.test(tree.digits);

function numberFrom(digits) {
  const repeated = digits.replace(/\\overline\{(\d+)\}/, (_match, cycle) => cycle.repeat(20));
  return constant(parseFloat(repeated), digits);
}

class Parser {
  openBars = 0;

  constructor(tex, { names, functionNames }) {
    this.tex = tex;
    this.tokens = tokenize(tex, names);
    this.functionNames = functionNames;
  }

  fail(problem) {
    throw new Error(`cannot read \\(${this.tex}\\): ${problem}`);
  }

  take(...symbols) {
    return symbols.includes(this.tokens[0]) ? this.tokens.shift() : undefined;
  }

  closedBy(symbol, tree) {
    return this.take(symbol) ? tree : this.fail(`expected ${symbol}`);
  }

  separated(symbol, readItem) {
    const items = [readItem()];
    while (this.take(symbol)) items.push(readItem());
    return items;
  }

  chains() {
    const chains = [];
    while (this.tokens.length > 0) {
      if (!this.take(',')) chains.push(this.chain());
    }
    return chains;
  }

  chain() {
    const sides = [this.ratio()];
    const relations = [];
    while (RELATIONS.includes(this.tokens[0])) {
      relations.push(this.tokens.shift());
      sides.push(this.ratio());
    }
    const [next = ','] = this.tokens;
    return next === ',' ? { sides, relations } : this.fail(`unexpected ${next}`);
  }

  ratio() {
    const parts = this.separated(':', () => this.sum());
    if (parts.length === 1) return parts[0];
    const shares = parts.slice(0, -1).map((part) => node('/', part, parts.at(-1)));
    return shares.length === 1 ? shares[0] : node('tuple', ...shares);
  }

  sum() {
    let tree = this.product();
    while (SIGNS.includes(this.tokens[0])) tree = node('+', tree, this.product());
    return tree;
  }

  product() {
    let tree = this.signed();
    for (let op = this.take('*', '/'); op; op = this.take('*', '/')) {
      tree = node(op, tree, this.signed());
    }
    return tree;
  }

  signed() {
    const sign = this.take(...SIGNS);
    if (!sign) return this.sideBySide();
    return sign === '+' ? this.signed() : node(sign === '-' ? 'negate' : sign, this.signed());
  }

  startsFactor() {
    const [token] = this.tokens;
    if (token === '|') return this.openBars === 0;
    return Boolean(token?.name) || FACTOR_STARTS.includes(token);
  }

  sideBySide(stopAt = []) {
    let tree = this.power();
    while (this.startsFactor() && !stopAt.includes(this.tokens[0])) {
      const mayBeMixedNumber = isWhole(tree) && this.tokens[0] === '\\frac';
      const factor = this.power();
      tree = node(mayBeMixedNumber && factor.args.every(isWhole) ? '+' : '*', tree, factor);
    }
    return tree;
  }

  power() {
    let tree = this.atom();
    for (let op = this.take('^', '°', '\\%'); op; op = this.take('^', '°', '\\%')) {
      tree = op === '^' ? node(op, tree, this.argument()) : node(op, tree);
    }
    return tree;
  }

  /** Without braces TeX takes one character, so `x^12` prints as x¹2. */
  argument() {
    const [token] = this.tokens;
    if (isNumber(token) && token.length > 1) this.fail(`${token} needs braces around it`);
    return this.atom();
  }

  enclosed(closer, openBars = 0) {
    const outerBars = this.openBars;
    this.openBars = openBars;
    const items = this.separated(',', () => this.sum());
    this.openBars = outerBars;
    return this.closedBy(closer, items.length === 1 ? items[0] : node('tuple', ...items));
  }

  root() {
    const index = this.take('(') ? this.enclosed(')') : constant(2);
    return node('root', this.argument(), index);
  }

  trig(op) {
    const exponent = this.take('^') && this.argument();
    const angle = this.take('(') ? this.enclosed(')') : this.sideBySide(TRIG);
    if (exponent?.op === 'negate') return node(op.replace('\\', '\\arc'), angle);
    const ratio = node(op, this.take('°') ? node('°', angle) : angle);
    return exponent ? node('^', ratio, exponent) : ratio;
  }

  named(name) {
    const isCall = this.functionNames.includes(name) && this.take('(');
    return isCall ? { ...node('call', this.enclosed(')')), name } : { ...node('name'), name };
  }

  atom() {
    const token = this.tokens.shift() ?? this.fail('it ends too soon');
    if (token.name) return this.named(token.name);
    if (isNumber(token)) return numberFrom(token);
    if (TRIG.includes(token)) return this.trig(token);
    if (token === '(') return this.enclosed(')');
    if (token === '{') return this.enclosed('}');
    if (token === '|') return node('abs', this.enclosed('|', 1));
    if (token === '\\frac') return node('/', this.argument(), this.argument());
    if (token === '\\sqrt') return this.root();
    return token === '\\pi' ? node(token) : this.fail(`unexpected ${token}`);
  }
}

/**
 * Reads school TeX as a student would. Gives a chain, `{ sides, relations }`, for each part between
 * commas or lines. A side is a tree of `{ op, args }`.
 */
export function parse(tex, { names = [], functionNames = [] } = {}) {
  return new Parser(tex, { names, functionNames }).chains();
}
