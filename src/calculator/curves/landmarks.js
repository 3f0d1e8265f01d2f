import { compile } from '../expression/compile.js';
import { derivative } from '../expression/derivative.js';
import { vanishesAt } from '../expression/rounding.js';
import { findBreaks } from './breaks.js';
import { pointOn } from './intersections.js';
import { findRoots, reachOf } from './roots.js';
import { swapPoint, swapWindow } from './shape.js';
import { THOROUGH } from './solve.js';
import { limitAt } from './stretch.js';

const LARGEST_SLOPE_TREE = 2000;
// Shares of the window's width and height.
const LOOK_AROUND = 0.01;
const APPROACH = 1e-7;
const SAME_HEIGHT = 1e-4;

/** Candidates at which the slope changes sign. They include corners, where it is never zero. */
function turningPoints(branch, breaks, range) {
  const slope = derivative(branch);
  if (slope.size > LARGEST_SLOPE_TREE) return [];
  const [f, slopeAt] = [compile(branch), compile(slope)];
  const headingAt = (x) => (Number.isNaN(f(x)) || vanishesAt(slope, x) ? 0 : Math.sign(slopeAt(x)));

  const level = findRoots(slope, range, { ...THOROUGH, breaks })
    .filter((x) => breaks.every((other) => Math.abs(other.x - x) > 2 * reachOf(x, range)))
    .map((x) => ({ x, kind: 'bend' }));
  const stops = [...level, ...breaks].sort((a, b) => a.x - b.x);
  const reach = LOOK_AROUND * (range[1] - range[0]);
  return stops
    .filter(({ x, kind }, index) => {
      const before = Math.max(x - reach, stops[index - 1]?.x ?? -Infinity);
      const after = Math.min(x + reach, stops[index + 1]?.x ?? Infinity);
      return kind === 'bend' && headingAt((before + x) / 2) * headingAt((x + after) / 2) < 0;
    })
    .map(({ x }) => ({ kind: 'turningPoint', at: pointOn(branch, x) }));
}

/** A hole in the curve, or the point at which it ends. */
function landmarkAt(branch, { x, kind }, [x0, x1, y0, y1]) {
  const f = compile(branch);
  const sides = [-1, 1].map((side) => limitAt(f, x, side * APPROACH * (x1 - x0)));
  if (kind === 'gap' && Math.abs(sides[0] - sides[1]) < SAME_HEIGHT * (y1 - y0)) {
    return [{ kind: 'hole', at: [x, (sides[0] + sides[1]) / 2] }];
  }
  return kind === 'bend' && sides.some(Number.isNaN)
    ? [{ kind: 'point', at: pointOn(branch, x) }]
    : [];
}

function landmarksOfBranch(branch, window) {
  const range = window.slice(0, 2);
  const breaks = findBreaks([branch], range, THOROUGH);
  return [
    ...turningPoints(branch, breaks, range),
    ...breaks.flatMap((each) => landmarkAt(branch, each, window)),
  ];
}

/** A shape's own turning points, holes and ends, as `{ kind, at }`. */
export function findLandmarks({ branches, swapped }, window) {
  if (!branches) return [];
  if (!swapped) return branches.flatMap((branch) => landmarksOfBranch(branch, window));
  return branches
    .flatMap((branch) => landmarksOfBranch(branch, swapWindow(window)))
    .filter(({ kind }) => kind !== 'hole')
    .map(({ at }) => ({ kind: 'point', at: swapPoint(at) }));
}
