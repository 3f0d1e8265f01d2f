const STEPS_ACROSS = 48;
const MOST_SPLITS = 4;
/** How far a chord may stray from the curve, as a share of the window's height. */
const TOLERANCE = 1 / 1500;
// Splitting off centre keeps a wave from hiding between evenly spaced samples.
const SPLIT_AT = 0.47;
const APPROACH = 1e-7;
const FAR = 1e100;

const bounded = (y) => Math.max(-FAR, Math.min(FAR, y));

/** What f tends to as it nears x from the side of `x + step`: a number, or ±Infinity. */
export function limitAt(f, x, step) {
  const [far, middle, near] = [100, 10, 1].map((steps) => f(x + steps * step));
  const change = near - middle;
  const keepsGoing = change / (middle - far) > 0.9 && Math.abs(change) > 1e-3 * Math.abs(near);
  return keepsGoing ? change * Infinity : near;
}

function endPoint(f, { x, kind }, inward) {
  const value = kind === 'gap' || kind === 'jump' ? NaN : f(x);
  return [x, bounded(Number.isNaN(value) ? limitAt(f, x, inward * APPROACH) : value)];
}

/** Drops points that lie on the line through their neighbours, so a line is two points. */
function simplified(points, tolerance) {
  let anchor = points[0];
  return points.filter((point, index) => {
    const next = points[index + 1];
    if (index === 0 || !next) return true;
    const share = (point[0] - anchor[0]) / (next[0] - anchor[0]);
    if (Math.abs(anchor[1] + share * (next[1] - anchor[1]) - point[1]) < tolerance) return false;
    anchor = point;
    return true;
  });
}

/**
 * Samples f between two neighbouring breaks, more finely where it bends, passing through each of
 * `turns`. A y is NaN where f has no value.
 */
export function sampleStretch(f, from, to, { window: [x0, x1, bottom, top], turns }) {
  const tolerance = TOLERANCE * (top - bottom);
  const width = to.x - from.x;
  const pointAt = (x) => [x, bounded(f(x))];
  const points = [endPoint(f, from, width)];

  const extendTo = (end, splits) => {
    const start = points[points.length - 1];
    const middle = pointAt(start[0] + SPLIT_AT * (end[0] - start[0]));
    const strays = Math.abs(start[1] + SPLIT_AT * (end[1] - start[1]) - middle[1]) > tolerance;
    const isHidden =
      Math.min(start[1], middle[1], end[1]) > top || Math.max(start[1], middle[1], end[1]) < bottom;
    if (strays && !isHidden && splits < MOST_SPLITS) {
      extendTo(middle, splits + 1);
      extendTo(end, splits + 1);
    } else {
      points.push(end);
    }
  };

  const steps = Math.max(2, Math.ceil((STEPS_ACROSS * width) / (x1 - x0)));
  const grid = Array.from({ length: steps - 1 }, (_, at) => from.x + ((at + 1) * width) / steps);
  const stops = [...grid, ...turns.filter((x) => x > from.x && x < to.x)].sort((a, b) => a - b);
  stops.forEach((x) => extendTo(pointAt(x), 0));
  extendTo(endPoint(f, to, -width), 0);
  return simplified(points, tolerance / 100);
}
