import {
  ascending,
  ask,
  gridIn,
  isIncreasing,
  list,
  math,
  mcq,
  mean,
  median,
  money,
  move,
  near,
  numericChoice,
  orderSteps,
  read,
  sum,
  t,
} from '../../kit/index.js';
import {
  addedUp,
  boxPlot,
  divideStep,
  dotPlot,
  dotPlotShows,
  drawValues,
  givenData,
  label,
  meanSteps,
  medianStep,
  rangeOf,
  rangeStep,
  sumFromMean,
} from '../shared/dataSets.js';
import { areWhole } from '../shared/linearEquationSteps.js';

export const needs = ['mean-median-range', 'frequency-displays', 'box-plots-and-spread'];

export const story = {
  text: t`Your team is washing cars to pay for a trip. The first five drivers leave tips of $2, $3,
    $4, $5 and $6. Then a sixth driver tips $22! A value that lies far from the rest is called an
    outlier. What does this one do to the mean, the median and the range?`,
  picture: {
    kind: 'scene',
    description: t`At a car wash, tips were $2 to $6. A teenager cheers at a tip of $22.`,
    backdrop: 'road',
    props: [
      { prop: 'bucket', at: 13, label: [t`Tips so far`, t`$2 to $6`] },
      { prop: 'car', at: 47, color: 'red', size: 1.1 },
      { prop: 'teen', at: 85, look: 7, pose: 'cheer', says: t`A $22 tip!` },
    ],
  },
};

const tips = [2, 3, 4, 5, 6];
const withOutlier = [...tips, 22];
const tipPlot = (values, ...markers) => ({
  ...dotPlot(values),
  x: { range: [0, 24], step: 2, title: t`Dollars` },
  highlight: values.filter((value) => value === 22),
  markers,
});

export const worked = {
  steps: [
    {
      math: math`\frac{2 + 3 + 4 + 5 + 6}{5} = \frac{20}{5} = 4`,
      caption: t`Before the big tip, the mean is $4. The median is also $4, and the range is \(6 - 2 = 4\).`,
      figure: tipPlot(tips, { at: 4, label: label.mean }),
    },
    {
      math: math`\frac{20 + \changed{22}}{6} = 7`,
      caption: t`The outlier pulls the mean up to $7. That is more than any of the other five tips.`,
      figure: tipPlot(withOutlier, { at: 7, label: label.mean }),
    },
    {
      math: math`\frac{4 + 5}{2} = \changed{4.5}`,
      caption: t`The median barely moves, because it uses only the middle values. Even a tip of $1,000 would give $4.50.`,
      figure: tipPlot(withOutlier, { at: 4.5, label: label.median }),
    },
    {
      math: math`22 - 2 = \changed{20}`,
      caption: t`The range jumps from $4 to $20. The standard deviation grows too.`,
      figure: tipPlot(withOutlier),
    },
    {
      math: math`11 - 7 = \changed{4}`,
      caption: t`What if the first five drivers each gave $5 more instead? All the dots slide right. The mean and median rise by $5, but the range is still $4.`,
      figure: tipPlot(
        tips.map((tip) => tip + 5),
        { at: 9, label: label.mean },
      ),
    },
  ],
};

const pullsMean = t`An outlier pulls the mean toward itself.`;
const shiftKeepsSpread = t`Adding the same number to every value does not change the range or the standard deviation.`;
const shiftMovesCenter = t`Adding the same number to every value adds it to the mean and the median.`;

export const review = {
  points: [t`${pullsMean} It also makes the spread greater.`, shiftMovesCenter, shiftKeepsSpread],
  trap: t`The median does not follow the mean. An outlier moves it a little, or not at all.`,
};

const newSum = t`Find the new sum.`;

