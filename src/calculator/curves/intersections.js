import { compile } from '../expression/compile.js';
import { withoutNoise } from '../expression/realMath.js';
import { vanishesAt } from '../expression/rounding.js';
import { letter, number, substitute } from '../expression/tree.js';
import { contourCrossings } from './contourCrossings.js';
import { findUprights, swapLetters, swapPoint, swapWindow } from './shape.js';
import { THOROUGH, solve } from './solve.js';

const LARGEST_SUBSTITUTION = 1000;

/** The point of a branch at x, free of rounding error. */
export function pointOn(branch, x) {
  return [x, vanishesAt(branch, x) ? 0 : withoutNoise(compile(branch)(x))];
}

/** Follows a solved shape, looking for where `field` is zero. */
function zerosAlong(shape, field, [x0, x1, y0, y1]) {
  const onBranches = shape.branches.flatMap((branch) =>
    solve(substitute(field, { y: branch }), [x0, x1]).map((x) => pointOn(branch, x)),
  );
  const onUprights = findUprights(shape, [x0, x1], THOROUGH).flatMap((x) =>
    solve(substitute(field, { x: number(x), y: letter('x') }), [y0, y1]).map((y) => [x, y]),
  );
  return [...onBranches, ...onUprights];
}

const difficulty = ({ branches }) => branches?.length ?? Infinity;

/** The isolated points that two shapes share, in and just around the window. */
export function findIntersections(a, b, window) {
  const [simple, other] = difficulty(b) < difficulty(a) ? [b, a] : [a, b];
  const field = simple.swapped ? swapLetters(other.field) : other.field;
  const isAffordable = (y) => substitute(field, { y }).size <= LARGEST_SUBSTITUTION;
  if (!simple.branches?.every(isAffordable)) return contourCrossings(a.field, b.field, window);
  if (!simple.swapped) return zerosAlong(simple, field, window);
  return zerosAlong(simple, field, swapWindow(window)).map(swapPoint);
}
