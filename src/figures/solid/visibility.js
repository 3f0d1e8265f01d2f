import { between, distance, evenSteps, moved } from '../sketch/vectors.js';

import { capsOf } from './surface.js';

const PIECE_LENGTH = 3;
const INSIDE_MARGIN = 0.4;
const BALL_OUTLINE = evenSteps(0, 2 * Math.PI, 72);

const turnAt = (from, via, to) =>
  (via[0] - from[0]) * (to[1] - from[1]) - (via[1] - from[1]) * (to[0] - from[0]);

function halfHull(points) {
  const chain = [];
  for (const point of points) {
    while (chain.length > 1 && turnAt(chain.at(-2), chain.at(-1), point) <= 1e-6) chain.pop();
    chain.push(point);
  }
  return chain.slice(0, -1);
}

function convexHull(points) {
  // Rounded, so that corners of one upright edge sort by height and not by rounding error.
  const sorted = points
    .map(([x, y]) => [Math.round(x * 1e4) / 1e4, y])
    .sort((first, second) => first[0] - second[0] || first[1] - second[1]);
  return [...halfHull(sorted), ...halfHull(sorted.reverse())];
}

/** The corners of a body's outline in the sketch. */
export function outlineOf(body, { axes, project }) {
  if (!body.ball) return convexHull(body.levels.flatMap(body.sliceAt).map(project));
  const { radius, centerY } = body.ball;
  const horizon = BALL_OUTLINE.map((angle) => {
    const across = moved([0, centerY, 0], axes.right, radius * Math.cos(angle));
    return moved(across, axes.up, radius * Math.sin(angle));
  }).filter(([, y]) => y >= 0 && y <= body.height);
  return convexHull([...horizon, ...capsOf(body).flatMap(({ corners }) => corners)].map(project));
}

export const isWithin = (outline, point) =>
  outline.every((corner, index) => {
    const next = outline[(index + 1) % outline.length];
    const length = Math.hypot(next[0] - corner[0], next[1] - corner[1]);
    return turnAt(corner, next, point) > INSIDE_MARGIN * length;
  });

const isCovered = (point, covers) => covers.some((outline) => isWithin(outline, point));

/** A point on a convex body is behind it when a step toward the viewer goes inside. */
function isHidden(point, { body, axes, project, covers }) {
  const step = body.height * 1e-4;
  if (body.depthOf(moved(point, axes.toViewer, step)) > step * 1e-4) return true;
  return isCovered(project(point), covers);
}

function inShortPieces(points, scale) {
  const rest = points.slice(1).flatMap((to, index) => {
    const from = points[index];
    const count = Math.max(1, Math.floor((distance(from, to) * scale) / PIECE_LENGTH));
    return evenSteps(0, 1, count)
      .slice(1)
      .map((share) => between(from, to, share));
  });
  return [points[0], ...rest];
}

/** Cuts a line into runs. A piece is hidden when either of its ends is. */
function runsOf(points, isPointHidden) {
  const flags = points.map(isPointHidden);
  const runs = [];
  for (let index = 1; index < points.length; index++) {
    const hidden = flags[index - 1] || flags[index];
    if (runs.at(-1)?.hidden !== hidden) runs.push({ hidden, points: [points[index - 1]] });
    runs.at(-1).points.push(points[index]);
  }
  return runs;
}

const withoutStraightJoints = (points) =>
  points.filter((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    if (!before || !after) return true;
    return distance(before, point) + distance(point, after) - distance(before, after) > 1e-7;
  });

/** On a lone body a straight edge is all seen or all hidden, and its middle tells which. */
function piecesToTest(line, { body, covers, scale }) {
  if (body.round) return line;
  if (covers.length > 0) return inShortPieces(line, scale);
  return line.flatMap((point, index) =>
    index === 0 ? [point] : [between(line[index - 1], point), point],
  );
}

/** Lines on a body's surface, projected and sorted into the stretches `seen` and `hidden`. */
export function splitByVisibility(lines, placed) {
  const stretches = { seen: [], hidden: [] };
  for (const line of lines) {
    const pieces = piecesToTest(line, placed);
    for (const { hidden, points } of runsOf(pieces, (point) => isHidden(point, placed))) {
      stretches[hidden ? 'hidden' : 'seen'].push(withoutStraightJoints(points.map(placed.project)));
    }
  }
  return stretches;
}

/** The stretches of a line of the sketch that no nearer solid covers. */
export function uncovered(line, { covers }) {
  if (covers.length === 0) return [line];
  return runsOf(inShortPieces(line, 1), (point) => isCovered(point, covers))
    .filter(({ hidden }) => !hidden)
    .map(({ points }) => withoutStraightJoints(points));
}
