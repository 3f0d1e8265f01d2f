import {
  ascending,
  gridIn,
  isIncreasing,
  list,
  math,
  mcq,
  mean,
  median,
  multiSelect,
  near,
  numericChoice,
  orderSteps,
  range,
  read,
  sum,
  t,
} from '../../kit/index.js';
import {
  addedUp,
  askFor,
  axisAround,
  boxPlot,
  deviationOf,
  dotPlot,
  dotPlotShows,
  drawValues,
  label,
  meanSteps,
  mixUp,
  rangeOf,
  rangeStep,
  sumFromMean,
  writtenOut,
} from '../shared/dataSets.js';
import { areWhole } from '../shared/linearEquationSteps.js';

export const needs = ['mean-median-range', 'frequency-displays'];

const [burgers, tacos] = [t`Burgers`, t`Tacos`];
const burgerTimes = [10, 15, 20, 25, 40, 45, 55];
const tacoTimes = [30, 35, 40, 40, 40, 45, 50];

export const story = {
  text: t`You want food to arrive right at halftime. Your last seven burger orders took
    ${list(burgerTimes)} minutes. Your last seven taco orders took ${list(tacoTimes)} minutes. How
    far apart values lie is called their spread. Less spread makes a time easier to predict. Which
    set of times has less spread?`,
  picture: {
    kind: 'scene',
    description: t`A teenager chooses between a burger, 10 to 55 minutes, and a taco, 30 to 50 minutes.`,
    backdrop: 'kitchen',
    props: [
      { prop: 'burger', at: 18, size: 1.6, label: t`${10} to ${55} min` },
      { prop: 'teen', at: 50, look: 1, pose: 'phone' },
      { prop: 'taco', at: 82, size: 1.6, label: t`${30} to ${50} min` },
    ],
  },
};

const twoBoxPlots = (labels, summaries, title) => ({
  kind: 'boxPlot',
  description: t`Two box plots. The first has marks at ${list(summaries[0])}. The second has marks at ${list(summaries[1])}.`,
  series: summaries.map((summary, index) => ({ label: labels[index], summary })),
  x: axisAround(summaries.flat(), 5, title),
});

const twoDotPlots = (series, title) => ({
  kind: 'dotPlot',
  description: t`Two dot plots. The first has dots at ${list(series[0].values)}. The second has dots at ${list(series[1].values)}.`,
  series,
  x: { title },
});

const burgerPlot = boxPlot([10, 15, 25, 45, 55], 5, label.minutes);
const withMean = (name, values) => ({
  label: name,
  values,
  markers: [{ at: mean(values), label: label.mean }],
});
const deviationMeans = t`Standard deviation measures how far values typically lie from their mean.`;
const lineIsMedian = t`The line inside the box is the median.`;
const whiskerEnds = t`The whiskers end at the least and greatest values.`;

export const worked = {
  steps: [
    {
      math: math`10,\ 15,\ 20,\ \changed{25},\ 40,\ 45,\ 55`,
      caption: t`A box plot sums up data with five marks. Start with the burgers. ${lineIsMedian}`,
      figure: { ...burgerPlot, highlight: ['median'] },
    },
    {
      math: math`10,\ \changed{15},\ 20 \qquad 40,\ \changed{45},\ 55`,
      caption: t`The middles of the lower and upper halves are called quartiles. They are the ends of the box, so it holds the middle half of the data.`,
      figure: { ...burgerPlot, highlight: ['q1', 'q3'] },
    },
    {
      math: math`55 - 10 = \changed{45}`,
      caption: t`The lines outside the box are called whiskers. ${whiskerEnds} The range is 45 minutes.`,
      figure: { ...burgerPlot, highlight: ['whiskers'] },
    },
    {
      math: math`50 - 30 = \changed{20}`,
      caption: t`The tacos have a greater median, but a range of only 20 minutes. They are slower, with less spread.`,
      figure: twoBoxPlots(
        [burgers, tacos],
        [burgerPlot.summary, [30, 35, 40, 45, 50]],
        label.minutes,
      ),
    },
    {
      caption: t`${deviationMeans} The taco times stay close to their mean, so theirs is smaller. On the test you compare it by eye.`,
      figure: twoDotPlots(
        [withMean(burgers, burgerTimes), withMean(tacos, tacoTimes)],
        label.minutes,
      ),
    },
  ],
};

