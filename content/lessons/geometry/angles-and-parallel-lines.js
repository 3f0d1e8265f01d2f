import { angleOf, polar } from '../../../src/figures/geometry/index.js';
import {
  ask,
  frac,
  gridIn,
  holds,
  lcm,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  slip,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  askAngle,
  correspondingAngles,
  crossedLines,
  degrees,
  letteredCrossings,
  letteredSizes,
  middleLetter,
  straightLine,
  twoCrossings,
  verticalAngles,
} from '../shared/angleFacts.js';

export const needs = ['two-step-equations', 'multi-step-equations'];

export const story = {
  text: t`You are helping to build a set for the school play. A ladder leans from the floor up to a
    level platform. It meets the floor at an angle of 65 degrees. You need a metal bracket for the
    corner under the platform, where the ladder joins it. You cannot reach that corner to measure it.
    What angle should the bracket have?`,
  picture: {
    kind: 'scene',
    description: t`On a stage, a ladder leans against a platform. It meets the floor at 65 degrees.`,
    backdrop: 'stage',
    props: [
      { prop: 'teen', at: 15, look: 3, pose: 'point', size: 0.5 },
      { prop: 'table', at: 68, size: 1.5, label: t`Level platform` },
      { prop: 'ladder', against: 'table', size: 0.75, rise: 15, run: 7, angle: degrees(65) },
    ],
  },
};

const ladderLines = (...angles) =>
  crossedLines(twoCrossings, { lower: 65 }, [{ of: 'PQD', label: 65 }, ...angles]);
const found = (of, label) => ({ of, label, highlight: true });

const smallAndLarge = t`With parallel lines, a small angle and a large angle add up to \(180^\circ\).`;
const alternateAngles = t`Between parallel lines, the two angles inside a zigzag are equal.`;
const onlyIfParallel = t`That is true only if the lines are parallel, and nothing says they are.`;

export const worked = {
  steps: [
    {
      caption: t`Line \(m\) is the platform and line \(n\) is the floor. They are parallel: they never meet. Matching arrows show that.`,
      figure: ladderLines(found('BPQ', degrees('x'))),
    },
    {
      caption: t`A line that crosses both, like the ladder, is a transversal. ${correspondingAngles} They are called corresponding angles.`,
      figure: ladderLines({ of: 'BPQ', label: degrees('x') }, found('EPB', 65)),
    },
    {
      math: math`x + 65 = \changed{180}`,
      caption: t`${straightLine} That is two square corners of \(90^\circ\). Here the line is the ladder.`,
      figure: ladderLines(found('BPQ', degrees('x')), found('EPB', 65)),
    },
    {
      math: math`x = 180 \changed{- 65} = \changed{115}`,
      caption: t`${move.subtract(65)} The bracket needs an angle of \(115^\circ\).`,
      figure: ladderLines(found('BPQ', 115), { of: 'EPB', label: 65 }),
    },
    {
      caption: t`${verticalAngles} So there are only two sizes here, one small and one large.`,
      figure: ladderLines(
        { of: 'BPQ', label: 115 },
        { of: 'EPB', label: 65 },
        found('APQ', 65),
        found('APE', 115),
      ),
    },
    {
      caption: t`${alternateAngles} They are called alternate interior angles.`,
      figure: {
        ...ladderLines(found('APQ', 65)),
        segments: ['AP', 'PQ', 'QD'].map((of) => ({ of, highlight: true })),
      },
    },
    {
      caption: t`Now tilt the platform. The lines are not parallel, and the two crossings no longer match.`,
      figure: crossedLines(twoCrossings, { lower: 65, upper: 77 }, [
        { of: 'PQD', label: 65 },
        found('EPB', 77),
      ]),
    },
  ],
  where: { x: 115 },
};

export const review = {
  points: [
    t`${straightLine} ${verticalAngles}`,
    t`${correspondingAngles} ${alternateAngles}`,
    t`${smallAndLarge} Such a pair is called supplementary.`,
  ],
  trap: t`Lines that look parallel may not be. Use the parallel rules only when the words or the arrows say so.`,
};

const areParallel = t`In the figure, lines \(m\) and \(n\) are parallel.`;
const notEqual = t`These two angles are not equal. They add up to \(180^\circ\).`;
const usesTotal = (total) => t`That makes the two angles add up to ${degrees(total)}.`;

