import {
  ascending,
  ask,
  gridIn,
  list,
  matchPairs,
  math,
  mean,
  median,
  near,
  numericChoice,
  range,
  slip,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  addedUp,
  askFor,
  divideStep,
  givenData,
  label,
  meanSteps,
  medianStep,
  mixUp,
  rangeOf,
  rangeStep,
  sortStep,
  sumFromMean,
  writtenOut,
} from '../shared/dataSets.js';
import { areWhole } from '../shared/linearEquationSteps.js';

export const needs = ['decimals-and-rounding', 'two-step-equations'];

export const story = {
  text: t`Your bus never seems to come on time, so you time your wait for five school days. You
    wait 7, 2, 14, 3 and 4 minutes. A list of values like this is called a data set. How long is a
    typical wait, and how much do the waits differ?`,
  picture: {
    kind: 'scene',
    description: t`A teenager waves at a bus. The waits were 7, 2, 14, 3 and 4 minutes.`,
    backdrop: 'street',
    props: [
      { prop: 'bus', at: 35, size: 1.15 },
      { prop: 'teen', at: 84, look: 6, pose: 'wave', flip: true },
    ],
    notes: [{ text: [t`Minutes waited`, list([7, 2, 14, 3, 4])], at: 36, up: 46 }],
  },
};

const waitLine = (parts) => ({
  kind: 'numberLine',
  description: t`A number line with points at 2, 3, 4, 7 and 14.`,
  range: [0, 15],
  step: 1,
  title: label.minutes,
  points: [2, 3, 4, 7, 14],
  ...parts,
});

export const worked = {
  steps: [
    {
      caption: t`Sort the waits from least to greatest. A number line does this for you.`,
      figure: waitLine(),
    },
    {
      math: math`2,\ 3,\ \changed{4},\ 7,\ 14`,
      caption: t`The middle value is called the median. It is 4 minutes: two waits are shorter and two are longer.`,
      figure: waitLine({ points: [2, 3, { at: 4, label: label.median, color: 'rust' }, 7, 14] }),
    },
    {
      math: math`2 + 3 + 4 + 7 + 14 = \changed{30}`,
      caption: t`Another typical value is the mean, or average. Start with the sum: 30 minutes in all.`,
    },
    {
      math: math`30 \div 5 = \changed{6}`,
      caption: t`Share the sum equally among the 5 days. The mean is 6 minutes. Going backward, \(6 \times 5\) gives the sum again.`,
      figure: waitLine({
        points: [2, 3, 4, 7, 14, { at: 6, label: label.mean, color: 'rust', open: true }],
      }),
    },
    {
      math: math`14 - 2 = \changed{12}`,
      caption: t`The greatest value minus the least is called the range. Your waits differ by up to 12 minutes.`,
      figure: waitLine({ jumps: [{ from: 2, to: 14, label: label.range }] }),
    },
    {
      math: [math`2,\ 3,\ \changed{4},\ \changed{7},\ 9,\ 14`, math`(4 + 7) \div 2 = 5.5`],
      caption: t`What if a sixth wait is 9 minutes? Now two values share the middle. The median is halfway between them.`,
      figure: null,
    },
  ],
};

export const review = {
  points: [
    t`The mean is the sum divided by the number of values. The range is the greatest value minus the least.`,
    t`${sumFromMean} To combine groups, add their sums. Do not average their means.`,
  ],
  trap: t`The median is the middle of the sorted list. Always sort first.`,
};

