// A window is [x0, x1, y0, y1]. A view is a window, and whether it `isSquare`.
export const HOME_VIEW = { window: [-10, 10, -10, 10], isSquare: true };

const SMALLEST_SPAN = 1e-6;
const FURTHEST = 1e9;

function axisProblem(from, to) {
  const reach = Math.max(Math.abs(from), Math.abs(to));
  if (!(from < to)) return 'rangeOrder';
  if (reach > FURTHEST) return 'windowTooWide';
  return to - from < Math.max(SMALLEST_SPAN, reach / FURTHEST) ? 'windowTooNarrow' : null;
}

/** The error code for a window that cannot be drawn, or null. */
export const windowProblem = ([x0, x1, y0, y1]) => axisProblem(x0, x1) ?? axisProblem(y0, y1);

/** A square view keeps its x range and its centre, and makes a unit as tall as it is wide. */
export function shownWindow({ window, isSquare }, { width, height }) {
  if (!isSquare) return window;
  const [x0, x1, y0, y1] = window;
  const [middle, reach] = [(y0 + y1) / 2, ((x1 - x0) * height) / width / 2];
  return [x0, x1, middle - reach, middle + reach];
}

/** The point of the plane under a point of the plot. */
export const planePoint = ([x0, x1, y0, y1], { width, height }, { x, y }) => [
  x0 + (x / width) * (x1 - x0),
  y1 - (y / height) * (y1 - y0),
];

/** The window after the plane is dragged by `{ x, y }` on the plot. */
export function panned(window, size, by) {
  const [x, y] = planePoint(window, size, by);
  const [dx, dy] = [x - window[0], y - window[3]];
  return window.map((edge, index) => edge - (index < 2 ? dx : dy));
}

/** Magnifies by `scale` about a point, or about the centre. */
export function zoomed(window, scale, about) {
  const [x, y] = about ?? [(window[0] + window[1]) / 2, (window[2] + window[3]) / 2];
  return window.map((edge, index) => (index < 2 ? x + (edge - x) / scale : y + (edge - y) / scale));
}

/** A window that holds all the points, with a margin. */
export function windowAround(points) {
  return [0, 1].flatMap((axis) => {
    const values = points.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const margin = (most - least) / 3 || 1;
    return [least - margin, most + margin];
  });
}
