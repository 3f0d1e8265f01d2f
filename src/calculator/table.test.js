import { readTable } from './table.js';

const tableOf = (text, kind) =>
  readTable(
    text.split(';').map((line) => line.split(' ')),
    kind,
    'rad',
  );

test.each([
  ['1 5;3 11', 'linear', 'y=3x+2'],
  ['0.1 0.3;0.2 0.6;0.7 2.1', 'linear', 'y=3x'],
  ['1 4;2 4', 'linear', 'y=4'],
  ['0 3;1 0;4 3', 'quadratic', 'y=x^2-4x+3'],
  ['1 2;2 4;5 10', 'quadratic', 'y=2x'],
  ['2019 1;2020 0;2022 4', 'quadratic', 'y=x^2-4040x+4080400'],
  ['0 1,200;1 1260;2 1323', 'exponential', 'y=1200\\left(1.05\\right)^x'],
  ['1 -6;2 -18', 'exponential', 'y=-2\\left(3\\right)^x'],
])('%s fits the %s %s exactly', (text, kind, tex) => {
  expect(tableOf(text, kind).fit).toMatchObject({ tex, rSquared: 1 });
});

test('scattered points get the least-squares line', () => {
  const { tex, rSquared } = tableOf('1 2;2 4;3 5;4 4;5 5', 'linear').fit;
  expect(tex).toBe('y=0.6x+2.2');
  expect(rSquared).toBeCloseTo(0.6, 12);
});

test.each([
  ['1 2;3 4', 'quadratic', 'fitNeedsPoints'],
  ['1 2;1 4', 'linear', 'fitNeedsPoints'],
  ['1 2;2 0', 'exponential', 'fitNeedsOneSign'],
])('%s cannot fit a %s', (text, kind, code) => {
  expect(tableOf(text, kind).fit.error.code).toBe(code);
});

test('a bad line is named and left out of the fit', () => {
  const { errors, fit } = tableOf('1 5;2 ;3 11;4 1..2', 'linear');
  expect(errors.map((error) => error?.code)).toEqual([
    undefined,
    'halfPoint',
    undefined,
    'badNumber',
  ]);
  expect(fit.tex).toBe('y=3x+2');
});
