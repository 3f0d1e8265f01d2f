import { ascending, list, math, mean, median, sum, t } from '../../kit/index.js';

export const rangeOf = (values) => Math.max(...values) - Math.min(...values);

export const deviationOf = (values) =>
  Math.sqrt(mean(values.map((value) => (value - mean(values)) ** 2)));

/** Rows of `[value, frequency]`, written out as one list. */
export const writtenOut = (rows) => rows.flatMap(([value, count]) => Array(count).fill(value));

export const drawValues = (draw, count, from, to) =>
  Array.from({ length: count }, () => draw.int(from, to));

export const label = {
  mean: t`Mean`,
  median: t`Median`,
  range: t`Range`,
  value: t`Value`,
  frequency: t`Frequency`,
  minutes: t`Minutes`,
  students: t`Students`,
  score: t`Score`,
};

export const askFor = {
  mean: t`What is the mean of the data?`,
  median: t`What is the median of the data?`,
  range: t`What is the range of the data?`,
};

export const mixUp = {
  mean: t`That is the mean: the sum divided by the number of values.`,
  median: t`That is the median: the middle of the sorted values.`,
  range: t`That is the range: the greatest value minus the least.`,
};

export const sumFromMean = t`A mean times the number of values gives their sum.`;

export const givenData = (values) => t`A data set has these values: ${list(values)}.`;

export const sortStep = (values) => t`Sort the values: ${list(ascending(values))}.`;

export const addedUp = (values) => math`${values.join(' + ')} = ${sum(values)}`;

export const divideStep = (total, count) => [
  t`Divide the sum by the number of values to get the mean.`,
  math`\frac{${total}}{${count}} = ${total / count}`,
];

export const meanSteps = (values) => [
  [t`Add the values.`, addedUp(values)],
  divideStep(sum(values), values.length),
];

export function medianStep(values) {
  if (values.length % 2 === 1) return t`The median is the middle value, ${median(values)}.`;
  const [low, high] = ascending(values).slice(values.length / 2 - 1);
  return t`The median is halfway between the two middle values: \(\frac{${low} + ${high}}{2} = ${median(values)}\).`;
}

export const rangeStep = (values) =>
  t`The range is the greatest value minus the least: \(${Math.max(...values)} - ${Math.min(...values)} = ${rangeOf(values)}\).`;

export const dotPlotShows = (count) => t`The dot plot shows a data set of ${count} values.`;

export const dotPlot = (values, title = label.value) => ({
  kind: 'dotPlot',
  description: t`A dot plot with dots at ${list(ascending(values))}.`,
  values: ascending(values),
  x: { title },
});

/** Every mark of a box plot must sit on a grid line, so that it can be read exactly. */
export const axisAround = (values, step, title) => ({
  range: [Math.min(...values) - step, Math.max(...values) + step],
  step,
  title,
});

export const boxPlot = (summary, step, title = label.value) => ({
  kind: 'boxPlot',
  description: t`A box plot with its five marks at ${list(summary)}.`,
  summary,
  x: axisAround(summary, step, title),
});
