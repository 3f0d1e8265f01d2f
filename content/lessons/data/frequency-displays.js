import {
  ask,
  frac,
  gridIn,
  list,
  math,
  mean,
  median,
  multiSelect,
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
  dotPlot,
  dotPlotShows,
  drawValues,
  label,
  mixUp,
  rangeOf,
  writtenOut,
} from '../shared/dataSets.js';

export const needs = ['mean-median-range'];

export const story = {
  text: t`You want a second pet, so you ask 15 classmates how many pets they have. Three have
    none, five have 1 pet, three have 2 pets, three have 3 pets and one has 4 pets. A clear chart
    might convince your family. What are the median and the mean number of pets?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with a dog and a bird shows a survey of 15 classmates with 0 to 4 pets.`,
    backdrop: 'park',
    props: [
      { prop: 'teen', at: 13, look: 8, pose: 'point' },
      { prop: 'easel', at: 48, size: 1.2, text: [t`15 classmates`, t`0 to 4 pets`] },
      { prop: 'dog', at: 85, flip: true },
      { prop: 'bird', at: 84, up: 34, flip: true },
    ],
  },
};

const frequencyTable = (title, rows) => ({
  kind: 'table',
  description: t`Each value and its frequency.`,
  head: [title, label.frequency],
  rows,
});

const histogram = (start, binWidth, counts, title = label.value) => ({
  kind: 'histogram',
  description: t`A histogram that starts at ${start}, with bins ${binWidth} wide. The bars have heights ${list(counts)}.`,
  start,
  binWidth,
  counts,
  x: { title },
  y: { range: [0, Math.max(...counts) + 1], step: 1, title: label.frequency },
});

const pets = t`Pets`;
const petRows = [3, 5, 3, 3, 1].map((count, value) => [value, count]);
const petPlot = dotPlot(writtenOut(petRows), pets);
const timesFrequency = t`For the sum, multiply each value by its frequency, then add.`;
const hidesValues = t`A histogram shows how many values are in each bin, but not their exact sizes.`;

export const worked = {
  steps: [
    {
      caption: t`A frequency is how many times a value appears. The value 1 has frequency 5, because five classmates have 1 pet.`,
      figure: { ...frequencyTable(pets, petRows), highlight: [{ row: 1 }] },
    },
    {
      caption: t`A dot plot shows the same data, already sorted. Each dot is one classmate.`,
      figure: petPlot,
    },
    {
      math: math`(15 + 1) \div 2 = \changed{8}`,
      caption: t`The middle of 15 dots is dot number 8. Count from the left: 3 dots at 0, then 5 dots at 1. The median is 1 pet.`,
      figure: { ...petPlot, highlightPlaces: [8] },
    },
    {
      math: [math`0(3) + 1(5) + 2(3) + 3(3) + 4(1)`, math`= \changed{24}`],
      caption: t`Now count all the pets. ${timesFrequency}`,
    },
    {
      math: math`24 \div 15 = \changed{1.6}`,
      caption: t`Divide by the 15 classmates, not by the 5 stacks. The mean is 1.6 pets.`,
      figure: { ...petPlot, markers: [{ at: 1.6, label: label.mean }] },
    },
    {
      caption: t`A histogram groups values into intervals called bins. A bin includes its left edge but not its right. The first bar holds 8 classmates, but hides who has 0 and who has 1.`,
      figure: { ...histogram(0, 2, [8, 6, 1], pets), highlight: [0] },
    },
  ],
};

export const review = {
  points: [
    t`For the median, add up frequencies until you reach the middle place. ${timesFrequency}`,
    hidesValues,
  ],
  trap: t`Frequencies are counts, not values. Do not take their mean or median.`,
};

const countsOnce = t`That counts each value once. Use the frequencies.`;
const firstBin = (start, width) =>
  t`The first bar counts values of at least ${start} but less than ${start + width}, and so on.`;
