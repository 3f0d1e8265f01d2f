import cases from '../../test/cases/calculator.json';
import { calculate, evaluate } from './evaluate.js';
import { MAX_LENGTH, MAX_NESTING } from './limits.js';
import { coordinateText, numberText } from './numberText.js';
import { treeTex } from './tex.js';

const { E, PI, SQRT2, sin } = Math;

test.each(cases)('$input in $angle: $why', ({ input, angle, expect: expected }) => {
  const { kind, value } = evaluate(input, { angle });
  if (typeof expected === 'string') expect(kind).toBe(expected);
  else if (String(expected).length < 10) expect(value).toBe(expected);
  else expect(value / expected).toBeCloseTo(1, 13);
});

describe('input as students type it', () => {
  test.each([
    ['SIN(PI/2)', 1],
    ['  2 +  3 ', 5],
    ['2+3=', 5],
    ['5−3', 2],
    ['2**3', 8],
    ['.5+5.', 5.5],
    ['sin 2', sin(2)],
    ['sin 2pi + 1', 1],
    ['sin π/6', 0.5],
    ['2sin1cos1', sin(2)],
    ['log 8/log 2', 3],
    ['sin^2(1)+cos²1', 1],
    ['sin^-1(1)', PI / 2],
    ['tan⁻¹(1', PI / 4],
    ['arccos(-1)', PI],
    ['√3/2', Math.sqrt(3) / 2],
    ['2√2π', 2 * SQRT2 * PI],
    ['∛-8', -2],
    ['nthroot(-32, 5)', -2],
    ['|3-11|', 8],
    ['2|-3||-4|', 24],
    ['||-2|-5|', 3],
    ['|2-|3-9||', 4],
    ['|-7', 7],
    ['3²', 9],
    ['2⁻²', 0.25],
    ['10¹²', 1e12],
    ['2^3^2', 512],
    ['½×8', 4],
    ['2e3', 6 * E],
    ['2e-3', 2 * E - 3],
    ['6/2(1+2)', 9],
    ['sqrt(9+(4*4', 5],
    ['2[3+(4)]', 14],
    ['١٢+٣', 15],
    ['۱۲٫۵×۲', 25],
    ['१०/४', 2.5],
    ['１２＋３', 15],
    ['1,200(1.5)', 1800],
    ['sqrt(1,000,000)', 1000],
    ['$1,250.50*2', 2501],
    ['20%', 0.2],
    ['15% of 80', 12],
    ['80(1+25%)', 100],
    ['sin(30°)', 0.5],
    ['3!!', 720],
    ['log_2(8)', 3],
    ['log2(32)', 5],
    ['log₃81', 4],
    ['log100', 2],
    ['mean(2,4,9)', 5],
    ['mean([100,200])', 150],
    ['median(9, 1, 4, 2)', 3],
    ['stdev(2,4,6)', 2],
    ['stdevp(1,3)', 1],
  ])('%s', (text, expected) => {
    expect(evaluate(text, { angle: 'rad' }).value).toBeCloseTo(expected, 12);
  });
});

test.each([
  ['0.1+0.2', 0.3],
  ['0.1+0.2-0.3', 0],
  ['1000000.1-1000000', 0.1],
  ['10^20+1-10^20', 1],
  ['sqrt(2)^2-2', 0],
  ['sin(30)-0.5', 0],
  ['cos(36060)', 0.5],
  ['floor(4.35*100)', 435],
  ['2^53-1', 9007199254740991],
  ['18!', 6402373705728000],
  ['-0', 0],
  ['(-32)^0.2', -2],
  ['1000^(1/3)', 10],
  ['acos(cos(60))', 60],
  ['ln(e)', 1],
  ['(sqrt(3)^2)!', 6],
  ['sqrt(1.21)-1', 0.1],
  ['sqrt(1000002000001)-1000000.9', 0.1],
])('%s is exactly %d', (text, value) => {
  expect(evaluate(text, { angle: 'deg' })).toEqual({ kind: 'number', value });
});