export const templates = [
  numericChoice('median-of-a-list', {
    difficulty: 1,
    build(draw) {
      const least = draw.pick([2, 30]);
      const values = draw.distinct(draw.pick([5, 7]), least, least + 28);
      draw.require(areWhole(mean(values)));
      return {
        prompt: t`${givenData(values)} ${askFor.median}`,
        answer: median(values),
        wrong: [
          [
            values[(values.length - 1) / 2],
            t`That is the middle of the unsorted list. Sort it first.`,
          ],
          [mean(values), mixUp.mean],
          [rangeOf(values), mixUp.range],
        ],
        hints: [t`Write the values in order, starting with ${Math.min(...values)}.`],
        steps: [sortStep(values), medianStep(values)],
      };
    },
    check: (middle, { numbers }) => sum(numbers.map((value) => Math.sign(value - middle))) === 0,
  }),

  numericChoice('mean-from-a-bar-graph', {
    difficulty: 1,
    story: true,
    build(draw) {
      const values = draw.distinct(5, 1, 10);
      draw.require(areWhole(mean(values)));
      const heights = t`The bars have heights ${list(values)}.`;
      return {
        prompt: t`The bar graph shows how many goals a team scored in each of five games. What is the mean number of goals per game?`,
        figure: {
          kind: 'barChart',
          description: heights,
          x: { title: t`Game` },
          y: { range: [0, 10], step: 1, title: t`Goals` },
          bars: values.map((value, index) => ({ label: t`${index + 1}`, value })),
        },
        answer: mean(values),
        wrong: [
          [median(values), mixUp.median],
          [rangeOf(values), mixUp.range],
          [sum(values), slip.stopsBeforeDividing(5)],
        ],
        hints: [t`Read the height of each bar. How many goals are there in all?`],
        steps: [heights, ...meanSteps(values)],
      };
    },
    check: (level, { figure }) => near(sum(figure.bars.map(({ value }) => value - level)), 0),
  }),

  matchPairs('three-measures', {
    difficulty: 1,
    build(draw) {
      const values = draw.distinct(6, 4, 20);
      draw.require(areWhole(mean(values), median(values)));
      return {
        prompt: t`${givenData(values)} Match each measure to its value.`,
        answer: [
          [label.mean, mean(values)],
          [label.median, median(values)],
          [label.range, rangeOf(values)],
        ],
        hints: [t`Write the values in order, starting with ${Math.min(...values)}.`],
        steps: [sortStep(values), medianStep(values), rangeStep(values), ...meanSteps(values)],
      };
    },
    check(name, option, { numbers }) {
      const gaps = ascending(numbers).map((value) => value - valueOf(option));
      const misses = {
        Mean: sum(gaps),
        Median: gaps[2] + gaps[3],
        Range: gaps[5] - Math.min(...numbers),
      };
      return near(misses[name], 0);
    },
  }),

  numericChoice('missing-value', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [missing, ...known] = draw.distinct(5, 62, 99);
      const target = mean([missing, ...known]);
      draw.require(areWhole(target, mean(known)));
      return {
        prompt: t`The table shows a student's scores on five quizzes. The mean of the five scores is ${target}. ${ask.valueOf('x')}`,
        figure: {
          kind: 'table',
          description: t`Five quiz scores. The last is unknown.`,
          head: [t`Quiz`, label.score],
          rows: [...known, math`x`].map((score, index) => [index + 1, score]),
        },
        answer: missing,
        wrong: [
          [target, t`That is the mean of all five scores, not the missing score.`],
          [mean(known), t`That is the mean of the four known scores.`],
          [
            2 * target - mean(known),
            t`That counts the mean of the four known scores as only one score.`,
          ],
        ],
        hints: [t`What must five scores add up to if their mean is ${target}?`],
        steps: [
          [sumFromMean, math`${target} \times 5 = ${5 * target}`],
          [t`Add the known values.`, addedUp(known)],
          [t`Subtract to find what is left.`, math`${5 * target} - ${sum(known)} = ${missing}`],
        ],
      };
    },
    check: (x, { figure, numbers: [target] }) =>
      near(mean(figure.rows.map(([, score]) => valueOf(score, { x }))), target),
  }),

  numericChoice('mean-of-two-groups', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [sizes, means] = [draw.distinct(2, 10, 35, 5), draw.distinct(2, 60, 94, 2)];
      const sums = sizes.map((size, index) => size * means[index]);
      const overall = sum(sums) / sum(sizes);
      draw.require(areWhole(overall));
      return {
        prompt: t`The table shows the results of two classes on the same test. What is the mean score of all ${sum(sizes)} students?`,
        figure: {
          kind: 'table',
          description: t`The size and mean score of each class.`,
          head: [t`Class`, label.students, t`Mean score`],
          rows: sizes.map((size, index) => [index + 1, size, means[index]]),
        },
        answer: overall,
        wrong: [
          [mean(means), t`That averages the two means. The larger class must count for more.`],
          [sum(means) - overall, t`That pairs each mean with the size of the other class.`],
          [draw.pick(means), t`That is the mean of only one class.`],
        ],
        hints: [t`Find the sum of the scores in each class first.`],
        steps: [
          [
            sumFromMean,
            ...sizes.map((size, index) => math`${means[index]} \times ${size} = ${sums[index]}`),
          ],
          [t`Add the two sums.`, addedUp(sums)],
          divideStep(sum(sums), sum(sizes)),
        ],
      };
    },
    check: (overall, { figure }) =>
      near(overall, mean(writtenOut(figure.rows.map(([, size, score]) => [score, size])))),
  }),

  gridIn('greatest-possible-range', {
    difficulty: 3,
    build(draw) {
      const [side, middle] = [draw.int(2, 3), draw.int(8, 20)];
      const [count, average] = [2 * side + 1, middle + draw.int(1, 6)];
      const total = count * average;
      const others = [...range(1, side), ...range(middle, middle + side - 1)];
      const greatest = total - sum(others);
      const keepSmall = t`The sum is fixed. To make one value large, make all the others as small as possible.`;
      return {
        prompt: t`A data set of ${count} different positive integers has a mean of ${average} and a median of ${middle}. What is the greatest possible range of the data set?`,
        answer: greatest - 1,
        wrong: [
          [greatest, t`That is the greatest value. The range subtracts the least value from it.`],
          [
            total - side - side * middle - 1,
            t`That repeats values, but they must all be different.`,
          ],
        ],
        hints: [sumFromMean, keepSmall],
        steps: [
          [sumFromMean, math`${average} \times ${count} = ${total}`],
          t`${keepSmall} With no repeats and ${middle} as the median, they are ${list(others)}.`,
          [t`Add the known values.`, addedUp(others)],
          [t`Subtract to find what is left.`, math`${total} - ${sum(others)} = ${greatest}`],
          rangeStep([1, greatest]),
        ],
      };
    },
    check(spread, { numbers: [count, average, middle] }) {
      const leastSumWith = (gap) => {
        const values = [1];
        while (values.length < count - 1)
          values.push(values.length === (count - 1) / 2 ? middle : values.at(-1) + 1);
        return sum([...values, 1 + gap]);
      };
      return near(leastSumWith(spread) / count, average);
    },
  }),

  numericChoice('median-counted-twice', {
    difficulty: 3,
    build(draw) {
      const half = draw.int(4, 6);
      const count = 2 * half - 1;
      const [low, high, middle] = [draw.int(10, 24), draw.int(40, 56), draw.int(25, 39)];
      const both = half * (low + high);
      const overall = (both - middle) / count;
      draw.require(areWhole(overall));
      return {
        prompt: t`A data set has ${count} different values. The table shows the means of three groups of these values. ${askFor.median}`,
        figure: {
          kind: 'table',
          description: t`Three groups of values and their means.`,
          head: [t`Group`, label.mean],
          rows: [
            [t`The ${half} least values`, low],
            [t`The ${half} greatest values`, high],
            [t`All ${count} values`, overall],
          ],
        },
        answer: middle,
        wrong: [
          [overall, mixUp.mean],
          [
            (low + high) / 2,
            t`That averages two means. The median need not be halfway between them.`,
          ],
          [high - low, t`That subtracts two means. Work with sums instead.`],
        ],
        hints: [sumFromMean, t`Which value belongs to both of the smaller groups?`],
        steps: [
          [
            sumFromMean,
            math`${low} \times ${half} = ${low * half}`,
            math`${high} \times ${half} = ${high * half}`,
            math`${overall} \times ${count} = ${overall * count}`,
          ],
          [
            t`The two smaller groups cover every value, and both hold the median. Adding them counts it twice.`,
            addedUp([low * half, high * half]),
          ],
          [
            t`Subtract the sum of all the values. Only the extra median is left.`,
            math`${both} - ${overall * count} = ${middle}`,
          ],
        ],
      };
    },
    check(middle, { figure, numbers: [count] }) {
      const [low, high, overall] = figure.rows.map(([, value]) => value);
      const side = (count - 1) / 2;
      const beside = (groupMean) => [groupMean + (groupMean - middle) / side, side];
      return near(mean(writtenOut([beside(low), [middle, 1], beside(high)])), overall);
    },
  }),
];