const sizeIsNotSpread = t`Greater values do not mean more spread.`;
const hidesMean = t`${lineIsMedian} A box plot does not show the mean.`;

export const review = {
  points: [
    t`${whiskerEnds} The box holds the middle half of the data.`,
    t`${deviationMeans} ${sizeIsNotSpread}`,
  ],
  trap: hidesMean,
};

const drawSummary = (draw, from = 10) => ascending(draw.distinct(5, from, from + 40, 5));

export const templates = [
  numericChoice('read-a-box-plot', {
    difficulty: 1,
    story: true,
    build(draw) {
      const summary = drawSummary(draw);
      const [least, lower, middle, upper, greatest] = summary;
      const { question, ...solution } = draw.pick([
        {
          question: askFor.median,
          answer: middle,
          wrong: [
            [greatest - least, mixUp.range],
            [(least + greatest) / 2, t`That is halfway between the ends. ${lineIsMedian}`],
            [draw.pick([lower, upper]), t`That is an end of the box. ${lineIsMedian}`],
          ],
          steps: [lineIsMedian, t`On the axis, it lines up with ${middle}.`],
        },
        {
          question: askFor.range,
          answer: greatest - least,
          wrong: [
            [middle, mixUp.median],
            [upper - lower, t`That is only the width of the box. ${whiskerEnds}`],
            [greatest, t`That is the greatest value. The range subtracts the least value from it.`],
          ],
          steps: [whiskerEnds, rangeStep(summary)],
        },
      ]);
      return {
        prompt: t`The box plot summarizes the lengths, in centimeters, of the fish in a pond. ${question}`,
        figure: boxPlot(summary, 5, t`Centimeters`),
        hints: [
          t`The five marks are the least value, a quartile, the median, a quartile and the greatest value.`,
        ],
        ...solution,
      };
    },
    check: (value, { text, figure: { summary } }) =>
      near(value, text.includes('median') ? median(summary) : rangeOf(summary)),
  }),

  mcq('compare-standard-deviations', {
    difficulty: 1,
    build(draw) {
      const tight = draw.pick([
        [0, 2, 5, 2, 0],
        [1, 1, 5, 1, 1],
      ]);
      const wide = draw.pick([
        [3, 1, 1, 1, 3],
        [4, 0, 1, 0, 4],
      ]);
      const [sign, ...shapes] = draw.pick([
        [1, wide, tight],
        [-1, tight, wide],
        [0, wide, wide],
      ]);
      const centers = draw.distinct(2, 4, 8);
      const [a, b] = shapes.map((counts, set) =>
        writtenOut(counts.map((count, index) => [centers[set] + index - 2, count])),
      );
      const claims = [
        t`It is greater for data set Y.`.means(-1),
        t`It is the same for both.`.means(0),
        t`It is greater for data set X.`.means(1),
      ];
      const reason = [
        t`The dots of X crowd around their mean. Most dots of Y lie far from theirs.`,
        t`The plots have the same shape, so the distances from the mean are the same.`,
        t`The dots of Y crowd around their mean. Most dots of X lie far from theirs.`,
      ][sign + 1];
      return {
        prompt: t`The dot plots show data sets X and Y. Which statement about the standard deviation is true?`,
        figure: twoDotPlots(
          [
            { label: t`Data set X`, values: a },
            { label: t`Data set Y`, values: b },
          ],
          label.value,
        ),
        answer: claims[sign + 1],
        wrong: [
          ...claims.filter(({ meaning }) => meaning !== sign).map((claim) => [claim, reason]),
          [
            t`There is not enough information.`.means('unknown'),
            t`A dot plot shows every value. ${reason}`,
          ],
        ],
        hints: [t`${sizeIsNotSpread} Find the center of each plot. How far from it are the dots?`],
        steps: [
          deviationMeans,
          t`X balances at its mean of ${centers[0]}, and Y at its mean of ${centers[1]}.`,
          reason,
        ],
      };
    },
    check(sign, { figure }) {
      const [a, b] = figure.series.map(({ values }) => deviationOf(values));
      return sign === (near(a, b) ? 0 : Math.sign(a - b));
    },
  }),

  multiSelect('what-a-box-plot-tells', {
    difficulty: 1,
    build(draw) {
      const summary = drawSummary(draw);
      const [least, lower, middle, upper, greatest] = summary;
      const rangeIs = (value) => t`The range is ${value}.`.means(['range', value]);
      const greatestIs = (value) => t`The greatest value is ${value}.`.means(['greatest', value]);
      const medianIs = t`The median is ${middle}.`.means(['median', middle]);
      return {
        prompt: t`Select every statement that must be true of the data in the box plot.`,
        figure: boxPlot(summary, 5),
        answer: draw.sample(
          [medianIs, rangeIs(greatest - least), greatestIs(greatest)],
          draw.int(2, 3),
        ),
        wrong: [
          [t`The mean is ${middle}.`.means(['mean', middle]), hidesMean],
          [
            draw.pick([rangeIs(upper - lower), greatestIs(upper)]),
            t`That looks only at the box. ${whiskerEnds}`,
          ],
        ],
        hints: [
          t`The five marks are the least value, a quartile, the median, a quartile and the greatest value.`,
        ],
        steps: [
          t`${hidesMean} ${medianIs}`,
          t`${whiskerEnds} ${greatestIs(greatest)}`,
          rangeStep(summary),
        ],
      };
    },
    check([measure, value], { figure: { summary } }) {
      const shown = {
        median: median(summary),
        range: rangeOf(summary),
        greatest: Math.max(...summary),
      };
      return shown[measure] === value;
    },
  }),

  orderSteps('rank-by-spread', {
    difficulty: 2,
    build(draw) {
      const gaps = [draw.int(0, 1), draw.int(3, 4), draw.int(7, 10)];
      const centers = draw.distinct(3, 25, 75, 5);
      const sets = gaps.map((gap, index) =>
        range(-2, 2).map((place) => centers[index] + place * gap),
      );
      draw.require(centers[0] > centers[2]);
      return {
        prompt: t`Order these data sets from the least standard deviation to the greatest.`,
        answer: sets.map(list),
        hints: [t`${sizeIsNotSpread} Look at the gaps between the values.`],
        steps: [
          deviationMeans,
          ...sets.map(
            (values) =>
              t`For ${list(values)}, the distances from the mean are ${list(values.map((value) => Math.abs(value - mean(values))))}.`,
          ),
        ],
      };
    },
    check: (sets) => isIncreasing(sets.map((set) => deviationOf(read(set).numbers))),
  }),

  mcq('compare-two-box-plots', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [a, b] = [drawSummary(draw, 55), drawSummary(draw, 55)];
      const [center, spread] = [Math.sign(a[2] - b[2]), Math.sign(rangeOf(a) - rangeOf(b))];
      draw.require(center !== 0 && spread * (a[3] - a[1] - (b[3] - b[1])) < 0);
      const claim = (...signs) => {
        const ofMedian = signs[0] > 0 ? t`Its median is greater.` : t`Its median is less.`;
        const ofRange = signs[1] > 0 ? t`Its range is greater.` : t`Its range is less.`;
        return t`${ofMedian} ${ofRange}`.means(signs);
      };
      const medians = t`${lineIsMedian} It is at ${a[2]} for A and ${b[2]} for B.`;
      const ranges = t`${whiskerEnds} The range is \(${a[4]} - ${a[0]} = ${rangeOf(a)}\) for A and \(${b[4]} - ${b[0]} = ${rangeOf(b)}\) for B.`;
      return {
        prompt: t`The box plots summarize the scores of two classes on a science test. How does class A compare with class B?`,
        figure: twoBoxPlots([t`Class A`, t`Class B`], [a, b], label.score),
        answer: claim(center, spread),
        wrong: [
          [claim(-center, spread), medians],
          [claim(center, -spread), t`That looks only at the box. ${ranges}`],
          [claim(-center, -spread), t`That swaps the classes. ${medians}`],
        ],
        hints: [t`Compare the lines inside the boxes. Then compare the full lengths of the plots.`],
        steps: [medians, ranges],
      };
    },
    check: (
      signs,
      {
        figure: {
          series: [a, b],
        },
      },
    ) =>
      [median, rangeOf].every(
        (measure, index) => signs[index] * (measure(a.summary) - measure(b.summary)) > 0,
      ),
  }),

  gridIn('values-a-box-plot-hides', {
    difficulty: 3,
    build(draw) {
      const summary = drawSummary(draw);
      const [, lower, middle, upper] = summary;
      const [third, fifth] = [lower + 1, draw.int(middle + 3, upper - 2)];
      const total = sum(summary) + third + fifth;
      draw.require(areWhole(total / 7));
      return {
        prompt: t`The box plot summarizes 7 different integers with a mean of ${total / 7}. In increasing order, the second and sixth integers are the ends of the box. What is the greatest possible value of the fifth integer?`,
        figure: boxPlot(summary, 5),
        answer: fifth,
        wrong: [
          [fifth + 1, t`That repeats values, but they must all be different.`],
          [upper - 1, t`That fits the plot, but it makes the mean too great.`],
        ],
        hints: [
          t`The plot shows five of the seven values. ${sumFromMean}`,
          t`Find the sum of the two hidden values. How small can the third integer be?`,
        ],
        steps: [
          [sumFromMean, math`${total / 7} \times 7 = ${total}`],
          [t`The plot shows all but the third and fifth integers.`, addedUp(summary)],
          [t`Subtract to find what is left.`, math`${total} - ${sum(summary)} = ${third + fifth}`],
          [
            t`The fifth is greatest when the third is least. The third must be above ${lower}, so use ${third}.`,
            math`${third + fifth} - ${third} = ${fifth}`,
          ],
        ],
      };
    },
    check(value, { figure: { summary }, numbers: [, average] }) {
      const between = (index) => range(summary[index] + 1, summary[index + 1] - 1);
      const fits = (fifth) =>
        between(1).some((third) => near(mean([...summary, third, fifth]), average));
      return value === between(2).findLast(fits);
    },
  }),

  mcq('more-spread-same-range', {
    difficulty: 3,
    build(draw) {
      const [center, side] = [draw.int(8, 24), draw.pick([-1, 1])];
      const offsets = [-3, 5, ...drawValues(draw, 6, -2, 2)];
      draw.require(sum(offsets) === 0);
      const at = (offset) => center + side * offset;
      const values = ascending(offsets.map(at));
      const pair = (...places) => {
        const [low, high] = ascending(places.map(at));
        return t`${low} and ${high}`;
      };
      const balanced = t`To keep the mean, the new values must be equally far from it, on opposite sides.`;
      return {
        prompt: t`${dotPlotShows(8)} Which two values, when added to the data set, increase the standard deviation but change neither the mean nor the range?`,
        figure: dotPlot(values),
        answer: pair(-3, 3),
        wrong: [
          [pair(-3, 5), t`That changes the mean from ${center}. ${balanced}`],
          [pair(-4, 4), t`The value ${at(-4)} is outside the data, so the range grows.`],
          [pair(-1, 1), t`Values so close to the mean make the standard deviation smaller.`],
        ],
        hints: [t`Find the mean first. It is not the middle of the axis.`, balanced],
        steps: [
          ...meanSteps(values),
          balanced,
          t`To keep the range, they must be from ${values[0]} to ${values[7]}. The widest such pair is ${center - 3} and ${center + 3}.`,
          t`Both are 3 from the mean. That is more than the typical distance, so the standard deviation grows.`,
        ],
      };
    },
    check(option, { figure: { values } }) {
      const grown = [...values, ...read(option).numbers];
      const keeps = (measure) => near(measure(grown), measure(values));
      return keeps(mean) && keeps(rangeOf) && deviationOf(grown) > deviationOf(values);
    },
  }),
];
