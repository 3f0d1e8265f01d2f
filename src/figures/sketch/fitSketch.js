import { cornersOf, dot, strokes } from '../shapes.js';

import { add, boxAround } from './vectors.js';

const EDGE = 3;
const MOST_TRIES = 6;
const LEAST_SHRINK = 0.6;

const cornersOfMark = ({ at, polylines }) => (at ? [at] : cornersOf(boxAround(polylines.flat())));

const extentOf = ({ marks, labels, frame }) =>
  boxAround([...marks.flatMap(cornersOfMark), ...[frame, ...labels].flatMap(cornersOf)]);

function shapeOf({ key, at, polylines, style }, offset) {
  const shift = (point) => add(point, offset);
  if (at) return dot(key, shift(at), style);
  const shifted = polylines.map((points) => points.map(shift));
  return strokes(key, shifted, style);
}

/** A sketch as a Drawing of this size, moved by `offset`. */
export function drawingOf(sketch, { width, height, offset }) {
  const shift = (label) => ({ ...label, x: label.x + offset[0], y: label.y + offset[1] });
  return {
    width,
    height,
    shapes: sketch.marks.map((part) => shapeOf(part, offset)),
    labels: sketch.labels.map(shift),
    faults: sketch.faults,
  };
}

/**
 * Shrinks `sketchAt(scale)` until it and its labels fit the width. The sketch's `frame` is what gets
 * centred, so the figure holds still when a worked step adds a label.
 */
export function fitSketch(sketchAt, { width, scale, tries = MOST_TRIES }) {
  const sketch = sketchAt(scale);
  const { frame } = sketch;
  const extent = extentOf(sketch);
  const overflow = extent.width + 2 * EDGE - width;
  if (overflow > 0 && tries > 1) {
    const shrink = Math.max(LEAST_SHRINK, 1 - (overflow + EDGE) / frame.width);
    return fitSketch(sketchAt, { width, scale: scale * shrink, tries: tries - 1 });
  }

  const centered = (width - frame.width) / 2 - frame.x;
  const leftmost = EDGE - extent.x;
  const offset = [Math.min(Math.max(centered, leftmost), leftmost - overflow), EDGE - extent.y];
  return { sketch, scale, width, height: Math.ceil(extent.height + 2 * EDGE), offset };
}
