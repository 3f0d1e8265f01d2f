import { ONE, apply, minus, plus, times } from '../expression/algebra.js';
import { compile } from '../expression/compile.js';
import { isNumber, number } from '../expression/tree.js';
import { findRoots, reachOf } from './roots.js';

/** Where two coincide, the earlier kind wins. */
const KINDS = ['gap', 'jump', 'bend'];
const MOST_CAUSES = 12;
/** Breaks times parts of the tree. */
const BREAK_EFFORT = 4000;

const cause = (kind) => (tree) => ({ kind, tree });
const [gap, jump, bend] = KINDS.map(cause);

function powerCauses(base, exponent) {
  if (isNumber(exponent) && exponent.value <= 0) return [gap(base)];
  return Number.isInteger(exponent.value) ? [] : [bend(base)];
}

const unitEdges = (u) => [bend(minus(u, ONE)), bend(plus(u, ONE))];
const ties = (...args) =>
  args
    .slice(0, MOST_CAUSES)
    .flatMap((a, index) => args.slice(0, index).map((b) => bend(minus(a, b))));

/** For each operation, the expressions at whose zeros it stops being smooth. */
const CAUSES = {
  divide: (_top, bottom) => [gap(bottom)],
  ln: (u) => [gap(u)],
  log: (u) => [gap(u)],
  pow: powerCauses,
  sqrt: (u) => [bend(u)],
  abs: (u) => [bend(u)],
  asin: unitEdges,
  acos: unitEdges,
  sign: (u) => [jump(u)],
  floor: (u) => [jump(apply('sin', times(number(Math.PI), u)))],
  min: ties,
  max: ties,
  median: ties,
};

/** Innermost first, so that each is searched knowing its own breaks. */
function causesIn(tree) {
  const own = CAUSES[tree.op]?.(...tree.args) ?? [];
  return [...tree.args.flatMap(causesIn), ...own.filter((each) => !isNumber(each.tree))];
}

function distinctCauses(trees) {
  const causes = trees.flatMap(causesIn).slice(0, 4 * MOST_CAUSES);
  const byText = new Map(causes.map((each) => [JSON.stringify(each), each]));
  return [...byText.values()].slice(0, MOST_CAUSES);
}

function merged(breaks, range) {
  const kept = [];
  for (const next of breaks.sort((a, b) => a.x - b.x)) {
    const last = kept.at(-1);
    if (!last || next.x - last.x > 2 * reachOf(next.x, range)) kept.push(next);
    else if (KINDS.indexOf(next.kind) < KINDS.indexOf(last.kind)) kept[kept.length - 1] = next;
  }
  return kept;
}

/** Rounding can leave the edge of a domain just outside it. */
function insideDomain(f, x) {
  const nearby = [0, 1, -1, 4, -4].map((units) => x * (1 + units * Number.EPSILON));
  return nearby.find((candidate) => !Number.isNaN(f(candidate))) ?? x;
}

/**
 * Where any of the bound trees stops being smooth, as `{ x, kind }` in order: a 'gap' has no value
 * (a pole or a hole), a 'jump' is a step, and a 'bend' is a corner or the edge of a domain.
 * They come from the expression and not from samples, so none is too narrow to be found.
 */
export function findBreaks(trees, range, { steps, depth }) {
  const f = compile(trees[0]);
  const most = Math.ceil(BREAK_EFFORT / trees[0].size);
  const causes = distinctCauses(trees);
  const stepsEach = Math.ceil(steps / Math.max(1, causes.length / 3));

  let breaks = [];
  for (const { kind, tree } of causes) {
    const found = findRoots(tree, range, { steps: stepsEach, depth, breaks }).map((x) => ({
      kind,
      x: kind === 'bend' ? insideDomain(f, x) : x,
    }));
    breaks = merged([...breaks, ...found], range);
    if (breaks.length > most) return breaks.slice(0, most);
  }
  return breaks;
}
