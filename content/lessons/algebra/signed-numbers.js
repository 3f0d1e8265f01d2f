import {
  ascending,
  ask,
  gridIn,
  isIncreasing,
  list,
  matchPairs,
  math,
  mcq,
  multiSelect,
  near,
  numericChoice,
  orderSteps,
  paren,
  signed,
  t,
  valueOf,
} from '../../kit/index.js';

export const needs = [];

export const story = {
  text: t`You have 3 points in a quiz game. A wrong answer costs you 5 points, so your score drops
    below zero. Numbers below zero are called negative. Then the game freezes and you miss 4
    questions, with a penalty of 2 points each. You complain, and the host takes away 3 of those
    penalties. What is your score now?`,
  picture: {
    kind: 'scene',
    description: t`A teenager plays a quiz on a phone. The screen behind shows a score of 3. A wrong answer costs 5 points, and a missed one costs 2.`,
    backdrop: 'stage',
    props: [
      { prop: 'teen', at: 22, look: 4, pose: 'phone', says: t`I missed 4!` },
      {
        prop: 'scoreboard',
        at: 67,
        up: 24,
        size: 1.2,
        text: [t`Score: 3`, t`Wrong: ${-5}`, t`Missed: ${-2}`],
      },
      { prop: 'trophy', at: 67 },
    ],
  },
};

const jump = (from, to) => ({ from, to, label: signed(to - from) });

const scoreLine = (score, jumps) => ({
  kind: 'numberLine',
  description: t`A number line with the score marked at ${score}.`,
  range: [-10, 4],
  step: 1,
  points: [score],
  jumps,
});

export const worked = {
  steps: [
    {
      math: math`3 \changed{- 5} = -2`,
      caption: t`Start at 3 on a number line. Subtracting 5 moves you 5 steps left: 3 steps to reach zero, then 2 more.`,
      figure: scoreLine(-2, [jump(3, -2)]),
    },
    {
      math: math`4 \times (-2) = \changed{-8}`,
      caption: t`Each penalty is worth \(-2\), and you get 4 of them. A positive times a negative is negative.`,
    },
    {
      math: math`-2 + (-8) = \changed{-10}`,
      caption: t`Add the penalties to your score. Adding a negative moves you left. Farther left means less, so \(-10\) is less than \(-2\).`,
      figure: scoreLine(-10, [jump(-2, -10)]),
    },
    {
      math: math`-10 \changed{- 3 \times (-2)}`,
      caption: t`The host takes away 3 penalties of \(-2\). Taking away is subtracting.`,
      figure: scoreLine(-10),
    },
    {
      math: math`= -10 \changed{+ 6}`,
      caption: t`Losing 3 penalties gives you 6 points back. That is why a negative times a negative is positive, and why subtracting a negative is the same as adding.`,
    },
    {
      math: math`-10 + 6 = \changed{-4}`,
      caption: t`Adding 6 moves you 6 steps right. That is not enough to reach zero, so your score is \(-4\).`,
      figure: scoreLine(-4, [jump(-10, -4)]),
    },
  ],
};

const signRule = t`When you multiply or divide two numbers, matching signs give a positive and different signs give a negative.`;
const leftIsLess = t`On a number line, the number farther left is less.`;

export const review = {
  points: [
    t`${leftIsLess} So \(-8\) is less than \(-3\).`,
    t`Adding a negative moves you left: \(1 + (-4) = -3\). Subtracting a negative moves you right: \(1 - (-4) = 5\).`,
    signRule,
  ],
  trap: t`Two minus signs do not always make a plus. In \(-3 - 5\) you start below zero and move farther left, to \(-8\).`,
};

const walk = (start, change) =>
  change < 0
    ? t`Start at \(${start}\) and move \(${-change}\) steps left.`
    : t`Start at \(${start}\) and move \(${change}\) steps right.`;

