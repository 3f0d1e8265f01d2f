import { SIDES, fixedLabel } from '../labels.js';
import { rectangle } from '../shapes.js';
import { SKETCH_LABEL_SIZE } from '../sketch/createSketch.js';
import { SHORT_DASHES, inkFor, labelText, tintFor } from '../sketch/marks.js';

const EDGE = 3;
const HEADER_GAP = 7;
const CELL_PADDING = 10;
const LONG_SIDE = 1.8;
const UNIT = { least: 30, most: 58 };
const TALLEST = 170;

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Every cell as `{ label, highlight, missing, row, column }`. A bare label or null is short for it. */
export const cellsOf = ({ rows, columns, cells = [] }) =>
  rows.flatMap((_row, row) =>
    columns.map((_column, column) => {
      const cell = cells[row]?.[column] ?? {};
      return { ...(typeof cell === 'object' ? cell : { label: cell }), row, column };
    }),
  );

const hasLetter = (term) => /[a-z]/i.test(String(term).replace(/\\[a-z]+/g, ''));

/** Terms with a letter get the long sides. Among plain numbers, the tens do. */
function sideLengths({ rows, columns }) {
  const isLong = [...rows, ...columns].some(hasLetter) ? hasLetter : (term) => /\d\d/.test(term);
  return [columns, rows].map((terms) => terms.map((term) => (isLong(term) ? LONG_SIDE : 1)));
}

/** One unit serves both ways, so x by x is a square unless a label needs more room. */
function gridOf(figure, room, sizeOf) {
  const [across, down] = sideLengths(figure);
  const cells = cellsOf(figure);
  const needs = (terms, place, extent) =>
    terms.map((term, index) => {
      const labels = cells
        .filter((cell) => cell[place] === index)
        .map(({ label }) => label ?? term);
      return CELL_PADDING + Math.max(...[term, ...labels].map((label) => sizeOf(label)[extent]));
    });
  const [leastWidths, leastHeights] = [
    needs(figure.columns, 'column', 'width'),
    needs(figure.rows, 'row', 'height'),
  ];
  const stretched = (sides, least, unit) =>
    sides.map((side, index) => Math.max(side * unit, least[index]));

  let unit = Math.min(UNIT.most, Math.max(UNIT.least, TALLEST / sum(down)));
  while (unit > 1 && sum(stretched(across, leastWidths, unit)) > room) unit -= 1;
  return {
    widths: stretched(across, leastWidths, unit),
    heights: stretched(down, leastHeights, unit),
  };
}

function cellStyle({ highlight, missing }) {
  const plainFill = missing ? 'none' : tintFor(true);
  return {
    fill: highlight ? tintFor(highlight === true ? 'rust' : highlight) : plainFill,
    stroke: inkFor(highlight),
    strokeWidth: highlight ? 2.5 : 1.5,
    dash: missing ? SHORT_DASHES : undefined,
  };
}

export function layoutAreaModel(figure, { width, measure }) {
  const sizeOf = (label) => measure(labelText(label), SKETCH_LABEL_SIZE);
  const headerWidth = HEADER_GAP + Math.max(...figure.rows.map((term) => sizeOf(term).width));
  const top = EDGE + HEADER_GAP + Math.max(...figure.columns.map((term) => sizeOf(term).height));
  const room = width - headerWidth - 2 * EDGE;
  const { widths, heights } = gridOf(figure, room, sizeOf);
  const left = Math.max(EDGE + headerWidth, (width - sum(widths)) / 2);

  const xAt = (column, share) => left + sum(widths.slice(0, column)) + share * widths[column];
  const yAt = (row, share) => top + sum(heights.slice(0, row)) + share * heights[row];
  const cells = cellsOf(figure)
    .map((cell) => ({ ...cell, key: `cell ${cell.row} ${cell.column}` }))
    .sort((first, second) => Boolean(first.highlight) - Boolean(second.highlight));
  const boxOf = ({ row, column }) => ({
    x: xAt(column, 0),
    y: yAt(row, 0),
    width: widths[column],
    height: heights[row],
  });
  const labelAt = (key, label, request) =>
    fixedLabel(
      { key, text: labelText(label), size: SKETCH_LABEL_SIZE, gap: HEADER_GAP, ...request },
      measure,
    );
  const headerInk = (place, index) =>
    inkFor(cells.find((cell) => cell[place] === index && cell.highlight)?.highlight);

  return {
    width,
    height: Math.ceil(top + sum(heights) + EDGE),
    shapes: cells.map((cell) => rectangle(cell.key, boxOf(cell), cellStyle(cell))),
    labels: [
      ...figure.columns.map((term, column) =>
        labelAt(`column ${column}`, term, {
          anchor: [xAt(column, 0.5), top],
          toward: SIDES.above,
          color: headerInk('column', column),
        }),
      ),
      ...figure.rows.map((term, row) =>
        labelAt(`row ${row}`, term, {
          anchor: [left, yAt(row, 0.5)],
          toward: SIDES.left,
          color: headerInk('row', row),
        }),
      ),
      ...cells
        .filter(({ label }) => label !== undefined)
        .map(({ key, label, row, column }) =>
          labelAt(key, label, { anchor: [xAt(column, 0.5), yAt(row, 0.5)] }),
        ),
    ],
    faults: sum(widths) > room ? ['the columns are too wide to fit'] : [],
  };
}
