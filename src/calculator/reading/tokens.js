import { FUNCTION_NAMES, takesList } from '../expression/operations.js';
import { MAX_LENGTH } from '../limits.js';
import { InputError } from './InputError.js';
import { plainText } from './plainText.js';

const longestFirst = [...FUNCTION_NAMES].sort((a, b) => b.length - a.length);

const NUMBER = /^[\d.]+/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(?!\d)[\d.]*/;
const INVERSE = /^(sin|cos|tan)\s*\^\s*(?:-1|\(-1\))/;
const LOG_WITH_BASE = /^log(?:_(\d+(?:\.\d+)?|[a-z])|(\d+)(?=\())/;
const FUNCTION = new RegExp(`^(${longestFirst.join('|')})(?:\\s*\\^\\s*(?:(\\d)|\\((\\d)\\)))?`);
const NAME = /^(?:pi|ans|[a-zθ])/;
const SYMBOL_TYPES = {
  operator: '+-*/^',
  postfix: '!%°',
  relation: '=<>≤≥',
  open: '(',
  close: ')',
  bar: '|',
  comma: ',',
};

function numberToken(source) {
  const text = source.replace(/,/g, '');
  if (Number.isNaN(Number(text))) throw new InputError('badNumber', { symbol: source });
  return { type: 'number', text: String(Number(text)), source };
}

function wordToken(rest, ownFunctions) {
  const inverse = rest.match(INVERSE);
  if (inverse) return { type: 'function', text: `a${inverse[1]}`, source: inverse[0] };

  const log = rest.match(LOG_WITH_BASE);
  if (log) return { type: 'function', text: 'log', base: log[1] ?? log[2], source: log[0] };

  const call = rest.match(FUNCTION);
  if (call) return { type: 'function', text: call[1], power: call[2] ?? call[3], source: call[0] };

  const name = rest.match(NAME)?.[0];
  if (!name) return null;
  const isCall = ownFunctions.includes(name) && /^.\s*\(/.test(rest);
  return { type: isCall ? 'function' : 'name', text: name, source: name };
}

function symbolToken(rest) {
  const [symbol] = rest;
  const type = Object.keys(SYMBOL_TYPES).find((key) => SYMBOL_TYPES[key].includes(symbol));
  if (!type) throw new InputError('unknownSymbol', { symbol });
  return { type, text: symbol, source: symbol };
}

/** In `mean(1,200, 950)` the first comma could mean either thing, so it is not guessed at. */
function checkListCommas(list, rest) {
  const grouped = rest.match(GROUPED_NUMBER)?.[0];
  if (grouped) list.looksGrouped = true;
  if (/^,\s/.test(rest)) list.isSpaced = true;
  if ((list.looksGrouped && list.isSpaced) || grouped?.includes(',0')) {
    throw new InputError('commasInList');
  }
}

export function checkLength(text) {
  if (text.length > MAX_LENGTH) throw new InputError('tooLong', { limit: MAX_LENGTH });
}

/**
 * Splits text into `{ type, text }` tokens. A comma separates values in a list or a point, and
 * groups thousands anywhere else.
 */
export function tokenize(text, { ownFunctions = [], isPoint = false } = {}) {
  checkLength(text);

  const tokens = [];
  const brackets = [];
  let rest = plainText(text);
  while (rest) {
    const inList = brackets.at(-1)?.isList;
    if (inList) checkListCommas(brackets.at(-1), rest);

    const digits = (!inList && rest.match(GROUPED_NUMBER)) || rest.match(NUMBER);
    const token = digits
      ? numberToken(digits[0])
      : (wordToken(rest, ownFunctions) ?? symbolToken(rest));

    if (token.type === 'comma' && !inList) throw new InputError('strayComma');
    if (token.type === 'close') brackets.pop();
    if (token.type === 'relation') brackets.length = 0;
    if (token.type === 'open') {
      brackets.push({ isList: tokens.length ? takesList(tokens.at(-1).text) : isPoint });
    }
    tokens.push(token);
    rest = rest.slice(token.source.length).trimStart();
  }
  return tokens;
}
