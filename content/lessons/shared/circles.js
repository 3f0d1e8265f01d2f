import { polar } from '../../../src/figures/geometry/index.js';
import { definition, holds, math, point, row, t, valueOf } from '../../kit/index.js';

export const circleArea = t`A circle with radius \(r\) has area \(\pi r^2\).`;
export const centerO = t`The circle shown has center \(O\).`;
export const isRadius = t`That is the radius.`;

export const standardForm = t`A circle with center \((h, k)\) and radius \(r\) has the equation ${definition`(x - h)^2 + (y - k)^2 = r^2`}.`;
export const centerMakesZero = t`The center's coordinates make both squares zero.`;
export const rightSideIsSquare = t`The right side is the radius squared.`;
export const flipsCenter = t`That reverses the signs of the center. ${centerMakesZero}`;
export const graphIsCircle = t`In the \(xy\)-plane, the graph of the given equation is a circle.`;
export const readTheGraph = t`Find the center on the graph. Then count squares to the edge.`;

export const centerAndRadius = (center, radius) =>
  t`The center is ${point(...center)} and the radius is \(${radius}\).`;

export const circleEquation = ([h, k], right) => math`(x + ${-h})^2 + (y + ${-k})^2 = ${right}`;

/** Coordinates of different sizes, so that a swap or a sign mistake never gives the same point. */
export const drawCenter = (draw, largest) =>
  draw.distinct(2, 1, largest).map((size) => size * draw.pick([-1, 1]));

export const circleGraph = ([h, k], radius) => ({
  kind: 'graph',
  description: t`A circle that reaches from ${point(h - radius, k)} on the left to ${point(h + radius, k)} on the right.`,
  x: { range: [-7, 7], step: 1 },
  y: { range: [-7, 7], step: 1 },
  curves: [row`(x + ${-h})^2 + (y + ${-k})^2 = ${radius ** 2}`],
  points: [[h, k]],
});

/** For checks: whether points all around this circle satisfy a printed equation. */
export const tracesCircle = (equation, center, radius, constants) =>
  radius > 0 &&
  [10, 100, 215, 305].every((heading) => {
    const [x, y] = polar(radius, heading, center);
    return holds(equation, { ...constants, x, y });
  });

/** For checks: a printed circle's center, found as the lowest point of the equation's left side. */
export function centerOf(equation, constants) {
  const leftSide = (x, y) => valueOf(equation.split('=')[0], { ...constants, x, y });
  const lowest = (at) => (at(-1) - at(1)) / (2 * (at(-1) - 2 * at(0) + at(1)));
  return [lowest((x) => leftSide(x, 0)), lowest((y) => leftSide(0, y))];
}
