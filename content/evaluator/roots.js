import { Fraction } from 'fraction.js';

const REACH = 1e8;
const SEARCH_STEPS = 90;

/** Fine near zero, where school answers crowd, and ever coarser out to ±REACH. */
const GRID = (() => {
  const positive = [];
  for (let x = 1e-5; x < 0.125; x *= 1.5) positive.push(x);
  for (let x = 0.125; x < 24; x += 0.125) positive.push(x);
  for (let x = 24; x < REACH; x *= x < 1000 ? 1.02 : 1.2) positive.push(x);
  // Shifted, since a root exactly on the grid would hide a second one beside it.
  return [...positive.map((x) => -x).reverse(), ...positive].map((x) => x * 1.000731);
})();

/** The last point from `inside` toward `outside` at which `isInside` still holds. */
function boundary(isInside, inside, outside) {
  for (let step = 0; step < SEARCH_STEPS; step += 1) {
    const middle = (inside + outside) / 2;
    if (isInside(middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}

function lowestPoint(height, from, to) {
  for (let step = 0; step < SEARCH_STEPS; step += 1) {
    const third = (to - from) / 3;
    if (height(from + third) < height(to - third)) to -= third;
    else from += third;
  }
  return from;
}

const crossing = (f, from, to) => boundary((x) => f(x) * Math.sign(f(from)) > 0, from, to);

/** A dip toward zero may touch it, or cross it twice between two grid points. */
function candidatesInDip(f, from, to) {
  const height = (x) => f(x) * Math.sign(f(from));
  const bottom = lowestPoint(height, from, to);
  return height(bottom) < -1e-9 ? [crossing(f, from, bottom), crossing(f, to, bottom)] : [bottom];
}

function candidatesAt(f, heights, index) {
  const [before, here, after] = [heights[index - 1], heights[index], heights[index + 1]];
  const isDefined = (x) => Number.isFinite(f(x));
  if (!Number.isFinite(here) || here === 0) return [];

  const found = [];
  if (here * after < 0) found.push(crossing(f, GRID[index], GRID[index + 1]));
  if (Number.isNaN(before)) found.push(...candidatesToEdge(f, isDefined, index, index - 1));
  if (Number.isNaN(after)) found.push(...candidatesToEdge(f, isDefined, index, index + 1));
  if (before / here > 1 + 1e-6 && after / here >= 1) {
    found.push(...candidatesInDip(f, GRID[index - 1], GRID[index + 1]));
  }
  return found;
}

function candidatesToEdge(f, isDefined, inside, outside) {
  const edge = boundary(isDefined, GRID[inside], GRID[outside]);
  return f(edge) * f(GRID[inside]) < 0 ? [crossing(f, GRID[inside], edge)] : [edge];
}

/** A simple fraction close by is the real root, or the hole that only looks like one. */
function snapped(f, x) {
  const simple = Number(new Fraction(x.toFixed(12)).simplify(1e-4)) + 0;
  if (Number.isNaN(f(simple))) return Math.abs(simple - x) < 1e-7 ? simple : x;
  return Math.abs(f(simple)) > Math.abs(f(x)) + 1e-12 * Math.max(1, Math.abs(x)) ? x : simple;
}

/** `f` also changes sign at an asymptote, but is not small there. */
function isRoot(f, x) {
  const height = Math.abs(f(x));
  return height < 1e-7 || height < 1e-9 * Math.abs(f(x * 1.001));
}

/** The isolated zeros of `f`, in increasing order, found by search and not by algebra. */
export function rootsOf(f) {
  const heights = GRID.map(f);
  const candidates = [];
  for (let index = 1; index < GRID.length - 1; index += 1) {
    candidates.push(...candidatesAt(f, heights, index));
  }
  return candidates
    .map((x) => snapped(f, x))
    .filter((x) => isRoot(f, x))
    .sort((a, b) => a - b)
    .filter((x, index, roots) => index === 0 || x - roots[index - 1] > 1e-6);
}
