import { labelText } from '../sketch/marks.js';
import { readLabel } from '../sketch/readLabel.js';

import { cellsOf } from './layout.js';

// Awkward values, different for each letter, at which unequal terms will not happen to agree.
const TRIALS = [0.0137, 0.0291].map((step) => (letter) => letter.charCodeAt(0) * step);

function isProduct(labels) {
  const terms = labels.map((label) => readLabel(labelText(label)));
  if (terms.includes(null)) return true;
  return TRIALS.every((valueOfLetter) => {
    const [product, first, second] = terms.map((term) => term.valueAt(valueOfLetter));
    return Math.abs(product - first * second) <= 1e-9 * Math.max(1, Math.abs(product));
  });
}

export function areaModelFaults(figure) {
  const { rows, columns, cells } = figure;
  if (
    cells &&
    (cells.length !== rows.length || cells.some((row) => row.length !== columns.length))
  ) {
    return [`cells must have ${rows.length} rows of ${columns.length}`];
  }
  return cellsOf(figure)
    .filter(
      ({ label, row, column }) =>
        label !== undefined && !isProduct([label, rows[row], columns[column]]),
    )
    .map(({ label, row, column }) => `"${label}" is not "${rows[row]}" times "${columns[column]}"`);
}