const travelTimes = (count) =>
  t`The histogram shows the travel times, in minutes, of ${count} students.`;
const integerData = (count) => t`The histogram summarizes ${count} integers.`;
const whichPlace = (count) => t`With ${count} values in order, which place is the middle?`;

/** Where the median of an odd number of values lies: its group, and the places that group covers. */
function locateMiddle(counts) {
  const place = (sum(counts) + 1) / 2;
  const index = counts.findIndex((_, last) => sum(counts.slice(0, last + 1)) >= place);
  const before = sum(counts.slice(0, index));
  const step = t`The middle place is \((${sum(counts)} + 1) \div 2 = ${place}\).`;
  return { place, index, first: before + 1, last: before + counts[index], step };
}

const binCovers = (edge, width, { first, last }) =>
  t`Count from the left. The bin from ${edge} to ${edge + width} fills places ${first} to ${last}.`;

const productSum = (rows) =>
  math`${rows.map(([value, count]) => `${value}(${count})`).join(' + ')} = ${sum(writtenOut(rows))}`;

/** A histogram's values in order, each at the left edge of its bin. */
const leftEdges = ({ start, binWidth, counts }) =>
  writtenOut(counts.map((count, index) => [start + index * binWidth, count]));

export const templates = [
  numericChoice('median-from-a-table', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [least, counts] = [draw.int(0, 4), draw.distinct(5, 1, 12)];
      draw.require(sum(counts) % 2 === 1);
      const middle = locateMiddle(counts);
      const answer = least + middle.index;
      draw.require(middle.last > middle.first);
      return {
        prompt: t`The frequency table shows how many books each of ${sum(counts)} students read last summer. ${askFor.median}`,
        figure: frequencyTable(
          t`Books`,
          counts.map((count, index) => [least + index, count]),
        ),
        answer,
        wrong: [
          [median(counts), t`That is the median of the frequencies, not of the values.`],
          [least + 2, countsOnce],
          [middle.place, t`That is the place of the median. Find the value in that place.`],
        ],
        hints: [whichPlace(sum(counts))],
        steps: [
          middle.step,
          t`Add the frequencies row by row. The totals so far are ${list(counts.map((_, last) => sum(counts.slice(0, last + 1))))}.`,
          t`The value ${answer} fills places ${middle.first} to ${middle.last}, so it is the median.`,
        ],
      };
    },
    check: (value, { figure }) => near(value, median(writtenOut(figure.rows))),
  }),

  numericChoice('count-from-a-histogram', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [counts, cut] = [draw.distinct(5, 1, 9), draw.int(2, 4)];
      const [below, above] = [counts.slice(0, cut), counts.slice(cut)];
      return {
        prompt: t`${travelTimes(sum(counts))} ${firstBin(0, 10)} How many students travel for less than ${10 * cut} minutes?`,
        figure: histogram(0, 10, counts, label.minutes),
        answer: sum(below),
        wrong: [
          [below.at(-1), t`That counts only the bar that ends at ${10 * cut}.`],
          [sum(above), t`That counts the times of ${10 * cut} minutes or more.`],
          [sum(below) + above[0], t`That also counts the bar that starts at ${10 * cut}.`],
          [cut, t`That counts the bars. Add their heights instead.`],
        ],
        hints: [t`Which bars are to the left of ${10 * cut}?`],
        steps: [
          t`The bars to the left of ${10 * cut} have heights ${list(below)}.`,
          [t`Each height is a number of students, so add them.`, addedUp(below)],
        ],
      };
    },
    check: (count, { figure, numbers }) =>
      count === leftEdges(figure).filter((edge) => edge < numbers.at(-1)).length,
  }),

  gridIn('mean-from-a-dot-plot', {
    difficulty: 2,
    build(draw) {
      const [least, counts] = [draw.int(2, 8), drawValues(draw, 4, 1, 5)];
      const rows = counts.map((count, index) => [least + index, count]);
      const values = writtenOut(rows);
      draw.require(values.length === 10);
      return {
        prompt: t`${dotPlotShows(10)} ${askFor.mean}`,
        figure: dotPlot(values),
        answer: mean(values),
        wrong: [
          [least + 1.5, countsOnce],
          [
            frac(sum(values), 4),
            t`That divides by the number of stacks instead of the number of dots.`,
          ],
          [median(values), mixUp.median],
          [sum(values), slip.stopsBeforeDividing(10)],
        ],
        hints: [t`Each dot is one value. What do the dots above ${least} add up to?`],
        steps: [[timesFrequency, productSum(rows)], divideStep(sum(values), 10)],
      };
    },
    check: (balance, { figure }) => near(sum(figure.values), balance * figure.values.length),
  }),

  numericChoice('possible-median', {
    difficulty: 2,
    story: true,
    build(draw) {
      const counts = draw.distinct(5, 1, 9);
      draw.require(sum(counts) % 2 === 1);
      const middle = locateMiddle(counts);
      const inBin = range(0, 4).map((index) => 10 * index + draw.int(2, 8));
      const tallest = counts.indexOf(Math.max(...counts));
      const other = draw.pick([0, 1, 3, 4].filter((index) => index !== tallest));
      const countToMiddle = t`Count up to place ${middle.place}.`;
      draw.require(middle.last > middle.first);
      return {
        prompt: t`${travelTimes(sum(counts))} Which of the following could be the median time, in minutes?`,
        figure: histogram(0, 10, counts, label.minutes),
        answer: inBin[middle.index],
        wrong: [
          [
            inBin[tallest],
            t`That is in the tallest bar, which need not hold the median. ${countToMiddle}`,
          ],
          [inBin[2], t`That is in the middle of the axis, not of the data. ${countToMiddle}`],
          [
            inBin[other],
            t`More than half of the values lie on one side of that bin. ${countToMiddle}`,
          ],
        ],
        hints: [whichPlace(sum(counts))],
        steps: [
          middle.step,
          binCovers(10 * middle.index, 10, middle),
          t`The median can be any value in that bin, such as ${inBin[middle.index]}.`,
        ],
      };
    },
    check(value, { figure }) {
      const least = median(leftEdges(figure));
      return value >= least && value < least + figure.binWidth;
    },
  }),

  multiSelect('possible-ranges', {
    difficulty: 2,
    build(draw) {
      const [start, counts] = [draw.int(10, 50, 10), drawValues(draw, draw.int(3, 5), 2, 7)];
      const lastEdge = start + 10 * (counts.length - 1);
      const [least, most] = [lastEdge - start - 9, lastEdge - start + 9];
      const atMost = t`The range is at most \(${lastEdge + 9} - ${start} = ${most}\).`;
      const atLeast = t`The range is at least \(${lastEdge} - ${start + 9} = ${least}\).`;
      return {
        prompt: t`${integerData(sum(counts))} ${firstBin(start, 10)} Select every number that could be the range.`,
        figure: histogram(start, 10, counts),
        answer: draw.distinct(draw.int(2, 3), least, most),
        wrong: [
          [most + 1, t`The last bin does not include ${lastEdge + 10}. ${atMost}`],
          [rangeOf(counts), t`That is the range of the frequencies. ${atLeast}`],
        ],
        hints: [t`${hidesValues} What could the least and greatest values be?`],
        steps: [
          t`The least value is from ${start} to ${start + 9}. The greatest is from ${lastEdge} to ${lastEdge + 9}.`,
          atMost,
          atLeast,
        ],
      };
    },
    check(option, { figure }) {
      const edges = leftEdges(figure);
      const inBin = (edge) => range(edge, edge + figure.binWidth - 1);
      return inBin(edges[0]).some((least) => inBin(edges.at(-1)).includes(least + valueOf(option)));
    },
  }),

  gridIn('unknown-frequency', {
    difficulty: 3,
    build(draw) {
      const [least, step] = [draw.int(10, 30), draw.int(2, 5)];
      const [first, second, third] = [draw.int(4, 12), draw.int(3, 9), draw.int(3, 9)];
      const values = range(least, least + 4 * step, step);
      const last = draw.int(2, 6);
      const upTo = first + second + third;
      const answer = upTo - last - 1;
      const outnumber = t`The median stays at ${values[2]} only while fewer than half of the values are above it.`;
      return {
        prompt: t`The frequency table summarizes a data set with a median of ${values[2]}, where \(k\) is a positive integer. ${ask.greatestValueOf('k')}`,
        figure: frequencyTable(
          label.value,
          [first, second, third, math`k`, last].map((count, index) => [values[index], count]),
        ),
        answer,
        wrong: [
          [
            answer + 1,
            t`Then exactly half of the values are above ${values[2]}, and the median is ${values[2] + step / 2}.`,
          ],
          [upTo - 1, t`That leaves out the last row.`],
        ],
        hints: [t`As \(k\) grows, the middle place moves toward ${values[3]}.`, outnumber],
        steps: [
          [t`Count the values that are ${values[2]} or less.`, addedUp([first, second, third])],
          [outnumber, math`k + ${last} < ${upTo}`, math`k < ${answer + 1}`],
          t`The greatest integer that fits is ${answer}.`,
        ],
        where: { k: answer },
      };
    },
    check(k, { figure, numbers: [target] }) {
      const medianWith = (count) =>
        median(
          writtenOut(
            figure.rows.map(([value, cell]) => [value, Number.isInteger(cell) ? cell : count]),
          ),
        );
      return k === range(1, 40).findLast((count) => medianWith(count) === target);
    },
  }),

  numericChoice('least-sum-from-a-histogram', {
    difficulty: 3,
    build(draw) {
      const [start, counts] = [draw.int(10, 40, 10), drawValues(draw, 3, 2, 7)];
      draw.require(sum(counts) % 2 === 1);
      const middle = locateMiddle(counts);
      const [edge, lift] = [start + 10, draw.int(3, 9)];
      const [lowered, held] = [middle.place - middle.first, middle.last - middle.place + 1];
      draw.require(middle.index === 1 && lowered > 0 && held > 1);
      const rows = [
        [start, counts[0]],
        [edge, lowered],
        [edge + lift, held],
        [edge + 10, counts[2]],
      ];
      const answer = sum(writtenOut(rows));
      const notBelow = t`No value after the middle place can be less than the median.`;
      return {
        prompt: t`${integerData(sum(counts))} ${firstBin(start, 10)} The median is ${edge + lift}. What is the least possible sum of the integers?`,
        figure: histogram(start, 10, counts),
        answer,
        wrong: [
          [
            answer - lift * held,
            t`That puts every value at a left edge, so the median would be ${edge}.`,
          ],
          [answer - lift * (held - 1), t`That raises only the middle value. ${notBelow}`],
          [
            answer + lift * lowered,
            t`That raises the whole middle bin. Before the middle place, a value can be ${edge}.`,
          ],
          [sum(rows.map(([value]) => value)), countsOnce],
        ],
        hints: [t`Make each value as small as its bin allows.`, notBelow],
        steps: [
          middle.step,
          binCovers(edge, 10, middle),
          t`${notBelow} So put ${edge + lift} in places ${middle.place} to ${middle.last}. Put each remaining value at the left edge of its bin.`,
          [timesFrequency, productSum(rows)],
        ],
      };
    },
    check(total, { figure, numbers }) {
      const edges = leftEdges(figure);
      const raised = edges.map((edge, index) =>
        2 * index + 1 < edges.length ? edge : Math.max(edge, numbers.at(-1)),
      );
      return near(total, sum(raised));
    },
  }),
];
