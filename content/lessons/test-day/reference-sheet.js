import { lengthOf, rectangle, rightTriangle } from '../../../src/figures/geometry/index.js';
import {
  definition,
  gridIn,
  matchPairs,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  slip,
  sqrt,
  t,
  timesPi,
  valueOf,
} from '../../kit/index.js';

export const needs = ['area-and-perimeter', 'prisms-and-cylinders', 'special-right-triangles'];

const centimeters = (length) => t`\(${length}\) cm`;

export const story = {
  text: t`You are turning an empty can into a pencil holder. Its radius is 4 cm and its height is
    10 cm. How much does it hold? How much paper covers its side? On the SAT, you can open a sheet
    of formulas at any time. It has a formula for only one of these two questions.`,
  picture: {
    kind: 'scene',
    description: t`A can with a radius of 4 cm and a height of 10 cm, beside pencils and a page of formulas.`,
    backdrop: 'desk',
    props: [
      { prop: 'can', at: 28, size: 1.8, height: centimeters(10), label: t`Radius 4 cm` },
      { prop: 'pencil', at: 63, size: 1.4 },
      { prop: 'notebook', at: 83, text: t`Formulas` },
    ],
  },
};

const cylinder = (radius, height) => ({
  kind: 'solid',
  description: t`A cylinder with radius ${radius} and height ${height}.`,
  solids: [{ shape: 'cylinder', radius, height, labels: { radius, height } }],
});

const halfEquilateral = (description, short, parts) => ({
  kind: 'geometry',
  description,
  points: rightTriangle('ABC', short * Math.sqrt(3), short),
  polygons: ['ABC'],
  angles: [
    { of: 'ABC', right: true },
    { of: 'BAC', label: 30 },
  ],
  ...parts,
});

const VOLUME = {
  cylinder: definition`V = \pi r^2 h`,
  cone: definition`V = \frac{1}{3}\pi r^2 h`,
  sphere: definition`V = \frac{4}{3}\pi r^3`,
};

const fromSheet = t`Copy the formula from the sheet, and put in the numbers.`;
const unroll = t`Unroll the side into a rectangle. Its length is the distance around the circle.`;
const onSheet = t`The sheet gives basic areas, circumference, five volumes, the Pythagorean theorem, two special right triangles and three angle facts.`;
const notOnSheet = t`The sheet has no algebra, statistics, surface areas, sine, cosine or tangent. Learn those by heart.`;
const sideRatio = t`The sheet shows this triangle: \(x\) is opposite \(30^\circ\), the other leg is \(x\sqrt{3}\), and the hypotenuse is \(2x\).`;
const notVolume = t`Volume is the space inside. For surface area, add the areas of the outside parts.`;

export const worked = {
  where: { V: '160\\pi', C: '8\\pi', A: '80\\pi' },
  steps: [
    {
      math: VOLUME.cylinder,
      caption: t`How much the can holds is its volume. Find the picture of a cylinder on the sheet. Its letters show where each number goes.`,
      figure: cylinder(4, 10),
    },
    {
      math: math`V = \pi(4)^2(10) = \changed{160\pi}`,
      caption: t`The can holds \(160\pi\) cubic centimeters. Test answers often keep the \(\pi\), so look at the choices before you multiply it out.`,
    },
    {
      math: math`C = 2\pi(4) = \changed{8\pi}`,
      caption: t`The sheet has no formula for the paper, so build one. ${unroll} The sheet gives that: ${definition`C = 2\pi r`}.`,
      figure: {
        kind: 'geometry',
        description: t`The side of the can, unrolled into a rectangle \(8\pi\) long and 10 high.`,
        points: rectangle('ABCD', 8 * Math.PI, 10),
        polygons: [{ of: 'ABCD', fill: true }],
        segments: [
          { of: 'AB', label: timesPi(8), highlight: true },
          { of: 'BC', label: 10 },
        ],
      },
    },
    {
      math: math`A = 8\pi \times 10 = \changed{80\pi}`,
      caption: t`A rectangle's area is length times width. You need \(80\pi\) square centimeters of paper.`,
    },
    {
      caption: t`${onSheet} Open it whenever a right triangle has an angle of \(30^\circ\), \(45^\circ\) or \(60^\circ\).`,
      figure: halfEquilateral(sideRatio, 1, {
        segments: [
          { of: 'BC', label: math`x` },
          { of: 'AB', label: math`x\sqrt{3}` },
          { of: 'AC', label: math`2x` },
        ],
      }),
    },
    {
      caption: t`${notOnSheet} Start with these.`,
      figure: {
        kind: 'table',
        description: t`Formulas that are not on the sheet.`,
        rowHeads: true,
        rows: [
          [t`Slope`, definition`m = \frac{y_2 - y_1}{x_2 - x_1}`],
          [t`Quadratic formula`, math`\frac{-b \pm \sqrt{b^2 - 4ac}}{2a}`],
          [t`Vertex`, definition`x = -\frac{b}{2a}`],
          [t`Growth`, definition`y = a(1 + r)^t`],
        ],
      },
    },
  ],
};

