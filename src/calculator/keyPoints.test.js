import cases from '../../test/cases/graphs.json';
import { findKeyPoints, keyPointsOf } from './keyPoints.js';
import { readRows, valueOfRow } from './readRows.js';

const { PI, SQRT2, sqrt } = Math;
const HOME = [-10, 10, -10, 10];

const near = (value) => (Array.isArray(value) ? value.map(near) : expect.closeTo(value, 6));
const found = (texts, window = HOME) => findKeyPoints(texts.split(';'), { window, angle: 'rad' });
const each = (rows) =>
  test.each(rows.map(([texts, expected, window]) => ({ texts, expected, window })));

test.each(cases)('$functions: $why', ({ functions, window, holes = [], ...expected }) => {
  const points = findKeyPoints(functions, { window, angle: 'rad' });
  for (const field of Object.keys(points).filter((name) => name in expected)) {
    expect(points[field]).toEqual(near(expected[field]));
  }
  const rows = readRows(functions);
  const foundHoles = keyPointsOf(rows, { window }).filter(({ kind }) => kind === 'hole');
  expect(foundHoles.map(({ at }) => at)).toEqual(near(holes));
  holes.forEach(([x]) => expect(valueOfRow(rows[0], { values: { x } })).toBeNaN());
});

each([
  ['(x-1)(x-1.001)(x-1.002)', [1, 1.001, 1.002]],
  ['x^2-2.0001x+1.0001', [1, 1.0001]],
  ['x^4-4x^3+6x^2-4x+1', [1]],
  ['x^3-0.9x^2+0.27x-0.027', [0.3]],
  ['(x^2-2)^2', [-SQRT2, SQRT2]],
  ['x^6-6x^5+15x^4-20x^3+15x^2-6x+1', [1]],
  ['(x-0.7)^10', [0.7]],
  ['x^2-2x+1.0000000001', []],
  ['|x-1.37|', [1.37]],
  ['|x-1.37|+0.0000001', []],
  ['|x^2-2|', [-SQRT2, SQRT2]],
  ['(x-1.1)^(2/3)', [1.1]],
  ['1000000x-3141592', [3.141592]],
  ['0.000000001(x-3)', [3]],
  ['(x^2-4x+4)/(x-2)', []],
  ['(x^2-2)^2/(x^2-2)', []],
  ['(x^2-0.2x+0.01)/(x-0.1)', []],
  ['(x^3-3x^2+3x-1)/(x-1)', []],
  ['(x^2-9)/(x-3)', [-3]],
  ['x/|x|', []],
  ['floor(x)-0.5', []],
  ['|x|+x', []],
  ['x ln x', [1]],
  ['log(x-2)+5', [2.00001]],
  ['sqrt(0.0001-(x-3)^2)', [2.99, 3.01]],
  ['tan x', [-PI, 0, PI], [-4, 4, -4, 4]],
  ['1-cos x', [-2 * PI, 0, 2 * PI]],
  ['x^2-100', [-10, 10]],
  ['2^x', [], [-5000, 5000, -10, 10]],
  ['e^(-x^2)', [], [-100, 100, -10, 10]],
  ['x^3-6x^2+11x-6', [1, 2, 3], [-1e8, 1e8, -1e8, 1e8]],
  ['x^2-2.6x+1.69', [1.3], [1.299999, 1.300001, -1e-6, 1e-6]],
  ['(x-1)^2+(y+3)^2=25', [-3, 5]],
  ['2x+3=x^2', [-1, 3]],
])('zeros of $texts', ({ texts, expected, window }) => {
  expect(found(texts, window).zeros).toEqual(near(expected));
});

each([
  ['2|x-1.37|-3', [[1.37, -3]]],
  ['x^(2/3)', [[0, 0]]],
  ['x^3', []],
  ['(x-1)^3+2', []],
  ['5', []],
  ['sin(x)^2+cos(x)^2', []],
  ['floor(x)', []],
  ['x-floor(x)', []],
  ['|x-1|+|x+1|', []],
  ['x^4-4x^3+6x^2-4x+3', [[1, 2]]],
  [
    'x+1/x',
    [
      [-1, -2],
      [1, 2],
    ],
  ],
  ['x^3/x', []],
  ['sin(x)/x', [], [-3, 3, -3, 3]],
  ['x^2+20', []],
  ['e^(-1000(x-2.2)^2)', [[2.2, 1]]],
  ['max(x,-2x+3)', [[1, 1]]],
  [
    '(x-1)^2+(y+2)^2=25',
    [
      [1, -7],
      [1, 3],
    ],
  ],
])('turning points of $texts', ({ texts, expected, window }) => {
  expect(found(texts, window).extrema).toEqual(near(expected));
});

