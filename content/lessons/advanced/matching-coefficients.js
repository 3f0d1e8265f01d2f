import {
  ask,
  equivalent,
  frac,
  gcd,
  gridIn,
  holds,
  list,
  matchPairs,
  math,
  move,
  near,
  numericChoice,
  poly,
  range,
  slip,
  solve,
  state,
  t,
  valueOf,
} from '../../kit/index.js';
import { coefficientOf, mistake, productOf, say, splittingSteps } from '../shared/expressions.js';

export const needs = ['multiplying-polynomials', 'factoring-trinomials'];

export const story = {
  text: t`At the school talent show, a friend does a number trick. You call out any number \(x\).
    She adds one secret number, then multiplies by another. After a few rounds, you notice that her
    result is always \(4x + 10\), whatever you call out. Can you work out both of her secret numbers?`,
  picture: {
    kind: 'scene',
    description: t`On a stage, a teenager adds and then multiplies. Her result is always \(4x + 10\).`,
    backdrop: 'stage',
    props: [
      { prop: 'teen', at: 24, look: 2, pose: 'wave', says: t`I add, then I multiply.` },
      { prop: 'microphone', at: 44 },
      { prop: 'easel', at: 74, size: 1.15, text: [t`Result`, math`4x + 10`] },
    ],
  },
};

const samePowers = t`If two polynomials are equal for every \(x\), the same powers have the same coefficients.`;
const notIntegers = t`A constant need not be an integer unless the question says so.`;

export const worked = {
  where: { a: 4, b: 2.5, c: 3, k: 8 },
  steps: [
    {
      math: math`a(x + b) = 4x + 10`,
      caption: t`She adds \(b\), then multiplies by \(a\). These are constants: they stay the same while \(x\) changes.`,
    },
    {
      math: math`\changed{ax + ab} = 4x + 10`,
      caption: t`${say.expand} Now each side has an \(x\) term and a term with no \(x\).`,
    },
    {
      math: math`a = \changed{4}`,
      caption: t`The sides are equal for every \(x\), so they must grow at the same rate. ${say.match('x')}`,
    },
    {
      math: [math`ab = 10`, math`\changed{4}b = 10`],
      caption: t`${say.matchNumbers} ${move.substitute(4, 'a')}`,
    },
    {
      math: math`b = \changed{2.5}`,
      caption: t`${move.divide(4)} She adds 2.5, then multiplies by 4. ${notIntegers}`,
    },
    {
      math: [math`cx^2 + kx = 8x + 3x^2`, math`c = \changed{3}`, math`k = \changed{8}`],
      caption: t`This works for higher powers too. Match \(x^2\) with \(x^2\) and \(x\) with \(x\), wherever they stand.`,
    },
  ],
};

export const review = {
  points: [
    samePowers,
    t`Multiply out and combine like terms first. Then start with a match that has only one unknown.`,
    notIntegers,
  ],
  trap: t`Match terms by their power, not by their place. In \(8x + 3x^2\), the coefficient of \(x^2\) is 3.`,
};

const identity = (equation, asked) => [
  equation,
  t`${state.constants('a', 'b')} ${say.alwaysTrue} ${ask.valueOf(asked)}`,
];
const threeConstants = t`In the given equation, \(a\), \(b\) and \(k\) are constants.`;
const wrongPower = t`That matches terms with different powers of \(x\).`;
const sidesOf = ({ equations: [equation] }) => equation.split('=');

