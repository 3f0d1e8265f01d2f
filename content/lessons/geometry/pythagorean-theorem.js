import {
  angleOf,
  lengthOf,
  rightTriangle,
  triangleFromSides,
} from '../../../src/figures/geometry/index.js';
import {
  ascending,
  ask,
  definition,
  gridIn,
  list,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  read,
  sqrt,
  t,
} from '../../kit/index.js';
import { askLength, isLength } from '../shared/angleFacts.js';
import {
  addsSquares,
  drawTriple,
  findHypotenuse,
  findLeg,
  forgetsRoot,
  hypotenuseLines,
  legLines,
  pythagoras,
  rightAngleAtB,
  rightTriangleFigure,
  sideIs,
  skipsSquares,
  triangleArea,
} from '../shared/rightTriangles.js';

export const needs = ['powers-and-roots', 'area-and-perimeter', 'multiplying-polynomials'];

export const story = {
  text: t`Your bus is about to leave from the far corner of a paved plaza. You could follow the
    sidewalk: 80 meters east and then 60 meters north. Or you could run straight
    across. The two routes make a right triangle, which is a triangle with a 90-degree corner. How long is
    the shortcut?`,
  picture: {
    kind: 'scene',
    description: t`A bus is 80 meters east and 60 meters north of a running teenager.`,
    backdrop: 'map',
    props: [
      { prop: 'teen', at: 11, up: 12, look: 4, pose: 'run', size: 0.6 },
      { prop: 'bus', at: 76, up: 56, size: 0.55 },
      { prop: 'tree', at: 24, up: 48, size: 0.4 },
    ],
    arrows: [
      { from: [20, 12], to: [76, 12], label: t`${80} m` },
      { from: [76, 12], to: [76, 54], label: t`${60} m` },
      { from: [20, 12], to: [76, 54], style: 'dotted', label: math`?` },
    ],
  },
};

const routes = (shortcut) =>
  rightTriangleFigure([80, 60], { AB: 80, BC: 60, AC: shortcut }, ['AC']);
const withSquares = (largest) => ({
  kind: 'geometry',
  description: t`A square stands on each side of the right triangle.`,
  points: {
    ...rightTriangle('ABC', 80, 60),
    D: [0, -80],
    E: [80, -80],
    F: [140, 0],
    G: [140, 60],
    H: [20, 140],
    I: [-60, 80],
  },
  polygons: [
    { of: 'ADEB', label: math`6400`, fill: true },
    { of: 'BFGC', label: math`3600`, fill: true },
    { of: 'ACHI', ...largest },
  ],
  angles: [{ of: 'ABC', right: true }],
});

export const worked = {
  where: { c: 100 },
  steps: [
    {
      caption: t`The two sides that make the right angle are the legs. The longest side, opposite the right angle, is the hypotenuse. Call it \(c\).`,
      figure: routes(math`c`),
    },
    {
      math: [math`80^2 = \changed{6400}`, math`60^2 = \changed{3600}`],
      caption: t`Draw a square on each side. Find the areas of the two smaller squares.`,
      figure: withSquares({ label: math`c^2`, dashed: true }),
    },
    {
      math: math`c^2 = 6400 + 3600 = \changed{10000}`,
      caption: t`Together, they have exactly the area of the big square. This is the Pythagorean theorem. It works in every right triangle.`,
      figure: withSquares({ label: math`10000`, fill: 'rust' }),
    },
    {
      math: math`c = \sqrt{10000} = \changed{100}`,
      caption: t`You want the side, not the area, so take the square root. The shortcut is 100 meters.`,
      figure: routes(100),
    },
    {
      math: [math`100^2 \changed{- 80^2} = 3600`, math`\sqrt{3600} = 60`],
      caption: t`What if a leg is missing instead? Start with the big square and subtract the one you know.`,
      figure: rightTriangleFigure([80, 60], { AB: 80, BC: 60, AC: 100 }, ['BC']),
    },
  ],
};

const whereIsHypotenuse = t`The hypotenuse is the longest side, opposite the right angle.`;

export const review = {
  points: [
    whereIsHypotenuse,
    t`With legs \(a\) and \(b\) and hypotenuse \(c\), ${definition`a^2 + b^2 = c^2`}.`,
    t`Add the squares to find the hypotenuse. Subtract them to find a leg.`,
  ],
  trap: t`Do not stop at the square of the side. Take the square root.`,
};

const expand = t`Multiply out the parentheses.`;

