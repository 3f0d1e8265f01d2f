import { node, substitute } from '../expression/tree.js';
import { MAX_LENGTH, MAX_PARTS } from '../limits.js';
import { InputError } from './InputError.js';
import { plainText } from './plainText.js';

// Any letter but e, x and y, as in `a = 3` or `f(t) = 2t`.
const HEAD = /^([a-df-wzθ])\s*(?:\(\s*([a-df-zθ])\s*\))?\s*=/;

/**
 * The rows that give a letter a meaning, as `{ name, variable, index }`. The first one counts, so
 * `f(x) = 4` below `f(x) = x²` is an equation to solve.
 */
export function findDefinitions(texts) {
  const definitions = [];
  texts.forEach((text, index) => {
    const [, name, variable] = plainText(text.slice(0, MAX_LENGTH)).match(HEAD) ?? [];
    const isNew = name && !definitions.some((earlier) => earlier.name === name);
    if (isNew) definitions.push({ name, variable, index });
  });
  return definitions;
}

/** Writes out the defined letters and functions in a tree. Each definition has its `body`, if readable. */
export function expand(tree, definitions, { within = [], variable } = {}) {
  if (tree.op === 'number' || (variable && tree.name === variable)) return tree;

  const args = tree.args.map((arg) => expand(arg, definitions, { within, variable }));
  const symbol = tree.name ?? tree.op;
  const definition = definitions.find(({ name }) => name === symbol);
  if (!definition) return withinLimit(tree.name ? tree : node(tree.op, ...args));

  if (within.includes(symbol)) throw new InputError('circular', { symbol });
  if (!definition.body) throw new InputError('brokenDefinition', { symbol });
  if (definition.variable && !args.length) throw new InputError('needsBrackets', { symbol });

  const scope = { within: [...within, symbol], variable: definition.variable };
  definition.expanded ??= expand(definition.body, definitions, scope);
  const { expanded } = definition;
  return args.length ? withinLimit(substitute(expanded, { [scope.variable]: args[0] })) : expanded;
}

function withinLimit(tree) {
  if (tree.size > MAX_PARTS) throw new InputError('tooComplex');
  return tree;
}
