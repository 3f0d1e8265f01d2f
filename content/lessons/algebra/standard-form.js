import {
  ascending,
  ask,
  definition,
  frac,
  gridIn,
  holds,
  list,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  point,
  slip,
  solve,
  t,
  valueOf,
} from '../../kit/index.js';
import { graphThrough, slopeStep, tableOfValues } from '../shared/linearFunctions.js';
import {
  coprimePair,
  fits,
  mistake,
  say,
  slopeOf,
  standardForm,
  stepsToYAlone,
  xAt,
  yAt,
} from '../shared/linesAndInequalities.js';

export const needs = ['two-step-equations', 'slope', 'slope-intercept-form'];

export const story = {
  text: t`Your basketball team has 24 points at halftime. Every point came from a close shot, worth
    2 points, or a long shot, worth 3. You counted 6 close shots, but you lost track of the long
    ones. How many long shots went in? What other ways are there to score 24?`,
  picture: {
    kind: 'scene',
    description: t`A player shoots at a hoop. Shots are worth 2 or 3 points, and the scoreboard shows 24.`,
    backdrop: 'court',
    props: [
      { prop: 'teen', at: 16, pose: 'cheer', look: 4 },
      { prop: 'basketball', at: 46, up: 28, label: t`2 or 3 points` },
      { prop: 'scoreboard', at: 46, up: 44, text: t`24 points` },
      { prop: 'hoop', at: 86 },
    ],
  },
};

const shotsGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 18], step: 3, title: t`Close shots` },
  y: { range: [0, 12], step: 2, title: t`Long shots` },
  ...parts,
});

const waysToScore = (...points) =>
  shotsGraph(t`A falling line, marked at ${list(points.map((at) => point(...at)))}.`, {
    curves: ['2x+3y=24'],
    points: points.map((at) => ({ at, coordinates: true })),
  });

const generalForm = definition`Ax + By = C`;

export const worked = {
  given: math`2x + 3y = 24`,
  where: [
    { x: 6, y: 4 },
    { x: 12, y: 0 },
    { x: 0, y: 8 },
  ],
  steps: [
    {
      math: math`2x + 3y = 24`,
      caption: t`Call the close shots \(x\) and the long shots \(y\). This shape, ${generalForm}, is called standard form.`,
    },
    {
      math: math`2(\changed{6}) + 3y = 24`,
      caption: t`${move.substitute(6, 'x')} The close shots made 12 points.`,
    },
    {
      math: [math`3y = 12`, math`y = \changed{4}`],
      caption: t`Subtract 12, then divide by 3. So 4 long shots went in.`,
      figure: waysToScore([6, 4]),
    },
    {
      math: [math`2x + 3(\changed{0}) = 24`, math`x = 12`],
      caption: t`With no long shots, \(y\) is 0. The point \((12, 0)\) is the \(x\)-intercept, where the line meets the \(x\)-axis.`,
      figure: waysToScore([6, 4], [12, 0]),
    },
    {
      math: [math`2(\changed{0}) + 3y = 24`, math`y = 8`],
      caption: t`With no close shots, \(x\) is 0. That gives the \(y\)-intercept, \((0, 8)\).`,
      figure: waysToScore([6, 4], [12, 0], [0, 8]),
    },
    {
      math: math`3y = \changed{-2x} + 24`,
      caption: t`To see the slope, get \(y\) alone. ${move.subtract('2x')}`,
    },
    {
      math: math`y = \changed{-\frac{2}{3}}x + 8`,
      caption: t`${move.divide(3)} ${say.slopeIs(frac(-2, 3))} For 3 more close shots, you need 2 fewer long ones.`,
    },
    {
      caption: t`Each score has its own line. Find the one that passes through \((6, 6)\).`,
      figure: shotsGraph(t`A line whose total you set, and a target at \((6, 6)\).`, {
        curves: ['2x+3y=c'],
        points: [{ at: [6, 6], coordinates: true }],
        sliders: [{ name: 'c', range: [6, 36], step: 6, start: 24, label: t`Score` }],
        goal: {
          prompt: t`Find the score for 6 shots of each kind.`,
          when: { c: 30 },
          found: t`It is 30. Both intercepts moved, but the slope stayed the same.`,
        },
      }),
    },
  ],
};

