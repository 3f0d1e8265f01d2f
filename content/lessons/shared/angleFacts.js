import {
  angleOf,
  lengthOf,
  transformed,
  transversal,
} from '../../../src/figures/geometry/index.js';
import { math, t } from '../../kit/index.js';

export const degrees = (size) => math`${size}^\circ`;

export const straightLine = t`Angles that form a straight line add up to \(180^\circ\).`;
export const verticalAngles = t`Vertical angles, opposite each other at a crossing, are equal.`;
export const correspondingAngles = t`With parallel lines, angles in the same position at each crossing are equal.`;
export const triangleSum = t`The angles of a triangle add up to \(180^\circ\).`;

export const middleLetter = t`When three letters name an angle, the middle one is its corner.`;
export const askAngle = (name) => t`What is the measure, in degrees, of angle \(${name}\)?`;
export const askLength = (name) => t`What is the length of \(\overline{${name}}\)?`;
export const isAngle = (name) => t`That is the measure of angle \(${name}\).`;
export const isLength = (name) => t`That is the length of \(\overline{${name}}\).`;

/** Lines m and n, crossed by a third at P and Q. They are marked parallel unless `upper` is given. */
export function crossedLines(description, { lower, upper }, angles) {
  const arrows = upper === undefined ? 1 : 0;
  return {
    kind: 'geometry',
    description,
    points: transversal(lower, upper),
    lines: [{ of: 'AB', label: math`m`, arrows }, { of: 'CD', label: math`n`, arrows }, 'EF'],
    angles,
  };
}

export const twoCrossings = t`A slanted line crosses lines \(m\) and \(n\).`;

const LETTERED_ANGLES = Object.entries({ a: 'BPQ', b: 'APQ', c: 'PQD', d: 'DQF' });

/** Crossed lines with the upper angle given, and four others named a to d. */
export const letteredCrossings = ({ lower, upper }) =>
  crossedLines(
    t`${twoCrossings} At \(m\), clockwise from the upper right, are ${degrees(upper)}, \(a^\circ\) and \(b^\circ\). At \(n\), they are \(c^\circ\) and \(d^\circ\).`,
    { lower, upper },
    [
      { of: 'EPB', label: upper },
      ...LETTERED_ANGLES.map(([letter, of]) => ({ of, label: degrees(letter) })),
    ],
  );

export const letteredSizes = (figure) =>
  Object.fromEntries(LETTERED_ANGLES.map(([letter, of]) => [letter, angleOf(figure, of)]));

/** A triangle's points, and those of a copy that stands to its right. */
export function withCopy(points, { names = 'DEF', scale = 1, mirror = false } = {}) {
  const across = (corners) => Object.values(corners).map(([x]) => x);
  const copy = transformed(points, { names, scale, mirror });
  const right = Math.max(...across(points));
  const gap = 0.3 * (1 + scale) * right;
  const shift = [right + gap - Math.min(...across(copy)), 0];
  return { ...points, ...transformed(copy, { shift }) };
}

/** The sides and angles of the named triangles, by the names that printed steps give them. */
export function measuresOf(points, ...triangles) {
  const entries = triangles.flatMap(([a, b, c]) =>
    [a + b + c, b + c + a, c + a + b].flatMap((path) => [
      [path[1], angleOf({ points }, path)],
      [path.slice(0, 2), lengthOf({ points }, path.slice(0, 2))],
    ]),
  );
  return Object.fromEntries(entries);
}
