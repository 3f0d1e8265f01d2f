import { compile } from '../expression/compile.js';
import { derivative } from '../expression/derivative.js';
import { withoutNoise } from '../expression/realMath.js';
import { vanishesAt } from '../expression/rounding.js';
import { isNumber } from '../expression/tree.js';

const LARGEST_SLOPE_TREE = 300;
/** Steps times parts of the tree: a long expression is searched more coarsely, never for longer. */
const SEARCH_EFFORT = 40;
const FEWEST_STEPS = 8;
const MANY_BREAKS = 24;
// Uneven steps keep the grid from falling in step with a periodic curve.
const GRID_OFFSET = Math.SQRT1_2;
const BISECTIONS = 80;

function gridOver([from, to], steps) {
  const step = (to - from) / steps;
  const offset = (index) => ((index + 1) ** 2 * GRID_OFFSET) % 1;
  return Array.from({ length: steps + 6 }, (_, index) => from + (index - 3 + offset(index)) * step);
}

/** The root between two stops of opposite sign, or null when the sign changes by a jump. */
function crossing(f, left, right) {
  let [low, high] = [left.x, right.x];
  if (low < 0 && high > 0 && f(0) === 0) return 0;
  for (let count = 0; count < BISECTIONS; count += 1) {
    const middle = (low + high) / 2;
    if (middle === low || middle === high) break;
    const value = f(middle);
    if (value === 0) return middle;
    if (value < 0 === left.y < 0) low = middle;
    else high = middle;
  }
  const [atLow, atHigh] = [Math.abs(f(low)), Math.abs(f(high))];
  if (!(atLow + atHigh < 0.1 * Math.abs(right.y - left.y))) return null;
  return atLow < atHigh ? low : high;
}

/** How close to a break another point can be and still be told from it. */
export const reachOf = (x, [from, to]) => 1e-11 * Math.abs(x) + 1e-15 * (to - from);

function stopsFor(tree, f, range, { grid, turns, breaks }) {
  const stopAt = (x, role) => {
    const y = f(x);
    return { x, role, y: y && vanishesAt(tree, x) ? 0 : y };
  };
  const aroundBreaks = breaks.flatMap(({ x, kind }) => {
    const sides = [-1, 1].map((side) => stopAt(x + side * reachOf(x, range), 'side'));
    const centre = kind === 'gap' ? { x, y: NaN } : stopAt(x, 'break');
    return [centre, ...sides.filter(({ y }) => y !== 0)];
  });
  // A whole stretch, such as half of a small circle, can lie between two steps of the grid.
  const betweenBreaks = breaks
    .slice(1)
    .flatMap(({ x }, index) =>
      [0.3, GRID_OFFSET].map((share) => x - share * (x - breaks[index].x)),
    );
  return [
    ...aroundBreaks,
    ...turns.map((x) => stopAt(x, 'turn')),
    ...[...grid, ...betweenBreaks].map((x) => ({ x, role: 'grid', y: f(x) })),
  ].sort((a, b) => a.x - b.x);
}

/** Zeroes the grid's stops that are only rounding error, where that could change the result. */
function clearNoise(tree, stops) {
  const clearBeside = (stop, neighbour) => {
    const couldMatter = stop.role === 'grid' && stop.y && stop.y * neighbour.y <= 0;
    if (couldMatter && vanishesAt(tree, stop.x)) stop.y = 0;
  };
  for (let index = 1; index < stops.length; index += 1) clearBeside(stops[index], stops[index - 1]);
  for (let index = stops.length - 2; index >= 0; index -= 1)
    clearBeside(stops[index], stops[index + 1]);
}

/** Neighbouring stops that are all zero are one root, unless the curve lies along the axis. */
function rootOfRun(run) {
  const withRole = (role) => run.filter((stop) => stop.role === role);
  const [[atBreak], [atTurn]] = [withRole('break'), withRole('turn')];
  if (withRole('grid').length > 1) return atTurn && !atBreak ? atTurn.x : null;
  return (atBreak ?? atTurn ?? run[0]).x;
}

/** Roots with nothing but rounding error between them are one root. */
function withoutEchoes(tree, f, roots) {
  const kept = [];
  for (const x of roots) {
    const last = kept.at(-1) ?? NaN;
    const isEcho = [0.2, 0.5, 0.8].every((share) => vanishesAt(tree, last + share * (x - last)));
    if (!isEcho) kept.push(x);
    else if (Math.abs(f(x)) < Math.abs(f(last))) kept[kept.length - 1] = x;
  }
  return kept;
}

/** Prefers 4 to 3.9999999999999987 when it is as good a root. */
function polished(f, x) {
  const round = Math.abs(x) < Number.EPSILON ? 0 : withoutNoise(x);
  return Math.abs(f(round)) <= Math.abs(f(x)) ? round : x;
}

/**
 * The isolated roots of a bound tree in and just around `range`, in order.
 *
 * A smooth curve has at most one root between turning points, and those are the roots of its slope,
 * found the same way down to `depth`. So close roots and touching roots are not lost between steps.
 * `breaks` are the places where the curve is not smooth.
 */
export function findRoots(tree, range, { steps, depth, breaks = [] }) {
  if (isNumber(tree)) return [];

  const f = compile(tree);
  const slope = depth > 0 && derivative(tree);
  const turns =
    slope && slope.size <= LARGEST_SLOPE_TREE
      ? findRoots(slope, range, {
          steps,
          depth: breaks.length > MANY_BREAKS ? 0 : depth - 1,
          breaks,
        })
      : [];
  const affordable = Math.max(FEWEST_STEPS, Math.round((steps * SEARCH_EFFORT) / tree.size));
  const isLine = slope && isNumber(slope);
  const grid = gridOver(range, isLine ? FEWEST_STEPS : Math.min(steps, affordable));
  const stops = stopsFor(tree, f, range, { grid, turns, breaks });
  clearNoise(tree, stops);

  const roots = [];
  let run = [];
  stops.forEach((stop, index) => {
    const next = stops[index + 1];
    if (stop.y === 0) run.push(stop);
    if (stop.y === 0 && next?.y !== 0) {
      roots.push(rootOfRun(run));
      run = [];
    }
    if (next && Math.sign(stop.y) * Math.sign(next.y) < 0) roots.push(crossing(f, stop, next));
  });

  const gaps = breaks.filter(({ kind }) => kind === 'gap');
  const isGap = (x) => gaps.some((gap) => Math.abs(gap.x - x) <= reachOf(x, range));
  const real = roots.filter((x) => x !== null && !isGap(x));
  return withoutEchoes(tree, f, real).map((x) => polished(f, x));
}
