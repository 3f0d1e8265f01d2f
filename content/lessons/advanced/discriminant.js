import {
  ask,
  countSolutions,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  move,
  numericChoice,
  point,
  poly,
  range,
  row,
  slip,
  solve,
  state,
  t,
} from '../../kit/index.js';
import {
  countRule,
  discriminantLine,
  equalsZero,
  factorFor,
  factoringSteps,
  nameCoefficients,
  say,
  solutionCount,
  withRoots,
  wrongCounts,
} from '../shared/nonlinearEquations.js';

export const needs = ['quadratic-formula', 'coordinate-plane', 'function-notation'];

export const story = {
  text: t`Your kite is stuck in a tree, 7 meters up. You throw a ball as hard as you can to knock it
    loose. After \(x\) seconds, the ball is \(-5x^2 + 10x + 1\) meters high. Will it ever reach
    the kite? One number can tell you, before you tire out your arm.`,
  picture: {
    kind: 'scene',
    description: t`A teenager aims a ball at a kite that is stuck 7 meters up in a tree.`,
    backdrop: 'park',
    props: [
      { prop: 'tree', at: 60, size: 1.35, behind: true },
      { prop: 'kite', at: 54, up: 38, size: 0.8, color: 'red' },
      { prop: 'teen', at: 20, look: 1, pose: 'wave', size: 0.6, says: t`Will it reach?` },
      { prop: 'ball', heldBy: 'teen' },
    ],
    arrows: [{ from: [88, 0], to: [88, 49], style: 'measure', label: t`${7} m` }],
  },
};

const flight = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 2.5], step: 0.5, title: t`Seconds` },
  y: { range: [0, 9], step: 1, title: t`Meters` },
  ...parts,
});

const movableKite = (start, goal) =>
  flight(t`The height of the ball, and a flat line at a height that you set.`, {
    curves: ['y=-5x^2+10x+1', 'y=h'],
    sliders: [{ name: 'h', range: [1, 8], start, label: t`Kite height` }],
    readouts: [{ label: math`b^2 - 4ac`, value: '100-20(h-1)' }],
    goal,
  });

const meaning = t`The discriminant is \(b^2 - 4ac\), the part under the root in the quadratic formula.`;

export const worked = {
  given: math`-5x^2 + 10x + 1 = 7`,
  steps: [
    {
      math: math`-5x^2 + 10x + 1 = 7`,
      caption: t`The ball reaches the kite only if this equation has a real solution, one on the number line.`,
    },
    {
      math: math`5x^2 - 10x + 6 = \changed{0}`,
      caption: t`${say.makeZeroOnLeft} ${nameCoefficients([5, -10, 6])}`,
    },
    { math: math`(-10)^2 - 4(5)(6) = \changed{-20}`, caption: meaning },
    {
      caption: t`No real number has a square of \(-20\). ${countRule(0)} The ball never reaches the kite.`,
      figure: flight(t`The height of the ball rises to 6 and falls, under a flat line at 7.`, {
        curves: [
          { equation: 'y=-5x^2+10x+1', label: t`Ball` },
          { equation: 'y=7', label: t`Kite` },
        ],
      }),
    },
    {
      caption: t`What if the kite slipped lower? Move it until the ball just touches it, and watch the discriminant.`,
      figure: movableKite(7, {
        prompt: t`Make the ball just touch the kite.`,
        when: { h: 6 },
        found: t`Adding or subtracting \(\sqrt{0}\) gives the same number. ${countRule(1)}`,
      }),
    },
    {
      caption: t`Any lower, and the ball passes the kite on the way up and on the way down. Find the height with a discriminant of 60.`,
      figure: movableKite(6, {
        prompt: t`Make the discriminant 60. How many crossings are there?`,
        when: { h: 3 },
        found: countRule(2),
      }),
    },
  ],
};

export const review = {
  points: [
    t`${meaning} Get 0 on one side before you read \(a\), \(b\) and \(c\).`,
    t`${countRule(2)} ${countRule(1)} ${countRule(0)}`,
  ],
  trap: t`A discriminant of 0 still gives one solution. Leave that value out when a question asks for two solutions, or for none.`,
};

const workItOut = t`Work out \(b^2 - 4ac\).`;

function drawWithCount(draw, count) {
  const [p, q] = [draw.int(1, 3), draw.signed(1, 5)];
  const c = q * q + (1 - count) * draw.int(1, 6);
  draw.require(c !== 0);
  return [p * p, 2 * p * q, c];
}

