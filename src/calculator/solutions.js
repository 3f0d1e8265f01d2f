import { findBreaks } from './curves/breaks.js';
import { solve } from './curves/solve.js';
import { bind } from './expression/bind.js';
import { compile } from './expression/compile.js';
import { vanishesAt } from './expression/rounding.js';
import { uses } from './expression/tree.js';

const MOST_LISTED = 6;
/** Wider and wider searches, so that a solution off the screen is found too. */
const REACHES = [10, 400, 1e5, 1e12];
const SEARCH = { steps: 48, depth: 4 };
// Irrational, so that none is a solution by chance.
const PROBES = [-23, -7, -3, -1, 0.5, 2, 9, 27].map((x) => x * Math.LN2 * Math.SQRT2);
const BESIDE = [-0.2, -0.1, 0.1, 0.2].map((x) => x * Math.LN2);

export const isEquationInX = (row) => row.kind === 'equation' && !uses(row.field, 'y');

/** 'all' or 'interval' when the tree is zero along a whole stretch. Only a break can end one. */
function extentOfIdentity(tree) {
  const f = compile(tree);
  const breaks = [REACHES[0], REACHES[2]].flatMap((reach) =>
    findBreaks([tree], [-reach, reach], SEARCH),
  );
  const besideBreaks = breaks
    .filter(({ kind }) => kind !== 'gap')
    .flatMap(({ x }) => BESIDE.map((offset) => x + offset));
  const probes = [...PROBES, ...besideBreaks].filter((x) => Number.isFinite(f(x)));
  const holds = (x) => vanishesAt(tree, x);
  if (probes.length > 1 && probes.every(holds)) return 'all';
  return breaks.length && probes.filter(holds).length > 1 ? 'interval' : null;
}

/**
 * The solutions of an equation in x alone, as `{ kind, values }`. The kind is 'listed', 'none',
 * 'many' (with those nearest zero), 'interval' or 'all'.
 */
export function solutionsOf(row, settings) {
  const tree = bind(row.field, settings);
  const extent = extentOfIdentity(tree);
  if (extent) return { kind: extent, values: [] };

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
