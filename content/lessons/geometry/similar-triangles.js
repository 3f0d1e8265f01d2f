import {
  along,
  angleOf,
  foot,
  lengthOf,
  rightTriangle,
  triangleFromAngles,
  triangleFromSides,
} from '../../../src/figures/geometry/index.js';
import { frac, gridIn, holds, matchPairs, math, near, numericChoice, t } from '../../kit/index.js';
import {
  askAngle,
  askLength,
  degrees,
  isAngle,
  isLength,
  measuresOf,
  verticalAngles,
  withCopy,
} from '../shared/angleFacts.js';

export const needs = ['triangle-angles', 'ratios-and-proportions', 'scale-factors'];

export const story = {
  text: t`Your kite is stuck at the top of a tree, and you want to know how high up it is. You cannot
    measure the tree, but you can measure shadows. You are 5 feet tall, and your shadow is 4 feet long.
    At the same moment, the tree's shadow is 12 feet long. How tall is the tree?`,
  picture: {
    kind: 'scene',
    description: t`A teenager 5 feet tall has a shadow of 4 feet. A tree has a shadow of 12 feet.`,
    backdrop: 'park',
    props: [
      { prop: 'shadow', id: 'short', at: 69, length: 13, width: t`${4} ft` },
      { prop: 'teen', at: 82, look: 1, size: 0.42, height: t`${5} ft` },
      { prop: 'shadow', id: 'long', at: 5, length: 39, width: t`${12} ft` },
      { prop: 'tree', at: 44, size: 1.11, behind: true },
      { prop: 'kite', at: 47, up: 39, size: 0.65 },
    ],
  },
};

const shadows = (height, highlighted = []) => ({
  kind: 'geometry',
  description: t`Two right triangles. The small one has base 4 and height 5. The large one has base 12.`,
  points: withCopy(rightTriangle('ABC', 4, 5), { scale: 3 }),
  names: 'ABCDEF',
  polygons: ['ABC', 'DEF'],
  segments: Object.entries({ AB: 4, BC: 5, DE: 12, EF: height }).map(([of, label]) => ({
    of,
    label,
    ...(highlighted.includes(of) && { highlight: true }),
  })),
  angles: [
    { of: 'ABC', right: true },
    { of: 'DEF', right: true },
    { of: 'CAB', marks: 1 },
    { of: 'FDE', marks: 1 },
  ],
});

const twoAngles = t`Triangles with two pairs of equal angles are similar.`;
const letterOrder = t`The order of the letters shows which corners match.`;
const sameAngles = t`Scaling changes the sides but not the angles.`;
const findFactor = t`Divide matching sides to get the scale factor.`;
const useFactor = t`Multiply the matching side by the scale factor.`;

export const worked = {
  where: { h: 15, A: 51, D: 51 },
  steps: [
    {
      caption: t`Each height, its shadow and a sunbeam make a triangle. Both have a right angle, and the sun meets the ground at the same angle.`,
      figure: shadows(math`h`),
    },
    {
      math: math`\triangle ABC \sim \triangle DEF`,
      caption: t`${twoAngles} One is a scaled copy of the other. The sign \(\sim\) means "is similar to".`,
    },
    {
      caption: t`${letterOrder} So \(AB\) matches, or corresponds to, \(DE\). They are the two shadows.`,
      figure: shadows(math`h`, ['AB', 'DE']),
    },
    { math: math`12 \div 4 = \changed{3}`, caption: findFactor },
    {
      math: math`h = 5 \times 3 = \changed{15}`,
      caption: t`${useFactor} The tree is 15 feet tall.`,
      figure: shadows(15, ['BC', 'EF']),
    },
    {
      math: math`\angle A = \angle D`,
      caption: t`${sameAngles} The sunbeam is no steeper at the tree. The sign \(\angle\) means "angle".`,
      figure: {
        ...shadows(15),
        angles: shadows(15).angles.map((angle) => ({ ...angle, highlight: true })),
      },
    },
  ],
};

export const review = {
  points: [twoAngles, t`${findFactor} ${useFactor}`, sameAngles],
  trap: t`A copy may be turned or flipped. Match sides by the equal angles or by the order of the letters, not by where they sit.`,
};

const areSimilar = (first, second) =>
  t`Triangle \(${first}\) is similar to triangle \(${second}\).`;
const matches = (first, second) => t`Side \(${first}\) matches side \(${second}\).`;
const wrongSides = t`That pairs the wrong sides.`;
const addsInstead = t`That adds the same amount to each side. Scaling multiplies.`;
const sharedAndRight = t`Both triangles have angle \(A\) and a right angle.`;

