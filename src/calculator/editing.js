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

/** After a keyboard's change, whatever followed the cursor still does, unless it was deleted. */
export function retype({ text, start, end }, typed) {
  const following = text.slice(end);
  const position = typed.endsWith(following) ? typed.length - following.length : start;
  return caretAt(typed, Math.min(position, typed.length));
}
