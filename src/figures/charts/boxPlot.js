import { SIDES, SMALL_LABEL_SIZE, fixedLabel, spreadAcross } from '../labels.js';
import { GRID_STYLE, INKS, dataStyle } from '../palette.js';
import { axisCovering } from '../scale.js';
import { dot, line, rectangle, strokes } from '../shapes.js';
import { formatTick } from '../ticks.js';

import { markerLabels, markerLines } from './markers.js';
import { createRows, seriesOf } from './rows.js';

export const SUMMARY_PARTS = ['min', 'q1', 'median', 'q3', 'max'];

const BOX_HEIGHT = { full: 32, compact: 22 };
const AIR = 6;

export const boxPlotValues = (figure) =>
  seriesOf(figure).flatMap(({ summary, outliers = [] }) => [...summary, ...outliers]);

export const boxPlotAxis = (figure) => axisCovering(figure.x, boxPlotValues(figure));

function valueLabels(key, { summary, highlight = [] }, rows, { width, measure }) {
  const picked = summary.filter((_, index) => highlight.includes(SUMMARY_PARTS[index]));
  const labels = [...new Set(summary)].map((value) =>
    fixedLabel(
      {
        key: `${key}-${SUMMARY_PARTS[summary.indexOf(value)]}`,
        text: formatTick(value),
        size: SMALL_LABEL_SIZE,
        color: picked.includes(value) ? INKS.rust : INKS.blue,
        bold: true,
        anchor: [rows.screenX(value), rows.bottom],
        toward: SIDES.below,
        gap: 2,
      },
      measure,
    ),
  );
  return spreadAcross(labels, width);
}

function boxShapes(key, { summary, outliers = [], highlight = [] }, screenX, middle, height) {
  const places = summary.map(screenX);
  const [min, q1, , q3, max] = places;
  const inkFor = (part) =>
    highlight.includes(part)
      ? { stroke: INKS.rust, strokeWidth: 4 }
      : { stroke: INKS.blue, strokeWidth: 2 };
  const level = (...ends) => ends.map((x) => [x, middle]);
  const box = { x: q1, y: middle - height / 2, width: q3 - q1, height };

  const uprights = SUMMARY_PARTS.map((part, index) => {
    const reach = part === 'min' || part === 'max' ? height / 4 : height / 2;
    const [top, bottom] = [-reach, reach].map((off) => [places[index], middle + off]);
    const isBoxSide = highlight.includes('box') && (part === 'q1' || part === 'q3');
    return line(`${key}-${part}`, top, bottom, isBoxSide ? dataStyle(true) : inkFor(part));
  });
  return [
    strokes(`${key}-whiskers`, [level(min, q1), level(q3, max)], inkFor('whiskers')),
    rectangle(`${key}-box`, box, dataStyle(highlight.includes('box'))),
    ...uprights,
    ...outliers.map((value, index) =>
      dot(`${key}-outlier-${index}`, [screenX(value), middle], { color: INKS.blue, radius: 3.5 }),
    ),
  ];
}

export function layoutBoxPlot(figure, options) {
  const rows = createRows(boxPlotAxis(figure), options);
  const height = BOX_HEIGHT[options.compact ? 'compact' : 'full'];

  seriesOf(figure).forEach((series, index) => {
    const { label, markers = [] } = series;
    const key = `series-${index}`;
    rows.addTitle(key, label);
    rows.add(markerLabels(key, markers, rows.screenX, rows.bottom, options));
    if (figure.showValues) rows.add(valueLabels(key, series, rows, options));
    const top = rows.bottom + 2;
    rows.bottom = top + height + 3 * AIR;

    const rules = rows.marks.map(({ value }) =>
      [top, rows.bottom].map((y) => [rows.screenX(value), y]),
    );
    rows.shapes.push(
      strokes(`${key}-grid`, rules, GRID_STYLE),
      ...boxShapes(key, series, rows.screenX, top + AIR + height / 2, height),
      ...markerLines(key, markers, rows.screenX, top - 2, rows.bottom),
    );
  });
  rows.addAxis('shared');
  return rows.finish();
}
