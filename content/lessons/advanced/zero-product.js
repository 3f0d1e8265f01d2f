import {
  ascending,
  ask,
  frac,
  gcd,
  gridIn,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  poly,
  slip,
  solve,
  state,
  sum,
  t,
} from '../../kit/index.js';
import {
  equalsZero,
  factorFor,
  factoringSteps,
  isPositiveSolution,
  isSolution,
  isSolutionSet,
  say,
  solutionSet,
  withRoots,
} from '../shared/nonlinearEquations.js';

export const needs = ['two-step-equations', 'common-factors-and-squares', 'factoring-trinomials'];

export const story = {
  text: t`You toss a pebble upward from a cliff, 15 meters above a lake. It rises, slows down and
    falls. After \(t\) seconds, its height above the water is \(-5t^2 + 10t + 15\) meters. You
    start counting as it leaves your hand. How many seconds pass before you see the splash?`,
  picture: {
    kind: 'scene',
    description: t`A teenager tosses a pebble from a cliff 15 meters high. It curves down to the water.`,
    backdrop: 'park',
    props: [
      { prop: 'hill', at: 22, rise: 2, run: 3, size: 0.75, behind: true },
      { prop: 'pond', at: 73, size: 1.05, level: 0, behind: true },
      { prop: 'teen', on: 'hill', at: 37, size: 0.45, look: 5, pose: 'wave' },
    ],
    arrows: [
      { from: 'teen', to: [82, 5], style: 'arc', peak: 53, label: t`\(t\) seconds` },
      { from: [54, 4], to: [54, 36], style: 'measure', label: t`${15} m` },
    ],
  },
};

const zeroRule = t`A product is 0 only if one of its factors is 0.`;

export const worked = {
  where: { t: [3, -1] },
  steps: [
    {
      math: math`-5t^2 + 10t + 15 = 0`,
      caption: t`At the splash, the height is 0. An equation whose highest power is a square is called quadratic.`,
    },
    {
      math: math`\changed{t^2 - 2t - 3} = 0`,
      caption: t`${move.divide(-5)} Smaller numbers are easier to factor.`,
    },
    { math: math`\changed{(t - 3)(t + 1)} = 0`, caption: say.factorPair(-3, 1) },
    {
      math: [math`t - 3 = \changed{0}`, math`t + 1 = \changed{0}`],
      caption: t`${zeroRule} So one of these two small equations must be true.`,
    },
    {
      math: [math`t = \changed{3}`, math`t = \changed{-1}`],
      caption: t`Solve each one. Watch the signs: \(t + 1\) is zero at \(-1\), not at 1. Solutions are also called roots.`,
    },
    {
      math: math`-5(3)^2 + 10(3) + 15 = 0`,
      caption: t`The splash cannot come before the toss, so drop \(-1\). It takes 3 seconds, and the check agrees.`,
    },
  ],
};

export const review = {
  points: [
    t`${zeroRule} So get 0 on one side, factor, and set each factor equal to 0.`,
    t`The factor \(x + 4\) gives the solution \(-4\), not 4.`,
  ],
  trap: t`Never divide both sides by \(x\): you lose the solution 0. Take \(x\) out as a factor instead.`,
};

const zeroAt = (factor, root) => t`The factor \(${factor}\) is zero when \(x = ${root}\).`;
const flipped = (root) => [-root, say.flipsRoot(factorFor(root), root)];
const notPositive = t`That is a solution, but it is not positive.`;

