import {
  definition,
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
import {
  diameterAsRadius,
  findBaseArea,
  halveDiameter,
  radiusNotSquared,
  solidFigure,
  volumeBySlices,
} from '../shared/solids.js';

export const needs = ['prisms-and-cylinders', 'multiplying-fractions'];

export const story = {
  text: t`It is a hot day at the beach, and your ice cream is melting. The cone has a radius of 3
    centimeters and is 10 centimeters deep. The scoop on top is a ball, also with a radius of 3
    centimeters. Suppose it keeps the same volume as it melts. Will it all fit in the empty cone, or
    will it run down your hand?`,
  picture: {
    kind: 'scene',
    description: t`A teenager at the beach looks at an ice cream with radius 3 centimeters. The cone is 10 centimeters deep.`,
    backdrop: 'beach',
    props: [
      { prop: 'teen', at: 15, look: 2, pose: 'think', says: t`Will it fit?` },
      { prop: 'iceCream', at: 47, size: 1.7, label: t`Radius ${3} cm` },
      { prop: 'easel', at: 80, text: [t`Cone`, t`${10} cm deep`] },
    ],
  },
};

const cone = { shape: 'cone', radius: 3, height: 10, flipped: true };
const scoop = { shape: 'sphere', radius: 3 };

const coneBesideCylinder = (fields) =>
  solidFigure(t`A cone beside a cylinder with the same base and height.`, cone, {
    shape: 'cylinder',
    radius: 3,
    height: 10,
    labels: { radius: 3, height: 10 },
    ...fields,
  });

const coneRule = t`A cone's volume is ${definition`V = \frac{1}{3}\pi r^2 h`}.`;
const sphereRule = t`A sphere's volume is ${definition`V = \frac{4}{3}\pi r^3`}.`;
const pyramidRule = t`A pyramid's volume is one third of its base area times its height.`;
const straightHeight = t`The height runs straight from the tip to the center of the base.`;

export const worked = {
  steps: [
    {
      caption: t`${straightHeight} The length along the outside is the slant height. It is not in the volume formula.`,
      figure: solidFigure(t`A cone with radius ${3}, height ${10} and slant height ${10.4}.`, {
        ...cone,
        labels: { radius: 3, height: 10, slant: 10.4 },
        highlight: ['height'],
      }),
    },
    {
      math: math`\pi \times 3^2 \times 10 = \changed{90\pi}`,
      caption: t`Start with a solid you know: a cylinder with the same base and height.`,
      figure: coneBesideCylinder(),
    },
    {
      math: math`\changed{\frac{1}{3}} \times 90\pi = \changed{30\pi}`,
      caption: t`Pour a full cone into that cylinder, and it fills exactly one third.`,
      figure: coneBesideCylinder({ layers: 3, level: 10 / 3 }),
    },
    {
      math: math`\frac{4}{3}\pi \times \changed{3^3}`,
      caption: t`A ball is called a sphere. ${sphereRule} ${move.substitute(3, 'r')}`,
      figure: solidFigure(t`A sphere with radius ${3}.`, { ...scoop, labels: { radius: 3 } }),
    },
    {
      math: math`= \frac{4}{3}\pi \times \changed{27} = \changed{36\pi}`,
      caption: t`Cube first: \(3 \times 3 \times 3 = 27\). Then divide by 3 and multiply by 4.`,
    },
    {
      math: math`36\pi - 30\pi = \changed{6\pi}`,
      caption: t`The scoop is bigger. About 19 cubic centimeters will run down your hand.`,
      figure: solidFigure(
        t`The scoop beside the cone.`,
        { ...scoop, caption: math`36\pi` },
        { ...cone, caption: math`30\pi` },
      ),
    },
    {
      math: math`\changed{\frac{1}{3}} \times 6^2 \times 5 = 60`,
      caption: t`A pyramid also narrows to a tip, but its sides are flat. ${pyramidRule}`,
      figure: solidFigure(t`A pyramid with height ${5}, on a square with side ${6}.`, {
        shape: 'pyramid',
        length: 6,
        height: 5,
        labels: { length: 6, width: 6, height: 5 },
        highlight: ['base'],
      }),
    },
  ],
};

export const review = {
  points: [
    t`${pyramidRule} ${coneRule}`,
    sphereRule,
    t`These formulas are on the test's reference sheet.`,
  ],
  trap: t`A solid with a tip needs the \(\frac{1}{3}\). Use its straight height, never its slant height.`,
};

const leavesOut = (factor) => t`That leaves out the ${factor}.`;
const noThird = leavesOut(frac(1, 3));
const noFourThirds = leavesOut(frac(4, 3));
const usesSlant = t`That uses the slant height.`;

/** Each is the distance from the base's center to its edge, the height and the slant height. */
const SLOPES = [
  [3, 4, 5],
  [4, 3, 5],
  [6, 8, 10],
  [8, 6, 10],
  [5, 12, 13],
  [9, 12, 15],
  [12, 9, 15],
  [12, 16, 20],
  [8, 15, 17],
  [15, 20, 25],
  [10, 24, 26],
];

export const templates = [
  numericChoice('cone-volume', {
    difficulty: 1,
    build(draw) {
      const [radius, height, slant] = draw.pick(SLOPES);
      const base = radius ** 2;
      const answer = timesPi(frac(base * height, 3));
      return {
        prompt: t`What is the volume, in cubic units, of the right circular cone shown?`,
        figure: solidFigure(
          t`A cone with radius ${radius}, height ${height} and slant height ${slant}.`,
          { shape: 'cone', radius, height, labels: { radius, height, slant } },
        ),
        answer,
        wrong: [
          [timesPi(base * height), t`${noThird} ${coneRule}`],
          [timesPi(frac(base * slant, 3)), t`${usesSlant} ${straightHeight}`],
          [timesPi(base * slant), t`${usesSlant} ${noThird}`],
          [timesPi(frac(radius * height, 3)), t`${radiusNotSquared} ${coneRule}`],
        ],
        hints: [t`${coneRule} ${straightHeight}`],
        steps: [
          [findBaseArea, math`\pi \times ${radius}^2 = ${base}\pi`],
          [
            t`Multiply by the straight height, ${height}. Then take one third.`,
            math`\frac{1}{3} \times ${base}\pi \times ${height} = ${answer}`,
          ],
        ],
      };
    },
    check: (volume, { figure }) => near(volume, volumeBySlices(figure.solids[0])),
  }),

  numericChoice('sphere-volume', {
    difficulty: 1,
    story: true,
    build(draw) {
      const radius = draw.pick([2, 4, 5, 6, 7, 8, 9, 10, 12, 15]);
      const cubed = radius ** 3;
      const answer = timesPi(frac(4 * cubed, 3));
      return {
        prompt: t`A foam ball is a sphere with a radius of ${radius} centimeters. What is its volume, in cubic centimeters?`,
        answer,
        wrong: [
          [timesPi(frac(4 * radius ** 2, 3)), t`That squares the radius instead of cubing it.`],
          [timesPi(cubed), t`${noFourThirds} ${sphereRule}`],
          [timesPi(4 * cubed), t`That multiplies by 4 but does not divide by 3.`],
          [timesPi(frac(32 * cubed, 3)), t`That cubes the diameter instead of the radius.`],
        ],
        hints: [t`${sphereRule} Cube the radius first.`],
        steps: [
          [t`Cube the radius first.`, math`${radius} \times ${radius} \times ${radius} = ${cubed}`],
          [sphereRule, math`\frac{4}{3}\pi \times ${cubed} = ${answer}`],
        ],
      };
    },
    check: (volume, { numbers: [radius] }) =>
      near(volume, volumeBySlices({ shape: 'sphere', radius })),
  }),

  matchPairs('which-formula', {
    difficulty: 1,
    build(draw) {
      const [radius, height] = [draw.pick([3, 6]), draw.int(2, 11)];
      const cylinder = radius ** 2 * height;
      const sphere = (4 * radius ** 3) / 3;
      return {
        prompt: t`Three solids each have radius ${radius}. The cylinder and the cone have height ${height}. Match each solid to its volume.`,
        answer: [
          [t`Cylinder`.means('cylinder'), timesPi(cylinder)],
          [t`Cone`.means('cone'), timesPi(cylinder / 3)],
          [t`Sphere`.means('sphere'), timesPi(sphere)],
        ],
        hints: [t`Start with the cylinder. The cone holds one third as much.`],
        steps: [
          [
            t`Start with the cylinder. The cone holds one third as much.`,
            math`\pi \times ${radius}^2 \times ${height} = ${cylinder}\pi`,
            math`\frac{1}{3} \times ${cylinder}\pi = ${cylinder / 3}\pi`,
          ],
          [sphereRule, math`\frac{4}{3}\pi \times ${radius}^3 = ${sphere}\pi`],
        ],
      };
    },
    check: (shape, volume, { numbers: [radius, height] }) =>
      near(
        valueOf(volume),
        volumeBySlices({ shape, radius, ...(shape !== 'sphere' && { height }) }),
      ),
  }),

  gridIn('height-of-a-pyramid', {
    difficulty: 2,
    build(draw) {
      const [side, h] = [draw.int(3, 12, 3), draw.int(4, 14)];
      const third = side ** 2 / 3;
      return {
        prompt: t`A right pyramid has a volume of ${third * h} cubic inches. Its base is a square with sides of ${side} inches. What is its height, in inches?`,
        answer: h,
        wrong: [
          [frac(h, 3), t`${noThird} ${pyramidRule}`],
          [side * h, t`That uses one side of the base instead of its area.`],
        ],
        hints: [t`${findBaseArea} ${pyramidRule}`],
        steps: [
          [findBaseArea, math`${side}^2 = ${side ** 2}`],
          [
            pyramidRule,
            math`\frac{1}{3} \times ${side ** 2} \times h = ${third * h}`,
            math`${third}h = ${third * h}`,
          ],
          [move.divide(third), math`h = ${h}`],
        ],
        where: { h },
      };
    },
    check: (height, { numbers: [volume, length] }) =>
      near(volume, volumeBySlices({ shape: 'pyramid', length, height })),
  }),

  numericChoice('cylinder-with-a-dome', {
    difficulty: 2,
    story: true,
    build(draw) {
      const radius = draw.pick([3, 6]);
      const height = draw.int(radius + 2, 3 * radius);
      const [tube, dome] = [radius ** 2 * height, (2 * radius ** 3) / 3];
      return {
        prompt: t`The grain tank shown is a right circular cylinder topped by half of a sphere. The cylinder is ${2 * radius} meters across and ${height} meters tall. What is the tank's volume, in cubic meters?`,
        figure: {
          ...solidFigure(
            t`Half of a sphere sits on a cylinder of the same width.`,
            { shape: 'cylinder', radius, height, labels: { diameter: 2 * radius, height } },
            { shape: 'hemisphere', radius },
          ),
          arrangement: 'stacked',
        },
        answer: timesPi(tube + dome),
        wrong: [
          [timesPi(tube + 2 * dome), t`That adds a whole sphere instead of half.`],
          [timesPi(tube), t`That is only the cylinder.`],
          [timesPi(4 * tube + 8 * dome), diameterAsRadius],
        ],
        hints: [t`Find the volume of each part. They have the same radius.`],
        steps: [
          [halveDiameter, math`${2 * radius} \div 2 = ${radius}`],
          t`The cylinder holds \(\pi \times ${radius}^2 \times ${height} = ${tube}\pi\).`,
          [
            t`${sphereRule} Take half.`,
            math`\frac{1}{2} \times \frac{4}{3}\pi \times ${radius}^3 = ${dome}\pi`,
          ],
          [t`Add the parts.`, math`${tube}\pi + ${dome}\pi = ${tube + dome}\pi`],
        ],
      };
    },
    check(volume, { figure }) {
      const [tube, dome] = figure.solids.map(volumeBySlices);
      return near(volume, tube + dome);
    },
  }),

  numericChoice('pyramid-from-its-faces', {
    difficulty: 3,
    build(draw) {
      const [half, h, slant] = draw.pick(SLOPES);
      const side = 2 * half;
      const [base, face] = [side ** 2, half * slant];
      const hiddenTriangle = t`The height, half of a base side and the slant height form a right triangle. The squares of its two short sides add up to the square of the longest.`;
      const findSlant = t`Use the area of a triangular face to find the slant height, \(s\).`;
      return {
        prompt: t`A right pyramid has a square base with an area of ${base} square centimeters. Each of its four triangular faces has an area of ${face} square centimeters. What is its volume, in cubic centimeters?`,
        answer: frac(base * h, 3),
        wrong: [
          [frac(base * slant, 3), t`${usesSlant} ${straightHeight}`],
          [base * h, t`${noThird} ${pyramidRule}`],
          [base * slant, t`${usesSlant} ${noThird}`],
          [base + 4 * face, t`That adds the areas of the faces. ${pyramidRule}`],
        ],
        hints: [findSlant, hiddenTriangle],
        steps: [
          t`Each side of the base is \(\sqrt{${base}} = ${side}\).`,
          [findSlant, math`\frac{1}{2} \times ${side} \times s = ${face}`, math`s = ${slant}`],
          [hiddenTriangle, math`h^2 + ${half}^2 = ${slant}^2`],
          [move.subtract(half ** 2), math`h^2 = ${slant ** 2} - ${half ** 2} = ${h ** 2}`],
          [move.squareRoot, math`h = ${h}`],
          [pyramidRule, math`\frac{1}{3} \times ${base} \times ${h} = ${frac(base * h, 3)}`],
        ],
        where: { s: slant, h },
      };
    },
    check(volume, { numbers: [base, face] }) {
      const length = Math.sqrt(base);
      const height = volume / volumeBySlices({ shape: 'pyramid', length, height: 1 });
      return near((length * Math.hypot(height, length / 2)) / 2, face);
    },
  }),

  numericChoice('equal-volumes', {
    difficulty: 3,
    build(draw) {
      const [times, height] = [draw.int(3, 6), draw.int(4, 24, 4)];
      const r = (times ** 2 * height) / 4;
      const nameRadii = t`Call the sphere's radius \(r\). The cone's radius is \(${times}r\).`;
      const setEqual = t`Set the two volumes equal. Square all of \(${times}r\).`;
      return {
        prompt: t`A sphere and a right circular cone have the same volume. The cone's radius is ${times} times the sphere's radius, and its height is ${height} millimeters. What is the sphere's radius, in millimeters?`,
        answer: r,
        wrong: [
          [r / times, t`That squares \(r\) but not the ${times} in \(${times}r\).`],
          [3 * r, t`${noThird} ${coneRule}`],
          [times * r, t`That is the radius of the cone.`],
        ],
        hints: [nameRadii, setEqual],
        steps: [
          nameRadii,
          [setEqual, math`\frac{4}{3}\pi r^3 = \frac{1}{3}\pi(${times}r)^2 \times ${height}`],
          [
            t`${move.multiply(3)} ${move.divide('\\pi')}`,
            math`4r^3 = ${times ** 2}r^2 \times ${height}`,
          ],
          [move.divide('4r^2'), math`r = \frac{${times ** 2} \times ${height}}{4} = ${r}`],
        ],
        where: { r },
      };
    },
    check: (radius, { numbers: [times, height] }) =>
      near(
        volumeBySlices({ shape: 'sphere', radius }),
        volumeBySlices({ shape: 'cone', radius: times * radius, height }),
      ),
  }),
];
