import {
  ask,
  gcd,
  gridIn,
  list,
  math,
  mcq,
  move,
  near,
  orderSteps,
  poly,
  range,
  slip,
  t,
  term,
  valueOf,
} from '../../kit/index.js';
import {
  binomial,
  coefficientOf,
  isEquivalent,
  isFactor,
  mistake,
  productOf,
  rewritesInTurn,
  rewriting,
  say,
  splittingSteps,
} from '../shared/expressions.js';

export const needs = ['multiplying-polynomials', 'common-factors-and-squares'];

export const story = {
  text: t`Your robotics club flies a light show. The drones start in a square, with \(x\) rows and
    \(x\) columns. For the ending, extra rows and columns join them to make a rectangle. The plan
    says only that the ending uses \(x^2 + 7x + 12\) drones. What are the sides of that rectangle?`,
  picture: {
    kind: 'scene',
    description: t`A teenager points at a rectangle of \(x^2 + 7x + 12\) drones in the night sky.`,
    backdrop: 'night',
    props: [
      { prop: 'teen', at: 15, look: 7, pose: 'point' },
      {
        prop: 'drone',
        at: 64,
        up: 22,
        size: 0.48,
        count: 20,
        perRow: 5,
        color: 'yellow',
        label: math`x^2 + 7x + 12`,
      },
    ],
  },
};

const pairTable = (pairs, highlight = []) => ({
  kind: 'table',
  description: t`Pairs of numbers with the same product, and the sum of each pair.`,
  head: [t`Pair`, t`Product`, t`Sum`],
  rows: pairs.map(([p, q]) => [list([p, q]), math`${p * q}`, math`${p + q}`]),
  highlight,
});
const pairsFor = (product, firsts) => firsts.map((first) => [first, product / first]);

const signRule = t`A negative product needs one positive number and one negative number.`;
const factorPairs = t`Factor each pair of terms.`;

export const worked = {
  steps: [
    {
      math: [math`(x + p)(x + q)`, math`= x^2 + \changed{(p + q)}x + \changed{pq}`],
      caption: t`A trinomial is a polynomial with three terms. Say that \(p\) rows and \(q\) columns join, and multiply the sides. To get \(x^2 + 7x + 12\), the numbers \(p\) and \(q\) must multiply to 12 and add to 7.`,
    },
    {
      caption: t`List the pairs that multiply to 12. Then check the sum of each pair.`,
      figure: pairTable(pairsFor(12, [1, 2, 3])),
    },
    {
      math: [math`x^2 + 7x + 12`, math`= (x + \changed{3})(x + \changed{4})`],
      caption: t`Only 3 and 4 add to 7. So the sides of the rectangle are \(x + 3\) and \(x + 4\).`,
      figure: pairTable(pairsFor(12, [1, 2, 3]), [{ row: 2 }]),
    },
    {
      math: math`\changed{2}x^2 + 5x - 3`,
      caption: t`What if \(x^2\) has a number in front? Multiply the first and last coefficients: \(2(-3) = -6\). ${signRule}`,
      figure: pairTable(pairsFor(-6, [1, 2, 3, 6])),
    },
    {
      math: math`= 2x^2 + \changed{6x - x} - 3`,
      caption: t`The numbers \(6\) and \(-1\) have that product and add to \(5\). Use them to split the middle term.`,
      figure: pairTable(pairsFor(-6, [1, 2, 3, 6]), [{ row: 3 }]),
    },
    {
      math: math`= \changed{2x}(x + 3) - \changed{1}(x + 3)`,
      caption: t`${factorPairs} Take \(2x\) out of the first two, and \(-1\) out of the last two.`,
      figure: null,
    },
    {
      math: math`= \changed{(2x - 1)}(x + 3)`,
      caption: t`The same parentheses appear twice. ${say.takeOut(math`x + 3`)}`,
    },
  ],
};

export const review = {
  points: [
    t`To factor \(x^2 + bx + c\), find two numbers that multiply to \(c\) and add to \(b\).`,
    t`For \(ax^2 + bx + c\), they must multiply to \(ac\) instead. Use them to split the middle term.`,
    t`Look for a common factor first.`,
  ],
  trap: t`The right product is not enough. \((x + 2)(x + 6)\) ends in 12, but its middle term is \(8x\), not \(7x\).`,
};

const findPair = (product, total) =>
  t`Which two numbers multiply to \(${product}\) and add to \(${total}\)?`;
const wrongSum = (p, q) =>
  t`The numbers \(${p}\) and \(${q}\) have the right product, but they add to \(${p + q}\).`;
const factored = (p, q) => math`${binomial(1, p)}${binomial(1, q)}`;