const slopeRule = t`The slope of ${generalForm} is \(-\frac{A}{B}\).`;

export const review = {
  points: [
    t`If you know one letter, put in its value and solve for the other.`,
    t`To find an intercept, make the other letter 0. ${say.onXAxis} ${say.onYAxis}`,
    slopeRule,
  ],
  trap: t`The number in front of \(x\) is the slope only when \(y\) is alone.`,
};

const zeroForWrongLetter = t`That puts 0 in place of the wrong letter.`;

/** A line in standard form whose intercepts, `p` across and `q` up, are integers. */
function drawLine(draw) {
  const [a, size] = coprimePair(draw, 2, 7);
  const [b, scale] = [size * draw.pick([-1, 1]), draw.int(2, 4)];
  return { a, b, c: a * size * scale, p: size * scale, q: a * Math.sign(b) * scale };
}

const findXIntercept = ({ a, b, c, p }) => [
  say.onXAxis,
  math`${a}x + ${b}(0) = ${c}`,
  math`x = ${c} \div ${a} = ${p}`,
];
const findYIntercept = ({ a, b, c, q }) => [
  say.onYAxis,
  math`${a}(0) + ${b}y = ${c}`,
  math`y = ${c} \div ${b} = ${q}`,
];

export const templates = [
  gridIn('one-amount-from-the-other', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [a, b] = [draw.int(2, 4), draw.int(6, 10, 2)];
      const [x, y] = draw.distinct(2, 3, 12);
      const total = a * x + b * y;
      return {
        prompt: t`The equation ${standardForm([a, b, total])} counts the seats in a cafe with \(x\) small tables and \(y\) large tables. If there are ${x} small tables, how many large tables are there?`,
        answer: y,
        wrong: [[b * y, slip.stopsBeforeDividing(b)]],
        hints: [move.substitute(x, 'x')],
        steps: [
          [move.substitute(x, 'x'), math`${a}(${x}) + ${b}y = ${total}`],
          [move.subtract(a * x), math`${b}y = ${b * y}`],
          [move.divide(b), math`y = ${y}`],
        ],
        where: { x, y },
      };
    },
    check: (y, { equations, numbers: [x] }) => holds(equations, { x, y }),
  }),

  mcq('x-intercept', {
    difficulty: 1,
    build(draw) {
      const line = drawLine(draw);
      const { a, b, c, p, q } = line;
      return {
        prompt: t`What is the \(x\)-intercept of the graph of ${standardForm([a, b, c])} in the \(xy\)-plane?`,
        answer: point(p, 0),
        wrong: [
          [point(q, 0), t`${zeroForWrongLetter} ${say.onXAxis}`],
          [point(c, 0), slip.stopsBeforeDividing(a)],
          [point(0, q), t`That is the \(y\)-intercept. ${say.onXAxis}`],
        ],
        hints: [t`${say.onXAxis} ${move.substitute(0, 'y')}`],
        steps: [findXIntercept(line), t`The \(x\)-intercept is ${point(p, 0)}.`],
        where: { x: p },
      };
    },
    check: (option, { equations }) => valueOf(option)[1] === 0 && fits(equations, valueOf(option)),
  }),

  numericChoice('slope-from-standard-form', {
    difficulty: 2,
    build(draw) {
      const { a, b, c } = drawLine(draw);
      const slope = frac(-a, b);
      return {
        prompt: t`What is the slope of the graph of ${standardForm([a, b, c])} in the \(xy\)-plane?`,
        answer: slope,
        wrong: [
          [a, review.trap],
          [-a, slip.stopsBeforeDividing(b)],
          [slope.neg(), mistake.movesTermWithSign],
          [slope.inverse(), t`That gets \(x\) alone instead of \(y\).`],
        ],
        hints: [say.getYAlone],
        steps: [...stepsToYAlone([a, b, c]), say.slopeIs(slope)],
      };
    },
    check: (slope, { equations: [line] }) => near(slope, slopeOf(line)),
  }),

  matchPairs('three-facts-of-a-line', {
    difficulty: 2,
    build(draw) {
      const line = drawLine(draw);
      const { a, b, c, p, q } = line;
      return {
        prompt: t`Match each feature of the line ${standardForm([a, b, c])} to its value.`,
        answer: [
          [t`\(x\) at the \(x\)-intercept`.means((equation) => xAt(equation, 0)), p],
          [t`\(y\) at the \(y\)-intercept`.means((equation) => yAt(equation, 0)), q],
          [t`Slope`.means(slopeOf), frac(-a, b)],
        ],
        hints: [t`To find an intercept, make the other letter 0.`],
        steps: [
          findXIntercept(line),
          findYIntercept(line),
          t`${slopeRule} ${say.slopeIs(frac(-a, b))}`,
        ],
        where: { x: p, y: q },
      };
    },
    check: (measure, value, { equations: [line] }) => near(measure(line), valueOf(value)),
  }),

  mcq('equation-from-intercepts', {
    difficulty: 2,
    build(draw) {
      const [p, q] = coprimePair(draw, 2, 5).map((size) => size * draw.pick([-1, 1]));
      const [a, b, c] = [q, p, p * q].map((value) => value * Math.sign(q));
      const crossesAt = (x, y) =>
        t`That line crosses the axes at ${point(x, 0)} and ${point(0, y)}.`;
      const swapped = (sign) => standardForm([b, sign * a, c].map((value) => value * Math.sign(b)));
      return {
        prompt: ask.equationOfGraph,
        figure: graphThrough([p, 0], [0, q]),
        answer: standardForm([a, b, c]),
        wrong: [
          [swapped(1), t`That swaps the two intercepts. ${crossesAt(q, p)}`],
          [standardForm([a, -b, c]), crossesAt(p, -q)],
          [swapped(-1), crossesAt(q, -p)],
        ],
        hints: [t`Read both intercepts. The right equation is true for both points.`],
        steps: [
          t`The line passes through ${point(p, 0)} and ${point(0, q)}. Try them in each equation.`,
          [
            t`Only ${standardForm([a, b, c])} is true for both.`,
            math`${a}(${p}) + ${b}(0) = ${c}`,
            math`${a}(0) + ${b}(${q}) = ${c}`,
          ],
        ],
      };
    },
    check: (option, { figure }) => figure.points.every((at) => fits(option, at)),
  }),

  numericChoice('coefficient-from-a-graph', {
    difficulty: 3,
    build(draw) {
      const [size, b] = coprimePair(draw, 2, 5);
      const a = size * draw.pick([-1, 1]);
      const [x, y] = [draw.int(-4, -1), Math.sign(a) * draw.int(1, 4)];
      const next = [x + b, y - a];
      const [c, scale] = [a * x + b * y, draw.signed(2, 5)];
      draw.require(c % a !== 0 && c % b !== 0);
      return {
        prompt: t`The graph of \(ax + ky = ${scale * c}\) is shown, where \(a\) and \(k\) are constants. ${ask.valueOf('k')}`,
        figure: graphThrough([x, y], next),
        answer: scale * b,
        wrong: [
          [b, t`That fits a right side of \(${c}\), not \(${scale * c}\). ${move.multiply(scale)}`],
          [scale * a, slip.otherValue('a', 'k')],
          [frac(-a, b), t`That is the slope of the line.`],
          [frac(c, b), t`That is the \(y\)-intercept.`],
        ],
        hints: [
          t`Use the marked points to write any equation of the line in standard form.`,
          t`Then multiply your equation so that its right side is \(${scale * c}\).`,
        ],
        steps: [
          slopeStep([x, y], next),
          [
            t`${slopeRule} So the left side can be \(${a}x + ${b}y\). Put in ${point(x, y)} to find the right side.`,
            math`${a}(${x}) + ${b}(${y}) = ${c}`,
            standardForm([a, b, c]),
          ],
          [
            t`The right side must be \(${scale * c}\). ${move.multiply(scale)}`,
            standardForm([scale * a, scale * b, scale * c]),
            math`k = ${scale * b}`,
          ],
        ],
        given: standardForm([a, b, c]),
        where: { k: scale * b },
      };
    },
    check(k, { equations: [line], figure }) {
      const [[x, y], second] = figure.points;
      const [a] = solve(line, { x, y, k });
      return fits(line, second, { a, k });
    },
  }),

  gridIn('total-from-intercept-gap', {
    difficulty: 3,
    build(draw) {
      const [a, b] = ascending(coprimePair(draw, 2, 9));
      const scale = draw.int(2, 6);
      const [c, p, q] = [a * b * scale, b * scale, a * scale];
      draw.require(b - a > 1);
      return {
        prompt: t`In the \(xy\)-plane, the graph of \(${a}x + ${b}y = c\), where \(c\) is a constant, has intercepts \((p, 0)\) and \((0, q)\). ${ask.ifThenValueOf(math`p - q = ${p - q}`, 'c')}`,
        answer: c,
        wrong: [
          [-c, zeroForWrongLetter],
          [p, slip.otherValue('p', 'c')],
          [q, slip.otherValue('q', 'c')],
        ],
        hints: [t`Put each point into the equation.`, t`Write \(p\) and \(q\) using \(c\).`],
        steps: [
          [t`Put each point into the equation.`, math`${a}p = c`, math`${b}q = c`],
          [
            t`Write \(p\) and \(q\) using \(c\).`,
            math`p - q = \frac{c}{${a}} - \frac{c}{${b}} = ${p - q}`,
          ],
          [
            move.multiply(a * b),
            math`${b}c - ${a}c = ${(b - a) * c}`,
            math`${b - a}c = ${(b - a) * c}`,
          ],
          [move.divide(b - a), math`c = ${c}`],
        ],
        where: { c, p, q },
      };
    },
    check: (c, { equations: [line, gap] }) =>
      holds(gap, { p: xAt(line, 0, { c }), q: yAt(line, 0, { c }) }),
  }),

  numericChoice('table-with-an-unknown', {
    difficulty: 3,
    build(draw) {
      const [a, b] = coprimePair(draw, 2, 5);
      const [multiple, scale, lastY] = [draw.int(3, 4), draw.int(1, 2), draw.int(1, 6)];
      const [k, firstY] = [b * scale, lastY + a * (multiple - 1) * scale];
      const [c, gain] = [a * k + b * firstY, a * (multiple - 1)];
      const sides = [math`${a}k + ${b * firstY}`, math`${a * multiple}k + ${b * lastY}`];
      const bothEqualC = t`Both rows give \(c\), so the two expressions are equal.`;
      return {
        prompt: t`The table shows two solutions to \(${a}x + ${b}y = c\), where \(c\) and \(k\) are constants. ${ask.valueOf('c')}`,
        figure: tableOfValues('y', [
          [math`k`, firstY],
          [math`${multiple}k`, lastY],
        ]),
        answer: c,
        wrong: [
          [k, slip.otherValue('k', 'c')],
          [a * k, slip.otherValue(math`${a}k`, 'c')],
          [
            a * multiple * k + b * firstY,
            t`That takes \(x\) from one row and \(y\) from the other.`,
          ],
          [b * firstY, t`That treats the first row as the \(y\)-intercept, but \(k\) is not 0.`],
          [k + firstY, t`That adds \(x\) and \(y\) without multiplying them by ${a} and ${b}.`],
        ],
        hints: [t`Put each point into the equation.`, bothEqualC],
        steps: [
          [t`Put each point into the equation.`, ...sides.map((side) => math`${side} = c`)],
          [bothEqualC, math`${sides[0]} = ${sides[1]}`],
          [
            t`${move.subtract(math`${a}k`)} ${move.subtract(b * lastY)}`,
            math`${gain * k} = ${gain}k`,
          ],
          [move.divide(gain), math`k = ${k}`],
          [move.substitute(k, 'k'), math`c = ${a}(${k}) + ${b * firstY} = ${c}`],
        ],
        where: { c, k },
      };
    },
    check(c, { equations: [line], figure: { rows } }) {
      const k = xAt(line, rows[0][1], { c });
      return fits(line, [valueOf(rows[1][0], { k }), rows[1][1]], { c });
    },
  }),
];
