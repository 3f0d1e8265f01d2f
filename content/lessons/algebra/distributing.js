import {
  ask,
  equivalent,
  gridIn,
  holds,
  math,
  mcq,
  move,
  multiSelect,
  numericChoice,
  range,
  slip,
  t,
} from '../../kit/index.js';
import { isEquivalentToPrompt } from '../shared/foundations.js';

export const needs = ['signed-numbers', 'variables-and-like-terms'];

export const story = {
  text: t`Your band orders 5 shirts. A plain shirt costs \(x\) dollars, and printing your logo adds $3 to each one.
    Then you sell one shirt to a friend for $4 less than the plain price, so you get \(x - 4\) dollars back.
    What is the shortest way to write what the order costs your band in the end?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with a guitar orders 5 shirts. Each costs \(x\) dollars, plus $3 for the logo.`,
    backdrop: 'room',
    props: [
      { prop: 'guitar', at: 9 },
      { prop: 'teen', at: 28, look: 4, pose: 'point', says: t`$3 for each logo` },
      {
        prop: 'shirt',
        at: 71,
        size: 0.8,
        count: 5,
        perRow: 3,
        color: 'purple',
        label: t`\(x\) dollars each`,
      },
    ],
  },
};

const boxes = (factor, columns, cells) => ({
  kind: 'areaModel',
  description: t`A box in two parts: \(${factor}\) times \(${columns[0]}\), and \(${factor}\) times \(${columns[1]}\).`,
  rows: [factor],
  columns,
  cells: [cells],
});
const newest = (label) => ({ label, highlight: true });

const minusIsFactor = t`A minus sign in front of parentheses multiplies each term inside by \(-1\).`;
const twoNegatives = t`A negative times a negative is positive.`;

export const worked = {
  steps: [
    {
      math: math`5(x + 3) - (x - 4)`,
      caption: t`This is 5 printed shirts, minus what your friend pays. A number next to parentheses means multiply. You cannot add \(x\) and 3 first, because they are not like terms.`,
      figure: boxes(5, [math`x`, 3], [null, null]),
    },
    {
      math: math`= \changed{5x + 15} - (x - 4)`,
      caption: t`You pay for 5 shirts and also for 5 logos. So multiply both \(x\) and 3 by 5, one in each part of the box. This is called distributing, or opening the parentheses.`,
      figure: boxes(5, [math`x`, 3], [newest(math`5x`), newest(15)]),
    },
    {
      caption: t`Now open the second pair. ${minusIsFactor} First, \(x\) becomes \(-x\).`,
      figure: boxes(-1, [math`x`, -4], [newest(math`-x`), null]),
    },
    {
      math: math`= 5x + 15 \changed{- x + 4}`,
      caption: t`Then \(-4\) becomes \(+4\). That makes sense: your friend pays $4 less, so the band pays $4 more.`,
      figure: boxes(-1, [math`x`, -4], [math`-x`, newest(4)]),
    },
    {
      math: math`= \changed{4x} + 15 + 4`,
      caption: t`The parentheses are gone, so you can combine like terms: \(5x - x = 4x\).`,
      figure: null,
    },
    {
      math: math`= 4x + \changed{19}`,
      caption: t`Add the plain numbers. The order costs your band \(4x + 19\) dollars.`,
    },
  ],
};

export const review = {
  points: [
    t`The number outside parentheses multiplies every term inside: \(5(x + 3) = 5x + 15\).`,
    t`Open all the parentheses first. Then combine like terms.`,
    t`To check your work, put the same number in place of \(x\) before and after. The results must match.`,
  ],
  trap: t`${minusIsFactor} So \(-(x - 4)\) is \(-x + 4\), not \(-x - 4\).`,
};

const keepsMinus = (size) => t`That keeps the minus sign in front of \(${size}\). ${twoNegatives}`;
const opened = (factor, a, b) => math`${factor}(${a}x + ${b}) = ${factor * a}x + ${factor * b}`;
const openingStep = (factor, a, b) => [move.distribute(factor), opened(factor, a, b)];