each([
  ['3x+2y=12;x=2', [[2, 3]]],
  ['x=4;x=5', []],
  ['x=4;y=-1', [[4, -1]]],
  ['2x+3y=6;4x+6y=12', []],
  ['0.1x+0.3y=0.7;x+3y=7', []],
  ['2x+1;2x+1.000001', []],
  ['1000x-2000;-1000x+2004', [[2.002, 2]]],
  ['x^2;2.6x-1.690001', []],
  ['e^x;x+1', [[0, 1]]],
  ['sin x;x', [[0, 0]]],
  ['|x-1.1|+2;2', [[1.1, 2]]],
  ['|x|;x', []],
  ['(x^2-4)/(x-2);4', []],
  ['1/x;1/x+1', []],
  ['2^x+1;1', [], [-200, 10, -10, 10]],
  [
    'x^2+y^2=25;y=x+1',
    [
      [-4, -3],
      [3, 4],
    ],
  ],
  ['x^2+y^2=25;3x+4y=25', [[3, 4]]],
  [
    'x^2+y^2=25;x=3',
    [
      [3, -4],
      [3, 4],
    ],
  ],
  ['x^2+y^2=7;x=sqrt(7)', [[sqrt(7), 0]]],
  ['(x-1.1)^2+(y+2.3)^2=6.25;x=3.6', [[3.6, -2.3]]],
  ['x^2+y^2=25;y=5.00001', []],
  [
    'x^2+y^2=25;(x-6)^2+y^2=25',
    [
      [3, -4],
      [3, 4],
    ],
  ],
  ['x^2+y^2=4;(x-5)^2+y^2=9', [[2, 0]]],
  ['x^2+y^2=4;(x-3)^2+(y-4)^2=9', [[1.2, 1.6]]],
  ['(x-1)^2+(y+2)^2=25;x^2+y^2-2x+4y=20', []],
  ['x^2+y^2=7;sqrt(7-x^2)', []],
  [
    'x=y^2;y=x-2',
    [
      [1, -1],
      [4, 2],
    ],
  ],
  [
    'x=|y|;x=2',
    [
      [2, -2],
      [2, 2],
    ],
  ],
  [
    'xy=6;x+y=5',
    [
      [2, 3],
      [3, 2],
    ],
  ],
  ['y>x;y<=-x+4', [[2, 2]]],
  [
    '|x|+|y|=4;y=x',
    [
      [-2, -2],
      [2, 2],
    ],
  ],
  [
    '|x|+|y|=4;|x-2|+|y|=4',
    [
      [1, -3],
      [1, 3],
    ],
  ],
  ['|x|+|y|=4;|x|+|y|=4', []],
  ['f(x)=x^2;f(x-2)', [[1, 1]]],
])('intersections of $texts', ({ texts, expected, window }) => {
  expect(found(texts, window).intersections).toEqual(near(expected));
});

test('degrees move the key points', () => {
  expect(findKeyPoints(['sin x'], { window: [0, 360, -2, 2], angle: 'deg' })).toEqual({
    intersections: [],
    zeros: [0, 180, 360],
    extrema: [
      [90, 1],
      [270, -1],
    ],
  });
});

test('a tap can also snap to a y-intercept, a typed point and the side of a circle', () => {
  const points = keyPointsOf(readRows(['y=mx+3', '(2,m)', '(x-5)^2+(y-5)^2=4']), {
    window: HOME,
    values: { m: -4 },
  });
  expect(points).toContainEqual({ kind: 'yIntercept', at: [0, 3], row: 0 });
  expect(points).toContainEqual({ kind: 'point', at: [2, -4], row: 1 });
  expect(points).toContainEqual({ kind: 'point', at: [7, 5], row: 2 });
});
