const NUMBER = /-?[\d.]+/g;
const STRAIGHT_PATH = /^[MLZ\d .-]*$/;

const between = (from, to, progress) => from + (to - from) * progress;
const fadingIn = (part, progress) => ({ ...part, opacity: (part.opacity ?? 1) * progress });

function blendShape(before, after, progress) {
  if (before.at && after.at) {
    return { ...after, at: after.at.map((end, axis) => between(before.at[axis], end, progress)) };
  }
  if (before.d === after.d) return after;
  const sameCorners = before.d?.replace(NUMBER, '') === after.d?.replace(NUMBER, '');
  if (!sameCorners || !STRAIGHT_PATH.test(after.d)) return fadingIn(after, progress);
  const starts = before.d.match(NUMBER).map(Number);
  let index = 0;
  const moved = (end) => between(starts[index++], Number(end), progress).toFixed(2);
  return { ...after, d: after.d.replace(NUMBER, moved) };
}

function blendLabel(before, after, progress) {
  const startX = before.x + (before.width - after.width) / 2;
  const startY = before.y + (before.height - after.height) / 2;
  if (startX === after.x && startY === after.y) return after;
  return { ...after, x: between(startX, after.x, progress), y: between(startY, after.y, progress) };
}

function blendParts(before, after, progress, blendPart) {
  const earlier = new Map(before.map((part) => [part.key, part]));
  return after.map((part) =>
    earlier.has(part.key)
      ? blendPart(earlier.get(part.key), part, progress)
      : fadingIn(part, progress),
  );
}

/** One frame between two Drawings: new parts fade in, and parts that moved are on their way. */
export const blendDrawings = (before, after, progress) => ({
  ...after,
  height: between(before.height, after.height, progress),
  shapes: blendParts(before.shapes, after.shapes, progress, blendShape),
  labels: blendParts(before.labels, after.labels, progress, blendLabel),
});
