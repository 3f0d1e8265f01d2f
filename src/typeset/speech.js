import { endsValue } from './operators.js';

const WORDS = new Map(
  Object.entries({
    '+': 'plus',
    '−': 'minus',
    '±': 'plusOrMinus',
    '×': 'times',
    '⋅': 'times',
    '÷': 'dividedBy',
    '/': 'dividedBy',
    ':': 'ratioTo',
    '=': 'equals',
    '≠': 'notEqual',
    '≈': 'about',
    '<': 'less',
    '>': 'greater',
    '≤': 'atMost',
    '≥': 'atLeast',
    '≅': 'congruent',
    '∼': 'similar',
    '∥': 'parallel',
    '⊥': 'perpendicular',
    '→': 'gives',
    '⇒': 'gives',
    '⟹': 'gives',
    '(': 'open',
    '[': 'open',
    ')': 'close',
    ']': 'close',
    '∠': 'angle',
    '△': 'triangle',
    '%': 'percent',
    '…': 'andSoOn',
    '⋯': 'andSoOn',
    '◻': 'blank',
    '∞': 'infinity',
    π: 'pi',
    θ: 'theta',
    Δ: 'delta',
    sin: 'sine',
    cos: 'cosine',
    tan: 'tangent',
  }),
);
const NAMED_POWERS = { 2: 'squared', 3: 'cubed', '∘': 'degrees', '′': 'prime' };
const ACCENTS = { '→': 'ray', '↔': 'line', '⌢': 'arc', '⏜': 'arc' };
const BARS = ['―', '¯', '‾'];
const UNSPOKEN = /^[{}⏞⏟]$/;
const FUNCTION_NAME = /^[fgh]$/;

const isOneToken = (row) => row.length === 1 && !row[0].rows;
const textOf = (row) => (isOneToken(row) ? row[0].text : undefined);

/** A listener can tell where a short part ends. A longer one needs a closing phrase. */
const isShort = (row) => isOneToken(row[0]?.text === '−' ? row.slice(1) : row);

/** The parentheses that a row starts with, and all that they hold. */
function leadingBracket(row) {
  if (row[0]?.text !== '(') return [];
  let depth = 0;
  const end = row.findIndex(({ text }) => {
    depth += { '(': 1, ')': -1 }[text] ?? 0;
    return depth === 0;
  });
  return row.slice(0, end + 1);
}

/** Reads a formula's `meaning` aloud. `say(name, values)` gives one translated phrase. */
export function speakMath(meaning, say) {
  function speakPower(base, exponent) {
    const name = NAMED_POWERS[textOf(exponent)] ?? (isShort(exponent) ? 'power' : 'longPower');
    return say(name, { base, exponent: speakRow(exponent) });
  }

  function speakRoot([value, index]) {
    const indexed = textOf(index ?? []) === '3' ? 'cubeRoot' : 'root';
    const values = { value: speakRow(value), index: speakRow(index ?? []) };
    const root = say(index ? indexed : 'squareRoot', values);
    return isShort(value) ? root : say('longRoot', { root });
  }

  function speakAccent([base, accent]) {
    const value = speakRow(base);
    if (ACCENTS[textOf(accent)]) return say(ACCENTS[textOf(accent)], { value });
    if (!BARS.includes(textOf(accent))) return speakRows([base, accent], ', ');
    if (base[0]?.kind === 'mn') return say('repeating', { value });
    return say(base.length > 1 ? 'segment' : 'bar', { value });
  }

  const speakSubscript = ([base, index]) =>
    say('subscript', { base: speakRow(base), index: speakRow(index) });

  const structures = {
    mfrac: (rows) => {
      const [top, bottom] = rows.map(speakRow);
      return say(rows.every(isShort) ? 'fraction' : 'longFraction', { top, bottom });
    },
    msup: ([base, exponent]) => speakPower(speakRow(base), exponent),
    msub: speakSubscript,
    msubsup: (rows) => speakPower(speakSubscript(rows), rows[2]),
    msqrt: speakRoot,
    mroot: speakRoot,
    mover: speakAccent,
    munder: (rows) => speakRows(rows, ', '),
    mtable: (rows) => speakRows(rows, '; '),
  };

  function speakNode({ kind, text, rows }, previous) {
    if (rows) return structures[kind]?.(rows) ?? speakRows(rows, ' ');
    if (text === '−' && !endsValue(previous)) return say('negative');
    if (WORDS.has(text)) return say(WORDS.get(text));
    return UNSPOKEN.test(text) ? '' : text;
  }

  /** The words for what starts at `at`, and how many nodes they cover. */
  function speakFrom(row, at) {
    const [node, ...rest] = row.slice(at);
    const closingBar = rest.findIndex((next) => next.text === '|');

    if (node.text === '|' && closingBar > 0) {
      const inner = rest.slice(0, closingBar);
      return [say('absoluteValue', { value: speakRow(inner) }), inner.length + 2];
    }
    if (node.text === '$' && rest[0]?.kind === 'mn') return [`$${rest[0].text}`, 2];
    const call = FUNCTION_NAME.test(node.text) ? leadingBracket(rest) : [];
    if (call.length > 0) {
      const input = isShort(call.slice(1, -1)) ? call.slice(1, -1) : call;
      return [say('functionOf', { name: node.text, input: speakRow(input) }), call.length + 1];
    }
    return [speakNode(node, row[at - 1]), 1];
  }

  function speakRow(row) {
    const phrases = [];
    for (let at = 0; at < row.length;) {
      const [phrase, covered] = speakFrom(row, at);
      if (phrase) phrases.push(phrase.trim());
      at += covered;
    }
    return phrases.join(' ').replace(/ ,/g, ',');
  }

  function speakRows(rows, pause) {
    return rows.map(speakRow).filter(Boolean).join(pause);
  }

  return speakRow(meaning);
}
