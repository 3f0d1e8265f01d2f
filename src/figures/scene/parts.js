import { paint } from '../../theme/index.js';

import { compose, matrixOf } from './matrix.js';

/*
 * A picture is an object of named parts, painted in order. A part is an outline (SVG path data,
 * which can be joined with +) given a finish by `solid`, `flat`, `ink` or `tube`. Parts may nest.
 */

export const PEN = 1.6;

const rounded = (value) => Math.round(value * 100) / 100;
export const xy = ([x, y]) => `${rounded(x)} ${rounded(y)}`;

/** `times(3, draw)` is `[draw(0), draw(1), draw(2)]`. */
export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));
export const repeated = (count, outline) => times(count, outline).join('');

/** The point on a circle that is `turn` of the way round, clockwise from the top. */
export const around = (x, y, radius, turn) => [
  x + radius * Math.sin(2 * Math.PI * turn),
  y - radius * Math.cos(2 * Math.PI * turn),
];

export const partWay = (from, to, share) =>
  from.map((start, axis) => start + share * (to[axis] - start));

export const through = (...points) => `M${points.map(xy).join('L')}`;

export function box(x, y, width, height, radius = 0) {
  const [right, bottom] = [x + width, y + height];
  if (radius === 0) return `${through([x, y], [right, y], [right, bottom], [x, bottom])}Z`;
  const corner = (from, to) => `L${xy(from)}A${xy([radius, radius])} 0 0 1 ${xy(to)}`;
  return [
    `M${xy([x + radius, y])}`,
    corner([right - radius, y], [right, y + radius]),
    corner([right, bottom - radius], [right - radius, bottom]),
    corner([x + radius, bottom], [x, bottom - radius]),
    corner([x, y + radius], [x + radius, y]),
    'Z',
  ].join('');
}

export function oval(x, y, across, down) {
  const half = (toX) => `A${xy([across, down])} 0 0 1 ${xy([toX, y])}`;
  return `M${xy([x - across, y])}${half(x + across)}${half(x - across)}Z`;
}

export const disc = (x, y, radius) => oval(x, y, radius, radius);
export const discs = (radius, ...centers) => centers.map(([x, y]) => disc(x, y, radius)).join('');

/** A slice of a disc, between two turns. */
export function wedge(x, y, radius, from, to) {
  if (to - from >= 1) return disc(x, y, radius);
  const rim = `A${xy([radius, radius])} 0 ${to - from > 0.5 ? 1 : 0} 1 `;
  return `${through([x, y], around(x, y, radius, from))}${rim}${xy(around(x, y, radius, to))}Z`;
}

export const spokes = (x, y, inner, outer, count) =>
  repeated(count, (index) =>
    through(around(x, y, inner, index / count), around(x, y, outer, index / count)),
  );

export function star(x, y, radius, { points = 5, waist = 0.5 } = {}) {
  const corner = (index) => around(x, y, index % 2 ? radius * waist : radius, index / points / 2);
  return `${through(...times(2 * points, corner))}Z`;
}

export const sparkle = (x, y, radius) => star(x, y, radius, { points: 4, waist: 0.36 });

export const solid = (d, fill, strokeWidth = PEN) => ({
  d,
  fill,
  stroke: paint.outline,
  strokeWidth,
});
export const flat = (d, fill, opacity = 1) => ({
  d,
  fill,
  opacity,
  stroke: 'none',
  strokeWidth: 0,
});
export const ink = (d, strokeWidth = PEN, stroke = paint.outline) => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});

/** A thick line without an outline. Unlike a pen line, its `girth` grows with the picture. */
export const band = (d, color, girth) => ({ ...ink(d, 0, color), girth });

/** A thick outlined line: a limb, a pole, a handle. */
export const tube = (d, color, girth) => [{ ...ink(d, 2 * PEN), girth }, band(d, color, girth)];

/** Overlapping outlines filled as one blob, with a line round the outside only. */
export const merged = (d, fill) => [ink(d, 2 * PEN), flat(d, fill)];

export function listParts(parts) {
  if (!parts) return [];
  if (typeof parts.d === 'string') return parts.d ? [parts] : [];
  return Object.values(parts).flatMap(listParts);
}

export const faded = (parts, share) =>
  listParts(parts).map((part) => ({ ...part, opacity: (part.opacity ?? 1) * share }));

/** Moves parts as `matrixOf` describes. Pen lines keep their weight, as if drawn by one hand. */
export function placed(parts, placement) {
  const { scale = 1 } = placement;
  const matrix = matrixOf(placement);
  const penScale = Math.min(1, Math.sqrt(scale)) / scale;
  return listParts(parts).map((part) => ({
    ...part,
    strokeWidth: part.strokeWidth * penScale,
    transform: compose(matrix, part.transform),
  }));
}

/** The parts as SVG path attributes, enlarged by `zoom`, pen lines and all. */
export const toPaths = (parts, zoom = 1) =>
  listParts(parts).map(({ girth = 0, ...part }) => ({
    ...part,
    strokeWidth: part.strokeWidth + girth,
    transform: compose(matrixOf({ scale: zoom }), part.transform),
  }));
