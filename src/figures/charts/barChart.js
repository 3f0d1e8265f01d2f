import { layoutAxes } from '../plot/layoutAxes.js';
import { NUMBER_OFFSET } from '../plot/margins.js';
import { NUMBER_STYLE, marksOf, roomAcross, widestNumber } from '../scale.js';
import { formatTick } from '../ticks.js';

import { amountAxis, chartGrid, drawBars } from './bars.js';

const BAR_SHARE = 0.64;
const LEAST_ROW = 26;

export const barChartAxis = ({ y, bars }) =>
  amountAxis(
    y,
    bars.map((bar) => bar.value),
  );

function categoryParts(figure, middleOf, maxWidth) {
  const marks = figure.bars.map(({ label }, index) => ({ value: middleOf(index), text: label }));
  const bars = figure.bars.map(({ value, highlight }, index) => ({
    from: middleOf(index) - BAR_SHARE / 2,
    to: middleOf(index) + BAR_SHARE / 2,
    amount: value,
    highlight,
  }));
  const range = [0, bars.length];
  return { bars, axis: { title: figure.x?.title, range, marks, maxWidth, isCategories: true } };
}

function layoutUpright(figure, slot, options) {
  const { bars, axis } = categoryParts(figure, (index) => index + 0.5, slot);
  const headroom = figure.showValues ? 16 : 0;
  const axes = { x: axis, y: barChartAxis(figure), headroom, gridSize: chartGrid(options.compact) };
  return drawBars(bars, layoutAxes(axes, options), figure, options);
}

function layoutLevel(figure, options) {
  const count = figure.bars.length;
  const { bars, axis } = categoryParts(figure, (index) => count - index - 0.5, options.width / 3);
  const heights = axis.marks.map(
    ({ text }) => options.measure(text, NUMBER_STYLE.size, axis).height,
  );
  const row = Math.max(LEAST_ROW, ...heights.map((height) => height + 4));
  const gridSize = (width) => ({ width, height: count * row });
  const values = bars.map(({ amount }) => ({ text: formatTick(amount) }));
  const endRoom = figure.showValues ? roomAcross(values, options.measure) + NUMBER_OFFSET : 0;
  const plot = layoutAxes({ x: barChartAxis(figure), y: axis, gridSize, endRoom }, options);
  return drawBars(bars, plot, { ...figure, isLevel: true }, options);
}

/** Bars stand upright when their names fit underneath, and otherwise lie level. */
export function layoutBarChart(figure, options) {
  const numbersWidth = widestNumber(marksOf(barChartAxis(figure)), options.measure);
  const slot = (options.width - numbersWidth - 2 * NUMBER_OFFSET) / figure.bars.length - 4;
  const fits = figure.bars
    .flatMap(({ label, value }) => (figure.showValues ? [label, formatTick(value)] : label))
    .map((text) => options.measure(text, NUMBER_STYLE.size, { maxWidth: slot }))
    .every(({ width, lines }) => width <= slot && lines.length <= 2);
  return fits ? layoutUpright(figure, slot, options) : layoutLevel(figure, options);
}
