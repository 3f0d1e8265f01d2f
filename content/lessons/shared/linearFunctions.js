import { definition, frac, math, point, poly, row, t, valueOf } from '../../kit/index.js';

export const slopeInterceptForm = definition`y = mx + b`;

export const lineOf = (m, b) => math`y = ${poly([m, b])}`;

export const fillInForm = t`Put \(m\) and \(b\) into ${slopeInterceptForm}.`;

export const dividesRunByRise = t`That divides the run by the rise. The change in \(y\) goes on top.`;

/** For checks: the function whose graph joins the first two points, or rows of a table. */
export function lineThrough(points) {
  const [[x1, y1], [x2, y2]] = points.map((pair) => pair.map(valueOf));
  return (x) => (y1 * (x2 - x) + y2 * (x - x1)) / (x2 - x1);
}

/** For checks: a printed rule such as `y = 2x + 1` or `f(x) = 2x + 1`, as a function. */
export const functionOf = (rule, values) => (x) => valueOf(rule.split('=')[1], { ...values, x });

export const slopeStep = ([x1, y1], [x2, y2]) => [
  t`Slope is the rise divided by the run.`,
  math`\frac{${y2} - ${y1}}{${x2} - ${x1}} = ${frac(y2 - y1, x2 - x1)}`,
];

export function graphThrough(first, second, axes) {
  const slope = frac(second[1] - first[1], second[0] - first[0]);
  return {
    kind: 'graph',
    description: t`A line through the marked points ${point(...first)} and ${point(...second)}.`,
    x: { range: [-6, 6], step: 1 },
    y: { range: [-6, 6], step: 1 },
    ...axes,
    curves: [row`y = ${slope}(x - ${first[0]}) + ${first[1]}`],
    points: [first, second],
  };
}

export const tableOfValues = (output, rows) => ({
  kind: 'table',
  description: t`A table of values of \(x\) and \(${output}\).`,
  head: [math`x`, math`${output}`],
  rows,
});
