import {
  add,
  between,
  crossProduct,
  directionAt,
  directionTo,
  distance,
  dotProduct,
  headingTo,
  moved,
  scaled,
  subtract,
  toDegrees,
  toRadians,
} from '../sketch/vectors.js';

import { namesIn } from './parts.js';

/* Helpers for lesson authors. y runs up, and angles are degrees, counterclockwise from the right. */

function named(names, points) {
  const list = namesIn(names);
  if (list.length !== points.length)
    throw new Error(`"${names}" must name ${points.length} points`);
  return Object.fromEntries(list.map((name, index) => [name, points[index]]));
}

export const polar = (radius, degrees, center = [0, 0]) =>
  moved(center, directionAt(toRadians(degrees)), radius);

/** The point `share` of the way from one point to another. A share over 1 goes past the second. */
export const along = between;

/** Where two lines meet, each given as two of its points. */
export function intersection([start, end], [otherStart, otherEnd]) {
  const direction = directionTo(start, end);
  const other = directionTo(otherStart, otherEnd);
  const turn = crossProduct(direction, other);
  if (Math.abs(turn) < 1e-9) throw new Error('parallel lines have no intersection');
  return moved(start, direction, crossProduct(subtract(otherStart, start), other) / turn);
}

/** The foot of the perpendicular from a point to a line. */
export function foot(point, [start, end]) {
  const direction = directionTo(start, end);
  return moved(start, direction, dotProduct(subtract(point, start), direction));
}

/** Where the two tangents from an outside point touch a circle, the counterclockwise one first. */
export function tangentPoints(point, center, radius) {
  const spread = toDegrees(Math.acos(radius / distance(center, point)));
  if (!(spread > 0)) throw new Error('tangents come only from a point outside the circle');
  const heading = toDegrees(headingTo(center, point));
  return [polar(radius, heading + spread, center), polar(radius, heading - spread, center)];
}

/** For 'ABC', the lengths are AB (along the bottom), BC and CA. */
export function triangleFromSides(names, base, right, left) {
  const x = (base ** 2 + left ** 2 - right ** 2) / (2 * base);
  const y = Math.sqrt(left ** 2 - x ** 2);
  if (!(y > 0)) throw new Error(`no triangle has the sides ${base}, ${right} and ${left}`);
  return named(names, [polar(0, 0), polar(base, 0), [x, y]]);
}

/** For 'ABC', the angles are at A (bottom left) and B (bottom right). */
export function triangleFromAngles(names, left, right, base = 10) {
  if (Math.min(left, right, 180 - left - right) <= 0) {
    throw new Error(`no triangle has the angles ${left}° and ${right}°`);
  }
  const leftSide = (base * Math.sin(toRadians(right))) / Math.sin(toRadians(left + right));
  return named(names, [polar(0, 0), polar(base, 0), polar(leftSide, left)]);
}

/** For 'ABC', the right angle is at B, on the bottom right. */
export const rightTriangle = (names, base, height) =>
  named(names, [polar(0, 0), [base, 0], [base, height]]);

/** The corners run counterclockwise from the bottom left. */
export const rectangle = (names, width, height) =>
  named(names, [polar(0, 0), [width, 0], [width, height], [0, height]]);

/** Centred on [0, 0], with its first side along the bottom. `radius` reaches the corners. */
export function regularPolygon(names, radius) {
  const corners = namesIn(names);
  const cornerAt = (_, index) => polar(radius, -90 + ((index - 0.5) * 360) / corners.length);
  return named(names, corners.map(cornerAt));
}

/**
 * Lines AB (upper) and CD (lower), crossed at P and Q by the transversal EF, with E on top.
 * Angle PQD is `degrees`. So is EPB, unless `upperDegrees` tilts the upper line.
 */
export function transversal(degrees, upperDegrees = degrees) {
  const gap = 4.5;
  const P = polar(gap / 2 / Math.sin(toRadians(degrees)), degrees);
  const Q = scaled(P, -1);
  const reach = 5 + Math.abs(P[0]);
  const rise = Math.tan(toRadians(degrees - upperDegrees));
  const onUpper = (x) => [x, P[1] + rise * (x - P[0])];
  return {
    ...named('AB', [onUpper(-reach), onUpper(reach)]),
    C: [-reach, Q[1]],
    D: [reach, Q[1]],
    E: polar(2.8, degrees, P),
    F: polar(-2.8, degrees, Q),
    P,
    Q,
  };
}

/** A copy of the points: mirrored left to right, scaled, turned about [0, 0], then shifted. */
export function transformed(points, { names, mirror, scale = 1, turn = 0, shift = [0, 0] }) {
  const copies = Object.values(points).map(([x, y]) => {
    const across = polar((mirror ? -x : x) * scale, turn, shift);
    return add(across, polar(y * scale, turn + 90));
  });
  return named(names ?? Object.keys(points).join(''), copies);
}
