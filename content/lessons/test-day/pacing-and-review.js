import {
  ascending,
  gridIn,
  isIncreasing,
  list,
  math,
  move,
  near,
  numericChoice,
  orderSteps,
  percent,
  read,
  sum,
  t,
  valueOf,
  verbatim,
} from '../../kit/index.js';

export const needs = ['how-the-test-works'];

export const story = {
  text: t`You are in an escape room with 10 minutes left and five locked boxes. Each one holds a
    prize. The first lock would take 7 minutes. The others would take 1, 2, 2 and 3 minutes. You may
    open them in any order, like the questions in a test module. How many prizes can you get?`,
  picture: {
    kind: 'scene',
    description: t`A clock shows 10 minutes left. A big box is marked 7, and four small ones are marked 1, 2, 2 and 3.`,
    backdrop: 'room',
    props: [
      { prop: 'teen', at: 11, pose: 'think', look: 7 },
      { prop: 'box', id: 'slow', at: 38, size: 1.4, text: 7 },
      { prop: 'box', id: 'left', at: 67, size: 0.8, text: 2 },
      { prop: 'box', id: 'right', at: 87, size: 0.8, text: 3 },
      { prop: 'box', id: 'topLeft', on: 'left', size: 0.7, text: 1 },
      { prop: 'box', id: 'topRight', on: 'right', size: 0.7, text: 2 },
      { prop: 'scoreboard', at: 48, up: 40, text: t`10 minutes` },
    ],
  },
};

const minutesChart = (minutes, chosen = []) => ({
  kind: 'barChart',
  description: t`A bar chart of the minutes needed, in order: ${list(minutes)}.`,
  y: { title: t`Minutes` },
  showValues: true,
  bars: minutes.map((value, index) => ({
    label: math`${'ABCDEF'[index]}`,
    value,
    highlight: chosen.includes(index),
  })),
});

const LOCKS = [7, 1, 2, 2, 3];
const quickFirst = t`Do the quickest ones first.`;
const noPenalty = t`A wrong answer costs no more than a blank, so always guess.`;
const oneInFour = t`With four choices, about one guess in four is right.`;
const whenStuck = t`No plan after 30 seconds? Guess, flag the question and move on.`;
const doNotRush = t`Do not rush easy questions to reach hard ones. The easy ones count too, and you are more likely to get them right.`;

export const worked = {
  steps: [
    {
      math: math`7 + 1 + 2 = 10`,
      caption: t`Go in order, and the first lock takes most of your time. You get only 3 prizes.`,
      figure: minutesChart(LOCKS, [0, 1, 2]),
    },
    {
      math: math`1 + 2 + 2 + 3 = \changed{8}`,
      caption: t`${quickFirst} Now you get 4 prizes, with 2 minutes to spare.`,
      figure: minutesChart(LOCKS, [1, 2, 3, 4]),
    },
    {
      caption: t`Do the same on the test. ${whenStuck} A review page at the end of the module shows your flags, so you can come back.`,
    },
    {
      caption: t`${noPenalty} ${oneInFour} First cross out choices that cannot be right, and your chance grows.`,
      figure: {
        kind: 'barChart',
        description: t`A guess is right 25% of the time with 4 choices left, about 33% with 3, and 50% with 2.`,
        x: { title: t`Choices left` },
        y: { title: t`Percent right` },
        showValues: true,
        bars: [4, 3, 2].map((left) => ({ label: math`${left}`, value: Math.round(100 / left) })),
      },
    },
    {
      math: math`8 + 12 + 12 + 3 = 35`,
      caption: t`Here is one plan for a module. Early questions get about a minute each, and the last ones get two. Keep 3 minutes for flags and blanks.`,
      figure: {
        kind: 'table',
        description: t`A plan for the 35 minutes of a module.`,
        head: [t`Questions`, t`Minutes`, t`Minutes left`],
        rows: [
          [verbatim('1–8'), 8, 27],
          [verbatim('9–16'), 12, 15],
          [verbatim('17–22'), 12, 3],
        ],
      },
    },
  ],
};

export const review = {
  points: [whenStuck, noPenalty, t`Keep the last few minutes for flagged and blank questions.`],
  trap: doNotRush,
};

