import { colors } from '../../theme/index.js';
import { containsPoint, crossesBox, overlapArea, padded } from '../boxes.js';
import { LABEL_SIZE, SMALL_LABEL_SIZE, placeLabels } from '../labels.js';
import { layoutAxes } from '../plot/layoutAxes.js';

import { graphAxes } from './axes.js';
import { curveParts } from './curves.js';
import { joinParts, pointMark, pointsOf, segmentMark, slopeTriangleMark } from './marks.js';
import { startValues } from './sliders.js';

export const PLACE_FIELDS = ['at', 'from', 'to'];

/** A coordinate is a number, or an expression in the sliders. */
export const locate = (place, values, equations) =>
  place.map((part) => (typeof part === 'number' ? part : equations?.evaluate(part, values)));

/** Draws a list of marks, leaving out any that has no place at these slider values. */
function markParts(name, marks = [], drawMark, context) {
  const parts = marks.flatMap((mark, index) => {
    const places = PLACE_FIELDS.filter((field) => mark[field]).map((field) => [
      field,
      locate(mark[field], context.values, context.equations),
    ]);
    if (!places.every(([, place]) => place.every(Number.isFinite))) return [];
    return drawMark({ ...mark, ...Object.fromEntries(places) }, `${name}-${index}`, context);
  });
  return joinParts(parts);
}

/**
 * A line through a number is dimmed there. A level one would hide its minus sign, or look like
 * one, so it is rubbed out.
 */
function unstruck(number, curves) {
  const y = number.y + number.height / 4;
  const sides = [number.x, number.x + number.width].map((x) => ({
    x,
    y,
    width: 0,
    height: number.height / 2,
  }));
  const lines = curves.filter((shape) => !shape.faint).flatMap((shape) => shape.outline);
  const isStruck = lines.some((points) => sides.every((side) => crossesBox(points, side)));
  // The backdrop is a little wider than the number, and must not bite a point on the axis.
  if (isStruck) return { ...number, x: number.x - 2, backdrop: colors.white };
  const isCrossed = lines.some((points) => crossesBox(points, padded(number, -1)));
  return isCrossed ? { ...number, backdrop: colors.veil } : number;
}

/**
 * `equations` is the module of that name. Until the app has loaded it, curves are left out and
 * the size is the same. `values` are the sliders', by name.
 */
export function layoutGraph(figure, options) {
  const { width, measure, compact, equations, values = startValues(figure) } = options;
  const plot = layoutAxes(graphAxes(figure, compact), options);
  const context = { ...plot, values, equations };

  const curves = curveParts(figure, context);
  const lines = joinParts([
    markParts('triangle', figure.slopeTriangles, slopeTriangleMark, context),
    markParts('segment', figure.segments, segmentMark, context),
  ]);
  const points = markParts('point', pointsOf(figure), pointMark, {
    ...context,
    lines: lines.shapes,
  });
  const shapes = [...plot.axes, ...joinParts([curves, lines, points]).shapes];

  // A curve's label has the most places to choose from, so it chooses last.
  const look = { bold: true, size: compact ? SMALL_LABEL_SIZE : LABEL_SIZE, maxWidth: width / 2 };
  const requests = joinParts([lines, points, curves]).requests.map((each) => ({
    ...look,
    ...each,
  }));
  const { height } = plot;
  const placed = placeLabels(requests, { width, height, shapes, labels: plot.labels, measure });
  const isCovered = (number) =>
    placed.some((label) => overlapArea(number, label) > 0) ||
    points.shapes.some(({ at }) => at && containsPoint(padded(number, 1), at));
  const numbers = plot.numbers
    .filter((number) => !isCovered(number))
    .map((number) => unstruck(number, curves.shapes));

  return {
    width,
    height,
    shapes: [...plot.gridAround(placed), ...shapes],
    labels: [...numbers, ...plot.titles, ...placed],
  };
}
