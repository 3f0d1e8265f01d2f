/** Maps the `window` of the plane, `[x0, x1, y0, y1]`, onto a box of the drawing. */
export function createFrame(window, box) {
  const [left, right, bottom, top] = window;
  const xUnit = box.width / (right - left);
  const yUnit = box.height / (top - bottom);
  const screenX = (x) => box.x + (x - left) * xUnit;
  const screenY = (y) => box.y + (top - y) * yUnit;
  return {
    window,
    box,
    edges: { left: box.x, right: box.x + box.width, top: box.y, bottom: box.y + box.height },
    screenX,
    screenY,
    toScreen: (point) => [screenX(point[0]), screenY(point[1])],
  };
}
