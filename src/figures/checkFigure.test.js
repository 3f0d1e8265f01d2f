import * as fc from 'fast-check';

import { typeset } from '../typeset/typeset.js';

import { figureFaults } from './checkFigure.js';
import { createMeasure } from './measure.js';

const measure = createMeasure(typeset);
const faultsOf = (kind, fields, options) =>
  figureFaults({ kind, description: 'A figure.', ...fields }, { measure, ...options });

const line = { curves: ['y=mx+1'], sliders: [{ name: 'm', range: [-3, 3], start: 2 }] };
const goal = (when) => ({ ...line, goal: { prompt: 'Find it.', found: 'Found.', when } });
const totals = (last) => ({
  rowHeads: true,
  totals: 'both',
  rows: [
    ['Juniors', 1, 2, 3],
    ['Seniors', 4, 5, 9],
    ['Total', 5, 7, last],
  ],
});

test.each([
  ['graph', goal({ m: 0 })],
  ['graph', goal({ '2m+1': [-9, -4] })],
  ['graph', { points: [{ at: [2, -3], label: '\\((2, -3)\\)' }] }],
  ['numberLine', { range: [0, 1], denominator: 6, intervals: [{ from: 1 / 3, openFrom: true }] }],
  ['table', totals(12)],
])('a sound %s has no faults', (kind, fields) => {
  expect(faultsOf(kind, fields)).toEqual([]);
});

// prettier-ignore
test.each([
  ['pie', 'unknown figure kind "pie"', {}],
  ['graph', 'description', { description: ' ' }],
  ['graph', 'unknown field "curve"; the fields are', { curve: 'y=x' }],
  ['graph', 'points[0]: unknown field "name"', { points: [{ at: [1, 1], name: 'A' }] }],
  ['graph', 'x: write [smallest, largest]', { x: [5, -5] }],
  ['graph', 'over 50 steps', { x: { range: [0, 100], step: 1 } }],
  ['graph', 'cannot read', { curves: ['y=\\frac{1}{2}x'] }],
  ['graph', 'uses k, which is not a slider', { curves: ['y=kx'] }],
  ['graph', 'no part of "y=x^2+20" is in the window', { curves: ['y=x^2+20'] }],
  ['graph', 'no part of "y=x" is in the window', { curves: [{ equation: 'y=x', domain: [20, 30] }] }],
  ['graph', '(3, 12) is outside the window', { points: [[3, 12]] }],
  ['graph', 'is labelled', { points: [{ at: [2, 3], label: '\\((3, 2)\\)' }] }],
  ['graph', 'cannot be drawn', { points: [{ at: [2, 3], label: '\\(\\nonsense\\)' }] }],
  ['graph', 'starts between two steps', { ...line, sliders: [{ name: 'm', range: [0, 3], start: 0.5 }] }],
  ['graph', 'met before any slider is moved', goal({ m: 2 })],
  ['graph', 'no setting of the sliders', goal({ m: 0.5 })],
  ['scatter', 'needs a "fit"', { points: [[1, 1], { at: [2, 3], residual: true }] }],
  ['numberLine', '7 is outside the range', { range: [0, 5], jumps: [{ from: 1, to: 7 }] }],
  ['numberLine', 'is cut off', { range: [0, 5], points: [{ at: 1, label: 'W'.repeat(30) }] }],
  ['table', 'row 1 has 1 cells instead of 2', { rows: [[1, 2], [3]] }],
  ['table', 'adds up to 12, but its total says 13', totals(13)],
  ['table', 'too wide', { rows: [Array(6).fill('Wednesday')] }],
  ['barChart', '0 is outside the range', { y: [10, 50], bars: [{ label: 'A', value: 20 }] }],
  ['histogram', 'collide', { start: 0, binWidth: 1, counts: Array(12).fill(5000), showValues: true }],
  ['dotPlot', 'too close together', { values: [1, 2, 100] }],
  ['dotPlot', 'give "values" or "series"', {}],
  ['boxPlot', 'from smallest to largest', { summary: [1, 5, 3, 7, 9] }],
])('%s: %s', (kind, message, fields) => {
  expect(faultsOf(kind, fields).join('\n')).toContain(message);
});

test('an answer option has less room than a prompt', () => {
  const table = { rows: [[1000, 2000, 3000, 4000, 5000]] };
  expect(faultsOf('table', table)).toEqual([]);
  expect(faultsOf('table', table, { compact: true })).toEqual([
    expect.stringContaining('too wide'),
  ]);
});

describe('axes that fit themselves suit any data', () => {
  const numbers = fc
    .tuple(
      fc.array(fc.integer({ min: 0, max: 24 }), { minLength: 5, maxLength: 8 }),
      fc.constantFrom(0.01, 0.5, 1, 7, 250, 40_000),
      fc.constantFrom(0, 3, 2000),
    )
    .map(([steps, unit, offset]) => steps.map((step) => (step + offset) * unit));
  const sorted = (values) => [...values].sort((first, second) => first - second);

  test.each([
    ['barChart', (values) => ({ bars: values.map((value) => ({ label: 'Group', value })) })],
    ['histogram', (values) => ({ start: values[0], binWidth: values[1] || 1, counts: values })],
    ['dotPlot', (values) => ({ values })],
    ['boxPlot', (values) => ({ summary: sorted(values.slice(0, 5)) })],
    ['scatter', (values) => ({ points: values.map((x, index) => [x, values.at(index - 1)]) })],
    ['graph', ([left, right, low, high]) => ({ x: [-left, right + 1], y: [-low, low + high + 1] })],
    ['numberLine', ([left, right]) => ({ range: [-left, right + 1], points: [0, right] })],
  ])('%s', (kind, fieldsFor) => {
    const isSound = (values) => expect(faultsOf(kind, fieldsFor(values))).toEqual([]);
    fc.assert(fc.property(numbers, isSound), { seed: 7, numRuns: 30 });
  });
});
