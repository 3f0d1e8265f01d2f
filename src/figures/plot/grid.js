import { colors } from '../../theme/index.js';
import { intersection, overlapArea } from '../boxes.js';
import { GRID_STYLE } from '../palette.js';
import { arrowCorners, cornersOf, polygons, rectangle, strokes } from '../shapes.js';

const PAPER = { fill: colors.white, stroke: 'none', faint: true };

/** Rubs out the grid behind some labels, so that they read clearly. */
export function clearing(key, labels, box) {
  const patches = labels
    .filter((label) => overlapArea(label, box) > 0)
    .map((label) => cornersOf(intersection(label, box)));
  return polygons(key, patches, PAPER);
}

export function gridShapes({ box, screenX, screenY }, xValues, yValues, numbers) {
  const uprights = xValues.map(screenX).map((x) => [
    [x, box.y],
    [x, box.y + box.height],
  ]);
  const levels = yValues.map(screenY).map((y) => [
    [box.x, y],
    [box.x + box.width, y],
  ]);
  return [
    rectangle('paper', box, PAPER),
    strokes('grid', [...uprights, ...levels], GRID_STYLE),
    clearing('clearings', numbers, box),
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
