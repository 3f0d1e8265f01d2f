import { areaOf, lengthOf, rectangle } from '../../../src/figures/geometry/index.js';
import {
  ask,
  equivalent,
  gridIn,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  poly,
  range,
  slip,
  solve,
  t,
  term,
  terms,
  valueOf,
} from '../../kit/index.js';
import {
  binomial,
  coefficientOf,
  isEquivalent,
  mistake,
  productOf,
  say,
} from '../shared/expressions.js';

export const needs = ['distributing', 'exponent-rules', 'adding-polynomials'];

export const story = {
  text: t`You help out at an animal shelter. The dogs play in a square yard, \(x\) meters on each
    side. The shelter plans to move the fence, making the yard 3 meters longer and 2 meters wider.
    You need to order grass for all of it. What is the area of the new yard?`,
  picture: {
    kind: 'scene',
    description: t`A teenager and a dog beside a yard that measures \(x + 3\) by \(x + 2\).`,
    backdrop: 'park',
    props: [
      { prop: 'teen', at: 12, look: 5, pose: 'wave' },
      { prop: 'dog', at: 31, size: 0.9 },
      {
        prop: 'plot',
        at: 62,
        size: 1.1,
        columns: 6,
        rows: 5,
        width: math`x + 3`,
        height: math`x + 2`,
      },
    ],
  },
};

const pieces = (rows, cells) => ({
  kind: 'areaModel',
  description: t`A rectangle cut into four pieces. Each piece is its row times its column.`,
  columns: [math`x`, 3],
  rows,
  cells,
});
const lit = (label) => ({ label, highlight: true });
const [square, strip, yardRows] = [math`x^2`, math`3x`, [math`x`, 2]];

const keepSigns = t`Each term keeps the sign in front of it.`;
const writeTwice = t`To square an expression, multiply it by itself.`;

export const worked = {
  steps: [
    {
      math: math`(x + 3)(x + 2)`,
      caption: t`Area is length times width. Cut the yard along the old fence lines to get four pieces.`,
      figure: pieces(yardRows, [
        [null, null],
        [null, null],
      ]),
    },
    {
      math: math`x(x + 3) = \changed{x^2 + 3x}`,
      caption: t`The top row is the old square and one new strip.`,
      figure: pieces(yardRows, [
        [lit(square), lit(strip)],
        [null, null],
      ]),
    },
    {
      math: math`2(x + 3) = \changed{2x + 6}`,
      caption: t`The bottom row is the other strip and a corner. Now each term of the length has multiplied each term of the width.`,
      figure: pieces(yardRows, [
        [square, strip],
        [lit(math`2x`), lit(6)],
      ]),
    },
    {
      math: [math`x^2 + 3x + 2x + 6`, math`= x^2 + \changed{5x} + 6`],
      caption: t`Add the four pieces to get the new area. The two strips are like terms, and they make the middle term.`,
      figure: pieces(yardRows, [
        [square, lit(strip)],
        [lit(math`2x`), 6],
      ]),
    },
    {
      math: math`(x + 3)(x - 2) = x^2 + \changed{x} - 6`,
      caption: t`What if the yard got 2 meters narrower instead? ${keepSigns} The middle term is now \(3x - 2x\).`,
      figure: pieces(
        [math`x`, -2],
        [
          [square, strip],
          [lit(math`-2x`), lit(-6)],
        ],
      ),
    },
    {
      math: math`(x + 3)^2 = x^2 + \changed{6x} + 9`,
      caption: t`What if both sides grew by 3? There are still four pieces. Writing \(x^2 + 9\) would leave both strips without grass.`,
      figure: pieces(
        [math`x`, 3],
        [
          [square, lit(strip)],
          [lit(strip), 9],
        ],
      ),
    },
  ],
};

export const review = {
  points: [
    t`${say.everyPair} ${keepSigns}`,
    [
      t`Three patterns are worth remembering.`,
      math`(a + b)^2 = a^2 + 2ab + b^2`,
      math`(a - b)^2 = a^2 - 2ab + b^2`,
      math`(a + b)(a - b) = a^2 - b^2`,
    ],
  ],
  trap: t`\((x + 3)^2\) is not \(x^2 + 9\). Write it as \((x + 3)(x + 3)\), and you will see the middle term.`,
};

const noMiddle = t`That leaves out the two products that make the middle term.`;
const collect = (power) => t`Add the products that give \(${power}\).`;
const whichPairs = (power) => t`Which pairs of terms multiply to give \(${power}\)?`;

const fourProducts = ([a, b], [c, d]) =>
  terms([a * c, { x: 2 }], [a * d, 'x'], [b * c, 'x'], b * d);

const expandingSteps = ([a, b], second) => [
  [
    say.everyPair,
    math`${a}x${binomial(...second)} + ${b}${binomial(...second)}`,
    math`= ${fourProducts([a, b], second)}`,
  ],
  [move.combine, math`= ${poly(productOf([a, b], second))}`],
];

