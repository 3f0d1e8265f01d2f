import { samplePlaneFigures } from '../../../test/support/samplePlaneFigures';
import { typeset } from '../../typeset/typeset';
import { figureFaults } from '../checkFigure';
import { createMeasure } from '../measure';
import { crossesBox } from '../boxes';
import { signedArea } from '../sketch/vectors';

import { polar, rectangle, rightTriangle, triangleFromAngles } from './index';
import { layoutGeometry } from './layout';

const measure = createMeasure(typeset);
const faultsOf = (fields) =>
  figureFaults({ kind: 'geometry', description: 'A figure.', ...fields }, { measure });
const drawn = (fields) => layoutGeometry(fields, { width: 256, measure });
const partOf = (parts, key) => parts.find((part) => part.key === key);

const triangle = { points: rightTriangle('ABC', 4, 3), polygons: ['ABC'] };
const sides = (first, second) => ({
  ...triangle,
  segments: [
    { of: 'AB', ...first },
    { of: 'BC', ...second },
  ],
});
const lengths = (first, second) => sides({ label: first }, { label: second });
const angles = (first, second) => ({
  points: triangleFromAngles('ABC', 30, 60),
  angles: [
    { of: 'BAC', ...first },
    { of: 'ABC', ...second },
  ],
});
const quarter = { O: [0, 0], A: [4, 0], B: [0, 4] };

test.each(Object.entries(samplePlaneFigures))(
  '%s is sound, with no label on a line',
  (_, fields) => {
    const { shapes, labels } = drawn(fields);
    const lines = shapes.filter(({ faint }) => !faint).flatMap(({ outline }) => outline);
    expect(faultsOf(fields)).toEqual([]);
    expect(labels.filter((label) => lines.some((line) => crossesBox(line, label)))).toEqual([]);
  },
);

test.each([
  [8, 6],
  ['\\(\\frac{4}{3}\\)', 1],
  ['\\(4\\sqrt{2}\\)', '\\(\\frac{6}{\\sqrt{2}}\\)'],
  ['\\(1{,}200\\) m', '0.9 km'],
  ['\\(4\\) feet', '\\(h = 36\\) in'],
  ['\\(x + 1\\)', 3],
])('the labels %s and %s fit sides of 4 and 3, and the first does not fit 5', (first, second) => {
  const figure = lengths(first, second);
  expect(faultsOf(figure)).toEqual([]);
  expect(
    faultsOf({ ...figure, segments: [...figure.segments, { of: 'AC', label: first }] }),
  ).toHaveLength(1);
});

test.each([
  ['but drawn as 3', lengths(4, 5)],
  ['height CAB is labelled', { ...lengths(4), heights: [{ of: 'CAB', label: 5 }] }],
  ['the area of ABC', { ...lengths(4), polygons: [{ of: 'ABC', label: 12 }] }],
  ['but drawn as 30', angles({ label: 35 })],
  ['angle BAC is labelled', angles({ label: '\\(\\frac{\\pi}{3}\\)' })],
  ['given that x = 10', angles({ label: '\\((3x)^\\circ\\)' }, { label: '\\((x+20)^{\\circ}\\)' })],
  ['marked right', angles({ right: true })],
  ['same marks', angles({ marks: 1 }, { marks: 1 })],
  ['same ticks', sides({ ticks: 2 }, { ticks: 2 })],
  ['not parallel', sides({ arrows: 1 }, { arrows: 1 })],
  ['arc AOB is labelled', { points: quarter, arcs: [{ of: 'AOB', label: '\\(80^\\circ\\)' }] }],
  ['same distance', { points: { ...quarter, B: polar(3, 70) }, sectors: ['AOB'] }],
  ['too thin', { points: rectangle('ABCD', 40, 1), polygons: ['ABCD'], notToScale: true }],
  ['too fine', { points: rectangle('ABCD', 60, 40), polygons: [{ of: 'ABCD', grid: true }] }],
  ['too narrow', { points: triangleFromAngles('ABC', 6, 90), angles: ['BAC'] }],
  [
    'too cramped',
    { points: { ...quarter, C: [0.2, 0], D: [0, 0.2] }, segments: ['CD'], angles: ['AOB'] },
  ],
  ['too short', { points: rightTriangle('ABC', 40, 1), segments: ['BC'] }],
  ['too close', { points: rightTriangle('ABC', 40, 1), names: 'BC' }],
  [
    'no clear place',
    { ...triangle, polygons: [{ of: 'ABC', label: 'a very long name for a field' }] },
  ],
  ['not in points', { ...triangle, segments: ['AZ'] }],
  ['unknown field "tick"', sides({ tick: 1 })],
])('finds the fault: %s', (words, fields) => {
  expect(faultsOf(fields)).toEqual([expect.stringContaining(words)]);
});

test('a figure that is not to scale is not measured', () => {
  expect(faultsOf({ ...lengths(4, 50), notToScale: true })).toEqual([]);
});

test('a long label in a narrow angle gets a leader line', () => {
  expect(partOf(drawn(samplePlaneFigures.narrowAngle).shapes, 'leader angles BAC')).toBeDefined();
});

test('two long labels are not stacked between the angles they belong to', () => {
  const labelled = angles({ label: '\\((6x-57)^\\circ\\)' }, { label: '\\((2x+10)^\\circ\\)' });
  const { shapes } = drawn({
    ...labelled,
    points: triangleFromAngles('ABC', 81, 56),
    polygons: ['ABC'],
  });
  expect(partOf(shapes, 'leader angles BAC')).toBeDefined();
});

test('the figure holds still when a step adds short labels', () => {
  const outlineOf = (fields) => partOf(drawn(fields).shapes, 'polygons ABC').d;
  expect(outlineOf({ ...lengths(4, 3), names: 'ABC' })).toBe(outlineOf(triangle));
});

test('a hole runs the other way round from its region', () => {
  const { outline } = partOf(drawn(samplePlaneFigures.shadedCorners).shapes, 'region 0');
  expect(signedArea(outline[0]) * signedArea(outline[1])).toBeLessThan(0);
});
