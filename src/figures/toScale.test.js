import { typeset } from '../typeset/typeset.js';

import { layoutBarChart } from './charts/barChart.js';
import { layoutBoxPlot } from './charts/boxPlot.js';
import { layoutDotPlot } from './charts/dotPlot.js';
import { layoutHistogram } from './charts/histogram.js';
import { drawingFaults } from './drawingFaults.js';
import * as equations from './graph/equations.js';
import { layoutGraph } from './graph/layout.js';
import { layoutScatter } from './graph/scatter.js';
import { createMeasure } from './measure.js';
import { layoutNumberLine } from './numberLine/layout.js';
import { layoutPlot } from './plot/layoutPlot.js';

const options = { width: 326, measure: createMeasure(typeset), equations };

/** Reads a Drawing as a student would: by where its printed numbers stand. */
function read({ shapes, labels }) {
  const shape = (key) => shapes.find((each) => each.key === key);
  const printed = (text) => labels.find((label) => label.text === text);
  return {
    shape,
    printed,
    corners: (key) => shape(key).outline[0],
    x: (text) => expect.closeTo(printed(text).x + printed(text).width / 2),
    y: (text) => expect.closeTo(printed(text).y + printed(text).height / 2),
  };
}

test('a point and a slope triangle follow the sliders', () => {
  const figure = {
    x: [0, 4],
    y: [0, 50],
    points: [{ at: [3, '3m'] }],
    slopeTriangles: [{ from: [3, '3m'], to: [1, 'm'], rise: 'rise' }],
  };
  const graph = read(layoutGraph(figure, { ...options, values: { m: 10 } }));
  expect(graph.shape('point-0').at).toEqual([graph.x('3'), graph.y('30')]);
  expect(graph.printed('rise\u00a0=\u00a0−20')).toBeDefined();
  expect(graph.printed('−2')).toBeDefined();
});

test('a flat line shows its rise of 0, and passes behind the number at its height', () => {
  const slopeTriangles = [{ from: [1, 5], to: [4, 5], rise: 'rise' }];
  const { printed } = read(
    layoutGraph({ x: [-4, 4], y: [-1, 7], curves: ['y=5'], slopeTriangles }, options),
  );
  expect(printed('rise\u00a0=\u00a00')).toBeDefined();
  expect(printed('5').backdrop).toBeDefined();
  expect(printed('6').backdrop).toBeUndefined();
});

test('only a strict inequality has a dashed edge', () => {
  const { shape } = read(layoutGraph({ curves: ['y>x', 'y<=2'] }, options));
  expect(shape('curve-0').dash).toBeDefined();
  expect(shape('curve-1').dash).toBeUndefined();
  expect(shape('curve-1-shade').d).toMatch(/^M.+Z$/);
});

test('a residual runs from its point to the fit, on axes that do not start at 0', () => {
  const points = [[2001, 60], { at: [2004, 90], residual: true }];
  const plot = read(layoutScatter({ points, fit: 'y=5(x-2000)+55' }, options));
  expect(plot.corners('segment-0')).toEqual([
    [plot.x('2004'), plot.y('90')],
    [plot.x('2004'), plot.y('75')],
  ]);
});

test('a number line numbers a plain point, and not one whose value may be the question', () => {
  const points = [-7, { at: 3, label: 'P' }];
  const line = read(layoutNumberLine({ range: [-10, 10], points }, options));
  expect(line.shape('point-0').at[0]).toEqual(line.x('−7'));
  expect(line.printed('3')).toBeUndefined();
});

test.each([
  ['stand upright', 'Friday', (chart) => [expect.any(Number), chart.y('30')]],
  [
    'lie level',
    'Friday evening after the late show',
    (chart) => [chart.x('30'), expect.any(Number)],
  ],
])('bars that %s end at their value', (_way, label, farCorner) => {
  const bars = [30, 10, 20, 45].map((value) => ({ label, value }));
  const chart = read(layoutBarChart({ bars }, options));
  expect(chart.corners('bar-0')[2]).toEqual(farCorner(chart));
});

test('a histogram bar spans its bin', () => {
  const chart = read(layoutHistogram({ start: 15, binWidth: 10, counts: [2, 6, 3] }, options));
  expect(chart.corners('bar-1')[0]).toEqual([chart.x('25'), chart.y('0')]);
  expect(chart.corners('bar-1')[2]).toEqual([chart.x('35'), chart.y('6')]);
});

test('a dot plot highlights by place in the sorted list', () => {
  const plot = read(layoutDotPlot({ values: [7, 4, 1, 4, 2], highlightPlaces: [3] }, options));
  expect(plot.shape('series-0-dot-1').at[0]).toEqual(plot.x('4'));
  expect([0, 1, 2, 3, 4].filter((order) => plot.shape(`series-0-ring-${order}`))).toEqual([1]);
});

test('a box plot has its median over that number', () => {
  const plot = read(layoutBoxPlot({ summary: [2, 4, 6, 12, 18] }, options));
  expect(plot.corners('series-0-median')[0][0]).toEqual(plot.x('6'));
});

test.each([
  [[-10, 10, -10, 10]],
  [[-3e-6, 3e-6, -1e-6, 1e-6]],
  [[-4e8, 6e8, -4e9, 4e9]],
  [[1000, 1000.01, -52, -51]],
])('the plot numbers both axes of the window %j', (window) => {
  const drawing = layoutPlot({ window }, { ...options, height: 240 });
  const numbersOn = (axis) => drawing.labels.filter(({ key }) => key.startsWith(axis));
  expect(drawingFaults(drawing)).toEqual([]);
  expect(numbersOn('x').length).toBeGreaterThanOrEqual(2);
  expect(numbersOn('y').length).toBeGreaterThanOrEqual(2);
});
