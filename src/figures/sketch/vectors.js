/* Points and directions are arrays. Angles here are radians. */

export const add = (first, second) => first.map((part, axis) => part + second[axis]);
export const subtract = (first, second) => first.map((part, axis) => part - second[axis]);
export const scaled = (vector, factor) => vector.map((part) => part * factor);
export const moved = (point, direction, amount) => add(point, scaled(direction, amount));
export const between = (from, to, share = 0.5) => moved(from, subtract(to, from), share);
export const distance = (from, to) => Math.hypot(...subtract(to, from));
export const directionTo = (from, to) => scaled(subtract(to, from), 1 / (distance(from, to) || 1));
export const centerOf = (points) => scaled(points.reduce(add), 1 / points.length);

export const dotProduct = ([x1, y1], [x2, y2]) => x1 * x2 + y1 * y2;
export const crossProduct = ([x1, y1], [x2, y2]) => x1 * y2 - y1 * x2;
export const quarterTurned = ([x, y]) => [-y, x];
export const headingTo = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);
export const directionAt = (heading) => [Math.cos(heading), Math.sin(heading)];

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** `count + 1` evenly spaced numbers, both ends included. */
export const evenSteps = (from, to, count) =>
  Array.from({ length: count + 1 }, (_, index) => from + ((to - from) * index) / count);

/** The direction at right angles to a segment, on the side that `point` is not on. */
export function normalAwayFrom([from, to], point) {
  const normal = quarterTurned(directionTo(from, to));
  return dotProduct(normal, subtract(point, from)) > 0 ? scaled(normal, -1) : normal;
}

export const sidesOf = (corners) =>
  corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]]);

/** Positive when the inside is a quarter turn from each side's direction. */
export const signedArea = (corners) =>
  sidesOf(corners).reduce((sum, side) => sum + crossProduct(...side) / 2, 0);

export function boxAround(points) {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
