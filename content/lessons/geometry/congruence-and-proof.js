import {
  angleOf,
  areaOf,
  heightOf,
  lengthOf,
  polar,
  transversal,
  triangleFromAngles,
  triangleFromSides,
} from '../../../src/figures/geometry/index.js';
import {
  ascending,
  gridIn,
  holds,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  range,
  solve,
  t,
} from '../../kit/index.js';
import {
  correspondingAngles,
  isLength,
  letteredCrossings,
  letteredSizes,
  measuresOf,
  straightLine,
  withCopy,
} from '../shared/angleFacts.js';

export const needs = ['similar-triangles', 'angles-and-parallel-lines'];

export const story = {
  text: t`The sail on your club's boat is torn, and you are ordering an exact copy. The sail is a
    triangle with edges of 8, 7 and 5 feet. One corner measures 60 degrees. The shop's order form has
    room for only three measurements, and each can be an edge or an angle. Which three make sure that
    the new sail fits?`,
  picture: {
    kind: 'scene',
    description: t`A teenager orders a sail with edges of 8, 7 and 5 feet.`,
    backdrop: 'beach',
    props: [
      { prop: 'teen', at: 20, look: 7, pose: 'phone', says: t`Which three?` },
      { prop: 'boat', at: 68, size: 1.6, label: t`8, 7 and 5 ft` },
    ],
  },
};

const sail = triangleFromSides('ABC', 8, 7, 5);
const sent = (labels) =>
  Object.entries(labels).map(([of, label]) => ({ of, label, highlight: true }));
const sailFigure = (description, parts) => ({
  kind: 'geometry',
  description,
  points: { ...sail, G: polar(3, 60) },
  polygons: ['ABC'],
  ...parts,
});

const threeSides = t`Three pairs of equal sides prove congruence (SSS).`;
const angleBetween = t`Two sides and the angle between them prove congruence (SAS).`;
const anglesAndSide = t`Two angles and a matching side prove congruence (ASA or AAS).`;
const anglesOnly = t`Equal angles prove only that triangles are similar. Their sizes may differ.`;
const notBetween = t`If the angle is not between the two sides, two different triangles may fit.`;
const similarBySides = t`Two sides with one scale factor, and equal angles between them, prove similarity.`;

export const worked = {
  steps: [
    {
      caption: t`Exact copies, with the same shape and size, are called congruent. Try sending the three angles. ${anglesOnly}`,
      figure: sailFigure(t`Two triangles with equal angles but different sizes.`, {
        points: withCopy(sail, { scale: 0.65 }),
        polygons: ['ABC', { of: 'DEF', fill: true }],
        angles: ['CAB', 'ABC', 'BCA', 'FDE', 'DEF', 'EFD'].map((of, index) => ({
          of,
          marks: (index % 3) + 1,
        })),
      }),
    },
    {
      caption: t`Send the three edges. They fit together in only one way. ${threeSides} Each S stands for a side.`,
      figure: sailFigure(t`A triangle with sides 8, 7 and 5.`, {
        segments: sent({ AB: 8, BC: 7, AC: 5 }),
      }),
    },
    {
      caption: t`Or send two edges and their corner. Only one length can then close the gap. ${angleBetween} The A stands for an angle.`,
      figure: sailFigure(t`Sides of 8 and 5 meet at 60 degrees.`, {
        segments: sent({ AB: 8, AC: 5 }),
        angles: sent({ CAB: 60 }),
      }),
    },
    {
      caption: t`Or let two angles fix the shape, and one edge fix the size. ${anglesAndSide}`,
      figure: sailFigure(t`A side of 8 lies between angles of 60 and 38 degrees.`, {
        segments: sent({ AB: 8 }),
        angles: sent({ CAB: 60, ABC: 38 }),
      }),
    },
    {
      caption: t`Now send 8, 7 and the same corner. The shop might cut the shaded sail! ${notBetween}`,
      figure: sailFigure(
        t`The side of 7 swings to two positions, making two different triangles.`,
        {
          polygons: ['ABC', { of: 'ABG', fill: true }],
          segments: sent({ AB: 8, BC: 7, BG: 7 }),
          angles: sent({ CAB: 60 }),
        },
      ),
    },
    {
      math: math`\frac{12}{8} = \frac{7.5}{5} = \changed{1.5}`,
      caption: t`What about a bigger sail of the same shape? ${similarBySides}`,
      figure: sailFigure(t`Sides of 8 and 5 meet at 60 degrees. ${t`So do sides of 12 and 7.5.`}`, {
        points: withCopy(sail, { scale: 1.5 }),
        polygons: ['ABC', 'DEF'],
        segments: sent({ AB: 8, AC: 5, DE: 12, DF: 7.5 }),
        angles: sent({ CAB: 60, FDE: 60 }),
      }),
    },
  ],
};

