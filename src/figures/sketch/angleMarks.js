import { LABEL_SIZE } from '../labels.js';

import { SKETCH_LABEL_SIZE, reachOf } from './createSketch.js';
import { directionAt, directionTo, evenSteps, moved, quarterTurned, toRadians } from './vectors.js';

/* An opening is `{ center, from, sweep }` in a sketch; `room` is how far out it is still itself. */

const LABEL_STEP = 3;
const FURTHEST_FROM_ARC = { short: 36, longPerRadius: 0.7 };
const LONG_LABEL = 50;
const CLEARLY_NEARER = 12;
const SHARES = evenSteps(0.1, 0.9, 10);
const COST_OF_LEANING = 12;

/** A narrow angle needs a longer radius for its arc to be seen. */
export function arcRadius({ sweep, room }) {
  const wanted = Math.max(15, Math.min(38, 20 * Math.sqrt(toRadians(60) / Math.abs(sweep))));
  return Math.min(wanted, 0.45 * room);
}

function gapTo([pointX, pointY], [x, y], { width, height }) {
  const across = Math.max(0, Math.abs(x - pointX) - width / 2);
  return Math.hypot(across, Math.max(0, Math.abs(y - pointY) - height / 2));
}

/** How far out, `share` of the way across an opening, a box first fits between the arms. */
function reachToFit({ from, sweep }, share, size) {
  const reaches = [0, 1].map((arm) => {
    const turn = Math.min(Math.PI / 2, Math.abs((share - arm) * sweep));
    return reachOf(size, quarterTurned(directionAt(from + arm * sweep))) / Math.sin(turn);
  });
  return Math.max(...reaches);
}

export const middleOfArc = ({ center, from, sweep }, radius) =>
  moved(center, directionAt(from + sweep / 2), radius);

/** Centres inside the opening, first those that bring the label's edge nearest the arc's middle. */
function placesInside(size, { opening, radius, rivals = [] }) {
  const arc = middleOfArc(opening, radius);
  const { short, longPerRadius } = FURTHEST_FROM_ARC;
  const furthest = size.width > LONG_LABEL ? longPerRadius * radius + LABEL_STEP : short;
  const places = [];
  for (const share of SHARES) {
    const direction = directionAt(opening.from + share * opening.sweep);
    const nearest = Math.max(radius, reachToFit(opening, share, size));
    for (let reach = nearest; reach < 0.8 * opening.room; reach += LABEL_STEP) {
      const at = moved(opening.center, direction, reach);
      const gap = gapTo(arc, at, size);
      if (gap > furthest) break;
      if (rivals.some((rival) => gapTo(rival, at, size) < gap + CLEARLY_NEARER)) continue;
      places.push({ at, cost: gap + COST_OF_LEANING * Math.abs(share - 0.5) });
    }
  }
  return places.sort((first, second) => first.cost - second.cost).map(({ at }) => at);
}

/**
 * Labels `{ opening, radius, rivals }` from inside. Gives false if every place is taken, or could be
 * mistaken for a rival arc's.
 */
export function labelInsideAngle(sketch, request, angle) {
  const isLong = sketch.sized(request).width > LONG_LABEL;
  const places = (box) => placesInside(box, angle);
  const fitsAt = (size) => sketch.tryLabel({ ...request, size }, places, { air: 1.5 });
  return (!isLong && fitsAt(SKETCH_LABEL_SIZE)) || fitsAt(LABEL_SIZE);
}

export function labelOutsideAngle(sketch, request, { opening, radius }) {
  const target = middleOfArc(opening, 0.72 * radius);
  const sideways = quarterTurned(directionTo(opening.center, target));
  sketch.labelWithLeader({ ...request, size: LABEL_SIZE }, target, sideways);
}
