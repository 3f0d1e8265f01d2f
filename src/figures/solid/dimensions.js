import { between, moved, sidesOf } from '../sketch/vectors.js';

import { ridgeOf } from './bodies.js';
import { RESTING_VIEW, axesOf } from './view.js';

/*
 * Where each length of a solid is shown. One that can be measured from outside gives `edges`, all
 * of that length, and the `side` of the picture it prefers. One that runs across or through the
 * solid gives its `line`, and may have a `center` to mark or a point that it is `squareTo`, which
 * is joined to its foot when that is out on the `floor`.
 */

const BELOW = [0, 1];
const RIGHT = [1, 0];
const LEFT = [-1, 0];
const RESTING_RIGHT = axesOf(RESTING_VIEW).right;

const onAxis = (y) => [0, y, 0];

const levelEdges =
  (parity) =>
  (_solid, { body }) => ({
    edges: body.levels.flatMap((y) =>
      sidesOf(body.sliceAt(y)).filter((_, index) => index % 2 === parity),
    ),
    side: BELOW,
  });

const baseEdges = (parity) => (solid, placed) => ({
  edges: levelEdges(parity)(solid, placed).edges.slice(0, 2),
  side: BELOW,
});

/** Lines straight up from the ground at the body's widest. */
function uprights({ radius }, { body, axes }, height) {
  const feet = body.round
    ? [radius, -radius].map((reach) => moved(onAxis(0), axes.right, reach))
    : body.sliceAt(0);
  return feet.map(([x, , z]) => [0, height].map((y) => [x, y, z]));
}

const outerHeight = (solid, placed) => ({
  edges: uprights(solid, placed, placed.body.height),
  side: RIGHT,
});

const level = (solid, placed) => ({ edges: uprights(solid, placed, solid.level), side: LEFT });

function circleLevel({ shape, flipped, radius }, { body, isCovered }) {
  if (shape === 'sphere') return radius;
  const isOnTop = shape === 'cylinder' ? !isCovered : flipped;
  return isOnTop ? body.height : 0;
}

function radius(solid, placed) {
  const center = onAxis(circleLevel(solid, placed));
  return { line: [center, moved(center, RESTING_RIGHT, solid.radius)], center };
}

/** It has no dot at the center, which would make its label look like the radius's. */
function diameter(solid, placed) {
  const [center, rim] = radius(solid, placed).line;
  return { line: [between(rim, center, 2), rim] };
}

const ROUND = { radius, diameter, level };

function coneEnds({ height, flipped }) {
  return flipped ? [onAxis(0), onAxis(height)] : [onAxis(height), onAxis(0)];
}

function coneHeight(solid) {
  const line = coneEnds(solid);
  const floor = !solid.labels.radius && !solid.labels.diameter;
  return { line, squareTo: moved(line[1], RESTING_RIGHT, solid.radius), floor };
}

function coneSlant(solid, { axes }) {
  const [apex, center] = coneEnds(solid);
  return { edges: [[apex, moved(center, axes.right, solid.radius)]], side: RIGHT };
}

const pyramidHeight = ({ length, height }) => ({
  line: [onAxis(height), onAxis(0)],
  squareTo: [length / 2, 0, 0],
  floor: true,
});

function pyramidSlant({ height }, { body }) {
  const [, near, far] = body.sliceAt(0);
  return { line: [onAxis(height), between(near, far)], squareTo: near };
}

function triangleHeight(solid, { body }) {
  const upright = (z) => [solid.height, 0].map((y) => [ridgeOf(solid), y, z]);
  const [front, back] = [upright(solid.length / 2), upright(-solid.length / 2)];
  if (solid.right) return { edges: [front, back], side: LEFT };
  return { line: front, squareTo: body.sliceAt(0)[1] };
}

function triangleSlant(solid, { body }) {
  const top = body.sliceAt(body.height);
  const edges = body.sliceAt(0).map((corner, index) => [corner, top[index]]);
  return { edges: solid.right ? edges.slice(1, 3) : edges, side: RIGHT };
}

export const DIMENSIONS = {
  box: { length: levelEdges(0), width: levelEdges(1), height: outerHeight, level },
  cube: { edge: levelEdges(0), level },
  triangularPrism: {
    base: baseEdges(0),
    length: levelEdges(1),
    height: triangleHeight,
    slant: triangleSlant,
    level,
  },
  pyramid: {
    length: baseEdges(0),
    width: baseEdges(1),
    height: pyramidHeight,
    slant: pyramidSlant,
    level,
  },
  cylinder: { ...ROUND, height: outerHeight },
  cone: { ...ROUND, height: coneHeight, slant: coneSlant },
  sphere: ROUND,
  hemisphere: ROUND,
};