export const review = {
  points: [t`${threeSides} ${angleBetween}`, anglesAndSide, similarBySides],
  trap: t`${anglesOnly} ${notBetween}`,
};

const SIDES = { AB: 'DE', BC: 'EF', CA: 'FD' };
const COPIED_CORNERS = { A: 'D', B: 'E', C: 'F' };
const CORNERS = { A: ['CAB', 'FDE'], B: ['ABC', 'DEF'], C: ['BCA', 'EFD'] };

/** Triangles ABC and DEF, with matching marks on the named sides and angles. */
function markedPair(description, points, { sides, corners }) {
  return {
    kind: 'geometry',
    description,
    points,
    names: 'ABCDEF',
    polygons: ['ABC', 'DEF'],
    segments: sides.flatMap((side, index) =>
      [side, SIDES[side]].map((of) => ({ of, ticks: index + 1 })),
    ),
    angles: corners.flatMap((corner, index) =>
      CORNERS[corner].map((of) => ({ of, marks: index + 1 })),
    ),
  };
}

const sizeOf = (points, part) => (part.length === 2 ? lengthOf : angleOf)({ points }, part);
const sidesOf = (points, [a, b, c]) =>
  ascending([a + b, b + c, c + a].map((of) => sizeOf(points, of)));

/** The pairs of parts that a figure marks as equal. */
function marksIn({ segments, angles }) {
  const parts = [...segments, ...angles].map(({ of }) => of);
  return range(0, parts.length - 2, 2).map((index) => parts.slice(index, index + 2));
}

/** Searches shapes 5° apart, at two sizes, for a DEF that fits the facts but is no copy of ABC. */
function forcesCongruence({ A, B, C }, equalParts) {
  const base = sizeOf({ A, B }, 'AB');
  const shapes = range(5, 170, 5).flatMap((atD) => range(5, 175 - atD, 5).map((atE) => [atD, atE]));
  return shapes
    .flatMap((angles) => [base, 2 * base].map((size) => triangleFromAngles('DEF', ...angles, size)))
    .map((other) => ({ A, B, C, ...other }))
    .filter((points) =>
      equalParts.every((pair) => near(...pair.map((part) => sizeOf(points, part)))),
    )
    .every((points) => near(sidesOf(points, 'ABC'), sidesOf(points, 'DEF')));
}

/** With these angles BC is shorter than AB, so side-side-angle really does allow two triangles. */
const drawTriangle = (draw) => triangleFromAngles('ABC', draw.int(40, 50, 5), draw.int(55, 70, 5));

