/** Scenes are composed at this size, then enlarged to the width they are shown at. */
export const CANVAS = { x: 0, y: 0, width: 320, height: 240 };

/** Authors count in hundredths of the picture's width, both across and up. */
export const STEP = CANVAS.width / 100;

export const USUAL_GROUND = 204;

export const centerOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

export const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

export const nearestIn = (box, [x, y]) => [
  clamp(x, box.x, box.x + box.width),
  clamp(y, box.y, box.y + box.height),
];

export function boxAround(points) {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
