import { findBreaks } from './breaks.js';
import { findRoots } from './roots.js';

export const THOROUGH = { steps: 160, depth: 6 };

/** The isolated values of x, in and just around `range`, at which a bound tree is zero. */
export function solve(tree, range, search = THOROUGH) {
  return findRoots(tree, range, { ...search, breaks: findBreaks([tree], range, search) });
}
