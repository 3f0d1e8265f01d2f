import { solve } from './curves/solve.js';
import { bind } from './expression/bind.js';
import { compile } from './expression/compile.js';
import { vanishesAt } from './expression/rounding.js';
import { uses } from './expression/tree.js';

const MOST_LISTED = 6;
/** Wider and wider searches, so that a solution off the screen is found too. */
const REACHES = [10, 400, 1e5, 1e12];
const SEARCH = { steps: 48, depth: 4 };
const PROBES = [-23.7, -7.3, -2.9, -1.37, -0.61, -0.23, 0.19, 0.53, 1.41, 3.3, 8.9, 27.1];

export const isEquationInX = (row) => row.kind === 'equation' && !uses(row.field, 'y');

/**
 * The solutions of an equation in x alone, as `{ kind, values }`. The kind is 'listed', 'none',
 * 'many' (with those nearest zero), 'interval' or 'all'.
 */
export function solutionsOf(row, settings) {
  const tree = bind(row.field, settings);
  const f = compile(tree);
  const probes = PROBES.map((x) => x * Math.SQRT1_2).filter((x) => Number.isFinite(f(x)));
  const holding = probes.filter((x) => vanishesAt(tree, x)).length;
  if (holding > 1) return { kind: holding === probes.length ? 'all' : 'interval', values: [] };

  const found = [];
  for (const [index, reach] of REACHES.entries()) {
    const isNew = (x) => Math.abs(x) <= reach && Math.abs(x) > (REACHES[index - 1] ?? -1);
    found.push(...solve(tree, [-reach, reach], SEARCH).filter(isNew));
    if (found.length > MOST_LISTED) break;
  }
  const values = found
    .sort((a, b) => Math.abs(a) - Math.abs(b))
    .slice(0, MOST_LISTED)
    .sort((a, b) => a - b);
  if (!values.length) return { kind: 'none', values };
  return { kind: found.length > MOST_LISTED ? 'many' : 'listed', values };
}
