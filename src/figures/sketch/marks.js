import { colors } from '../../theme/index.js';
import { INKS } from '../palette.js';

import { add, directionAt, evenSteps, moved, scaled, toRadians } from './vectors.js';

/*
 * A sketch is `{ marks, labels, faults }`, in points with y running down. Unlike a Drawing it has
 * no edges: labels go where they read best, and `fitSketch` frames the result.
 * A mark is `{ key, polylines, style }`, or `{ key, at, style }` for a dot.
 */

export const TINTS = {
  blue: colors.blueTint,
  rust: colors.rustTint,
  green: colors.greenTint,
  ink: colors.cream4,
};
export const SHORT_DASHES = [4, 4];

const CURVE_STEP = toRadians(4);
const BRACKET_END = 4;

export const mark = (key, polylines, style) => ({ key, polylines, style });

export const dotMark = (key, at, style) => ({ key, at, style: { radius: 2.75, ...style } });

export const closed = (corners) => [...corners, corners[0]];

export const fillMark = (key, rings, fill, opacity) =>
  mark(key, rings.map(closed), { stroke: 'none', fill, opacity, faint: true });

/** `highlight` is `true` or a colour's name. */
export const inkFor = (highlight) => INKS[highlight === true ? 'rust' : highlight || 'ink'];

/** `fill` is `true` or a colour's name. */
export const tintFor = (fill) => TINTS[fill === true ? 'blue' : fill];

export const penFor = ({ highlight, dashed }) => ({
  stroke: inkFor(highlight),
  strokeWidth: highlight ? 3 : 1.5,
  dash: dashed ? scaled(SHORT_DASHES, highlight ? 1.5 : 1) : undefined,
});

/** A label is prose, or a number to be set as math. */
export const labelText = (label, suffix = '') =>
  typeof label === 'number' ? `\\(${label}${suffix}\\)` : label;

export function curvePoints(center, radius, from, to) {
  const count = Math.max(2, Math.ceil(Math.abs(to - from) / CURVE_STEP));
  return evenSteps(from, to, count).map((heading) => moved(center, directionAt(heading), radius));
}

/** The little square between two arms, each given as its step from the vertex. */
export const squareCorner = (vertex, first, second) =>
  [first, add(first, second), second].map((step) => add(vertex, step));

/** A dimension line beside a segment, with a bar across each end. */
export function bracketLines(segment, normal, offset) {
  const ends = segment.map((end) => moved(end, normal, offset));
  const bar = (end) => [moved(end, normal, -BRACKET_END), moved(end, normal, BRACKET_END)];
  return [ends, ...ends.map(bar)];
}
