import {
  areaOf,
  lengthOf,
  regularPolygon,
  triangleFromSides,
} from '../../../src/figures/geometry/index.js';
import {
  ask,
  gridIn,
  matchPairs,
  math,
  near,
  numericChoice,
  sqrt,
  t,
  valueOf,
} from '../../kit/index.js';
import { askLength, degrees, isLength, measuresOf, triangleSum } from '../shared/angleFacts.js';
import {
  angleIs,
  forgetsRoot,
  halfSquare,
  longLeg,
  rightAngleAtB,
  rightTriangleFigure,
  shortLeg,
  sideIs,
  triangleArea,
} from '../shared/rightTriangles.js';

export const needs = ['pythagorean-theorem', 'triangle-angles'];

const ROOT_3 = Math.sqrt(3);

export const story = {
  text: t`You and your friends are building two skateboard ramps. Each one is 3 feet high. The steep
    ramp meets the ground at 45 degrees, and the gentle ramp meets it at 30 degrees. You must cut a board for
    each slope, but you know only one side of each triangle. How long is each board? How much ground
    does each ramp cover?`,
  picture: {
    kind: 'scene',
    description: t`Two ramps, each 3 feet high, slope at 45 degrees and 30 degrees.`,
    backdrop: 'park',
    props: [
      { prop: 'ramp', id: 'steep', at: 16, rise: 3, run: 3, size: 0.63, angle: degrees(45) },
      { prop: 'skateboard', at: 44, size: 0.8 },
      {
        prop: 'teen',
        on: 'skateboard',
        look: 5,
        pose: 'stand',
        size: 0.8,
        says: t`Both are 3 feet high.`,
      },
      { prop: 'ramp', id: 'gentle', at: 77, rise: 3, run: 5.2, size: 0.75, angle: degrees(30) },
    ],
  },
};

const gentleRamp = (labels, focus) =>
  rightTriangleFigure([3 * ROOT_3, 3], { A: 30, C: 60, BC: 3, ...labels }, focus);

function withMirrorImage(figure) {
  return {
    ...figure,
    description: t`The triangle and its mirror image make a triangle with three equal sides.`,
    points: { ...figure.points, D: [3 * ROOT_3, -3] },
    segments: [
      ...figure.segments,
      { of: 'BD', label: 3, dashed: true },
      { of: 'AD', dashed: true },
    ],
  };
}

export const worked = {
  steps: [
    {
      math: math`180 - 90 - 45 = \changed{45}`,
      caption: t`Start with the steep ramp. Its top angle is also \(45^\circ\). Equal angles face equal sides, so it covers 3 feet of ground.`,
      figure: rightTriangleFigure([3, 3], { A: 45, C: 45, BC: 3, AB: 3 }, ['C', 'AB']),
    },
    {
      math: math`\sqrt{3^2 + 3^2} = \sqrt{9 \times 2} = \changed{3\sqrt{2}}`,
      caption: t`The Pythagorean theorem gives the board: about 4.2 feet. ${halfSquare}`,
      figure: rightTriangleFigure([3, 3], { A: 45, C: 45, BC: 3, AB: 3, AC: sqrt(18) }, ['AC']),
    },
    {
      caption: t`Now mirror the gentle ramp. The big triangle has three \(60^\circ\) angles, so it is equilateral: all its sides are equal.`,
      figure: withMirrorImage(gentleRamp()),
    },
    {
      math: math`2 \times 3 = \changed{6}`,
      caption: t`The upright side is 6 feet, so the board is too. ${shortLeg}`,
      figure: withMirrorImage(gentleRamp({ AC: 6 }, ['AC'])),
    },
    {
      math: math`\sqrt{6^2 - 3^2} = \sqrt{9 \times 3} = \changed{3\sqrt{3}}`,
      caption: t`This ramp covers about 5.2 feet of ground. ${longLeg}`,
      figure: gentleRamp({ AC: 6, AB: sqrt(27) }, ['AB']),
    },
  ],
};

export const review = {
  points: [
    t`Half of a square is a right triangle. ${halfSquare}`,
    t`Half of an equilateral triangle is a right triangle too. ${shortLeg} ${longLeg}`,
  ],
  trap: t`Do not swap the roots. Two equal sides go with \(\sqrt{2}\). Three different sides go with \(\sqrt{3}\).`,
};

const swapsRoots = t`That uses the root from the other special triangle.`;
const cutInHalf = t`A height cuts an equilateral triangle into two right triangles with angles of \(30^\circ\) and \(60^\circ\).`;

