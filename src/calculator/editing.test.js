import { backspace, insert, moveLeft, moveRight, retype } from './editing.js';

// In these cases ‸ is the cursor, and two of them enclose a selection.
function draftOf(marked) {
  const [before, selected, after] = marked.split('‸');
  const end = before.length + (after === undefined ? 0 : selected.length);
  return { text: marked.replaceAll('‸', ''), start: before.length, end };
}

const typing = (text) => (draft) => insert(draft, text);
const changingTo = (text) => (draft) => retype(draft, text);

test.each([
  ['1‸3', '12‸3', typing('2')],
  ['1‸99‸3', '12‸3', typing('2')],
  ['2sin⁻¹(‸1', '2‸1', backspace],
  ['1‸23‸4', '1‸4', backspace],
  ['‸12', '‸12', backspace],
  ['1😀‸', '1‸', backspace],
  ['1+Ans‸', '1+‸Ans', moveLeft],
  ['‸mean(1', 'mean(‸1', moveRight],
  ['1‸', '1‸', moveRight],
  ['10‸00', '100‸00', changingTo('10000')],
  ['13‸4', '12‸34', changingTo('1234')],
  ['1‸23', '1‸3', changingTo('13')],
  ['‸123‸', '9‸', changingTo('9')],
  ['‸123‸', '3‸', changingTo('3')],
])('%s becomes %s', (before, after, change) => {
  expect(change(draftOf(before))).toEqual(draftOf(after));
});
