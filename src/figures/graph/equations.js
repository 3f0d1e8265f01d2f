// Everything a graph needs from the calculator. This brings in mathjs, so the app loads it late.
import { readRow, valueOfRow } from '../../calculator/readRows.js';
import { sampleRow } from '../../calculator/sampleRow.js';
import { statementTex } from '../../calculator/tex.js';
import { remember } from '../../rules/remember.js';

import { withValues } from './withValues.js';

const CACHED_ROWS = 100;

export const read = remember(readRow, CACHED_ROWS);

export const sample = (text, window, values) => sampleRow(read(text), { window, values });

export const evaluate = (text, values) => valueOfRow(read(text), { values });

export function texOf(text, values) {
  const { relation, sides } = read(text).statement;
  return statementTex({ relation, sides: sides.map((side) => withValues(side, values)) });
}
