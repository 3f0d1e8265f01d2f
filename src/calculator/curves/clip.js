const sideOf = (y, bottom, top) => Number(y > top) - Number(y < bottom);

/** Adds a point wherever a path crosses the bottom or the top of the window. */
function withCrossings(points, bottom, top) {
  const result = [];
  points.forEach((point, index) => {
    const [x, y] = point;
    const [fromX, fromY] = points[index - 1] ?? point;
    if (sideOf(fromY, bottom, top) !== sideOf(y, bottom, top)) {
      for (const edge of fromY < y ? [bottom, top] : [top, bottom]) {
        const crosses = (fromY < edge && y > edge) || (fromY > edge && y < edge);
        if (crosses) result.push([fromX + ((edge - fromY) / (y - fromY)) * (x - fromX), edge]);
      }
    }
    result.push(point);
  });
  return result;
}

/** The stretches of a path that have a value and lie in the window. */
export function visibleParts(points, [, , bottom, top]) {
  const parts = [[]];
  for (const point of withCrossings(points, bottom, top)) {
    if (point[1] >= bottom && point[1] <= top) parts.at(-1).push(point);
    else if (parts.at(-1).length) parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}

/** The path with whatever leaves the window laid along its edge, as the side of a shaded region. */
export function pressedInto(points, [, , bottom, top]) {
  return withCrossings(points, bottom, top)
    .filter(([, y]) => !Number.isNaN(y))
    .map(([x, y]) => [x, Math.min(top, Math.max(bottom, y))]);
}
