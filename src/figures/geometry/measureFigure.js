import { distance, sidesOf, signedArea, toDegrees } from '../sketch/vectors.js';

import { foot } from './construct.js';
import { openingOf, pointsOf, sweepOf } from './parts.js';

/* A ruler and a protractor, for checking a key against the figure as it is drawn. */

export const lengthOf = (figure, names) => distance(...pointsOf(figure, names));

/** In degrees, up to 180. The middle letter is the vertex. */
export const angleOf = (figure, names) => toDegrees(openingOf(pointsOf(figure, names)).sweep);

export const areaOf = (figure, names) => Math.abs(signedArea(pointsOf(figure, names)));

export const perimeterOf = (figure, names) =>
  sidesOf(pointsOf(figure, names)).reduce((sum, side) => sum + distance(...side), 0);

/** For 'CAB', the distance from C to the line AB. */
export function heightOf(figure, names) {
  const [top, ...base] = pointsOf(figure, names);
  return distance(top, foot(top, base));
}

/** For 'AOB', the arc that runs counterclockwise about O from A to B. */
export function arcOf(figure, names) {
  const { radius, sweep } = sweepOf(pointsOf(figure, names));
  const length = radius * sweep;
  return { degrees: toDegrees(sweep), length, sectorArea: (radius * length) / 2 };
}
