import { typeset } from '../../typeset/typeset';
import { figureFaults } from '../checkFigure';
import { createMeasure } from '../measure';

import { layoutAreaModel } from './layout';

const measure = createMeasure(typeset);
const faultsOf = (fields) =>
  figureFaults({ kind: 'areaModel', description: 'A figure.', ...fields }, { measure });
const terms = (...texs) => texs.map((tex) => `\\(${tex}\\)`);
const product = { columns: terms('2x', '-3'), rows: terms('x', 'y') };

test('true products, blanks and question marks are sound', () => {
  const cells = [terms('2x^{2}', '-3x'), [null, { label: '?', missing: true }]];
  expect(faultsOf({ ...product, cells })).toEqual([]);
});

test('x by x is drawn as a square', () => {
  const sides = terms('x', '5');
  const { shapes } = layoutAreaModel({ columns: sides, rows: sides }, { width: 256, measure });
  const [[left, top], , [right, bottom]] = shapes[0].outline[0];
  expect(right - left).toBeCloseTo(bottom - top);
});

test.each([
  ['"\\(3x\\)" is not', { ...product, cells: [terms('2x^2', '3x'), terms('2xy', '-3y')] }],
  ['2 rows of 2', { ...product, cells: [terms('2x^2', '-3x')] }],
  ['too wide', { rows: [2], columns: terms('-1000x^3', '-1000x^2', '-1000x', '-1000') }],
])('finds the fault: %s', (words, fields) => {
  expect(faultsOf(fields)).toContainEqual(expect.stringContaining(words));
});
