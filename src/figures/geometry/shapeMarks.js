import { colors } from '../../theme/index.js';
import { besideLine, directionsNear } from '../sketch/createSketch.js';
import { fillMark, inkFor, labelText, mark, penFor, tintFor } from '../sketch/marks.js';
import {
  between,
  centerOf,
  directionAt,
  directionTo,
  moved,
  sidesOf,
  signedArea,
} from '../sketch/vectors.js';

import { OUTLINES, boundaryOf, partsOf, sweepOf } from './parts.js';

const GRID_PEN = { stroke: colors.fieldOutline, strokeWidth: 0.75, faint: true };
const SLACK = 1e-9;

export const shapesOf = (figure) =>
  Object.entries(OUTLINES).flatMap(([list, outlineOf]) =>
    partsOf(figure, list).map((part) => ({ ...part, outline: outlineOf(part.points) })),
  );

/** The lines one unit apart that cross this axis, cut to the inside of a polygon. */
function gridLines(corners, axis) {
  const levels = corners.map((corner) => corner[axis]);
  const lines = [];
  for (let level = Math.min(...levels) + 1; level < Math.max(...levels) - SLACK; level++) {
    const crossings = sidesOf(corners)
      .filter(([from, to]) => from[axis] < level !== to[axis] < level)
      .map(([from, to]) => between(from, to, (level - from[axis]) / (to[axis] - from[axis])))
      .sort((first, second) => first[1 - axis] - second[1 - axis]);
    while (crossings.length > 0) lines.push(crossings.splice(0, 2));
  }
  return lines;
}

/** A hole is left unpainted by running round it the other way. */
function regionRings(figure, { of, holes = [] }) {
  return [of, ...holes].map((boundary, index) => {
    const ring = boundaryOf(figure, boundary);
    const wanted = index === 0 ? 1 : -1;
    return Math.sign(signedArea(ring)) === wanted ? ring : [...ring].reverse();
  });
}

export function drawFills({ figure, sketch, place, shapes }) {
  const placeAll = (lines) => lines.map((points) => points.map(place));
  for (const { key, outline, fill } of shapes.filter((shape) => shape.fill)) {
    sketch.draw(fillMark(`${key} fill`, placeAll([outline]), tintFor(fill)));
  }
  figure.regions?.forEach((region, index) => {
    const rings = placeAll(regionRings(figure, region));
    sketch.draw(fillMark(`region ${index}`, rings, tintFor(region.fill ?? true)));
  });
  for (const { key, points } of shapes.filter((shape) => shape.grid)) {
    const lines = [...gridLines(points, 0), ...gridLines(points, 1)];
    sketch.draw(mark(`${key} grid`, placeAll(lines), GRID_PEN));
  }
}

export function drawOutlines({ sketch, place, shapes }) {
  for (const shape of shapes)
    sketch.draw(mark(shape.key, [shape.outline.map(place)], penFor(shape)));
}

/** A point `share` of the way round an arc, and `reach` of the way out to it. */
function withinArc(points, share, reach) {
  const { center, radius, from, sweep } = sweepOf(points);
  return moved(center, directionAt(from + share * sweep), reach * radius);
}

const MIDDLES = {
  polygons: centerOf,
  circles: ([center]) => center,
  sectors: (points) => withinArc(points, 0.5, 0.65),
};

export const placesNear = (point) => [
  point,
  ...[8, 16, 24].flatMap((step) => directionsNear([0, -1]).map((way) => moved(point, way, step))),
];

function placesAlongArc(points, place, size) {
  return [0.5, 0.4, 0.6, 0.3, 0.7].map((share) => {
    const anchor = place(withinArc(points, share, 1));
    return besideLine(size, anchor, directionTo(place(points[1]), anchor));
  });
}

export function labelShapes({ sketch, place, shapes }) {
  for (const { key, list, points, label, highlight, grid, fill } of shapes) {
    if (label === undefined) continue;
    const request = { key, text: labelText(label), color: inkFor(highlight) };
    if (grid) request.backdrop = tintFor(fill) ?? colors.white;
    sketch.label(request, (size) =>
      list === 'arcs'
        ? placesAlongArc(points, place, size)
        : placesNear(place(MIDDLES[list](points))),
    );
  }
}
