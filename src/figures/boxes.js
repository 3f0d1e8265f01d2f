/* A box is `{ x, y, width, height }`, with (x, y) its top left corner. */

export const padded = ({ x, y, width, height }, margin) => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});

export function intersection(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

export function overlapArea(first, second) {
  const { width, height } = intersection(first, second);
  return width * height;
}

/** The boxes, less any that comes within `air` of one kept before it. */
export function withoutOverlaps(boxes, air = 0) {
  const kept = [];
  for (const box of boxes) {
    if (kept.every((other) => overlapArea(padded(box, air), other) === 0)) kept.push(box);
  }
  return kept;
}

export const bottomOf = (boxes) => Math.max(...boxes.map((box) => box.y + box.height));

export const containsPoint = (box, [x, y]) =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export const containsBox = (outer, inner) =>
  containsPoint(outer, [inner.x, inner.y]) &&
  containsPoint(outer, [inner.x + inner.width, inner.y + inner.height]);

/** The part of a segment that lies in the box, or null (Liang–Barsky). */
export function clipSegment(from, to, box) {
  const starts = [box.x, box.y];
  const sizes = [box.width, box.height];
  let enter = 0;
  let leave = 1;
  for (let axis = 0; axis < 2; axis++) {
    const change = to[axis] - from[axis];
    const near = starts[axis] - from[axis];
    const far = near + sizes[axis];
    if (change === 0) {
      if (near > 0 || far < 0) return null;
    } else {
      enter = Math.max(enter, Math.min(near / change, far / change));
      leave = Math.min(leave, Math.max(near / change, far / change));
    }
  }
  if (enter > leave) return null;
  const at = (share) => [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
  return [enter === 0 ? from : at(enter), leave === 1 ? to : at(leave)];
}

/** The pieces of the polylines that lie in the box. */
export function clipPolylines(polylines, box) {
  const pieces = [];
  for (const points of polylines) {
    let piece = null;
    for (let index = 1; index < points.length; index++) {
      const inside = clipSegment(points[index - 1], points[index], box);
      if (!inside) continue;
      if (piece?.at(-1) === inside[0]) {
        piece.push(inside[1]);
      } else {
        piece = inside;
        pieces.push(piece);
      }
    }
  }
  return pieces;
}

export const crossesBox = (points, box) =>
  points.some((point, index) => index > 0 && clipSegment(points[index - 1], point, box) !== null);