export const templates = [
  gridIn('two-secret-numbers', {
    difficulty: 1,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 9);
      const product = a * b;
      return {
        prompt: identity(math`a(x + b) = ${a}x + ${product}`, 'b'),
        answer: b,
        wrong: [
          [product, slip.otherValue('ab', 'b')],
          [a, slip.otherValue('a', 'b')],
        ],
        hints: [t`${say.expand} ${say.match('x')}`],
        steps: [
          [say.expand, math`ax + ab = ${a}x + ${product}`],
          [say.match('x'), math`a = ${a}`],
          [say.matchNumbers, math`ab = ${product}`, math`${a}b = ${product}`],
          [move.divide(a), math`b = ${b}`],
        ],
        where: { a, b },
      };
    },
    check: (b, { equations }) => range(1, 9).some((a) => holds(equations, { a, b })),
  }),

  numericChoice('match-by-power', {
    difficulty: 1,
    build(draw) {
      const [extra, total, b] = [draw.signed(2, 6), draw.int(7, 12), draw.int(2, 15)];
      const a = total - extra;
      const right = math`${b}x + ${total}x^2`;
      return {
        prompt: identity(math`ax^2 + bx + ${extra}x^2 = ${right}`, 'a'),
        answer: a,
        wrong: [
          [b, wrongPower],
          [total, slip.otherValue(math`a + ${extra}`, 'a')],
          [total + extra, extra > 0 ? slip.addsInstead(extra) : slip.subtractsInstead(-extra)],
        ],
        hints: [t`Find every \(x^2\) term on each side.`],
        steps: [
          [move.combine, math`(a + ${extra})x^2 + bx = ${right}`],
          [say.match('x^2'), math`a + ${extra} = ${total}`],
          [move.undoAdding(extra), math`a = ${a}`],
        ],
        where: { a, b },
      };
    },
    check: (a, { equations }) => holds(equations, { a, b: solve(equations, { a, x: 1 })[0] }),
  }),

  matchPairs('name-each-coefficient', {
    difficulty: 1,
    build(draw) {
      const [p, q, r, s] = draw.distinct(4, 2, 7);
      const values = { a: q * r, b: p * r, c: -q * s, d: -p * s };
      const { a, b, c, d } = values;
      const product = math`(${p} + ${q}x)(${r}x^2 - ${s})`;
      return {
        prompt: t`The expression ${product} is equivalent to \(ax^3 + bx^2 + cx + d\). Match each constant to its value.`,
        answer: Object.entries(values).map(([letter, value]) => [math`${letter}`, value]),
        hints: [t`${say.expand} Put the terms in order, from the highest power down.`],
        steps: [
          [say.everyPair, product, math`= ${b}x^2 + ${d} + ${a}x^3 + ${c}x`],
          [t`Put the terms in order, from the highest power down.`, math`= ${poly([a, b, c, d])}`],
          t`Read off the coefficients: ${list(Object.entries(values).map(([letter, value]) => math`${letter} = ${value}`))}.`,
        ],
        where: values,
      };
    },
    check: (letter, value, { formulas: [product] }) =>
      near(valueOf(value), coefficientOf(product, 'dcba'.indexOf(letter))),
  }),

  numericChoice('ends-then-middle', {
    difficulty: 2,
    build(draw) {
      const [a, p, q] = draw.distinct(3, 2, 6);
      const b = draw.signed(2, 7);
      const k = a * b + p * q;
      const product = math`(ax + ${p})(${q}x + b)`;
      return {
        prompt: [
          math`${product} = ${a * q}x^2 + kx + ${p * b}`,
          t`${threeConstants} ${say.alwaysTrue} ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [a * b, mistake.oneProduct('x')],
          [p * q, mistake.oneProduct('x')],
          [a + b, slip.otherValue('a + b', 'k')],
          [p * q - a * b, t`That uses \(${-b}\) for \(b\), which has the wrong sign.`],
        ],
        hints: [
          t`The first and last terms each hold only one unknown. Find \(a\) and \(b\) from them.`,
        ],
        steps: [
          [say.expand, product, math`= ${q}ax^2 + abx + ${p * q}x + ${p}b`],
          [say.match('x^2'), math`${q}a = ${a * q}`, math`a = ${a}`],
          [say.matchNumbers, math`${p}b = ${p * b}`, math`b = ${b}`],
          [say.match('x'), math`k = ab + ${p * q}`, math`k = ${a}(${b}) + ${p * q} = ${k}`],
        ],
        where: { a, b, k },
      };
    },
    check(k, { equations }) {
      const [b] = solve(equations, { x: 0, a: 1, k });
      return range(1, 9).some((a) => holds(equations, { a, b, k }));
    },
  }),

  numericChoice('two-ways-to-bill', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [rate, included, fee] = [
        draw.int(6, 14) + 0.5,
        draw.int(4, 10, 2),
        draw.int(20, 90, 5),
      ];
      const covered = rate * included;
      const b = fee + covered;
      draw.require(fee > covered);
      return {
        prompt: t`A bowling alley charges \(b\) dollars for a party of ${included} guests, plus \(a\) dollars for each extra guest. For any larger party of \(x\) guests, the total is \(${rate}x + ${fee}\) dollars. ${ask.valueOf('b')}`,
        answer: b,
        wrong: [
          [fee, slip.otherValue(math`b - ${included}a`, 'b')],
          [rate, slip.otherValue('a', 'b')],
          [b + rate, slip.otherValue('a + b', 'b')],
          [fee - covered, slip.subtractsInstead(covered)],
        ],
        hints: [
          t`There are \(x - ${included}\) extra guests. Write the total using \(a\) and \(b\).`,
        ],
        steps: [
          [
            t`Write the total using \(a\) and \(b\).`,
            math`a(x - ${included}) + b = ${rate}x + ${fee}`,
          ],
          [say.expand, math`ax - ${included}a + b = ${rate}x + ${fee}`],
          [say.match('x'), math`a = ${rate}`],
          [say.matchNumbers, math`${-included}(${rate}) + b = ${fee}`],
          [move.add(covered), math`b = ${b}`],
        ],
        where: { a: rate, b },
      };
    },
    check: (b, { numbers: [guests], formulas: [total] }) => near(b, valueOf(total, { x: guests })),
  }),

  gridIn('square-with-hidden-roots', {
    difficulty: 3,
    build(draw) {
      const [m, n] = draw.distinct(2, 1, 5);
      const [shared, extra] = [draw.pick([2, 3, 5]), draw.int(2, 9)];
      const [first, last, product] = [shared * m * m, shared * n * n, shared * m * n];
      const k = extra - 2 * product;
      return {
        prompt: [
          math`(ax + b)^2 + ${extra}x = ${first}x^2 + kx + ${last}`,
          t`${threeConstants} ${say.alwaysTrue} ${ask.leastValueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [
            extra + 2 * product,
            t`That is the greatest possible value. \(a\) and \(b\) can have opposite signs.`,
          ],
          [extra - product, t`That leaves out the 2 in \(2ab\).`],
          [-2 * product, slip.otherValue('2ab', 'k')],
        ],
        hints: [
          t`${say.expand} ${notIntegers}`,
          t`Multiply \(a^2\) by \(b^2\) to get \((ab)^2\). Which two values can \(ab\) have?`,
        ],
        steps: [
          [say.expand, math`(ax + b)^2 = a^2x^2 + 2abx + b^2`],
          [samePowers, math`a^2 = ${first}`, math`b^2 = ${last}`, math`k = 2ab + ${extra}`],
          [
            t`Multiply \(a^2\) by \(b^2\) to get \((ab)^2\).`,
            math`(ab)^2 = ${first} \cdot ${last} = ${product ** 2}`,
          ],
          [
            t`So \(ab\) is \(${product}\) or \(${-product}\). The negative value gives the least \(k\).`,
            math`k = 2(${-product}) + ${extra} = ${k}`,
          ],
        ],
        where: { a: Math.sqrt(first), b: -Math.sqrt(last), k },
      };
    },
    check(value, printed) {
      const [, right] = sidesOf(printed);
      const a = Math.sqrt(coefficientOf(right, 2, { k: 0 }));
      const possible = solve(printed.equations, { a, x: 0, k: 0 }).flatMap((b) =>
        solve(printed.equations, { a, b, x: 1 }),
      );
      return near(value, Math.min(...possible));
    },
  }),

  numericChoice('fractions-in-the-factors', {
    difficulty: 3,
    build(draw) {
      const [lead, p, q] = [draw.int(2, 5), draw.int(2, 9), draw.int(2, 6)];
      const [, middle, last] = productOf([lead, p], [1, -q]);
      const a = frac(p, lead);
      const answer = a.add(q);
      draw.require(gcd(lead, p) === 1);
      return {
        prompt: t`The expression ${poly([lead, 0, middle, 0, last])} is equivalent to \(k(x^2 + a)(x^2 - b)\), where \(a\), \(b\) and \(k\) are positive constants. ${ask.valueOf('a + b')}`,
        answer,
        wrong: [
          [p + q, t`That reads \(a\) from \(${lead}x^2 + ${p}\). Take out the \(${lead}\) first.`],
          [a.sub(q), slip.otherValue('a - b', 'a + b')],
          [p + lead * q, slip.stopsBeforeDividing(lead)],
          [answer.add(lead), slip.otherValue('a + b + k', 'a + b')],
        ],
        hints: [
          t`${move.substitute('u', 'x^2')} Factor ${poly([lead, middle, last], 'u')}.`,
          t`In the given form, \(x^2\) has no number in front. ${notIntegers}`,
        ],
        steps: [
          [move.substitute('u', 'x^2'), poly([lead, middle, last], 'u')],
          ...splittingSteps([lead, p, -q], 'u'),
          [
            t`${move.substitute('x^2', 'u')} Take \(${lead}\) out of the first factor to match the given form.`,
            math`(${lead}x^2 + ${p})(x^2 - ${q})`,
            math`= ${lead}\left(x^2 + ${a}\right)(x^2 - ${q})`,
          ],
          [t`So \(a = ${a}\) and \(b = ${q}\).`, math`a + b = ${answer}`],
        ],
        where: { a, b: q },
      };
    },
    check(total, { formulas: [quartic, form] }) {
      const b = solve(`${quartic} = 0`)[0] ** 2;
      return range(1, 9).some((k) => equivalent(quartic, form, { k, b, a: total - b }));
    },
  }),
];
