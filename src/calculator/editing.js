// What a key does to `{ text, start, end }`, a field's text and its selection.

/** A function's name goes in with one key, so the cursor steps over it, and deletes it, as one. */
const WORD = '(?:(?:sin|cos|tan)(?:⁻¹)?|log|ln|nthroot|mean|median|stdev|√|∛)\\(|log_|Ans|[^]';
const WORD_BEFORE = new RegExp(`(?:${WORD})$`, 'u');
const WORD_AFTER = new RegExp(`^(?:${WORD})`, 'u');

const caretAt = (text, position) => ({ text, start: position, end: position });
const lengthOf = (text, word) => text.match(word)?.[0].length ?? 0;

export const insert = ({ text, start, end }, typed) =>
  caretAt(text.slice(0, start) + typed + text.slice(end), start + typed.length);

export const moveLeft = ({ text, start, end }) =>
  caretAt(text, start < end ? start : start - lengthOf(text.slice(0, start), WORD_BEFORE));

export const moveRight = ({ text, start, end }) =>
  caretAt(text, start < end ? end : end + lengthOf(text.slice(end), WORD_AFTER));

export const clear = () => caretAt('', 0);

export const backspace = (draft) => insert({ ...draft, start: moveLeft(draft).start }, '');

/** An entry that starts with an operator carries on from the last answer. A minus starts a negative. */
export const continuesFromAnswer = (text) => /^[+*×/÷^²]$/.test(text);

function sharedStart(a, b) {
  const firstDifference = a.findIndex((unit, index) => unit !== b[index]);
  return firstDifference < 0 ? a.length : firstDifference;
}

/**
 * Puts the cursor after whatever a keyboard changed. Phones may report the moved cursor before the
 * new text, so the old cursor only settles which of several equal characters it was.
 */
export function retype({ text, start, end }, typed) {
  const growth = typed.length - text.length;
  if (start < end) return caretAt(typed, Math.max(0, end + growth));

  const [before, after] = [text.split(''), typed.split('')];
  const latest = sharedStart(before, after) + Math.max(0, growth);
  const earliest = typed.length - sharedStart(before.reverse(), after.reverse());
  return caretAt(typed, Math.max(earliest, Math.min(latest, end + growth)));
}
