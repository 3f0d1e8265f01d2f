import {
  ascending,
  gridIn,
  isIncreasing,
  list,
  math,
  mcq,
  near,
  numericChoice,
  orderSteps,
  percent,
  range,
  read,
  round,
  signed,
  t,
} from '../../kit/index.js';

export const needs = ['percent-basics', 'mean-median-range', 'probability-basics'];

export const story = {
  text: t`You are planning an outdoor movie night for a school of 2,000 students. You cannot ask
    everyone, so you pick 100 names at random. Of those students, 60 say they want to come. A survey
    app reports a "margin of error" of 10%. How many students in the whole school want to come?`,
  picture: {
    kind: 'scene',
    description: t`A screen announces a movie night for 2,000 students. A teenager reports that 60 of 100 said yes.`,
    backdrop: 'night',
    props: [
      { prop: 'teen', at: 20, look: 8, pose: 'hold', says: t`60 of 100 said yes!` },
      { prop: 'popcorn', heldBy: 'teen' },
      { prop: 'table', at: 70 },
      { prop: 'tv', on: 'table', size: 1.2, text: [t`Movie night`, t`2,000 students`] },
    ],
  },
};

const percentLine = (description, parts) => ({
  kind: 'numberLine',
  description,
  range: [40, 80],
  step: 5,
  title: t`Percent who want to come`,
  points: [60],
  ...parts,
});

const withMargin = (margin, parts) =>
  percentLine(t`A number line shaded from ${60 - margin} to ${60 + margin}.`, {
    intervals: [{ from: 60 - margin, to: 60 + margin }],
    jumps: [-margin, margin].map((change) => ({
      from: 60,
      to: 60 + change,
      label: signed(change),
    })),
    ...parts,
  });

export const worked = {
  steps: [
    {
      math: math`\frac{60}{100} = \changed{60\%}`,
      caption: t`The 100 students you asked are the sample. The whole school is the population. A random sample tends to look like its population.`,
      figure: percentLine(t`A number line with a point at 60.`),
    },
    {
      math: math`0.6 \times 2000 = \changed{1200}`,
      caption: t`So your best estimate is 60% of the school: 1,200 students.`,
    },
    {
      math: [math`60 - 10 = \changed{50}`, math`60 + 10 = \changed{70}`],
      caption: t`Another sample would give a slightly different percent. Yours is likely off by no more than the margin of error. Go that far each way. The values in between are called an interval.`,
      figure: withMargin(10),
    },
    {
      math: [math`0.5 \times 2000 = \changed{1000}`, math`0.7 \times 2000 = \changed{1400}`],
      caption: t`Any number from 1,000 to 1,400 students is plausible, which means believable. A number outside is unlikely, but not impossible.`,
      figure: withMargin(10, {
        secondLine: {
          title: t`Students`,
          ticks: [50, 60, 70].map((at) => ({ at, label: math`${at * 20}` })),
        },
      }),
    },
    {
      caption: t`Want a sharper estimate? Ask more people. With 400 random students, luck matters less, and the margin shrinks to about 5%.`,
      figure: withMargin(5),
    },
  ],
};

const bothWays = t`Plausible values run from the estimate minus the margin of error to the estimate plus it.`;
const largerIsSharper = t`A larger random sample tends to give a smaller margin of error.`;
const notIndividuals = t`A margin of error is about the population's mean or percent, not about each member.`;
const notCertain = t`A sample never makes you certain. The true value is likely to be in the interval, but it could be outside.`;

export const review = { points: [bothWays, notIndividuals, largerIsSharper], trap: notCertain };

const intervalStep = (estimate, margin) => [
  bothWays,
  math`${estimate} - ${margin} = ${estimate - margin}`,
  math`${estimate} + ${margin} = ${estimate + margin}`,
];

/** The usual margin, in percent, for a percent estimated from a random sample. */
const marginFor = (estimate, size) => 1.96 * Math.sqrt((estimate * (100 - estimate)) / size);

