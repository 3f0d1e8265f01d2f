import { sampleSolids } from '../../../test/support/sampleSolids';
import { typeset } from '../../typeset/typeset';
import { figureFaults } from '../checkFigure';
import { createMeasure } from '../measure';
import { drawingFaults } from '../drawingFaults';

import { fitSolids, layoutSolid, turnedDrawing } from './layout';
import { meshesOf, ribbonOf } from './meshes';
import { MOST_PITCH, RESTING_VIEW, turnedView } from './view';

const measure = createMeasure(typeset);
const faultsOf = (fields) =>
  figureFaults({ kind: 'solid', description: 'A figure.', ...fields }, { measure });
const options = { width: 256, measure };

const box = { shape: 'box', length: 4, width: 3, height: 2 };
const cone = { shape: 'cone', radius: 3, height: 4 };

/** The volume that triangles enclose. It is right only if they close up and all face outward. */
function volumeOf({ positions }) {
  let volume = 0;
  for (let start = 0; start < positions.length; start += 9) {
    const [ax, ay, az, bx, by, bz, cx, cy, cz] = positions.slice(start, start + 9);
    volume += ax * (by * cz - bz * cy) + ay * (bz * cx - bx * cz) + az * (bx * cy - by * cx);
  }
  return volume / 6;
}

test.each(Object.entries(sampleSolids))('%s is sound, turning and still', (_, fields) => {
  expect([...faultsOf(fields), ...faultsOf({ ...fields, still: true })]).toEqual([]);
});

test.each(Object.entries(sampleSolids))(
  '%s keeps its labels in view and apart as it turns',
  (_, fields) => {
    const fitted = fitSolids(fields, options);
    const views = [-MOST_PITCH, 0, MOST_PITCH].flatMap((pitch) =>
      [0, 1, Math.PI / 2, 4].map((yaw) => ({ yaw, pitch })),
    );
    const drawings = views.map((view) => turnedDrawing(fitted, view, { lit: true }));
    expect(drawings.flatMap((drawing) => drawingFaults({ ...drawing, faults: [] }))).toEqual([]);
  },
);

test.each([
  [box, 24],
  [{ shape: 'cube', edge: 3 }, 27],
  [{ shape: 'triangularPrism', base: 6, height: 4, length: 5, right: true }, 60],
  [{ shape: 'pyramid', length: 6, height: 4 }, 48],
  [{ shape: 'cylinder', radius: 3, height: 4 }, 36 * Math.PI],
  [cone, 12 * Math.PI],
  [{ shape: 'sphere', radius: 3 }, 36 * Math.PI],
  [{ shape: 'hemisphere', radius: 3, flipped: true }, 18 * Math.PI],
])('the mesh of %j has the textbook volume', (solid, volume) => {
  const { walls } = meshesOf(solid);
  expect(Math.abs(volumeOf(walls) / volume - 1)).toBeLessThan(0.01);
  expect(walls.normals.every(Number.isFinite)).toBe(true);
});

test('a cone on its point, filled halfway up, holds an eighth', () => {
  const { walls, water } = meshesOf({ ...cone, flipped: true, level: 2 });
  expect(volumeOf(water) / volumeOf(walls)).toBeCloseTo(1 / 8);
});

test('a box at rest has three hidden edges, which are dashed', () => {
  const { shapes } = layoutSolid({ solids: [box], still: true }, options);
  expect(shapes.filter(({ dash }) => dash).flatMap(({ outline }) => outline)).toHaveLength(3);
});

test('a solid cannot be tipped over', () => {
  expect(turnedView(RESTING_VIEW, [0, 9]).pitch).toBe(MOST_PITCH);
});

test('a dashed stroke becomes two triangles a dash', () => {
  const stroke = {
    outline: [
      [
        [0, 0],
        [20, 0],
      ],
    ],
    strokeWidth: 1,
    dash: [4, 4],
  };
  expect(ribbonOf(stroke)).toHaveLength(3 * 2 * 9);
});

test.each(
  [
    ['but drawn as 5', [{ ...cone, labels: { radius: 3, slant: 4 } }]],
    [
      "the box's length",
      [
        { ...cone, labels: { radius: 3 } },
        { ...box, labels: { length: 8 } },
      ],
    ],
    ['not both', [{ ...cone, labels: { radius: 3, diameter: 6 } }]],
    ['too thin', [{ ...box, length: 90 }]],
    ['past its top', [{ ...box, level: 3 }]],
    ['needs a level', [{ ...box, labels: { level: 1 } }]],
    ['whole-number', [{ ...box, height: 2.5, cubes: true }]],
    ['cubes too small', [{ shape: 'cube', edge: 40, cubes: true }]],
    ['does not fit', [box, { shape: 'sphere', radius: 1.5 }], { arrangement: 'nested' }],
    ['unknown field "slant"', [{ ...box, labels: { slant: 1 } }]],
  ].map(([words, solids, more]) => [words, { solids, ...more }]),
)('finds the fault: %s', (words, fields) => {
  expect(faultsOf(fields)).toEqual([expect.stringContaining(words)]);
});
