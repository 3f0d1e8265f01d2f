import { labelText } from '../sketch/marks.js';
import { readLabel } from '../sketch/readLabel.js';
import { DEGREES_OFF, brief, isNear, scaleFaults } from '../sketch/scaleFaults.js';
import {
  crossProduct,
  directionTo,
  distance,
  sidesOf,
  signedArea,
  toRadians,
} from '../sketch/vectors.js';

import { foot } from './construct.js';
import { fitGeometry } from './layout.js';
import { angleOf, arcOf, heightOf } from './measureFigure.js';
import { namesIn, partsOf } from './parts.js';
import { shapesOf } from './shapeMarks.js';

// The least that can be read, in points and degrees.
const THINNEST_SHAPE = 18;
const SHORTEST_LINE = 10;
const SMALLEST_SQUARE = 7;
const NARROWEST_ANGLE = 10;

const anglesIn = (figure) =>
  partsOf(figure, 'angles').map((angle) => {
    const degrees = angleOf(figure, angle.of);
    return {
      ...angle,
      name: `angle ${angle.of}`,
      kind: 'angle',
      drawn: angle.reflex ? 360 - degrees : degrees,
    };
  });

const lengthsIn = (figure) =>
  [
    ...partsOf(figure, 'segments').map((part) => ({
      ...part,
      name: part.of,
      drawn: distance(...part.points),
    })),
    ...partsOf(figure, 'heights').map((part) => ({
      ...part,
      name: `height ${part.of}`,
      drawn: heightOf(figure, part.of),
    })),
  ].map((part) => ({ ...part, kind: 'length' }));

function shapeClaim(figure, { list, of, label, outline }) {
  if (list !== 'arcs') {
    return { name: `the area of ${of}`, label, kind: 'area', drawn: Math.abs(signedArea(outline)) };
  }
  const { degrees, length } = arcOf(figure, of);
  const size = readLabel(labelText(label))?.inDegrees
    ? { kind: 'angle', drawn: degrees }
    : { kind: 'length', drawn: length };
  return { name: `arc ${of}`, label, ...size };
}

/** Parts that carry the same number of a mark, yet are not `alike`. */
function markFaults(parts, mark, alike, complaint) {
  return parts.flatMap((part) => {
    const first = part[mark] && parts.find((other) => other[mark] === part[mark]);
    if (!first || alike(first, part)) return [];
    return `${first.of} and ${part.of} have the same ${mark} but are not ${complaint}`;
  });
}

function areParallel(first, second) {
  const turn = crossProduct(directionTo(...first.points), directionTo(...second.points));
  return Math.abs(turn) <= toRadians(DEGREES_OFF) / 2;
}

function truthFaults(figure) {
  const [angles, lengths] = [anglesIn(figure), lengthsIn(figure)];
  const labelledShapes = shapesOf(figure).filter(({ label }) => label !== undefined);
  const sameLength = (first, second) => isNear(first.drawn, second.drawn);
  const sameAngle = (first, second) => Math.abs(first.drawn - second.drawn) <= DEGREES_OFF;
  return [
    ...scaleFaults([
      ...lengths,
      ...angles,
      ...labelledShapes.map((shape) => shapeClaim(figure, shape)),
    ]),
    ...angles
      .filter(({ right, drawn }) => right && Math.abs(drawn - 90) > DEGREES_OFF / 2)
      .map(({ name, drawn }) => `${name} is marked right but drawn as ${brief(drawn)}°`),
    ...markFaults(lengths, 'ticks', sameLength, 'equal'),
    ...markFaults(angles, 'marks', sameAngle, 'equal'),
    ...markFaults([...lengths, ...partsOf(figure, 'lines')], 'arrows', areParallel, 'parallel'),
  ];
}

const arcFaults = (figure) =>
  ['arcs', 'sectors']
    .flatMap((list) => partsOf(figure, list))
    .filter(
      ({ points: [start, center, end] }) => !isNear(distance(center, start), distance(center, end)),
    )
    .map(({ of }) => `the ends of arc ${of} are not the same distance from its center`);

const thicknessOf = (corners) =>
  Math.min(
    ...sidesOf(corners).map((side) =>
      Math.max(...corners.map((corner) => distance(corner, foot(corner, side)))),
    ),
  );

function sliverFaults(figure, scale) {
  const polygons = partsOf(figure, 'polygons');
  const shown = namesIn(figure.names);
  const pairs = shown.flatMap((name, index) =>
    shown.slice(index + 1).map((other) => [name, other]),
  );
  return [
    ...polygons
      .filter(({ points }) => thicknessOf(points) * scale < THINNEST_SHAPE)
      .map(({ of }) => `${of} is too thin to read`),
    ...polygons
      .filter(({ grid }) => grid && scale < SMALLEST_SQUARE)
      .map(({ of }) => `the grid in ${of} is too fine to read`),
    ...anglesIn(figure)
      .filter(({ drawn }) => brief(drawn) < NARROWEST_ANGLE)
      .map(({ name }) => `${name} is too narrow to read`),
    ...lengthsIn(figure)
      .filter(({ drawn }) => drawn * scale < SHORTEST_LINE)
      .map(({ name }) => `${name} is too short to read`),
    ...pairs
      .filter(
        (pair) => distance(...pair.map((name) => figure.points[name])) * scale < SHORTEST_LINE,
      )
      .map((pair) => `${pair.join(' and ')} are too close to tell apart`),
  ];
}

export const geometryFaults = (figure, options) => [
  ...arcFaults(figure),
  ...(figure.notToScale ? [] : truthFaults(figure)),
  ...sliverFaults(figure, fitGeometry(figure, options).scale),
];
