import { overlapArea, padded } from '../boxes.js';
import { SIDES, placeLabels } from '../labels.js';

import { CANVAS, centerOf, clamp, nearestIn } from './canvas.js';
import { placeOf } from './marks.js';
import { plates } from './plates.js';

/* A caption is `{ text, box, maxWidth, color, parts }`: words centred in a box, over its parts. */

const AIR = 2;
const WRAP_WIDTHS = [150, 112, 80, 210];
const LEAST_WRITING = 16;
const FAR = 1000;

// A box's edge may be empty air, so a tag's string is tied further in.
const middleOf = (box) => padded(box, -0.45 * Math.min(box.width, box.height, 66));

const sidesOf = (box, sides) =>
  sides.map((toward) => {
    const [x, y] = centerOf(box);
    return { anchor: nearestIn(box, [x + FAR * toward[0], y + FAR * toward[1]]), toward };
  });

/** The text on a prop's own face, or null when the face is too small for it. */
function faceCaptions({ request: { text }, shape, faces }, measure) {
  if (text === undefined) return [];
  if (shape.holds)
    return faces.map((box) => ({ text, box, maxWidth: shape.maxWidth, color: shape.textColor }));

  const [across, down] = plates.sticker.padding;
  const maxWidth = faces[0].width - across;
  const writing = measure(text, maxWidth);
  if (writing.width > maxWidth || writing.height > faces[0].height) return null;
  const [width, height] = [writing.width + 2 * across, writing.height + 2 * down];
  return faces.map(centerOf).map(([x, y]) => {
    const box = { x: x - width / 2, y: y - height / 2, width, height };
    return { text, box, maxWidth, parts: plates.sticker.draw(box) };
  });
}

function calloutsOf(actor, overflow) {
  const { says, label, tag } = actor.request;
  const { above, right, left, below } = SIDES;
  const [subject] = actor.bulk;
  const underneath = sidesOf(actor.box, [below]);
  const around = [...sidesOf(subject, [above, right, left]), ...underneath];
  return [
    {
      plate: 'says',
      text: says,
      anchors: sidesOf(subject, [above, right, left]),
      targets: [padded(subject, 1)],
    },
    { plate: 'label', text: overflow, anchors: around },
    { plate: 'label', text: label, anchors: around },
    { plate: 'tag', text: tag, anchors: around, targets: actor.bulk.map(middleOf) },
  ].map((callout) => ({ targets: actor.bulk, ...callout }));
}

function markCallout({ text, anchors, inline }, measure) {
  if (text === undefined || !inline) return { plate: 'mark', text, anchors };
  const { width, height } = measure(text, WRAP_WIDTHS[0]);
  const fits = (inline.isUpright ? height : width + 10) <= inline.room;
  const onLine = fits ? [{ anchor: inline.anchor, toward: SIDES.on }] : [];
  return { plate: 'mark', text, anchors: [...onLine, ...anchors] };
}

function nearestOf(boxes, from) {
  const distance = (point) => Math.hypot(point[0] - from[0], point[1] - from[1]);
  return boxes.map((box) => nearestIn(box, from)).sort((a, b) => distance(a) - distance(b))[0];
}

/** Tries the words at each width until they find a clear place. */
function placeCallout({ plate, text, anchors, targets = [] }, { taken, lines, measure }) {
  const { padding, gap, color, draw, drawBehindProps } = plates[plate];
  const tries = [];
  for (const maxWidth of WRAP_WIDTHS) {
    const { width, height } = measure(text, maxWidth);
    const extent = {
      width: Math.max(width, LEAST_WRITING) + 2 * (padding[0] + AIR),
      height: Math.max(height, LEAST_WRITING) + 2 * (padding[1] + AIR),
    };
    const surroundings = { ...CANVAS, shapes: lines, labels: taken, measure: () => extent };
    const [place] = placeLabels([{ text, anchors, gap, maxTurn: Math.PI / 2 }], surroundings);
    tries.push({ place, maxWidth });
    if (!place.crowded) break;
  }
  const { place, maxWidth } =
    tries.find((tried) => !tried.place.crowded) ?? leastCrowded(tries, taken);
  // With no clear place, it is better to hide some of a prop than to lose words at the edge.
  const x = clamp(place.x, 0, CANVAS.width - place.width);
  const y = clamp(place.y, 0, CANVAS.height - place.height);
  const box = padded({ ...place, x, y }, -AIR);
  const tip = nearestOf(targets, centerOf(box));
  const behindProps = drawBehindProps?.(box, tip);
  return { text, box, maxWidth, color, plate, parts: draw(box, tip), behindProps };
}

function leastCrowded(tries, taken) {
  const hidden = ({ place }) =>
    taken.reduce(
      (total, box) => total + overlapArea(place, box),
      place.width * place.height - overlapArea(place, CANVAS),
    );
  return tries.reduce((best, tried) => (hidden(tried) < hidden(best) - 1 ? tried : best));
}

/** Every piece of text in the scene, placed clear of the props, the marks and each other. */
export function placeCaptions({ actors, marks, notes }, { measure, ground }) {
  const onFaces = actors.map((actor) => faceCaptions(actor, measure));
  const callouts = [
    ...notes.map(({ text, at, up }) => {
      const anchor = placeOf([at, up], ground);
      return {
        plate: 'label',
        text,
        anchors: [SIDES.on, SIDES.right, SIDES.left].map((toward) => ({ anchor, toward })),
      };
    }),
    ...marks.map((mark) => ({ ...markCallout(mark, measure), mark })),
    ...actors.flatMap((actor, index) =>
      calloutsOf(actor, onFaces[index] ? undefined : actor.request.text),
    ),
  ].filter(({ text }) => text !== undefined);

  const captions = onFaces.flatMap((found) => found ?? []);
  for (const callout of callouts) {
    const obstacles = actors
      .filter((actor) => !mayCover(callout, actor))
      .flatMap((actor) => actor.bulk);
    const taken = [...obstacles, ...captions.map((caption) => caption.box)];
    const lines = marks.filter((mark) => mark !== callout.mark || !mark.inline);
    captions.push(placeCallout(callout, { taken, lines, measure }));
  }
  return captions;
}

const ROOMY = 4500;

/** A measurement may be written over a wall or a ramp, where it hides nothing that matters. */
export const mayCover = ({ plate }, { shape, box }) =>
  plate === 'mark' && !shape.person && !shape.holds && box.width * box.height > ROOMY;
