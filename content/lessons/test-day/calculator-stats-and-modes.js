import { lengthOf, triangleFromAngles } from '../../../src/figures/geometry/index.js';
import {
  ascending,
  fixed,
  frac,
  gridIn,
  isIncreasing,
  list,
  math,
  mean,
  median,
  near,
  numericChoice,
  orderSteps,
  point,
  read,
  round,
  sum,
  t,
  timesPi,
  valueOf,
  verbatim,
} from '../../kit/index.js';
import { onCalculator } from '../shared/calculatorMoves.js';

export const needs = ['calculator-intersections', 'mean-median-range', 'trig-ratios'];

export const story = {
  text: t`A straight sled track down a hill is 40 meters long. You measure its angle five times with your phone. Three
    times it says 28 degrees, once 31 and once 35. You decide to use the mean, or average, of the
    readings. How high is the hill? The calculator can do all of the work, but only if you set it up
    the right way.`,
  picture: {
    kind: 'scene',
    description: t`A teenager with a phone measures the angle of a snowy hill that is 40 meters long.`,
    backdrop: 'winter',
    props: [
      {
        prop: 'teen',
        at: 12,
        size: 0.8,
        pose: 'phone',
        look: 5,
        says: list([28, 28, 28, 31, 35].map((angle) => math`${angle}^\circ`)),
      },
      {
        prop: 'hill',
        at: 56,
        rise: 20,
        run: 34.6,
        snowy: true,
        label: t`40 m long`,
        height: math`?`,
      },
    ],
  },
};

const typed = (name, values) => `${name}(${values.join(', ')})`;
const expanded = (rows) => rows.flatMap(([value, count]) => Array(count).fill(value));
const gives = (name, values, result) =>
  t`Type ${verbatim(typed(name, values))}. It gives \(${result}\).`;

const frequencyTable = (rows) => ({
  kind: 'table',
  description: t`Each value, and how many times it appears.`,
  head: [t`Value`, t`Frequency`],
  rows,
});

const READINGS = [
  [28, 3],
  [31, 1],
  [35, 1],
];
const ANGLES = expanded(READINGS);

const modeTable = (row) => ({
  kind: 'table',
  description: t`The same calculation in the two angle modes.`,
  head: [t`Angle mode`, math`40\sin(30)`],
  rows: [
    [t`Radians`, -39.52],
    [t`Degrees`, 20],
  ].slice(0, row + 1),
  highlight: [{ row }],
});

const everyCopy = t`Type each value as many times as it appears.`;
const whichMode = t`Use degree mode for an angle given in degrees. An angle with no unit needs radian mode.`;
const spread = t`Standard deviation measures how spread out the values are.`;

export const worked = {
  steps: [
    {
      caption: t`A frequency is how many times a value appears. ${everyCopy} So this list has five numbers, not three.`,
      figure: frequencyTable(READINGS),
    },
    {
      math: math`\frac{3(28) + 31 + 35}{5} = \changed{30}`,
      caption: t`${gives('mean', ANGLES, 30)} You will find the mean among the function keys.`,
      calculator: { entry: typed('mean', ANGLES) },
    },
    {
      caption: t`The same list works with "${verbatim('median')}" for the middle value, and "${verbatim('stdev')}" for standard deviation. ${spread}`,
      figure: {
        kind: 'table',
        description: t`Three statistics of the five readings.`,
        head: [t`You type`, t`Result`],
        rows: [
          [verbatim('mean'), 30],
          [verbatim('median'), 28],
          [verbatim('stdev'), 3.08],
        ],
      },
      calculator: { entry: typed('stdev', ANGLES) },
    },
    {
      caption: t`The height is the length of the track times the sine of the angle. But the calculator gives a negative height! It is reading 30 as radians, another unit for angles.`,
      figure: modeTable(0),
      calculator: { entry: '40sin(30)', angle: 'rad' },
    },
    {
      math: math`40\sin(30^\circ) = \changed{20}`,
      caption: t`Tap the angle switch to change from radians to degrees. The hill is 20 meters high.`,
      figure: modeTable(1),
      calculator: { entry: '40sin(30)', angle: 'deg' },
    },
    {
      caption: t`In Desmos, type the same English names for the statistics. Its graphing calculator keeps the angle mode under the wrench button. Check the mode before every angle question.`,
      figure: null,
    },
  ],
};

