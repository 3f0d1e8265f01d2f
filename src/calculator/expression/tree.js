/** An expression is a tree of `{ op, args, size }`, whose leaves are numbers and letters. */
export const node = (op, ...args) => ({
  op,
  args,
  size: args.reduce((total, arg) => total + arg.size, 1),
});

export const number = (value) => ({ op: 'number', args: [], size: 1, value });
export const letter = (name) => ({ op: 'letter', args: [], size: 1, name });

export const isNumber = (tree) => tree.op === 'number';
export const equals = (tree, value) => isNumber(tree) && tree.value === value;

export const uses = (tree, name) => tree.name === name || tree.args.some((arg) => uses(arg, name));

export const lettersIn = (tree) =>
  tree.op === 'letter' ? [tree.name] : [...new Set(tree.args.flatMap(lettersIn))];

/** Puts trees in the place of letters, all at once. */
export function substitute(tree, replacements) {
  if (tree.op === 'letter') return replacements[tree.name] ?? tree;
  if (isNumber(tree)) return tree;
  return node(tree.op, ...tree.args.map((arg) => substitute(arg, replacements)));
}
