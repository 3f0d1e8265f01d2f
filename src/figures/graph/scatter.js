import { axisCovering } from '../scale.js';

import { layoutGraph } from './layout.js';
import { pointsOf } from './marks.js';
import { startValues } from './sliders.js';

const DOT_RADIUS = 3.5;

/** An axis starts at zero unless that would leave over half of it empty. */
function axisFor(axis, values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return axisCovering(axis, low > high / 2 ? values : [0, ...values], { beyond: true });
}

/** A scatterplot is a graph with smaller dots and a window that fits them. */
export function scatterAsGraph(
  { x, y, fit, joined, ...figure },
  { equations, values = startValues(figure) },
) {
  const points = pointsOf(figure);
  const places = points.map((point) => point.at);
  const joins = places.slice(1).map((to, index) => ({ from: places[index], to, color: 'blue' }));
  const residuals = points
    .filter((point) => point.residual)
    .map(({ at }) => ({
      from: at,
      to: [at[0], equations?.evaluate(fit, { ...values, x: at[0] }) ?? NaN],
    }));
  const [across, up] = [0, 1].map((axis) => places.map((place) => place[axis]));

  return {
    ...figure,
    x: axisFor(x, across),
    y: axisFor(y, up),
    curves: fit ? [fit] : [],
    points: points.map((point) => ({ radius: DOT_RADIUS, ...point })),
    segments: [...(joined ? joins : []), ...residuals, ...(figure.segments ?? [])],
  };
}

export const layoutScatter = (figure, options) =>
  layoutGraph(scatterAsGraph(figure, options), options);
