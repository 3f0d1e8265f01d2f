import { parse } from 'mathjs/number';

import { letter, node, number } from '../expression/tree.js';
import { explicitText } from './explicitText.js';
import { InputError } from './InputError.js';

function fromCall({ name, args }) {
  if (name === 'nthroot' && args.length !== 2) throw new InputError('rootNeedsTwo');
  if (name === 'point' && args.length !== 2) throw new InputError('pointNeedsTwo');
  return node(name, ...args.map(toTree));
}

// The tokenizer lets through nothing that could parse as any other type of node.
const CONVERTERS = {
  ConstantNode: ({ value }) => number(value),
  SymbolNode: ({ name }) => letter(name),
  ParenthesisNode: ({ content }) => toTree(content),
  OperatorNode: ({ fn, args }) => node(fn === 'unaryMinus' ? 'negate' : fn, ...args.map(toTree)),
  FunctionNode: fromCall,
};

function toTree(parsed) {
  return CONVERTERS[parsed.type](parsed);
}

/** The expression tree for one side of a row. mathjs parses it and never evaluates it. */
export function parseTokens(tokens) {
  return toTree(parse(explicitText(tokens)));
}
