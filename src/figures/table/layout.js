import { textStyles } from '../../theme/index.js';
import { hasMath } from '../../typeset/splitProse.js';
import { formatTick } from '../ticks.js';

export const RULE = 1;

// Tried in order, until the table fits.
const FITS = [
  { variant: 'body', padding: 12, leastWidth: 60 },
  { variant: 'body', padding: 8, leastWidth: 0 },
  { variant: 'support', padding: 6, leastWidth: 44 },
  { variant: 'support', padding: 5, leastWidth: 0 },
  { variant: 'caption', padding: 3, leastWidth: 0 },
];
const COMPACT_FITS = FITS.slice(2);
const UNKNOWN = '\\(?\\)';
const COMFORTABLE_LINES = 2;

const sum = (values) => values.reduce((total, value) => total + value, 0);

function numberText(value, isTypeset) {
  const plain = formatTick(value);
  if (!isTypeset || hasMath(plain)) return plain;
  return `\\(${plain.replace('−', '-').replace(/,/g, '{,}')}\\)`;
}

/** Rows of `{ text, isHead, isBold, isPicked }`, with the head row first if there is one. */
function cellsOf({ head, rows, rowHeads, totals, highlight = [] }) {
  const allRows = head ? [head, ...rows] : rows;
  // Beside a formula, numbers are typeset too, so that all digits look alike. A question mark
  // does not count: it comes and goes between steps, and the digits would change with it.
  const isTypeset = allRows.flat().some((cell) => cell !== UNKNOWN && /^\\\([^(]*\\\)$/.test(cell));
  const isTotal = (row, column) =>
    (totals && totals !== 'column' && row === rows.length - 1) ||
    (totals && totals !== 'row' && column === rows[0].length - 1);

  return allRows.map((cells, index) => {
    const row = head ? index - 1 : index;
    return cells.map((cell, column) => {
      const isHead = row < 0 || Boolean(rowHeads && column === 0);
      return {
        text: typeof cell === 'number' ? numberText(cell, isTypeset) : cell,
        isHead,
        isBold: isHead || Boolean(isTotal(row, column)),
        isPicked: highlight.some(
          (pick) => (pick.row ?? row) === row && (pick.column ?? column) === column,
        ),
      };
    });
  });
}

function fitColumns(cells, { variant, padding, leastWidth }, { width, measure }) {
  const sized = (cell, maxWidth) =>
    measure(cell.text, textStyles[variant].fontSize, { bold: cell.isBold, maxWidth });
  const frame = 2 * padding + RULE;
  const widthsAt = (maxWidth) =>
    cells[0].map((_, column) => {
      const contents = cells.map((row) => Math.ceil(sized(row[column], maxWidth).width) + frame);
      return Math.max(leastWidth, ...contents);
    });

  // As in a browser, each column gets its longest word, and a share of what else it would like.
  const [narrowest, widest] = [widthsAt(0), widthsAt(Infinity)];
  const spare = width - RULE - sum(narrowest);
  const share = Math.max(0, Math.min(1, spare / (sum(widest) - sum(narrowest) || 1)));
  const widths = narrowest.map((least, column) =>
    Math.floor(least + share * (widest[column] - least)),
  );
  const lineCounts = cells.flatMap((row) =>
    row.map((cell, column) => sized(cell, widths[column] - frame).lines.length),
  );
  return { variant, padding, widths, overflow: -spare, mostLines: Math.max(...lineCounts) };
}

/**
 * The `cells`, column `widths`, text `variant` and `padding` of the roomiest table that fits.
 * `overflow` is positive, by the points it lacks, when even the tightest does not.
 */
export function layoutTable(figure, options) {
  const cells = cellsOf(figure);
  let table;
  for (const fit of options.compact ? COMPACT_FITS : FITS) {
    table = fitColumns(cells, fit, options);
    const isCramped = fit.variant === 'body' && table.mostLines > COMFORTABLE_LINES;
    if (table.overflow <= 0 && !isCramped) break;
  }
  return { cells, ...table };
}
