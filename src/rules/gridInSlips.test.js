import { findSlip } from './gridInSlips.js';

test.each([
  ['2/3', '0.67', { code: 'stopsShort', form: '.6667' }],
  ['-2/3', '-.66', { code: 'stopsShort', form: '-.6667' }],
  ['9/4', '2.3', { code: 'stopsShort', form: '2.25' }],
  ['7/2', '31/2', { code: 'mixedNumber', form: '7/2' }],
  ['2/3', '1.5', { whyWrong: 'Upside down.' }],
  ['2/3', '-0.67', undefined],
  ['2/3', '0.68', undefined],
  ['2/3', '1', undefined],
])('key %s entered as %s: %j', (key, input, slip) => {
  const traps = [{ value: '3/2', whyWrong: 'Upside down.' }];
  expect(findSlip({ answer: [key], traps }, input)).toEqual(slip);
});
