import { cornersOf } from '../shapes.js';

import { CANVAS, STEP, boxAround, clamp } from './canvas.js';
import { apply, matrixOf } from './matrix.js';
import { placed, times } from './parts.js';
import { props } from './props/index.js';
import { shapeProp } from './shapeProp.js';

const COPY_GAP = 3;
const EDGE_GAP = 4;
const WAIST_HEIGHT = 50;
const HANDFUL = 25;
const HELD_DISPLAY_SCALE = 0.7;

export const idOf = (request) => request.id ?? request.prop;

function scaleOf(request, holder, { personScale = 1, measure }) {
  const { size = 1 } = request;
  const { person, holds } = props[request.prop];
  if (!holder) return person ? size * personScale : size;
  if (holds && request.text !== undefined) return size * HELD_DISPLAY_SCALE;
  const [width, height] = shapeProp(request, 1, measure).size;
  return (size * holder.scale * HANDFUL) / Math.sqrt(width * height);
}

function restingOn(support, { at }, shape) {
  const [seatX, seatY] = support.pointAt(support.shape.seat);
  const x = at === undefined ? seatX : at * STEP;
  if (!support.slope) return { x, y: seatY, turn: support.turn };
  const [[lowX, lowY], [highX, highY]] = support.slope;
  const steepness = (highY - lowY) / (highX - lowX);
  const turn = shape.upright ? 0 : (Math.atan(steepness) * 180) / Math.PI;
  return { x, y: lowY + steepness * (x - lowX) - 1, turn };
}

/** Where the prop's foot, or its grip when it is held, belongs. */
function anchorOf(request, shape, scale, { find, ground }) {
  const { at, on, heldBy, against, flip } = request;
  if (heldBy) {
    const [x, y] = find(heldBy).pointAt(find(heldBy).shape.hand);
    return { x, y };
  }
  if (on) return restingOn(find(on), request, shape);
  if (!against) return { x: at * STEP, y: ground };
  const wall = find(against).bulk.at(-1);
  const reach = (shape.size[0] - shape.foot[0]) * scale;
  return { x: flip ? wall.x + wall.width + reach : wall.x - reach, y: ground };
}

/** How far each copy is from the anchor. Rows are centred, and stack upward. */
function copyOffsets({ count = 1, perRow = count }, [width, height], scale) {
  return times(count, (index) => {
    const row = Math.floor(index / perRow);
    const inRow = Math.min(perRow, count - row * perRow);
    const column = (index % perRow) - (inRow - 1) / 2;
    return [column * (width * scale + COPY_GAP), -row * height * scale];
  });
}

function arrangeProp(request, setting) {
  const holder = request.heldBy && setting.find(request.heldBy);
  const { up = 0, flip = holder?.request.flip } = request;
  const scale = scaleOf(request, holder, setting);
  const shape = shapeProp(request, scale, setting.measure);
  const [width, height] = shape.size;
  const [pivotX, pivotY] = holder ? shape.grip : shape.foot;
  const { x: wantedX, y, turn } = anchorOf(request, shape, scale, setting);
  // A translation can widen a display, which then steps in from the edge.
  const margin = (width * scale) / 2 + EDGE_GAP;
  const x = shape.holds ? clamp(wantedX, margin, CANVAS.width - margin) : wantedX;

  const copies = copyOffsets(request, shape.size, scale).map(([right, down]) => {
    const placement = { x: x + right, y: y + down - up * STEP, scale, turn, flip };
    const pointAt = ([px, py]) => apply(matrixOf(placement), [px - pivotX, py - pivotY]);
    const boxAt = ([left, top, across, tall]) =>
      boxAround(cornersOf({ x: left, y: top, width: across, height: tall }).map(pointAt));
    return {
      pointAt,
      boxAt,
      parts: placed(placed(shape.parts, { x: -pivotX, y: -pivotY }), placement),
    };
  });
  const [{ pointAt, boxAt }] = copies;
  const box = boxAround(copies.flatMap((copy) => cornersOf(copy.boxAt([0, 0, width, height]))));
  const support = setting.find(request.on ?? request.heldBy ?? request.against);

  return {
    request,
    shape,
    scale,
    turn,
    pointAt,
    box,
    bulk: copies.length > 1 ? [box] : shape.bulk.map(boxAt),
    measured: shape.measured && copies.length === 1 ? boxAt(shape.measured) : box,
    faces: shape.face ? copies.map((copy) => copy.boxAt(shape.face)) : [],
    slope: shape.climbs && [pointAt([0, height]), pointAt([width, 0])],
    supports: support ? [support.request, ...support.supports] : [],
    parts: copies.map((copy) => copy.parts),
  };
}

/** Sinks a person to the waist. Only what still shows is measured. */
function behindCounter(request, setting) {
  const { top } = setting.counter;
  const ground = top + WAIST_HEIGHT * scaleOf(request, null, setting);
  const actor = arrangeProp(request, { ...setting, ground });
  const showing = (box) => ({ ...box, height: clamp(top - box.y, 0, box.height) });
  return {
    ...actor,
    box: showing(actor.box),
    bulk: actor.bulk.map(showing),
    isBehindCounter: true,
  };
}

/**
 * Puts each prop in its place, as an actor: its `parts`, and its `box`, `bulk` and `faces` on the
 * canvas. Its `supports` are the props that carry it, hold it or prop it up.
 */
export function arrange(requests, setting) {
  const actors = [];
  const find = (id) => actors.find((actor) => idOf(actor.request) === id);
  for (const request of requests) {
    const place = setting.counter && props[request.prop].person ? behindCounter : arrangeProp;
    actors.push(place(request, { ...setting, find }));
  }
  return { actors, find };
}
