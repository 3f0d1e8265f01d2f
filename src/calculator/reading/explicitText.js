import { takesList } from '../expression/operations.js';
import { MAX_NESTING } from '../limits.js';
import { InputError } from './InputError.js';

const POSTFIX_CALLS = { '!': 'factorial', '%': 'percent', '°': 'degrees' };
const SHOWN_AS = { '*': '×', '/': '÷', '-': '−', sqrt: '√', cbrt: '∛' };
const ROOTS = ['sqrt', 'cbrt'];

const about = (token) => ({ symbol: SHOWN_AS[token.text] ?? token.text });

function callGroup({ text, base, power }) {
  const name = base ? 'logBase' : text;
  const end = base ? `,${base})` : ')';
  return power
    ? { opening: `(${name}(`, closing: `${end}^${power})` }
    : { opening: `${name}(`, closing: end };
}

/**
 * Takes tokens one at a time, with a method for each type. A group is a pair of brackets or bars,
 * or the "bare" argument of a function typed without brackets.
 */
class Writer {
  text = '';
  groups = [];
  /** Where the value just written starts, or null while a value is awaited. */
  valueStart = null;
  previous = null;

  get hasValue() {
    return this.valueStart !== null;
  }

  requireValue(token) {
    if (this.hasValue) return;
    if (this.previous?.type === 'open' && (!token || token.type === 'close')) {
      throw new InputError('emptyBrackets');
    }
    if (!this.previous || this.previous.type === 'open') {
      throw new InputError('missingBefore', about(token));
    }
    throw new InputError('missingAfter', about(this.previous));
  }

  openGroup(kind, { opening, closing }, isRoot = false) {
    if (this.groups.length >= MAX_NESTING) throw new InputError('tooDeep', { limit: MAX_NESTING });
    this.groups.push({ kind, closing, isRoot, start: this.text.length });
    this.text += opening;
    this.valueStart = null;
  }

  closeGroup() {
    const { closing, start } = this.groups.pop();
    this.text += closing;
    this.valueStart = start;
  }

  closeBareGroups() {
    while (this.groups.at(-1)?.kind === 'bare') this.closeGroup();
  }

  /** Two values side by side are a product. `sin 2x` takes it all in, and `√2x` only the 2. */
  startValue() {
    if (!this.hasValue) return;
    while (this.groups.at(-1)?.isRoot) this.closeGroup();
    this.text += '*';
    this.valueStart = null;
  }

  number(token) {
    if (this.previous?.type === 'number') throw new InputError('twoNumbers');
    this.name(token);
  }

  name(token) {
    this.startValue();
    this.valueStart = this.text.length;
    this.text += token.text;
  }

  function(token, next) {
    if (this.hasValue) this.closeBareGroups();
    this.startValue();
    if (next?.type === 'open') return;
    if (takesList(token.text)) throw new InputError('needsBrackets', about(token));
    this.openGroup('bare', callGroup(token), ROOTS.includes(token.text));
  }

  open() {
    this.startValue();
    const isCall = this.previous?.type === 'function';
    this.openGroup('bracket', isCall ? callGroup(this.previous) : { opening: '(', closing: ')' });
  }

  close(token) {
    if (!this.groups.some(({ kind }) => kind === 'bracket')) throw new InputError('extraBracket');
    this.requireValue(token);
    while (this.groups.at(-1).kind !== 'bracket') this.closeGroup();
    this.closeGroup();
  }

  bar() {
    const enclosing = this.groups.filter(({ kind }) => kind !== 'bare').at(-1);
    if (this.hasValue && enclosing?.kind === 'bar') {
      this.closeBareGroups();
      this.closeGroup();
    } else {
      this.startValue();
      this.openGroup('bar', callGroup({ text: 'abs' }));
    }
  }

  operator(token, next) {
    if (!this.hasValue && '+-'.includes(token.text)) {
      if (token.text === '-') this.text += '-';
      return;
    }
    this.requireValue(token);
    const isPartOfPi = token.text === '/' && this.previous.text === 'pi' && next?.type === 'number';
    const staysInArgument = token.text === '^' || (isPartOfPi && !this.groups.at(-1)?.isRoot);
    if (!staysInArgument) this.closeBareGroups();
    this.text += token.text;
    this.valueStart = null;
  }

  comma(token) {
    this.requireValue(token);
    while (this.groups.at(-1).kind !== 'bracket') this.closeGroup();
    this.text += ',';
    this.valueStart = null;
  }

  postfix(token) {
    this.requireValue(token);
    const value = this.text.slice(this.valueStart);
    this.text = `${this.text.slice(0, this.valueStart)}${POSTFIX_CALLS[token.text]}(${value})`;
  }
}

/** Writes tokens with every product, call and closing bracket spelled out, as mathjs needs. */
export function explicitText(tokens) {
  const writer = new Writer();
  tokens.forEach((token, index) => {
    writer[token.type](token, tokens[index + 1]);
    writer.previous = token;
  });
  writer.requireValue();
  while (writer.groups.length) writer.closeGroup();
  return writer.text;
}
