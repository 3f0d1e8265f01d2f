import { angleOf, lengthOf, rightTriangle } from '../../../src/figures/geometry/index.js';
import {
  ask,
  definition,
  frac,
  gridIn,
  holds,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  poly,
  slip,
  sqrt,
  t,
  valueOf,
} from '../../kit/index.js';
import { askLength, degrees, isLength, measuresOf, withCopy } from '../shared/angleFacts.js';
import { undoSteps } from '../shared/linearEquationSteps.js';
import {
  drawTriple,
  findHypotenuse,
  findLeg,
  hypotenuseLines,
  legLines,
  ratioRule,
  reducing,
  rightAngleAtB,
  rightTriangleFigure,
  triangleFitting,
  trig,
} from '../shared/rightTriangles.js';

export const needs = ['trig-ratios', 'similar-triangles'];

export const story = {
  text: t`Your club is building stairs for a tree house. Your model rises 3 feet along a sloping beam
    that is 5 feet long. The real stairs will be twice as large: 6 feet high, with a beam of 10 feet. A
    friend worries that they will be twice as steep. Does the sine of the bottom angle change? What does
    it tell you about the top angle?`,
  picture: {
    kind: 'scene',
    description: t`Model stairs 3 feet high stand beside real stairs 6 feet high.`,
    backdrop: 'park',
    props: [
      { prop: 'tree', at: 84, size: 1.05, behind: true },
      { prop: 'teen', at: 9, look: 7, pose: 'think', size: 0.65, says: t`Twice as steep?` },
      { prop: 'stairs', id: 'model', at: 30, rise: 3, run: 4, size: 0.42, label: t`${3} ft high` },
      { prop: 'stairs', id: 'real', at: 63, rise: 3, run: 4, size: 0.84, label: t`${6} ft high` },
    ],
  },
};

const similar = t`Triangle \(DEF\) is similar to triangle \(ABC\), where \(D\), \(E\) and \(F\) correspond to \(A\), \(B\) and \(C\).`;

function besideCopy(figure, copy, segments = []) {
  return {
    ...figure,
    description: t`${figure.description} ${similar}`,
    points: withCopy(figure.points, copy),
    names: 'ABCDEF',
    polygons: ['ABC', 'DEF'],
    segments: [...figure.segments, ...segments],
    angles: [...figure.angles, { of: 'DEF', right: true }],
  };
}

const model = (focus) => rightTriangleFigure([4, 3], { BC: 3, AC: 5 }, focus);
const bothStairs = (highlight) =>
  besideCopy(model(highlight ? [] : ['BC', 'AC']), { scale: 2 }, [
    { of: 'EF', label: 6, highlight },
    { of: 'DF', label: 10, highlight },
  ]);
const withAngles = (figure, ...names) => ({
  ...figure,
  angles: [...figure.angles, ...names.map((of) => ({ of, highlight: true }))],
});

const sameRatios = t`Matching angles of similar triangles have the same sine, cosine and tangent.`;
const complements = t`The sine of an angle equals the cosine of its complement.`;
const addToNinety = t`If the sine of one acute angle equals the cosine of another, the angles add up to \(90^\circ\).`;
const sharedLeg = t`The leg opposite \(A\) is adjacent to \(C\).`;

export const worked = {
  where: measuresOf(bothStairs(true).points, 'ABC', 'DEF'),
  steps: [
    {
      math: math`\sin A = \frac{3}{5}`,
      caption: t`Start with the model. ${ratioRule.sin}`,
      figure: bothStairs(false),
    },
    {
      math: math`\sin D = \frac{6}{10} = \changed{\frac{3}{5}}`,
      caption: t`Both sides double, so the ratio stays the same. The stairs are no steeper. ${sameRatios}`,
      figure: bothStairs(true),
    },
    {
      math: math`A + C = \changed{90^\circ}`,
      caption: t`The right angle leaves \(90^\circ\) for the other two, so each is acute: less than \(90^\circ\). Two angles with this sum are called complements.`,
      figure: withAngles(model(), 'CAB', 'ACB'),
    },
    {
      math: math`\changed{\cos C} = \frac{3}{5} = \sin A`,
      caption: t`Now look from the top angle. ${sharedLeg} ${ratioRule.cos}`,
      figure: withAngles(model(['BC', 'AC']), 'ACB'),
    },
    {
      math: math`\sin 37^\circ = \cos 53^\circ`,
      caption: t`Here the angles are about \(37^\circ\) and \(53^\circ\). ${complements}`,
      figure: rightTriangleFigure([4, 3], { BC: 3, AC: 5, A: 37, C: 53 }, ['A', 'C']),
    },
  ],
};