/** The pairs of positive integers with this product, from the farthest apart to the closest. */
const positivePairs = (product) =>
  pairsFor(
    product,
    range(1, Math.floor(Math.sqrt(product))).filter((n) => product % n === 0),
  );

export const templates = [
  mcq('product-and-sum', {
    difficulty: 1,
    build(draw) {
      const product = draw.pick([18, 20, 24, 28, 30, 32, 40]);
      const [[p, q], ...others] = draw.sample(positivePairs(product), 3);
      const trinomial = poly([1, p + q, product]);
      return {
        prompt: ask.equivalentTo(trinomial),
        answer: factored(p, q),
        wrong: [...others, [-p, -q]].map((pair) => [factored(...pair), wrongSum(...pair)]),
        hints: [findPair(product, p + q)],
        steps: [
          t`List the pairs that multiply to \(${product}\): ${list(positivePairs(product).map(([m, n]) => math`${m} \cdot ${n}`))}.`,
          [say.factorPair(p, q), math`${trinomial} = ${factored(p, q)}`],
        ],
      };
    },
    check: isEquivalent,
  }),

  mcq('choose-the-signs', {
    difficulty: 1,
    build(draw) {
      const [size, sign] = [draw.pick([12, 18, 20, 24, 28, 30]), draw.pick([1, -1])];
      const [[p, q], [m, n]] = draw
        .sample(positivePairs(size), 2)
        .map(([small, large]) => draw.shuffle([sign * small, -sign * large]));
      const trinomial = poly([1, p + q, -size]);
      return {
        prompt: say.whichFactor(trinomial),
        answer: poly([1, p]),
        wrong: [
          [poly([1, -p]), wrongSum(-p, -q)],
          [poly([1, m]), wrongSum(m, n)],
          [poly([1, -m]), wrongSum(-m, -n)],
        ],
        hints: [findPair(-size, p + q)],
        steps: [
          signRule,
          [say.factorPair(p, q), math`${trinomial} = ${factored(p, q)}`],
          t`One factor is ${poly([1, p])}.`,
        ],
      };
    },
    check: isFactor,
  }),

  orderSteps('split-and-group', {
    difficulty: 2,
    build(draw) {
      const [a, p, q] = [draw.int(2, 5), draw.int(2, 7), draw.int(2, 4)];
      const coefficients = productOf([a, p], [1, q]);
      const [trinomial, cubic, shared] = [
        poly(coefficients),
        poly([...coefficients, 0]),
        poly([1, q]),
      ];
      const middle = math`${a * q}x + ${p}x`;
      const split = math`${a}x^2 + ${middle} + ${p * q}`;
      const grouped = math`${a}x(${shared}) + ${p}(${shared})`;
      const product = math`${binomial(a, p)}(${shared})`;
      draw.require(gcd(a, p) === 1);
      return {
        prompt: t`Put the steps for factoring ${cubic} in order.`,
        answer: [
          rewriting(say.takeOut('x'), cubic, math`x(${trinomial})`),
          rewriting(t`Write the middle term as ${middle}.`, trinomial, split),
          rewriting(factorPairs, split, grouped),
          rewriting(say.takeOut(shared), grouped, product),
        ],
        hints: [t`Look for a common factor first. You need four terms before you can make pairs.`],
        steps: [
          [say.takeOut('x'), math`${cubic} = x(${trinomial})`],
          ...splittingSteps([a, p, q]),
          t`Put the parts together to get \(x${product}\).`,
        ],
      };
    },
    check: rewritesInTurn,
  }),

  mcq('sides-from-area', {
    difficulty: 2,
    story: true,
    build(draw) {
      const a = draw.pick([2, 3, 5]);
      const [p, q] = draw.distinct(2, 2, 7);
      const option = (first, second, note) => [
        math`${binomial(...first)}${binomial(...second)}`,
        t`${note} ${mistake.expandsTo(poly(productOf(first, second)))}`,
      ];
      const wrongMiddle = t`That has the wrong middle term.`;
      draw.require(gcd(a, p) === 1);
      return {
        prompt: t`A rectangular stage has an area of ${poly(productOf([a, p], [1, q]))} square feet. Which product could represent the length of the stage times its width, both in feet?`,
        answer: math`${binomial(a, p)}${binomial(1, q)}`,
        wrong: [
          option([a, q], [1, p], wrongMiddle),
          option([a, 1], [1, p * q], wrongMiddle),
          option([1, a * q], [1, p], t`That ignores the \(${a}\) in front of \(x^2\).`),
        ],
        hints: [t`Factor the area. ${findPair(math`${a} \cdot ${p * q}`, a * q + p)}`],
        steps: splittingSteps([a, p, q]),
      };
    },
    check: isEquivalent,
  }),

  gridIn('common-factor-first', {
    difficulty: 2,
    build(draw) {
      const common = draw.int(2, 5);
      const [a, b] = draw.distinct(2, 2, 9);
      const inside = [1, a - b, -a * b];
      const cubic = poly([...inside.map((value) => value * common), 0]);
      return {
        prompt: t`The expression ${cubic} is equivalent to \(${common}x(x + a)(x - b)\), where \(a\) and \(b\) are positive constants. ${ask.valueOf('b')}`,
        answer: b,
        wrong: [
          [a, slip.otherValue('a', 'b')],
          [-b, t`The minus sign is already in \(x - b\), so \(b\) is positive.`],
        ],
        hints: [say.takeOut(term(common, 'x'))],
        steps: [
          [say.takeOut(term(common, 'x')), cubic, math`= ${common}x(${poly(inside)})`],
          [say.factorPair(a, -b), math`${poly(inside)} = ${factored(a, -b)}`],
          t`The factor with a minus sign is \(x - ${b}\), so \(b = ${b}\).`,
        ],
        where: { b },
      };
    },
    check: (b, { formulas: [cubic] }) => b > 0 && near(valueOf(cubic, { x: b }), 0),
  }),

  mcq('trinomial-in-disguise', {
    difficulty: 3,
    build(draw) {
      const [a, p, q, h] = [
        draw.int(2, 5),
        draw.signed(2, 7),
        draw.signed(2, 5),
        draw.signed(2, 6),
      ];
      const [, b, c] = productOf([a, p], [1, q]);
      const chunk = poly([1, h]);
      const answer = poly([a, a * h + p]);
      const slips = [
        [p, t`That puts \(x\) in place of ${chunk} and never changes it back.`],
        [h + p, slip.firstTermOnly(a)],
        [a * h - p, wrongSum(-a * q, -p)],
      ];
      draw.require(slips.every(([constant]) => gcd(a, constant) === 1));
      return {
        prompt: say.whichFactor(math`${a}(${chunk})^2 + ${b}(${chunk}) + ${c}`),
        answer,
        wrong: slips.map(([constant, note]) => [poly([a, constant]), note]),
        hints: [
          t`The same parentheses appear twice. ${move.substitute('u', chunk)}`,
          t`Factor ${poly([a, b, c], 'u')}. ${move.substitute(chunk, 'u')}`,
        ],
        steps: [
          [move.substitute('u', chunk), poly([a, b, c], 'u')],
          ...splittingSteps([a, p, q], 'u'),
          [
            move.substitute(chunk, 'u'),
            math`${a}(${chunk}) + ${p} = ${answer}`,
            math`(${chunk}) + ${q} = ${poly([1, h + q])}`,
          ],
          t`One factor is ${answer}.`,
        ],
      };
    },
    check: isFactor,
  }),

  gridIn('least-middle-coefficient', {
    difficulty: 3,
    build(draw) {
      const [a, c] = [draw.pick([4, 6, 8, 10]), draw.pick([9, 15, 21, 25, 35])];
      const pairs = positivePairs(a * c);
      const [small, large] = pairs.at(-1);
      draw.require(gcd(a, c) === 1 && large - small > 1);
      return {
        prompt: t`The expression \(${a}x^2 + kx - ${c}\) can be written as \((mx + p)(nx + q)\), where \(m\), \(n\), \(p\) and \(q\) are integers. If \(k\) is positive, what is its least possible value?`,
        answer: large - small,
        wrong: [
          [a * c - 1, t`That is the greatest possible value.`],
          [large + small, t`That uses two positive numbers. ${signRule}`],
          [Math.abs(c - a), t`That value works, but another pair gives a smaller one.`],
        ],
        hints: [
          t`To factor, you would split \(k\) into two integers. What must their product be?`,
          t`List the pairs that multiply to \(${-a * c}\). Then check the sum of each pair.`,
        ],
        steps: [
          t`\(k\) is the sum of two integers whose product is \(${a}(${-c}) = ${-a * c}\).`,
          t`${signRule} These pairs have a positive sum: ${list(pairs.map(([m, n]) => math`${n}(${-m})`))}.`,
          [
            t`The pair closest in size has the least sum.`,
            math`${large} - ${small} = ${large - small}`,
          ],
        ],
      };
    },
    check(value, { formulas: [trinomial] }) {
      const [a, c] = [2, 0].map((power) => coefficientOf(trinomial, power, { k: 0 }));
      // A trinomial factors over the integers exactly when its discriminant is a square.
      return value === range(1, -a * c).find((k) => Number.isInteger(Math.sqrt(k * k - 4 * a * c)));
    },
  }),
];
