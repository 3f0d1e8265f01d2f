import { colors } from '../theme/index.js';

/*
 * A Drawing is `{ width, height, shapes, labels }`, in points, with y running down and a point
 * written `[x, y]`. Shapes are painted in order, then the labels. Every part has a key that is
 * unique among its fellows: between worked steps a new key fades in, and a dot or label that keeps
 * its key glides to its new place.
 *
 * A style is `{ stroke, strokeWidth, dash, fill, opacity, faint }`. Labels keep off a shape's
 * `outline` unless it is `faint`, as a grid is.
 */

export const DASHED = [6, 6];
export const DOTTED = [1, 5];
export const DOT_RADIUS = 4.5;

const ARC_STEP = Math.PI / 18;
const BASE_STYLE = { stroke: colors.ink, strokeWidth: 1.5, fill: 'none' };

const rounded = (value) => Math.round(value * 100) / 100;
const pair = ([x, y]) => `${rounded(x)} ${rounded(y)}`;

export const pathData = (polylines) =>
  polylines.map((points) => `M${points.map(pair).join('L')}`).join('');

/** Any SVG path. It may carry an SVG `transform` and, for labels to avoid, an `outline`. */
export const path = (key, d, style) => ({ key, d, outline: [], ...BASE_STYLE, ...style });

/** Many polylines as one shape, which is far cheaper to paint than one shape each. */
export const strokes = (key, polylines, style) =>
  path(key, pathData(polylines), { outline: polylines, ...style });

export const polyline = (key, points, style) => strokes(key, [points], style);

export const line = (key, from, to, style) => polyline(key, [from, to], style);

export function polygons(key, rings, style) {
  const d = rings.map((corners) => `${pathData([corners])}Z`).join('');
  return path(key, d, { outline: rings.map((corners) => [...corners, corners[0]]), ...style });
}

export const polygon = (key, corners, style) => polygons(key, [corners], style);

export const cornersOf = ({ x, y, width, height }) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const rectangle = (key, box, style) => polygon(key, cornersOf(box), style);

/** Angles are radians, clockwise on screen from the positive x direction. */
export function arcPoints([x, y], radius, from, to) {
  const steps = Math.max(2, Math.ceil(Math.abs(to - from) / ARC_STEP));
  return Array.from({ length: steps + 1 }, (_, index) => {
    const angle = from + ((to - from) * index) / steps;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

export function arc(key, center, radius, from, to, style) {
  const [start, ...rest] = arcPoints(center, radius, from, to);
  const bend = `A${pair([radius, radius])} 0 0 ${to > from ? 1 : 0} `;
  const d = `M${pair(start)}${rest.map((point) => bend + pair(point)).join('')}`;
  return path(key, d, { outline: [[start, ...rest]], ...style });
}

export const circle = (key, center, radius, style) =>
  arc(key, center, radius, 0, 2 * Math.PI, style);

/** A marked point. An open one is a ring, for an end that is left out. */
export function dot(key, at, { color = colors.ink, open = false, radius = DOT_RADIUS } = {}) {
  const box = { x: at[0] - radius, y: at[1] - radius, width: 2 * radius, height: 2 * radius };
  const corners = cornersOf(box);
  return {
    key,
    at,
    radius,
    outline: [[...corners, corners[0]]],
    stroke: color,
    strokeWidth: open ? 2 : 1,
    fill: open ? colors.white : color,
  };
}

/** The corners of an arrowhead whose point is `tip`, for a line that arrives from `from`. */
export function arrowCorners(from, tip, length = 8) {
  const heading = Math.atan2(tip[1] - from[1], tip[0] - from[0]);
  const behind = (distance, turn) => [
    tip[0] - distance * Math.cos(heading + turn),
    tip[1] - distance * Math.sin(heading + turn),
  ];
  return [tip, behind(length, 0.42), behind(0.72 * length, 0), behind(length, -0.42)];
}

export const arrowHead = (key, from, tip, { color = colors.ink, length } = {}) =>
  polygon(key, arrowCorners(from, tip, length), { fill: color, stroke: color, strokeWidth: 1 });