export const templates = [
  numericChoice('move-along-the-line', {
    difficulty: 1,
    build(draw) {
      const start = -draw.int(2, 12);
      const change = draw.signed(2, 12);
      const size = Math.abs(change);
      const end = start + change;
      const direction =
        change < 0
          ? t`Subtracting \(${size}\) moves you left.`
          : t`Adding \(${size}\) moves you right.`;
      const landing =
        end < 0
          ? t`You never get up to zero, so the answer is negative.`
          : t`You pass zero after \(${-start}\) steps, so the answer is positive.`;
      return {
        prompt: ask.valueOf(math`${start} + ${change}`),
        answer: end,
        wrong: [
          [start - change, t`That moves the wrong way. ${direction}`],
          [-start + change, t`That starts at \(${-start}\) instead of at \(${start}\).`],
          [-end, t`That is on the wrong side of zero. ${landing}`],
        ],
        hints: [t`Picture \(${start}\) on a number line. Do you move left or right from there?`],
        steps: [
          t`${direction} ${walk(start, change)}`,
          [landing, math`${start} + ${change} = ${end}`],
        ],
      };
    },
    check: (value, { formulas: [calculation] }) => near(value, valueOf(calculation)),
  }),

  orderSteps('least-to-greatest', {
    difficulty: 1,
    build(draw) {
      const [lowest, middle, nearest] = ascending(draw.distinct(3, -15, -1));
      const positive = draw.int(1, -lowest - 1);
      return {
        prompt: ask.orderByValue,
        answer: [lowest, middle, nearest, positive],
        hints: [
          t`Think of them as temperatures. Which is colder, \(${nearest}\) or \(${lowest}\)?`,
        ],
        steps: [
          t`${leftIsLess} Here \(${lowest}\) is farthest left, \(${-lowest}\) steps below zero.`,
          t`Moving right, you reach \(${middle}\) and then \(${nearest}\).`,
          t`The only number above zero is \(${positive}\), so it is the greatest.`,
        ],
      };
    },
    check: (items) => isIncreasing(items.map(valueOf)),
  }),

  mcq('read-the-arrow', {
    difficulty: 1,
    build(draw) {
      const start = draw.signed(2, 5);
      const end = -Math.sign(start) * draw.int(1, 5);
      const change = end - start;
      const calculation = (first, second) => math`${first} + ${paren(second)}`;
      draw.require(end !== -start && end !== -2 * start);
      return {
        prompt: t`Which addition does the arrow show?`,
        figure: {
          kind: 'numberLine',
          description: t`A number line with an arrow from ${start} to ${end}.`,
          range: [-5, 5],
          points: [start],
          jumps: [{ from: start, to: end }],
        },
        answer: calculation(start, change),
        wrong: [
          [
            calculation(start, -change),
            t`That moves the wrong way. Adding a positive moves right, and adding a negative moves left.`,
          ],
          [
            calculation(start, end),
            t`That adds \(${end}\), the place where the arrow lands. Add the move itself.`,
          ],
          [
            calculation(end, -change),
            t`That reads the arrow backward. It starts at the dot, at \(${start}\).`,
          ],
        ],
        hints: [
          t`The first number is where the arrow starts. Then count its steps, and notice which way it points.`,
        ],
        steps: [
          t`Follow the arrow. ${walk(start, change)}`,
          [
            change < 0
              ? t`Moving left is adding a negative.`
              : t`Moving right is adding a positive.`,
            math`${calculation(start, change)} = ${end}`,
          ],
        ],
      };
    },
    check: (option, { figure }) => near(valueOf(option), figure.jumps[0].to),
  }),

  matchPairs('same-digits-different-signs', {
    difficulty: 2,
    build(draw) {
      const [a, b] = draw.distinct(2, 3, 9);
      return {
        prompt: ask.matchValues,
        answer: [
          [math`${-a} - ${b}`, -a - b],
          [math`${-a} - ${-b}`, -a + b],
          [math`${-a} \times ${b}`, -a * b],
          [math`${-a} \times ${-b}`, a * b],
        ],
        hints: [t`Do the two multiplications first. In which one do the signs match?`],
        steps: [
          [signRule, math`${-a} \times ${-b} = ${a * b}`, math`${-a} \times ${b} = ${-a * b}`],
          [walk(-a, -b), math`${-a} - ${b} = ${-a - b}`],
          [
            t`Subtracting a negative is the same as adding.`,
            math`${-a} - ${-b} = ${-a} + ${b} = ${-a + b}`,
          ],
        ],
      };
    },
    check: (calculation, result) => near(valueOf(calculation), valueOf(result)),
  }),

  gridIn('rise-across-zero', {
    difficulty: 2,
    story: true,
    build(draw) {
      const low = -draw.int(3, 14);
      const high = draw.int(2, 12);
      draw.require(high !== -low);
      return {
        prompt: t`When you leave for school, the temperature is \(${low}\) degrees. By lunch it is \(${high}\) degrees. By how many degrees did the temperature rise?`,
        answer: high - low,
        wrong: [
          [
            Math.abs(high + low),
            t`That is the gap between \(${-low}\) and \(${high}\). The day starts below zero, at \(${low}\).`,
          ],
          [
            low - high,
            t`That subtracts in the wrong order. The temperature went up, so the change is positive.`,
          ],
        ],
        hints: [t`Split the climb in two. How far is it from \(${low}\) up to zero?`],
        steps: [
          t`From \(${low}\) up to zero is \(${-low}\) degrees. From zero up to \(${high}\) is \(${high}\) more.`,
          [
            t`Add the two parts. This is the same as the end minus the start.`,
            math`${high} - ${low} = ${high} + ${-low} = ${high - low}`,
          ],
        ],
      };
    },
    check: (rise, { numbers: [morning, lunch] }) => near(morning + rise, lunch),
  }),

  multiSelect('predict-the-sign', {
    difficulty: 2,
    build(draw) {
      const [small, big] = ascending(draw.distinct(2, 2, 9));
      const negatives = draw.sample(
        [
          [math`${-small} - ${big}`, -small - big, walk(-small, -big)],
          [math`${-big} + ${small}`, small - big, walk(-big, small)],
          [
            math`${small * big} \div ${-small}`,
            -big,
            t`A positive divided by a negative is negative.`,
          ],
        ],
        draw.int(2, 3),
      );
      const positives = [
        [
          math`${-small} \times ${-big}`,
          t`A negative times a negative is positive. This is \(${small * big}\).`,
        ],
        [
          math`${-small} - ${-big}`,
          t`Subtracting \(${-big}\) adds \(${big}\). That takes you past zero, to \(${big - small}\).`,
        ],
        [
          math`${-small * big} \div ${-big}`,
          t`A negative divided by a negative is positive. This is \(${small}\).`,
        ],
      ];
      return {
        prompt: t`Select every expression whose value is negative.`,
        answer: negatives.map(([expression]) => expression),
        wrong: draw.sample(positives, 5 - negatives.length),
        hints: [
          t`For \(\times\) and \(\div\), compare the two signs. For \(+\) and \(-\), picture the move on a number line.`,
        ],
        steps: negatives.map(([expression, value, reason]) => [
          reason,
          math`${expression} = ${value}`,
        ]),
      };
    },
    check: (option) => valueOf(option) < 0,
  }),

  gridIn('greatest-product-minus', {
    difficulty: 3,
    build(draw) {
      const [lowest, low] = ascending(draw.distinct(2, -9, -5));
      const [small, large] = ascending(draw.distinct(2, 2, 6));
      const withNegatives = lowest * low - small;
      const withPositives = small * large - lowest;
      draw.require(withNegatives > withPositives);
      return {
        prompt: [
          t`Put three different numbers from this list into the boxes: ${list(draw.shuffle([lowest, low, small, large]))}.`,
          math`\square \times \square - \square`,
          t`What is the greatest result you can make?`,
        ],
        answer: withNegatives,
        wrong: [
          [
            withPositives,
            t`That multiplies the two positive numbers. Multiplying the two negative numbers gives more.`,
          ],
          [
            lowest * low - large,
            t`That subtracts \(${large}\). Subtracting \(${small}\) leaves more.`,
          ],
        ],
        hints: [
          t`Make the multiplication large and positive. Two different pairs give a positive result.`,
          t`Try both pairs. Each time, subtract the least number that is left.`,
        ],
        steps: [
          t`A positive times a negative is negative, so multiply two numbers whose signs match.`,
          [
            t`Try the positive pair, and subtract the least number left.`,
            math`${small} \times ${large} - ${lowest} = ${small * large} + ${-lowest} = ${withPositives}`,
          ],
          [
            t`Try the negative pair, and subtract the least number left.`,
            math`${lowest} \times ${low} - ${small} = ${lowest * low} - ${small} = ${withNegatives}`,
          ],
          t`The greater result is \(${withNegatives}\).`,
        ],
      };
    },
    check(result, { numbers }) {
      const without = (...used) => numbers.filter((number) => !used.includes(number));
      const results = numbers.flatMap((a) =>
        without(a).flatMap((b) => without(a, b).map((c) => a * b - c)),
      );
      return near(result, Math.max(...results));
    },
  }),
];
