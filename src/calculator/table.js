import { number } from './expression/tree.js';
import { fitPoints } from './fit.js';
import { readNumbers } from './numberFields.js';

/**
 * Reads `[xText, yText]` lines and fits the readable ones. Gives the count of lines in use, each
 * line's error, the `points`, the `fit`, and the `rows` that draw them.
 */
export function readTable(lines, kind, angle) {
  const read = lines.map((cells) => {
    const filled = cells.filter((cell) => cell.trim()).length;
    if (filled === cells.length) return readNumbers(cells, angle);
    return filled ? { error: { code: 'halfPoint' } } : {};
  });
  const points = read.filter(({ values, error }) => values && !error).map(({ values }) => values);
  const fit = fitPoints(points, kind);
  const dots = points.map((point) => ({ kind: 'point', coordinates: point.map(number) }));
  const lineCount = read.findLastIndex(({ values, error }) => values || error) + 1;
  return {
    lineCount,
    errors: read.map(({ error }) => error),
    points,
    fit,
    rows: fit.row ? [fit.row, ...dots] : dots,
  };
}
