import { areaOf, triangleFromSides } from '../../../src/figures/geometry/index.js';
import {
  definition,
  frac,
  gridIn,
  isIncreasing,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  round,
  t,
  timesPi,
  valueOf,
} from '../../kit/index.js';
import {
  baseTimesHeight,
  boxFigure,
  diameterAsRadius,
  findBaseArea,
  halveDiameter,
  labelled,
  radiusNotSquared,
  solidFigure,
  volumeBySlices,
} from '../shared/solids.js';

export const needs = ['area-and-perimeter', 'powers-and-roots', 'exponent-rules'];

export const story = {
  text: t`At the movies, popcorn comes in a box or a round tub for the same price. The box is 10
    centimeters long, 8 wide and 12 tall. The tub has a radius of 4 centimeters and is 18 tall.
    The tub is much taller, so it looks like the better deal. Which one really holds more popcorn?`,
  picture: {
    kind: 'scene',
    description: t`A teenager compares a box 12 centimeters tall with a round tub 18 centimeters tall.`,
    backdrop: 'cafe',
    props: [
      {
        prop: 'popcornBox',
        at: 20,
        size: 1.35,
        label: [t`${10} by ${8} cm`, t`${12} cm tall`],
      },
      { prop: 'teen', at: 52, look: 5, pose: 'think' },
      { prop: 'popcornTub', at: 81, size: 1.35, label: [t`Radius ${4} cm`, t`${18} cm tall`] },
    ],
  },
};

const boxSizes = { length: 10, width: 8, height: 12 };
const popcornBox = (fields) => boxFigure(boxSizes, fields);

const cylinderFigure = (radius, height, fields) =>
  solidFigure(
    t`A cylinder with radius ${radius} and height ${height}.`,
    labelled('cylinder', { radius, height }, fields),
  );

const lyingPrism = t`A prism can lie on its side. Here the base is the triangle, and the prism's height is the distance between the two triangles.`;
const cylinderRule = t`A cylinder's base is a circle, so its volume is ${definition`V = \pi r^2 h`}.`;

export const worked = {
  steps: [
    {
      caption: t`Volume counts the cubes that fill a solid. Each cube here is 1 centimeter on every edge: one cubic centimeter.`,
      figure: popcornBox({ cubes: true }),
    },
    {
      math: math`10 \times 8 = \changed{80}`,
      caption: t`Start with the bottom, called the base. Its area is 80, so one layer holds 80 cubes.`,
      figure: popcornBox({ highlight: ['base', 'length', 'width'] }),
    },
    {
      math: math`80 \times \changed{12} = \changed{960}`,
      caption: t`The 12 layers hold 960 cubic centimeters. A solid with flat sides and identical layers is a prism. A box is a rectangular prism.`,
      figure: popcornBox({ layers: 12, highlight: ['height'] }),
    },
    {
      math: math`\pi \times 4^2 = \changed{16\pi}`,
      caption: t`The tub is a cylinder: its layers are identical circles. Its base has area \(\pi r^2\).`,
      figure: cylinderFigure(4, 18, { highlight: ['base', 'radius'] }),
    },
    {
      math: math`16\pi \times \changed{18} = \changed{288\pi}`,
      caption: t`There are 18 layers. ${baseTimesHeight}`,
      figure: cylinderFigure(4, 18, { layers: 18, highlight: ['height'] }),
    },
    {
      math: math`288\pi \approx \changed{905}`,
      caption: t`The tub holds about 905 cubic centimeters, and the box holds 960. The box wins because its base is bigger.`,
      figure: solidFigure(
        t`The box beside the tub.`,
        { shape: 'box', ...boxSizes, caption: math`960` },
        { shape: 'cylinder', radius: 4, height: 18, caption: t`About ${905}` },
      ),
    },
    {
      caption: t`${lyingPrism} The same rule works.`,
      figure: solidFigure(t`A prism with a triangle at each end.`, {
        shape: 'triangularPrism',
        base: 6,
        height: 4,
        length: 9,
        labels: { length: math`h` },
        highlight: ['base', 'length'],
      }),
    },
  ],
};

