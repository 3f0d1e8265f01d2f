import { bottomOf } from '../boxes.js';
import { layoutAxes } from '../plot/layoutAxes.js';
import { strokes } from '../shapes.js';
import { formatTick, withoutNoise } from '../ticks.js';

import { amountAxis, chartGrid, drawBars } from './bars.js';
import { markerLabels, markerLines } from './markers.js';

// The first bar stands this share of a bin clear of the axis, which is therefore not at zero.
const LEAD = 0.35;

export const binEdges = ({ start, binWidth, counts }) =>
  Array.from({ length: counts.length + 1 }, (_, index) => withoutNoise(start + index * binWidth));

export function layoutHistogram(figure, options) {
  const { counts, binWidth, markers = [], highlight = [] } = figure;
  const edges = binEdges(figure);
  const x = {
    title: figure.x?.title,
    range: [edges[0] - LEAD * binWidth, edges.at(-1) + LEAD * binWidth],
    step: binWidth,
    marks: edges.map((value) => ({ value, text: formatTick(value, edges.at(-1)) })),
    isBins: true,
  };
  const markerHeight = Math.max(0, bottomOf(markerLabels('bins', markers, () => 0, 0, options)));
  const headroom = markerHeight + (figure.showValues ? 12 : 0);
  const y = amountAxis(figure.y, counts);
  const plot = layoutAxes({ x, y, headroom, gridSize: chartGrid(options.compact) }, options);

  const bars = counts.map((amount, index) => ({
    from: edges[index],
    to: edges[index + 1],
    amount,
    highlight: highlight.includes(index),
  }));
  const drawing = drawBars(bars, plot, figure, options);
  const { screenX, edges: sides } = plot.frame;
  const top = sides.top - headroom;
  drawing.labels.push(...markerLabels('bins', markers, screenX, top, options));
  drawing.shapes.push(...markerLines('bins', markers, screenX, top + markerHeight, sides.bottom));
  const ticks = edges.map((edge) => [0, 3].map((drop) => [screenX(edge), sides.bottom + drop]));
  drawing.shapes.push(strokes('ticks', ticks, { strokeWidth: 1.25 }));
  return drawing;
}
