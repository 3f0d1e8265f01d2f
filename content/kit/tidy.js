import { isNumeric } from './numbers.js';
import { Formula } from './values.js';

const HIGHLIGHT = /\\changed\{$/;
const AFTER_PLUS = /\+\s*((?:\\changed\{)?)$/;
const AFTER_OPERATOR = /(-|\*|\/|\\times|\\cdot|\\div|\\pm)\s*(\\changed\{)?$/;
const BEFORE_POWER = /^\s*\^/;
const BEFORE_DEGREES = /^\s*\^\{?\\circ/;
const BEFORE_FACTOR = /^\s*([a-zA-Z]|\\(sqrt|pi|theta|ell|sin|cos|tan)(?![a-z])|\\left\|)/;
const ONE_PIECE = /^([a-zA-Z]|[\d.]+|(\\left)?\([^()]*\))$/;

export const inParentheses = (tex) => (tex.includes('frac') ? `\\left(${tex}\\right)` : `(${tex})`);

function isCoefficient(before, after) {
  if (/[\d.]$/.test(before)) return false;
  const opensBars = after.startsWith('|') && before.split('|').length % 2 === 1;
  const opensAlgebra = /^\s*\([^)]*[a-zA-Z]/.test(after.replace(/\\(left|right|d?frac|sqrt)/g, ''));
  return opensBars || opensAlgebra || BEFORE_FACTOR.test(after);
}

function needsParenthesesAsBase(value, text, after) {
  if (!BEFORE_POWER.test(after) || ONE_PIECE.test(text)) return false;
  return isNumeric(value) ? !BEFORE_DEGREES.test(after) : value instanceof Formula;
}

function append(before, value, text, following) {
  const after = HIGHLIGHT.test(before) ? following.replace(/^\}/, '') : following;
  const isNegative = text.startsWith('-');

  if (needsParenthesesAsBase(value, text, after) || (isNegative && AFTER_OPERATOR.test(before))) {
    return before + inParentheses(text);
  }
  const hidesOne = isNumeric(value) && Math.abs(value) === 1 && isCoefficient(before, after);
  const shown = hidesOne ? text.replace('1', '') : text;
  if (isNegative && AFTER_PLUS.test(before)) {
    return before.replace(AFTER_PLUS, '- $1') + shown.slice(1);
  }
  const wouldJoinCommand = /\\[a-zA-Z]+$/.test(before) && /^[a-zA-Z]/.test(shown + after);
  return before + (wouldJoinCommand ? ' ' : '') + shown;
}

/**
 * Fills a template the way a textbook prints it, without changing its value: `1x` is `x`, `+ -3` is
 * `- 3`, and a negative gets parentheses after an operator or under a power.
 * `print(value)` spells a value, and `script(text)` groups an exponent or subscript.
 */
export function fillTidily(strings, values, { print, script }) {
  const texts = values.map(print);
  let result = strings[0];

  values.forEach((value, index) => {
    const next = strings[index + 1];
    const isOne = isNumeric(value) && Number(value) === 1;
    if (isOne && result.endsWith('^')) {
      result = result.slice(0, -1) + next;
    } else if (isOne && result.endsWith('^{') && next.startsWith('}')) {
      result = result.slice(0, -2) + next.slice(1);
    } else if (/[\^_]$/.test(result)) {
      result += script(texts[index]) + next;
    } else {
      const following = String.raw({ raw: strings.slice(index + 1) }, ...texts.slice(index + 1));
      result = append(result, value, texts[index], following) + next;
    }
  });
  return result;
}
