import { CONSTANTS, bind } from './expression/bind.js';
import { withExactParts } from './expression/exact.js';
import { asRatio, withoutNoise } from './expression/realMath.js';
import { lettersIn, node, number, substitute } from './expression/tree.js';
import { InputError, orInputError } from './reading/InputError.js';
import { parseTokens } from './reading/parseTokens.js';
import { tokenize } from './reading/tokens.js';

const LARGEST_SHOWN_TERM = 1e9;
// Past this, an irrational number could match a fraction by chance.
const LARGEST_GUESSED_DENOMINATOR = 1e4;

function readExpression(text, ans) {
  const tokens = tokenize(text);
  if (tokens.at(-1)?.text === '=') tokens.pop();
  if (!tokens.length) throw new InputError('empty');
  if (tokens.some(({ type }) => type === 'relation')) throw new InputError('relationInNumber');

  const tree = parseTokens(tokens);
  for (const symbol of lettersIn(tree)) {
    if (symbol === 'ans' && !ans) throw new InputError('noAnswerYet');
    if (symbol !== 'ans' && !(symbol in CONSTANTS))
      throw new InputError('unknownLetter', { symbol });
  }
  return tree;
}

const answerTree = ({ value, fraction }) =>
  fraction ? node('divide', ...fraction.map(number)) : { ...number(value), isRounded: true };

function fractionOf(value, exact) {
  const ratio = exact
    ? [Number(exact.s * exact.n), Number(exact.d)]
    : asRatio(value, LARGEST_GUESSED_DENOMINATOR / Math.sqrt(Math.max(1, Math.abs(value))));
  return ratio?.every((term) => Math.abs(term) <= LARGEST_SHOWN_TERM) ? ratio : null;
}

/** Whether any part is too large or too small for a double. Division by zero gives NaN instead. */
function isOutOfRange(tree, angle) {
  const valueOf = (part) => bind(part, { angle }).value;
  const size = Math.abs(valueOf(tree));
  const underflows = size === 0 && tree.op === 'pow' && valueOf(tree.args[0]) !== 0;
  return size === Infinity || underflows || tree.args.some((arg) => isOutOfRange(arg, angle));
}

/**
 * Like `evaluate`, with the `tree` as it was read and, for a rational number, its `fraction` as
 * `[numerator, denominator]`. `ans` is an earlier result.
 */
export function calculate(text, { angle, ans } = {}) {
  return orInputError(() => {
    const tree = readExpression(text, ans);
    const worked = withExactParts(ans ? substitute(tree, { ans: answerTree(ans) }) : tree);
    if (isOutOfRange(worked, angle)) throw new InputError('outOfRange');

    const raw = bind(worked, { angle }).value;
    if (Number.isNaN(raw)) return { kind: 'undefined', tree };
    const value = worked.fraction || Number.isSafeInteger(raw) ? raw + 0 : withoutNoise(raw);
    return { kind: 'number', value, tree, fraction: fractionOf(value, worked.fraction) };
  });
}

/** `{ kind: 'number', value }`, `{ kind: 'undefined' }` or `{ kind: 'error', code }`. */
export function evaluate(text, options) {
  const { tree, fraction, ...result } = calculate(text, options);
  return result;
}
