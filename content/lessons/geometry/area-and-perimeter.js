import { arcOf, areaOf, perimeterOf, rectangle } from '../../../src/figures/geometry/index.js';
import {
  frac,
  gridIn,
  matchPairs,
  math,
  move,
  near,
  numericChoice,
  t,
  timesPi,
  valueOf,
} from '../../kit/index.js';
import { diameterAsRadius, halveDiameter, radiusNotSquared } from '../shared/solids.js';

export const needs = ['powers-and-roots', 'two-step-equations', 'multiplying-polynomials'];

export const story = {
  text: t`Your class is planning a dog park. It is a rectangle, 16 meters long and 12 meters wide, with
    a fence all the way around. A line from corner to corner marks off a triangle of sand. The other
    part has a round pond, 6 meters across. How long is the fence? How much ground do the sand and
    the pond each cover?`,
  picture: {
    kind: 'scene',
    description: t`A teenager and a dog stand by a pond 6 meters across. A sign gives the park's size.`,
    backdrop: 'park',
    props: [
      { prop: 'teen', at: 11, look: 4, pose: 'wave', size: 0.85 },
      { prop: 'dog', at: 28, size: 0.7 },
      { prop: 'pond', at: 54, size: 0.72, level: 0.2, label: t`${6} m across` },
      { prop: 'sign', at: 85, text: [t`${16} m long`, t`${12} m wide`] },
    ],
  },
};

const parkPlan = (description, parts) => ({
  kind: 'geometry',
  description,
  points: { ...rectangle('ABCD', 16, 12), E: [6, 12] },
  ...parts,
});
const parkSides = [
  { of: 'AB', label: 16 },
  { of: 'BC', label: 12 },
];

const pondPlan = (description, circle, segment) => ({
  kind: 'geometry',
  description,
  points: { O: [0, 0], P: [-3, 0], Q: [3, 0] },
  dots: 'O',
  circles: [{ of: 'OQ', ...circle }],
  segments: [segment],
});
const pondWithRadius = (circle) =>
  pondPlan(t`A circle with radius ${3}.`, circle, { of: 'OQ', label: 3 });

const aroundTheEdge = t`The perimeter is the distance around a shape. Add all its sides.`;
const rectangleArea = t`A rectangle's area is its length times its width.`;
const triangleArea = t`A triangle's area is half of its base times its height.`;
const circleArea = t`A circle with radius \(r\) has area \(\pi r^2\).`;
const circumference = t`The distance around a circle is its circumference, \(2\pi r\).`;
const trueHeight = t`The height meets the base at a right angle, or square corner.`;

export const worked = {
  where: { r: 3 },
  steps: [
    {
      math: math`16 + 12 + 16 + 12 = \changed{56}`,
      caption: t`${aroundTheEdge} The fence is 56 meters long.`,
      figure: parkPlan(t`A rectangle, ${16} by ${12}.`, {
        polygons: [{ of: 'ABCD', highlight: true }],
        segments: parkSides.map((side) => ({ ...side, highlight: true })),
      }),
    },
    {
      math: math`16 \times 12 = \changed{192}`,
      caption: t`Area counts the squares that cover a shape. There are 12 rows of 16, so the park covers 192 square meters.`,
      figure: parkPlan(t`The rectangle is covered in squares.`, {
        polygons: [{ of: 'ABCD', grid: true, fill: 'green' }],
        segments: parkSides,
      }),
    },
    {
      math: math`\changed{\frac{1}{2}} \times 16 \times 12 = \changed{96}`,
      caption: t`The sand covers half of the rectangle: 96 square meters. ${triangleArea}`,
      figure: parkPlan(t`A triangle fills half of the rectangle.`, {
        polygons: ['ABCD', { of: 'ABC', fill: 'rust' }],
        segments: parkSides,
        angles: [{ of: 'ABC', right: true }],
      }),
    },
    {
      caption: t`If the top corner moves sideways, the triangle still fills half. Its base, the side it stands on, is still 16. ${trueHeight}`,
      figure: parkPlan(t`A triangle fills half of the rectangle.`, {
        polygons: ['ABCD', { of: 'ABE', fill: 'rust' }],
        segments: [parkSides[0]],
        heights: [{ of: 'EAB', label: 12, highlight: true }],
      }),
    },
    {
      math: math`r = 6 \div 2 = \changed{3}`,
      caption: t`Now the pond. The distance across, through the center, is the diameter. The radius, \(r\), goes only from the center to the edge.`,
      figure: pondPlan(
        t`A circle with diameter ${6}.`,
        {},
        { of: 'PQ', label: 6, highlight: true },
      ),
    },
    {
      math: math`\pi \times 3^2 = \changed{9\pi}`,
      caption: t`${circleArea} The number \(\pi\), called pi, is about 3.14. So the pond covers about 28 square meters.`,
      figure: pondWithRadius({ fill: true }),
    },
    {
      math: math`2\pi \times 3 = \changed{6\pi}`,
      caption: t`${circumference} One lap of the pond is about 19 meters.`,
      figure: pondWithRadius({ highlight: true }),
    },
  ],
};

