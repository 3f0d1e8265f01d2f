import { findIntersections } from './curves/intersections.js';
import { shapeOf } from './curves/shape.js';
import { letter, node, number } from './expression/tree.js';
import { valueOfRow } from './readRows.js';

/** How far, on the screen, rounding x may move a traced point. */
const CLOSE = 12;

/** `units` is the size of one point of the screen, across and up, so distances are as a finger feels them. */
export const screenDistance = (a, b, units) =>
  Math.hypot((a[0] - b[0]) / units[0], (a[1] - b[1]) / units[1]);

/** Of things that have an `at`, the one nearest the target and within `reach`. The first wins a tie. */
export function nearest(candidates, target, units, reach = Infinity) {
  let [best, shortest] = [null, reach];
  for (const candidate of candidates) {
    const distance = screenDistance(candidate.at, target, units);
    if (distance < shortest) [best, shortest] = [candidate, distance];
  }
  return best;
}

function nearestOnSegment(from, to, target, units) {
  const [along, toTarget] = [to, target].map((point) =>
    point.map((value, axis) => (value - from[axis]) / units[axis]),
  );
  const dot = (a, b) => a[0] * b[0] + a[1] * b[1];
  const share = Math.max(0, Math.min(1, dot(along, toTarget) / dot(along, along) || 0));
  return from.map((value, axis) => value + share * (to[axis] - value));
}

/** The nearest place on any of the sampled curves, as `{ row, at }`. */
export function nearestOnCurves(curves, target, units, reach) {
  const places = curves.flatMap(({ row, polylines }) =>
    polylines.flatMap((points) =>
      points
        .slice(1)
        .map((to, index) => ({ row, at: nearestOnSegment(points[index], to, target, units) })),
    ),
  );
  return nearest(places, target, units, reach);
}

function roundedTo(unit, value) {
  const step = 10 ** Math.ceil(Math.log10(unit / 2));
  return Number((Math.round(value / step) * step).toPrecision(14)) + 0;
}

/** The point of a function at the round x nearest the target's. Its y is NaN where it has no value. */
export function traceAcross(row, [targetX], { units, values, angle }) {
  const x = roundedTo(units[0], targetX);
  return [x, valueOfRow(row, { values: { ...values, x }, angle })];
}

/** A true point of any curve near `target`, with a round x, or a round y where it is steep. */
export function traceNear(row, target, { units, window, values, angle }) {
  const round = target.map((value, axis) => roundedTo(units[axis], value));
  const shape = shapeOf(row, { values, angle });
  const places = ['x', 'y'].flatMap((name, axis) => {
    const ruler = shapeOf({ field: node('subtract', letter(name), number(round[axis])) });
    return findIntersections(ruler, shape, window).map((at) => ({ at, name }));
  });
  const withRoundX = places.filter(({ name }) => name === 'x');
  return (nearest(withRoundX, target, units, CLOSE) ?? nearest(places, target, units))?.at ?? null;
}
