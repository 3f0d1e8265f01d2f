import { colors } from '../theme/index.js';

import { containsBox, crossesBox, overlapArea, padded } from './boxes.js';

export const LABEL_SIZE = 14;
export const SMALL_LABEL_SIZE = 12;
export const SIDES = { above: [0, -1], below: [0, 1], left: [-1, 0], right: [1, 0], on: [0, 0] };

const GAP = 5;
const ROW_GAP = 6;
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7, 8].map(
  (sixteenths) => (sixteenths * Math.PI) / 8,
);
const EXTRA_GAPS = [0, 6, 14];
const COSTS = { clipped: 2000, label: 1000, stroke: 60, turn: 6, gap: 1.2, laterAnchor: 3 };

/** A box of this size whose nearest edge is `gap` from the anchor, in the direction `toward`. */
function boxBeside({ width, height }, [x, y], toward, gap) {
  const length = Math.hypot(...toward) || 1;
  const [across, down] = toward.map((part) => part / length);
  // Off the four straight directions the box slides until its corner is what faces the anchor.
  const slide = (part) => Math.max(-1, Math.min(1, part * Math.SQRT2));
  return {
    x: x + across * gap + ((slide(across) - 1) * width) / 2,
    y: y + down * gap + ((slide(down) - 1) * height) / 2,
    width,
    height,
  };
}

function unplaced(request, measure) {
  const { key, text, size = LABEL_SIZE, color = colors.ink, align = 'center' } = request;
  const { bold, maxWidth, backdrop } = request;
  return {
    key,
    text,
    size,
    color,
    align,
    bold,
    backdrop,
    ...measure(text, size, { bold, maxWidth }),
  };
}

/**
 * A label in a fixed place: centred on `anchor`, or beside it in the direction `toward`.
 * A request is `{ key, text, anchor, toward, gap, size, color, bold, maxWidth, align }`. A
 * `backdrop` colour hides what is under the label.
 */
export function fixedLabel(request, measure) {
  const { anchor, toward = SIDES.on, gap = GAP } = request;
  const label = unplaced(request, measure);
  return { ...label, ...boxBeside(label, anchor, toward, gap) };
}

/** Slides a row of labels apart, as little as it takes to part them and keep them in the width. */
export function spreadAcross(labels, width) {
  const centerOf = (label) => label.x + label.width / 2;
  const pack = (group) => {
    const span = group.reduce((total, label) => total + label.width + ROW_GAP, -ROW_GAP);
    const middle = group.reduce((total, label) => total + centerOf(label), 0) / group.length;
    let next = Math.max(0, Math.min(width - span, middle - span / 2));
    return group.map((label) => {
      const x = next;
      next += label.width + ROW_GAP;
      return { ...label, x };
    });
  };
  const touches = (earlier, later) => {
    const last = pack(earlier).at(-1);
    return last.x + last.width + ROW_GAP > pack(later)[0].x;
  };

  const groups = [];
  for (const label of [...labels].sort((first, second) => centerOf(first) - centerOf(second))) {
    let group = [label];
    while (groups.length > 0 && touches(groups.at(-1), group)) group = [...groups.pop(), ...group];
    groups.push(group);
  }
  return groups.flatMap(pack);
}

/** Every place a label may go, the most wanted first. */
function candidatesFor(label, request) {
  const { anchors = [request.anchor], gap = GAP, maxTurn = Math.PI } = request;
  const candidates = anchors.flatMap((place, rank) => {
    const { anchor, toward = request.toward ?? SIDES.above } = Array.isArray(place)
      ? { anchor: place }
      : place;
    const base = rank * COSTS.laterAnchor;
    if (Math.hypot(...toward) === 0)
      return { box: boxBeside(label, anchor, toward, 0), cost: base };
    const heading = Math.atan2(toward[1], toward[0]);
    return TURNS.filter((turn) => Math.abs(turn) <= maxTurn).flatMap((turn) => {
      const direction = [Math.cos(heading + turn), Math.sin(heading + turn)];
      return EXTRA_GAPS.map((extra) => ({
        box: boxBeside(label, anchor, direction, gap + extra),
        cost: base + Math.abs(turn) * COSTS.turn + extra * COSTS.gap,
      }));
    });
  });
  return candidates.sort((first, second) => first.cost - second.cost);
}

function crowding(box, { bounds, outlines, taken }) {
  let cost = containsBox(bounds, box) ? 0 : COSTS.clipped;
  const withAir = padded(box, 1);
  for (const other of taken) {
    const area = overlapArea(withAir, other);
    if (area > 0) cost += COSTS.label + area;
  }
  return cost + outlines.filter((points) => crossesBox(points, box)).length * COSTS.stroke;
}

/**
 * Places labels in order, each as near as it can be to where it asks to go, while staying inside
 * the drawing and off the `shapes`, the fixed `labels` and each other. Gives only the new labels.
 *
 * Beyond what `fixedLabel` takes, a request may have `maxTurn` (how far, in radians, it may swing
 * from `toward`) and `anchors` (alternatives, best first: points, or `{ anchor, toward }`).
 * A label that found no clear place is marked `crowded`.
 */
export function placeLabels(requests, { width, height, shapes = [], labels = [], measure }) {
  const surroundings = {
    bounds: { x: 0, y: 0, width, height },
    outlines: shapes.filter((shape) => !shape.faint).flatMap((shape) => shape.outline),
    taken: [...labels],
  };
  return requests.map((request) => {
    const label = unplaced(request, measure);
    let best = { total: Infinity };
    for (const { box, cost } of candidatesFor(label, request)) {
      if (cost >= best.total) break;
      const total = cost + crowding(box, surroundings);
      if (total < best.total) best = { box, total, crowded: total > cost };
    }
    const placed = { ...label, ...best.box, crowded: best.crowded };
    surroundings.taken.push(placed);
    return placed;
  });
}