const subsetsOf = (items) =>
  items.reduce((subsets, item) => subsets.flatMap((each) => [each, [...each, item]]), [[]]);

export const templates = [
  gridIn('most-in-the-time', {
    difficulty: 1,
    story: true,
    build(draw) {
      const minutes = [draw.int(6, 7), ...draw.sample([1, 1, 2, 2, 3, 3, 4, 5], 5)];
      const sorted = ascending(minutes);
      const count = draw.int(3, 5);
      const used = sum(sorted.slice(0, count));
      const left = used + draw.int(0, 1);
      const inOrder = minutes.filter((_, last) => sum(minutes.slice(0, last + 1)) <= left).length;
      draw.require(inOrder > 0);
      return {
        prompt: t`The chart shows the minutes you would need for each of six questions. You have ${left} minutes left. What is the greatest number of them that you can finish?`,
        figure: minutesChart(minutes),
        answer: count,
        wrong: [[inOrder, t`That is what you finish if you go in order. Skip the slow first one.`]],
        hints: [quickFirst],
        steps: [
          t`${quickFirst} From least to greatest, the times are ${list(sorted)}.`,
          [
            t`The first ${count} fit in your time.`,
            math`${sorted.slice(0, count).join(' + ')} = ${used}`,
          ],
          t`One more would make ${used + sorted[count]} minutes, which is too long.`,
        ],
      };
    },
    check(count, { numbers: [left], figure }) {
      const plans = subsetsOf(figure.bars.map((bar) => bar.value));
      const sizes = plans.filter((plan) => sum(plan) <= left).map((plan) => plan.length);
      return count === Math.max(...sizes);
    },
  }),

  numericChoice('what-guesses-add', {
    difficulty: 1,
    story: true,
    build(draw) {
      const lucky = draw.int(2, 3);
      const guesses = 4 * lucky;
      const sure = draw.int(7, 22 - guesses);
      return {
        prompt: t`You have ${sure} right answers. You guess at random on ${guesses} more questions, each with four choices. On average, how many right answers will count toward your score?`,
        answer: sure + lucky,
        wrong: [
          [sure, t`That is what you get by leaving them blank. ${oneInFour}`],
          [sure - 2 * lucky, t`That takes one off for each wrong guess. ${noPenalty}`],
          [sure + 2 * lucky, t`That counts half the guesses as right. ${oneInFour}`],
          [sure + guesses, t`That counts every guess as right. ${oneInFour}`],
          [lucky, t`That counts only the guesses. Add the ${sure} that you already have.`],
        ],
        hints: [oneInFour],
        steps: [
          [oneInFour, math`${guesses} \div 4 = ${lucky}`],
          [
            t`Add those on. The wrong guesses take nothing away.`,
            math`${sure} + ${lucky} = ${sure + lucky}`,
          ],
        ],
      };
    },
    check: (total, { numbers: [sure, guesses] }) => near((total - sure) / guesses, 0.25),
  }),

  orderSteps('when-you-are-stuck', {
    difficulty: 1,
    conceptual: true,
    build: () => ({
      prompt: t`You are stuck on a question halfway through a module. Put your next moves in order.`,
      answer: [
        t`Cross out choices that cannot be right.`,
        t`Guess from the rest, and flag the question.`,
        t`Work through the other questions.`,
        t`Use your spare time on the flagged question.`,
      ],
      hints: [t`Time may run out before you return. What should you do before you leave?`],
      steps: [
        t`Crossing out comes first, because it makes your guess better.`,
        t`Guess before you move on, in case time runs out. Come back only when the rest is done.`,
      ],
    }),
  }),

  orderSteps('check-your-pace', {
    difficulty: 2,
    build(draw) {
      const paces = ascending(draw.sample([1, 1.25, 1.5, 2, 2.5], 3));
      const checkpoints = draw.distinct(3, 4, 12, 2).map((rest, index) => {
        const left = rest * paces[index];
        draw.require(Number.isInteger(left) && left <= 24);
        const [done, used] = [22 - rest, 35 - left];
        return [
          t`You finish ${done} questions in ${used} minutes.`,
          math`\frac{35 - ${used}}{22 - ${done}} = \frac{${left}}{${rest}} = ${paces[index]}`,
        ];
      });
      const findPace = t`Divide the minutes left by the questions left.`;
      return {
        prompt: t`A module has 22 questions and lasts 35 minutes. Order these cases by the time left for each remaining question, from least to greatest.`,
        answer: checkpoints.map(([situation]) => situation),
        hints: [findPace],
        steps: [findPace, ...checkpoints],
      };
    },
    check(cases, { numbers: [questions, minutes] }) {
      const progress = cases.map((situation) => read(situation).numbers);
      return isIncreasing(progress.map(([done, used]) => (minutes - used) / (questions - done)));
    },
  }),

  numericChoice('the-cost-of-rushing', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [careful, drop] = [draw.pick([80, 90, 100]), draw.pick([20, 30])];
      const [hard, lift] = [draw.pick([20, 30, 40]), draw.pick([10, 20])];
      const plans = [
        [careful, hard],
        [careful - drop, hard + lift],
      ];
      const totals = plans.map(([first, second]) => (30 * first + 10 * second) / 100);
      const [carefulSum, rushedSum] = plans.map(
        ([first, second], index) =>
          math`${first / 100} \times 30 + ${second / 100} \times 10 = ${totals[index]}`,
      );
      const [lost, won] = [(30 * drop) / 100, lift / 10];
      return {
        prompt: t`A practice set has 30 easy questions and 10 hard ones. The table shows the percent that a student gets right with each plan. How many more right answers does the careful plan give?`,
        figure: {
          kind: 'table',
          description: t`The percent of easy and hard questions right, for two plans.`,
          head: ['', t`Easy`, t`Hard`],
          rowHeads: true,
          rows: [t`Careful`, t`Rushed`].map((name, index) => [name, ...plans[index].map(percent)]),
        },
        answer: lost - won,
        wrong: [
          [won, t`That compares only the hard questions.`],
          [lost, t`That compares only the easy questions.`],
          [
            lost + won,
            t`That adds the two gaps. Rushing wins on the hard questions, so subtract that gap.`,
          ],
          [totals[0], t`That is the total for the careful plan. Subtract the other total.`],
        ],
        hints: [t`Count the right answers for each plan. Start with ${percent(careful)} of 30.`],
        steps: [
          [t`Count the right answers for the careful plan.`, carefulSum],
          [t`Do the same for the rushed plan.`, rushedSum],
          t`The careful plan gives \(${totals[0]} - ${totals[1]} = ${lost - won}\) more.`,
        ],
      };
    },
    check(gain, { numbers: counts, figure }) {
      const [careful, rushed] = figure.rows.map((cells) => cells.slice(1).map(valueOf));
      const gains = counts.map((count, kind) => (count * (careful[kind] - rushed[kind])) / 100);
      return near(gain, sum(gains));
    },
  }),

  gridIn('how-many-to-narrow', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [guesses, x] = [draw.int(7, 16), draw.int(2, 10)];
      const right = (guesses + x) / 4;
      draw.require(Number.isInteger(right) && x < guesses - 1);
      const name = t`Call that number \(x\). The other \(${guesses} - x\) guesses have all four choices.`;
      const chances = t`With two choices left, half the guesses are right. ${oneInFour}`;
      return {
        prompt: t`A student guesses on ${guesses} questions, each with four choices. On some of them, the student first rules out two wrong choices. On the rest, none are ruled out. On average, this gives ${right} right answers. On how many questions are choices ruled out?`,
        answer: x,
        wrong: [
          [guesses - x, t`That is the number of questions with no choices ruled out.`],
          [2 * right, t`That counts no right answers from the other guesses. ${oneInFour}`],
        ],
        hints: [name, chances],
        steps: [
          name,
          [chances, math`\frac{x}{2} + \frac{${guesses} - x}{4} = ${right}`],
          [move.multiply(4), math`2x + ${guesses} - x = ${4 * right}`],
          [t`${move.combine} ${move.subtract(guesses)}`, math`x = ${x}`],
        ],
        where: { x },
      };
    },
    check: (x, { numbers: [guesses, right] }) => near(0.5 * x + 0.25 * (guesses - x), right),
  }),
];
