import { LABEL_SIZE } from '../labels.js';

import { SKETCH_LABEL_SIZE } from './createSketch.js';
import { directionAt, evenSteps, moved, quarterTurned, toRadians } from './vectors.js';

/* An opening is `{ center, from, sweep }` in a sketch; `room` is how far out it is still itself. */

const LABEL_STEP = 3;
const FURTHEST_FROM_ARC = 42;
const SHARES = [0.5, 0.42, 0.58, 0.34, 0.66, 0.26, 0.74];
const COST_OF_LEANING = 70;

/** A narrow angle needs a longer radius for its arc to be seen. */
export function arcRadius({ sweep, room }) {
  const wanted = Math.max(15, Math.min(38, 20 * Math.sqrt(toRadians(60) / Math.abs(sweep))));
  return Math.min(wanted, 0.45 * room);
}

/** Centres inside the opening, nearest the vertex and the bisector first. */
function placesInside({ center, from, sweep, room }, radius, size) {
  const furthest = Math.min(0.72 * room, radius + FURTHEST_FROM_ARC + size.width / 2);
  const nearest = Math.min(furthest, radius + Math.min(size.width, size.height) / 2 + 2);
  const steps = evenSteps(nearest, furthest, Math.ceil((furthest - nearest) / LABEL_STEP) + 1);
  return steps
    .flatMap((reach) =>
      SHARES.map((share) => ({
        reach,
        share,
        cost: reach + COST_OF_LEANING * Math.abs(share - 0.5),
      })),
    )
    .sort((first, second) => first.cost - second.cost)
    .map(({ reach, share }) => moved(center, directionAt(from + share * sweep), reach));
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
