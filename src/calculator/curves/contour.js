// Marching squares, for equations such as |x| + |y| = 4 that cannot be solved for either letter.
import { compile } from '../expression/compile.js';

const MOST_CELLS = 60;
/** Cells times parts of the tree. */
const EFFORT = 120_000;
const BISECTIONS = 12;

const midpoint = (a, b) => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];

/** Where the sign changes along the side of a cell. At a pole or a domain's edge it is no root. */
function boundaryBetween(field, inside, outside) {
  let [near, far] = [inside.point, outside.point];
  for (let count = 0; count < BISECTIONS; count += 1) {
    const middle = midpoint(near, far);
    if (field(...middle) < 0) near = middle;
    else far = middle;
  }
  const scale = Math.abs(inside.value) + (Math.abs(outside.value) || 0);
  return { point: far, isRoot: field(...far) - field(...near) < scale / 4, links: [] };
}

function chainFrom(start) {
  const points = [start.point];
  let current = start;
  while (current.links.length) {
    const next = current.links.pop();
    next.links.splice(next.links.indexOf(current), 1);
    points.push(next.point);
    current = next;
  }
  return points;
}

function chains(boundaries) {
  const looseEnds = boundaries.filter(({ links }) => links.length === 1);
  return [...looseEnds, ...boundaries].map(chainFrom).filter((points) => points.length > 1);
}

function cornersOver(field, [x0, x1, y0, y1], cells) {
  const along = (from, to) =>
    Array.from({ length: cells + 1 }, (_, at) => from + ((to - from) * at) / cells);
  const xs = along(x0, x1);
  return along(y0, y1).map((y, row) =>
    xs.map((x, column) => ({ id: row * xs.length + column, point: [x, y], value: field(x, y) })),
  );
}

/** Links the curve across a cell, and gives the part of the cell where the field is negative. */
function cutCell(corners, boundaryOf) {
  const outline = corners.flatMap((corner, index) => {
    const next = corners[(index + 1) % corners.length];
    if (corner.value < 0) return next.value < 0 ? [corner] : [corner, boundaryOf(corner, next)];
    return next.value < 0 ? [boundaryOf(next, corner)] : [];
  });
  outline.forEach((stop, index) => {
    const next = outline[(index + 1) % outline.length];
    if (!stop.isRoot || !next.isRoot) return;
    stop.links.push(next);
    next.links.push(stop);
  });
  return outline.map(({ point }) => point);
}

/** The `polylines` on which a bound tree is zero, and the `regions` in which it is negative. */
export function traceContour(tree, window) {
  const field = compile(tree);
  const cells = Math.min(MOST_CELLS, Math.ceil(Math.sqrt(EFFORT / tree.size)));
  const grid = cornersOver(field, window, cells);
  const boundaries = new Map();
  const boundaryOf = (inside, outside) => {
    const key = `${inside.id} ${outside.id}`;
    if (!boundaries.has(key)) boundaries.set(key, boundaryBetween(field, inside, outside));
    return boundaries.get(key);
  };

  const regions = [];
  for (let row = 0; row < cells; row += 1) {
    const [below, above] = [grid[row], grid[row + 1]];
    let strip = null;
    for (let column = 0; column < cells; column += 1) {
      const corners = [below[column], below[column + 1], above[column + 1], above[column]];
      const inside = corners.filter(({ value }) => value < 0).map(({ point }) => point);
      if (inside.length < corners.length) {
        strip = null;
        if (inside.length) regions.push(cutCell(corners, boundaryOf));
      } else if (strip) {
        strip.splice(1, 2, inside[1], inside[2]);
      } else {
        strip = inside;
        regions.push(strip);
      }
    }
  }
  return { polylines: chains([...boundaries.values()]), regions };
}
