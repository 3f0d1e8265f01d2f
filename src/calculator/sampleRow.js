import { findBreaks } from './curves/breaks.js';
import { pressedInto, visibleParts } from './curves/clip.js';
import { traceContour } from './curves/contour.js';
import { findRoots } from './curves/roots.js';
import { findUprights, shapeOf, swapLetters, swapPoint, swapWindow } from './curves/shape.js';
import { sampleStretch } from './curves/stretch.js';
import { bind } from './expression/bind.js';
import { compile } from './expression/compile.js';
import { derivative } from './expression/derivative.js';

// Lighter than the search for key points, since these run on every frame of a drag.
const BREAK_SEARCH = { steps: 96, depth: 1 };
const TURN_SEARCH = { steps: 12, depth: 0 };
const LARGEST_TREE_WITH_TURNS = 60;

/** One y inside each of the bands that the ascending `levels` cut the plane into. */
function probesBetween(levels, [, , bottom, top]) {
  if (!levels.length) return [(bottom + top) / 2];
  const margin = top - bottom + Math.max(...levels.map(Math.abs));
  const edges = [levels[0] - margin, ...levels, levels.at(-1) + margin];
  return edges.slice(1).map((edge, index) => (edges[index] + edge) / 2);
}

/** Between two breaks no branches cross, so each band between them is wholly in or wholly out. */
function shadedBands({ from, to, paths }, field, window) {
  const x = (from.x + to.x) / 2;
  const ordered = paths
    .map(({ f, points }) => ({ level: f(x), points }))
    .filter(({ level }) => Number.isFinite(level))
    .sort((a, b) => a.level - b.level);
  const [floor, ceiling] = window.slice(2).map((y) => [from, to].map((end) => [end.x, y]));
  const sides = [floor, ...ordered.map(({ points }) => pressedInto(points, window)), ceiling];
  const levels = ordered.map(({ level }) => level);
  return probesBetween(levels, window).flatMap((y, index) =>
    field(x, y) < 0 ? [[...sides[index], ...[...sides[index + 1]].reverse()]] : [],
  );
}

function stretchesOf(branches, cuts, window) {
  const [x0, x1] = window;
  const endAt = (x) => cuts.find((cut) => cut.x === x) ?? { x };
  const inner = cuts.filter(({ x }) => x > x0 && x < x1).sort((a, b) => a.x - b.x);
  const ends = [endAt(x0), ...inner, endAt(x1)];
  const curves = branches.map((tree) => ({
    f: compile(tree),
    turns:
      tree.size > LARGEST_TREE_WITH_TURNS ? [] : findRoots(derivative(tree), [x0, x1], TURN_SEARCH),
  }));
  return ends.slice(1).map((to, index) => {
    const from = ends[index];
    const pathOf = ({ f, turns }) => ({ f, points: sampleStretch(f, from, to, { window, turns }) });
    return { from, to, paths: curves.map(pathOf) };
  });
}

function sampleSolved(shape, window, isShaded) {
  const [x0, x1, bottom, top] = window;
  const { branches, terms } = shape;
  const uprights = findUprights(shape, [x0, x1], { ...BREAK_SEARCH, depth: 2 }).filter(
    (x) => x >= x0 && x <= x1,
  );
  const breaks = findBreaks(branches.length ? branches : [terms[0]], [x0, x1], BREAK_SEARCH);
  const stretches = stretchesOf(branches, [...breaks, ...uprights.map((x) => ({ x }))], window);
  const field = compile(shape.swapped ? swapLetters(shape.field) : shape.field);
  return {
    polylines: [
      ...stretches.flatMap(({ paths }) =>
        paths.flatMap(({ points }) => visibleParts(points, window)),
      ),
      ...uprights.map((x) => [bottom, top].map((y) => [x, y])),
    ],
    regions: isShaded ? stretches.flatMap((stretch) => shadedBands(stretch, field, window)) : [],
  };
}

function sampleShape(shape, window, isShaded) {
  if (!shape.branches) {
    const { polylines, regions } = traceContour(shape.field, window);
    return { polylines, regions: isShaded ? regions : [] };
  }
  if (!shape.swapped) return sampleSolved(shape, window, isShaded);
  const { polylines, regions } = sampleSolved(shape, swapWindow(window), isShaded);
  const swapBack = (points) => points.map(swapPoint);
  return { polylines: polylines.map(swapBack), regions: regions.map(swapBack) };
}

/**
 * What to draw for a row in `window`, `[x0, x1, y0, y1]`, with its letters set to `values`.
 * `polylines` and `regions` (polygons) are lists of `[x, y]`, cut to the window; `points` holds the
 * row's point, if it is one; `dashed` marks the edge of a strict inequality.
 */
export function sampleRow(row, { window, values, angle }) {
  const nothing = { polylines: [], regions: [], points: [], dashed: Boolean(row.strict) };
  if (row.kind === 'point') {
    const point = row.coordinates.map((tree) => bind(tree, { values, angle }).value);
    return { ...nothing, points: point.every(Number.isFinite) ? [point] : [] };
  }
  if (!row.field) return nothing;
  const shape = shapeOf(row, { values, angle });
  return { ...nothing, ...sampleShape(shape, window, row.kind === 'inequality') };
}