/** From a long leg of `3 * third` back to the short leg. */
const shortFromLong = (third) => [
  t`${longLeg} So divide by \(\sqrt{3}\). To tidy the result, multiply the top and the bottom by \(\sqrt{3}\).`,
  math`\frac{${3 * third}}{\sqrt{3}} = \frac{${3 * third}\sqrt{3}}{3} = ${sqrt(3, third)}`,
];

const measures =
  (side) =>
  (length, { figure }) =>
    near(length, lengthOf(figure, side));

export const templates = [
  numericChoice('half-a-square', {
    difficulty: 1,
    build(draw) {
      const leg = draw.int(4, 15);
      return {
        prompt: t`${rightAngleAtB} ${askLength('AC')}`,
        figure: rightTriangleFigure([leg, leg], { A: 45, BC: leg }),
        answer: sqrt(2, leg),
        wrong: [
          [sqrt(3, leg), t`${swapsRoots} ${halfSquare}`],
          [2 * leg, t`Doubling works only for a leg opposite \(30^\circ\).`],
          [leg, isLength('AB')],
          [2 * leg * leg, forgetsRoot],
        ],
        hints: [t`Find the third angle. Which special triangle is this?`],
        steps: [
          [triangleSum, math`180 - 90 - 45 = 45`],
          [halfSquare, math`${leg} \times \sqrt{2} = ${sqrt(2, leg)}`],
        ],
      };
    },
    check: measures('AC'),
  }),

  gridIn('opposite-thirty-degrees', {
    difficulty: 1,
    story: true,
    build(draw) {
      const h = draw.int(4, 15);
      return {
        prompt: t`An escalator is ${2 * h} meters long and makes an angle of \(30^\circ\) with the level floor, as shown. How many meters does it rise?`,
        figure: rightTriangleFigure([h * ROOT_3, h], { A: 30, AC: 2 * h, BC: math`h` }),
        answer: h,
        wrong: [[4 * h, t`That doubles the hypotenuse. ${shortLeg}`]],
        hints: [t`The height is opposite the smallest angle. Is it the short leg or the long leg?`],
        steps: [t`The escalator is the hypotenuse.`, [shortLeg, math`h = ${2 * h} \div 2 = ${h}`]],
        where: { h },
      };
    },
    check: measures('BC'),
  }),

  matchPairs('place-the-three-sides', {
    difficulty: 1,
    build(draw) {
      const short = draw.int(2, 9);
      const atA = draw.pick([30, 60]);
      const [shortSide, longSide] = atA === 30 ? ['BC', 'AB'] : ['AB', 'BC'];
      const lengths = { [shortSide]: short, [longSide]: short * ROOT_3, AC: 2 * short };
      return {
        prompt: t`Match each side to its length.`,
        figure: rightTriangleFigure([lengths.AB, lengths.BC], { A: atA, C: 90 - atA }),
        answer: [
          [math`${shortSide}`, short],
          [math`${longSide}`, sqrt(3, short)],
          [math`AC`, 2 * short],
        ],
        hints: [t`A larger angle faces a longer side, and \(\sqrt{3} \approx 1.7\).`],
        steps: [
          [shortLeg, math`${shortSide} = ${short}`, math`AC = ${2 * short}`],
          [longLeg, math`${longSide} = ${sqrt(3, short)}`],
        ],
        where: lengths,
      };
    },
    check: (side, length, { figure }) => near(lengthOf(figure, side), valueOf(length)),
  }),

  numericChoice('back-from-the-long-leg', {
    difficulty: 2,
    build(draw) {
      const third = draw.int(2, 12);
      const long = 3 * third;
      return {
        prompt: t`${rightAngleAtB} ${askLength('AC')}`,
        figure: rightTriangleFigure([long, third * ROOT_3], { C: 60, AB: long }),
        answer: sqrt(3, 2 * third),
        wrong: [
          [2 * long, t`That treats the side opposite \(60^\circ\) as the short leg.`],
          [sqrt(3, third), isLength('BC')],
          [sqrt(2, long), swapsRoots],
          [sqrt(3, 2 * long), t`That multiplies by \(\sqrt{3}\) instead of dividing by it.`],
        ],
        hints: [t`Find the short leg first.`],
        steps: [
          shortFromLong(third),
          [shortLeg, math`2 \times ${sqrt(3, third)} = ${sqrt(3, 2 * third)}`],
        ],
      };
    },
    check: measures('AC'),
  }),

  numericChoice('equilateral-area', {
    difficulty: 2,
    build(draw) {
      const half = draw.int(3, 12);
      const [side, height, area] = [2 * half, sqrt(3, half), sqrt(3, half ** 2)];
      return {
        prompt: t`An equilateral triangle has a perimeter of ${3 * side}. What is the area of the triangle?`,
        answer: area,
        wrong: [
          [sqrt(2, half ** 2), swapsRoots],
          [height, t`That is the height, not the area.`],
          [sqrt(3, half ** 2 / 2), t`That is the area of only half of the triangle.`],
        ],
        hints: [cutInHalf],
        steps: [
          t`Each side is \(${3 * side} \div 3 = ${side}\).`,
          [t`${cutInHalf} ${shortLeg}`, math`${side} \div 2 = ${half}`],
          t`${longLeg} So the height is ${height}.`,
          [triangleArea, math`\frac{1}{2} \times ${side} \times ${height} = ${area}`],
        ],
      };
    },
    check(area, { numbers: [perimeter] }) {
      const side = perimeter / 3;
      return near(area, areaOf({ points: triangleFromSides('ABC', side, side, side) }, 'ABC'));
    },
  }),

  numericChoice('draw-the-hidden-height', {
    difficulty: 3,
    build(draw) {
      const h = draw.int(2, 20, 2);
      const half = (h * h) / 2;
      const points = { A: [-h * ROOT_3, 0], B: [h, 0], C: [0, h] };
      const area = math`${half} + ${sqrt(3, half)}`;
      const drawHeight = t`Draw the height from \(C\) to a point \(D\) on \(\overline{AB}\). It makes two special triangles.`;
      return {
        prompt: t`What is the area of triangle \(ABC\)?`,
        figure: {
          kind: 'geometry',
          description: t`${angleIs('A', 30)} ${angleIs('C', 105)} ${sideIs('AC', 2 * h)}`,
          points,
          names: 'ABC',
          polygons: ['ABC'],
          segments: [{ of: 'AC', label: 2 * h }],
          angles: [
            { of: 'CAB', label: 30 },
            { of: 'ACB', label: 105 },
          ],
        },
        answer: area,
        wrong: [
          [math`${half} + ${sqrt(2, half)}`, swapsRoots],
          [sqrt(3, half), t`That is only the part to the left of the height from \(C\).`],
          [h * h, t`That assumes the height from \(C\) cuts the base in half.`],
          [math`${h * h} + ${sqrt(3, h * h)}`, t`That forgets to take half.`],
        ],
        hints: [t`Find the triangle's third angle first.`, drawHeight],
        steps: [
          [triangleSum, math`\angle B = 180 - 30 - 105 = 45`],
          drawHeight,
          [shortLeg, math`CD = ${2 * h} \div 2 = ${h}`],
          [longLeg, math`AD = ${sqrt(3, h)}`],
          [halfSquare, math`DB = CD = ${h}`],
          [triangleArea, math`\frac{1}{2}(${h} + ${sqrt(3, h)})(${h})`, math`= ${area}`],
        ],
        where: measuresOf({ ...points, D: [0, 0] }, 'ADC', 'DBC'),
      };
    },
    check: (area, { figure }) => near(area, areaOf(figure, 'ABC')),
  }),

  gridIn('hexagon-from-its-width', {
    difficulty: 3,
    build(draw) {
      const third = draw.int(1, 10);
      const [height, piece] = [3 * third, 3 * third ** 2];
      const sixTriangles = t`Lines from the center to the six corners make six equilateral triangles.`;
      return {
        prompt: t`The distance between two opposite sides of a regular hexagon is ${2 * height}. The area of the hexagon is \(k\sqrt{3}\). ${ask.valueOf('k')}`,
        answer: 6 * piece,
        wrong: [
          [piece, t`That counts only one of the six triangles.`],
          [
            1.5 * height ** 2,
            t`That uses ${2 * height} as the distance between opposite corners, not sides.`,
          ],
        ],
        hints: [sixTriangles, cutInHalf],
        steps: [
          t`${sixTriangles} Each has a height of \(${2 * height} \div 2 = ${height}\).`,
          t`${cutInHalf} The height is the long leg.`,
          shortFromLong(third),
          [
            t`That short leg is half of the base. ${triangleArea}`,
            math`${sqrt(3, third)} \times ${height} = ${sqrt(3, piece)}`,
          ],
          [
            t`Count all six triangles.`,
            math`6 \times ${sqrt(3, piece)} = ${sqrt(3, 6 * piece)}`,
            math`k = ${6 * piece}`,
          ],
        ],
        where: { k: 6 * piece },
      };
    },
    check(k, { numbers: [width] }) {
      const hexagon = { points: regularPolygon('ABCDEF', 1) };
      return near(k * ROOT_3, areaOf(hexagon, 'ABCDEF') * (width / lengthOf(hexagon, 'AC')) ** 2);
    },
  }),
];
