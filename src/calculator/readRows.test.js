import { readRow, readRows, valueOfRow } from './readRows.js';
import { readSlider } from './sliders.js';
import { solutionsOf } from './solutions.js';

test.each([
  ['2x+1', 'function', []],
  ['Y = X²', 'function', []],
  ['f(t)=2t+k', 'function', ['k']],
  ['y=a(x-h)^2+k', 'function', ['a', 'h', 'k']],
  ['y=1,200(1.05)^x', 'function', []],
  ['(1,200+x)(2)', 'function', []],
  ['y=e^x+pi', 'function', []],
  ['y=a sin bx', 'function', ['a', 'b']],
  ['3x+2y=12', 'equation', []],
  ['x=4', 'equation', []],
  ['y<=mx', 'inequality', ['m']],
  ['(3,100)', 'point', []],
  ['(a, sqrt(2)', 'point', ['a']],
  ['k=3', 'constant', []],
  ['  ', 'empty', []],
])('%s is a %s with sliders %j', (text, kind, parameters) => {
  expect(readRow(text)).toMatchObject({ kind, parameters });
});

test.each([
  ['y=', 'missingAfter'],
  ['=x', 'missingBefore'],
  ['1<x<5', 'twoRelations'],
  ['x+y', 'needsRelation'],
  ['2n+3=7', 'needsAxis'],
  ['(1,2,3)', 'pointNeedsTwo'],
  ['(x,2)', 'pointNeedsTwo'],
  ['f(x)=f(x-1)', 'circular'],
  ['ans x', 'ansInGraph'],
  ['abcdfgh', 'tooManyLetters'],
  [`${'tan('.repeat(19)}x`, 'tooComplex'],
])('%s is refused as %s', (text, code) => {
  expect(readRow(text)).toMatchObject({ kind: 'error', code });
});

test('rows use each other’s definitions, in any order', () => {
  const [value] = readRows(['g(3)', 'g(x)=f(x-2)+k', 'f(t)=5t^2', 'k=4']);
  expect(valueOfRow(value)).toBe(9);
});

test('a second f(x)= is an equation to solve', () => {
  const [, equation] = readRows(['f(x)=x^2', 'f(x)=9']);
  expect(solutionsOf(equation).values).toEqual([-3, 3]);
});

test('a bad row spoils only the rows that use it', () => {
  const rows = readRows(['f(x)=x+', 'f(2)', 'x^2']);
  expect(rows.map(({ code, kind }) => code ?? kind)).toEqual([
    'missingAfter',
    'brokenDefinition',
    'function',
  ]);
});

test('functions nested to multiply the work are refused', () => {
  const nested = (name) => `${`${name}(`.repeat(15)}x`;
  const rows = readRows(['f(x)=x*x+x', `g(x)=${nested('f')}`, `h(x)=${nested('g')}`, nested('h')]);
  expect(rows.map(({ code }) => code)).toEqual([
    undefined,
    'tooComplex',
    'tooComplex',
    'tooComplex',
  ]);
});

test.each([
  ['2x+3=x^2', 'listed', [-1, 3]],
  ['0.02x=5000', 'listed', [250000]],
  ['x^2=100', 'listed', [-10, 10]],
  ['sqrt(x+2)=x', 'listed', [2]],
  ['x/(x-2)=2/(x-2)', 'none', []],
  ['2x+1=2x+3', 'none', []],
  ['2^x=0', 'none', []],
  ['(x+1)/(x+2)=1', 'none', []],
  ['(x+1)^2=x^2+2x', 'none', []],
  ['2^x=1024', 'listed', [10]],
  ['2(x+1)=2x+2', 'all', []],
  ['|x|=x', 'interval', []],
  ['|x-50|=x-50', 'interval', []],
  ['floor(x)=4', 'interval', []],
  ['sin(pi x - pi/2)=0', 'many', [-2.5, -1.5, -0.5, 0.5, 1.5, 2.5]],
])('the solutions of %s', (text, kind, values) => {
  expect(solutionsOf(readRow(text))).toEqual({ kind, values });
});

describe('a slider', () => {
  const blank = { value: '', min: '', max: '', step: '' };

  test('grows to hold a typed value', () => {
    expect(readSlider({ ...blank, value: '75/2' })).toMatchObject({
      value: 37.5,
      min: -10,
      max: 37.5,
    });
  });

  test('that was never moved starts inside its range', () => {
    expect(readSlider({ ...blank, min: '20', max: '30' })).toMatchObject({
      value: 20,
      min: 20,
      max: 30,
    });
  });

  test.each([
    [{ min: '5', max: '2' }, 'rangeOrder'],
    [{ step: '0' }, 'stepNotPositive'],
    [{ max: '1/0' }, 'noValue'],
    [{ min: '-' }, 'missingAfter'],
  ])('with %j says %s and still works', (texts, code) => {
    expect(readSlider({ ...blank, ...texts })).toMatchObject({
      min: -10,
      max: 10,
      step: 0.1,
      error: { code },
    });
  });
});
