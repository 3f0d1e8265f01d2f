import { evenSteps } from '../sketch/vectors.js';

/*
 * Every solid here is convex, stands on y = 0 around the y-axis, and is a pile of level slices:
 * all circles or all rectangles. x runs right, y up and z toward the viewer.
 *
 * A body has its `height`, the `levels` at which it bends, `sliceAt(y)` (a slice's corners,
 * counterclockwise from above), `sideName(index)` and `depthOf(point)`, which is positive inside.
 */

const CIRCLE = evenSteps(0, 2 * Math.PI, 60)
  .slice(1)
  .map((angle) => [Math.sin(angle), Math.cos(angle)]);
const FLAT_SIDES = ['front', 'right', 'back', 'left'];
const BANDS_PER_HEMISPHERE = 12;

function roundBody(height, radiusAt, levels = [0, height]) {
  return {
    round: true,
    height,
    levels,
    sliceAt(y) {
      const radius = radiusAt(y);
      return CIRCLE.map(([x, z]) => [x * radius, y, z * radius]);
    },
    sideName: () => 'side',
    depthOf: ([x, y, z]) => Math.min(y, height - y, radiusAt(y) - Math.hypot(x, z)),
  };
}

/** `extentAt(share)` gives a slice's `left`, `right` and `front` that share of the way up. */
function flatBody(height, extentAt) {
  return {
    height,
    levels: [0, height],
    sliceAt(y) {
      const { left, right, front } = extentAt(y / height);
      return [
        [left, y, front],
        [right, y, front],
        [right, y, -front],
        [left, y, -front],
      ];
    },
    sideName: (index) => FLAT_SIDES[index],
    depthOf([x, y, z]) {
      const { left, right, front } = extentAt(y / height);
      return Math.min(y, height - y, x - left, right - x, front - Math.abs(z));
    },
  };
}

/** The part of a ball between two latitudes, given in quarter turns. */
function ballBody(radius, from, to) {
  const centerY = -from * radius;
  const radiusAt = (y) => Math.sqrt(Math.max(0, radius ** 2 - (y - centerY) ** 2));
  const levels = evenSteps(from, to, (to - from) * BANDS_PER_HEMISPHERE).map(
    (latitude) => centerY + radius * Math.sin((latitude * Math.PI) / 2),
  );
  return { ...roundBody((to - from) * radius, radiusAt, levels), ball: { radius, centerY } };
}

const centered = (length, width) => ({ left: -length / 2, right: length / 2, front: width / 2 });

/** Where the top edge of a triangular prism is, from left to right. */
export const ridgeOf = ({ base, right }) => (right ? -base / 2 : 0);

const BODIES = {
  box: ({ length, width, height }) => flatBody(height, () => centered(length, width)),
  cube: ({ edge }) => flatBody(edge, () => centered(edge, edge)),
  triangularPrism: (solid) =>
    flatBody(solid.height, (share) => ({
      left: share * ridgeOf(solid) - ((1 - share) * solid.base) / 2,
      right: share * ridgeOf(solid) + ((1 - share) * solid.base) / 2,
      front: solid.length / 2,
    })),
  pyramid: ({ length, width = length, height }) =>
    flatBody(height, (share) => centered((1 - share) * length, (1 - share) * width)),
  cylinder: ({ radius, height }) => roundBody(height, () => radius),
  cone: ({ radius, height, flipped }) =>
    roundBody(height, (y) => radius * (flipped ? y / height : 1 - y / height)),
  sphere: ({ radius }) => ballBody(radius, -1, 1),
  hemisphere: ({ radius, flipped }) => (flipped ? ballBody(radius, -1, 0) : ballBody(radius, 0, 1)),
};

export const bodyOf = (solid) => BODIES[solid.shape](solid);

/** The part of a body below a level, as water fills it. */
export const filledTo = (body, level) => ({
  ...body,
  height: level,
  levels: [...body.levels.filter((y) => y < level), level],
});

/** The faces that `highlight` names, with 'base' and a flat solid's 'side' spelled out. */
export function highlightedFaces({ shape, flipped, highlight = [] }, { round }) {
  const isTent = shape === 'triangularPrism';
  const flatSides = isTent ? ['left', 'right', 'bottom'] : FLAT_SIDES;
  const levelBase = flipped ? 'top' : 'bottom';
  const meanings = { base: isTent ? 'front' : levelBase, side: round ? 'side' : flatSides };
  return [...new Set(highlight.flatMap((name) => meanings[name] ?? name))];
}

/** The highlighted faces that show from behind. All the sides together would cover the bases. */
export function facesSeenThrough(solid, body) {
  const highlight = solid.highlight?.filter((name) => name !== 'side');
  return highlightedFaces({ ...solid, highlight }, body);
}
