import { findIntersections } from './curves/intersections.js';
import { findLandmarks } from './curves/landmarks.js';
import { shapeOf } from './curves/shape.js';
import { letter } from './expression/tree.js';
import { readRows } from './readRows.js';
import { sampleRow } from './sampleRow.js';
import { SLIDER_DEFAULTS } from './sliders.js';

const [X_AXIS, Y_AXIS] = ['y', 'x'].map((name) => shapeOf({ field: letter(name) }));

const isClose = (a, b, span) => Math.abs(a - b) <= 1e-9 * Math.abs(a) + 1e-12 * span;

function isWithin([x, y], [x0, x1, y0, y1]) {
  const between = (value, from, to) =>
    (value > from && value < to) || [from, to].some((edge) => isClose(edge, value, to - from));
  return between(x, x0, x1) && between(y, y0, y1);
}

/** Heights are compared loosely: where a curve is vertical, rounding in x is magnified in y. */
export function withoutRepeats(points, [x0, x1, y0, y1]) {
  const columns = [];
  for (const point of points
    .map(({ at }, index) => ({ at, index }))
    .sort((a, b) => a.at[0] - b.at[0])) {
    const column = columns.at(-1);
    if (column && isClose(column[0].at[0], point.at[0], x1 - x0)) column.push(point);
    else columns.push([point]);
  }
  const repeats = (point, other) =>
    other.index < point.index && Math.abs(other.at[1] - point.at[1]) <= 1e-7 * (y1 - y0);
  const firsts = columns.flatMap((column) =>
    column.filter((point) => !column.some((other) => repeats(point, other))),
  );
  return firsts.sort((a, b) => a.index - b.index).map(({ index }) => points[index]);
}

/**
 * The points in the window that a tap snaps to, as `{ kind, at: [x, y], row }`. One place may be
 * listed under several kinds, the most telling first.
 */
export function keyPointsOf(rows, { window, values, angle }) {
  const curves = rows.flatMap((each, row) =>
    each.field ? [{ row, shape: shapeOf(each, { values, angle }) }] : [],
  );
  const meetings = (kind, { row, shape }, other) =>
    findIntersections(other, shape, window).map((at) => ({ kind, at, row }));
  const landmarks = curves.flatMap(({ row, shape }) =>
    findLandmarks(shape, window).map((landmark) => ({ ...landmark, row })),
  );
  const typedPoints = rows.flatMap((each, row) =>
    each.kind === 'point'
      ? sampleRow(each, { window, values, angle }).points.map((at) => ({ kind: 'point', at, row }))
      : [],
  );

  return [
    ...curves.flatMap((curve, index) =>
      curves.slice(index + 1).flatMap(({ shape }) => meetings('intersection', curve, shape)),
    ),
    ...landmarks.filter(({ kind }) => kind !== 'point'),
    ...curves.flatMap((curve) => meetings('zero', curve, X_AXIS)),
    ...curves.flatMap((curve) => meetings('yIntercept', curve, Y_AXIS)),
    ...landmarks.filter(({ kind }) => kind === 'point'),
    ...typedPoints,
  ].filter(({ at }) => isWithin(at, window));
}

/** The intersections, zeros and turning points of rows of text, from left to right. */
export function findKeyPoints(texts, { window, angle }) {
  const rows = readRows(texts);
  const letters = rows.flatMap((row) => row.parameters);
  const values = Object.fromEntries(letters.map((name) => [name, SLIDER_DEFAULTS.value]));
  const points = keyPointsOf(rows, { window, values, angle });
  const placesOf = (kind) =>
    withoutRepeats(
      points.filter((point) => point.kind === kind),
      window,
    )
      .map(({ at }) => at)
      .sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return {
    intersections: placesOf('intersection'),
    zeros: placesOf('zero').map(([x]) => x),
    extrema: placesOf('turningPoint'),
  };
}