export const templates = [
  gridIn('scale-up-a-sample', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [size, population, share] = [
        draw.pick([40, 60, 80, 120, 200]),
        draw.int(900, 2400, 100),
        draw.int(0.15, 0.85, 0.05),
      ];
      const [walkers, estimate] = [round(share * size), round(share * population)];
      const findShare = t`Find the share of the sample who walk.`;
      return {
        prompt: t`A school has ${population} students. In a random sample of ${size} of them, ${walkers} walk to school. Based on the sample, what is the best estimate of the number of students at the school who walk?`,
        answer: estimate,
        wrong: [
          [walkers, t`That counts only the students in the sample.`],
          [round(100 * share), t`That is the percent, not the number of people.`],
          [population - estimate, t`That estimates the students who do not walk.`],
        ],
        hints: [findShare],
        steps: [
          [findShare, math`\frac{${walkers}}{${size}} = ${share}`],
          [
            t`Take the same share of the population.`,
            math`${share} \times ${population} = ${estimate}`,
          ],
        ],
      };
    },
    check: (estimate, { numbers: [population, size, walkers] }) =>
      near(estimate * size, walkers * population),
  }),

  numericChoice('a-plausible-value', {
    difficulty: 1,
    build(draw) {
      const [estimate, margin, side] = [draw.int(22, 78), draw.int(3, 6), draw.pick([-1, 1])];
      const inside = estimate + draw.signed(1, margin - 1);
      draw.require(Math.abs(100 - 2 * estimate) > 2 * margin);
      const tooFar = (gap) => [
        percent(estimate + gap),
        t`That is ${Math.abs(gap)} away from the estimate, but the margin is only ${margin}.`,
      ];
      return {
        prompt: t`From a random sample, a population percent is estimated to be ${percent(estimate)}, with a margin of error of ${percent(margin)}. Which is a plausible value for the population percent?`,
        answer: percent(inside),
        wrong: [
          tooFar(2 * margin * side),
          tooFar((margin + 2) * draw.pick([-1, 1])),
          [percent(margin), t`That is the margin of error itself.`],
          [percent(100 - estimate), t`That estimates the rest of the population.`],
        ],
        hints: [bothWays],
        steps: [
          intervalStep(estimate, margin),
          t`Of the choices, only ${percent(inside)} is in that interval.`,
        ],
      };
    },
    check: (value, { numbers: [estimate, margin] }) => Math.abs(value - estimate) <= margin,
  }),

  orderSteps('order-the-margins', {
    difficulty: 2,
    story: true,
    build(draw) {
      const population = draw.int(10000, 40000, 10000);
      const samples = [
        ...draw.distinct(2, 150, 950, 100).map((size) => ({ size, words: t`${size} residents` })),
        ...draw.distinct(2, 1, 4).map((share) => ({
          share,
          size: (share * population) / 100,
          words: t`${percent(share)} of the residents`,
        })),
      ].sort((first, second) => second.size - first.size);
      return {
        prompt: t`Four random samples of a town's ${population} residents answer the same question. Order the samples from the smallest expected margin of error to the largest.`,
        answer: samples.map(({ words }) => words),
        hints: [t`Find the size of each sample. Where does luck matter least?`],
        steps: [
          [
            t`Turn each percent into a number of people.`,
            ...samples
              .filter(({ share }) => share)
              .map(({ share, size }) => math`${share / 100} \times ${population} = ${size}`),
          ],
          t`${largerIsSharper} So the order is ${list(samples.map(({ size }) => size))}.`,
        ],
      };
    },
    check(samples, { numbers: [population] }) {
      const sizeOf = (words) =>
        read(words).numbers[0] * (words.includes('%') ? population / 100 : 1);
      return isIncreasing(samples.map((words) => marginFor(50, sizeOf(words))));
    },
  }),

  mcq('what-the-interval-says', {
    difficulty: 2,
    story: true,
    conceptual: true,
    build(draw) {
      const [estimate, margin] = [draw.int(54, 66), draw.pick([1.5, 2, 2.5])];
      const [low, high] = [estimate - margin, estimate + margin];
      const answer = t`The mean mass of all the farm's eggs is likely between ${low} and ${high} grams.`;
      return {
        prompt: t`A random sample of a farm's eggs has a mean mass of ${estimate} grams, with a margin of error of ${margin} grams. Which conclusion is most appropriate?`,
        answer,
        wrong: [
          [
            t`The mean mass of all the farm's eggs is certainly between ${low} and ${high} grams.`,
            notCertain,
          ],
          [
            t`Nearly every egg from the farm has a mass between ${low} and ${high} grams.`,
            notIndividuals,
          ],
          [
            t`The mean mass of all the farm's eggs is exactly ${estimate} grams.`,
            t`That is the sample's mean. The population's mean is probably close to it, not equal.`,
          ],
        ],
        hints: [t`What is being estimated, and how sure can a sample make you?`],
        steps: [intervalStep(estimate, margin), t`${notIndividuals} ${notCertain}`, answer],
      };
    },
  }),

  mcq('why-the-margins-differ', {
    difficulty: 2,
    story: true,
    build(draw) {
      const estimates = draw.distinct(2, 46, 54);
      const sizes = draw.shuffle([draw.int(100, 250, 50), draw.int(600, 1500, 100)]);
      const margins = sizes.map((size, index) => round(marginFor(estimates[index], size), 1));
      const [sharp, rough] = sizes[0] > sizes[1] ? [1, 2] : [2, 1];
      const askedMore = (survey) => t`Survey ${survey} had the larger sample.`;
      return {
        prompt: t`Two surveys used random samples of a city's voters to estimate support for a plan. Their margins of error were calculated in the same way. Which statement best explains the difference between the margins?`,
        figure: {
          kind: 'table',
          description: t`The results of the surveys.`,
          head: [t`Survey`, t`Estimate`, t`Margin of error`],
          rows: estimates.map((estimate, index) => [
            index + 1,
            percent(estimate),
            percent(margins[index]),
          ]),
        },
        answer: askedMore(sharp).means({ larger: sharp }),
        wrong: [
          [
            askedMore(rough).means({ larger: rough }),
            t`It is the other way around. ${largerIsSharper}`,
          ],
          [
            t`Survey ${rough} made more counting mistakes.`.means({}),
            t`A margin of error measures the luck of the sample, not mistakes.`,
          ],
          [
            t`Survey ${estimates[0] > estimates[1] ? 1 : 2} found more support.`.means({}),
            t`That is true, but estimates this close barely affect the margin.`,
          ],
        ],
        hints: [t`Does asking more people make an estimate more precise, or less?`],
        steps: [
          largerIsSharper,
          t`The smaller margin is ${percent(margins[sharp - 1])}. ${askedMore(sharp)}`,
        ],
      };
    },
    check({ larger }, { figure }) {
      const [first, second] = figure.rows.map(([, , margin]) => read(margin).numbers[0]);
      return larger === (first < second ? 1 : 2);
    },
  }),

  gridIn('back-to-the-sample', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [population, size, estimate] = [
        draw.int(12000, 36000, 2000),
        draw.int(300, 900, 100),
        draw.int(30, 76, 2),
      ];
      const margin = round(marginFor(estimate, size));
      const [low, middle, high] = [-margin, 0, margin].map(
        (gap) => ((estimate + gap) * population) / 100,
      );
      const others = (support) => ((100 - support) * size) / 100;
      const inTheMiddle = t`The estimate is in the middle of the interval.`;
      const usesEnd = (end) => t`That uses ${end} as the estimate. ${inTheMiddle}`;
      return {
        prompt: t`A random sample of ${size} of a town's ${population} voters was surveyed. Using the estimate and its margin of error, it is plausible that between ${low} and ${high} of the town's voters support a plan. How many voters in the sample did not support it?`,
        answer: others(estimate),
        wrong: [
          [size - others(estimate), t`That counts the voters in the sample who support the plan.`],
          [others(estimate - margin), usesEnd(low)],
          [others(estimate + margin), usesEnd(high)],
          [population - middle, t`That is for the whole town, not the sample.`],
        ],
        hints: [
          inTheMiddle,
          t`What share of the town is ${middle}? That share came from the sample.`,
        ],
        steps: [
          [inTheMiddle, math`\frac{${low} + ${high}}{2} = ${middle}`],
          [
            t`Its share of the town is the share of the sample who support the plan.`,
            math`\frac{${middle}}{${population}} = ${estimate / 100}`,
          ],
          [
            t`The rest of the sample did not.`,
            math`(1 - ${estimate / 100}) \times ${size} = ${others(estimate)}`,
          ],
        ],
      };
    },
    check(others, { numbers: [size, population, low, high] }) {
      const estimate = (1 - others / size) * population;
      return near(estimate - low, high - estimate);
    },
  }),

  numericChoice('gap-between-two-intervals', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [sizeB, sizeA] = ascending(draw.distinct(2, 4000, 12000, 1000));
      const [estimateA, estimateB] = draw.distinct(2, 30, 60);
      const [marginA, marginB] = draw.distinct(2, 2, 5);
      const side = draw.pick([-1, 1]);
      const inA = (end) => ((estimateA + end * marginA) * sizeA) / 100;
      const inB = (end) => ((estimateB + end * marginB) * sizeB) / 100;
      draw.require(inA(-1) > inB(1));
      const [question, plan] =
        side > 0
          ? [
              t`Using plausible values for each town, at most how many more residents cycle in A than in B?`,
              t`For the greatest gap, take the top of A’s interval and the bottom of B’s.`,
            ]
          : [
              t`Using plausible values for each town, at least how many more residents cycle in A than in B?`,
              t`For the least gap, take the bottom of A’s interval and the top of B’s.`,
            ];
      const [shareA, shareB] = [estimateA + side * marginA, estimateB - side * marginB];
      const answer = inA(side) - inB(-side);
      return {
        prompt: t`Random samples estimate that ${percent(estimateA)} of town A’s ${sizeA} residents and ${percent(estimateB)} of town B’s ${sizeB} residents cycle. The margins of error are ${percent(marginA)} for A and ${percent(marginB)} for B. ${question}`,
        answer,
        wrong: [
          [inA(0) - inB(0), t`That ignores the margins of error. ${plan}`],
          [inA(side) - inB(side), t`That takes the same end of both intervals. ${plan}`],
          [inA(-side) - inB(side), t`That takes the wrong end of each interval. ${plan}`],
        ],
        hints: [
          t`Write each town's interval. The towns differ in size, so compare people, not percents.`,
          plan,
        ],
        steps: [
          [
            plan,
            math`${estimateA} + ${side * marginA} = ${shareA}`,
            math`${estimateB} + ${-side * marginB} = ${shareB}`,
          ],
          [
            t`Turn each percent into a number of people.`,
            math`${shareA / 100} \times ${sizeA} = ${inA(side)}`,
            math`${shareB / 100} \times ${sizeB} = ${inB(-side)}`,
          ],
          [t`Subtract to find the gap.`, math`${inA(side)} - ${inB(-side)} = ${answer}`],
        ],
      };
    },
    check(gap, { text, numbers: [estimateA, sizeA, estimateB, sizeB, marginA, marginB] }) {
      const gaps = range(estimateA - marginA, estimateA + marginA).flatMap((a) =>
        range(estimateB - marginB, estimateB + marginB).map((b) => (a * sizeA - b * sizeB) / 100),
      );
      return near(gap, text.includes('at most') ? Math.max(...gaps) : Math.min(...gaps));
    },
  }),
];
