/* A matrix is SVG's [a, b, c, d, e, f]. Unlike a transform string, it needs no parsing to paint. */

/** Scales, mirrors and turns (in degrees) about the origin, then moves the origin to (x, y). */
export function matrixOf({ x = 0, y = 0, scale = 1, turn = 0, flip = false }) {
  const across = flip ? -scale : scale;
  const radians = (turn * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return [across * cos, across * sin, -scale * sin, scale * cos, x, y];
}

export const apply = ([a, b, c, d, e = 0, f = 0], [x, y]) => [a * x + c * y + e, b * x + d * y + f];

export function compose(outer, inner) {
  if (!inner) return outer;
  const [a, b, c, d, e, f] = inner;
  const unmoved = outer.slice(0, 4);
  return [...apply(unmoved, [a, b]), ...apply(unmoved, [c, d]), ...apply(outer, [e, f])];
}