export const templates = [
  numericChoice('outlier-joins', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [prices, rise] = [ascending(draw.distinct(4, 4, 16)), draw.int(5, 12)];
      const before = mean(prices);
      const outlier = before + 5 * rise;
      draw.require(areWhole(before));
      return {
        prompt: t`Four books cost ${list(prices.map(money))}. A fifth book costs ${money(outlier)}. By how much does the mean price increase when the fifth book is included?`,
        answer: money(rise),
        wrong: [
          [
            money(median([...prices, outlier]) - median(prices)),
            t`That is the increase in the median, not the mean.`,
          ],
          [money(before + rise), t`That is the new mean, not the increase.`],
          [money(outlier / 4), t`That divides the new sum by 4, but there are now 5 values.`],
          [
            money(outlier - before),
            t`That is how far the outlier is from the old mean. The mean moves much less.`,
          ],
        ],
        hints: [t`Find the mean without ${money(outlier)}, and then with it.`],
        steps: [
          ...meanSteps(prices),
          [newSum, addedUp([sum(prices), outlier])],
          divideStep(sum(prices) + outlier, 5),
          t`The change is \(${before + rise} - ${before} = ${rise}\).`,
        ],
      };
    },
    check: (rise, { numbers }) => near(rise, mean(numbers) - mean(numbers.slice(0, -1))),
  }),

  mcq('outlier-leaves', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [center, side] = [draw.int(12, 20), draw.pick([-1, 1])];
      const rest = drawValues(draw, 8, center - 2, center + 2);
      const outlier = center + side * draw.int(7, 9);
      const values = [...rest, outlier];
      draw.require(median(rest) === median(values));
      const ofMean = [t`The mean decreases.`, t`The mean stays the same.`, t`The mean increases.`];
      const ofMedian = [
        t`The median decreases.`,
        t`The median stays the same.`,
        t`The median increases.`,
      ];
      const claim = (...signs) => t`${ofMean[signs[0] + 1]} ${ofMedian[signs[1] + 1]}`.means(signs);
      const meanMoves = t`${pullsMean} Without ${outlier}, the mean moves back the other way.`;
      const medianStays = t`Count to the middle. With or without the outlier, the median is ${median(rest)}.`;
      return {
        prompt: t`The dot plot shows how many minutes nine students took to solve a puzzle. What happens if the time of ${outlier} minutes is removed?`,
        figure: dotPlot(values, label.minutes),
        answer: claim(-side, 0),
        wrong: [
          [claim(-side, -side), medianStays],
          [claim(side, 0), meanMoves],
          [claim(0, -side), t`That swaps the mean and the median. ${medianStays}`],
        ],
        hints: [t`Which measure uses the size of every value, and which uses only the middle?`],
        steps: [t`${meanMoves} ${ofMean[1 - side]}`, medianStays],
      };
    },
    check(signs, { figure: { values }, numbers: [outlier] }) {
      const rest = values.filter((value) => value !== outlier);
      return [mean, median].every(
        (measure, index) => Math.sign(measure(rest) - measure(values)) === signs[index],
      );
    },
  }),

  mcq('shift-every-value', {
    difficulty: 2,
    build(draw) {
      const [summary, shift] = [ascending(draw.distinct(5, 4, 20, 2)), draw.int(3, 9)];
      const [middle, spread] = [summary[2], rangeOf(summary)];
      const claim = (center, width) => t`Median ${center}, range ${width}`;
      return {
        prompt: t`The box plot summarizes a data set. A new data set is made by adding ${shift} to each value. What are the median and the range of the new data set?`,
        figure: boxPlot(summary, 2),
        answer: claim(middle + shift, spread),
        wrong: [
          [claim(middle + shift, spread + shift), shiftKeepsSpread],
          [claim(middle, spread), shiftMovesCenter],
          [
            claim(middle, spread + shift),
            t`That changes the spread instead of the center. ${shiftMovesCenter}`,
          ],
        ],
        hints: [t`Picture the whole plot sliding ${shift} to the right.`],
        steps: [
          t`The five marks move to ${list(summary.map((value) => value + shift))}.`,
          medianStep(summary.map((value) => value + shift)),
          rangeStep(summary.map((value) => value + shift)),
        ],
      };
    },
    check(option, { figure, numbers: [shift] }) {
      const moved = figure.summary.map((value) => value + shift);
      return near(read(option).numbers, [median(moved), rangeOf(moved)]);
    },
  }),

  orderSteps('rank-the-new-ranges', {
    difficulty: 2,
    build(draw) {
      const values = ascending(draw.distinct(4, 6, 20));
      const [shift, drop] = [draw.int(20, 50, 10), draw.int(2, 5)];
      draw.require(drop < rangeOf(values));
      const changes = [
        t`Remove the greatest value.`.means((data) => data.slice(0, -1)),
        t`Add ${shift} to every value.`.means((data) => data.map((value) => value + shift)),
        t`Subtract ${drop} from the least value.`.means(([least, ...rest]) => [
          least - drop,
          ...rest,
        ]),
        t`Double every value.`.means((data) => data.map((value) => 2 * value)),
      ];
      return {
        prompt: t`${givenData(values)} Each change starts from this data set. Order the changes from the least new range to the greatest.`,
        answer: changes,
        hints: [t`After each change, what are the least and greatest values?`],
        steps: changes.map((change) => {
          const changed = change.meaning(values);
          return t`${change} This gives ${list(changed)}, with a range of ${rangeOf(changed)}.`;
        }),
      };
    },
    check: (changes, { numbers }) =>
      isIncreasing(changes.map((change) => rangeOf(change(numbers)))),
  }),

  numericChoice('correct-a-wrong-value', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [count, actual] = [draw.pick([6, 9, 12, 15, 18]), draw.int(10, 24)];
      const [recorded, after] = [10 * actual, actual + draw.signed(1, 3)];
      const before = after + (recorded - actual) / count;
      draw.require(areWhole(before));
      return {
        prompt: t`The recorded masses of ${count} dogs have a mean of ${before} kilograms. One mass was recorded as ${recorded} kilograms but should be ${actual} kilograms. What is the correct mean, in kilograms?`,
        answer: after,
        wrong: [
          [before, t`That is the old mean. Changing a value changes the sum, and so the mean.`],
          [before - after, t`That is how much the mean falls, not the new mean.`],
          [2 * before - after, t`That moves the mean up, but the corrected value is smaller.`],
        ],
        hints: [t`${sumFromMean} Correct the sum first.`],
        steps: [
          [sumFromMean, math`${before} \times ${count} = ${before * count}`],
          [
            t`Take out the wrong value and put in the right one.`,
            math`${before * count} - ${recorded} + ${actual} = ${after * count}`,
          ],
          divideStep(after * count, count),
        ],
      };
    },
    check: (after, { numbers: [count, before, recorded, actual] }) =>
      near(after * count - actual, before * count - recorded),
  }),

  gridIn('count-from-a-moving-mean', {
    difficulty: 3,
    build(draw) {
      const [count, after, drop] = [draw.int(12, 30), draw.int(12, 30), draw.int(3, 6)];
      const before = after + drop;
      const removed = drop * count + 2 * after;
      const first = Math.floor(removed / 2) - draw.int(2, 6);
      const twoWays = t`The old sum is the new sum plus the two outliers.`;
      draw.require(areWhole(after / drop));
      return {
        prompt: t`A data set of \(n\) values has a mean of ${before}. When the two outliers ${first} and ${removed - first} are removed, the mean of the remaining values is ${after}. ${ask.valueOf('n')}`,
        answer: count,
        wrong: [
          [count - 2, t`That is the number of values that remain.`],
          [removed / drop, t`That uses \(n\) as the new number of values. It is \(n - 2\).`],
          [
            (removed - after) / drop,
            t`That uses \(n - 1\) as the new number of values. It is \(n - 2\).`,
          ],
          [
            (removed + 2 * after) / drop,
            t`That uses \(n + 2\) as the new number of values. It is \(n - 2\).`,
          ],
        ],
        hints: [t`${sumFromMean} Write both sums using \(n\).`, twoWays],
        steps: [
          t`${sumFromMean} The old sum is \(${before}n\), and the new sum is \(${after}(n - 2)\).`,
          [twoWays, math`${before}n = ${after}(n - 2) + ${first} + ${removed - first}`],
          [
            t`${move.distribute(after)} ${move.combine}`,
            math`${before}n = ${after}n - ${2 * after} + ${removed}`,
            math`${before}n = ${after}n + ${drop * count}`,
          ],
          [move.subtract(math`${after}n`), math`${drop}n = ${drop * count}`],
          [move.divide(drop), math`n = ${count}`],
        ],
        where: { n: count },
      };
    },
    check: (count, { numbers: [before, first, second, after] }) =>
      near((after * (count - 2) + first + second) / count, before),
  }),

  gridIn('outlier-from-mean-and-median', {
    difficulty: 3,
    build(draw) {
      const [least, gap] = [draw.int(2, 6), draw.int(2, 4)];
      const values = ascending(drawValues(draw, 9, least, least + 6));
      const middle = (values[4] + values[5]) / 2;
      const total = 10 * (middle + gap);
      const outlier = total - sum(values);
      draw.require(values[4] < values[5] && outlier > values[8] + 5);
      return {
        prompt: t`${dotPlotShows(9)} A tenth value, \(x\), is greater than all of these. The mean of all ten values is ${gap} more than their median. ${ask.valueOf('x')}`,
        figure: dotPlot(values),
        answer: outlier,
        wrong: [
          [
            10 * (values[4] + gap) - sum(values),
            t`That uses the old median. With ten values, two share the middle.`,
          ],
          [middle + gap, t`That is the new mean, not the new value.`],
        ],
        hints: [
          t`You can find the new median without knowing \(x\).`,
          t`Use it to find the new mean. ${sumFromMean}`,
        ],
        steps: [
          t`In order, \(x\) comes last, so the fifth and sixth dots are in the middle. ${medianStep([...values, outlier])}`,
          t`The new mean is \(${middle} + ${gap} = ${middle + gap}\).`,
          [sumFromMean, math`${middle + gap} \times 10 = ${total}`],
          [t`Add the known values.`, addedUp(values)],
          [t`Subtract to find what is left.`, math`${total} - ${sum(values)} = ${outlier}`],
        ],
      };
    },
    check: (x, { figure: { values }, numbers: [, gap] }) =>
      x > Math.max(...values) && near(mean([...values, x]) - median([...values, x]), gap),
  }),
];
