import { splitRightToLeftWords } from '../typeset/rightToLeftWords';
import { withRunsInOrder } from './bidi';

const runsOf = (text) =>
  Array.from(withRunsInOrder(text).matchAll(/\u2066(.*?)\u2069/g), ([, run]) => run);

test.each([
  ['اكتب -2/7 أو .6666.', ['-2/7', '.6666']],
  ['السعر $1\u202f200.50 بعد خصم 15%', ['$1\u202f200.50', '15%']],
  ['اكتب mean(1, 2) عند النقطة (2, −5)', ['mean(1, 2)', '2, −5']],
  ['العبارة «at most» تعني 5. SAT اختبار', ['at most', '5', 'SAT']],
  ['اكتب 1 1/2 هكذا', ['1 1/2']],
])('%s keeps the order of %j', (text, runs) => {
  expect(runsOf(text)).toEqual(runs);
});

test('English is left as it is', () => {
  expect(withRunsInOrder('Type -2/7.')).toBe('Type -2/7.');
});

test('word boxes keep a formula with its unit, and punctuation with the sentence', () => {
  const words = splitRightToLeftWords('الطول (\\(x+1\\) cm)، والعرض \\(y\\).');

  expect(words).toHaveLength(4);
  expect(words[1]).toMatchObject({
    before: '\u200f(',
    run: [{ tex: 'x+1' }, { before: 'cm' }],
    after: '\u200f)، ',
  });
  expect(words[3]).toEqual({ before: '', tex: 'y', after: '\u200f.' });
});
