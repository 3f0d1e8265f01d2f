import {
  ascending,
  ask,
  definition,
  frac,
  gridIn,
  holds,
  isIncreasing,
  math,
  money,
  move,
  near,
  numericChoice,
  orderSteps,
  point,
  poly,
  round,
  row,
  slip,
  solve,
  state,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  discriminantOf,
  equalsZero,
  isProductOfSolutions,
  nameCoefficients,
  rootsOf,
  say,
  withRoots,
} from '../shared/nonlinearEquations.js';

export const needs = ['zero-product', 'quadratic-formula', 'matching-coefficients'];

export const story = {
  text: t`Your band sells T-shirts after a show. The higher the price, the fewer you sell. At \(x\)
    dollars a shirt, you take in \(50x - 2x^2\) dollars. Last time you charged $10 and took in
    $300. The drummer says that a higher price would bring in the same $300 from fewer shirts.
    What is that price?`,
  picture: {
    kind: 'scene',
    description: t`Two shirts are for sale. One costs $10, and the price of the other is unknown.`,
    backdrop: 'shop',
    props: [
      { prop: 'teen', at: 17, look: 8, pose: 'point', says: t`Both prices bring in $300.` },
      { prop: 'shirt', at: 52, size: 1.15, color: 'purple', tag: money(10) },
      { prop: 'shirt', at: 83, size: 1.15, color: 'purple', tag: math`?` },
    ],
  },
};

const sumRule = t`The sum of the solutions is \(-\frac{b}{a}\).`;
const productRule = t`The product of the solutions is \(\frac{c}{a}\).`;

export const worked = {
  where: { x: [10, 15], r: 10, s: 15 },
  steps: [
    {
      math: math`50x - 2x^2 = 300`,
      caption: t`Both prices solve this equation. You know that one of them is 10.`,
    },
    {
      math: math`2x^2 - 50x + 300 = \changed{0}`,
      caption: t`${say.makeZeroOnLeft} ${nameCoefficients([2, -50, 300])}`,
    },
    {
      math: math`x^2 - \changed{25}x + \changed{150} = 0`,
      caption: t`Divide both sides by \(a\), which is 2.`,
    },
    {
      math: [math`(x - r)(x - s)`, math`= x^2 - \changed{(r + s)}x + \changed{rs}`],
      caption: t`Call the solutions \(r\) and \(s\), and multiply out their factors. Their sum appears after the minus sign. Their product comes last.`,
    },
    {
      math: math`r + s = -\frac{-50}{2} = \changed{25}`,
      caption: t`So the two prices add to 25. This works for every quadratic equation. ${sumRule}`,
    },
    { math: math`s = 25 - 10 = \changed{15}`, caption: t`One price is $10, so the other is $15.` },
    {
      math: math`rs = \frac{300}{2} = \changed{150}`,
      caption: t`${productRule} ${move.check(math`10 \times 15 = 150`)}`,
    },
  ],
};

export const review = {
  points: [
    t`Start from ${definition`ax^2 + bx + c = 0`}. ${sumRule} ${productRule}`,
    t`If you know one solution, subtract it from the sum to get the other.`,
  ],
  trap: t`Get 0 on one side before you read \(a\), \(b\) and \(c\). The sum has a minus sign in its rule, and the product does not.`,
};

const mistake = {
  noMinus: t`That uses \(\frac{b}{a}\). ${sumRule}`,
  extraMinus: t`That uses \(-\frac{c}{a}\). ${productRule}`,
  isProduct: t`That is the product of the solutions.`,
  isSum: t`That is the sum of the solutions.`,
};

const noSolving = t`You do not need the solutions themselves, only \(a\), \(b\) and \(c\).`;

/** A fraction as the rule gives it, and then its value if that looks different. */
const workedOut = (raw, value) => (raw.tex === math`${value}`.tex ? raw : math`${raw} = ${value}`);
const sumLine = ([a, b]) => workedOut(math`-\frac{${b}}{${a}}`, frac(-b, a));
const productLine = ([a, , c]) => workedOut(math`\frac{${c}}{${a}}`, frac(c, a));