export const templates = [
  mcq('multiply-both-terms', {
    difficulty: 1,
    build(draw) {
      const [factor, b] = draw.distinct(2, 2, 9);
      return {
        prompt: ask.equivalentTo(math`${factor}(x + ${b})`),
        figure: boxes(factor, [math`x`, b], [null, null]),
        answer: math`${factor}x + ${factor * b}`,
        wrong: [
          [math`${factor}x + ${b}`, slip.firstTermOnly(factor)],
          [
            math`${factor}x + ${factor + b}`,
            t`That adds \(${factor}\) and \(${b}\) instead of multiplying them.`,
          ],
          [
            math`x + ${factor * b}`,
            t`That multiplies only the second term in the parentheses by \(${factor}\).`,
          ],
        ],
        hints: [t`Fill in both parts of the box. What is \(${factor}\) times each term?`],
        steps: [
          [t`Multiply the first term by \(${factor}\).`, math`${factor} \times x = ${factor}x`],
          [
            t`Multiply the second term by \(${factor}\).`,
            math`${factor} \times ${b} = ${factor * b}`,
          ],
          [t`Put the two results together.`, opened(factor, 1, b)],
        ],
      };
    },
    check: isEquivalentToPrompt,
  }),

  mcq('minus-in-front', {
    difficulty: 1,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 9);
      return {
        prompt: ask.equivalentTo(math`-(${a}x - ${b})`),
        answer: math`${-a}x + ${b}`,
        wrong: [
          [math`${-a}x - ${b}`, keepsMinus(b)],
          [
            math`${a}x + ${b}`,
            t`That multiplies only the second term in the parentheses by \(${-1}\).`,
          ],
          [math`${a}x - ${b}`, t`That drops the minus sign outside. ${minusIsFactor}`],
        ],
        hints: [minusIsFactor],
        steps: [
          [t`Multiply the first term by \(${-1}\).`, math`-1 \times ${a}x = ${-a}x`],
          [
            t`${t`Multiply the second term by \(${-1}\).`} ${twoNegatives}`,
            math`-1 \times ${-b} = ${b}`,
          ],
          [t`Put the two results together.`, opened(-1, a, -b)],
        ],
      };
    },
    check: isEquivalentToPrompt,
  }),

  mcq('open-then-combine', {
    difficulty: 2,
    build(draw) {
      const second = draw.int(2, 4);
      const first = second + draw.int(2, 4);
      const [b, c] = draw.distinct(2, 2, 5);
      const result = (constant) => math`${first - second}x + ${constant}`;
      const answer = result(first * b + second * c);
      draw.require(first * b !== second * c);
      return {
        prompt: ask.equivalentTo(math`${first}(x + ${b}) - ${second}(x - ${c})`),
        answer,
        wrong: [
          [result(first * b - second * c), keepsMinus(second * c)],
          [result(b - c), t`That multiplies only the first term in each pair of parentheses.`],
          [math`${first + second}x + ${first * b - second * c}`, slip.losesMinus(-second)],
        ],
        hints: [
          t`Open one pair of parentheses at a time. The second pair is multiplied by \(${-second}\).`,
        ],
        steps: [
          openingStep(first, 1, b),
          [t`${move.distribute(-second)} ${twoNegatives}`, opened(-second, 1, -c)],
          [
            move.combine,
            math`${first}x - ${second}x = ${first - second}x`,
            math`${first * b} + ${second * c} = ${first * b + second * c}`,
          ],
          [t`Put the two results together.`, answer],
        ],
      };
    },
    check: isEquivalentToPrompt,
  }),

  gridIn('put-the-parentheses-back', {
    difficulty: 2,
    build(draw) {
      const [factor, a, b] = draw.distinct(3, 2, 8);
      const product = factor * b;
      return {
        prompt: [
          math`${factor}(${a}x + \square) = ${factor * a}x + ${product}`,
          t`Which number goes in the box?`,
        ],
        answer: b,
        wrong: [
          [product, slip.firstTermOnly(factor)],
          [product - factor, t`That subtracts \(${factor}\). To undo multiplying, divide.`],
          [product * factor, slip.multipliesInstead(factor)],
        ],
        hints: [
          t`The \(${factor}\) multiplies the box too. Which term on the right does that make?`,
        ],
        steps: [
          [
            t`Multiply the first term by \(${factor}\).`,
            math`${factor} \times ${a}x = ${factor * a}x`,
          ],
          [
            t`So \(${factor}\) times the box must make the other term, \(${product}\). Divide to find it.`,
            math`${product} \div ${factor} = ${b}`,
          ],
          move.check(opened(factor, a, b)),
        ],
      };
    },
    check: (square, { equations }) => holds(equations, { square }),
  }),

  multiSelect('many-ways-to-write-it', {
    difficulty: 2,
    build(draw) {
      const [small, a] = draw.distinct(2, 2, 4);
      const b = draw.int(2, 5);
      const large = small * a;
      const product = ([factor, first, second]) => math`${factor}(${first}x + ${second})`;
      const rightOnes = draw.sample(
        [
          [large, 1, -b],
          [small, a, -a * b],
          [-small, -a, a * b],
        ],
        draw.int(2, 3),
      );
      const mistake = (parts, note) => [product(parts), t`${note} So \(${opened(...parts)}\).`];
      const wrongOnes = [
        mistake([large, 1, -large * b], t`The \(${large}\) multiplies the second term too.`),
        mistake([-large, 1, b], t`The minus sign outside changes the first term too.`),
        mistake([-small, -a, -a * b], twoNegatives),
      ];
      return {
        prompt: ask.selectEquivalent(math`${large}x - ${large * b}`),
        answer: rightOnes.map(product),
        wrong: draw.sample(wrongOnes, 5 - rightOnes.length),
        hints: [t`Open each pair of parentheses. Both terms must match, and so must their signs.`],
        steps: rightOnes.map((parts) => openingStep(...parts)),
      };
    },
    check: isEquivalentToPrompt,
  }),

  numericChoice('two-hidden-constants', {
    difficulty: 3,
    build(draw) {
      const [second, left] = draw.distinct(2, 2, 6);
      const [b, c] = draw.distinct(2, 2, 6);
      const k = left + second;
      const sign = draw.pick([1, -1]);
      const [inFirst, inSecond] = [sign * b, -sign * c];
      const fromSecond = -second * inSecond;
      const n = k * inFirst + fromSecond;
      return {
        prompt: t`The expression \(k(x + ${inFirst}) - ${second}(x + ${inSecond})\) is equivalent to \(${left}x + n\), where \(k\) and \(n\) are constants. ${ask.valueOf('n')}`,
        answer: n,
        wrong: [
          [k, slip.otherValue('k', 'n')],
          [
            k * inFirst - fromSecond,
            t`That has the wrong sign for \(${-second} \times ${inSecond}\), which is \(${fromSecond}\).`,
          ],
          [
            left * inFirst + fromSecond,
            t`That uses \(${left}\) for \(k\). But \(${left}x\) is what remains after \(${second}x\) is subtracted.`,
          ],
          [k * inFirst + inSecond, slip.firstTermOnly(-second)],
        ],
        hints: [
          t`A constant is a fixed number. Open the parentheses, and treat \(k\) like any other number.`,
          t`The \(x\) terms must match, so \(kx - ${second}x\) must make \(${left}x\). ${ask.valueOf('k')}`,
        ],
        steps: [
          [move.distribute('k'), math`k(x + ${inFirst}) = kx + ${inFirst}k`],
          openingStep(-second, 1, inSecond),
          [
            t`The \(x\) terms must match, so \(kx - ${second}x\) must make \(${left}x\).`,
            math`k = ${left} + ${second} = ${k}`,
          ],
          [t`The terms without \(x\) must make \(n\).`, math`n = ${inFirst}k + ${fromSecond}`],
          [move.substitute(k, 'k'), math`n = ${inFirst} \times ${k} + ${fromSecond} = ${n}`],
        ],
        where: { k, n },
      };
    },
    check: (n, { formulas: [long, short] }) =>
      range(1, 12).some((k) => equivalent(long, short, { k, n })),
  }),
];
