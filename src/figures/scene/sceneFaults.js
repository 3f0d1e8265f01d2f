import { containsPoint, overlapArea } from '../boxes.js';

import { idOf } from './arrange.js';
import { CANVAS, STEP } from './canvas.js';
import { mayCover } from './captions.js';

// Boxes have empty corners, so they may share this much of the smaller one.
const SHARED_AREA = 0.12;

const sum = (values) => values.reduce((total, value) => total + value, 0);
const areaOf = (boxes) => sum(boxes.map((box) => box.width * box.height));

function overlap(first, second) {
  const shared = sum(first.flatMap((box) => second.map((other) => overlapArea(box, other))));
  return shared > SHARED_AREA * Math.min(areaOf(first), areaOf(second));
}

function named({ request, box }) {
  const [from, to] = [box.x, box.x + box.width].map((x) => Math.round(x / STEP));
  return `"${idOf(request)}" (${from} to ${to} across)`;
}

function clipping(actor) {
  const { x, y, width, height } = actor.box;
  const overhangs = {
    left: -x,
    right: x + width - CANVAS.width,
    top: -y,
    bottom: y + height - CANVAS.height,
  };
  return Object.entries(overhangs)
    .filter(([, overhang]) => overhang > 0.5)
    .map(
      ([edge, overhang]) =>
        `${named(actor)} is cut off at the ${edge} by ${Math.ceil(overhang / STEP)}`,
    );
}

/** What spoils a finished scene, in the author's own units. */
export function sceneFaults({ actors, marks, captions }) {
  const inFront = actors.filter((actor) => !actor.request.behind);
  const callouts = captions.filter((caption) => caption.plate);
  return [
    ...actors.flatMap(clipping),
    ...inFront.flatMap((actor, index) =>
      inFront
        .slice(index + 1)
        .filter(
          (other) => !other.supports.includes(actor.request) && overlap(actor.bulk, other.bulk),
        )
        .map((other) => `${named(actor)} and ${named(other)} overlap`),
    ),
    ...marks
      .filter(({ outline }) => !outline.flat().every((point) => containsPoint(CANVAS, point)))
      .map(
        ({ text }) =>
          `${text === undefined ? 'a line' : `the line for "${text}"`} leaves the picture`,
      ),
    ...callouts.flatMap((callout) =>
      inFront
        .filter((actor) => !mayCover(callout, actor) && overlap([callout.box], actor.bulk))
        .map((actor) => `the label "${callout.text}" has no room, and covers ${named(actor)}`),
    ),
  ];
}
