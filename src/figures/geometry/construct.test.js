import {
  along,
  angleOf,
  arcOf,
  areaOf,
  heightOf,
  intersection,
  lengthOf,
  perimeterOf,
  polar,
  rectangle,
  regularPolygon,
  tangentPoints,
  transformed,
  transversal,
  triangleFromAngles,
  triangleFromSides,
} from './index';

const closeTo = (values) => values.map((value) => expect.closeTo(value));

test('a triangle built from sides has those sides, and the known area and height', () => {
  const figure = { points: triangleFromSides('ABC', 14, 15, 13) };
  expect(['AB', 'BC', 'CA'].map((side) => lengthOf(figure, side))).toEqual(closeTo([14, 15, 13]));
  expect([areaOf(figure, 'ABC'), heightOf(figure, 'CAB')]).toEqual(closeTo([84, 12]));
});

test('a triangle built from angles has those angles', () => {
  const figure = { points: triangleFromAngles('ABC', 25, 110) };
  expect(['BAC', 'ABC', 'ACB'].map((angle) => angleOf(figure, angle))).toEqual(
    closeTo([25, 110, 45]),
  );
});

test.each([
  [65, 65],
  [130, 130],
  [70, 80],
])('a transversal makes %d° below and %d° above', (lower, upper) => {
  const figure = { points: transversal(lower, upper) };
  expect(['PQD', 'EPB', 'APB', 'EQF'].map((angle) => angleOf(figure, angle))).toEqual(
    closeTo([lower, upper, 180, 180]),
  );
});

test('a regular hexagon has sides as long as its radius', () => {
  expect(perimeterOf({ points: regularPolygon('ABCDEF', 4) }, 'ABCDEF')).toBeCloseTo(24);
});

test('a tangent meets the radius at a right angle', () => {
  const [A] = tangentPoints([14, 2], [1, 2], 5);
  expect(angleOf({ points: { A, O: [1, 2], P: [14, 2] } }, 'OAP')).toBeCloseTo(90);
});

test('a transformed copy is renamed, mirrored, scaled, turned and shifted', () => {
  const change = { names: "A'B'C'D'", mirror: true, scale: 2, turn: 90, shift: [10, 0] };
  expect(transformed(rectangle('ABCD', 3, 1), change)["C'"]).toEqual(closeTo([8, -6]));
});

test('the diagonals of a rectangle meet halfway', () => {
  const { A, B, C, D } = rectangle('ABCD', 6, 4);
  expect(intersection([A, C], [B, D])).toEqual(closeTo(along(A, C, 0.5)));
});

test('an arc runs counterclockwise', () => {
  const figure = { points: { O: [0, 0], A: polar(6, 330), B: polar(6, 30) } };
  expect(Object.values(arcOf(figure, 'AOB'))).toEqual(closeTo([60, 2 * Math.PI, 6 * Math.PI]));
  expect(arcOf(figure, 'BOA').degrees).toBeCloseTo(300);
});

test('impossible constructions say why', () => {
  const { A, B, C, D } = rectangle('ABCD', 6, 4);
  expect(() => triangleFromSides('ABC', 1, 2, 5)).toThrow('no triangle');
  expect(() => triangleFromAngles('ABC', 90, 90)).toThrow('no triangle');
  expect(() => intersection([A, B], [C, D])).toThrow('parallel');
  expect(() => tangentPoints(B, A, 7)).toThrow('outside');
  expect(() => rectangle('ABC', 1, 1)).toThrow('4 points');
});
