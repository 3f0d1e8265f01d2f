import { math } from './formula.js';
import { isNumeric, numberTex } from './numbers.js';
import { money, plainNumber } from './print.js';
import { Formula, Literal, Message, Prose, isPrintable } from './values.js';

const SLOT = '\ue000';
const NOT_WORDS = /(\\\(.*?\\\)|\$?\ue000|\$\d+(?:,\d{3})*(?:\.\d+)?|\d+(?:,\d{3})+(?:\.\d+)?)/;
const SENTENCE_END = /[.?!:]”?\s*$/;

const hasWords = (piece) =>
  piece instanceof Message || (piece instanceof Prose && piece.parts.some(hasWords));

function withTypography(text) {
  return text
    .replace(/(^|[\s(])"/g, '$1“')
    .replaceAll('"', '”')
    .replace(/(?<=[a-z]{2}|\bI)'/gi, '’');
}

function inSentence(value) {
  if (isPrintable(value)) return value;
  if (isNumeric(value))
    return /^[\d.]+$/.test(numberTex(value)) ? plainNumber(value) : math`${value}`;
  throw new Error(
    `${JSON.stringify(value)} cannot go into a sentence. Put a letter inside \\(…\\), and ` +
      'choose between whole sentences instead of between words',
  );
}

/** Words as strings, and everything that a translator must not touch as values. */
function splitIntoPieces(strings, values) {
  const waiting = [...values];
  const source = withTypography(strings.join(SLOT).replace(/\s+/g, ' ').trim());

  return source.split(NOT_WORDS).map((piece, index) => {
    if (index % 2 === 0) return piece;
    if (piece === SLOT) return inSentence(waiting.shift());
    if (piece === `$${SLOT}`) return money(waiting.shift());
    if (piece.startsWith('\\(')) {
      const raw = piece.slice(2, -2).replaceAll('’', "'").split(SLOT);
      return math({ raw }, ...waiting.splice(0, raw.length - 1));
    }
    return new Literal(piece.startsWith('$') ? 'money' : 'number', piece);
  });
}

function placeholderKind(value) {
  if (value instanceof Formula) return 'math';
  if (value instanceof Literal) return value.kind;
  return hasWords(value) ? 'label' : 'list';
}

/** One message, with placeholders named {math}, {math2}, {money}…, and the spaces around it. */
function toParts(pieces) {
  const isWorded = pieces.some((piece) => typeof piece === 'string' && /\p{L}/u.test(piece));
  if (!isWorded) return pieces;

  const values = {};
  const counts = {};
  const spelled = pieces.map((piece) => {
    if (typeof piece === 'string') return piece;
    const kind = placeholderKind(piece);
    counts[kind] = (counts[kind] ?? 0) + 1;
    const name = counts[kind] === 1 ? kind : `${kind}${counts[kind]}`;
    values[name] = piece;
    return `{${name}}`;
  });
  const [, before, text, after] = spelled.join('').match(/^( ?)(.*?)( ?)$/);
  return [before, new Message(text, values), after];
}

function requireWholeSentence(before, after) {
  const isFirst = before.length === 1 && before[0].trim() === '';
  if ((isFirst || SENTENCE_END.test(before.at(-1))) && /^( [^a-z]| ?$)/.test(after)) return;
  throw new Error(
    `"${before.at(-1)}…${after}" is glued from fragments, which cannot be translated. ` +
      'Write out each whole sentence, or put a label in "quotes"',
  );
}

/** Translatable prose: whole sentences, with math in `\(…\)` and values in `${…}`. */
export function t(strings, ...values) {
  if (!strings?.raw) throw new Error('write prose as a tagged template: t`Add ${n}.`');
  const pieces = splitIntoPieces(strings.raw, values);
  const stray = pieces.find((piece) => typeof piece === 'string' && /[\\{}]/.test(piece));
  if (stray) throw new Error(`"${stray}" has TeX or a placeholder outside \\(…\\)`);

  const parts = [];
  let run = [];
  pieces.forEach((piece, index) => {
    if (hasWords(piece) && !pieces[index - 1].endsWith('“')) {
      requireWholeSentence(run, pieces[index + 1]);
      parts.push(...toParts(run), piece);
      run = [];
    } else {
      run.push(piece);
    }
  });
  return new Prose([...parts, ...toParts(run)].filter((part) => part !== ''));
}

/** Whatever an author may give as text: prose, a formula, a number, or a list of paragraphs. */
export function toProse(content) {
  if (isPrintable(content)) return content;
  if (isNumeric(content)) return math`${content}`;
  if (Array.isArray(content)) {
    return new Prose(content.flatMap((paragraph) => ['\n', toProse(paragraph)]).slice(1));
  }
  throw new Error(`expected t\`…\`, math\`…\` or a number, but got ${JSON.stringify(content)}`);
}