export const review = {
  points: [
    t`The volume of a prism is the area of its base times its height.`,
    cylinderRule,
    t`The test says "right prism" or "right circular cylinder". "Right" only means that the solid does not lean.`,
  ],
  trap: t`The base is an area, not a length. Square a radius to get an area, but never square a number that is already an area.`,
};

const onlyTheBase = t`That is only the area of the base.`;

const cylinderVolume = (radius, height) => volumeBySlices({ shape: 'cylinder', radius, height });

/** A fraction with its coefficient, in lowest terms, shared between the top and the bottom. */
function over(coefficient, top, bottom) {
  const { n, d } = frac(coefficient);
  return math`\frac{${Number(n)}${top}}{${Number(d)}${bottom}}`;
}

export const templates = [
  gridIn('box-volume', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [length, width, height] = [draw.int(8, 12), draw.int(5, 7), draw.int(2, 4)];
      const base = length * width;
      return {
        prompt: t`A lunch box is a right rectangular prism ${length} inches long, ${width} inches wide and ${height} inches tall. What is its volume, in cubic inches?`,
        answer: base * height,
        wrong: [
          [base, t`${onlyTheBase} ${baseTimesHeight}`],
          [length + width + height, t`That adds the lengths. ${baseTimesHeight}`],
        ],
        hints: [findBaseArea],
        steps: [
          [findBaseArea, math`${length} \times ${width} = ${base}`],
          [baseTimesHeight, math`${base} \times ${height} = ${base * height}`],
        ],
      };
    },
    check: (volume, { numbers: [length, width, height] }) =>
      near(volume, volumeBySlices({ shape: 'box', length, width, height })),
  }),

  numericChoice('cylinder-volume', {
    difficulty: 1,
    build(draw) {
      const [radius, height] = [draw.int(3, 7), draw.int(5, 12)];
      const base = radius ** 2;
      return {
        prompt: t`What is the volume, in cubic units, of the right circular cylinder shown?`,
        figure: cylinderFigure(radius, height),
        answer: timesPi(base * height),
        wrong: [
          [timesPi(radius * height), t`${radiusNotSquared} ${cylinderRule}`],
          [timesPi(2 * radius * height), t`That doubles the radius instead of squaring it.`],
          draw.pick([
            [timesPi(base), t`${onlyTheBase} ${baseTimesHeight}`],
            [timesPi(radius * height ** 2), t`That squares the height instead of the radius.`],
          ]),
        ],
        hints: [t`${findBaseArea} It is a circle with radius ${radius}.`],
        steps: [
          [findBaseArea, math`\pi \times ${radius}^2 = ${base}\pi`],
          [baseTimesHeight, math`${base}\pi \times ${height} = ${base * height}\pi`],
        ],
      };
    },
    check: (volume, { figure }) => near(volume, volumeBySlices(figure.solids[0])),
  }),

  numericChoice('triangular-prism', {
    difficulty: 2,
    build(draw) {
      const [base, height, slant] = draw.pick([
        [4, 3, 5],
        [8, 6, 10],
        [12, 5, 13],
        [12, 9, 15],
      ]);
      const length = draw.int(6, 14);
      draw.require(![base, height, slant].includes(length) && length <= 2 * base);
      const area = (base * height) / 2;
      return {
        prompt: t`The bases of the right prism shown are right triangles. What is its volume, in cubic units?`,
        figure: solidFigure(
          t`A prism ${length} long. Each end is a triangle whose sides of ${base} and ${height} meet at a right angle. The third side is ${slant}.`,
          labelled(
            'triangularPrism',
            { base, height, length },
            {
              right: true,
              labels: { base, height, length, slant },
            },
          ),
        ),
        answer: area * length,
        wrong: [
          [
            2 * area * length,
            t`That is the volume of a whole box. A triangle is half of a rectangle.`,
          ],
          [(base * slant * length) / 2, t`That uses the slanted side, ${slant}, as the height.`],
          [area, t`${onlyTheBase} ${baseTimesHeight}`],
          [
            (base + height + slant) * length,
            t`That uses the perimeter of the base instead of its area.`,
          ],
        ],
        hints: [lyingPrism],
        steps: [
          lyingPrism,
          [findBaseArea, math`\frac{1}{2} \times ${base} \times ${height} = ${area}`],
          [baseTimesHeight, math`${area} \times ${length} = ${area * length}`],
        ],
      };
    },
    check(volume, { figure }) {
      const { base, height, slant, length } = figure.solids[0].labels;
      const end = { points: triangleFromSides('ABC', base, height, slant) };
      return near(volume / length, areaOf(end, 'ABC'));
    },
  }),

  numericChoice('side-of-a-square-base', {
    difficulty: 2,
    build(draw) {
      const [side, height] = [draw.int(6, 14, 2), draw.int(3, 15, 2)];
      const base = side ** 2;
      const divideByHeight = t`Divide the volume by the height to get the area of the base.`;
      const takeRoot = t`A square's area is its side times itself, so take the square root.`;
      return {
        prompt: t`A right prism has a square base, a height of ${height} centimeters and a volume of ${base * height} cubic centimeters. How many centimeters long is one side of the base?`,
        answer: side,
        wrong: [
          [base, t`That is the area of the base, not its side. ${takeRoot}`],
          [base / 2, t`That halves the area of the base. ${takeRoot}`],
          [base / 4, t`That treats the area of the base as its perimeter. ${takeRoot}`],
        ],
        hints: [divideByHeight],
        steps: [
          [divideByHeight, math`${base * height} \div ${height} = ${base}`],
          [takeRoot, math`\sqrt{${base}} = ${side}`],
        ],
      };
    },
    check: (side, { numbers: [height, volume] }) =>
      near(volume, volumeBySlices({ shape: 'box', length: side, width: side, height })),
  }),

  orderSteps('order-by-volume', {
    difficulty: 2,
    build(draw) {
      const [edge, radius, baseArea] = [draw.int(4, 6), draw.int(2, 4), draw.pick([16, 25, 36])];
      const [height, prismHeight] = draw.distinct(2, 3, 9);
      const cylinder = radius ** 2 * height * Math.PI;
      const solids = [
        [edge ** 3, t`A cube with edge ${edge}`.means({ shape: 'cube', edge })],
        [
          round(cylinder),
          t`A cylinder with radius ${radius} and height ${height}`.means({
            shape: 'cylinder',
            radius,
            height,
          }),
        ],
        [
          baseArea * prismHeight,
          t`A prism with base area ${baseArea} and height ${prismHeight}`.means({
            shape: 'prism',
            baseArea,
            height: prismHeight,
          }),
        ],
      ].sort(([first], [second]) => first - second);
      const volumes = solids.map(([volume]) => volume);
      draw.require(volumes[1] - volumes[0] > 8 && volumes[2] - volumes[1] > 8);
      return {
        prompt: t`Put these solids in order from least volume to greatest.`,
        answer: solids.map(([, name]) => name),
        hints: [t`${baseTimesHeight} A cube is a box whose edges are all equal.`],
        steps: [
          t`The cube holds \(${edge} \times ${edge} \times ${edge} = ${edge ** 3}\).`,
          t`The cylinder holds \(\pi \times ${radius}^2 \times ${height} \approx ${round(cylinder)}\).`,
          t`The prism's base area is given, so it holds \(${baseArea} \times ${prismHeight} = ${baseArea * prismHeight}\).`,
          math`${volumes[0]} < ${volumes[1]} < ${volumes[2]}`,
        ],
      };
    },
    check: (solids) => isIncreasing(solids.map(volumeBySlices)),
  }),

  numericChoice('pour-to-equal-depths', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [wide, narrow, depth] = [draw.int(6, 15), draw.int(3, 10), draw.int(10, 40)];
      const bases = wide ** 2 + narrow ** 2;
      const water = wide ** 2 * depth;
      const [h, unsquared] = [water / bases, (wide * depth) / (wide + narrow)];
      draw.require(wide > narrow && Number.isInteger(h) && Number.isInteger(unsquared * 10));
      const sameWater = t`Call the new depth \(h\). The two volumes add up to the volume at the start.`;
      return {
        prompt: t`Two pots are right circular cylinders with inside diameters of ${2 * wide} and ${2 * narrow} centimeters. The wider pot holds water ${depth} centimeters deep, and the other is empty. Water is poured across until both have the same depth. What is that depth, in centimeters?`,
        answer: h,
        wrong: [
          [depth / 2, t`Halving the depth works only if the pots are equally wide.`],
          [unsquared, t`${radiusNotSquared} ${cylinderRule}`],
          [depth - h, t`That is how far the water drops in the wider pot.`],
        ],
        hints: [t`Find the volume of the water. Pouring does not change it.`, sameWater],
        steps: [
          t`${halveDiameter} The bases have areas \(\pi \times ${wide}^2 = ${wide ** 2}\pi\) and \(\pi \times ${narrow}^2 = ${narrow ** 2}\pi\).`,
          [
            t`Find the volume of the water. Pouring does not change it.`,
            math`${wide ** 2}\pi \times ${depth} = ${water}\pi`,
          ],
          [sameWater, math`${wide ** 2}\pi h + ${narrow ** 2}\pi h = ${water}\pi`],
          [t`${move.combine} ${move.divide(timesPi(bases))}`, math`h = ${h}`],
        ],
        where: { h },
      };
    },
    check: (level, { numbers: [wide, narrow, depth] }) =>
      near(cylinderVolume(wide / 2, depth - level), cylinderVolume(narrow / 2, level)),
  }),

  mcq('volume-from-circumference', {
    difficulty: 3,
    build(draw) {
      const times = draw.int(2, 12);
      const answer = over(times / 8, 'c^3', '\\pi^2');
      const useRadius = t`Write the volume using only the radius, \(r\). The height is \(${times}r\).`;
      return {
        prompt: t`The height of a right circular cylinder is ${times} times its radius. Its base has circumference \(c\). Which expression gives the volume of the cylinder?`,
        answer,
        wrong: [
          [
            over(times, 'c^3', '\\pi^2'),
            t`Dividing \(c\) by \(\pi\) gives the diameter. ${diameterAsRadius}`,
          ],
          [over(times / 4, 'c^2', '\\pi'), t`${radiusNotSquared} ${cylinderRule}`],
          [over(times / 2, 'c^3', '\\pi^2'), t`That does not cube the 2 in \(\frac{c}{2\pi}\).`],
          [over(times / 8, 'c^3', '\\pi^3'), t`That leaves out one \(\pi\). ${cylinderRule}`],
        ],
        hints: [useRadius, t`Solve \(c = 2\pi r\) for \(r\).`],
        steps: [
          [useRadius, math`\pi r^2 \cdot ${times}r = ${times}\pi r^3`],
          [t`Solve \(c = 2\pi r\) for \(r\).`, math`r = \frac{c}{2\pi}`],
          [
            move.substitute(math`\frac{c}{2\pi}`, 'r'),
            math`${times}\pi\left(\frac{c}{2\pi}\right)^3 = \frac{${times}\pi c^3}{8\pi^3}`,
            math`= ${answer}`,
          ],
        ],
        where: { c: math`2\pi r` },
      };
    },
    check: (expression, { numbers: [times] }) =>
      [2, 5].every((radius) =>
        near(
          valueOf(expression, { c: 2 * Math.PI * radius }),
          cylinderVolume(radius, times * radius),
        ),
      ),
  }),
];
