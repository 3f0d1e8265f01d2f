import { rightTriangle, triangleFromAngles } from '../../../src/figures/geometry/index.js';
import { frac, gcd, math, range, sqrt, t, valueOf } from '../../kit/index.js';
import { degrees, measuresOf } from './angleFacts.js';

export const pythagoras = t`In a right triangle, the squares of the legs add up to the square of the hypotenuse.`;
export const findHypotenuse = t`Use the Pythagorean theorem to find the hypotenuse.`;
export const findLeg = t`Use the Pythagorean theorem to find the missing leg.`;
export const addsSquares = t`That adds the squares. To find a leg, subtract them.`;
export const forgetsRoot = t`That forgets to take the square root.`;
export const skipsSquares = t`That uses the lengths without squaring them.`;
export const rightAngleAtB = t`Triangle \(ABC\) has a right angle at \(B\).`;
export const triangleArea = t`A triangle's area is half of its base times its height.`;

export const halfSquare = t`With two \(45^\circ\) angles, the legs are equal and the hypotenuse is \(\sqrt{2}\) times a leg.`;
export const shortLeg = t`The short leg, opposite \(30^\circ\), is half of the hypotenuse.`;
export const longLeg = t`The long leg, opposite \(60^\circ\), is \(\sqrt{3}\) times the short leg.`;

export const ratioRule = {
  sin: t`Sine is opposite divided by hypotenuse.`,
  cos: t`Cosine is adjacent divided by hypotenuse.`,
  tan: t`Tangent is opposite divided by adjacent.`,
};

/** `trig('sin', 'A')` is sin A. */
export const trig = (name, angle) => math`${`\\${name}`} ${angle}`;

const TRIPLES = [
  [3, 4, 5],
  [5, 12, 13],
  [8, 15, 17],
  [20, 21, 29],
  [28, 45, 53],
];

/** Whole sides of a right triangle: the legs in either order, then the hypotenuse. */
export function drawTriple(draw, largestScale = 1) {
  const scale = draw.int(1, largestScale);
  const [first, second, hypotenuse] = draw.pick(TRIPLES).map((side) => side * scale);
  draw.require(hypotenuse < 55);
  return [...draw.shuffle([first, second]), hypotenuse];
}

/** A fraction, and then in lowest terms if that looks different. */
export function reducing(top, bottom) {
  const fraction = math`\frac{${top}}{${bottom}}`;
  return gcd(top, bottom) === 1 ? fraction : math`${fraction} = ${frac(top, bottom)}`;
}

function rootLines(expression, value) {
  const start = math`\sqrt{${expression}} = \sqrt{${value}}`;
  const square = range(1, Math.sqrt(value)).findLast((root) => value % root ** 2 === 0) ** 2;
  if (square === value) return [math`${start} = ${sqrt(value)}`];
  if (square === 1) return [start];
  return [start, math`= \sqrt{${square} \times ${value / square}} = ${sqrt(value)}`];
}

export const hypotenuseLines = (a, b) => rootLines(math`${a}^2 + ${b}^2`, a * a + b * b);
export const legLines = (c, a) => rootLines(math`${c}^2 - ${a}^2`, c * c - a * a);

export const sideIs = (name, label) => t`Side \(${name}\) is \(${label}\).`;
export const angleIs = (name, size) => t`Angle \(${name}\) measures ${degrees(size)}.`;

const CORNERS = { A: 'CAB', C: 'ACB' };

/** Triangle ABC, right-angled at B. `labels` is like `{ AB: 4, A: 30 }`; `focus` names those to highlight. */
export function rightTriangleFigure([base, height], labels, focus = []) {
  const parts = Object.entries(labels).map(([of, label]) => ({
    of,
    label,
    highlight: focus.includes(of),
  }));
  const angles = parts.filter(({ of }) => of in CORNERS);
  return {
    kind: 'geometry',
    description: parts
      .map(({ of, label }) => (of in CORNERS ? angleIs(of, label) : sideIs(of, label)))
      .reduce((text, sentence) => t`${text} ${sentence}`, rightAngleAtB),
    points: rightTriangle('ABC', base, height),
    names: 'ABC',
    polygons: ['ABC'],
    segments: parts.filter((part) => !angles.includes(part)),
    angles: [
      { of: 'ABC', right: true },
      ...angles.map((part) => ({ ...part, of: CORNERS[part.of] })),
    ],
  };
}

/** For checks: the sides and angles of the right triangle with AB = 1 that fits `\sin A = …`. */
export function triangleFitting(equation) {
  const [, name, ratio] = equation.match(/^(\\\w+) A = (.*)$/);
  return measuresOf(triangleFromAngles('ABC', valueOf(`${name}^{-1}(${ratio})`), 90, 1), 'ABC');
}
