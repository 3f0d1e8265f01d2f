import { frac, list, mean, point, round, row, sum, t } from '../../kit/index.js';
import { functionOf } from './linearFunctions.js';

const [COLUMNS, ROWS] = [8, 12];

export const fitShown = t`The scatterplot shows a data set and a line of best fit.`;
export const askBestModel = t`Which equation is the most appropriate model for the data shown?`;
export const pickOnLine = t`Pick two points where the line crosses grid corners. Read the scale on each axis.`;

export const passesThrough = (first, second) =>
  t`The line passes through ${point(...first)} and ${point(...second)}.`;

export const dotsAt = (points) =>
  t`A graph with dots at ${list(points.map((at) => point(...at)))}.`;

export const trendOf = (direction) =>
  direction > 0 ? t`The dots rise from left to right.` : t`The dots fall from left to right.`;

export const plants = {
  direction: 1,
  titles: [t`Age (weeks)`, t`Height (cm)`],
  intro: t`The scatterplot shows the ages and heights of seven plants, with a line of best fit.`,
};

export const soup = {
  direction: -1,
  titles: [t`Temperature (°C)`, t`Bowls sold`],
  intro: t`The scatterplot shows the temperature and a cafe's soup sales on seven days, with a line of best fit.`,
};

/** Gaps above and below a line, in an order that would not tilt it. */
function drawGaps(draw, sizes) {
  const gaps = draw.shuffle(sizes);
  draw.require(Math.abs(sum(gaps.map((gap, index) => gap * index))) <= 2);
  return gaps;
}

/**
 * Seven dots around `y = mx + b`, and their figure. A grid square is `across` by `up`, and the grid
 * starts at `corner`. `start` (the line's height at the left edge), `tilt` and `gaps` count squares.
 */
export function drawTrend(draw, options = {}) {
  const {
    direction = draw.pick([-1, 1]),
    across = 1,
    up = draw.pick([2, 5, 10]),
    corner: [left, bottom] = [0, 0],
    start = direction > 0 ? draw.int(1, 4) : draw.int(9, 11),
    tilt = 1,
    gaps = [-2, -1, -1, 1, 1, 1, 1].map((gap) => gap * direction),
    titles,
  } = options;
  const m = Number(frac(direction * tilt * up, across));
  const b = round(bottom + start * up - m * left, 6);
  const predict = (x) => round(m * x + b, 6);
  const placeAt = (column, gap = 0) => {
    const x = left + column * across;
    return [x, predict(x) + gap * up];
  };
  const points = drawGaps(draw, gaps).map((gap, index) => placeAt(index + 1, gap));
  const top = bottom + ROWS * up;
  draw.require(points.every(([, y]) => y > bottom && y < top));

  const onLine = [placeAt(0), placeAt(COLUMNS / 2)];
  const [xTitle, yTitle] = titles?.map((title) => ({ title })) ?? [];
  const figure = {
    kind: 'scatter',
    description: t`${dotsAt(points)} ${passesThrough(...onLine)}`,
    x: { range: [left, left + COLUMNS * across], step: across, ...xTitle },
    y: { range: [bottom, top], step: up, ...yTitle },
    fit: row`y = ${m}x + ${b}`,
    points,
  };
  return { m, b, predict, points, onLine, figure };
}

/** For checks: the curve that a scatterplot shows, as a function. */
export const fitOf = (figure) => functionOf(figure.fit);

/** For checks: whether an equation misses the dots by far less than a flat line would. */
export function followsDots(equation, { figure: { points } }) {
  const missOf = (model) => sum(points.map(([x, y]) => (y - model(x)) ** 2));
  const level = mean(points.map(([, y]) => y));
  return missOf(functionOf(equation)) < missOf(() => level) / 4;
}
