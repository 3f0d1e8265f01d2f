import { triangleFromSides } from '../../../src/figures/geometry/index.js';
import {
  ask,
  equivalent,
  frac,
  gridIn,
  holds,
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
  term,
  valueOf,
} from '../../kit/index.js';
import { isEquivalent, mistake, say } from '../shared/expressions.js';

export const needs = ['variables-and-like-terms', 'distributing', 'exponent-rules'];

export const story = {
  text: t`You paint square murals for local shops. For a mural \(x\) meters wide, you charge
    \(9x^2 + 5x + 20\) dollars. Paint and tape cost you \(4x^2 + 3x - 6\) dollars, after a $6
    coupon. Your profit is what you charge minus what you spend. Can you write it as one short
    expression?`,
  picture: {
    kind: 'scene',
    description: t`A teenager stands between a sign with the price of a mural and paint cans with their cost.`,
    backdrop: 'street',
    props: [
      { prop: 'easel', at: 24, text: [t`You charge`, math`9x^2 + 5x + 20`] },
      { prop: 'teen', at: 56, look: 4, pose: 'think' },
      {
        prop: 'paintCan',
        at: 82,
        size: 0.8,
        count: 2,
        color: 'purple',
        label: [t`You spend`, math`4x^2 + 3x - 6`],
      },
    ],
  },
};

const likeTerms = t`Like terms have the same letter and the same exponent.`;
const keepExponent = t`Adding like terms only counts them. The exponent stays the same.`;

export const worked = {
  steps: [
    {
      math: math`(9x^2 + 5x + 20) - (4x^2 + 3x - 6)`,
      caption: t`A sum of terms like \(9x^2\), \(5x\) and 20 is called a polynomial. Put each one in parentheses, because you subtract the whole cost.`,
    },
    {
      math: math`= 9x^2 + 5x + 20 - \changed{4x^2} - \changed{3x} + \changed{6}`,
      caption: t`${say.flipSigns} So \(-6\) becomes \(+6\): the coupon adds to your profit.`,
    },
    {
      math: math`9x^2 - 4x^2 = \changed{5x^2}`,
      caption: t`${likeTerms} Start with \(x^2\): 9 of them minus 4 of them leaves 5. The exponent stays the same.`,
    },
    {
      math: [math`5x - 3x = \changed{2x}`, math`20 + 6 = \changed{26}`],
      caption: t`Do the same with the \(x\) terms, and then with the plain numbers.`,
    },
    {
      math: math`\changed{5x^2 + 2x + 26}`,
      caption: t`This is your profit. It gets no shorter, because \(5x^2\) and \(2x\) are not like terms.`,
    },
    {
      math: math`5(2)^2 + 2(2) + 26 = 50`,
      caption: t`Check with a mural 2 meters wide. You charge $66 and spend $16, which does leave $50.`,
    },
  ],
};

export const review = {
  points: [
    t`${likeTerms} Combine one power at a time, from the highest down.`,
    [keepExponent, math`3x^2 + 4x^2 = 7x^2`],
  ],
  trap: [say.flipSigns, math`-(x^2 - 3x + 2) = -x^2 + 3x - 2`],
};

const scaled = (coefficients, factor) => coefficients.map((value) => value * factor);
const plus = (first, second) => first.map((value, index) => value + second[index]);
const minus = (first, second) => plus(first, scaled(second, -1));
const minusFirstTerm = (first, [lead, ...rest]) => plus(first, [-lead, ...rest]);

const addsExponents = t`That adds the exponents. ${keepExponent}`;
const joinsUnlike = t`That combines terms with different exponents. They are not like terms.`;

const subtractionSteps = (first, second) => [
  [
    say.flipSigns,
    math`(${poly(first)}) - (${poly(second)})`,
    math`= ${poly(first)} + ${poly(scaled(second, -1))}`,
  ],
  [move.combine, math`= ${poly(minus(first, second))}`],
];