export const templates = [
  mcq('read-the-marks', {
    difficulty: 1,
    build(draw) {
      const verdicts = {
        SSS: t`Yes, by side-side-side`.means(3),
        SAS: t`Yes, by side-angle-side`.means(2),
        ASA: t`Yes, by angle-side-angle`.means(1),
        none: t`No, they may differ`.means('none'),
      };
      const [verdict, sides, corners, marked, rule] = draw.pick([
        ['SSS', ['AB', 'BC', 'CA'], [], t`The marks show three sides and no angles.`, threeSides],
        [
          'SAS',
          ['AB', 'CA'],
          ['A'],
          t`The marks show two sides and the angle between them.`,
          angleBetween,
        ],
        [
          'ASA',
          ['AB'],
          ['A', 'B'],
          t`The marks show two angles and the side between them.`,
          anglesAndSide,
        ],
        ['none', [], ['A', 'B', 'C'], t`The marks show three angles and no sides.`, anglesOnly],
        [
          'none',
          ['AB', 'BC'],
          ['A'],
          t`The marks show two sides and an angle that is not between them.`,
          notBetween,
        ],
      ]);
      const points = withCopy(triangleFromAngles('ABC', 45, 65), {
        mirror: draw.pick([true, false]),
      });
      const [first, second, third] = [
        ...sides.map((side) => math`${side} = ${SIDES[side]}`),
        ...corners.map((corner) => math`\angle ${corner} = \angle ${COPIED_CORNERS[corner]}`),
      ];
      const description = t`In triangles \(ABC\) and \(DEF\), ${first}, ${second} and ${third}.`;
      return {
        prompt: t`In the figure, matching marks show equal sides and equal angles. Are the marks sufficient to prove that the triangles are congruent?`,
        figure: { ...markedPair(description, points, { sides, corners }), notToScale: true },
        answer: verdicts[verdict],
        wrong: Object.keys(verdicts)
          .filter((other) => other !== verdict)
          .map((other) => [verdicts[other], t`${marked} ${rule}`]),
        hints: [t`Go around one triangle. Which parts are marked, and in what order?`],
        steps: [marked, rule],
      };
    },
    check(sidesUsed, { figure }) {
      const isProved = forcesCongruence(figure.points, marksIn(figure));
      return sidesUsed === (isProved ? figure.segments.length / 2 : 'none');
    },
  }),

  numericChoice('matching-parts', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [AB, BC, AC] = draw.distinct(3, 9, 15);
      const sides = [
        ['AB', 'DE', AB],
        ['BC', 'EF', BC],
        ['AC', 'DF', AC],
      ];
      const [[known, asked, length], ...others] = draw.shuffle(sides);
      const sameSize = t`In congruent triangles, matching sides are equal.`;
      return {
        prompt: t`Two pieces of a glass window, \(ABC\) and \(DEF\), are congruent triangles. Corners \(A\) and \(B\) correspond to \(D\) and \(E\). Lengths are shown in inches. How many inches long is \(\overline{${asked}}\)?`,
        figure: {
          kind: 'geometry',
          description: t`Two triangles, with \(AB = ${AB}\), \(BC = ${BC}\) and \(AC = ${AC}\).`,
          points: withCopy(triangleFromSides('ABC', AB, BC, AC), { mirror: true }),
          names: 'ABCDEF',
          polygons: ['ABC', 'DEF'].map((of) => ({ of, fill: true })),
          segments: sides.map(([of, , label]) => ({ of, label })),
        },
        answer: length,
        wrong: [
          ...others.map(([, name, size]) => [size, isLength(name)]),
          [AB + BC + AC, t`That is the whole perimeter.`],
        ],
        hints: [t`The order of the letters shows which corners match.`],
        steps: [
          t`Side \(${known}\) matches side \(${asked}\).`,
          [sameSize, math`${asked} = ${length}`],
        ],
        where: { [asked]: length },
      };
    },
    check: (length, { figure, text }) =>
      near(length, lengthOf(figure, text.match(/overline\{(\w+)/)[1])),
  }),

  mcq('one-more-fact', {
    difficulty: 2,
    build(draw) {
      const points = withCopy(drawTriangle(draw));
      const measures = measuresOf(points, 'ABC', 'DEF');
      draw.require(!near(measures.B, measures.C));
      const [answer, rule] = draw.pick([
        [math`AC = DF`.means(['AC', 'DF']), angleBetween],
        [math`\angle B = \angle E`.means(CORNERS.B), anglesAndSide],
        [math`\angle C = \angle F`.means(CORNERS.C), anglesAndSide],
      ]);
      const known = t`In triangles \(ABC\) and \(DEF\), \(AB = DE\) and \(\angle A = \angle D\).`;
      return {
        prompt: t`${known} Which additional fact is sufficient to prove that the triangles are congruent?`,
        figure: {
          ...markedPair(known, points, { sides: ['AB'], corners: ['A'] }),
          notToScale: true,
        },
        answer,
        wrong: [
          [math`BC = EF`.means(['BC', 'EF']), notBetween],
          [
            math`\angle B = \angle F`.means(['ABC', 'EFD']),
            t`That makes the triangles similar, but then \(AB\) matches \(DF\), which may have another length.`,
          ],
          [
            math`DE = EF`.means(['DE', 'EF']),
            t`That compares two sides of the same triangle. It does not link the two triangles.`,
          ],
        ],
        hints: [
          t`You have a side and an angle. Mark each choice on a sketch, and look for SAS, ASA or AAS.`,
        ],
        steps: [t`You have one side and the angle at its end. Add ${answer}.`, rule],
        where: measures,
      };
    },
    check: (pair, { figure }) => forcesCongruence(figure.points, [...marksIn(figure), pair]),
  }),

  mcq('enough-for-parallel', {
    difficulty: 2,
    build(draw) {
      const given = draw.int(52, 76, 2);
      const other = 180 - given;
      const alwaysTrue = t`That is true whether or not the lines are parallel.`;
      return {
        prompt: t`In the figure, a line crosses lines \(m\) and \(n\). Which additional fact is sufficient to prove that \(m\) and \(n\) are parallel?`,
        figure: {
          ...letteredCrossings({ lower: given, upper: given }),
          notToScale: true,
        },
        answer: math`d = ${other}`,
        wrong: [
          [draw.pick([math`a = ${other}`, math`b = ${given}`]), alwaysTrue],
          [math`c + d = 180`, alwaysTrue],
          [
            math`d = ${given}`,
            t`Then \(c\) would be ${other}, and the two crossings would not match.`,
          ],
        ],
        hints: [t`You need a fact that makes the lower crossing match the upper one.`],
        steps: [
          t`${straightLine} So if \(d = ${other}\), then \(c = 180 - ${other} = ${given}\).`,
          t`${correspondingAngles} The reverse is also true: equal angles there prove that the lines are parallel.`,
        ],
        where: { c: given, d: other },
      };
    },
    check(fact, { figure }) {
      const upper = figure.angles[0].label;
      const fitting = [upper, upper + 5, 180 - upper]
        .map((lower) => ({ points: transversal(lower, upper) }))
        .filter((drawn) => holds(fact, letteredSizes(drawn)));
      return fitting.every((drawn) => near(heightOf(drawn, 'ACD'), heightOf(drawn, 'BCD')));
    },
  }),

  orderSteps('order-a-proof', {
    difficulty: 2,
    conceptual: true,
    build(draw) {
      const names = draw.pick(['ABCDE', 'JKLMN', 'PQRST', 'VWXYZ']);
      const [a, b, c, d, e] = names;
      const halves = t`Segments \(${a + d}\) and \(${b + e}\) cut each other in half at \(${c}\).`;
      const lines = [
        t`The vertical angles at \(${c}\) are equal.`,
        t`The two triangles are congruent by SAS.`,
        t`The matching angles \(${a}\) and \(${d}\) are equal.`,
        t`Lines \(${a + b}\) and \(${e + d}\) are parallel.`,
      ];
      return {
        prompt: t`${halves} Put this proof in order, so that each line follows from the one before.`,
        figure: {
          kind: 'geometry',
          description: halves,
          points: { [a]: [-5, 2.5], [b]: [2, 2.5], [c]: [0, 0], [d]: [5, -2.5], [e]: [-2, -2.5] },
          names,
          polygons: [a + b + c, d + e + c],
          segments: [a, b, d, e].map((end, index) => ({ of: end + c, ticks: (index % 2) + 1 })),
        },
        answer: lines,
        hints: [
          t`You have two pairs of equal sides. What else do you know before proving anything?`,
        ],
        steps: [
          t`${lines[0]} ${angleBetween}`,
          t`Only now can you use other parts of the triangles. ${lines[2]}`,
          t`Equal angles inside a zigzag prove that the lines are parallel.`,
        ],
      };
    },
  }),

  mcq('enough-for-similar', {
    difficulty: 3,
    build(draw) {
      const [AB, AC, BC] = draw.pick([
        [8, 5, 7],
        [15, 8, 13],
        [15, 7, 13],
        [21, 16, 19],
      ]);
      const k = draw.int(2, 4);
      const findD = t`Find angle \(D\) first. Which two sides meet there?`;
      return {
        prompt: t`In triangle \(ABC\), \(AB = ${AB}\), \(AC = ${AC}\), \(BC = ${BC}\) and angle \(A\) measures \(60^\circ\). In triangle \(DEF\), \(DF = ${k * AB}\), and angles \(E\) and \(F\) add up to \(120^\circ\). Which additional fact is sufficient to prove that the triangles are similar?`,
        answer: math`DE = ${k * AC}`,
        wrong: [
          [
            math`EF = ${k * BC}`,
            t`${notBetween} Here \(DE\) could be ${k * AC} or ${k * (AB - AC)}.`,
          ],
          [
            math`DE = ${k * BC}`,
            t`That pairs the wrong sides. ${t`Side \(BC\) does not touch the \(60^\circ\) angle.`}`,
          ],
          [
            math`DE = ${AC + (k - 1) * AB}`,
            t`That adds the same amount to each side. Scaling multiplies.`,
          ],
        ],
        hints: [findD, t`${similarBySides} The corners need not match in alphabetical order.`],
        steps: [
          t`Angle \(D\) measures \(180 - 120 = 60\) degrees, like angle \(A\). Sides \(DF\) and \(DE\) meet there.`,
          [
            t`Side \(AB\) matches side \(DF\). ${t`Divide matching sides to get the scale factor.`}`,
            math`${k * AB} \div ${AB} = ${k}`,
          ],
          [similarBySides, math`DE = ${AC} \times ${k} = ${k * AC}`],
        ],
        where: { DE: k * AC },
      };
    },
    check(fact, { equations, numbers: [, otherAngles] }) {
      const lengthIn = (equation) => Number(equation.split('=')[1]);
      const [AB, AC, BC, DF] = equations.map(lengthIn);
      const cosine = Math.cos(((180 - otherAngles) * Math.PI) / 180);
      const fittingDE = fact.startsWith('DE')
        ? [lengthIn(fact)]
        : solve('x^2 + b^2 - 2bcx = a^2', { a: lengthIn(fact), b: DF, c: cosine });
      const shapeOf = (sides) => ascending(sides).map((side) => side / Math.max(...sides));
      return fittingDE
        .map((DE) => ({ D: [0, 0], E: polar(DE, 180 - otherAngles), F: [DF, 0] }))
        .every((points) => near(shapeOf(sidesOf(points, 'DEF')), shapeOf([AB, AC, BC])));
    },
  }),

  gridIn('hidden-congruent-pair', {
    difficulty: 3,
    build(draw) {
      const [x, gap] = [draw.int(4, 12, 2), draw.int(2, 7)];
      draw.require(gap < x);
      const [tall, whole] = [x + gap, 2 * x + gap];
      const area = (x * tall) / 2;
      const equalAngles = t`Angles \(BAC\) and \(DCE\) are equal: adding angle \(ACB\) to either one gives \(90^\circ\).`;
      const congruent = t`Triangle \(ABC\) is congruent to triangle \(CDE\).`;
      return {
        prompt: t`In the figure, \(C\) lies on \(\overline{BD}\), \(AC = CE\) and \(BD = ${whole}\). Side \(AB\) is ${gap} units longer than side \(DE\). What is the area, in square units, of triangle \(ABC\)?`,
        figure: {
          kind: 'geometry',
          description: t`Triangles \(ABC\) and \(CDE\) stand on one line. Angles \(B\), \(D\) and \(ACE\) are right angles.`,
          points: { A: [0, tall], B: [0, 0], C: [x, 0], D: [whole, 0], E: [whole, x] },
          names: 'ABCDE',
          polygons: ['ABC', 'CDE'],
          segments: ['AC', 'CE'].map((of) => ({ of, ticks: 1 })),
          angles: ['ABC', 'ACE', 'CDE'].map((of) => ({ of, right: true })),
        },
        answer: area,
        wrong: [
          [2 * area, t`That forgets to take half.`],
          [tall, isLength('AB')],
        ],
        hints: [
          equalAngles,
          t`${congruent} ${t`The order of the letters shows which corners match.`}`,
        ],
        steps: [
          t`In triangle \(ABC\), and along the line at \(C\), a right angle leaves \(90^\circ\) for the other two angles.`,
          equalAngles,
          t`${anglesAndSide} ${congruent}`,
          [
            t`Let \(DE = x\). Then \(BC = x\) and \(CD = AB = x + ${gap}\). Together they make \(BD\).`,
            math`x + (x + ${gap}) = ${whole}`,
          ],
          [t`${move.subtract(gap)} ${move.divide(2)}`, math`x = ${x}`],
          [
            t`A triangle's area is half of its base times its height.`,
            math`\frac{1}{2} \times ${x} \times ${tall} = ${area}`,
          ],
        ],
        where: { x, BC: x, DE: x, CD: tall, AB: tall },
      };
    },
    check(area, { figure, equations, numbers: [gap] }) {
      const drawn = { ...measuresOf(figure.points, 'ABC', 'CDE'), BD: lengthOf(figure, 'BD') };
      return (
        holds(equations, drawn) &&
        near(drawn.AB - drawn.DE, gap) &&
        near(area, areaOf(figure, 'ABC'))
      );
    },
  }),
];
