import {
  ask,
  frac,
  gcd,
  gridIn,
  matchPairs,
  math,
  mcq,
  money,
  move,
  numericChoice,
  point,
  slip,
  solve,
  solveSystem,
  t,
  term,
  untrue,
} from '../../kit/index.js';
import { undoSteps } from '../shared/linearEquationSteps.js';
import { graphThrough, lineOf, slopeStep } from '../shared/linearFunctions.js';
import { equationOf, leftSide, mistake, say, scaled } from '../shared/linearSystems.js';
import { solutionCount } from '../shared/nonlinearEquations.js';

export const needs = [
  'systems-by-graph',
  'elimination',
  'parallel-perpendicular',
  'how-many-solutions',
];

export const story = {
  text: t`At a bake sale, you pay $12 for 2 cookies and 3 cupcakes. Your friend buys 4 cookies and
    6 cupcakes at the same table, and is charged $30. Something feels wrong. There is no price list,
    so you try to work it out. Is there any pair of prices that fits both bills?`,
  picture: {
    kind: 'scene',
    description: t`2 cookies and 3 cupcakes cost $12. 4 cookies and 6 cupcakes cost $30.`,
    backdrop: 'shop',
    props: [
      { prop: 'cookie', id: 'yourCookies', at: 10, size: 0.8, count: 2 },
      { prop: 'cupcake', id: 'yourCupcakes', at: 32, size: 0.8, count: 3 },
      { prop: 'cookie', id: 'moreCookies', at: 62, size: 0.8, count: 4, perRow: 2 },
      { prop: 'cupcake', id: 'moreCupcakes', at: 84, size: 0.8, count: 6, perRow: 3 },
      { prop: 'receipt', id: 'yourBill', at: 24, up: 26, text: [t`You`, money(12)] },
      { prop: 'receipt', id: 'otherBill', at: 76, up: 26, text: [t`Friend`, money(30)] },
    ],
  },
};

const priceGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 10], step: 1, title: t`Cookie price` },
  y: { range: [0, 7], step: 1, title: t`Cupcake price` },
  ...parts,
});
const yourBill = '2x+3y=12';
const movable = t`A fixed line, and a second line that you move.`;

const COUNT_RULES = new Map([
  [0, t`Lines with the same slope and different intercepts never meet. There is no solution.`],
  [1, t`Lines with different slopes cross once. There is exactly one solution.`],
  [
    Infinity,
    t`Two equations for the same line share every point. There are infinitely many solutions.`,
  ],
]);

export const worked = {
  given: [math`2x + 3y = 12`, math`4x + 6y = 30`],
  steps: [
    {
      math: [math`2x + 3y = 12`, math`4x + 6y = 30`],
      caption: t`A cookie costs \(x\) dollars and a cupcake costs \(y\). Each line shows the prices that fit one bill.`,
      figure: priceGraph(t`Two parallel lines.`, {
        curves: [
          { equation: yourBill, label: t`You` },
          { equation: '4x+6y=30', label: t`Friend` },
        ],
      }),
    },
    {
      math: math`\changed{4}x + \changed{6}y = \changed{24}`,
      caption: t`Make the left sides match. ${say.scaleFirst(2)}`,
    },
    {
      math: untrue`24 = 30`,
      caption: t`The left sides match, so the right sides should too. But one order cannot cost both $24 and $30. The lines are parallel, and the system has no solution.`,
    },
    {
      caption: t`So a bill is wrong. Call your friend's total \(c\). Find the \(c\) that puts one line on top of the other.`,
      figure: priceGraph(movable, {
        curves: [yourBill, '4x+6y=c'],
        sliders: [{ name: 'c', range: [12, 36], step: 2, start: 30 }],
        goal: {
          prompt: t`Make the two bills agree. What is \(c\)?`,
          when: { c: 24 },
          found: COUNT_RULES.get(Infinity),
        },
      }),
    },
    {
      caption: t`What if the $30 paid for \(k\) cookies and 6 cupcakes? ${COUNT_RULES.get(1)} Find the one \(k\) that makes the lines parallel.`,
      figure: priceGraph(movable, {
        curves: [yourBill, 'kx+6y=30'],
        sliders: [{ name: 'k', range: [2, 10], start: 8 }],
        goal: {
          prompt: t`Make the lines parallel again. What is \(k\)?`,
          when: { k: 4 },
          found: t`Only 4 makes the left side exactly double yours.`,
        },
      }),
    },
  ],
};