export const review = {
  points: [
    t`${sameRatios} Do not multiply them by the scale factor.`,
    t`${complements} In symbols, \(\sin x^\circ = \cos(90^\circ - x^\circ)\).`,
  ],
  trap: t`${definition`\sin A = \cos B`} does not say that the angles are equal. ${addToNinety}`,
};

const makesEqual = t`That makes the two angles equal. ${addToNinety}`;
const wrongTotal = t`That uses a total of ${degrees(180)}. ${addToNinety}`;
const angleMatches = (first, second) => t`Angle \(${first}\) matches angle \(${second}\).`;
const whichMatches = (angle) => t`Which angle of triangle \(ABC\) is equal to angle \(${angle}\)?`;
const measureBoth = (figure) => measuresOf(figure.points, 'ABC', 'DEF');

export const templates = [
  numericChoice('ratio-after-scaling', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [a, b, c] = drawTriple(draw);
      const scale = draw.int(2, 5);
      const [name, other] = draw.shuffle(['sin', 'cos']);
      draw.require(c < 30);
      const scalesOne = t`That scales only one side. Both sides in the ratio grow.`;
      return {
        prompt: t`A logo is a right triangle \(ABC\) with \(${trig(name, 'A')} = ${frac(a, c)}\). On a poster, each side is ${scale} times as long, and angle \(D\) corresponds to angle \(A\). ${ask.valueOf(trig(name, 'D'))}`,
        answer: frac(a, c),
        wrong: [
          [frac(a * scale, c), scalesOne],
          [frac(a, c * scale), scalesOne],
          [
            frac(a + scale, c + scale),
            t`That adds the same amount to each side. Scaling multiplies.`,
          ],
          [frac(b, c), slip.otherValue(trig(other, 'D'), trig(name, 'D'))],
        ],
        hints: [t`Does making a triangle larger change its angles?`],
        steps: [
          sameRatios,
          [
            t`The scale factor cancels.`,
            math`\frac{${scale} \times ${a}}{${scale} \times ${c}} = ${frac(a, c)}`,
          ],
        ],
      };
    },
    check: (ratio, { formulas: [given, asked] }) =>
      near(ratio, valueOf(asked, { D: triangleFitting(given).A })),
  }),

  gridIn('find-the-complement', {
    difficulty: 1,
    build(draw) {
      const angle = draw.int(11, 79);
      const [first, second] = draw.shuffle(['sin', 'cos']);
      return {
        prompt: [
          math`${trig(first, degrees(angle))} = ${trig(second, degrees('x'))}`,
          t`In the given equation, \(0 < x < 90\). ${ask.valueOf('x')}`,
        ],
        answer: 90 - angle,
        wrong: [
          [angle, makesEqual],
          [180 - angle, wrongTotal],
        ],
        hints: [complements],
        steps: [
          [addToNinety, math`x + ${angle} = 90`],
          [move.subtract(angle), math`x = ${90 - angle}`],
        ],
        where: { x: 90 - angle },
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  multiSelect('same-ratio-other-names', {
    difficulty: 2,
    build(draw) {
      const [name, other] = draw.shuffle(['sin', 'cos']);
      const [[angle, twin], [partner, partnerTwin]] = draw.shuffle(['AD', 'CF']);
      const figure = besideCopy(rightTriangleFigure(draw.shuffle([4, 3]), {}), {
        scale: 1.5,
        mirror: draw.pick([true, false]),
      });
      const target = trig(name, angle);
      const otherLeg = t`That equals ${trig(other, angle)}, which uses the other leg.`;
      return {
        prompt: t`${similar} ${ask.selectEquivalent(target)}`,
        figure,
        answer: [trig(name, twin), trig(other, partner), trig(other, partnerTwin)],
        wrong: [
          [trig(other, twin), otherLeg],
          [trig(name, partner), otherLeg],
        ],
        hints: [t`Find the angle that equals \(${angle}\), and the two that are its complements.`],
        steps: [
          [sameRatios, math`${target} = ${trig(name, twin)}`],
          [complements, math`${target} = ${trig(other, partner)} = ${trig(other, partnerTwin)}`],
        ],
        where: measureBoth(figure),
      };
    },
    check: (option, { formulas: [target], figure }) =>
      holds(`${option} = ${target}`, measureBoth(figure)),
  }),

  numericChoice('borrow-from-a-similar-triangle', {
    difficulty: 2,
    build(draw) {
      const [AB, BC, AC] = drawTriple(draw, 4);
      const [[name, leg], [other, otherLeg]] = draw.shuffle([
        ['sin', AB],
        ['cos', BC],
      ]);
      draw.require(AC < 30);
      const figure = besideCopy(rightTriangleFigure([AB, BC], { AB, BC }), {
        scale: 1.4,
        mirror: true,
      });
      const asked = trig(name, 'F');
      return {
        prompt: t`${similar} ${ask.valueOf(asked)}`,
        figure,
        answer: frac(leg, AC),
        wrong: [
          [frac(otherLeg, AC), slip.otherValue(trig(other, 'F'), asked)],
          [frac(AB, BC), slip.otherValue(trig('tan', 'F'), asked)],
          [frac(AC, leg), t`That ratio is upside down. ${ratioRule[name]}`],
        ],
        hints: [whichMatches('F')],
        steps: [
          t`${angleMatches('F', 'C')} ${sameRatios}`,
          [findHypotenuse, ...hypotenuseLines(AB, BC)],
          [ratioRule[name], math`${asked} = ${trig(name, 'C')} = ${reducing(leg, AC)}`],
        ],
        where: measureBoth(figure),
      };
    },
    check: (ratio, { formulas: [asked], figure }) =>
      near(ratio, valueOf(asked, measureBoth(figure))),
  }),

  numericChoice('angles-as-expressions', {
    difficulty: 2,
    build(draw) {
      const [a, c] = draw.distinct(2, 1, 5);
      const [x, b] = [draw.int(5, 16), draw.signed(2, 20)];
      const d = 90 - (a + c) * x - b;
      const ifEqual = (d - b) / (a - c);
      draw.require(Number.isInteger(ifEqual) && ifEqual > 0 && 90 % (a + c) === 0);
      draw.require(a * x + b > 5 && a * x + b < 85 && b + d !== 0);
      const [first, second] = [poly([a, b]), poly([c, d])];
      return {
        prompt: t`Acute angles \(P\) and \(Q\) measure \((${first})^\circ\) and \((${second})^\circ\). ${ask.ifThenValueOf(math`\sin P = \cos Q`, 'x')}`,
        answer: x,
        wrong: [
          [ifEqual, makesEqual],
          [x + 90 / (a + c), wrongTotal],
          [(a + c) * x, slip.stopsBeforeDividing(a + c)],
        ],
        hints: [complements],
        steps: [
          [addToNinety, math`(${first}) + (${second}) = 90`],
          [move.combine, math`${poly([a + c, b + d])} = 90`],
          ...undoSteps([a + c, b + d], 90),
        ],
        where: { x },
      };
    },
    check(x, { formulas: [first, second, equation] }) {
      const [P, Q] = [first, second].map((angle) => valueOf(angle, { x }));
      return Math.max(P, Q) < 90 && holds(equation, { P, Q });
    },
  }),

  gridIn('same-angle-in-disguise', {
    difficulty: 3,
    build(draw) {
      const [a, b, c] = [...draw.shuffle([3, 4]), 5];
      const scale = draw.int(1, 6);
      const [AD, CD, DB] = [b * b, a * b, a * a].map((length) => length * scale);
      const [AB, BC] = [AD + DB, a * c * scale];
      const points = { A: [-AD, 0], B: [DB, 0], C: [0, CD], D: [0, 0] };
      const sineIn = (triangle) => t`Use this sine in triangle \(${triangle}\).`;
      return {
        prompt: t`In the figure, angles \(ACB\) and \(CDB\) are right angles, \(AB = ${AB}\) and \(\sin(\angle BCD) = ${frac(a, c)}\). ${askLength('AD')}`,
        figure: {
          kind: 'geometry',
          description: t`Triangle \(ABC\) is cut in two by \(\overline{CD}\).`,
          points,
          names: 'ABCD',
          polygons: ['ABC'],
          segments: ['CD'],
          angles: [
            { of: 'ACB', right: true },
            { of: 'CDB', right: true },
          ],
        },
        answer: AD,
        wrong: [
          [DB, isLength('DB')],
          [BC, isLength('BC')],
          [b * c * scale, isLength('AC')],
          [CD, isLength('CD')],
        ],
        hints: [
          whichMatches('BCD'),
          t`Use the same sine twice: first for \(BC\), then for \(DB\).`,
        ],
        steps: [
          [
            t`Angles \(A\) and \(BCD\) are both complements of angle \(B\), so they are equal.`,
            math`\sin A = ${frac(a, c)}`,
          ],
          [t`${ratioRule.sin} ${sineIn('ABC')}`, math`BC = ${frac(a, c)} \times ${AB} = ${BC}`],
          [
            t`${sineIn('BCD')} Its hypotenuse is \(BC\).`,
            math`DB = ${frac(a, c)} \times ${BC} = ${DB}`,
          ],
          [t`Take that away from \(AB\).`, math`AD = ${AB} - ${DB} = ${AD}`],
        ],
        where: { A: angleOf({ points }, 'CAB'), AD, DB, BC },
      };
    },
    check: (length, { equations, figure }) =>
      near(length, lengthOf(figure, 'AD')) &&
      holds(equations, { AB: lengthOf(figure, 'AB'), BCD: angleOf(figure, 'BCD') }),
  }),

  numericChoice('hidden-like-terms', {
    difficulty: 3,
    build(draw) {
      const c = draw.pick([5, 7, 11]);
      const [a, first] = [draw.int(2, c - 2), draw.int(2, c - 2)];
      const square = c * c - a * a;
      const asked = trig('tan', 'C');
      const sine = frac(a, c);
      draw.require(c !== 5 || a === 2);
      return {
        prompt: t`${rightAngleAtB} ${ask.ifThenValueOf(math`${first}\sin A + ${c - first}\cos C = ${a}`, asked)}`,
        answer: sqrt(square, frac(1, a)),
        wrong: [
          [sqrt(square, frac(a, square)), slip.otherValue(trig('tan', 'A'), asked)],
          [sqrt(square, frac(1, c)), slip.otherValue(trig('sin', 'C'), asked)],
          [sine, slip.otherValue(trig('cos', 'C'), asked)],
        ],
        hints: [complements, t`Find \(\cos C\). Then sketch a triangle with that cosine.`],
        steps: [
          [
            t`${complements} ${move.substitute(trig('cos', 'C'), trig('sin', 'A'))}`,
            math`${first}\cos C + ${c - first}\cos C = ${a}`,
          ],
          [t`${move.combine} ${move.divide(c)}`, math`\cos C = ${sine}`],
          t`${ratioRule.cos} So sketch a triangle with \(BC = ${a}\) and \(AC = ${c}\).`,
          [findLeg, ...legLines(c, a)],
          [ratioRule.tan, math`\tan C = \frac{AB}{BC} = ${sqrt(square, frac(1, a))}`],
        ],
        where: measuresOf(rightTriangle('ABC', Math.sqrt(square), a), 'ABC'),
      };
    },
    check: (tangent, { equations }) =>
      holds(equations, measuresOf(rightTriangle('ABC', tangent, 1), 'ABC')),
  }),
];
