import { colors } from '../../theme/index.js';
import { intersection, overlapArea } from '../boxes.js';
import { GRID_STYLE } from '../palette.js';
import { arrowCorners, cornersOf, polygons, rectangle, strokes } from '../shapes.js';

const PAPER = { fill: colors.white, stroke: 'none', faint: true };

/** White paper and a grid, rubbed out behind the `numbers` so that they read clearly. */
export function gridShapes({ box, edges, screenX, screenY }, xValues, yValues, numbers) {
  const uprights = xValues.map(screenX).map((x) => [
    [x, edges.top],
    [x, edges.bottom],
  ]);
  const levels = yValues.map(screenY).map((y) => [
    [edges.left, y],
    [edges.right, y],
  ]);
  const clearings = numbers
    .filter((label) => overlapArea(label, box) > 0)
    .map((label) => cornersOf(intersection(label, box)));
  return [
    rectangle('paper', box, PAPER),
    strokes('grid', [...uprights, ...levels], GRID_STYLE),
    polygons('clearings', clearings, PAPER),
  ];
}

/** Each axis is `{ points, hasArrow }`, running toward its larger values. */
export function axisShapes(axes) {
  const lines = axes.map((axis) => axis.points);
  const arrows = axes
    .filter((axis) => axis.hasArrow)
    .map(({ points }) => arrowCorners(points.at(-2), points.at(-1)));
  return [strokes('axes', lines), polygons('arrows', arrows, { fill: colors.ink, strokeWidth: 1 })];
}
