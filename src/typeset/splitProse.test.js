import { displayedTex, hasMath, splitProse, splitWords } from './splitProse';

const shown = (paragraph) =>
  splitWords(paragraph).map(({ before, tex, after }) => before + (tex && `[${tex}]`) + after);

test('only a formula that is alone in its paragraph is displayed', () => {
  expect(splitProse('Find \\(x\\).\n\n \\(2x=6\\) ')).toEqual([
    [{ text: 'Find ' }, { tex: 'x', display: false }, { text: '.' }],
    [{ tex: '2x=6', display: true }],
  ]);
  expect(displayedTex('\\(x\\) or \\(y\\)')).toBeUndefined();
});

test.each(['It costs $3 or $5.', 'An open \\( is text.'])('"%s" holds no math', (prose) => {
  expect(hasMath(prose)).toBe(false);
  expect(shown(prose).join('')).toBe(prose);
});

test.each([
  ['So \\(x = 2\\), or (\\(y\\)).', ['So ', '[x = 2], ', 'or ', '([y]).']],
  ['the \\(xy\\)-plane', ['the ', '[xy]-plane']],
  ['\\(a\\)/\\(b\\)', ['[a]/', '[b]']],
  ['\\(5\\)\u00a0cm  long', ['[5]\u00a0cm ', 'long']],
  ['求\u200b\\(x\\)。\u200b答', ['求', '[x]。', '答']],
])('"%s" breaks only between its words', (paragraph, words) => {
  expect(shown(paragraph)).toEqual(words);
});
