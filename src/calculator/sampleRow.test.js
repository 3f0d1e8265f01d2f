import cases from '../../test/cases/graphs.json';
import { readRow } from './readRows.js';
import { sampleRow } from './sampleRow.js';

const HOME = [-10, 10, -10, 10];
const HALF_A_PIXEL = 0.03;

const sample = (text, window = HOME, values) => sampleRow(readRow(text), { window, values });
const spans = (points, x) => points[0][0] < x - 1e-9 && points.at(-1)[0] > x + 1e-9;
const reaches = ({ polylines }, [x, y]) =>
  polylines.flat().some((point) => Math.hypot(point[0] - x, point[1] - y) < HALF_A_PIXEL);

function isShaded({ regions }, [x, y]) {
  const crossesAbove = ([ax, ay], [bx, by]) =>
    ax > x !== bx > x && ay + ((x - ax) / (bx - ax)) * (by - ay) > y;
  return regions.some(
    (ring) => ring.filter((point, at) => crossesAbove(point, ring.at(at - 1))).length % 2 === 1,
  );
}

test.each([
  ...cases.filter(({ breaks }) => breaks?.length),
  { functions: ['tan x'], window: HOME, breaks: [-Math.PI / 2, Math.PI / 2] },
  { functions: ['0.0001/(x-1.234)'], window: HOME, breaks: [1.234] },
  { functions: ['0.01|x-3|/(x-3)'], window: HOME, breaks: [3] },
  { functions: ['1/(x^2-2.6x+1.69)'], window: [-1000, 1000, -1000, 1000], breaks: [1.3] },
])('$functions is not joined across $breaks', ({ functions, window, breaks }) => {
  const { polylines } = sample(functions[0], window);
  expect(polylines.length).toBeGreaterThan(breaks.length);
  expect(breaks.filter((x) => polylines.some((points) => spans(points, x)))).toEqual([]);
});

test.each([
  ['sqrt(6.25-x^2)', [-2.5, 0]],
  ['sqrt(7-x^2)', [Math.sqrt(7), 0]],
  ['asin(x/3)', [3, Math.PI / 2]],
  ['log(x-1)', [1, -10]],
  ['log(x)+9', [0, -10]],
  ['x^(1/3)+1', [0, 1]],
  ['50|x-1.37|', [1.37, 0]],
  ['100000(x-1.37)^2-3', [1.37, -3]],
  ['1000000(x-2)', [2, 10]],
  ['x=4', [4, -10]],
  ['x=sqrt(y)', [0, 0]],
])('%s reaches %j', (text, point) => {
  expect(reaches(sample(text), point)).toBe(true);
});

test('a circle is drawn whole and round', () => {
  const circle = sample('(x-h)^2+(y+2)^2=25', HOME, { h: 1 });
  const radii = circle.polylines.flat().map(([x, y]) => Math.hypot(x - 1, y + 2));
  expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(1e-6);
  expect(
    [
      [-4, -2],
      [6, -2],
      [1, 3],
      [1, -7],
    ].every((point) => reaches(circle, point)),
  ).toBe(true);
});

test.each([
  ['y>2x+1', [0.1, 5], [0.1, -5], true],
  ['3x-2y>=6', [5, 0], [0.1, 0], false],
  ['x<3', [2, 9], [4, 9], true],
  ['x^2>4', [-5, 0], [1, 0], true],
  ['x^2+y^2≤9', [1, 1], [2.5, 2.5], false],
  ['x^2+y^2>9', [2.5, 2.5], [1, 1], true],
  ['y<sqrt(x)', [4, 1], [-4, -1], true],
  ['xy>4', [-3, -3], [-3, 3], true],
  ['y<50', [1, 9], [1, 11], true],
  ['x>|y|', [5, 1], [1, 5], true],
  ['|x|+|y|<=4', [1.1, 1.1], [3.1, 3.1], false],
])('%s shades %j and not %j', (text, inside, outside, dashed) => {
  const sampled = sample(text);
  expect([isShaded(sampled, inside), isShaded(sampled, outside)]).toEqual([true, false]);
  expect(sampled.dashed).toBe(dashed);
});