export const templates = [
  mcq('four-products', {
    difficulty: 1,
    build(draw) {
      const [p, q] = draw.distinct(2, 2, 9);
      return {
        prompt: ask.equivalentTo(math`(x + ${p})(x - ${q})`),
        answer: poly([1, p - q, -p * q]),
        wrong: [
          [poly([1, 0, -p * q]), noMiddle],
          [poly([1, p + q, -p * q]), slip.losesMinus(term(-q, 'x'))],
          [poly([1, p - q, p * q]), slip.losesMinus(-p * q)],
          [poly([1, p + q, p * q]), slip.losesMinus(-q)],
        ],
        hints: [t`Multiply \(x - ${q}\) by \(x\), and then by \(${p}\). ${keepSigns}`],
        steps: expandingSteps([1, p], [1, -q]),
      };
    },
    check: isEquivalent,
  }),

  mcq('square-two-terms', {
    difficulty: 1,
    build(draw) {
      const [a, b] = [draw.int(1, 4), draw.signed(2, 7)];
      const factor = binomial(a, b);
      return {
        prompt: ask.equivalentTo(math`${factor}^2`),
        answer: poly([a * a, 2 * a * b, b * b]),
        wrong: [
          [poly([a * a, 0, b * b]), noMiddle],
          [poly([a * a, a * b, b * b]), mistake.oneProduct('x')],
          [poly([a * a, 2 * a * b, 2 * b]), t`That doubles \(${b}\) instead of squaring it.`],
        ],
        hints: [t`Write it as \(${factor}${factor}\), and find all four products.`],
        steps: [[writeTwice, math`${factor}${factor}`], ...expandingSteps([a, b], [a, b])],
      };
    },
    check: isEquivalent,
  }),

  matchPairs('follow-the-signs', {
    difficulty: 1,
    build(draw) {
      const n = draw.int(2, 9);
      const products = [
        [math`(x + ${n})^2`, [1, n], [1, n]],
        [math`(x - ${n})^2`, [1, -n], [1, -n]],
        [math`(x + ${n})(x - ${n})`, [1, n], [1, -n]],
        [math`(x + ${n})(${n} - x)`, [1, n], [-1, n]],
      ];
      return {
        prompt: ask.matchEquivalent,
        answer: products.map(([product, ...factors]) => [product, poly(productOf(...factors))]),
        hints: [t`Find the two \(x\) terms of each product. Do they add up or cancel?`],
        steps: products.map(([product, ...factors]) => [
          t`Multiply out ${product}.`,
          fourProducts(...factors),
          math`= ${poly(productOf(...factors))}`,
        ]),
      };
    },
    check: (left, right) => equivalent(left, right),
  }),

  gridIn('one-coefficient', {
    difficulty: 2,
    build(draw) {
      const [a, b] = [draw.int(2, 5), -draw.int(2, 6)];
      const [c, d, e] = [draw.int(2, 4), draw.signed(2, 9), draw.signed(1, 9)];
      const answer = a * d + b * c;
      return {
        prompt: t`The expression \(${binomial(a, b)}(${poly([c, d, e])})\) is equivalent to \(ax^3 + bx^2 + cx + d\), where \(a\), \(b\), \(c\) and \(d\) are constants. ${ask.valueOf('b')}`,
        answer,
        wrong: [
          [a * d, mistake.oneProduct(square)],
          [b * c, mistake.oneProduct(square)],
          [a * d - b * c, slip.losesMinus(b)],
          [a * e + b * d, slip.otherValue('c', 'b')],
        ],
        hints: [t`\(b\) is the coefficient of \(x^2\). ${whichPairs(square)}`],
        steps: [
          [
            t`Only two of the six products give \(x^2\).`,
            math`(${a}x)(${d}x) = ${a * d}x^2`,
            math`(${b})(${c}x^2) = ${b * c}x^2`,
          ],
          [t`\(b\) is the coefficient of \(x^2\).`, math`b = ${a * d} + ${b * c} = ${answer}`],
        ],
        where: { b: answer },
      };
    },
    check: (b, { formulas: [product] }) => near(b, coefficientOf(product, 2)),
  }),

  mcq('area-around-a-square', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [p, q, r] = [draw.int(1, 5), draw.int(3, 6), draw.int(2, 4)];
      const x = 12;
      const [width, height, side] = [2 * x + p, x + q, x - r];
      const [a, b, c] = productOf([2, p], [1, q]);
      const [whole, patio] = [poly([a, b, c]), poly([1, -2 * r, r * r])];
      const answer = poly([1, b + 2 * r, c - r * r]);
      return {
        prompt: t`The figure shows a rectangular yard with a square patio in one corner. Lengths are in meters. The shaded part is grass. Which expression represents the area of the grass, in square meters?`,
        figure: {
          kind: 'geometry',
          description: t`A rectangle, ${poly([2, p])} by ${poly([1, q])}, shaded except for a square with side ${poly([1, -r])}.`,
          points: { ...rectangle('ABCD', width, height), ...rectangle('AEFG', side, side) },
          polygons: ['ABCD', { of: 'EBCDGF', fill: true }],
          segments: [
            { of: 'DC', label: poly([2, p]) },
            { of: 'BC', label: poly([1, q]) },
            { of: 'AE', label: poly([1, -r]) },
          ],
        },
        answer,
        wrong: [
          [poly([1, b - 2 * r, c + r * r]), mistake.subtractsFirstOnly],
          [poly([1, b, c - r * r]), t`That leaves out the middle term of \((x - ${r})^2\).`],
          [whole, t`That is the whole yard, including the patio.`],
        ],
        hints: [t`Find the area of the whole yard. Subtract the area of the patio.`],
        steps: [
          [
            t`Find the area of the whole yard.`,
            math`(2x + ${p})(x + ${q})`,
            math`= ${fourProducts([2, p], [1, q])}`,
            math`= ${whole}`,
          ],
          [t`Find the area of the patio.`, math`(x - ${r})^2 = ${patio}`],
          [
            t`Subtract the area of the patio. ${say.flipSigns}`,
            math`${whole} - (${patio})`,
            math`= ${answer}`,
          ],
        ],
      };
    },
    check(area, { figure }) {
      const x = lengthOf(figure, 'BC') - valueOf(figure.segments[1].label, { x: 0 });
      return near(valueOf(area, { x }), areaOf(figure, 'EBCDGF'));
    },
  }),

  gridIn('square-what-is-given', {
    difficulty: 3,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 5);
      const [gap, product] = [draw.int(4, 11), draw.int(2, 6)];
      const [difference, squares] = [math`${a}x - ${b}y`, math`${a * a}x^2 + ${b * b}y^2`];
      const middle = 2 * a * b * product;
      const answer = gap ** 2 + middle;
      const x = (gap + Math.sqrt(gap ** 2 + 2 * middle)) / (2 * a);
      return {
        prompt: t`If \(${difference} = ${gap}\) and \(xy = ${product}\), what is the value of ${squares}?`,
        answer,
        wrong: [
          [gap ** 2, noMiddle],
          [gap ** 2 - middle, slip.subtractsInstead(middle)],
          [gap ** 2 + middle / 2, mistake.oneProduct('xy')],
        ],
        hints: [
          t`You do not need \(x\) or \(y\). What can you do to ${difference} to make ${squares} appear?`,
          t`Square both sides of the first equation. The middle term is a multiple of \(xy\).`,
        ],
        steps: [
          [t`Square both sides of the first equation.`, math`(${difference})^2 = ${gap ** 2}`],
          [say.expand, math`${a * a}x^2 - ${2 * a * b}xy + ${b * b}y^2 = ${gap ** 2}`],
          [
            move.substitute(product, 'xy'),
            math`${a * a}x^2 - ${middle} + ${b * b}y^2 = ${gap ** 2}`,
          ],
          [move.add(middle), math`${squares} = ${answer}`],
        ],
        where: { x, y: product / x },
      };
    },
    check(value, { formulas: [line, product, squares] }) {
      const y = `y = (${product.split('=')[1]}) / x`;
      const [x] = solve(line, { y });
      return near(value, valueOf(squares, { x, y }));
    },
  }),

  numericChoice('term-that-vanishes', {
    difficulty: 3,
    build(draw) {
      const [k, a, c, d] = [
        draw.signed(2, 6),
        draw.signed(2, 5),
        draw.int(2, 3),
        draw.signed(2, 5),
      ];
      const e = -(k * d + a * c);
      const answer = k * e + a * d;
      draw.require(Math.abs(e) > 1 && Math.abs(e) < 13 && answer !== 0);
      return {
        prompt: t`When \((x^2 + kx + ${a})(${poly([c, d, e])})\) is multiplied out and like terms are combined, there is no \(x^2\) term. If \(k\) is a constant, what is the coefficient of \(x\)?`,
        answer,
        wrong: [
          [k, t`That is the value of \(k\). Use it to find the coefficient.`],
          [k * e, mistake.oneProduct('x')],
          [a * d, mistake.oneProduct('x')],
          [a * d - k * e, t`That uses \(${-k}\) for \(k\), which has the wrong sign.`],
        ],
        hints: [
          t`${whichPairs(square)} There are three.`,
          t`Their coefficients must add to 0. That gives you \(k\).`,
        ],
        steps: [
          [collect(square), math`${e}x^2 + ${d}kx^2 + ${a * c}x^2`],
          [t`Their coefficients must add to 0.`, math`${d}k + ${e + a * c} = 0`, math`k = ${k}`],
          [collect('x'), math`${e}kx + ${a * d}x`],
          [move.substitute(k, 'k'), math`${e}(${k}) + ${a * d} = ${answer}`],
        ],
        where: { k },
      };
    },
    check(value, { formulas: [product] }) {
      const k = range(-9, 9).find((each) => near(coefficientOf(product, 2, { k: each }), 0));
      return near(value, coefficientOf(product, 1, { k }));
    },
  }),
];
