import {
  ask,
  equivalent,
  frac,
  holds,
  math,
  mcq,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  percent,
  poly,
  slip,
  solve,
  t,
  valueOf,
} from '../../kit/index.js';

export const needs = ['order-of-operations', 'variables-and-like-terms'];

export const story = {
  text: t`In a basketball game you made 11 shots and scored 29 points. Each shot was worth 2 or 3
    points. Four friends guess how many were worth 3. They say 3, 5, 7 and 9, and one of them is
    right. You do not need an equation to find out who. Testing the choices is called backsolving.`,
  picture: {
    kind: 'scene',
    description: t`A teenager shoots at a basketball hoop. The scoreboard shows 11 shots and 29 points.`,
    backdrop: 'court',
    props: [
      { prop: 'teen', at: 16, pose: 'cheer', look: 2 },
      { prop: 'scoreboard', at: 48, up: 42, text: [t`11 shots`, t`29 points`] },
      { prop: 'basketball', at: 36, up: 28 },
      { prop: 'easel', at: 58, text: [math`3, 5,`, math`7, 9`] },
      { prop: 'hoop', at: 88 },
    ],
  },
};

const tried = (rows) => ({
  kind: 'table',
  description: t`The choices tried so far, and the points that each gives.`,
  head: [t`Shots worth 3`, t`Shots worth 2`, t`Points`],
  rows: rows.map((threes) => [threes, 11 - threes, 22 + threes]),
  highlight: [{ row: rows.length - 1 }],
});

const CHOICES = [math`x + 22`, math`2x + 20`, math`3x + 22`];
const compared = (inputs, matches) => ({
  kind: 'table',
  description: t`The value of each expression for the numbers picked.`,
  head: [t`Choice`, ...inputs.map((x) => math`x = ${x}`)],
  rows: CHOICES.map((choice) => [choice, ...inputs.map((x) => valueOf(choice.tex, { x }))]),
  highlight: matches.map((row) => ({ row })),
});

const startInMiddle = t`Start with a middle choice. The result tells you whether to go higher or lower.`;
const avoidZeroAndOne = t`Avoid 0 and 1, because they often make different expressions give the same value.`;
const testEvery = t`Test every choice. If two match, pick a second number.`;

export const worked = {
  steps: [
    {
      math: math`3(\changed{5}) + 2(6) = 27`,
      caption: t`${startInMiddle} Try 5. Then the other 6 shots are worth 2. That makes 27 points, which is too few.`,
      figure: tried([5]),
    },
    {
      math: math`3(\changed{7}) + 2(4) = 29`,
      caption: t`You need more points, so 3 is out too. Try 7. That makes 29 points, so 7 is the answer.`,
      figure: tried([5, 7]),
    },
    {
      math: math`3(\changed{2}) + 2(9) = 24`,
      caption: t`What if the choices have letters? Say you must choose an expression for your points when \(x\) of the 11 shots are worth 3. Pick your own \(x\), such as 2. The story gives 24.`,
      figure: null,
    },
    {
      caption: t`Put 2 into each choice and look for 24. Two of them match, so you are not done yet.`,
      figure: compared([2], [0, 1]),
    },
    {
      caption: t`Pick a second number. You know that 7 must give 29 points. Only \(x + 22\) passes both tests. ${avoidZeroAndOne}`,
      figure: compared([2, 7], [0]),
    },
  ],
};

export const review = {
  points: [
    t`If the choices are numbers, try them in the question. ${startInMiddle}`,
    t`If the choices have letters, pick an easy number for each letter. For percents, pick 100.`,
    avoidZeroAndOne,
  ],
  trap: t`Do not stop at the first expression that matches. ${testEvery}`,
};

/** A polynomial with a number written in place of x, and its value. */
function workedOut(expression, x) {
  const filled = expression.tex.replaceAll('x', `(${x})`);
  return math`${filled} = ${valueOf(expression.tex, { x })}`;
}