export const templates = [
  gridIn('factor-then-solve', {
    difficulty: 1,
    build(draw) {
      const [r, s] = [draw.int(2, 9), -draw.int(1, 7)];
      return {
        prompt: [equalsZero(withRoots(r, s)), ask.positiveSolution],
        answer: r,
        wrong: [flipped(s), [s, notPositive]],
        hints: [t`Which two numbers multiply to \(${r * s}\) and add to \(${-r - s}\)?`],
        steps: [...factoringSteps(r, s), t`The positive solution is \(${r}\).`],
        where: { x: [r, s] },
      };
    },
    check: isPositiveSolution,
  }),

  mcq('keep-the-zero', {
    difficulty: 1,
    build(draw) {
      const [a, r] = [draw.int(2, 6), draw.signed(2, 9)];
      return {
        prompt: [math`${a}x^2 = ${a * r}x`, say.allSolutions],
        answer: solutionSet(0, r),
        wrong: [
          [
            solutionSet(r),
            t`Dividing by \(x\) loses a solution. Both sides are also equal when \(x\) is 0.`,
          ],
          [solutionSet(0, -r), say.flipsRoot(factorFor(r), r)],
          [solutionSet(0), t`That misses a solution. ${zeroAt(factorFor(r), r)}`],
        ],
        hints: [t`${say.makeZero} What factor do the terms share?`],
        steps: [
          [say.makeZero, equalsZero(withRoots(0, r, a))],
          [say.takeOut(math`${a}x`), math`${a}x(${factorFor(r)}) = 0`],
          t`${zeroAt(math`${a}x`, 0)} ${zeroAt(factorFor(r), r)}`,
        ],
        where: { x: [0, r] },
      };
    },
    check: isSolutionSet,
  }),

  multiSelect('three-factors', {
    difficulty: 1,
    build(draw) {
      const [r, a, b] = [draw.signed(2, 9), draw.int(2, 5), draw.signed(1, 9)];
      draw.require(gcd(a, b) === 1);
      const [last, root] = [poly([a, b]), frac(-b, a)];
      return {
        prompt: [
          math`x(${factorFor(r)})(${last}) = 0`,
          t`Select every solution to the given equation.`,
        ],
        answer: [0, r, root],
        wrong: [
          flipped(r),
          [-b, slip.stopsBeforeDividing(a)],
          [root.neg(), say.flipsRoot(last, root)],
        ],
        hints: [
          t`There are three factors, and the first is \(x\) itself. What makes each one zero?`,
        ],
        steps: [
          t`${zeroRule} ${zeroAt('x', 0)} ${zeroAt(factorFor(r), r)}`,
          [
            t`Set the last factor equal to 0 and solve.`,
            math`${last} = 0`,
            math`${a}x = ${-b}`,
            math`x = ${root}`,
          ],
        ],
        where: { x: [0, r, root] },
      };
    },
    check: isSolution,
  }),

  numericChoice('product-is-not-zero', {
    difficulty: 2,
    build(draw) {
      const [p, q] = [draw.int(1, 6), draw.signed(1, 7)];
      const r = draw.int(Math.max(p, q) + 2, 11);
      const [s, product] = [p + q - r, (r - p) * (r - q)];
      draw.require(s < 0 && p !== q);
      const splits = t`That sets one factor equal to \(${product}\). Splitting into factors works only when the product is 0.`;
      return {
        prompt: [math`(${factorFor(p)})(${factorFor(q)}) = ${product}`, ask.positiveSolution],
        answer: r,
        wrong: [
          ...[p, q]
            .filter((root) => root > 0)
            .map((root) => [root, t`That makes the left side 0, not \(${product}\).`]),
          [product + p, splits],
          [product + q, splits],
          flipped(s),
        ],
        hints: [t`The right side is not 0, so these factors do not help yet. ${say.expand}`],
        steps: [
          [say.expand, math`${poly(withRoots(p, q))} = ${product}`],
          [move.subtract(product), equalsZero(withRoots(r, s))],
          ...factoringSteps(r, s),
          t`The positive solution is \(${r}\).`,
        ],
        where: { x: [r, s] },
      };
    },
    check: isPositiveSolution,
  }),

  numericChoice('rows-of-chairs', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [rows, extra] = [draw.int(5, 14), draw.int(2, 8, 2)];
      const total = rows * (rows + extra);
      draw.require(total % extra === 0 && rows > extra + 1);
      const setUp = t`Call the number of rows \(x\). Each row has \(x + ${extra}\) chairs.`;
      return {
        prompt: t`A hall has ${total} chairs in equal rows. The number of chairs in each row is ${extra} more than the number of rows. How many rows are there?`,
        answer: rows,
        wrong: [
          [rows + extra, t`That is the number of chairs in each row.`],
          [
            (total - extra) / 2,
            t`That adds the rows and the chairs in a row. Multiply them to get the total.`,
          ],
          [total / extra, t`That puts only ${extra} chairs in each row.`],
          [rows - extra, t`That subtracts ${extra} from the number of rows.`],
        ],
        hints: [setUp],
        steps: [
          [setUp, math`x(x + ${extra}) = ${total}`],
          [t`${say.expand} ${move.subtract(total)}`, equalsZero([1, extra, -total])],
          ...factoringSteps(rows, -rows - extra),
          t`A count cannot be negative, so there are ${rows} rows.`,
        ],
        where: { x: [rows, -rows - extra] },
      };
    },
    check: (rows, { numbers: [total, extra] }) => near(total / rows - rows, extra),
  }),

  gridIn('same-factor-on-both-sides', {
    difficulty: 3,
    build(draw) {
      const [r, s] = draw.distinct(2, 1, 7);
      const [a, third] = [draw.int(2, 5), draw.signed(8, 15)];
      const [k, total, shared] = [-a * third, r + s + third, math`${a}x + k`];
      return {
        prompt: [
          math`(x^2 + ${r * s})(${shared}) = ${r + s}x(${shared})`,
          t`${state.constant('k')} The sum of the three solutions is \(${total}\). ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [-k, say.flipsRoot(shared, math`-\frac{k}{${a}}`)],
          [third, t`That is the third solution. Use it to find \(k\).`],
        ],
        hints: [
          t`Both sides have the factor \(${shared}\). Dividing by it would lose a solution.`,
          t`${say.makeZero} ${say.takeOut(shared)}`,
        ],
        steps: [
          [
            t`${say.makeZero} ${say.takeOut(shared)}`,
            math`(${shared})(${poly(withRoots(r, s))}) = 0`,
          ],
          [say.factorPair(-r, -s), math`(${shared})(x - ${r})(x - ${s}) = 0`],
          t`Two solutions are \(${r}\) and \(${s}\). So the third is \(${total} - ${r} - ${s} = ${third}\).`,
          [t`It must make the first factor zero.`, math`${a}(${third}) + k = 0`, math`k = ${k}`],
        ],
        where: { k },
      };
    },
    check(k, { equations, numbers: [total] }) {
      const roots = solve(equations, { k });
      return roots.length === 3 && near(sum(roots), total);
    },
  }),

  numericChoice('quadratic-inside-a-quadratic', {
    difficulty: 3,
    build(draw) {
      const b = draw.int(1, 5);
      const [inner, outer] = ascending(draw.distinct(2, 1, 4));
      const [small, large] = [inner * (inner + b), outer * (outer + b)];
      const block = poly([1, -b, 0]);
      const rename = t`The expression \(${block}\) appears twice. Call it \(u\).`;
      const solveCase = (value, root) => [
        t`Now solve \(${block} = ${value}\).`,
        equalsZero([1, -b, -value]),
        math`(x + ${root})(x - ${root + b}) = 0`,
        say.either(math`x = ${-root}`, math`x = ${root + b}`),
      ];
      return {
        prompt: [
          math`(${block})^2 - ${small + large}(${block}) + ${small * large} = 0`,
          t`What is the greatest solution to the given equation?`,
        ],
        answer: outer + b,
        wrong: [
          [large, slip.otherValue(block, 'x')],
          [inner + b, t`That is a solution, but \(${block} = ${large}\) gives a greater one.`],
          flipped(-outer),
          flipped(-inner),
        ],
        hints: [
          rename,
          t`Solve for \(u\) first. Each value of \(u\) gives a new equation in \(x\).`,
        ],
        steps: [
          [rename, equalsZero(withRoots(small, large), 'u')],
          ...factoringSteps(small, large, 'u'),
          solveCase(small, inner),
          solveCase(large, outer),
          t`The greatest of the four solutions is \(${outer + b}\).`,
        ],
        where: { x: [-inner, inner + b, -outer, outer + b], u: block },
      };
    },
    check: (x, { equations }) => near(x, solve(equations).at(-1)),
  }),
];