const forNone = t`For no solution, the left sides must match while the right sides differ.`;
const forMany = t`For infinitely many solutions, one whole equation must be a multiple of the other.`;
const lineUp = t`First line up the terms: \(x\), then \(y\), with the number on the right.`;

export const review = {
  points: [
    COUNT_RULES.get(1),
    t`Multiply one equation to compare it with the other. ${forNone}`,
    forMany,
  ],
  trap: t`The two equations may be written in different orders. ${lineUp}`,
};

const hasNone = t`The system has no solution.`;
const hasMany = t`The system has infinitely many solutions.`;
const onlyMultiplier = t`That is only the number that multiplies the first equation.`;
const findMultiplier = (from, to) => t`What do you multiply \(${from}\) by to get \(${to}\)?`;
const compare = (letter) => t`Compare the \(${letter}\)-terms.`;

const givesCount =
  (count) =>
  (k, { equations }) =>
    solveSystem(equations, { k }).count === count;

function drawLine(draw) {
  const [a, b, c] = draw.distinct(3, 2, 9);
  draw.require(gcd(a, b) === 1);
  return [a, b, c];
}

export const templates = [
  mcq('count-the-solutions', {
    difficulty: 1,
    build(draw) {
      const [first, factor] = [drawLine(draw), draw.int(2, 4)];
      const [a, b, c] = scaled(first, factor);
      const [count, second, finding] = draw.pick([
        [0, [a, b, c + draw.int(1, 5)], t`The left sides now match, but the right sides differ.`],
        [1, [a, -b, c], t`The \(x\)-terms now match, but the \(y\)-terms differ.`],
        [Infinity, [a, b, c], t`The two equations are now the same.`],
      ]);
      const others = [...COUNT_RULES.keys()].filter((other) => other !== count);
      return {
        prompt: [
          equationOf(first),
          equationOf(second),
          t`How many solutions does the given system of equations have?`,
        ],
        answer: solutionCount(count),
        wrong: [
          ...others.map((other) => [solutionCount(other), t`${say.scaleFirst(factor)} ${finding}`]),
          [solutionCount(2), t`Two straight lines cannot cross exactly twice.`],
        ],
        hints: [t`${say.scaleFirst(factor)} Now compare.`],
        steps: [
          [say.scaleFirst(factor), equationOf([a, b, c])],
          t`${finding} ${COUNT_RULES.get(count)}`,
        ],
      };
    },
    check: (count, { equations }) => solveSystem(equations).count === count,
  }),

  gridIn('make-the-same-line', {
    difficulty: 1,
    build(draw) {
      const [first, factor] = [drawLine(draw), draw.int(2, 6)];
      const second = scaled(first, factor);
      const k = second[2];
      return {
        prompt: [
          equationOf(first),
          math`${leftSide(second)} = k`,
          t`${say.constantK} ${hasMany} ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [first[2], mistake.scalesLeftOnly],
          [factor, onlyMultiplier],
        ],
        hints: [findMultiplier(leftSide(first), leftSide(second))],
        where: { k },
        steps: [
          forMany,
          [say.scaleFirst(factor), equationOf(second)],
          [t`Compare the right sides.`, math`k = ${k}`],
        ],
      };
    },
    check: givesCount(Infinity),
  }),

  matchPairs('slopes-tell-the-count', {
    difficulty: 1,
    build(draw) {
      const [m, b, other] = draw.distinct(3, 2, 7);
      const factor = draw.int(2, 3);
      const [parallel, crossing] = [lineOf(m, -other), lineOf(other, b)];
      const same = math`${factor}y = ${factor * m}x + ${factor * b}`;
      return {
        prompt: t`One equation of a system is ${lineOf(m, b)}. Match each second equation to the number of solutions.`,
        answer: [
          [parallel, solutionCount(0)],
          [crossing, solutionCount(1)],
          [same, solutionCount(Infinity)],
        ],
        hints: [t`Get \(y\) alone. Compare the slopes, and then the intercepts.`],
        given: [parallel, crossing],
        steps: [
          [parallel, COUNT_RULES.get(0)],
          [crossing, COUNT_RULES.get(1)],
          [same, move.divide(factor), lineOf(m, b), COUNT_RULES.get(Infinity)],
        ],
      };
    },
    check: (second, count, { equations: [first] }) => solveSystem([first, second]).count === count,
  }),

  mcq('parallel-to-the-graph', {
    difficulty: 2,
    build(draw) {
      const [run, rise, b, other] = [
        draw.int(2, 5),
        draw.signed(1, 4),
        draw.signed(1, 4),
        draw.signed(1, 5),
      ];
      draw.require(gcd(run, rise) === 1 && Math.abs(b + rise) < 6 && b !== other);
      const slope = frac(rise, run);
      const standard = (up, across, intercept) =>
        equationOf(scaled([-up, across, across * intercept], -Math.sign(up)));
      const otherSlope = (value) => t`That line has slope \(${value}\). ${COUNT_RULES.get(1)}`;
      const answer = standard(rise, run, other);
      return {
        prompt: t`The graph shows one equation of a system of two linear equations. ${hasNone} Which could be the second equation?`,
        figure: graphThrough([0, b], [run, b + rise]),
        answer,
        wrong: [
          [standard(rise, run, b), t`That is the line shown. ${COUNT_RULES.get(Infinity)}`],
          [standard(-rise, run, other), otherSlope(slope.neg())],
          [standard(-rise, run, b), otherSlope(slope.neg())],
        ],
        hints: [t`Find the slope of the line shown. You need a different line with that slope.`],
        steps: [
          slopeStep([0, b], [run, b + rise]),
          [t`Get \(y\) alone in ${answer}.`, lineOf(slope, other)],
          t`This line passes through ${point(0, other)}, not ${point(0, b)}. ${COUNT_RULES.get(0)}`,
        ],
      };
    },
    check: (option, { figure }) => solveSystem([figure.curves[0], option]).count === 0,
  }),

  numericChoice('line-up-first', {
    difficulty: 2,
    build(draw) {
      const [[a, size, c], factor, sign] = [drawLine(draw), draw.int(2, 5), draw.pick([-1, 1])];
      const b = sign * size;
      const [k, total] = [-b * factor, c * factor + draw.signed(1, 3)];
      return {
        prompt: [
          equationOf([a, b, c]),
          math`${a * factor}x = ${total} + ky`,
          t`${say.constantK} ${hasNone} ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [
            -k,
            t`That compares terms on opposite sides. Moving \(ky\) to the left changes its sign.`,
          ],
          [-b, t`That matches the \(y\)-terms without multiplying by \(${factor}\).`],
          [factor, onlyMultiplier],
        ],
        hints: [lineUp],
        where: { k },
        steps: [
          [lineUp, math`${a * factor}x - ky = ${total}`],
          [say.scaleFirst(factor), equationOf(scaled([a, b, c], factor))],
          [t`${forNone} ${compare('y')}`, math`-k = ${-k}`, math`k = ${k}`],
        ],
      };
    },
    check: givesCount(0),
  }),

  gridIn('two-constants', {
    difficulty: 3,
    build(draw) {
      const [[p, q], [top, otherTop]] = [draw.distinct(2, 2, 5), [draw.int(1, 5), draw.int(1, 5)]];
      const [factor, c] = [p * q * draw.int(1, 2), draw.int(2, 7)];
      const first = [frac(top, p), frac(-otherTop, q), c];
      const [total, gap] = [(factor * top) / p, (-factor * otherTop) / q];
      const [a, b] = [frac(total + gap, 2), frac(total - gap, 2)];
      draw.require(gcd(top, p) === 1 && gcd(otherTop, q) === 1 && factor <= 24);
      return {
        prompt: [
          equationOf(first),
          math`(a + b)x + (a - b)y = ${c * factor}`,
          t`${say.constantsAB} ${hasMany} ${ask.valueOf('b')}`,
        ],
        answer: b,
        wrong: [
          [a, slip.otherValue('a', 'b')],
          [total - gap, slip.stopsBeforeDividing(2)],
        ],
        hints: [
          t`${forMany} ${findMultiplier(c, c * factor)}`,
          t`Matching the terms gives a new system in \(a\) and \(b\).`,
        ],
        where: { a, b },
        steps: [
          [
            t`Make the right sides match. ${say.scaleFirst(factor)}`,
            equationOf([total, gap, c * factor]),
          ],
          [t`${forMany} ${compare('x')}`, math`a + b = ${total}`],
          [compare('y'), math`a - b = ${gap}`],
          [
            t`Subtract this equation from the one before.`,
            math`2b = ${total} - ${gap} = ${total - gap}`,
          ],
          ...undoSteps([2, 0], total - gap, 'b'),
        ],
      };
    },
    check(b, { equations: [first, second] }) {
      const [x] = solve(first, { y: 0 });
      const [a] = solve(second, { b, x, y: 0 });
      return solveSystem([first, second], { a, b }).count === Infinity;
    },
  }),

  numericChoice('constant-in-both', {
    difficulty: 3,
    build(draw) {
      const [b, factor, c] = [draw.int(2, 5), draw.signed(2, 3), draw.int(2, 9)];
      const [same, a] = [b * factor, b * factor ** 2];
      const k = -same;
      const equalSlopes = t`Parallel lines have equal slopes. Write each slope using \(k\).`;
      const test = (value) => t`Try \(k = ${value}\).`.where({ k: value });
      return {
        prompt: [
          math`kx + ${b}y = ${c}`,
          math`${a}x + ky = ${c * factor}`,
          t`${say.constantK} ${hasNone} ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [
            same,
            t`That makes the second equation a multiple of the first. ${COUNT_RULES.get(Infinity)}`,
          ],
          ...draw.sample(
            [
              [a * b, slip.otherValue('k^2', 'k')],
              [b, t`That makes the \(y\)-terms match, but the \(x\)-terms differ.`],
              [factor, t`That only divides one right side by the other.`],
            ],
            2,
          ),
        ],
        hints: [
          equalSlopes,
          t`Two values of \(k\) make the slopes equal. Test each one: it may give the same line twice.`,
        ],
        where: { k: [k, same] },
        steps: [
          [equalSlopes, math`-\frac{k}{${b}} = -\frac{${a}}{k}`],
          [
            move.multiply(term(-b, 'k')),
            math`k^2 = ${a * b}`,
            t`So \(k = ${same}\) or \(k = ${k}\).`,
          ],
          [
            t`${test(same)} ${say.scaleFirst(factor)}`,
            equationOf([a, same, c * factor]),
            t`The two equations are now the same. ${t`This value gives infinitely many solutions, so reject it.`}`,
          ],
          [
            t`${test(k)} ${say.scaleFirst(-factor)}`,
            equationOf([a, k, -c * factor]),
            t`The left sides now match, but the right sides differ. ${hasNone}`,
          ],
        ],
      };
    },
    check: givesCount(0),
  }),
];
