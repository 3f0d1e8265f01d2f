import { besidePoint, directionsNear } from '../sketch/createSketch.js';
import { dotMark } from '../sketch/marks.js';
import {
  add,
  directionAt,
  directionTo,
  distance,
  dotProduct,
  evenSteps,
  headingTo,
} from '../sketch/vectors.js';

import { liesOn } from './lineMarks.js';
import { namesIn, pointsOf } from './parts.js';

const GAPS = [4, 7, 11, 16, 22, 28];

/** The headings on which a line, a circle or a marked angle leaves a point. */
function busyHeadings(point, { edges, shapes, place }, angles) {
  const alongEdges = edges
    .filter((edge) => liesOn(point, edge))
    .flat()
    .filter((end) => distance(point, end) > 1)
    .map((end) => headingTo(point, end));
  const alongCurves = shapes
    .filter(({ list }) => list !== 'polygons')
    .map(({ list, points }) => (list === 'circles' ? points : [points[1], points[0]]).map(place))
    .filter(([center, rim]) => Math.abs(distance(center, rim) - distance(center, point)) < 1)
    .flatMap(([center]) =>
      [-1, 0, 1].map((side) => headingTo(point, center) + (side * Math.PI) / 2),
    );
  const acrossAngles = angles
    .filter(({ opening }) => distance(opening.center, point) < 1)
    .flatMap(({ opening }) => evenSteps(opening.from, opening.from + opening.sweep, 8));
  return [...alongEdges, ...alongCurves, ...acrossAngles];
}

/** The middle of the widest gap between headings. Of gaps much alike, the one facing outward. */
function clearestDirection(headings, outward) {
  const sorted = headings
    .map((heading) => headingTo([0, 0], directionAt(heading)))
    .sort((first, second) => first - second);
  const gaps = sorted.map((heading, index) => {
    const width = (sorted[index + 1] ?? sorted[0] + 2 * Math.PI) - heading;
    const direction = directionAt(heading + width / 2);
    return { direction, merit: width + 0.2 * dotProduct(direction, outward) };
  });
  return gaps.sort((first, second) => second.merit - first.merit)[0]?.direction ?? outward;
}

export function drawDots({ figure, sketch, place }) {
  for (const name of namesIn(figure.dots)) {
    sketch.draw(dotMark(`dot ${name}`, place(...pointsOf(figure, name))));
  }
}

export function labelPoints(scene, angles) {
  const { figure, sketch, place, middle } = scene;
  for (const name of namesIn(figure.names)) {
    const point = place(...pointsOf(figure, name));
    const outward = directionTo(add(middle, [0, -0.5]), point);
    const ways = directionsNear(clearestDirection(busyHeadings(point, scene, angles), outward));
    const text = `\\(${name.replace(/\d+/, '_{$&}')}\\)`;
    const placesToward = (size, choices) =>
      GAPS.flatMap((gap) => choices.map((way) => besidePoint(size, point, way, gap)));
    sketch.label({ key: `name ${name}`, text }, (size) => [
      ...placesToward(size, ways.slice(0, 3)),
      ...placesToward(size, ways.slice(3)),
    ]);
  }
}