export const templates = [
  numericChoice('find-the-hypotenuse', {
    difficulty: 1,
    build(draw) {
      const [a, b, c] = drawTriple(draw, 4);
      draw.require(c <= 26);
      return {
        prompt: t`${rightAngleAtB} ${ask.valueOf('c')}`,
        figure: rightTriangleFigure([a, b], { AB: a, BC: b, AC: math`c` }),
        answer: c,
        wrong: [
          [a + b, skipsSquares],
          [c * c, forgetsRoot],
          [(c * c) / 2, t`That halves ${c * c} instead of taking its square root.`],
        ],
        hints: [t`Square each leg, then add.`],
        steps: [
          [pythagoras, math`c^2 = ${a}^2 + ${b}^2`, math`c^2 = ${a * a} + ${b * b} = ${c * c}`],
          [move.squareRoot, math`c = \sqrt{${c * c}} = ${c}`],
        ],
        where: { c },
      };
    },
    check: (c, { figure }) => near(c, lengthOf(figure, 'AC')),
  }),

  gridIn('find-a-leg', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [ground, h, wire] = drawTriple(draw, 5);
      draw.require(wire > 5 && wire <= 30);
      return {
        prompt: t`A straight wire ${wire} feet long joins the top of a vertical pole to level ground, ${ground} feet from the pole's base. What is the height of the pole, in feet?`,
        figure: rightTriangleFigure([ground, h], { AB: ground, BC: math`h`, AC: wire }),
        answer: h,
        wrong: [
          [h * h, forgetsRoot],
          [wire - ground, skipsSquares],
          [wire ** 2 + ground ** 2, addsSquares],
        ],
        hints: [t`The wire is the hypotenuse, so the pole is a leg.`],
        steps: [
          [pythagoras, math`h^2 + ${ground}^2 = ${wire}^2`],
          [move.subtract(math`${ground}^2`), math`h^2 = ${wire ** 2} - ${ground ** 2} = ${h * h}`],
          [move.squareRoot, math`h = \sqrt{${h * h}} = ${h}`],
        ],
        where: { h },
      };
    },
    check: (height, { figure }) => near(height, lengthOf(figure, 'BC')),
  }),

  multiSelect('which-are-right-triangles', {
    difficulty: 2,
    build(draw) {
      const [a, b, c] = ascending(drawTriple(draw, 4));
      const [short, long] = ascending(draw.sample([2, 3, 5, 7], 2));
      const start = draw.int(4, 7);
      const square = short ** 2 + long ** 2;
      draw.require(c <= 20);
      const misfit = (sides) => [
        list(sides),
        t`The squares do not match: \(${sides[0] ** 2} + ${sides[1] ** 2} \ne ${sides[2] ** 2}\).`,
      ];
      return {
        prompt: t`Select every set of lengths that makes a right triangle.`,
        answer: [list([a, b, c]), list([short, long, sqrt(square)])],
        wrong: [misfit([a + 1, b + 1, c + 1]), misfit([start, start + 2, start + 3])],
        hints: [t`${pythagoras} No other triangle does this, so test each set.`],
        steps: [
          t`Square the three lengths in each set.`,
          [
            t`In only two sets, the smaller squares add up to the largest.`,
            math`${a}^2 + ${b}^2 = ${c * c} = ${c}^2`,
            math`${short}^2 + ${long}^2 = ${square} = (\sqrt{${square}})^2`,
          ],
        ],
      };
    },
    check: (option) =>
      near(angleOf({ points: triangleFromSides('ABC', ...read(option).numbers) }, 'ABC'), 90),
  }),

  numericChoice('area-from-a-diagonal', {
    difficulty: 2,
    build(draw) {
      const side = draw.int(2, 8, 2);
      const diagonal = side + draw.int(2, 5);
      const square = diagonal ** 2 - side ** 2;
      return {
        prompt: t`A rectangle has a side of length ${side} and a diagonal of length ${diagonal}. What is the area of the rectangle?`,
        answer: sqrt(square, side),
        wrong: [
          [sqrt(diagonal ** 2 + side ** 2, side), addsSquares],
          [side * square, forgetsRoot],
          [side * diagonal, t`That uses the diagonal as a side.`],
          [sqrt(square), t`That is the other side, not the area.`],
        ],
        hints: [t`Sketch it. A diagonal joins opposite corners and makes two right triangles.`],
        steps: [
          [t`The diagonal is a hypotenuse. ${findLeg}`, ...legLines(diagonal, side)],
          [
            t`A rectangle's area is its length times its width.`,
            math`${side} \times ${sqrt(square)} = ${sqrt(square, side)}`,
          ],
        ],
      };
    },
    check: (area, { numbers: [side, diagonal] }) => near(Math.hypot(side, area / side), diagonal),
  }),

  numericChoice('shared-leg', {
    difficulty: 2,
    build(draw) {
      const [left, height, slant] = drawTriple(draw, 3);
      const right = draw.int(4, 12);
      draw.require(slant <= 17 && right !== left && right <= 1.5 * height && right >= height / 2);
      const inTriangle = (name) => t`Look at triangle \(${name}\).`;
      return {
        prompt: t`In the figure, \(\overline{CD}\) is perpendicular to \(\overline{AB}\). ${askLength('BC')}`,
        figure: {
          kind: 'geometry',
          description: t`Triangle \(ABC\) is cut in two by \(\overline{CD}\). ${sideIs('AC', slant)} ${sideIs('AD', left)} ${sideIs('DB', right)}`,
          points: { A: [-left, 0], B: [right, 0], C: [0, height], D: [0, 0] },
          names: 'ABCD',
          polygons: ['ABC'],
          segments: [
            'CD',
            { of: 'AC', label: slant },
            { of: 'AD', label: left },
            { of: 'DB', label: right },
          ],
          angles: [{ of: 'CDB', right: true }],
        },
        answer: sqrt(height ** 2 + right ** 2),
        wrong: [
          [height, isLength('CD')],
          [sqrt(slant ** 2 + left ** 2 + right ** 2), t`Check \(CD\). ${addsSquares}`],
          [height + right, skipsSquares],
          [height ** 2 + right ** 2, forgetsRoot],
        ],
        hints: [t`First find the side that the two right triangles share.`],
        steps: [
          [t`${inTriangle('ADC')} ${findLeg}`, ...legLines(slant, left)],
          [t`${inTriangle('BDC')} ${findHypotenuse}`, ...hypotenuseLines(height, right)],
        ],
      };
    },
    check: (length, { figure }) => near(length, lengthOf(figure, 'BC')),
  }),

  numericChoice('one-unknown-in-two-sides', {
    difficulty: 3,
    build(draw) {
      const [rest, height, x] = drawTriple(draw, 4);
      const base = rest + x;
      draw.require(base <= 4 * height && base <= 50);
      const nameSides = t`Call \(AD\) and \(DC\) both \(x\). Then \(DB\) is \(${base} - x\).`;
      const triangle = rightTriangleFigure([base, height], { BC: height });
      return {
        prompt: t`In the figure, \(D\) lies on \(\overline{AB}\), \(AB = ${base}\) and \(AD = DC\). ${askLength('AD')}`,
        figure: {
          ...triangle,
          points: { ...triangle.points, D: [x, 0] },
          names: 'ABCD',
          segments: [...triangle.segments, 'DC'],
        },
        answer: x,
        wrong: [
          [rest, isLength('DB')],
          [
            base / 2,
            t`That puts \(D\) halfway along \(\overline{AB}\). But \(AD\) equals \(DC\), not \(DB\).`,
          ],
          [height, isLength('BC')],
        ],
        hints: [nameSides, t`Use the Pythagorean theorem in triangle \(DBC\).`],
        steps: [
          nameSides,
          [pythagoras, math`x^2 = (${base} - x)^2 + ${height}^2`],
          [expand, math`x^2 = ${base ** 2} - ${2 * base}x + x^2 + ${height ** 2}`],
          [
            t`${move.subtract('x^2')} ${move.add(math`${2 * base}x`)}`,
            math`${2 * base}x = ${2 * base * x}`,
          ],
          [move.divide(2 * base), math`x = ${x}`],
        ],
        where: { x },
      };
    },
    check: (x, { figure }) => near(x, lengthOf({ points: { ...figure.points, D: [x, 0] } }, 'DC')),
  }),

  gridIn('area-without-the-legs', {
    difficulty: 3,
    build(draw) {
      const c = draw.int(11, 24);
      const legs = c + draw.int(2, 8, 2);
      const twiceProduct = legs ** 2 - c ** 2;
      draw.require(legs < c * Math.SQRT2);
      const a = (legs + Math.sqrt(2 * c * c - legs ** 2)) / 2;
      const nameLegs = t`Call the legs \(a\) and \(b\).`;
      return {
        prompt: t`A right triangle has a perimeter of ${legs + c} and a hypotenuse of length ${c}. What is the area of the triangle?`,
        answer: twiceProduct / 4,
        wrong: [
          [twiceProduct / 2, t`That is the product of the legs. ${triangleArea}`],
          [twiceProduct, t`That is twice the product of the legs. ${triangleArea}`],
        ],
        hints: [
          t`${nameLegs} What are \(a + b\) and \(a^2 + b^2\)?`,
          t`You need only the product \(ab\). It appears when you multiply out \((a + b)^2\).`,
        ],
        steps: [
          [
            t`${nameLegs} Take the hypotenuse away from the perimeter.`,
            math`a + b = ${legs + c} - ${c} = ${legs}`,
          ],
          [move.square, math`a^2 + b^2 + 2ab = ${legs ** 2}`],
          [pythagoras, math`${c}^2 + 2ab = ${legs ** 2}`],
          [
            t`${move.subtract(c * c)} ${move.divide(2)}`,
            math`2ab = ${twiceProduct}`,
            math`ab = ${twiceProduct / 2}`,
          ],
          [triangleArea, math`\frac{1}{2}ab = ${twiceProduct / 4}`],
        ],
        where: { a, b: legs - a },
      };
    },
    check(area, { numbers: [perimeter, c] }) {
      const angle = Math.asin((4 * area) / c ** 2) / 2;
      return near(c + c * Math.sin(angle) + c * Math.cos(angle), perimeter);
    },
  }),
];