export const templates = [
  mcq('count-the-solutions', {
    difficulty: 1,
    build(draw) {
      const count = draw.int(0, 2);
      const coefficients = drawWithCount(draw, count);
      const verdict = t`The discriminant is ${discriminantLine(coefficients)}. ${countRule(count)}`;
      return {
        prompt: [
          equalsZero(coefficients),
          t`How many distinct real solutions does the given equation have?`,
        ],
        answer: solutionCount(count),
        wrong: wrongCounts(count, () => verdict),
        hints: [t`"Distinct" means different. ${workItOut} Is it positive, zero or negative?`],
        steps: [
          nameCoefficients(coefficients),
          [workItOut, discriminantLine(coefficients)],
          countRule(count),
        ],
      };
    },
    check: (count, { equations }) => count === countSolutions(equations),
  }),

  numericChoice('height-never-reached', {
    difficulty: 1,
    build(draw) {
      const [opens, h] = [draw.pick([-1, 1]), draw.signed(1, 3)];
      const turn = -opens * draw.int(1, 3);
      const k = turn - opens * draw.int(1, 2);
      const meetsTwice = (y) => [
        y,
        t`The curve reaches that height twice, which gives two solutions.`,
      ];
      const flatLine = t`Each solution is a point where the curve meets the flat line at height \(k\).`;
      return {
        prompt: t`The graph of the quadratic function \(y = f(x)\) is shown. For which of these values of \(k\) does \(f(x) = k\) have no real solution?`,
        figure: {
          kind: 'graph',
          description: t`A curve that turns at ${point(h, turn)} and passes through ${point(h + 2, turn + 4 * opens)}.`,
          x: { range: [-6, 6], step: 1 },
          y: { range: [-6, 6], step: 1 },
          curves: [row`y = ${opens}(x - ${h})^2 + ${turn}`],
          points: [[h, turn]],
        },
        answer: k,
        wrong: [
          [turn, t`The curve just touches that height, which gives one solution.`],
          ...draw.distinct(2, 1, 6).map((gap) => meetsTwice(turn + opens * gap)),
        ],
        hints: [flatLine],
        steps: [
          flatLine,
          opens > 0
            ? t`The curve never goes lower than \(${turn}\), so it never reaches \(${k}\).`
            : t`The curve never goes higher than \(${turn}\), so it never reaches \(${k}\).`,
        ],
      };
    },
    check: (y, { figure }) => countSolutions(figure.curves[0], { y }) === 0,
  }),

  matchPairs('one-number-changes-it', {
    difficulty: 1,
    build(draw) {
      const half = draw.signed(2, 6);
      const quadratics = [0, 1, 2].map((count) => [
        1,
        2 * half,
        half ** 2 + (1 - count) * draw.int(1, 3),
      ]);
      return {
        prompt: t`Match each equation to its number of distinct real solutions.`,
        answer: quadratics.map((each, count) => [equalsZero(each), solutionCount(count)]),
        hints: [t`${workItOut} Is it positive, zero or negative?`],
        steps: quadratics.map((each, count) => [
          equalsZero(each),
          t`The discriminant is ${discriminantLine(each)}. ${countRule(count)}`,
        ]),
      };
    },
    check: (equation, count) => countSolutions(equation) === count,
  }),

  gridIn('only-one-price', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [a, price] = [draw.int(2, 5), draw.int(6, 15)];
      const [b, k] = [2 * a * price, a * price ** 2];
      const setUp = t`The equation \(${b}x - ${a}x^2 = k\) must have exactly one solution.`;
      return {
        prompt: t`A car wash that charges \(x\) dollars per car takes in \(${b}x - ${a}x^2\) dollars a day. There is exactly one price at which it takes in \(k\) dollars a day. ${state.positive('k')} ${ask.valueOf('k')}`,
        answer: k,
        wrong: [
          [price, slip.otherValue('x', 'k')],
          [4 * k, say.dropsFour],
          [a * k, say.ignoresA(a)],
        ],
        hints: [setUp],
        steps: [
          [t`${setUp} ${say.makeZeroOnLeft}`, math`${a}x^2 - ${b}x + k = 0`],
          [say.zeroDiscriminant, math`${-b}^2 - 4(${a})k = 0`],
          [say.solveFor('k'), math`${b * b} = ${4 * a}k`, math`k = ${k}`],
        ],
        where: { k, x: price },
      };
    },
    check: (k, { formulas: [income] }) => countSolutions(`${income} = k`, { k }) === 1,
  }),

  mcq('all-values-that-work', {
    difficulty: 2,
    build(draw) {
      const [a, half] = [draw.int(2, 5), draw.signed(1, 4)];
      const [b, edge] = [2 * a * half, -a * half ** 2];
      return {
        prompt: [
          math`${a}x^2 + ${b}x = k`,
          t`${state.constant('k')} ${say.twoSolutions} Which inequality gives all possible values of \(k\)?`,
        ],
        answer: math`k > ${edge}`,
        wrong: [
          [math`k \ge ${edge}`, t`At \(${edge}\), the discriminant is 0. ${countRule(1)}`],
          [math`k < ${edge}`, t`That makes the discriminant negative. ${countRule(0)}`],
          [math`k < ${-edge}`, say.keepsSign('k')],
        ],
        hints: [t`${say.makeZero} What sign must the discriminant have?`],
        steps: [
          [say.makeZero, math`${a}x^2 + ${b}x - k = 0`],
          [countRule(2), math`${b}^2 - 4(${a})(-k) > 0`, math`${b * b} + ${4 * a}k > 0`],
          [t`${move.subtract(b * b)} ${move.divide(4 * a)}`, math`k > ${edge}`],
        ],
      };
    },
    check(option, { equations }) {
      const [edge] = solve(option);
      const agrees = (k) => holds(option, { k }) === (countSolutions(equations, { k }) === 2);
      return [edge - 1, edge, edge + 1].every(agrees);
    },
  }),

  numericChoice('greatest-integer-with-none', {
    difficulty: 3,
    build(draw) {
      const [p, q, shift] = [draw.int(2, 4), draw.int(2, 7), draw.signed(2, 9)];
      const [a, c, limit] = [p * p, q * q, 2 * p * q];
      const [edge, middle] = [limit + shift, factorFor(shift, 'k')];
      return {
        prompt: [
          math`x(${a}x + k) = ${shift}x - ${c}`,
          t`In the given equation, \(k\) is an integer. ${say.noSolution} ${ask.greatestValueOf('k')}`,
        ],
        answer: edge - 1,
        wrong: [
          [edge, t`At \(${edge}\), the discriminant is 0. ${countRule(1)}`],
          [limit - 1, t`That reads \(b\) before one side is 0.`],
          [limit - shift - 1, say.keepsSign(math`${shift}x`)],
          [shift - limit + 1, t`That is the least possible value.`],
        ],
        hints: [
          t`${say.expand} ${say.makeZero}`,
          t`${nameCoefficients([a, middle, c])} What sign must the discriminant have?`,
        ],
        steps: [
          [t`${say.expand} ${say.makeZero}`, math`${a}x^2 + (${middle})x + ${c} = 0`],
          [
            countRule(0),
            math`(${middle})^2 - 4(${a})(${c}) < 0`,
            math`(${middle})^2 < ${limit ** 2}`,
          ],
          [
            t`Only numbers between \(${-limit}\) and \(${limit}\) have a square that small.`,
            math`${-limit} < ${middle} < ${limit}`,
            math`${shift - limit} < k < ${edge}`,
          ],
          t`The greatest integer less than \(${edge}\) is \(${edge - 1}\).`,
        ],
        where: { k: edge - 1 },
      };
    },
    check: (k, { equations }) =>
      countSolutions(equations, { k }) === 0 && countSolutions(equations, { k: k + 1 }) > 0,
  }),

  gridIn('constant-in-two-places', {
    difficulty: 3,
    build(draw) {
      const low = draw.signed(1, 7);
      const high = low + draw.int(4, 16, 4);
      const p = 2 - (low + high) / 2;
      const q = (p * p - low * high) / 4;
      draw.require(p * q * high !== 0 && low + high !== 0);
      const [b, c] = [math`k + ${p}`, math`k + ${q}`];
      return {
        prompt: [
          math`x^2 + k(x + 1) = ${poly([-p, -q])}`,
          t`${state.constant('k')} ${say.oneSolution} ${ask.greatestValueOf('k')}`,
        ],
        answer: high,
        wrong: [
          [low, say.lesserValue],
          [-low, say.flipsRoot(factorFor(low, 'k'), low)],
        ],
        hints: [
          t`${say.expand} ${say.makeZero}`,
          t`${nameCoefficients([1, b, c])} ${say.zeroDiscriminant}`,
        ],
        steps: [
          [t`${say.expand} ${say.makeZero}`, math`x^2 + (${b})x + (${c}) = 0`],
          [say.zeroDiscriminant, math`(${b})^2 - 4(${c}) = 0`],
          [say.expand, math`${poly([1, 2 * p, p * p], 'k')} - 4k + ${-4 * q} = 0`],
          [move.combine, equalsZero(withRoots(low, high), 'k')],
          ...factoringSteps(low, high, 'k'),
          say.greater(high),
        ],
        where: { k: [low, high] },
      };
    },
    check(k, { equations }) {
      const hasOne = (value) => countSolutions(equations, { k: value }) === 1;
      return hasOne(k) && !range(k + 1, k + 20).some(hasOne);
    },
  }),
];