export const templates = [
  numericChoice('sum-without-solving', {
    difficulty: 1,
    build(draw) {
      const [a, total, c] = [draw.int(2, 5), draw.signed(3, 9), draw.signed(1, 11)];
      const coefficients = [a, -a * total, c];
      draw.require(discriminantOf(coefficients) > 0);
      return {
        prompt: [
          equalsZero(coefficients),
          t`What is the sum of the solutions to the given equation?`,
        ],
        answer: total,
        wrong: [
          [-total, mistake.noMinus],
          [frac(c, a), mistake.isProduct],
          [a * total, slip.stopsBeforeDividing(a)],
          [frac(total, 2), t`That divides by \(2a\). ${sumRule}`],
        ],
        hints: [noSolving],
        steps: [nameCoefficients(coefficients), [sumRule, sumLine(coefficients)]],
      };
    },
    check: (total, { equations }) => near(total, sum(solve(equations))),
  }),

  numericChoice('product-after-moving', {
    difficulty: 1,
    build(draw) {
      const [a, b] = [draw.int(2, 5), draw.signed(3, 13)];
      const [left, right] = [draw.signed(1, 9), draw.int(2, 15)];
      const c = left - right;
      draw.require(discriminantOf([a, b, c]) > 0);
      return {
        prompt: [math`${poly([a, b, left])} = ${right}`, say.productOfSolutions],
        answer: frac(c, a),
        wrong: [
          [frac(left, a), t`That reads \(c\) before one side is 0. ${move.subtract(right)}`],
          [frac(-c, a), mistake.extraMinus],
          [frac(-b, a), mistake.isSum],
          [c, slip.stopsBeforeDividing(a)],
        ],
        hints: [t`${say.makeZero} ${noSolving}`],
        steps: [
          [move.subtract(right), equalsZero([a, b, c])],
          nameCoefficients([a, b, c]),
          [productRule, productLine([a, b, c])],
        ],
      };
    },
    check: isProductOfSolutions,
  }),

  orderSteps('rank-the-sums', {
    difficulty: 2,
    build(draw) {
      const [small, large] = ascending(draw.distinct(2, 1, 6));
      const quadratics = [-large, -small, small, large].map((total) => {
        const a = draw.pick([-2, 2, 3, 4]);
        return [a, -a * total, -Math.sign(a) * draw.int(1, 9)];
      });
      return {
        prompt: t`Order the equations by the sum of their solutions, from least to greatest.`,
        answer: quadratics.map((each) => equalsZero(each)),
        hints: [sumRule],
        steps: quadratics.map((each) => t`For ${equalsZero(each)}, the sum is ${sumLine(each)}.`),
      };
    },
    check: (equations) => isIncreasing(equations.map((equation) => sum(solve(equation)))),
  }),

  numericChoice('same-height-again', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [first, second] = [draw.int(2, 3), draw.int(18, 34) / 5];
      draw.require(!Number.isInteger(second));
      const [a, b, height] = withRoots(first, second, 5).map((value) => round(value));
      const total = first + second;
      const setUp = t`Both times are solutions of \(${-b}t - 5t^2 = ${height}\).`;
      return {
        prompt: t`A model rocket is \(${-b}t - 5t^2\) meters high \(t\) seconds after launch. It first reaches ${height} meters after ${first} seconds. How many seconds after launch is it at that height again?`,
        answer: second,
        wrong: [
          [total, mistake.isSum],
          [first * second, mistake.isProduct],
          [second - first, t`That is the time between the two moments, not the time since launch.`],
          [total / 2, t`That is halfway between the two times, when the rocket is highest.`],
          [total + first, slip.addsInstead(first)],
        ],
        hints: [t`${setUp} What is their sum?`],
        steps: [
          [t`${setUp} ${say.makeZeroOnLeft}`, equalsZero([a, b, height], 't')],
          [sumRule, math`-\frac{${b}}{5} = ${total}`],
          [t`Subtract the time you know.`, math`${total} - ${first} = ${second}`],
        ],
        where: { t: first },
      };
    },
    check: (time, { formulas: [rule], numbers: [height, first] }) =>
      time > first && near(valueOf(rule, { t: time }), height),
  }),

  numericChoice('constants-from-a-graph', {
    difficulty: 2,
    build(draw) {
      const [r, s, a] = [draw.int(-4, -1), draw.int(2, 4), draw.int(2, 3)];
      const [, b, c] = withRoots(r, s, a);
      const depth = 5 * Math.ceil((a * (s - r) ** 2) / 20) + 5;
      const crossings = t`The graph crosses the \(x\)-axis at the solutions of \(${a}x^2 + bx + c = 0\).`;
      return {
        prompt: t`The graph of \(y = ${a}x^2 + bx + c\) is shown, where \(b\) and \(c\) are constants. ${ask.valueOf('b + c')}`,
        figure: {
          kind: 'graph',
          description: t`A U-shaped curve through ${point(r, 0)} and ${point(s, 0)}.`,
          x: { range: [-5, 5], step: 1 },
          y: { range: [-depth, 15], step: 5 },
          curves: [row`y = ${a}(x - ${r})(x - ${s})`],
          points: [
            [r, 0],
            [s, 0],
          ],
        },
        answer: b + c,
        wrong: [
          [c - b, mistake.noMinus],
          [b - c, mistake.extraMinus],
          [(b + c) / a, say.ignoresA(a)],
          [c, slip.otherValue('c', 'b + c')],
        ],
        hints: [crossings],
        steps: [
          t`${crossings} ${say.either(math`x = ${r}`, math`x = ${s}`)}`,
          [sumRule, math`-\frac{b}{${a}} = ${r} + ${s} = ${r + s}`, math`b = ${b}`],
          [productRule, math`\frac{c}{${a}} = (${r})(${s}) = ${r * s}`, math`c = ${c}`],
          t`So \(b + c = ${b} + ${c} = ${b + c}\).`,
        ],
        where: { b, c, x: [r, s] },
      };
    },
    check(total, { equations, figure }) {
      const [first, second] = figure.points.map(([x, y]) =>
        solve(equations, { x, y, c: `${total} - b` }),
      );
      return near(first, second);
    },
  }),

  numericChoice('from-sum-to-product', {
    difficulty: 3,
    build(draw) {
      const [a, m, n] = [draw.int(2, 4), draw.int(2, 5), draw.int(2, 9)];
      const total = draw.signed(2, 9);
      const known = a * m + n;
      const k = known - a * total;
      const productFor = (value) => frac(-m * value, a);
      draw.require(k !== 0 && discriminantOf([a, k - known, -m * k]) > 0);
      return {
        prompt: [
          math`(${a}x + k)(x - ${m}) = ${n}x`,
          t`${state.constant('k')} The sum of the solutions is \(${total}\). ${say.productOfSolutions}`,
        ],
        answer: productFor(k),
        wrong: [
          [productFor(known + a * total), mistake.noMinus],
          [
            productFor(k - n),
            t`That reads \(b\) before one side is 0. ${move.subtract(math`${n}x`)}`,
          ],
          [productFor(-k), mistake.extraMinus],
          [k, t`That is the value of \(k\). ${productRule}`],
          [-m * k, slip.stopsBeforeDividing(a)],
        ],
        hints: [t`${say.expand} ${say.makeZero}`, t`${sumRule} Use it to find \(k\).`],
        steps: [
          [say.expand, math`${a}x^2 - ${a * m}x + kx - ${m}k = ${n}x`],
          [t`${say.makeZero} ${move.combine}`, math`${a}x^2 + (k - ${known})x - ${m}k = 0`],
          [sumRule, math`-\frac{k - ${known}}{${a}} = ${total}`],
          [say.solveFor('k'), math`k - ${known} = ${-a * total}`, math`k = ${k}`],
          [
            t`So \(c = ${-m}(${k}) = ${-m * k}\). ${productRule}`,
            productLine([a, k - known, -m * k]),
          ],
        ],
        where: { k, c: -m * k },
      };
    },
    check(product, { equations, numbers: [total] }) {
      const pair = solve(`x(${total} - x) = ${product}`);
      const [first, second] = pair.map((x) => solve(equations, { x })[0]);
      return near(first, second);
    },
  }),

  gridIn('sum-of-squares', {
    difficulty: 3,
    build(draw) {
      const [a, total, product] = [draw.int(2, 5), draw.signed(3, 8), draw.signed(1, 9)];
      draw.require(total ** 2 > 4 * product);
      const [squares, c] = [total ** 2 - 2 * product, a * product];
      return {
        prompt: [
          math`${a}x^2 + c = ${a * total}x`,
          t`${state.constant('c')} The solutions are \(r\) and \(s\). ${ask.ifThenValueOf(math`r^2 + s^2 = ${squares}`, 'c')}`,
        ],
        answer: c,
        wrong: [
          [product, slip.otherValue('rs', 'c')],
          [2 * c, t`That leaves out the 2 in \(2rs\).`],
          [-c, mistake.extraMinus],
        ],
        hints: [
          t`${say.makeZero} ${ask.valueOf('r + s')}`,
          t`Multiply out \((r + s)^2\). Which parts of it do you know?`,
        ],
        steps: [
          [say.makeZero, math`${a}x^2 + ${-a * total}x + c = 0`],
          [sumRule, math`r + s = ${sumLine([a, -a * total])}`],
          [
            t`Squaring the sum links it to the squares and the product.`,
            math`(r + s)^2 = r^2 + s^2 + 2rs`,
            math`${total ** 2} = ${squares} + 2rs`,
          ],
          [t`${move.subtract(squares)} ${move.divide(2)}`, math`rs = ${product}`],
          [productRule, math`\frac{c}{${a}} = ${product}`, math`c = ${c}`],
        ],
        where: { c, r: rootsOf([1, -total, product]), s: math`${total} - r` },
      };
    },
    check(c, { equations: [equation, squares] }) {
      const [r, s] = solve(equation, { c });
      return s !== undefined && holds(squares, { r, s });
    },
  }),
];
