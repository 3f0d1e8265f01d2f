import { LABEL_SIZE } from '../labels.js';

import { SKETCH_LABEL_SIZE } from './createSketch.js';
import { directionAt, evenSteps, moved, quarterTurned, toRadians } from './vectors.js';

/* An opening is `{ center, from, sweep }` in a sketch; `room` is how far out it is still itself. */

const LABEL_STEP = 3;
const FURTHEST_FROM_ARC = 36;
const SHARES = evenSteps(0.1, 0.9, 10);
const COST_OF_LEANING = 12;

/** A narrow angle needs a longer radius for its arc to be seen. */
export function arcRadius({ sweep, room }) {
  const wanted = Math.max(15, Math.min(38, 20 * Math.sqrt(toRadians(60) / Math.abs(sweep))));
  return Math.min(wanted, 0.45 * room);
}

/** Centres inside the opening, first those that bring the label's edge nearest the arc's middle. */
function placesInside({ center, from, sweep, room }, radius, { width, height }) {
  const [arcX, arcY] = moved(center, directionAt(from + sweep / 2), radius);
  const places = [];
  for (const share of SHARES) {
    const direction = directionAt(from + share * sweep);
    const leaning = COST_OF_LEANING * Math.abs(share - 0.5);
    for (
      let reach = radius + Math.min(width, height) / 2;
      reach < 0.8 * room;
      reach += LABEL_STEP
    ) {
      const [x, y] = moved(center, direction, reach);
      const gap = Math.hypot(
        Math.max(0, Math.abs(x - arcX) - width / 2),
        Math.max(0, Math.abs(y - arcY) - height / 2),
      );
      if (gap > FURTHEST_FROM_ARC) break;
      places.push({ at: [x, y], cost: gap + leaning });
    }
  }
  return places.sort((first, second) => first.cost - second.cost).map(({ at }) => at);
}

/** Inside the angle if it fits, a size smaller if need be, and otherwise on a leader. */
export function labelOpening(sketch, request, opening, radius) {
  const places = (size) => placesInside(opening, radius, size);
  const fitsAt = (size) => sketch.tryLabel({ ...request, size }, places, { air: 1.5 });
  if ([SKETCH_LABEL_SIZE, LABEL_SIZE].some(fitsAt)) return;
  const bisector = directionAt(opening.from + opening.sweep / 2);
  const target = moved(opening.center, bisector, 0.72 * radius);
  sketch.labelWithLeader(request, target, quarterTurned(bisector));
}