export const review = {
  points: [aroundTheEdge, t`${rectangleArea} ${triangleArea}`, t`${circleArea} ${circumference}`],
  trap: t`Check which length you have. A slanted side is not the height, and a diameter is not the radius.`,
};

const RIGHT_TRIANGLES = [
  [3, 4, 5],
  [4, 3, 5],
  [6, 8, 10],
  [8, 6, 10],
  [5, 12, 13],
  [12, 5, 13],
  [9, 12, 15],
  [12, 9, 15],
  [8, 15, 17],
  [15, 8, 17],
  [12, 16, 20],
  [16, 12, 20],
  [15, 20, 25],
  [20, 15, 25],
  [24, 10, 26],
  [21, 20, 29],
];

const drawnRectangle = (length, width) => ({ points: rectangle('ABCD', length, width) });

/** Measures a quarter of the circle as it would be drawn. */
const measuredDisc = (radius) =>
  4 * arcOf({ points: { A: [radius, 0], O: [0, 0], B: [0, radius] } }, 'AOB').sectorArea;

export const templates = [
  numericChoice('triangle-area', {
    difficulty: 1,
    build(draw) {
      const [offset, height, slant] = draw.pick(RIGHT_TRIANGLES);
      const base = draw.int(8, 20, 2);
      draw.require(base >= offset + 4 && base <= 3 * height && base !== slant && base !== height);
      const area = (base * height) / 2;
      const usesSlant = t`That uses the slanted side, ${slant}, as the height.`;
      const noHalf = t`That forgets to take half.`;
      return {
        prompt: t`What is the area, in square units, of the triangle shown?`,
        figure: {
          kind: 'geometry',
          description: t`A triangle with a bottom side of ${base} and a slanted side of ${slant}. Its top corner is ${height} above the bottom.`,
          points: { A: [0, 0], B: [base, 0], C: [offset, height] },
          polygons: ['ABC'],
          segments: [
            { of: 'AB', label: base },
            { of: 'AC', label: slant },
          ],
          heights: [{ of: 'CAB', label: height }],
        },
        answer: area,
        wrong: [
          [(base * slant) / 2, t`${usesSlant} ${trueHeight}`],
          [base * height, t`${noHalf} ${triangleArea}`],
          [base * slant, t`${usesSlant} ${noHalf}`],
          [base + height + slant, t`That adds the lengths. ${triangleArea}`],
        ],
        hints: [t`${trueHeight} Which length does that?`],
        steps: [
          t`The base is ${base}. The height is the dashed line, ${height}.`,
          [triangleArea, math`\frac{1}{2} \times ${base} \times ${height} = ${area}`],
        ],
      };
    },
    check: (area, { figure }) => near(area, areaOf(figure, 'ABC')),
  }),

  numericChoice('circle-from-diameter', {
    difficulty: 1,
    build(draw) {
      const radius = draw.int(3, 15);
      const diameter = 2 * radius;
      return {
        prompt: t`A circle has a diameter of ${diameter} centimeters. What is its area, in square centimeters?`,
        answer: timesPi(radius ** 2),
        wrong: [
          [timesPi(diameter ** 2), diameterAsRadius],
          [timesPi(diameter), t`That is the distance around the circle. ${circleArea}`],
          [timesPi(radius), t`${radiusNotSquared} ${circleArea}`],
        ],
        hints: [t`Find the radius first.`],
        steps: [
          [halveDiameter, math`${diameter} \div 2 = ${radius}`],
          [circleArea, math`\pi \times ${radius}^2 = ${timesPi(radius ** 2)}`],
        ],
      };
    },
    check: (area, { numbers: [diameter] }) => near(area, measuredDisc(diameter / 2)),
  }),

  matchPairs('around-or-inside', {
    difficulty: 1,
    build(draw) {
      const [length, width, diagonal] = draw.pick(RIGHT_TRIANGLES);
      const [fence, area] = [2 * (length + width), length * width];
      const perimeterName = (of) => t`Perimeter of \(${of}\)`.means({ measure: perimeterOf, of });
      const areaName = (of) => t`Area of \(${of}\)`.means({ measure: areaOf, of });
      return {
        prompt: t`The figure shows rectangle \(ABCD\) and triangle \(ABC\). Match each measure to its value.`,
        figure: {
          kind: 'geometry',
          description: t`A rectangle, ${length} by ${width}. From corner to corner is ${diagonal}.`,
          ...drawnRectangle(length, width),
          names: 'ABCD',
          polygons: ['ABCD', { of: 'ABC', fill: true }],
          segments: [
            { of: 'AB', label: length },
            { of: 'BC', label: width },
            { of: 'AC', label: diagonal },
          ],
        },
        answer: [
          [perimeterName('ABCD'), fence],
          [areaName('ABCD'), area],
          [perimeterName('ABC'), length + width + diagonal],
          [areaName('ABC'), area / 2],
        ],
        hints: [aroundTheEdge],
        steps: [
          [
            aroundTheEdge,
            math`${length} + ${width} + ${length} + ${width} = ${fence}`,
            math`${length} + ${width} + ${diagonal} = ${length + width + diagonal}`,
          ],
          [rectangleArea, math`${length} \times ${width} = ${area}`],
          [triangleArea, math`\frac{1}{2} \times ${length} \times ${width} = ${area / 2}`],
        ],
      };
    },
    check: ({ measure, of }, value, { figure }) => near(valueOf(value), measure(figure, of)),
  }),

  gridIn('perimeter-from-area', {
    difficulty: 2,
    story: true,
    build(draw) {
      const width = draw.int(4, 9);
      const length = width + draw.int(2, 7);
      const [area, perimeter] = [length * width, 2 * (length + width)];
      return {
        prompt: t`A rectangular dance floor has an area of ${area} square meters and a length of ${length} meters. A strip of lights runs once around its edge. How many meters long is the strip?`,
        answer: perimeter,
        wrong: [
          [width, t`That is only the width. ${aroundTheEdge}`],
          [length + width, t`That adds only two of the four sides.`],
        ],
        hints: [t`${rectangleArea} Use that to find the width.`],
        steps: [
          [
            t`Divide the area by the length to get the width.`,
            math`${area} \div ${length} = ${width}`,
          ],
          [aroundTheEdge, math`${length} + ${width} + ${length} + ${width} = ${perimeter}`],
        ],
      };
    },
    check(perimeter, { numbers: [area, length] }) {
      const width = perimeter / 2 - length;
      return width > 0 && near(areaOf(drawnRectangle(length, width), 'ABCD'), area);
    },
  }),

  numericChoice('split-into-rectangles', {
    difficulty: 2,
    build(draw) {
      const [top, right, upper] = draw.distinct(3, 3, 7);
      const [bottom, left] = [top + draw.int(4, 8), right + upper];
      const [lowerArea, upperArea] = [bottom * right, top * upper];
      return {
        prompt: t`In the figure, all sides meet at right angles. What is the area of the figure, in square units?`,
        figure: {
          kind: 'geometry',
          description: t`A rectangle with its top right corner cut out. The bottom is ${bottom}, the left side ${left}, the top ${top} and the right side ${right}.`,
          points: {
            A: [0, 0],
            B: [bottom, 0],
            C: [bottom, right],
            D: [top, right],
            E: [top, left],
            F: [0, left],
          },
          polygons: [{ of: 'ABCDEF', fill: true }],
          segments: [
            { of: 'AB', label: bottom },
            { of: 'BC', label: right },
            { of: 'EF', label: top },
            { of: 'FA', label: left },
          ],
        },
        answer: lowerArea + upperArea,
        wrong: [
          [2 * (bottom + left), t`That is the perimeter, not the area.`],
          [lowerArea, t`That is only the lower rectangle.`],
          draw.pick([
            [bottom * left, t`That includes the corner that is cut out.`],
            [(bottom - top) * upper, t`That is the area of the corner that is cut out.`],
          ]),
        ],
        hints: [t`Cut straight across to make two rectangles, one above the other.`],
        steps: [
          t`Cut straight across. The lower rectangle has area \(${bottom} \times ${right} = ${lowerArea}\).`,
          t`The upper one has height \(${left} - ${right} = ${upper}\), so its area is \(${top} \times ${upper} = ${upperArea}\).`,
          [t`Add the parts.`, math`${lowerArea} + ${upperArea} = ${lowerArea + upperArea}`],
        ],
      };
    },
    check: (area, { figure }) => near(area, areaOf(figure, 'ABCDEF')),
  }),

  numericChoice('ring-around-a-circle', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [r, width] = [draw.int(5, 16), draw.int(2, 4)];
      const ring = (r + width) ** 2 - r ** 2;
      const outer = r + width;
      return {
        prompt: t`A path ${width} meters wide runs all around the edge of a circular lawn. The path alone has an area of ${timesPi(ring)} square meters. What is the length, in meters, of the path's outer edge?`,
        answer: timesPi(2 * outer),
        wrong: [
          [timesPi(2 * r), t`That is the inner edge of the path.`],
          [timesPi(outer), t`That leaves out the 2. ${circumference}`],
          [
            timesPi(frac(ring, width)),
            t`Dividing the area by the width gives the length along the middle of the path. The outer edge is longer.`,
          ],
        ],
        hints: [
          t`The path is a large circle with a smaller circle taken out.`,
          t`Call the lawn's radius \(r\). The large circle has radius \(r + ${width}\).`,
        ],
        steps: [
          t`Call the lawn's radius \(r\). The large circle has radius \(r + ${width}\).`,
          [
            t`The path is a large circle with a smaller circle taken out.`,
            math`\pi(r + ${width})^2 - \pi r^2 = ${ring}\pi`,
          ],
          [
            t`${move.divide('\\pi')} Multiply out the square. The \(r^2\) terms cancel.`,
            math`r^2 + ${2 * width}r + ${width ** 2} - r^2 = ${ring}`,
            math`${2 * width}r + ${width ** 2} = ${ring}`,
          ],
          [t`${move.subtract(width ** 2)} ${move.divide(2 * width)}`, math`r = ${r}`],
          [circumference, math`2\pi(${r} + ${width}) = ${timesPi(2 * outer)}`],
        ],
        where: { r },
      };
    },
    check(edge, { numbers: [width, area] }) {
      const outer = edge / (2 * Math.PI);
      return near(measuredDisc(outer) - measuredDisc(outer - width), area);
    },
  }),

  gridIn('same-perimeter-more-area', {
    difficulty: 3,
    build(draw) {
      const [times, w] = [draw.pick([5, 7, 9]), draw.int(3, 9)];
      const side = (times + 1) / 2;
      const extra = side ** 2 - times;
      const gap = extra * w ** 2;
      const nameSides = t`Call the width \(w\). The length is \(${times}w\), so the perimeter is \(${4 * side}w\).`;
      return {
        prompt: t`A rectangle is ${times} times as long as it is wide. A square has the same perimeter as the rectangle, and its area is ${gap} square units greater. What is the perimeter of the square?`,
        answer: 4 * side * w,
        wrong: [
          [w, t`That is the width of the rectangle.`],
          [side * w, t`That is only one side of the square.`],
          [(side * w) ** 2, t`That is the area, not the perimeter.`],
        ],
        hints: [nameSides, t`Write the square's side using \(w\). Then write both areas.`],
        steps: [
          nameSides,
          t`The square has four equal sides, so each is \(${4 * side}w \div 4 = ${side}w\).`,
          [
            t`Subtract the rectangle's area from the square's.`,
            math`(${side}w)^2 - ${times}w \cdot w = ${gap}`,
            math`${side ** 2}w^2 - ${times}w^2 = ${gap}`,
          ],
          [t`${move.combine} ${move.divide(extra)}`, math`w^2 = ${w ** 2}`],
          t`So \(w = ${w}\), and the perimeter is \(${4 * side} \times ${w} = ${4 * side * w}\).`,
        ],
        where: { w },
      };
    },
    check(perimeter, { numbers: [times, gap] }) {
      const width = perimeter / perimeterOf(drawnRectangle(times, 1), 'ABCD');
      return perimeter > 0 && near((perimeter / 4) ** 2 - times * width * width, gap);
    },
  }),
];
