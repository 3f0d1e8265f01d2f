import { CONSTANTS, bind } from './expression/bind.js';
import { withoutNoise } from './expression/realMath.js';
import { letter, lettersIn, node, uses } from './expression/tree.js';
import { MAX_PARTS, MAX_SLIDERS_PER_ROW } from './limits.js';
import { expand, findDefinitions } from './reading/definitions.js';
import { InputError, orInputError } from './reading/InputError.js';
import { readStatement } from './reading/statement.js';

const AXES = ['x', 'y'];
const usesAxes = (tree) => AXES.some((name) => uses(tree, name));

export const functionRow = (expression) => ({
  kind: 'function',
  expression,
  field: node('subtract', letter('y'), expression),
});

function expressionRow(tree) {
  if (tree.op === 'point') {
    if (usesAxes(tree)) throw new InputError('pointNeedsTwo');
    return { kind: 'point', coordinates: tree.args };
  }
  if (uses(tree, 'y')) throw new InputError('needsRelation');
  return functionRow(tree);
}

/** The field is zero on the curve, and negative where an inequality holds. */
function relationRow(relation, [left, right]) {
  if (relation === '=' && left.name === 'y' && !uses(right, 'y')) return functionRow(right);
  const field = node('subtract', ...('>≥'.includes(relation) ? [right, left] : [left, right]));
  if (!usesAxes(field)) throw new InputError('needsAxis');
  if (relation === '=') return { kind: 'equation', field };
  return { kind: 'inequality', field, strict: '<>'.includes(relation) };
}

function definitionRow({ name, variable }, definitions) {
  const expression = expand(variable ? node(name, letter('x')) : letter(name), definitions);
  return variable || usesAxes(expression)
    ? expressionRow(expression)
    : { kind: 'constant', expression };
}

function meaningOf({ relation, sides }, own, definitions) {
  if (own) return definitionRow(own, definitions);
  const trees = sides.map((side) => expand(side, definitions));
  return relation ? relationRow(relation, trees) : expressionRow(trees[0]);
}

function toRow(statement, own, definitions) {
  if (!statement.sides.length) return { kind: 'empty' };
  const row = meaningOf(statement, own, definitions);
  const trees = row.coordinates ?? [row.field ?? row.expression];
  // tan and round repeat their argument once bound, so nesting them doubles the work each time.
  if (trees.some((tree) => bind(tree).size > MAX_PARTS)) throw new InputError('tooComplex');

  const letters = lettersIn(node('row', ...trees));
  const parameters = letters.filter((name) => !AXES.includes(name) && !(name in CONSTANTS));
  if (parameters.includes('ans')) throw new InputError('ansInGraph');
  if (parameters.length > MAX_SLIDERS_PER_ROW) {
    throw new InputError('tooManyLetters', { limit: MAX_SLIDERS_PER_ROW });
  }
  return { ...row, parameters, statement };
}

/**
 * Reads rows that may use each other's definitions. Each gives `{ kind, parameters }`, where kind is
 * 'function', 'equation', 'inequality', 'point', 'constant', 'empty' or 'error' (with a `code`).
 * `parameters` are the letters that need a value when the row is sampled.
 */
export function readRows(texts) {
  const heads = findDefinitions(texts);
  const functions = heads.filter(({ variable }) => variable).map(({ name }) => name);
  const statements = texts.map((text) => orInputError(() => readStatement(text, functions)));
  const definitions = heads.map((head) => ({ ...head, body: statements[head.index].sides?.[1] }));

  return statements.map((statement, index) => {
    if (statement.kind === 'error') return { parameters: [], ...statement };
    const own = definitions.find((definition) => definition.index === index);
    return { parameters: [], ...orInputError(() => toRow(statement, own, definitions)) };
  });
}

export const readRow = (text) => readRows([text])[0];

/** The value of a function or constant row, with x among `values` if it needs one. NaN if it has none. */
export function valueOfRow(row, { values, angle } = {}) {
  const value = row.expression && bind(row.expression, { values, angle }).value;
  return Number.isFinite(value) ? withoutNoise(value) : NaN;
}