export const templates = [
  numericChoice('try-the-choices', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [small, large] = [draw.int(2, 4), draw.int(6, 8)];
      const [big, little] = draw.distinct(2, 3, 14);
      const [tables, seats] = [big + little, big * large + little * small];
      draw.require(tables % 2 === 0);
      const seatsWith = (count) => count * large + (tables - count) * small;
      const trial = (count) => [
        t`Try ${count} large tables. That leaves ${tables - count} small ones.`,
        math`${large}(${count}) + ${small}(${tables - count}) = ${seatsWith(count)}`,
      ];
      const misses = (count) => t`It gives ${seatsWith(count)} seats, not ${seats}.`;
      return {
        prompt: t`A cafe has ${tables} tables and ${seats} seats. Each small table has ${small} seats, and each large table has ${large}. How many tables are large?`,
        answer: big,
        wrong: [
          [little, t`That is the number of small tables. ${misses(little)}`],
          [tables / 2, t`That makes half the tables large. ${misses(tables / 2)}`],
          [tables, t`That makes every table large. ${misses(tables)}`],
        ],
        hints: [t`Try ${tables / 2} large tables. Are there too many seats, or too few?`],
        steps: [
          trial(tables / 2),
          big > little
            ? t`That is too few seats, so try a higher choice.`
            : t`That is too many seats, so try a lower choice.`,
          trial(big),
          t`That matches, so the answer is \(${big}\).`,
        ],
      };
    },
    check: (big, { numbers: [tables, seats, small, large] }) =>
      near(big, (seats - tables * small) / (large - small)),
  }),

  multiSelect('why-not-one', {
    difficulty: 1,
    build(draw) {
      const a = draw.int(3, 12);
      const square = math`(x + ${a})^2`;
      const matches = [poly([1, 2 * a, a * a]), poly([2 * a + 1, a * a])];
      const others = [poly([1, 0, a * a]), poly([1, a, a * a])];
      const trial = (x, choices) => [
        move.substitute(x, 'x'),
        math`(${x} + ${a})^2 = ${(x + a) ** 2}`,
        ...choices.map((choice) => workedOut(choice, x)),
      ];
      return {
        prompt: t`Select every expression that has the same value as ${square} when \(x\) is 1.`,
        answer: matches,
        wrong: others.map((other) => [
          other,
          t`That gives \(${valueOf(other.tex, { x: 1 })}\), not \(${(1 + a) ** 2}\).`,
        ]),
        hints: [t`First work out \((1 + ${a})^2\). Then put 1 into every choice.`],
        steps: [
          trial(1, [...matches, ...others]),
          t`Both ${matches[0]} and ${matches[1]} match. But a second number shows that only the first is equivalent.`,
          trial(2, matches),
          avoidZeroAndOne,
        ],
      };
    },
    check: (option, { formulas: [square], numbers: [x] }) =>
      near(valueOf(option, { x }), valueOf(square, { x })),
  }),

  numericChoice('backsolve-a-root', {
    difficulty: 2,
    build(draw) {
      const [root, b, sign] = [draw.int(2, 6), draw.int(2, 9), draw.pick([1, -1])];
      const [x, falseX] = [b + sign * root, b + sign * (sign - root)];
      const a = root ** 2 - x;
      draw.require(a !== 0);
      const side = (value) => (sign > 0 ? math`${value} - ${b}` : math`${b} - ${value}`);
      const trial = (value) => [
        t`Try \(${value}\) on each side.`,
        math`\sqrt{${value} + ${a}} = ${Math.sqrt(value + a)}`,
        math`${side(value)} = ${sign * (value - b)}`,
      ];
      const opposite = t`The two sides come out with opposite signs. A square root is never negative.`;
      return {
        prompt: [math`\sqrt{x + ${a}} = ${side('x')}`, ask.solution],
        answer: x,
        wrong: [
          [falseX, opposite],
          [b, t`That makes the right side 0, but not the left side.`],
          [-a, t`That makes the left side 0, but not the right side.`],
        ],
        hints: [t`Put each choice in place of \(x\). The two sides must come out equal.`],
        steps: [trial(falseX), opposite, trial(x), t`That matches, so the answer is \(${x}\).`],
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  mcq('a-second-number', {
    difficulty: 2,
    build(draw) {
      const [a, b] = draw.distinct(2, 3, 8);
      const answer = poly([1, a + b, a * b]);
      const doubled = poly([a + b + 2, a * b]);
      const [noMiddle, swapped] = [poly([1, 0, a * b]), poly([1, a * b, a + b])];
      const trial = (x, choices) => [
        move.substitute(x, 'x'),
        math`(${x} + ${a})(${x} + ${b}) = ${(x + a) * (x + b)}`,
        ...choices.map((choice) => workedOut(choice, x)),
      ];
      const luckyAt = (x) => t`That matches when \(x\) is ${x}, but not when \(x\) is 3.`;
      return {
        prompt: ask.equivalentTo(math`(x + ${a})(x + ${b})`),
        answer,
        wrong: [
          [doubled, t`${luckyAt(2)} ${testEvery}`],
          [noMiddle, t`${luckyAt(0)} ${avoidZeroAndOne}`],
          [swapped, t`${luckyAt(1)} ${avoidZeroAndOne}`],
        ],
        hints: [t`${move.substitute(2, 'x')} ${testEvery}`],
        steps: [
          trial(2, [answer, doubled, noMiddle, swapped]),
          t`Two choices match, so test those two again.`,
          trial(3, [answer, doubled]),
          t`Only ${answer} passes both tests.`,
        ],
      };
    },
    check: (option, { formulas: [product] }) => equivalent(option, product),
  }),

  mcq('pick-one-hundred', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [up, down] = draw.distinct(2, 10, 60, 10);
      const raised = 100 + up;
      const cut = (raised * down) / 100;
      const times = (price) => math`${price / 100}p`;
      return {
        prompt: t`A jacket costs \(p\) dollars. Its price rises by ${percent(up)}. Later, the new price falls by ${percent(down)}. Which expression gives the final price, in dollars?`,
        answer: times(raised - cut),
        wrong: [
          [
            times(raised - down),
            t`That takes ${percent(down)} of the old price, not of the new price.`,
          ],
          [times(cut), t`That is the amount taken off, not the price that is left.`],
          [times(raised + cut), t`That raises the price twice.`],
        ],
        hints: [t`Pick 100 for \(p\). What does the jacket cost after the rise?`],
        steps: [
          t`Pick 100 for \(p\). After the rise, the price is ${money(raised)}.`,
          t`It falls by \(${down / 100} \times ${raised} = ${cut}\) dollars, to \(${raised} - ${cut} = ${raised - cut}\).`,
          t`Put 100 into each choice. Only ${times(raised - cut)} gives ${raised - cut}.`,
        ],
      };
    },
    check: (option, { numbers: [up, down] }) =>
      near(valueOf(option, { p: 37 }), 37 * (1 + up / 100) * (1 - down / 100)),
  }),

  numericChoice('numbers-that-fit', {
    difficulty: 3,
    build(draw) {
      const [x, y] = [draw.int(3, 8), draw.int(2, 5)];
      draw.require(x > y);
      const [total, gap] = [x + y, x - y];
      const given = frac(total, gap);
      draw.require(Number(frac(x, y).d) === y);
      const answer = frac(x * y, x * x + y * y);
      const anyPair = t`Any two numbers that fit the equation give the same answer. So pick an easy pair.`;
      const choose = t`Make the top \(x + y = ${total}\) and the bottom \(x - y = ${gap}\).`;
      return {
        prompt: ask.ifThenValueOf(math`\frac{x + y}{x - y} = ${given}`, math`\frac{xy}{x^2 + y^2}`),
        answer,
        wrong: [
          [frac(x, y), slip.otherValue(math`\frac{x}{y}`, math`\frac{xy}{x^2 + y^2}`)],
          [frac(x * y, total ** 2), t`That adds before squaring. Square each number first.`],
          [
            frac(total * gap, total ** 2 + gap ** 2),
            t`That uses the top and the bottom as \(x\) and \(y\). Those numbers do not fit the equation.`,
          ],
        ],
        hints: [anyPair, choose],
        steps: [
          t`${anyPair} ${choose}`,
          t`Add these two equations: \(2x = ${2 * x}\). So \(x = ${x}\), and \(y = ${total} - ${x} = ${y}\).`,
          [
            t`Put the pair into the expression.`,
            math`\frac{${x} \times ${y}}{${x}^2 + ${y}^2} = ${answer}`,
          ],
        ],
        where: { x, y },
      };
    },
    check(value, { formulas: [equation, expression] }) {
      const [x] = solve(equation, { y: 1 });
      return near(value, valueOf(expression, { x, y: 1 }));
    },
  }),
];
