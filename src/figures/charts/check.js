import { z } from 'zod';

import * as field from '../fields.js';

import { barChartAxis, layoutBarChart } from './barChart.js';
import { amountAxis } from './bars.js';
import { SUMMARY_PARTS, boxPlotAxis, boxPlotValues, layoutBoxPlot } from './boxPlot.js';
import { dotPlotAxis, dotPlotValues, layoutDotPlot } from './dotPlot.js';
import { binEdges, layoutHistogram } from './histogram.js';
import { seriesOf } from './rows.js';

const { axis, flag, label, listOf, markers, outsideFaults } = field;
const amount = z.number().min(0);
const titleOnly = z.strictObject({ title: field.prose }).optional();

const axisFaults = (name, filled, values) => [
  ...field.stepFaults(name, filled),
  ...outsideFaults('the value', values, filled.range),
];

const markerPlaces = (figure) =>
  seriesOf(figure).flatMap((series) => series.markers?.map((marker) => marker.at) ?? []);

export const barChart = {
  fields: {
    bars: z
      .array(z.strictObject({ label: field.prose, value: amount, highlight: flag }))
      .min(1)
      .max(12),
    x: titleOnly,
    y: axis,
    showValues: flag,
  },
  faults(figure) {
    const values = figure.bars.map((bar) => bar.value);
    return axisFaults('y', barChartAxis(figure), [0, ...values]);
  },
  layout: layoutBarChart,
};

export const histogram = {
  fields: {
    start: z.number().min(0),
    binWidth: z.number().positive(),
    counts: z.array(amount).min(2).max(12),
    x: titleOnly,
    y: axis,
    highlight: listOf(z.int()),
    markers,
    showValues: flag,
  },
  faults: ({ highlight = [], ...figure }) => [
    ...axisFaults('y', amountAxis(figure.y, figure.counts), [0, ...figure.counts]),
    ...outsideFaults('the marker', markerPlaces(figure), [figure.start, binEdges(figure).at(-1)]),
    ...outsideFaults('the highlighted bin', highlight, [0, figure.counts.length - 1]),
  ],
  layout: layoutHistogram,
};

/** A kind that takes one series' fields as its own, or a list of two `series`. */
function seriesKind({ dataField, data, seriesFields, ownFields, axisOf, valuesOf, layout }) {
  const shared = { label, markers, ...seriesFields };
  const series = z
    .array(z.strictObject({ [dataField]: data, ...shared }))
    .min(1)
    .max(2);
  return {
    fields: {
      x: axis,
      series: series.optional(),
      [dataField]: data.optional(),
      ...shared,
      ...ownFields,
    },
    faults(figure) {
      if (!figure.series && !figure[dataField]) return [`give "${dataField}" or "series"`];
      const stray = figure.series && [dataField, ...Object.keys(shared)].find((key) => figure[key]);
      if (stray) return [`"${stray}" belongs inside each of the series`];
      return axisFaults('x', axisOf(figure), [...valuesOf(figure), ...markerPlaces(figure)]);
    },
    layout,
  };
}

export const dotPlot = seriesKind({
  dataField: 'values',
  data: z.array(z.number()).min(1).max(60),
  seriesFields: { highlight: listOf(z.number()), highlightPlaces: listOf(z.int().min(1)) },
  axisOf: dotPlotAxis,
  valuesOf: dotPlotValues,
  layout: layoutDotPlot,
});

const neverFalls = (values) => values.every((value, index) => !(value < values[index - 1]));

export const boxPlot = seriesKind({
  dataField: 'summary',
  data: z
    .array(z.number())
    .length(SUMMARY_PARTS.length)
    .refine(neverFalls, `write [${SUMMARY_PARTS.join(', ')}], from smallest to largest`),
  seriesFields: {
    outliers: listOf(z.number()),
    highlight: listOf(z.enum([...SUMMARY_PARTS, 'box', 'whiskers'])),
  },
  ownFields: { showValues: flag },
  axisOf: boxPlotAxis,
  valuesOf: boxPlotValues,
  layout: layoutBoxPlot,
});
