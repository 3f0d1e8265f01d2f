import * as fc from 'fast-check';

import cases from '../../test/cases/gridin.json';
import { acceptedForms, canTypeKey, gradeGridIn, testDayForm } from './gridIn.js';
import { entryTex } from './gridInEntry.js';

test.each(cases)('$input for $keys is $expect: $why', ({ input, keys, expect: verdict }) => {
  expect(gradeGridIn(input, keys).verdict).toBe(verdict);
});

test.each([
  ['0.3', '.3', 'correct'],
  ['0.3', '0.300', 'correct'],
  ['7/2', '14/4', 'correct'],
  ['35', '3/5', 'wrong'],
  ['-3/4', '-.75', 'correct'],
  ['−3/4', '－３／４', 'correct'],
  ['25', '২৫', 'correct'],
])('key %s, entry %s is %s', (key, input, verdict) => {
  expect(gradeGridIn(input, [key])).toEqual({ verdict });
});

test.each([
  ['  ', 'empty'],
  ['0,5', 'comma'],
  ['1 1/2', 'mixedNumber'],
  ['1½', 'mixedNumber'],
  ['$5', 'symbol'],
  ['x = 5', 'symbol'],
  ['1 / 2', 'space'],
  ['1/-2', 'minusPosition'],
  ['1.5/2', 'pointAndSlash'],
  ['1.2.3', 'twoPoints'],
  ['1/2/3', 'twoSlashes'],
  ['-.', 'noDigit'],
  ['-/5', 'incompleteFraction'],
  ['3/0', 'zeroDenominator'],
  ['0.6667', 'tooLong'],
])('%j is refused as %s', (input, code) => {
  expect(gradeGridIn(input, ['1'])).toEqual({ verdict: 'invalid', code });
});

test('a huge paste is refused unread', () => {
  expect(gradeGridIn('1 '.repeat(1e6), ['1']).code).toBe('tooLong');
});

test('an entry that only the tolerance accepts names the key it is close to', () => {
  expect(gradeGridIn('.3334', ['5', '1/3'])).toMatchObject({ code: 'closeEnough', key: '1/3' });
  expect(gradeGridIn('.3333', ['5', '1/3'])).toEqual({ verdict: 'correct' });
});

test.each([
  ['2/3', ['.6667', '.6666', '0.667', '0.666']],
  ['-44/3', ['-14.67', '-14.66']],
])('the accepted forms of %s', (key, forms) => {
  expect(acceptedForms(key)).toEqual(forms);
});

test.each([
  ['2/3', true, '2/3'],
  ['0.0625', true, '.0625'],
  ['101/100', true, '1.01'],
  ['0.03125', true, '1/32'],
  ['2000/3', false, '666.7'],
  ['123456', false, undefined],
])('key %s: fits exactly %s, entered as %s', (key, fits, form) => {
  expect(canTypeKey(key)).toBe(fits);
  expect(testDayForm(key)).toBe(form);
});

test('every derived form fits the field and is right without the tolerance', () => {
  const tops = fc.integer({ min: -9999, max: 9999 });
  fc.assert(
    fc.property(tops, fc.integer({ min: 1, max: 999 }), (top, bottom) => {
      const key = `${top}/${bottom}`;
      for (const form of [testDayForm(key), ...acceptedForms(key)]) {
        expect(gradeGridIn(form, [key])).toEqual({ verdict: 'correct' });
      }
    }),
  );
});

test('whatever the keypad can type is refused with a code or read as its value', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0012789-./'), maxLength: 7 });
  fc.assert(
    fc.property(typed, (input) => {
      const { verdict, code } = gradeGridIn(input, ['0']);
      const [top, bottom = 1] = input.split('/').map(Number);
      if (verdict === 'invalid') expect(code).toBeDefined();
      else expect(gradeGridIn(input, [(top / bottom).toFixed(6)]).verdict).toBe('correct');
    }),
    { numRuns: 3000 },
  );
});

test('the preview shows 31/2 as thirty-one halves', () => {
  expect(entryTex('-31/2')).toBe('-\\frac{31}{2}');
});
