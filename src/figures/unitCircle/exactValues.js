import { Fraction } from 'fraction.js';

import { directionAt, toRadians } from '../sketch/vectors.js';

const SPECIAL_VALUES = [
  [0, '0'],
  [1 / 2, '\\frac{1}{2}'],
  [Math.SQRT2 / 2, '\\frac{\\sqrt{2}}{2}'],
  [Math.sqrt(3) / 2, '\\frac{\\sqrt{3}}{2}'],
  [1, '1'],
];
const SLACK = 1e-9;

export function angleTex(degrees, unit) {
  if (unit !== 'radians') return `${degrees}^\\circ`;
  if (degrees === 0) return '0';
  const [top, bottom] = new Fraction(Math.abs(degrees)).div(180).toFraction().split('/');
  const turns = top === '1' ? '\\pi' : `${top}\\pi`;
  return (degrees < 0 ? '-' : '') + (bottom ? `\\frac{${turns}}{${bottom}}` : turns);
}

function coordinateTex(value) {
  const special = SPECIAL_VALUES.find(([size]) => Math.abs(Math.abs(value) - size) < SLACK);
  if (!special) return value.toFixed(2);
  return (value < -SLACK ? '-' : '') + special[1];
}

/** The cosine and the sine: exact at the special angles, and otherwise to two places. */
export const coordinatesTex = (degrees) => directionAt(toRadians(degrees)).map(coordinateTex);