export const templates = [
  mcq('subtract-every-term', {
    difficulty: 1,
    build(draw) {
      const first = [draw.int(5, 9), draw.signed(2, 9), draw.int(1, 9)];
      const second = [draw.int(2, 4), draw.int(2, 8), -draw.int(1, 9)];
      const [a, b, c] = minus(first, second);
      const [, addedB, addedC] = plus(first, second);
      const keepsSign = (part) => t`That does not change the sign of \(${part}\). ${say.flipSigns}`;
      draw.require(b * addedB * addedC !== 0);
      return {
        prompt: ask.equivalentTo(math`(${poly(first)}) - (${poly(second)})`),
        answer: poly([a, b, c]),
        wrong: [
          [poly([a, addedB, addedC]), mistake.subtractsFirstOnly],
          [poly([a, b, addedC]), keepsSign(second[2])],
          [poly([a, addedB, c]), keepsSign(term(second[1], 'x'))],
        ],
        hints: [t`Open the parentheses first. What happens to each sign in ${poly(second)}?`],
        steps: subtractionSteps(first, second),
      };
    },
    check: isEquivalent,
  }),

  mcq('add-with-missing-powers', {
    difficulty: 1,
    build(draw) {
      const [a, b, c, d] = draw.distinct(4, 2, 9);
      const n = draw.int(4, 5);
      const [apart, joined] = [math`${b}x^2 + ${d}x`, math`${b + d}x^3`];
      const answer = math`${a + c}x^${n} + ${apart}`;
      return {
        prompt: ask.equivalentTo(math`(${a}x^${n} + ${b}x^2) + (${c}x^${n} + ${d}x)`),
        answer,
        wrong: [
          [math`${a + c}x^${2 * n} + ${apart}`, addsExponents],
          [math`${a + c}x^${n} + ${joined}`, joinsUnlike],
          [math`${a + c}x^${2 * n} + ${joined}`, [addsExponents, joinsUnlike]],
        ],
        hints: [t`${likeTerms} Which two terms are alike here?`],
        steps: [
          [keepExponent, math`${a}x^${n} + ${c}x^${n} = ${a + c}x^${n}`],
          [t`\(${b}x^2\) and \(${d}x\) are not like terms, so they stay apart.`, answer],
        ],
      };
    },
    check: isEquivalent,
  }),

  multiSelect('add-or-multiply', {
    difficulty: 1,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 5);
      const [total, n] = [a * b, draw.int(4, 8, 2)];
      const target = math`${total}x^${n}`;
      const right = draw.sample(
        [
          [math`${a}x^${n} + ${total - a}x^${n}`, keepExponent],
          [math`${total + 1}x^${n} - x^${n}`, t`A term with no number in front counts as one.`],
          [
            math`(${a}x)(${b}x^${n - 1})`,
            t`To multiply powers of the same base, add the exponents.`,
          ],
        ],
        draw.int(2, 3),
      );
      return {
        prompt: ask.selectEquivalent(target),
        answer: right.map(([expression]) => expression),
        wrong: [
          [math`${b}x^${n / 2} + ${total - b}x^${n / 2}`, addsExponents],
          [math`${total - a}x^${n - 1} + ${a}x`, joinsUnlike],
          [
            math`${total + b}x^${n} - ${b}`,
            t`That combines a plain number with an \(x\) term. They are not like terms.`,
          ],
        ],
        hints: [
          t`Exponents change when you multiply terms, but not when you add or subtract them.`,
        ],
        steps: right.map(([expression, reason]) => [reason, math`${expression} = ${target}`]),
      };
    },
    check: isEquivalent,
  }),

  mcq('cost-from-profit', {
    difficulty: 2,
    story: true,
    build(draw) {
      const income = [-draw.int(1, 3), draw.int(120, 180, 10), 0];
      const cost = [draw.int(1, 2), draw.int(15, 35, 5), draw.int(100, 250, 50)];
      const profit = minus(income, cost);
      return {
        prompt: t`A workshop's income from \(x\) chairs is ${poly(income)} dollars. Its profit, which is income minus cost, is ${poly(profit)} dollars. Which expression represents the cost, in dollars?`,
        answer: poly(cost),
        wrong: [
          [poly(minusFirstTerm(income, profit)), mistake.subtractsFirstOnly],
          [poly(plus(income, profit)), mistake.addsInstead],
          [poly(minus(profit, income)), t`That subtracts in the wrong order.`],
        ],
        hints: [
          t`Try easy numbers. With an income of $10 and a profit of $3, how do you find the cost?`,
        ],
        steps: [t`The cost is the income minus the profit.`, ...subtractionSteps(income, profit)],
      };
    },
    check: (cost, { formulas: [income, profit] }) => equivalent(`${income} - (${cost})`, profit),
  }),

  mcq('side-from-perimeter', {
    difficulty: 2,
    build(draw) {
      const side = [1, 0, draw.int(2, 9)];
      const base = [1, draw.int(1, 2), -draw.int(1, 3)];
      const bothSides = scaled(side, 2);
      const perimeter = plus(bothSides, base);
      const [baseLength, sideLength] = [base, side].map((each) => valueOf(poly(each), { x: 5 }));
      return {
        prompt: t`The perimeter of the triangle shown is ${poly(perimeter)}. Which expression represents the length of side \(AB\)?`,
        figure: {
          kind: 'geometry',
          description: t`Triangle \(ABC\). Sides \(AC\) and \(BC\) each have length ${poly(side)}.`,
          points: triangleFromSides('ABC', baseLength, sideLength, sideLength),
          names: 'ABC',
          polygons: ['ABC'],
          segments: ['AC', 'BC'].map((of) => ({ of, label: poly(side), ticks: 1 })),
        },
        answer: poly(base),
        wrong: [
          [poly(minusFirstTerm(perimeter, bothSides)), mistake.subtractsFirstOnly],
          [poly(minus(perimeter, side)), t`That subtracts only one of the two known sides.`],
          [poly(plus(perimeter, bothSides)), mistake.addsInstead],
        ],
        hints: [t`The perimeter is the sum of all three sides. Add the two known sides.`],
        steps: [
          [t`Add the two known sides.`, math`2(${poly(side)}) = ${poly(bothSides)}`],
          t`Subtract that from the perimeter.`,
          ...subtractionSteps(perimeter, bothSides),
        ],
      };
    },
    check: (side, { formulas: [perimeter], figure }) =>
      [2, 3, 5].every((x) => {
        const sides = [side, ...figure.segments.map(({ label }) => label)];
        return near(sum(sides.map((each) => valueOf(each, { x }))), valueOf(perimeter, { x }));
      }),
  }),

  gridIn('two-hidden-polynomials', {
    difficulty: 3,
    build(draw) {
      const p = [draw.int(2, 5), draw.signed(2, 6), draw.signed(1, 9)];
      const q = [draw.signed(1, 3), draw.signed(1, 4), draw.signed(1, 5)];
      const [n, x] = [draw.int(2, 3), -draw.int(2, 3)];
      const [total, gap] = [plus(p, q), minus(p, scaled(q, n))];
      const at = ([a, b, c]) => a * x * x + b * x + c;
      draw.require(![...total, ...gap].includes(0));
      return {
        prompt: [
          math`p(x) + q(x) = ${poly(total)}`,
          math`p(x) - ${n}q(x) = ${poly(gap)}`,
          t`The polynomials \(p\) and \(q\) satisfy the given equations for all values of \(x\). ${ask.valueOf(math`p(${x})`)}`,
        ],
        answer: at(p),
        wrong: [
          [at(q), slip.otherValue(math`q(${x})`, math`p(${x})`)],
          [(n + 1) * at(p), slip.stopsBeforeDividing(n + 1)],
          [at([p[0], -p[1], p[2]]), slip.losesMinus(x)],
        ],
        hints: [
          t`Treat this as a system whose two unknowns are \(p(x)\) and \(q(x)\).`,
          t`Multiply the first equation by \(${n}\). Add the second equation, so that \(q(x)\) cancels.`,
        ],
        steps: [
          [
            t`Multiply the first equation by \(${n}\).`,
            math`${n}p(x) + ${n}q(x) = ${poly(scaled(total, n))}`,
          ],
          [
            t`Add the second equation, so that \(q(x)\) cancels.`,
            math`${n + 1}p(x) = ${poly(scaled(p, n + 1))}`,
          ],
          [move.divide(n + 1), math`p(x) = ${poly(p)}`],
          [move.substitute(x, 'x'), math`${p[0]}(${x})^2 + ${p[1]}(${x}) + ${p[2]} = ${at(p)}`],
        ],
        where: { p: math`p(x) = ${poly(p)}`, q: math`q(x) = ${poly(q)}` },
      };
    },
    check(value, { formulas: [first, second, asked] }) {
      const x = valueOf(asked, { p: (input) => input });
      const rest = valueOf(first.split('=')[1], { x }) - value;
      return holds(second, { x, p: () => value, q: () => rest });
    },
  }),

  numericChoice('squares-must-cancel', {
    difficulty: 3,
    build(draw) {
      const [a, n, c] = [draw.int(2, 6, 2), draw.int(2, 5), draw.int(2, 9)];
      const [b, d] = draw.distinct(2, 2, 9);
      const k = frac(n * c, a);
      const slope = k.mul(b + n);
      draw.require(Number.isInteger(Number(slope)) && b !== n && !k.equals(1));
      const rule = math`k(${a}x^2 + ${b}x) - ${n}(${c}x^2 - kx + ${d})`;
      return {
        prompt: [
          math`y = ${rule}`,
          t`${state.constant('k')} The graph of the equation in the \(xy\)-plane is a line. What is the slope of the line?`,
        ],
        answer: slope,
        wrong: [
          [k, t`That is the value of \(k\). Use it to find the slope.`],
          [k.mul(b - n), t`That has a wrong sign: \(${-n}\) times \(-kx\) is \(${n}kx\).`],
          [n * c * (b + n), t`That uses \(${n * c}\) for \(k\), but it is the value of \(${a}k\).`],
          [k.mul(b), t`That leaves out the \(x\) term from the second parentheses.`],
        ],
        hints: [
          t`The equation of a line has no \(x^2\) term. What must happen to the \(x^2\) terms here?`,
          t`Find the \(k\) that makes \(${a}k - ${n * c}\) zero. Then collect both \(x\) terms.`,
        ],
        steps: [
          [say.expand, rule, math`= ${a}kx^2 + ${b}kx - ${n * c}x^2 + ${n}kx - ${n * d}`],
          [move.combine, math`= (${a}k - ${n * c})x^2 + ${b + n}kx - ${n * d}`],
          [
            t`The equation of a line has no \(x^2\) term.`,
            math`${a}k - ${n * c} = 0`,
            math`k = ${k}`,
          ],
          [
            t`The slope is the coefficient of \(x\).`,
            math`${b + n}k = ${b + n} \cdot ${k} = ${slope}`,
          ],
        ],
        where: { k },
      };
    },
    check(slope, { equations: [equation] }) {
      const [intercept] = solve(equation, { x: 0, k: 1 });
      const [k] = solve(equation, { x: 1, y: intercept + slope });
      return holds(equation, { k, x: 2, y: intercept + 2 * slope });
    },
  }),
];