const sideLabels = (labels) => Object.entries(labels).map(([of, label]) => ({ of, label }));
const measures =
  (side) =>
  (length, { figure }) =>
    near(length, lengthOf(figure, side));

export const templates = [
  gridIn('matching-side', {
    difficulty: 1,
    build(draw) {
      const [base, side] = draw.distinct(2, 5, 9);
      const k = draw.int(2, 3);
      return {
        prompt: t`${areSimilar('ABC', 'DEF')} ${askLength('EF')}`,
        figure: {
          kind: 'geometry',
          description: t`Two triangles, with \(AB = ${base}\), \(BC = ${side}\) and \(DE = ${k * base}\).`,
          points: withCopy(triangleFromSides('ABC', base, side, Math.max(base, side) + 1), {
            scale: k,
          }),
          names: 'ABCDEF',
          polygons: ['ABC', 'DEF'],
          segments: sideLabels({ AB: base, BC: side, DE: k * base }),
        },
        answer: k * side,
        wrong: [
          [side + (k - 1) * base, addsInstead],
          [frac(k * base ** 2, side), t`${wrongSides} ${matches('AB', 'DE')}`],
        ],
        hints: [t`${matches('AB', 'DE')} ${findFactor}`],
        steps: [
          [t`${matches('AB', 'DE')} ${findFactor}`, math`${k * base} \div ${base} = ${k}`],
          [t`${matches('BC', 'EF')} ${useFactor}`, math`${side} \times ${k} = ${k * side}`],
        ],
      };
    },
    check: measures('EF'),
  }),

  numericChoice('angles-do-not-scale', {
    difficulty: 1,
    build(draw) {
      const k = draw.int(2, 3);
      const [atA, atB] = [draw.int(60, 85), k * draw.int(11, 19)];
      return {
        prompt: t`${areSimilar('ABC', 'DEF')} Angles \(A\) and \(B\) measure ${degrees(atA)} and ${degrees(atB)}, and correspond to angles \(D\) and \(E\). Side \(DE\) is ${k} times as long as \(AB\). ${askAngle('E')}`,
        answer: atB,
        wrong: [
          [k * atB, t`That scales the angle. ${sameAngles}`],
          [atA, isAngle('D')],
          [180 - atA - atB, isAngle('F')],
        ],
        hints: [t`When you zoom in on a triangle, do its corners get wider?`],
        steps: [sameAngles, t`Angle \(E\) matches angle \(B\), so it measures ${degrees(atB)}.`],
      };
    },
    check(size, { numbers: [atA, atB, scale] }) {
      const points = withCopy(triangleFromAngles('ABC', atA, atB), { scale });
      return near(size, angleOf({ points }, 'DEF'));
    },
  }),

  matchPairs('match-by-angles', {
    difficulty: 1,
    build(draw) {
      const [left, right] = [draw.int(45, 55, 5), draw.int(75, 85, 5)];
      const [a, b, c] = draw.shuffle([...'PQR']);
      draw.require(2 * left + right !== 180);
      const side = (...ends) => ends.sort().join('');
      const pairs = [
        ['AB', side(a, b)],
        ['BC', side(b, c)],
        ['AC', side(a, c)],
      ];
      return {
        prompt: t`The two triangles are similar. Match each side to its corresponding side.`,
        figure: {
          kind: 'geometry',
          description: t`Angles \(A\) and \(${a}\) measure ${degrees(left)}. Angles \(B\) and \(${b}\) measure ${degrees(right)}.`,
          points: withCopy(triangleFromAngles('ABC', left, right), {
            names: a + b + c,
            scale: 1.2,
            mirror: true,
          }),
          names: 'ABCPQR',
          polygons: ['ABC', 'PQR'],
          angles: [
            { of: 'CAB', label: left },
            { of: 'ABC', label: right },
            { of: c + a + b, label: left },
            { of: a + b + c, label: right },
          ],
        },
        answer: pairs.map((pair) => pair.map((name) => math`${name}`)),
        hints: [t`Match the corners first, by their equal angles.`],
        steps: [
          t`The equal angles match \(A\) with \(${a}\) and \(B\) with \(${b}\). That leaves \(C\) with \(${c}\).`,
          t`${matches(...pairs[0])} ${matches(...pairs[1])} ${matches(...pairs[2])}`,
        ],
      };
    },
    check(first, second, { figure }) {
      const rank = (name, sides) =>
        sides.filter((other) => lengthOf(figure, other) < lengthOf(figure, name)).length;
      return rank(first, ['AB', 'BC', 'AC']) === rank(second, ['PQ', 'QR', 'PR']);
    },
  }),

  numericChoice('triangle-inside-a-triangle', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [post, run, rest] = [draw.int(2, 6), draw.int(4, 10), draw.int(3, 12)];
      const whole = run + rest;
      const [k, height, partOnly] = [frac(whole, run), (post * whole) / run, (post * rest) / run];
      draw.require(Number.isInteger(height) && run !== rest && post < run && 2 * post >= run);
      return {
        prompt: t`A straight slide, \(\overline{AC}\), is held above level ground by two vertical posts, \(\overline{DE}\) and \(\overline{BC}\). The lengths shown are in feet. How many feet tall is the taller post?`,
        figure: {
          kind: 'geometry',
          description: t`Along the ground, \(AD = ${run}\) and \(DB = ${rest}\). The shorter post is \(DE = ${post}\).`,
          points: { ...rightTriangle('ABC', whole, height), D: [run, 0], E: [run, post] },
          names: 'ABCDE',
          polygons: ['ABC'],
          segments: sideLabels({ AD: run, DB: rest, DE: post }),
          angles: ['ADE', 'ABC'].map((of) => ({ of, right: true })),
        },
        answer: height,
        wrong: [
          [partOnly, t`That uses \(DB\), which is only part of a side. ${matches('AD', 'AB')}`],
          [post + rest, addsInstead],
          [frac(run * whole, post), t`${wrongSides} ${matches('AD', 'AB')}`],
        ],
        hints: [
          t`A small triangle sits inside a large one. How long is the large one's whole base?`,
        ],
        steps: [
          t`${sharedAndRight} ${areSimilar('ADE', 'ABC')}`,
          [t`${matches('AD', 'AB')} ${findFactor}`, math`\frac{${run} + ${rest}}{${run}} = ${k}`],
          [useFactor, math`${post} \times ${k} = ${height}`],
        ],
      };
    },
    check: measures('BC'),
  }),

  numericChoice('crossing-segments', {
    difficulty: 2,
    build(draw) {
      const [left, right] = draw.distinct(2, 4, 14, 2);
      const k = draw.pick([1.5, 2, 2.5]);
      const swapped = (k * left ** 2) / right;
      draw.require(Number.isInteger(2 * swapped) && Math.max(left / right, right / left) < 1.7);
      const { D, E, C } = triangleFromSides('EDC', 0.75 * k * (left + right), k * left, k * right);
      return {
        prompt: t`In the figure, \(\overline{AD}\) and \(\overline{BE}\) intersect at \(C\), and \(\overline{AB}\) is parallel to \(\overline{ED}\). ${askLength('CE')}`,
        figure: {
          kind: 'geometry',
          description: t`Two triangles, with \(AC = ${left}\), \(BC = ${right}\) and \(CD = ${k * left}\).`,
          points: { A: along(C, D, -1 / k), B: along(C, E, -1 / k), C, D, E },
          names: 'ABCDE',
          polygons: ['ABC', 'DEC'],
          segments: [
            ...sideLabels({ AC: left, BC: right, CD: k * left }),
            ...['AB', 'ED'].map((of) => ({ of, arrows: 1 })),
          ],
        },
        answer: k * right,
        wrong: [
          [swapped, t`${wrongSides} ${matches('CA', 'CD')}`],
          [right + (k - 1) * left, addsInstead],
          [(k + 1) * right, isLength('BE')],
        ],
        hints: [t`Use the parallel lines. Which angle is equal to angle \(A\)?`],
        steps: [
          t`The parallel lines make angles \(A\) and \(D\) equal. ${verticalAngles} ${areSimilar('ABC', 'DEC')}`,
          [t`${matches('CA', 'CD')} ${findFactor}`, math`${k * left} \div ${left} = ${k}`],
          [t`${matches('CB', 'CE')} ${useFactor}`, math`${right} \times ${k} = ${k * right}`],
        ],
      };
    },
    check: measures('CE'),
  }),

  gridIn('height-inside-a-right-triangle', {
    difficulty: 3,
    build(draw) {
      const [part, leg] = [draw.int(2, 18), draw.int(4, 30)];
      const whole = leg ** 2 / part;
      draw.require(Number.isInteger(whole) && part >= 0.5 * leg && part <= 0.8 * leg);
      const { A, B, C } = triangleFromSides('ABC', whole, Math.sqrt(whole ** 2 - leg ** 2), leg);
      const points = { A, B, C, D: foot(C, [A, B]) };
      return {
        prompt: t`In triangle \(ABC\), angle \(ACB\) is a right angle, and \(\overline{CD}\) is perpendicular to \(\overline{AB}\). If \(AC = ${leg}\) and \(AD = ${part}\), what is the length of \(\overline{DB}\)?`,
        figure: {
          kind: 'geometry',
          description: t`Triangle \(ABC\) is cut in two by \(\overline{CD}\).`,
          points,
          names: 'ABCD',
          polygons: ['ABC'],
          segments: ['CD', ...sideLabels({ AC: leg, AD: part })],
          angles: ['ACB', 'CDB'].map((of) => ({ of, right: true })),
        },
        answer: whole - part,
        wrong: [[whole, isLength('AB')]],
        hints: [
          t`Compare triangles \(ADC\) and \(ACB\). ${sharedAndRight}`,
          t`${matches('AD', 'AC')} ${matches('AC', 'AB')}`,
        ],
        steps: [
          t`${areSimilar('ADC', 'ACB')} ${sharedAndRight}`,
          [t`${matches('AD', 'AC')} ${findFactor}`, math`${leg} \div ${part} = ${frac(leg, part)}`],
          [
            t`${matches('AC', 'AB')} ${useFactor}`,
            math`AB = ${leg} \times ${frac(leg, part)} = ${whole}`,
          ],
          [t`Take away the part you know.`, math`${whole} - ${part} = ${whole - part}`],
        ],
        where: measuresOf(points, 'ABC'),
      };
    },
    check: measures('DB'),
  }),

  numericChoice('flipped-inside-a-triangle', {
    difficulty: 3,
    build(draw) {
      const [ad, ae] = draw.distinct(2, 4, 15);
      const k = draw.pick([2, 2.5, 3]);
      const [ab, ac] = [k * ae, k * ad];
      const asIfParallel = (ae * (ab - ad)) / ad;
      draw.require([ab, ac, 2 * asIfParallel].every(Number.isInteger));
      draw.require(Math.max(ad / ae, ae / ad) <= 1.5);
      const { A, B, C } = triangleFromSides('BCA', 0.6 * (ab + ac), ac, ab);
      const points = { A, B, C, D: along(A, B, ad / ab), E: along(A, C, ae / ac) };
      const notParallel = t`That treats \(\overline{DE}\) as parallel to \(\overline{BC}\). ${matches('AE', 'AB')}`;
      const shareAngle = t`The small and large triangles share angle \(A\), and the marked angles are equal.`;
      return {
        prompt: t`In the figure, angle \(ADE\) has the same measure as angle \(ACB\). If \(AD = ${ad}\), \(DB = ${ab - ad}\) and \(AE = ${ae}\), what is the length of \(\overline{EC}\)?`,
        figure: {
          kind: 'geometry',
          description: t`In triangle \(ABC\), a segment joins \(D\) on \(\overline{AB}\) to \(E\) on \(\overline{AC}\).`,
          points,
          names: 'ABCDE',
          polygons: ['ABC'],
          segments: ['DE'],
          angles: ['ADE', 'ACB'].map((of) => ({ of, marks: 1 })),
        },
        answer: ac - ae,
        wrong: [
          [asIfParallel, notParallel],
          [ac, isLength('AC')],
          [ab - ad, addsInstead],
        ],
        hints: [shareAngle, t`${areSimilar('ADE', 'ACB')} ${letterOrder}`],
        steps: [
          t`${shareAngle} ${areSimilar('ADE', 'ACB')}`,
          [t`${matches('AE', 'AB')} ${findFactor}`, math`\frac{${ad} + ${ab - ad}}{${ae}} = ${k}`],
          [t`${matches('AD', 'AC')} ${useFactor}`, math`AC = ${ad} \times ${k} = ${ac}`],
          [t`Take away the part you know.`, math`${ac} - ${ae} = ${ac - ae}`],
        ],
        where: measuresOf(points, 'ABC'),
      };
    },
    check(length, { figure, equations }) {
      const drawn = Object.fromEntries(['AD', 'DB', 'AE'].map((of) => [of, lengthOf(figure, of)]));
      return holds(equations, drawn) && near(length, lengthOf(figure, 'EC'));
    },
  }),
];