/** Whether every labelled angle is drawn at the size that its label gives. */
const fitsDrawing = (figure, values) =>
  figure.angles.every(({ of, label }) => near(valueOf(String(label), values), angleOf(figure, of)));

/** Straight lines through O. Each is named by its two ends, and has a heading in degrees. */
function linesThroughO(headings) {
  const ends = Object.entries(headings).flatMap(([[first, second], heading]) => [
    [first, polar(5, heading)],
    [second, polar(-5, heading)],
  ]);
  return {
    kind: 'geometry',
    points: { O: [0, 0], ...Object.fromEntries(ends) },
    lines: Object.keys(headings),
  };
}

export const templates = [
  numericChoice('angle-at-the-other-crossing', {
    difficulty: 1,
    build(draw) {
      const given = 90 + draw.signed(14, 42, 2);
      const x = 180 - given;
      return {
        prompt: t`${areParallel} ${ask.valueOf('x')}`,
        figure: crossedLines(
          t`${twoCrossings} Between them, on its right, the angles are ${degrees('x')} and ${degrees(given)}.`,
          { lower: given },
          [
            { of: 'PQD', label: given },
            { of: 'BPQ', label: degrees('x') },
          ],
        ),
        answer: x,
        wrong: [
          [given, notEqual],
          [Math.abs(90 - given), t`That uses \(90^\circ\), a square corner. ${straightLine}`],
          draw.pick([
            [360 - given, t`${usesTotal(360)} ${straightLine}`],
            [90, t`That splits \(180^\circ\) in half. ${notEqual}`],
          ]),
        ],
        hints: [t`Copy the ${degrees(given)} to the same position at the upper crossing.`],
        steps: [
          t`${correspondingAngles} So the angle just above \(x^\circ\) is ${degrees(given)}.`,
          [straightLine, math`x = 180 - ${given} = ${x}`],
        ],
        where: { x },
      };
    },
    check: (x, { figure }) => fitsDrawing(figure, { x }),
  }),

  gridIn('vertical-angles', {
    difficulty: 1,
    build(draw) {
      const [size, extra] = [draw.int(56, 80), draw.int(5, 25)];
      const label = math`(x + ${extra})^\circ`;
      return {
        prompt: t`In the figure, two lines intersect. ${ask.valueOf('x')}`,
        figure: {
          ...linesThroughO({ AB: size / 2, CD: -size / 2 }),
          description: t`At a crossing, the angle on the left is ${degrees(size)} and the angle on the right is ${label}.`,
          angles: [
            { of: 'BOD', label: size },
            { of: 'AOC', label },
          ],
        },
        answer: size - extra,
        wrong: [
          [180 - size - extra, t`${usesTotal(180)} ${verticalAngles}`],
          [size + extra, slip.addsInstead(extra)],
          [size, slip.otherValue(math`x + ${extra}`, 'x')],
        ],
        hints: [t`Are the two angles side by side, or opposite each other?`],
        steps: [
          [verticalAngles, math`x + ${extra} = ${size}`],
          [move.subtract(extra), math`x = ${size - extra}`],
        ],
        where: { x: size - extra },
      };
    },
    check: (x, { figure }) => fitsDrawing(figure, { x }),
  }),

  multiSelect('what-must-be-true', {
    difficulty: 2,
    build(draw) {
      const given = draw.int(52, 74, 2);
      const other = 180 - given;
      return {
        prompt: t`In the figure, a line crosses lines \(m\) and \(n\). Select every statement that must be true.`,
        figure: letteredCrossings({ lower: given + 4, upper: given }),
        answer: [math`a = ${other}`, math`b = ${given}`, math`c + d = 180`],
        wrong: [
          [math`c = ${given}`, onlyIfParallel],
          [draw.pick([math`a + c = 180`, math`d = ${other}`]), onlyIfParallel],
        ],
        hints: [t`Does anything say that the lines are parallel?`],
        steps: [
          t`Nothing says that the lines are parallel, so compare only angles at the same crossing.`,
          [verticalAngles, math`b = ${given}`],
          [straightLine, math`a = 180 - ${given} = ${other}`, math`c + d = 180`],
        ],
        where: { a: other, b: given, c: given + 4, d: other - 4 },
      };
    },
    check: (statement, { figure }) => holds(statement, letteredSizes(figure)),
  }),

  numericChoice('angles-with-expressions', {
    difficulty: 2,
    build(draw) {
      const [a, b] = draw.sample([2, 3, 4, 5], 2);
      const [x, small] = [draw.int(12, 30), draw.int(55, 75)];
      const [first, second] = [small - a * x, 180 - small - b * x];
      const ifEqual = (second - first) / (a - b);
      draw.require(
        [first, second, first + second].every((part) => part !== 0 && Math.abs(part) < 50),
      );
      draw.require(Number.isInteger(ifEqual) && ifEqual > 0);
      const [lower, upper] = [math`(${a}x + ${first})`, math`(${b}x + ${second})`];
      const notX = t`That is the size of an angle, not the value of \(x\).`;
      return {
        prompt: t`${areParallel} ${ask.valueOf('x')}`,
        figure: crossedLines(
          t`${twoCrossings} Between them, on its right, the angles are ${degrees(upper)} and ${degrees(lower)}.`,
          { lower: small },
          [
            { of: 'PQD', label: degrees(lower) },
            { of: 'BPQ', label: degrees(upper) },
          ],
        ),
        answer: x,
        wrong: [
          [ifEqual, notEqual],
          [small, notX],
          [180 - small, notX],
        ],
        hints: [t`One angle is small and the other is large. Write an equation for their sum.`],
        steps: [
          [smallAndLarge, math`${lower} + ${upper} = 180`],
          [move.combine, math`${a + b}x + ${first + second} = 180`],
          [move.undoAdding(first + second), math`${a + b}x = ${(a + b) * x}`],
          [move.divide(a + b), math`x = ${x}`],
        ],
        where: { x },
      };
    },
    check: (x, { figure }) => fitsDrawing(figure, { x }),
  }),

  numericChoice('crossing-in-words', {
    difficulty: 2,
    story: true,
    build(draw) {
      const gap = draw.int(16, 76, 4);
      const x = (180 - gap) / 2;
      const nameAngles = t`Call the smaller angle \(x\). The larger is \(x + ${gap}\).`;
      return {
        prompt: t`Two straight roads cross, forming four corners. The angle at one corner is ${degrees(gap)} greater than the angle at the next corner. What is the measure, in degrees, of the larger angle?`,
        answer: x + gap,
        wrong: [
          [x, t`That is the smaller angle.`],
          [180 - gap, t`That treats ${degrees(gap)} as one of the angles. It is their difference.`],
          [(90 + gap) / 2, t`${usesTotal(90)} ${straightLine}`],
        ],
        hints: [nameAngles],
        steps: [
          [t`${nameAngles} ${straightLine}`, math`x + (x + ${gap}) = 180`],
          [t`${move.combine} ${move.subtract(gap)}`, math`2x = ${2 * x}`],
          t`So \(x = ${x}\), and the angle you need is \(${x} + ${gap} = ${x + gap}\).`,
        ],
        where: { x },
      };
    },
    check(larger, { numbers: [gap] }) {
      const roads = linesThroughO({ AB: 0, CD: larger });
      return near(angleOf(roads, 'AOC') - angleOf(roads, 'COB'), gap);
    },
  }),

  gridIn('bend-between-parallels', {
    difficulty: 3,
    build(draw) {
      const [x, times, top] = [draw.int(32, 50), draw.int(2, 4), draw.int(35, 60)];
      const bend = x + top;
      const extra = 180 - top - times * x;
      const gap = bend - 2 * x;
      draw.require(extra !== 0 && Math.abs(extra) < 40 && gap !== 0 && bend !== 90);
      const [atTop, atBend] = [math`(${times}x + ${extra})`, math`(2x + ${gap})`];
      const reach = (height, heading) =>
        polar(height / Math.sin((heading * Math.PI) / 180), heading);
      const [P, R] = [reach(3, top), reach(-3, -x)];
      const thirdLine = t`Draw a line through \(Q\) parallel to \(m\) and \(n\). It cuts angle \(PQR\) into two parts.`;
      return {
        prompt: t`${areParallel} ${askAngle('PQR')}`,
        figure: {
          kind: 'geometry',
          description: t`A path runs from \(P\) on line \(m\), down and left to \(Q\), then down and right to \(R\) on line \(n\). On its right are ${degrees(atTop)} at \(P\) and ${degrees(atBend)} at \(Q\). On its left is \(x^\circ\) at \(R\).`,
          points: { A: [-1.5, 3], B: [9.5, 3], C: [-1.5, -3], D: [9.5, -3], P, Q: [0, 0], R },
          names: 'PQR',
          lines: [
            { of: 'AB', label: math`m` },
            { of: 'CD', label: math`n` },
          ],
          segments: ['PQ', 'QR'],
          angles: [
            { of: 'QRC', label: degrees('x') },
            { of: 'QPB', label: degrees(atTop) },
            { of: 'PQR', label: degrees(atBend) },
          ],
        },
        answer: bend,
        wrong: [
          [x, slip.otherValue('x', math`2x + ${gap}`)],
          [180 - top, t`That is the marked angle at \(P\).`],
        ],
        hints: [
          t`${middleLetter} ${thirdLine}`,
          t`${alternateAngles} Write each part using \(x\).`,
        ],
        steps: [
          thirdLine,
          t`${alternateAngles} So the lower part is \(x\).`,
          [
            t`${smallAndLarge} That gives the upper part.`,
            math`180 - ${atTop} = ${180 - extra} - ${times}x`,
          ],
          [t`Add the parts.`, math`x + ${180 - extra} - ${times}x = 2x + ${gap}`],
          [
            t`Collect the \(x\) terms on one side and the numbers on the other.`,
            math`${(times + 1) * x} = ${times + 1}x`,
          ],
          t`So \(x = ${x}\), and the angle you need is \(2(${x}) + ${gap} = ${bend}\).`,
        ],
        where: { x },
      };
    },
    check: (size, { figure }) => near(size, angleOf(figure, 'PQR')),
  }),

  gridIn('three-lines-one-point', {
    difficulty: 3,
    build(draw) {
      const shares = draw.shuffle(
        draw.pick([
          [2, 3, 4],
          [3, 4, 5],
          [4, 5, 6],
          [3, 4, 8],
        ]),
      );
      const [x, y, z] = shares.map((share) => (180 * share) / sum(shares));
      const product = lcm(shares[0], lcm(shares[1], shares[2]));
      const [p, q, r] = shares.map((share) => product / share);
      const fillTheGap = t`The unmarked angle between \(x^\circ\) and \(y^\circ\) is opposite \(z^\circ\).`;
      const writeWithX = t`Write \(y\) and \(z\) using \(x\).`;
      return {
        prompt: t`In the figure, three lines intersect at one point. If \(${p}x = ${q}y = ${r}z\), what is the value of \(x\)?`,
        figure: {
          ...linesThroughO({ AB: 0, CD: x, EF: x + z }),
          description: t`Six angles surround a point. Every second one is marked: \(x^\circ\), \(y^\circ\) and \(z^\circ\).`,
          angles: [
            { of: 'AOC', label: degrees('x') },
            { of: 'EOB', label: degrees('y') },
            { of: 'DOF', label: degrees('z') },
          ],
        },
        answer: x,
        wrong: [
          [y, slip.otherValue('y', 'x')],
          [z, slip.otherValue('z', 'x')],
          [
            2 * x,
            t`That uses \(360^\circ\), but the three marked angles fill only half of a full turn.`,
          ],
        ],
        hints: [t`${fillTheGap} ${straightLine}`, writeWithX],
        steps: [
          t`${fillTheGap} ${verticalAngles}`,
          [straightLine, math`x + y + z = 180`],
          [
            t`${writeWithX} Divide \(${p}x\) by the number in front of each.`,
            math`y = ${frac(p, q)}x`,
            math`z = ${frac(p, r)}x`,
          ],
          [t`Put those into the sum.`, math`x + ${frac(p, q)}x + ${frac(p, r)}x = 180`],
          [move.combine, math`${frac(180, x)}x = 180`],
          [move.multiply(frac(x, 180)), math`x = ${x}`],
        ],
        where: { x, y, z },
      };
    },
    check(x, { figure, equations }) {
      const values = { x, y: angleOf(figure, 'EOB'), z: angleOf(figure, 'DOF') };
      return fitsDrawing(figure, values) && holds(equations, values);
    },
  }),
];
