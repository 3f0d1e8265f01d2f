import { z } from 'zod';

import { flag, label, listOf } from '../fields.js';
import { withoutNoise } from '../ticks.js';

import { layoutTable } from './layout.js';

const cells = z.array(z.union([z.string(), z.number()], 'a cell is prose or a number')).min(1);
const place = z.int().min(0).optional();

const fields = {
  title: label,
  head: cells.optional(),
  rows: z.array(cells).min(1),
  rowHeads: flag,
  totals: z.enum(['both', 'row', 'column']).optional(),
  highlight: listOf(z.strictObject({ row: place, column: place })),
};

/** A line with an unknown in it is not checked. */
function sumFaults(name, line) {
  if (!line.every((cell) => typeof cell === 'number')) return [];
  const sum = withoutNoise(line.slice(0, -1).reduce((total, cell) => total + cell, 0));
  const total = withoutNoise(line.at(-1));
  return sum === total ? [] : [`${name} adds up to ${sum}, but its total says ${total}`];
}

function totalFaults({ rows, rowHeads, totals }) {
  if (!totals) return [];
  const first = rowHeads ? 1 : 0;
  const across = rows.flatMap((row, index) => sumFaults(`row ${index}`, row.slice(first)));
  const down = rows[0].flatMap((_, index) => {
    const column = rows.map((row) => row[index]);
    return index < first ? [] : sumFaults(`column ${index}`, column);
  });
  return { both: [...across, ...down], row: down, column: across }[totals];
}

function faults(figure, options) {
  const { head, rows, highlight = [] } = figure;
  const count = (head ?? rows[0]).length;
  const ragged = rows.findIndex((row) => row.length !== count);
  if (ragged >= 0) return [`row ${ragged} has ${rows[ragged].length} cells instead of ${count}`];

  const found = totalFaults(figure);
  if (highlight.some(({ row, column }) => row >= rows.length || column >= count)) {
    found.push('a highlight is outside the table; rows and columns count from 0, without the head');
  }
  const { overflow } = layoutTable(figure, options);
  if (overflow > 0) {
    found.push(
      `it is ${overflow} points too wide for ${options.width}; shorten the longest words, or swap rows and columns`,
    );
  }
  return found;
}

export const table = { fields, faults };
