import { between, directionTo, distance, moved, quarterTurned } from '../sketch/vectors.js';

import { bodyOf, facesSeenThrough, filledTo, highlightedFaces } from './bodies.js';
import { facetsOf, trianglesOf } from './surface.js';

/** A solid's triangles, sorted by how they are painted. */
export function meshesOf(solid) {
  const body = bodyOf(solid);
  const facets = facetsOf(body);
  const trianglesNamed = (faces) =>
    trianglesOf(
      facets.filter(({ name }) => faces.includes(name)),
      body,
    );
  return {
    walls: trianglesOf(facets, body),
    highlighted: trianglesNamed(highlightedFaces(solid, body)),
    seenThrough: trianglesNamed(facesSeenThrough(solid, body)),
    water: trianglesOf(solid.level ? facetsOf(filledTo(body, solid.level)) : [], body),
  };
}

const piecesOf = (points) => points.slice(1).map((end, index) => [points[index], end]);

function dashesOf(points, [drawn, skipped]) {
  const dashes = [];
  let travelled = 0;
  for (const piece of piecesOf(points)) {
    const length = distance(...piece);
    const at = (reach) => between(...piece, Math.max(0, Math.min(1, reach / length)));
    for (let start = -(travelled % (drawn + skipped)); start < length; start += drawn + skipped) {
      if (length > 0 && start + drawn > 0) dashes.push([at(start), at(start + drawn)]);
    }
    travelled += length;
  }
  return dashes;
}

/** A Drawing's stroke as thin triangles, because GL's own lines are only one pixel wide. */
export function ribbonOf({ outline, strokeWidth, dash }) {
  const half = strokeWidth / 2;
  const positions = [];
  for (const [from, to] of outline.flatMap((points) =>
    dash ? dashesOf(points, dash) : piecesOf(points),
  )) {
    const direction = directionTo(from, to);
    const [across, down] = quarterTurned(direction);
    // Each piece runs a little long, which closes the joints.
    const ends = [moved(from, direction, -half / 2), moved(to, direction, half / 2)];
    const addCorner = ([x, y], side) => positions.push(x + side * across, y + side * down, 0);
    addCorner(ends[0], half);
    addCorner(ends[0], -half);
    addCorner(ends[1], half);
    addCorner(ends[1], half);
    addCorner(ends[0], -half);
    addCorner(ends[1], -half);
  }
  return new Float32Array(positions);
}
