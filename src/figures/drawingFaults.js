import { containsBox, overlapArea, padded } from './boxes.js';

// A label's box has a little air round its letters, so boxes may touch by this much.
const TOLERANCE = 0.5;

function repeatedKeys(parts) {
  const keys = parts.map((part) => part.key);
  if (new Set(keys).size === keys.length) return [];
  return keys.filter((key, index) => keys.indexOf(key) !== index);
}

const isBroken = (shape) => /NaN|Infinity/.test(shape.d ?? String(shape.at));

function collisions(labels) {
  return labels.flatMap((label, index) =>
    labels
      .slice(index + 1)
      .filter((other) => overlapArea(padded(label, -TOLERANCE), other) > 0)
      .map((other) => `the labels "${label.text}" and "${other.text}" collide`),
  );
}

/** What is wrong with a finished Drawing, whatever its kind. */
export function drawingFaults({ width, height, shapes, labels, faults = [] }) {
  const bounds = padded({ x: 0, y: 0, width, height }, TOLERANCE);
  return [
    ...faults,
    ...[shapes, labels].flatMap(repeatedKeys).map((key) => `two parts are both "${key}"`),
    ...shapes.filter(isBroken).map(({ key }) => `"${key}" has a position that is not a number`),
    ...labels
      .filter((label) => !containsBox(bounds, label))
      .map(({ text }) => `the label "${text}" is cut off at the edge`),
    ...collisions(labels),
  ];
}
