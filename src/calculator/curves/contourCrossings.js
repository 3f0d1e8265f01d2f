import { compile } from '../expression/compile.js';
import { traceContour } from './contour.js';

const NEWTON_STEPS = 60;
const MOST_STARTS = 32;
// Shares of the window's width.
const NUDGE = 1e-8;
const SETTLED = 1e-11;

function gradient(field, x, y, nudge) {
  const across = field(x + nudge, y) - field(x - nudge, y);
  const up = field(x, y + nudge) - field(x, y - nudge);
  return [across / (2 * nudge), up / (2 * nudge)];
}

/** Newton's method for f = g = 0. It gives one point, or none if it does not settle. */
function meetingNear(f, g, start, width) {
  let [x, y] = start;
  for (let step = 0; step < NEWTON_STEPS; step += 1) {
    const [atF, atG] = [f(x, y), g(x, y)];
    if (step > 0 && atF === 0 && atG === 0) return [[x, y]];
    const [[fx, fy], [gx, gy]] = [f, g].map((field) => gradient(field, x, y, NUDGE * width));
    const determinant = fx * gy - fy * gx;
    const runTogether = Math.abs(determinant) < 1e-6 * Math.hypot(fx, fy) * Math.hypot(gx, gy);
    if (step === 0 && runTogether) return [];

    const [dx, dy] = [(atF * gy - atG * fy) / determinant, (atG * fx - atF * gx) / determinant];
    [x, y] = [x - dx, y - dy];
    if (Math.hypot(dx, dy) < SETTLED * width) return [[x, y]];
  }
  return [];
}

/** Where two curves meet when neither can be solved: walk along one, to where the other is nearest. */
export function contourCrossings(first, second, window) {
  const [f, g] = [compile(first), compile(second)];
  const starts = traceContour(first, window).polylines.flatMap((points) => {
    const gaps = points.map((point) => Math.abs(g(...point)));
    return points.filter((_, at) => !(gaps[at - 1] < gaps[at]) && !(gaps[at + 1] <= gaps[at]));
  });
  return starts
    .slice(0, MOST_STARTS)
    .flatMap((start) => meetingNear(f, g, start, window[1] - window[0]))
    .map((point) => point.map((value) => Number(value.toFixed(12)) + 0));
}