export const review = {
  points: [
    t`The calculator finds "${verbatim('mean')}", "${verbatim('median')}" and "${verbatim('stdev')}" from a list with commas between the values.`,
    everyCopy,
  ],
  trap: t`The wrong angle mode gives a wrong number with no warning. ${whichMode}`,
};

const typedOnce = t`That counts each different value only once. ${everyCopy}`;
const inRadians = (degrees) => (degrees * Math.PI) / 180;

/** Grows with the standard deviation, for lists of one length. */
const pairwiseSpread = (values) => sum(values.flatMap((a) => values.map((b) => (a - b) ** 2)));

export const templates = [
  gridIn('mean-with-repeats', {
    difficulty: 1,
    build(draw) {
      const values = ascending(draw.distinct(3, 12, 48));
      const counts = draw.shuffle([1, 2, 3]);
      const rows = values.map((value, index) => [value, counts[index]]);
      const data = expanded(rows);
      draw.require(sum(data) % 3 === 0);
      return {
        prompt: t`What is the mean of the data in the frequency table?`,
        figure: frequencyTable(rows),
        answer: mean(data),
        wrong: [
          [frac(sum(values), 3), typedOnce],
          [median(data), t`That is the median, not the mean.`],
        ],
        hints: [t`${everyCopy} Your list should have ${data.length} numbers.`],
        steps: [
          t`${everyCopy} Your list should have ${data.length} numbers.`,
          gives('mean', data, mean(data)),
        ],
      };
    },
    check: (center, { figure }) =>
      near(sum(figure.rows.map(([value, count]) => count * (value - center))), 0),
  }),

  numericChoice('height-in-degree-mode', {
    difficulty: 1,
    build(draw) {
      const [angle, length] = [draw.int(25, 65), draw.int(12, 40)];
      const [sine, cosine] = [Math.sin, Math.cos].map((ratio) => ratio(inRadians(angle)));
      draw.require(Math.sin(angle) > 0.1);
      const opposite = t`The side opposite an angle is the hypotenuse times the sine of that angle.`;
      return {
        prompt: t`In the triangle shown, what is the length of \(BC\), to the nearest tenth?`,
        figure: {
          kind: 'geometry',
          description: t`Triangle \(ABC\) has a right angle at \(B\) and \(${angle}^\circ\) at \(A\). Its hypotenuse is ${length}.`,
          points: triangleFromAngles('ABC', angle, 90, length * cosine),
          names: 'ABC',
          polygons: ['ABC'],
          segments: [{ of: 'AC', label: length }],
          angles: [
            { of: 'BAC', label: angle },
            { of: 'ABC', right: true },
          ],
        },
        answer: fixed(length * sine, 1),
        wrong: [
          [
            fixed(length * Math.sin(angle), 1),
            t`That comes from radian mode. This angle is in degrees.`,
          ],
          [fixed(length * cosine, 1), t`That uses the cosine instead of the sine.`],
          [fixed(length / sine, 1), t`That divides by the sine instead of multiplying by it.`],
        ],
        hints: [t`${opposite} Check the angle mode first.`],
        steps: [
          opposite,
          [
            t`Switch to degree mode, then type it in.`,
            math`${length}\sin(${angle}^\circ) \approx ${fixed(length * sine, 1)}`,
          ],
        ],
      };
    },
    check: (length, { figure }) => near(length, round(lengthOf(figure, 'BC'), 1)),
  }),

  numericChoice('median-with-repeats', {
    difficulty: 2,
    build(draw) {
      const values = ascending(draw.distinct(4, 2, 15));
      const counts = draw.shuffle([1, 2, 2, 5]);
      const rows = values.map((value, index) => [value, counts[index]]);
      const data = expanded(rows);
      const dots = t`Each dot is one value. ${everyCopy}`;
      return {
        prompt: t`What is the median of the data in the dot plot?`,
        figure: {
          kind: 'dotPlot',
          description: t`A dot plot of ${list(data)}.`,
          values: data,
          x: { range: [values[0] - 1, values[3] + 1], step: 1, title: t`Value` },
        },
        answer: median(data),
        wrong: [
          [median(values), typedOnce],
          [mean(data), t`That is the mean, not the median.`],
          [median(counts), t`That uses the heights of the stacks instead of the values.`],
        ],
        hints: [dots],
        steps: [
          t`${dots} Your list should have ${data.length} numbers.`,
          gives('median', data, median(data)),
        ],
      };
    },
    check(middle, { figure }) {
      const sorted = ascending(figure.values);
      return near(middle - sorted[4], sorted[5] - middle);
    },
  }),

  orderSteps('order-by-spread', {
    difficulty: 2,
    build(draw) {
      const centers = draw.distinct(3, 20, 80, 5);
      const deviations = ascending(draw.distinct(3, 2, 12));
      // Two values on each side of the center, all equally far from it, give that distance as stdev.
      const sets = centers.map((center, index) =>
        [-1, -1, 0, 1, 1].map((side) => center + side * deviations[index]),
      );
      draw.require(!isIncreasing(centers));
      return {
        prompt: t`Put these lists in order from least to greatest standard deviation.`,
        answer: sets.map(list),
        hints: [t`${spread} Use "${verbatim('stdev')}" on each list.`],
        steps: [
          ...sets.map((values, index) => gives('stdev', values, deviations[index])),
          t`Bigger values do not mean a bigger spread. Only the distances between them matter.`,
        ],
      };
    },
    check: (lists) => isIncreasing(lists.map((values) => pairwiseSpread(read(values).numbers))),
  }),

  numericChoice('back-to-radians', {
    difficulty: 2,
    build(draw) {
      const [size, turn] = [draw.int(12, 40), frac(draw.int(1, 4), draw.pick([5, 7, 9]))];
      draw.require(turn < 0.5);
      const expression = math`${size}\sin\left(${timesPi(turn)}\right)`;
      const times = (ratio) => fixed(size * ratio, 2);
      const answer = times(Math.sin(turn * Math.PI));
      return {
        prompt: t`What is the value of ${expression}, to the nearest hundredth?`,
        answer,
        wrong: [
          [
            times(Math.sin(inRadians(turn * Math.PI))),
            t`That comes from degree mode. Typing \(\pi\) does not change the mode.`,
          ],
          [times(Math.cos(turn * Math.PI)), t`That uses the cosine instead of the sine.`],
          [times(Math.sin(turn)), t`That leaves out \(\pi\).`],
        ],
        hints: [whichMode],
        steps: [
          whichMode,
          [t`Switch to radian mode, then type it in.`, math`${expression} \approx ${answer}`],
        ],
      };
    },
    check: (value, { formulas: [expression] }) => near(value, round(valueOf(expression), 2)),
  }),

  gridIn('missing-frequency', {
    difficulty: 3,
    build(draw) {
      const values = ascending(draw.distinct(4, 4, 30));
      const counts = [draw.int(1, 3), draw.int(1, 3), draw.int(1, 2), draw.int(2, 6)];
      const rows = values.map((value, index) => [value, counts[index]]);
      const [data, known] = [expanded(rows), expanded(rows.slice(0, 3))];
      const [top, k] = rows[3];
      const [average, answer] = [mean(data), median(data)];
      draw.require(Number.isInteger(average) && !values.includes(answer));
      const totals = t`The sum of all the values equals the mean times how many there are.`;
      const knownSum = rows.slice(0, 3).map(([value, count]) => `${value}(${count})`);
      return {
        prompt: t`The mean of the data in the frequency table is ${average}. What is the median of the data?`,
        figure: frequencyTable([...rows.slice(0, 3), [top, math`x`]]),
        answer,
        wrong: [
          [k, t`That is the missing frequency. Use it to find the median.`],
          [median(values), typedOnce],
          [median(known), t`That leaves out the last row of the table.`],
        ],
        hints: [
          t`Find \(x\) first. ${totals}`,
          t`There are \(${known.length} + x\) values, and their sum is \(${sum(known)} + ${top}x\).`,
        ],
        steps: [
          [
            t`The first three rows hold ${known.length} values. Add them up.`,
            math`${knownSum.join(' + ')} = ${sum(known)}`,
          ],
          [totals, math`${sum(known)} + ${top}x = ${average}(${known.length} + x)`],
          [
            t`${onCalculator.graphBothSides} ${onCalculator.crossAt(point(k, sum(data)))}`,
            math`x = ${k}`,
          ],
          gives('median', data, answer),
        ],
        where: { x: k },
      };
    },
    check(middle, { numbers: [average], figure: { rows } }) {
      const data = expanded(rows.slice(0, -1));
      while (mean(data) < average) data.push(rows.at(-1)[0]);
      return near(mean(data), average) && near(middle, median(data));
    },
  }),
];