test.each([
  '1/(0.1+0.2-0.3)',
  '1/(1/0)',
  'log(0)',
  'log_1(5)',
  '0^-1',
  '0^0',
  'sqrt(-1)^0',
  '0*sqrt(-1)',
  '1^(1/0)',
  '(-2)^pi',
  '(-1)!',
  '2.5!',
  'tan(450)',
  'atan(1/0)',
  'stdev(4)',
  'median(1,2,0/0)',
  'nthroot(4,0)',
])('%s is undefined', (text) => {
  expect(evaluate(text, { angle: 'deg' })).toEqual({ kind: 'undefined' });
});

test.each([
  ['', 'empty'],
  ['3+', 'missingAfter'],
  ['sin', 'missingAfter'],
  ['*3', 'missingBefore'],
  ['sqrt()', 'emptyBrackets'],
  ['2)', 'extraBracket'],
  ['1.2.3', 'badNumber'],
  ['1 1/2', 'twoNumbers'],
  ['1½', 'twoNumbers'],
  ['3,5', 'strayComma'],
  ['0,500', 'strayComma'],
  ['mean(1,200, 950)', 'commasInList'],
  ['mean(1,000,2,000)', 'commasInList'],
  ['mean 3', 'needsBrackets'],
  ['nthroot(8)', 'rootNeedsTwo'],
  ['2x', 'unknownLetter'],
  ['1<2', 'relationInNumber'],
  ['ans+1', 'noAnswerYet'],
  ['10^-400', 'outOfRange'],
  ['9^9^9', 'outOfRange'],
  ['999999999!', 'outOfRange'],
  ['200!/199!', 'outOfRange'],
  ['1:1e9', 'unknownSymbol'],
  ['[1,2;3,4]', 'strayComma'],
  ['5 cm to inch', 'unknownLetter'],
  ['import("a")', 'unknownSymbol'],
  ['e.constructor', 'badNumber'],
  ['1'.repeat(MAX_LENGTH + 1), 'tooLong'],
  [`${'('.repeat(MAX_NESTING + 1)}1`, 'tooDeep'],
])('%j is refused as %s', (text, code) => {
  expect(evaluate(text, { angle: 'rad' })).toMatchObject({ kind: 'error', code });
});

test('Ans carries the exact fraction, not its decimals', () => {
  const third = calculate('1/3');
  expect(calculate('3Ans - 1', { ans: third }).value).toBe(0);
  expect(calculate('ans²', { ans: calculate('√2') }).value).toBe(2);
});

test.each([
  ['0.375', [3, 8]],
  ['-1/3-1/7', [-10, 21]],
  ['sqrt(4/9)', [2, 3]],
  ['sin(pi/6)', [1, 2]],
  ['sqrt(2)', null],
  ['1000pi', null],
])('%s as a fraction is %j', (text, fraction) => {
  expect(calculate(text).fraction).toEqual(fraction);
});

test.each([
  ['1/2pi', '\\frac{1}{2}\\pi '],
  ['-2^2', '-2^{2}'],
  ['(-2)^2', '\\left(-2\\right)^{2}'],
  ['2e3', '2e\\times 3'],
  ['2(1/2)', '2\\times \\frac{1}{2}'],
  ['7-(2-1', '7-\\left(2-1\\right)'],
])('%s is shown as it was read', (text, tex) => {
  expect(treeTex(calculate(text).tree)).toBe(tex);
});

test('numbers are written without hiding a small difference', () => {
  expect([2 / 3, -1e-15, 123456789012, 2.5e21].map((value) => numberText(value))).toEqual([
    '0.6666666667',
    '−1×10^−15',
    '123456789012',
    '2.5×10^21',
  ]);
  expect([PI, 0.00001, 3 + 1e-5 / 3].map((value) => coordinateText(value, 20))).toEqual([
    '3.1416',
    '0.00001',
    '3.000003',
  ]);
});
