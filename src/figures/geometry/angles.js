import {
  arcRadius,
  labelInsideAngle,
  labelOutsideAngle,
  middleOfArc,
} from '../sketch/angleMarks.js';
import { curvePoints, fillMark, inkFor, labelText, mark, squareCorner } from '../sketch/marks.js';
import { crossProduct, directionAt, distance, scaled, subtract } from '../sketch/vectors.js';

import { RIGHT_ANGLE_SIZE } from './lineMarks.js';
import { openingOf, partsOf } from './parts.js';

const ARC_SPACING = 4;
const SMALLEST_ARC = 7;
const NEIGHBOUR_STEP = 5;

/** How far a ray runs before it meets a segment. */
function runTo([from, to], start, direction) {
  const side = subtract(to, from);
  const turn = crossProduct(direction, side);
  const run = crossProduct(subtract(from, start), side) / turn;
  const share = crossProduct(subtract(from, start), direction) / turn;
  return run > 1 && share >= 0 && share <= 1 ? run : Infinity;
}

function openingInSketch(angle, { place, edges }) {
  // The sketch's y runs down, which reverses every turn.
  const { from, sweep } = openingOf(angle.points, angle.reflex);
  const [first, center, last] = angle.points.map(place);
  const bisector = directionAt(-from - sweep / 2);
  const longerArm = Math.max(distance(center, first), distance(center, last));
  const room = Math.min(1.3 * longerArm, ...edges.map((edge) => runTo(edge, center, bisector)));
  return { center, from: -from, sweep: -sweep, room };
}

function areNeighbours(first, second) {
  const apart = first.from + first.sweep / 2 - second.from - second.sweep / 2;
  const reach = Math.abs(first.sweep + second.sweep) / 2;
  return distance(first.center, second.center) < 1 && Math.acos(Math.cos(apart)) < reach + 0.01;
}

/** Angles that touch or overlap get different radii, so their arcs do not read as one. */
export function anglesOf(scene) {
  const narrowestFirst = partsOf(scene.figure, 'angles')
    .map((angle) => ({ ...angle, opening: openingInSketch(angle, scene) }))
    .sort((first, second) => second.opening.sweep - first.opening.sweep);
  const angles = [];
  for (const angle of narrowestFirst) {
    const taken = angles.filter(
      (other) => !other.right && areNeighbours(other.opening, angle.opening),
    );
    const isTaken = (radius) => taken.some((other) => Math.abs(other.radius - radius) < 4);
    let radius = angle.right ? RIGHT_ANGLE_SIZE : arcRadius(angle.opening);
    while (!angle.right && isTaken(radius)) radius += NEIGHBOUR_STEP;
    angles.push({ ...angle, radius });
  }
  return angles;
}

function markLines({ opening: { center, from, sweep }, radius, right, marks = 1 }) {
  if (right) {
    const arms = [from, from + sweep].map((heading) => scaled(directionAt(heading), radius));
    return [squareCorner(center, ...arms)];
  }
  return Array.from({ length: marks }, (_, index) =>
    curvePoints(center, radius + index * ARC_SPACING, from, from + sweep),
  );
}

export function drawAngles({ sketch }, angles) {
  for (const angle of angles) {
    const { key, opening, highlight } = angle;
    if (angle.radius < SMALLEST_ARC) sketch.faults.push(`angle ${angle.of} is too cramped to mark`);
    const lines = markLines(angle);
    const stroke = inkFor(highlight);
    if (highlight) {
      sketch.draw(fillMark(`${key} fill`, [[opening.center, ...lines.at(-1)]], stroke, 0.22));
    }
    sketch.draw(mark(key, lines, { stroke, strokeWidth: highlight ? 2 : 1.25 }));
  }
}

const requestFor = ({ key, label, highlight }) => ({
  key,
  text: labelText(label, '^\\circ'),
  color: inkFor(highlight),
});

/** Gives the angles whose labels did not fit. */
export function labelAnglesInside({ sketch }, angles) {
  return angles.filter((angle) => {
    const { label, opening, radius, marks = 1 } = angle;
    if (label === undefined) return false;
    const rivals = angles
      .filter((other) => !other.right && distance(other.opening.center, opening.center) > 1)
      .map((other) => middleOfArc(other.opening, other.radius));
    const outermost = { opening, radius: radius + (marks - 1) * ARC_SPACING, rivals };
    return !labelInsideAngle(sketch, requestFor(angle), outermost);
  });
}

export function labelAnglesOutside({ sketch }, angles) {
  for (const angle of angles) labelOutsideAngle(sketch, requestFor(angle), angle);
}
