import { closed } from '../sketch/marks.js';
import { distance, evenSteps, scaled, sidesOf, subtract } from '../sketch/vectors.js';

import { ridgeOf } from './bodies.js';

const SLACK = 1e-6;

const hasLength = ([from, to]) => distance(from, to) > SLACK;
const hasArea = (slice) => sidesOf(slice).every(hasLength);

/** The flat top and bottom, where the body does not end in a point or an edge. */
export function capsOf(body) {
  return [
    { name: 'bottom', corners: body.sliceAt(0).reverse() },
    { name: 'top', corners: body.sliceAt(body.height) },
  ].filter(({ corners }) => hasArea(corners));
}

/** Flat pieces that cover a body, each with its corners counterclockwise from outside. */
export function facetsOf(body) {
  const slices = body.levels.map((y) => sidesOf(body.sliceAt(y)));
  const bands = slices.slice(1).flatMap((upper, level) =>
    slices[level].map((lower, index) => ({
      name: body.sideName(index),
      corners: [...lower, upper[index][1], upper[index][0]],
    })),
  );
  return [...capsOf(body), ...bands];
}

/** The lines that a textbook draws on a body, apart from its outline. */
export function edgesOf(body) {
  const rims = capsOf(body).map(({ corners }) => closed(corners));
  if (body.round) return rims.length > 0 ? rims : [closed(body.sliceAt(body.height / 2))];
  const top = body.sliceAt(body.height);
  const rising = body.sliceAt(0).map((corner, index) => [corner, top[index]]);
  const ridge = hasArea(top) ? [] : sidesOf(top).filter(hasLength).slice(0, 1);
  return [...rims, ...rising, ...ridge];
}

const cutsBetween = (from, to, count) => evenSteps(from, to, Math.round(count)).slice(1, -1);

function unitCubeLines(body) {
  const [, [right, , front]] = body.sliceAt(0);
  const loop = (cornerAt, reach) =>
    closed([
      cornerAt(-reach, 0),
      cornerAt(reach, 0),
      cornerAt(reach, body.height),
      cornerAt(-reach, body.height),
    ]);
  return [
    ...cutsBetween(0, body.height, body.height).map((y) => closed(body.sliceAt(y))),
    ...cutsBetween(-right, right, 2 * right).map((x) => loop((z, y) => [x, y, z], front)),
    ...cutsBetween(-front, front, 2 * front).map((z) => loop((x, y) => [x, y, z], right)),
  ];
}

/** The lines that cut a solid into unit cubes, or into layers parallel to its base. */
export function cutLinesOf(solid, body) {
  const { shape, cubes, layers = 1, base, length } = solid;
  if (cubes) return unitCubeLines(body);
  if (shape !== 'triangularPrism') {
    return cutsBetween(0, body.height, layers).map((y) => closed(body.sliceAt(y)));
  }
  return cutsBetween(-length / 2, length / 2, layers).map((z) =>
    closed([
      [-base / 2, 0, z],
      [base / 2, 0, z],
      [ridgeOf(solid), body.height, z],
    ]),
  );
}

/** Taken across the diagonals, which still works when two corners meet at an apex. */
export function normalOf(corners) {
  const quarter = corners.length / 4;
  const [ax, ay, az] = subtract(corners[2 * quarter], corners[0]);
  const [bx, by, bz] = subtract(corners[3 * quarter], corners[quarter]);
  const normal = [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
  return scaled(normal, 1 / Math.hypot(...normal));
}

/** The true surface's normal at a corner of a curved side, so that light falls on it smoothly. */
function smoothNormal([x, y, z], flat, { ball }) {
  if (ball) return scaled([x, y - ball.centerY, z], 1 / ball.radius);
  const radius = Math.hypot(x, z);
  if (radius < SLACK) return flat;
  const outward = Math.hypot(flat[0], flat[2]) / radius;
  return [x * outward, flat[1], z * outward];
}

/** Facets as the arrays of triangles that a graphics card takes. */
export function trianglesOf(facets, body) {
  const positions = [];
  const normals = [];
  for (const { name, corners } of facets) {
    const flat = normalOf(corners);
    for (let index = 2; index < corners.length; index++) {
      for (const corner of [corners[0], corners[index - 1], corners[index]]) {
        positions.push(...corner);
        normals.push(...(name === 'side' ? smoothNormal(corner, flat, body) : flat));
      }
    }
  }
  return { positions: new Float32Array(positions), normals: new Float32Array(normals) };
}
