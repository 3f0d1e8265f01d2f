import { polar, rectangle, rightTriangle } from '../../figures/geometry/index.js';

const tex = String.raw;
const math = (formula) => `\\(${formula}\\)`;
const labelled = (labels) =>
  Object.entries(labels).map(([of, label]) => ({ of, label: math(label) }));

function solid(shape, sizes, letters) {
  const labels = Object.keys(sizes).map((size, index) => [size, math(letters[index])]);
  return {
    kind: 'solid',
    still: true,
    solids: [{ shape, ...sizes, labels: Object.fromEntries(labels) }],
  };
}

function rightAngled([base, height], sides, angles = {}) {
  return {
    kind: 'geometry',
    points: rightTriangle('ABC', base, height),
    polygons: ['ABC'],
    segments: labelled(sides),
    angles: [{ of: 'ABC', right: true }, ...labelled(angles)],
  };
}

/** An entry's id names its title and its figure's description in the interface strings. */
export const FORMULA_GROUPS = {
  area: [
    {
      id: 'circle',
      formulas: [tex`A = \pi r^2`, tex`C = 2\pi r`],
      figure: {
        kind: 'geometry',
        points: { O: [0, 0], A: polar(1, 0) },
        dots: 'O',
        circles: ['OA'],
        segments: labelled({ OA: 'r' }),
      },
    },
    {
      id: 'rectangle',
      formulas: [tex`A = \ell w`],
      figure: {
        kind: 'geometry',
        points: rectangle('ABCD', 5, 3),
        polygons: ['ABCD'],
        segments: labelled({ AB: tex`\ell`, BC: 'w' }),
      },
    },
    {
      id: 'triangle',
      formulas: [tex`A = \frac{1}{2}bh`],
      figure: {
        kind: 'geometry',
        points: { A: [0, 0], B: [6, 0], C: [2, 4.5] },
        polygons: ['ABC'],
        segments: labelled({ AB: 'b' }),
        heights: labelled({ CAB: 'h' }),
      },
    },
    {
      id: 'rightTriangle',
      formulas: ['c^2 = a^2 + b^2'],
      figure: rightAngled([4, 3], { AB: 'a', BC: 'b', AC: 'c' }),
    },
  ],
  special: [
    {
      id: 'halfEquilateral',
      wide: true,
      formulas: [],
      figure: rightAngled(
        [Math.sqrt(3), 1],
        { AB: tex`x\sqrt{3}`, BC: 'x', AC: '2x' },
        { BAC: tex`30^\circ`, ACB: tex`60^\circ` },
      ),
    },
    {
      id: 'halfSquare',
      wide: true,
      formulas: [],
      figure: rightAngled(
        [1, 1],
        { AB: 's', BC: 's', AC: tex`s\sqrt{2}` },
        { BAC: tex`45^\circ`, ACB: tex`45^\circ` },
      ),
    },
  ],
  volume: [
    {
      id: 'box',
      formulas: [tex`V = \ell wh`],
      figure: solid('box', { length: 5, width: 3, height: 3 }, [tex`\ell`, 'w', 'h']),
    },
    {
      id: 'cylinder',
      formulas: [tex`V = \pi r^2 h`],
      figure: solid('cylinder', { radius: 3, height: 5 }, ['r', 'h']),
    },
    {
      id: 'sphere',
      formulas: [tex`V = \frac{4}{3}\pi r^3`],
      figure: solid('sphere', { radius: 3 }, ['r']),
    },
    {
      id: 'cone',
      formulas: [tex`V = \frac{1}{3}\pi r^2 h`],
      figure: solid('cone', { radius: 3, height: 6 }, ['r', 'h']),
    },
    {
      id: 'pyramid',
      formulas: [tex`V = \frac{1}{3}\ell wh`],
      figure: solid('pyramid', { length: 6, width: 4, height: 5 }, [tex`\ell`, 'w', 'h']),
    },
  ],
};