export const review = {
  points: [onSheet, notOnSheet],
  trap: t`The formula under each solid on the sheet is its volume. ${notVolume}`,
};

const SHEET_OR_MEMORY = [
  {
    missing: [t`Quadratic formula`, t`Surface area of a box`],
    given: [t`Volume of a cone`, t`Pythagorean theorem`, t`Area of a circle`],
  },
  {
    missing: [t`Slope of a line`, t`Equation of a circle`, t`Sine of an angle`],
    given: [t`Volume of a sphere`, t`Circumference of a circle`],
  },
];

export const templates = [
  numericChoice('volume-from-the-sheet', {
    difficulty: 1,
    build(draw) {
      const [radius, height] = [draw.int(3, 6), draw.int(7, 12)];
      const k = radius ** 2 * height;
      return {
        prompt: t`The volume of the cylinder shown is \(k\pi\). What is the value of \(k\)?`,
        figure: cylinder(radius, height),
        answer: k,
        wrong: [
          [4 * k, t`That uses the diameter in place of the radius.`],
          [k * height, t`That squares the height as well as the radius.`],
          [2 * radius * height, t`That doubles the radius instead of squaring it.`],
          [radius * height ** 2, t`That squares the height instead of the radius.`],
        ],
        hints: [t`${fromSheet} A cylinder has ${VOLUME.cylinder}.`],
        steps: [
          [
            fromSheet,
            VOLUME.cylinder,
            math`\pi(${radius})^2(${height}) = \pi(${radius ** 2})(${height}) = ${k}\pi`,
          ],
          t`The number in front of \(\pi\) is \(k = ${k}\).`,
        ],
        where: { k },
      };
    },
    check(k, { figure }) {
      const [{ radius, height }] = figure.solids;
      return near(Math.sqrt(k / height), radius);
    },
  }),

  multiSelect('learn-by-heart', {
    difficulty: 1,
    conceptual: true,
    build(draw) {
      const { missing, given } = draw.pick(SHEET_OR_MEMORY);
      return {
        prompt: t`Select every formula that is missing from the reference sheet.`,
        answer: missing,
        wrong: given.map((name) => [name, t`That one is on the sheet, so you can look it up.`]),
        hints: [
          t`The sheet is about measuring shapes. For solids, it gives only one kind of measure.`,
        ],
        steps: [onSheet, notOnSheet],
      };
    },
  }),

  matchPairs('pick-the-right-formula', {
    difficulty: 2,
    build(draw) {
      const [radius, height] = [draw.pick([3, 6]), draw.int(5, 11)];
      const full = radius ** 2 * height;
      const ball = (4 * radius ** 3) / 3;
      const halve = t`The formulas use the radius, which is half the diameter.`;
      return {
        prompt: t`Three solids each have a diameter of ${2 * radius}. The cylinder and the cone have a height of ${height}. Match each solid to its volume.`,
        // Each solid means the height of a cylinder on the same circle with the same volume.
        answer: [
          [t`Cylinder`.means((_, tall) => tall), timesPi(full)],
          [t`Cone`.means((_, tall) => tall / 3), timesPi(full / 3)],
          [t`Sphere`.means((wide) => (2 * wide) / 3), timesPi(ball)],
        ],
        hints: [halve],
        steps: [
          [halve, math`${2 * radius} \div 2 = ${radius}`],
          [t`A cylinder has ${VOLUME.cylinder}.`, math`\pi(${radius})^2(${height}) = ${full}\pi`],
          [
            t`A cone has ${VOLUME.cone}.`,
            math`\frac{1}{3}\pi(${radius})^2(${height}) = ${full / 3}\pi`,
          ],
          [t`A sphere has ${VOLUME.sphere}.`, math`\frac{4}{3}\pi(${radius})^3 = ${ball}\pi`],
        ],
      };
    },
    check: (levelOf, volume, { numbers: [diameter, height] }) =>
      near(valueOf(volume), (Math.PI / 4) * diameter ** 2 * levelOf(diameter, height)),
  }),

  numericChoice('special-triangle', {
    difficulty: 2,
    build(draw) {
      const short = draw.int(3, 14);
      return {
        prompt: t`In the triangle shown, what is the length of \(AB\)?`,
        figure: halfEquilateral(
          t`Triangle \(ABC\) has a right angle at \(B\) and \(30^\circ\) at \(A\). Its hypotenuse is ${2 * short}.`,
          short,
          { names: 'ABC', segments: [{ of: 'AC', label: 2 * short }] },
        ),
        answer: sqrt(3, short),
        wrong: [
          [short, t`That is the short leg, opposite \(30^\circ\).`],
          [sqrt(2, short), t`That uses the other special triangle, with angles of \(45^\circ\).`],
          [sqrt(3, 2 * short), t`That takes the hypotenuse as \(x\). The hypotenuse is \(2x\).`],
          [math`\frac{${short}}{\sqrt{3}}`, slip.dividesInstead(sqrt(3))],
        ],
        hints: [
          t`Find the triangle with \(30^\circ\) on the sheet. Which of its sides do you know?`,
        ],
        steps: [
          [sideRatio, math`2x = ${2 * short}`],
          [move.divide(2), math`x = ${short}`],
          [move.substitute(short, 'x'), math`AB = x\sqrt{3} = ${sqrt(3, short)}`],
        ],
        where: { x: short, AB: short * Math.sqrt(3) },
      };
    },
    check: (length, { figure }) => near(length, lengthOf(figure, 'AB')),
  }),

  numericChoice('build-a-surface-area', {
    difficulty: 2,
    build(draw) {
      const [radius, height] = draw.distinct(2, 3, 9);
      const [end, side] = [radius ** 2, 2 * radius * height];
      return {
        prompt: t`A closed right circular cylinder has a radius of ${radius} and a height of ${height}. What is its total surface area?`,
        answer: timesPi(side + 2 * end),
        wrong: [
          [timesPi(end * height), t`That is the volume. ${notVolume}`],
          [timesPi(side), t`That is only the side. Add the top and the bottom.`],
          [timesPi(side + end), t`That counts only one of the two circles.`],
          [timesPi(2 * end), t`That is only the top and the bottom. Add the side.`],
        ],
        hints: [t`The outside is two circles and one side. ${unroll}`],
        steps: [
          t`The top and the bottom each have an area of \(\pi(${radius})^2 = ${end}\pi\).`,
          [
            t`${unroll} Multiply that by the height.`,
            math`2\pi(${radius}) \times ${height} = ${side}\pi`,
          ],
          [
            t`Add the three parts.`,
            math`${end}\pi + ${end}\pi + ${side}\pi = ${side + 2 * end}\pi`,
          ],
        ],
      };
    },
    check: (area, { numbers: [radius, height] }) =>
      near(area / (2 * Math.PI * radius), radius + height),
  }),

  gridIn('two-formulas-at-once', {
    difficulty: 3,
    build(draw) {
      const x = draw.int(3, 12);
      const hidden = t`The height, the radius and \(AB\) make a right triangle. The height is opposite \(30^\circ\).`;
      return {
        prompt: t`A right circular cone has a volume of ${timesPi(x ** 3)}. Point \(A\) is its tip, and point \(B\) is on the edge of its base. Segment \(AB\) makes an angle of 30 degrees with the base. What is the length of \(AB\)?`,
        answer: 2 * x,
        wrong: [[x, t`That is the height of the cone. The hypotenuse \(AB\) is twice as long.`]],
        hints: [
          hidden,
          t`Write the height as \(x\) and the radius as \(x\sqrt{3}\). ${t`A cone has ${VOLUME.cone}.`}`,
        ],
        steps: [
          t`${hidden} ${sideRatio}`,
          [t`A cone has ${VOLUME.cone}.`, math`\frac{1}{3}\pi(x\sqrt{3})^2(x) = ${x ** 3}\pi`],
          [
            t`Since \((x\sqrt{3})^2 = 3x^2\), the 3 cancels the \(\frac{1}{3}\).`,
            math`\pi x^3 = ${x ** 3}\pi`,
          ],
          [t`${move.divide('\\pi')} Take the cube root.`, math`x = ${x}`],
          t`The hypotenuse is \(2x = ${2 * x}\).`,
        ],
        where: { x },
      };
    },
    check(slant, { numbers: [volume, degrees] }) {
      const angle = (degrees * Math.PI) / 180;
      const [radius, height] = [slant * Math.cos(angle), slant * Math.sin(angle)];
      return near((Math.PI * radius ** 2 * height) / 3, volume);
    },
  }),
];
